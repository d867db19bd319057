import { toMarketTime } from '@egx/rules/market-time';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { INDEX_CODES, type IndexQuote } from '../model/market-index';
import type { Database } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';
import { CHART_SAMPLINGS, type ChartRange } from './price-history';
import { getQuoteCutoff } from './quotes';

/** Replaces a stored quote of the same time, since the exchange revises the session's latest point. */
export async function storeIndexQuotes(db: Database, quotes: IndexQuote[]): Promise<void> {
  if (quotes.length === 0) return;
  const distinctQuotes = uniqBy(quotes, ({ indexCode, asOf }) => `${indexCode} ${asOf.getTime()}`);
  await sql`
    insert into index_quotes as stored select * from ${bindRows('indexQuotes', distinctQuotes)}
    on conflict (index_code, as_of) do update set last = excluded.last, change_pct = excluded.change_pct
    where (stored.last, stored.change_pct) <> (excluded.last, excluded.change_pct)
  `.execute(db);
}

/** Returns each index's latest quote that is at least 15 minutes old, in the order of `INDEX_CODES`. */
export async function listDelayedIndexQuotes(db: Database, now: Date): Promise<IndexQuote[]> {
  const { rows } = await sql<IndexQuote>`
    select quote.* from unnest(${INDEX_CODES}::text[]) with ordinality as codes (code, position), lateral (
      select * from index_quotes where index_code = code and as_of <= ${getQuoteCutoff(now)} order by as_of desc limit 1
    ) as quote
    order by position
  `.execute(db);
  return rows;
}

/** Returns the series that ends at `delayedQuote`, oldest first. */
export async function findIndexSeries(
  db: Database,
  delayedQuote: Pick<IndexQuote, 'indexCode' | 'asOf'>,
  range: ChartRange,
): Promise<IndexQuote[]> {
  const { period, bucketSize } = CHART_SAMPLINGS[range];
  const startTime = toMarketTime(delayedQuote.asOf).minus(period).startOf('day').toJSDate();
  const { rows } = await sql<IndexQuote>`
    select distinct on (bucket) index_quotes.*
    from index_quotes, date_bin(${bucketSize}::interval, as_of, ${startTime}) as bucket
    where index_code = ${delayedQuote.indexCode} and as_of between ${startTime} and ${delayedQuote.asOf}
    order by bucket, as_of desc
  `.execute(db);
  return rows;
}
