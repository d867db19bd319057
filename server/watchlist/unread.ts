import { DAY_MS } from '@egx/rules/durations';
import { DEFAULT_FEED_IMPORTANCE } from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { UNREAD_WINDOW_DAYS } from '@egx/rules/watchlist';
import { sql } from 'kysely';
import type { Database } from '../db/database';

interface ReadMarker {
  companyId: string;
  lastReadAt: Date;
}

/** Counts the default-feed events that were published, or rose in importance, after each marker's `lastReadAt`. */
export async function countUnreadEvents(db: Database, markers: ReadMarker[], now: Date): Promise<number[]> {
  const firstDay = getMarketDay(new Date(now.getTime() - UNREAD_WINDOW_DAYS * DAY_MS));
  const companyIds = markers.map((marker) => marker.companyId);
  const readTimes = markers.map((marker) => marker.lastReadAt);
  // Starts from the day index: the company index and a join on `events` would read rows of every year.
  const { rows } = await sql<{ markerIndex: number; count: number }>`
    with recent as materialized (
      select event_id, ranked_at, unnest(company_ids) as company_id
      from feed_entries
      where day >= ${firstDay} and importance >= ${DEFAULT_FEED_IMPORTANCE} and superseded_by is null
    )
    select marker.ordinal::integer - 1 as marker_index, count(*)::integer as count
    from unnest(${companyIds}::text[], ${readTimes}::timestamptz[])
      with ordinality as marker (company_id, last_read_at, ordinal)
    join recent using (company_id)
    where (
      select status = 'published' and greatest(published_at, recent.ranked_at) > marker.last_read_at
      from events where id = recent.event_id
    )
    group by marker.ordinal
  `.execute(db);
  const counts = new Map(rows.map((row) => [row.markerIndex, row.count]));
  return markers.map((_marker, index) => counts.get(index) ?? 0);
}
