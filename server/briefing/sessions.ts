import { MINUTE_MS } from '@egx/rules/durations';
import { addDays, getMarketDay, parseMarketTime, type IsoDate } from '@egx/rules/market-time';
import { getRegularCloseTime } from '@egx/rules/trading-calendar';
import { sql } from 'kysely';
import { listDelayedIndexQuotes } from '../market/indices';
import { findNewestQuoteTime } from '../market/quotes';
import { createCachedBatchLoader, createCachedLoader } from '../platform/cached-loader';
import type { Database } from '../platform/db/database';
import type { Runtime } from '../runtime';
import { getNewsCheck } from '../sources/status';
import { listShareMoves, type SessionDays, type ShareMove } from './share-moves';

/** Only a late filing or a correction changes a past session. */
const PAST_SESSION_CACHE_MS = 5 * MINUTE_MS;
/** From Sunday back to Thursday. */
const WEEKEND_GAP_DAYS = 3;

/** One trading day as far as the 15-minute delay allows. All readers share it. */
export interface Session extends SessionDays {
  moves: ShareMove[];
  indexChangePct: number | null;
  /** By company id: the events, of any status, of the filings from the previous close to the end of `day`. */
  filedEventIds: Map<string, string[]>;
  /** Until when `filedEventIds` is known to be complete. Null while filings may be missing. */
  checkedAt: Date | null;
}

export const loadLatestSession = createCachedLoader(async (runtime: Runtime) => {
  const newestQuoteAt = await findNewestQuoteTime(runtime.db, runtime.now());
  return newestQuoteAt && readSession(runtime, getMarketDay(newestQuoteAt));
});

const loadPastSession = createCachedBatchLoader(async (runtime: Runtime, days: readonly IsoDate[]) => {
  const sessions = await Promise.all(days.map((day) => readSession(runtime, day)));
  return new Map(sessions.map((session) => [session.day, session]));
}, PAST_SESSION_CACHE_MS);

/** Returns the sessions from `firstDay` on, newest first. */
export async function listSessions(runtime: Runtime, firstDay: IsoDate): Promise<Session[]> {
  const sessions: Session[] = [];
  let session: Session | null | undefined = await loadLatestSession(runtime);
  while (session && session.day >= firstDay) {
    sessions.push(session);
    session = session.previousDay >= firstDay ? await loadPastSession(runtime, session.previousDay) : null;
  }
  return sessions;
}

async function readSession(runtime: Runtime, day: IsoDate): Promise<Session> {
  const { db } = runtime;
  const dayStart = parseMarketTime(day);
  const time = new Date(Math.min(dayStart.endOf('day').toMillis(), runtime.now().getTime()));
  // Read before the filings, so that they are complete up to `checkedAt`.
  const [previousQuoteAt, { checkedAt }] = await Promise.all([
    findNewestQuoteTime(db, dayStart.toJSDate()),
    getNewsCheck(runtime),
  ]);
  const previousDay = previousQuoteAt ? getMarketDay(previousQuoteAt) : addDays(day, -WEEKEND_GAP_DAYS);
  const [moves, indexQuotes, filedEventIds] = await Promise.all([
    listShareMoves(runtime, { day, previousDay }, time),
    listDelayedIndexQuotes(db, time),
    findFiledEventIds(db, getRegularCloseTime(previousDay), time),
  ]);
  const indexQuote = indexQuotes.find(
    ({ indexCode, asOf }) => indexCode === 'EGX30' && getMarketDay(asOf) === day,
  );
  return { day, previousDay, moves, indexChangePct: indexQuote?.changePct ?? null, filedEventIds, checkedAt };
}

/** Reads items and not events, since a filing can join an older event or wait for review. */
async function findFiledEventIds(
  db: Database,
  startTime: Date,
  endTime: Date,
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ companyId: string; eventIds: string[] }>`
    select company_id, array_remove(array_agg(distinct event_id::text), null) as event_ids
    from source_items, jsonb_array_elements_text(reading -> 'companyIds') as company_id
    where published_at > ${startTime} and published_at <= ${endTime} and kind <> 'news'
    group by company_id
  `.execute(db);
  return new Map(rows.map(({ companyId, eventIds }) => [companyId, eventIds]));
}
