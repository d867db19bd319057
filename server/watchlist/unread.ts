import { DAY_MS } from '@egx/rules/durations';
import { DEFAULT_FEED_IMPORTANCE } from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { sql } from 'kysely';
import { date, object } from 'yup';
import { companyIdSchema } from '../market/company-id-schemas';
import type { Database } from '../platform/db/database';

/** Older events never count as unread, which bounds the cost of counting. */
export const UNREAD_WINDOW_DAYS = 30;
export const MAX_LISTED_UNREAD_EVENTS = 3;

export const readMarkerSchema = object({ companyId: companyIdSchema, lastReadAt: date().min(new Date(0)) });

interface ReadMarker {
  companyId: string;
  lastReadAt: Date;
}

export interface UnreadSummary {
  unreadCount: number;
  /** At most `MAX_LISTED_UNREAD_EVENTS`, the most important first. */
  unreadEventIds: string[];
}

/**
 * Summarizes the default-feed events that were published, or rose in importance, after each marker's `lastReadAt`.
 * The result is keyed by the index in `markers`, and has no entry for a marker without such events.
 */
export async function summarizeUnreadEvents(
  db: Database,
  markers: ReadMarker[],
  now: Date,
): Promise<Map<number, UnreadSummary>> {
  const firstDay = getMarketDay(new Date(now.getTime() - UNREAD_WINDOW_DAYS * DAY_MS));
  const companyIds = markers.map((marker) => marker.companyId);
  const readTimes = markers.map((marker) => marker.lastReadAt);
  // Starts from the day index: the company index and a join on `events` would read rows of every year.
  const { rows } = await sql<UnreadSummary & { markerIndex: number }>`
    with recent as materialized (
      select event_id, importance, ranked_at, unnest(company_ids) as company_id
      from feed_entries
      where day >= ${firstDay} and importance >= ${DEFAULT_FEED_IMPORTANCE} and superseded_by is null
    )
    select marker.ordinal::integer - 1 as marker_index, count(*)::integer as unread_count,
      (array_agg(event_id::text order by importance desc, ranked_at desc))[:${sql.lit(MAX_LISTED_UNREAD_EVENTS)}]
        as unread_event_ids
    from unnest(${companyIds}::text[], ${readTimes}::timestamptz[])
      with ordinality as marker (company_id, last_read_at, ordinal)
    join recent using (company_id)
    where (
      select status = 'published' and greatest(published_at, recent.ranked_at) > marker.last_read_at
      from events where id = recent.event_id
    )
    group by marker.ordinal
  `.execute(db);
  return new Map(rows.map(({ markerIndex, ...summary }) => [markerIndex, summary]));
}
