import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/database';
import { READER_VERSION } from '../../reading/version';
import { getLookupWindowDays, listIndexKeys, listLookupKeys, type IndexedItem } from './indexed-item';

/** Bounds the work for one item when a source floods a key. A busy week has a few hundred. */
const MAX_CANDIDATE_COUNT = 500;

/**
 * Loads the translations of `items` and all items of the events that they could join or follow, in one query.
 * They are ordered by the event that should survive a merge: the most important, then the first seen.
 */
export async function loadRelatedItems(
  transaction: Transaction,
  items: IndexedItem[],
): Promise<IndexedItem[]> {
  const lookups = items.map(({ sourceId, fingerprint }) => ({
    publisher: fingerprint.publisher,
    source_id: sourceId,
    keys: listLookupKeys(fingerprint),
    time: new Date(fingerprint.publishedAtMs),
    radius: `${getLookupWindowDays(fingerprint)} days`,
  }));
  const { rows } = await sql<IndexedItem>`
    with lookups as (
      select distinct * from jsonb_to_recordset(${JSON.stringify(lookups)})
        as lookup (publisher text, source_id text, keys text[], time timestamptz, radius interval)
    ), versions as (
      select id, event_id from lookups join source_items using (publisher, source_id)
    ), neighbours as (
      select distinct item_id from lookups, lateral (
        select item_id from item_lookup_keys
        where lookup_key = any(keys) and published_at between time - radius and time + radius
        order by greatest(published_at - time, time - published_at)
        limit ${MAX_CANDIDATE_COUNT}
      ) nearest
    ), event_ids as (
      select event_id from versions
      union select event_id from source_items where id = any(array(select item_id from neighbours))
    )
    select item.id, item.source_id, item.event_id, fingerprint, is_pinned,
      coalesce(events.status = 'hidden', false) as is_hidden, events.thread_id is not null as has_thread,
      coalesce(reader_version < ${READER_VERSION}, false) as is_outdated
    from source_items item
    join item_fingerprints on item_id = item.id
    left join events on events.id = item.event_id
    where item.id = any(array(select id from versions))
      or item.event_id = any(array(select event_id from event_ids))
    order by events.importance desc, events.first_seen_at, item.published_at, item.source_id
  `.execute(transaction);
  return rows;
}

/** Saves the readings and events of `items`, and indexes them as candidates, in one statement. */
export async function saveItems(
  transaction: Transaction,
  items: (IndexedItem & { readerVersion: number | null })[],
): Promise<void> {
  const rows = items.map(({ id, eventId, readerVersion, fingerprint }) => ({
    id,
    reader_version: readerVersion,
    event_id: eventId,
    fingerprint,
    keys: listIndexKeys(fingerprint),
    time: new Date(fingerprint.publishedAtMs),
  }));
  // A key that an edit made obsolete stays: it only loads an item that is then no candidate.
  await sql`
    with items as (
      select * from jsonb_to_recordset(${JSON.stringify(rows)})
        as item (id uuid, reader_version integer, event_id uuid, fingerprint jsonb, keys text[], time timestamptz)
    ), saved_fingerprints as (
      insert into item_fingerprints (item_id, fingerprint) select id, fingerprint from items
      on conflict (item_id) do update set fingerprint = excluded.fingerprint
    ), saved_keys as (
      insert into item_lookup_keys (lookup_key, published_at, item_id) select unnest(keys), time, id from items
      on conflict do nothing
    )
    update source_items
    set event_id = items.event_id, reading = items.fingerprint -> 'reading',
      reader_version = items.reader_version, is_pending = false
    from items where source_items.id = items.id
  `.execute(transaction);
}
