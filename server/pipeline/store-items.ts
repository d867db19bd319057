import { HOUR_MS } from '@egx/rules/durations';
import { sql } from 'kysely';
import { getItemKey } from '../model/source-item';
import type { Database } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';
import { updateAttachments } from '../sources/attachments';
import type { ParsedItem } from '../sources/records';

/** A `publishedAt` further ahead of the server's clock than this is wrong, not skewed. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** Only the items of a `poll` can alert. `history` is an archive or a backfill. */
type ItemOrigin = 'poll' | 'first_import' | 'history';

const APPLY_EDIT = sql`
  set title = excluded.title, body = excluded.body, url = excluded.url, is_pending = true
  where (source_items.title, source_items.body) <> (excluded.title, excluded.body)
`;
/** History may predate a stored edit, so it replaces no text. It only returns what an interrupted run left unread. */
const RESUME_IMPORT = sql`set is_pending = true where source_items.is_pending and source_items.is_backfill`;

/** Keeps the last version of each item in the batch, oldest item first. */
export function selectLatestVersions(items: ParsedItem[]): ParsedItem[] {
  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]));
  return [...itemsByKey.values()].sort(
    (first, second) => first.publishedAt.getTime() - second.publishedAt.getTime(),
  );
}

/** Stores `items`, whose keys must be distinct. Returns the ids of those that need reading. */
export async function storeItems(
  db: Database,
  items: ParsedItem[],
  origin: ItemOrigin,
  receivedAt: Date,
): Promise<string[]> {
  const rows = items.map(({ isUndated = false, ...item }) => {
    const skewMs = item.publishedAt.getTime() - receivedAt.getTime();
    return {
      ...item,
      // A future date would pin the event to the top of the feed.
      publishedAt: skewMs > 0 ? receivedAt : item.publishedAt,
      receivedAt,
      isBackfill: origin !== 'poll' || isUndated || skewMs > MAX_CLOCK_SKEW_MS,
      isPending: true,
    };
  });
  if (!rows[0]) return [];
  const columns = sql.join(Object.keys(rows[0]).map((column) => sql.ref(column)));
  const { rows: pendingItems } = await sql<{ id: string; isNew: boolean }>`
    insert into source_items (${columns}) select ${columns} from ${bindRows('sourceItems', rows)}
    on conflict (publisher, source_id, lang) do update ${origin === 'history' ? RESUME_IMPORT : APPLY_EDIT}
    returning id, xmax = 0 as is_new
  `.execute(db);
  if (pendingItems.filter(({ isNew }) => isNew).length < items.length) await updateAttachments(db, items);
  return pendingItems.map(({ id }) => id);
}
