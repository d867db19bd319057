import { addDays, getMarketDay, MARKET_TIME_ZONE, type IsoDate } from '@egx/rules/market-time';
import { createTradingCalendar, isTradingDay, type TradingCalendar } from '@egx/rules/trading-calendar';
import { sql } from 'kysely';
import { loadTradingCalendar } from '../market/holidays';
import { getQuoteCutoff } from '../market/quotes';
import type { Runtime } from '../runtime';

/** No holiday spans this many trading days, today included. */
const OUTAGE_DAY_COUNT = 7;

/**
 * Returns the trading calendar, plus each recent day without evidence of a session as a holiday: holidays are
 * announced at a few days' notice, so the table can lack one. Valid only while the exchange's polls succeed.
 */
export async function loadObservedCalendar(runtime: Runtime): Promise<TradingCalendar> {
  const calendar = await loadTradingCalendar(runtime.db);
  const idleDays = await selectIdleDays(runtime, listRecentTradingDays(runtime.now(), calendar));
  if (idleDays.length === OUTAGE_DAY_COUNT) return calendar;
  return createTradingCalendar([
    ...calendar.values(),
    ...idleDays.map((day) => ({ day, earlyCloseTime: null })),
  ]);
}

function listRecentTradingDays(now: Date, calendar: TradingCalendar): IsoDate[] {
  const days: IsoDate[] = [];
  for (let day = getMarketDay(now); days.length < OUTAGE_DAY_COUNT; day = addDays(day, -1)) {
    if (isTradingDay(day, calendar)) days.push(day);
  }
  return days;
}

/** Returns those of `days` that have no quote, no new filing and no press report of a session in progress. */
async function selectIdleDays({ db, feeds, now }: Runtime, days: IsoDate[]): Promise<IsoDate[]> {
  const filingFeedNames = feeds.filter((feed) => feed.hasFilings).map((feed) => feed.name);
  const { rows } = await sql<{ day: IsoDate }>`
    select day::text from unnest(${days}::date[]) as day, lateral (
      select day::timestamp at time zone ${MARKET_TIME_ZONE}, (day + 1)::timestamp at time zone ${MARKET_TIME_ZONE}
    ) as bounds (starts_at, ends_at)
    where not exists (
      select from quotes where as_of >= starts_at and as_of < ends_at and as_of <= ${getQuoteCutoff(now())}
      union all
      -- A first import stores the filings of earlier days.
      select from feeds
      where name = any(${filingFeedNames}) and first_imported_at < starts_at
        and last_record_at >= starts_at and last_record_at < ends_at
      union all
      -- A report of the close can appear on the next day.
      select from item_lookup_keys join item_fingerprints using (item_id)
      where lookup_key = 'market' and published_at >= starts_at and published_at < ends_at
        and fingerprint #>> '{series,name}' in ('open', 'midday')
    )
  `.execute(db);
  return rows.map(({ day }) => day);
}
