import { addDays, getMarketDay, MARKET_TIME_ZONE, type IsoDate } from '@egx/rules/market-time';
import { sql } from 'kysely';
import type { PricePoint } from '../market/price-history';
import { findDelayedQuotes } from '../market/quotes';
import type { CompanyHistory } from '../model/history';
import type { Quote } from '../model/quote';
import type { Database } from '../platform/db/database';
import type { Runtime } from '../runtime';
import { findHistories } from './history-cache';
import { adjustDailyChange, getFiledDivisor, getPriceDivisor, listExDates } from './price-adjustments';

/** How long after an ex-date a thinly traded share may have its first quote. */
const MAX_FIRST_QUOTE_DELAY_DAYS = 30;
const EARLIEST_DAY = '1900-01-01';

type PriceRuntime = Pick<Runtime, 'db' | 'companies' | 'now'>;

interface PriceAdjustment {
  companyId: string;
  exDate: IsoDate;
  /** The first day with a quote from `exDate` on. */
  firstDay: IsoDate;
  closeBefore: number;
  /** 1 when the publisher of the closes has adjusted them already. */
  divisor: number;
}

/** Like `findDelayedQuotes`, but a bonus issue, split or rights issue is not part of the day's change. */
export async function findAdjustedQuotes(
  runtime: PriceRuntime,
  companyIds: readonly string[],
  time = runtime.now(),
): Promise<Map<string, Quote>> {
  const [quotes, histories] = await Promise.all([
    findDelayedQuotes(runtime.db, companyIds, time),
    findHistories(runtime, companyIds),
  ]);
  const startDay = addDays(getMarketDay(time), -MAX_FIRST_QUOTE_DELAY_DAYS);
  const adjustments = await findAdjustments(runtime.db, [...quotes.values()], histories, startDay);
  for (const { companyId, firstDay, closeBefore, divisor } of adjustments) {
    const quote = quotes.get(companyId);
    if (quote && divisor !== 1 && getMarketDay(quote.asOf) === firstDay)
      quotes.set(companyId, adjustDailyChange(quote, closeBefore, divisor));
  }
  return quotes;
}

/** Restates `points`, which end at `quote`, per share of the day of `quote`. */
export async function adjustPriceSeries(
  runtime: PriceRuntime,
  quote: Quote,
  points: PricePoint[],
): Promise<{ points: PricePoint[]; isAdjusted: boolean }> {
  const histories = await findHistories(runtime, [quote.companyId]);
  const adjustments = await findAdjustments(
    runtime.db,
    [quote],
    histories,
    getMarketDay((points[0] ?? quote).asOf),
  );
  const adjustPoint = (point: PricePoint): PricePoint => {
    const day = getMarketDay(point.asOf);
    const laterAdjustments = adjustments.filter(({ exDate }) => exDate > day);
    return { ...point, last: laterAdjustments.reduce((price, { divisor }) => price / divisor, point.last) };
  };
  return { points: points.map(adjustPoint), isAdjusted: adjustments.some(({ divisor }) => divisor !== 1) };
}

/** Records which imported closes their publisher has adjusted. Returns the ids of the companies with a new record. */
export async function recordAdjustedCloses(runtime: PriceRuntime): Promise<string[]> {
  const { db, companies, now } = runtime;
  const quotes = await findDelayedQuotes(
    db,
    companies.getDirectory().companies.map(({ id }) => id),
    now(),
  );
  const histories = await findHistories(runtime, [...quotes.keys()]);
  const adjustments = await findAdjustments(db, [...quotes.values()], histories, EARLIEST_DAY);
  const appliedAdjustments = adjustments.filter(({ divisor }) => divisor === 1);
  const { rows } = await sql<{ companyId: string }>`
    insert into adjusted_closes as stored
    select company_id, max(ex_date) from unnest(
      ${appliedAdjustments.map(({ companyId }) => companyId)}::text[],
      ${appliedAdjustments.map(({ exDate }) => exDate)}::date[]
    ) as adjustment (company_id, ex_date)
    group by company_id
    on conflict (company_id) do update set ex_date = excluded.ex_date where stored.ex_date <> excluded.ex_date
    returning company_id
  `.execute(db);
  return rows.map(({ companyId }) => companyId);
}

/** Returns the adjustments after `startDay` and up to each of `latestQuotes`. Usually it needs no statement. */
async function findAdjustments(
  db: Database,
  latestQuotes: Quote[],
  histories: ReadonlyMap<string, CompanyHistory>,
  startDay: IsoDate,
): Promise<PriceAdjustment[]> {
  const lookups = latestQuotes.flatMap(({ companyId, asOf }) => {
    const history = histories.get(companyId);
    const exDates = history ? listExDates(history) : [];
    return exDates
      .filter((exDate) => exDate > startDay && exDate <= getMarketDay(asOf))
      .map((exDate) => ({ companyId, exDate, asOf }));
  });
  if (lookups.length === 0) return [];

  type Close = Parameters<typeof getPriceDivisor>[2];
  const { rows } = await sql<{
    companyId: string;
    exDate: IsoDate;
    firstDay: IsoDate;
    before: Close;
    after: Close;
  }>`
    select lookup.company_id, ex_date, first_day, to_jsonb(before) as before, to_jsonb(after) as after
    from unnest(
      ${lookups.map(({ companyId }) => companyId)}::text[],
      ${lookups.map(({ exDate }) => exDate)}::date[],
      ${lookups.map(({ asOf }) => asOf)}::timestamptz[]
    ) as lookup (company_id, ex_date, ends_at), lateral (
      select last, currency, previous_close as "previousClose" from quotes
      where company_id = lookup.company_id and as_of < ex_date::timestamp at time zone ${MARKET_TIME_ZONE}
      order by as_of desc limit 1
    ) as before, lateral (
      select (as_of at time zone ${MARKET_TIME_ZONE})::date as first_day from quotes
      where company_id = lookup.company_id and as_of >= ex_date::timestamp at time zone ${MARKET_TIME_ZONE}
      order by as_of limit 1
    ) as first_quote, lateral (
      select last, currency, previous_close as "previousClose" from quotes
      where company_id = lookup.company_id and as_of <= ends_at
        and as_of < (first_day + 1)::timestamp at time zone ${MARKET_TIME_ZONE}
      order by as_of desc limit 1
    ) as after
  `.execute(db);
  return rows.flatMap(({ before, after, ...row }) => {
    const history = histories.get(row.companyId);
    if (!history || getFiledDivisor(history, row.exDate, before) === 1) return [];
    return { ...row, closeBefore: before.last, divisor: getPriceDivisor(history, row.exDate, before, after) };
  });
}
