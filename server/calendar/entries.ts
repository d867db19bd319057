import { MAX_ENTRY_SPAN_DAYS, type CalendarEntryType } from '@egx/rules/calendar';
import { addDays, type IsoDate } from '@egx/rules/market-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { CalendarEntryRow } from './tables';

export const MAX_RANGE_DAYS = 400;
/** About three times the entries of the whole market in a year. */
export const MAX_ENTRY_COUNT = 3000;

/** The id of an entry's company, or '' without one. It matches the index `calendar_entries_by_company`. */
export const ENTRY_COMPANY_ID = sql<string>`coalesce(company_ids[1], '')`;

interface EntryFilter {
  from: IsoDate;
  /** Inclusive. Defaults to `MAX_RANGE_DAYS` after `from`. */
  to?: IsoDate | null;
  types?: readonly CalendarEntryType[] | null;
  companyIds?: readonly string[] | null;
}

/** An entry that anyone may read. `publishedEventId` replaces `eventId`, which can name a hidden event. */
export interface VisibleEntry extends Omit<CalendarEntryRow, 'eventId'> {
  publishedEventId: string | null;
}

/** Returns the entries that overlap the range, in calendar order. */
export function listEntries(db: Database, filter: EntryFilter): Promise<VisibleEntry[]> {
  const { from, types, companyIds } = filter;
  const to = filter.to ?? addDays(from, MAX_RANGE_DAYS);
  let query = selectVisibleEntries(db)
    .where('date', '<=', to)
    .where('endDate', '>=', from)
    // Implied by the two conditions above. It ends the index scan of a range in the past.
    .where('endDate', '<=', addDays(to, MAX_ENTRY_SPAN_DAYS));
  if (types) query = query.where(sql<boolean>`type = any(${types})`);
  if (companyIds) query = query.where(sql<boolean>`company_ids && ${companyIds}`);
  return query.limit(MAX_ENTRY_COUNT).execute();
}

/** Returns the entries that each event announced or amended. */
export async function findEntriesByEvent(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, VisibleEntry[]>> {
  const entries = await selectVisibleEntries(db)
    .where(sql<boolean>`(notice_ids && ${eventIds}::uuid[] or event_id = any(${eventIds}::uuid[]))`)
    .execute();
  return new Map(
    eventIds.map((eventId) => [
      eventId,
      entries.filter((entry) => entry.publishedEventId === eventId || entry.noticeIds.includes(eventId)),
    ]),
  );
}

export function findEntry(db: Database, entryId: string): Promise<VisibleEntry | undefined> {
  return selectVisibleEntries(db).where('id', '=', entryId).executeTakeFirst();
}

/** An entry is hidden with its event, except a rate meeting, whose date does not come from the event. */
export function selectVisibleEntries(
  db: Database,
): SelectQueryBuilder<Tables, 'calendarEntries', VisibleEntry> {
  const publishedEventId = sql<string | null>`(
    select id from events where events.id = event_id and events.status = 'published'
  )`;
  return db
    .selectFrom('calendarEntries')
    .selectAll()
    .select(publishedEventId.as('publishedEventId'))
    .where('isWithdrawn', '=', false)
    .where(sql<boolean>`(event_id is null or type = 'rate_decision' or ${publishedEventId} is not null)`)
    .orderBy('date')
    .orderBy('time', (order) => order.asc().nullsFirst())
    .orderBy('titleEn')
    .orderBy('id');
}
