import { sql } from 'kysely';
import type { SourceItem } from '../model/source-item';
import type { Database } from '../platform/db/database';

/** Gives stored items the links that their source now lists. This is not an edit: no item is read again. */
export async function updateAttachments(db: Database, items: readonly SourceItem[]): Promise<void> {
  const rows = items
    .filter(({ attachments }) => attachments.length > 0)
    .map(({ publisher, sourceId, lang, attachments }) => ({
      publisher,
      source_id: sourceId,
      lang,
      attachments,
    }));
  if (rows.length === 0) return;
  await sql`
    update source_items item set attachments = listed.attachments
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
      as listed(publisher text, source_id text, lang text, attachments jsonb)
    where (item.publisher, item.source_id, item.lang) = (listed.publisher, listed.source_id, listed.lang)
      and item.attachments <> listed.attachments
  `.execute(db);
}
