import { MARKET_TIME_ZONE, type IsoDate } from '@egx/rules/market-time';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/db/database';

// Rough ratios of the whole market. The estimates only order cards, and are never shown.
const VALUE_PER_FILED_PROFIT = 30;
const VALUE_PER_DAILY_TURNOVER = 100;
const MIN_EGX30_VALUE = 10e9;
const POUNDS_PER_DOLLAR = 50;

/**
 * Returns each company's market value in pounds at the start of `day`, so that it is the same for all events of a day.
 * Where no quote gives one, it is estimated from the latest filed profit or loss, or else from the turnover.
 */
export async function findCompanySizes(
  db: Database,
  companyIds: string[],
  day: IsoDate,
): Promise<Map<string, number>> {
  const dayStart = sql`${day}::timestamp at time zone ${MARKET_TIME_ZONE}`;
  const quoteRate = selectExchangeRate(sql`quote.currency`);
  const filedProfit = sql`(
    select abs((reading #>> '{facts,netProfit}')::float) * ${selectExchangeRate(sql`reading #>> '{facts,currency}'`)}
    from source_items
    where kind <> 'news' and reading ->> 'topic' = 'results' and reading #>> '{companyIds,0}' = companies.id
      and reading #> '{facts,netProfit}' is not null
    order by published_at desc limit 1
  )`;
  const { rows } = await sql<{ id: string; size: number }>`
    select id, coalesce(market_value * ${quoteRate}, greatest(
      coalesce(${filedProfit} * ${VALUE_PER_FILED_PROFIT}, last * volume * ${quoteRate} * ${VALUE_PER_DAILY_TURNOVER}),
      is_egx30::integer * ${MIN_EGX30_VALUE}::float
    )) as size
    from companies left join lateral (
      (select * from quotes where company_id = companies.id and as_of < ${dayStart} order by as_of desc limit 1)
      union all
      (select * from quotes where company_id = companies.id order by as_of limit 1)
      order by as_of desc limit 1
    ) as quote on true
    where id = any(${companyIds}::text[])
  `.execute(db);
  return new Map(rows.map(({ id, size }) => [id, size]));
}

function selectExchangeRate(currency: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(case ${currency} when 'USD' then ${POUNDS_PER_DOLLAR} else 1 end)`;
}
