import type { Language, Localized } from '@egx/rules/language';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Attachment } from '../model/market-feed';
import type { Database } from '../platform/db/database';
import type { PassageRow } from './tables';

export const MAX_EVENT_PASSAGES = 3;

export interface EventAttachment {
  url: string;
  /** A language without a name of its own has the other's. */
  name: Localized;
  sizeBytes: number | null;
  /** For editors only. */
  failure: string | null;
}

export type EventPassage = PassageRow & { url: string; pageCount: number };

type ByEvent<Row> = Row & { eventId: string };

/** Returns the attachments of each event's reports, oldest report first, by event id. */
export async function listEventAttachments(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, EventAttachment[]>> {
  const { rows } = await sql<ByEvent<{ lang: Language; link: Attachment; failure: string | null }>>`
    select event_id, lang, link, failure
    from source_items item cross join jsonb_array_elements(attachments) with ordinality as links (link, position)
    left join documents on (documents.publisher, documents.source_id, documents.url) = (item.publisher, item.source_id, link ->> 'url')
    where event_id = any(${eventIds}::uuid[])
    order by published_at, lang, position
  `.execute(db);
  return mapByEvent(rows, (links) =>
    uniqBy(links, ({ link }) => link.url).map(({ link: { url, name, sizeBytes = null }, failure }) => {
      const findName = (lang: Language): string =>
        links.find((row) => row.lang === lang && row.link.url === url)?.link.name ?? name;
      return { url, name: { ar: findName('ar'), en: findName('en') }, sizeBytes, failure };
    }),
  );
}

/** Returns each event's best passages in `lang` or, if it has none, in the other language. */
export async function listEventPassages(
  db: Database,
  eventIds: readonly string[],
  lang: Language,
): Promise<Map<string, EventPassage[]>> {
  const { rows } = await sql<ByEvent<EventPassage>>`
    select event_id, best.* from unnest(${eventIds}::uuid[]) as requested (event_id), lateral (
      select passages.*, url, page_count from documents join passages on document_id = documents.id
      where (publisher, source_id) in (select publisher, source_id from source_items where event_id = requested.event_id)
      order by lang <> ${lang}, score desc, passages.id
      limit ${MAX_EVENT_PASSAGES}
    ) as best
  `.execute(db);
  return mapByEvent(rows, (passages) => {
    const preferredPassages = passages.filter((passage) => passage.lang === lang);
    return uniqBy(
      sortBy(preferredPassages.length > 0 ? preferredPassages : passages, [({ score }) => -score]),
      ({ text }) => text,
    );
  });
}

/** Returns the text that search may index, by event id. */
export async function listDocumentTexts(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<ByEvent<{ text: string }>>`
    select distinct on (documents.id) event_id, text from source_items join documents using (publisher, source_id)
    where event_id = any(${eventIds}::uuid[]) and document_findings is not null
  `.execute(db);
  return mapByEvent(rows, (documents) => documents.map(({ text }) => text).join('\n'));
}

function mapByEvent<Row, Value>(
  rows: ByEvent<Row>[],
  toValue: (eventRows: Row[]) => Value,
): Map<string, Value> {
  return new Map(
    Object.entries(groupBy(rows, ({ eventId }) => eventId)).map(([eventId, group]) => [
      eventId,
      toValue(group),
    ]),
  );
}
