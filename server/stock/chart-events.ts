import { DEFAULT_FEED_IMPORTANCE } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { EventRow } from '../events/tables';

export const MAX_CHART_EVENTS = 12;

/** Returns a company's most important events from `firstDay` on, the most important first. */
export function findChartEvents(db: Database, companyId: string, firstDay: IsoDate): Promise<EventRow[]> {
  return db
    .selectFrom('feedEntries as entry')
    .innerJoin('events', 'events.id', 'entry.eventId')
    .selectAll('events')
    .where(sql<boolean>`entry.company_ids && ${[companyId]}::text[]`)
    .where('entry.day', '>=', firstDay)
    .where('entry.importance', '>=', DEFAULT_FEED_IMPORTANCE)
    .where('entry.supersededBy', 'is', null)
    .where('events.status', '=', 'published')
    .orderBy('entry.importance', 'desc')
    .orderBy('entry.rankedAt', 'desc')
    .limit(MAX_CHART_EVENTS)
    .execute();
}
