import { DAY_MS } from '@egx/rules/durations';
import { getMarketDay } from '@egx/rules/market-time';
import { UNREAD_WINDOW_DAYS } from '@egx/rules/watchlist';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { date, object } from 'yup';
import type { EventVersion } from '../events/event-cache';
import { companyIdSchema } from '../market/company-id-schemas';
import type { Database } from '../platform/db/database';

export const MAX_LISTED_UNREAD_EVENTS = 3;
/** For one stock. */
export const MAX_UNREAD_ENTRIES = 50;

export const readMarkerSchema = object({ companyId: companyIdSchema, lastReadAt: date().min(new Date(0)) });

export interface ReadMarker {
  companyId: string;
  lastReadAt: Date;
}

export interface UnreadEntry extends EventVersion {
  rankedAt: Date;
  /** The earliest marker that counts it as read. */
  listedAt: Date;
}

/**
 * Returns a list for each marker: the events, paperwork aside, that were published or rose in importance after its
 * `lastReadAt`. The most important come first.
 */
export async function listUnreadEntries(
  db: Database,
  markers: ReadMarker[],
  now: Date,
): Promise<UnreadEntry[][]> {
  if (markers.length === 0) return [];
  const firstDay = getMarketDay(new Date(now.getTime() - UNREAD_WINDOW_DAYS * DAY_MS));
  const companyIds = markers.map((marker) => marker.companyId);
  const readTimes = markers.map((marker) => marker.lastReadAt);
  // Starts from the day index: the company index and a join on `events` would read rows of every year.
  const { rows } = await sql<UnreadEntry & { markerIndex: number }>`
    with recent as materialized (
      select event_id, importance, ranked_at, unnest(company_ids) as company_id
      from feed_entries
      where day >= ${firstDay} and not is_paperwork and superseded_by is null
    )
    select marker.ordinal::integer - 1 as marker_index, event_id, ranked_at, listed_at, row_version
    from unnest(${companyIds}::text[], ${readTimes}::timestamptz[])
      with ordinality as marker (company_id, last_read_at, ordinal)
    join recent using (company_id)
    cross join lateral (
      select xmin as row_version, greatest(published_at, recent.ranked_at) as listed_at from events
      where id = recent.event_id and status = 'published'
      offset 0
    ) as event
    where listed_at > last_read_at
    order by importance desc, ranked_at desc
  `.execute(db);
  const entriesByMarker = groupBy(rows, ({ markerIndex }) => markerIndex);
  return markers.map((_marker, index) => entriesByMarker[index] ?? []);
}
