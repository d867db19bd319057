import { toMarketTime } from '@egx/rules/market-time';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { DurationLike } from 'luxon';
import type { Quote } from '../model/quote';
import type { Database } from '../platform/db/database';

export type PricePoint = Pick<Quote, 'companyId' | 'asOf' | 'last'>;

interface Sampling {
  /** How long before the day of the latest quote the series starts. */
  period: DurationLike;
  /** A PostgreSQL interval. The series has the last quote of each. */
  bucketSize: string;
}

export const CHART_RANGES = ['day', 'week', 'month', 'quarter', 'year', 'five_years'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const CHART_SAMPLINGS: Record<ChartRange, Sampling> = {
  day: { period: { days: 0 }, bucketSize: '5 minutes' },
  week: { period: { days: 6 }, bucketSize: '30 minutes' },
  month: { period: { months: 1 }, bucketSize: '24 hours' },
  quarter: { period: { months: 3 }, bucketSize: '24 hours' },
  year: { period: { years: 1 }, bucketSize: '24 hours' },
  five_years: { period: { years: 5 }, bucketSize: '168 hours' },
};

export const SPARKLINE_SAMPLING: Sampling = { period: { days: 0 }, bucketSize: '15 minutes' };

/**
 * Returns the series that ends at each of `delayedQuotes`, oldest first, by company id.
 * It costs one index lookup for each bucket, however many quotes are stored.
 */
export async function findPriceSeries(
  db: Database,
  delayedQuotes: readonly Pick<Quote, 'companyId' | 'currency' | 'asOf'>[],
  { period, bucketSize }: Sampling,
): Promise<Map<string, PricePoint[]>> {
  const startTimes = delayedQuotes.map(({ asOf }) =>
    toMarketTime(asOf).minus(period).startOf('day').toJSDate(),
  );
  const bucketInterval = sql`${bucketSize}::interval`;
  const { rows } = await sql<PricePoint>`
    select series.company_id, point.as_of, point.last
    from unnest(
      ${delayedQuotes.map((quote) => quote.companyId)}::text[],
      ${delayedQuotes.map((quote) => quote.currency)}::text[],
      ${startTimes}::timestamptz[],
      ${delayedQuotes.map((quote) => quote.asOf)}::timestamptz[]
    ) as series (company_id, currency, starts_at, ends_at)
    cross join lateral (
      select date_bin(${bucketInterval}, as_of, series.starts_at) as starts_at from quotes
      where company_id = series.company_id and as_of >= series.starts_at
      order by as_of limit 1
    ) as first_bucket
    cross join generate_series(first_bucket.starts_at, series.ends_at, ${bucketInterval}) as bucket (starts_at)
    cross join lateral (
      select as_of, last, currency from quotes
      where company_id = series.company_id
        and as_of >= bucket.starts_at and as_of < bucket.starts_at + ${bucketInterval} and as_of <= series.ends_at
      order by as_of desc limit 1
    ) as point
    where point.currency = series.currency
    order by point.as_of
  `.execute(db);
  return new Map(Object.entries(groupBy(rows, (point) => point.companyId)));
}
