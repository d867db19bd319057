import { DAY_MS } from '@egx/rules/durations';
import { isPublishableTopic } from '@egx/rules/events';
import { groupBy, partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import type { StoredItem } from '../event';
import type { Fingerprint } from './fingerprint';
import type { CandidateEvent, Report } from './placement';
import { STAGED_TOPICS } from './threads';
import { ANSWER_WINDOW_DAYS, EVENT_WINDOW_DAYS, STAGE_WINDOW_DAYS } from './windows';

/** Bounds the work for one item when a source floods a key. A busy week has a few hundred. */
const MAX_CANDIDATE_COUNT = 500;

interface CandidateRow {
  itemId: string;
  eventId: string | null;
  fingerprint: Fingerprint;
  isPinned: boolean;
  isHidden: boolean;
  isSameReport: boolean;
}

/** An item is indexed under its companies, or under its topic when it names none. */
function listLookupKeys({ reading }: Fingerprint): string[] {
  if (!isPublishableTopic(reading.topic)) return [];
  return reading.companyIds.length > 0 ? reading.companyIds : [reading.topic];
}

function getLookupWindowDays({ reading }: Fingerprint): number {
  if (STAGED_TOPICS.includes(reading.topic)) return STAGE_WINDOW_DAYS;
  return reading.companyIds.length > 0 ? ANSWER_WINDOW_DAYS : EVENT_WINDOW_DAYS;
}

/**
 * Loads the report of `item` and every event that it could join or follow, in one query.
 * The events are ordered by which should survive a merge: the most important, then the first seen.
 */
export async function loadCandidates(
  transaction: Transaction,
  item: StoredItem,
  fingerprint: Fingerprint,
): Promise<{ report: Report; candidates: CandidateEvent[] }> {
  const windowMs = getLookupWindowDays(fingerprint) * DAY_MS;
  const { rows } = await sql<CandidateRow>`
    with report as (
      select id, event_id from source_items where publisher = ${item.publisher} and source_id = ${item.sourceId}
    ), neighbours as (
      select (select event_id from source_items where id = item_id) as event_id
      from item_lookup_keys
      where lookup_key = any(${listLookupKeys(fingerprint)}::text[])
        and published_at between ${new Date(fingerprint.publishedAtMs - windowMs)}
          and ${new Date(fingerprint.publishedAtMs + windowMs)}
      order by greatest(published_at - ${item.publishedAt}, ${item.publishedAt} - published_at)
      limit ${MAX_CANDIDATE_COUNT}
    )
    select item.id as item_id, item.event_id, fingerprint, is_pinned,
      events.status = 'hidden' as is_hidden, item.id in (select id from report) as is_same_report
    from source_items item
    join item_fingerprints on item_id = item.id
    left join events on events.id = item.event_id
    where item.id = any(array(select id from report))
      or item.event_id = any(array(select event_id from report union select event_id from neighbours))
    order by events.importance desc, events.first_seen_at, item.published_at, item.source_id
  `.execute(transaction);

  const [ownRows, otherRows] = partition(rows, (row) => row.isSameReport);
  const translations = ownRows.filter((row) => row.itemId !== item.id);
  const report = {
    itemIds: [item.id, ...translations.map((row) => row.itemId)],
    versions: [fingerprint, ...translations.map((row) => row.fingerprint)],
    previousVersions: ownRows.map((row) => row.fingerprint),
    eventId: ownRows[0]?.eventId ?? null,
    isPinned: ownRows.some((row) => row.isPinned),
  };
  const rowsByEventId = groupBy(report.eventId ? rows : otherRows, (row) => String(row.eventId));
  const candidates = Object.entries(rowsByEventId).map(([id, eventRows]) => ({
    id,
    items: eventRows.filter((row) => !row.isSameReport).map((row) => row.fingerprint),
    isHidden: eventRows.some((row) => row.isHidden),
    hasPinnedItem: eventRows.some((row) => row.isPinned),
  }));
  return { report, candidates };
}

/** Saves the reading and the event of `item`, and indexes it as a candidate, in one statement. */
export async function saveItem(
  transaction: Transaction,
  item: StoredItem,
  fingerprint: Fingerprint,
): Promise<void> {
  // A key that an edit made obsolete stays: it only adds a candidate that no rule matches.
  await sql`
    with saved_fingerprint as (
      insert into item_fingerprints (item_id, fingerprint) values (${item.id}, ${JSON.stringify(fingerprint)})
      on conflict (item_id) do update set fingerprint = excluded.fingerprint
    ), saved_keys as (
      insert into item_lookup_keys (lookup_key, published_at, item_id)
      select unnest(${listLookupKeys(fingerprint)}::text[]), ${item.publishedAt}, ${item.id}
      on conflict do nothing
    )
    update source_items set event_id = ${item.eventId}, reading = ${JSON.stringify(item.reading)}
    where id = ${item.id}
  `.execute(transaction);
}
