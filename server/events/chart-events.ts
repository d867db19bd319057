import { DEFAULT_FEED_IMPORTANCE } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import type { Database } from '../platform/db/database';
import { selectCompanyEntries } from './company-entries';
import type { EventRow } from './tables';

export const MAX_CHART_EVENTS = 12;

/** Returns a company's most important events from `firstDay` on, the most important first. */
export function findChartEvents(db: Database, companyId: string, firstDay: IsoDate): Promise<EventRow[]> {
  return db
    .selectFrom(selectCompanyEntries(companyId).as('entry'))
    .innerJoin('events', 'events.id', 'entry.eventId')
    .selectAll('events')
    .where('entry.day', '>=', firstDay)
    .where('entry.importance', '>=', DEFAULT_FEED_IMPORTANCE)
    .where('entry.supersededBy', 'is', null)
    .where('events.status', '=', 'published')
    .orderBy('entry.importance', 'desc')
    .orderBy('entry.rankedAt', 'desc')
    .limit(MAX_CHART_EVENTS)
    .execute();
}
