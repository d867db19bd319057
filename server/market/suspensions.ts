import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { sql } from 'kysely';
import type { Database } from '../platform/db/database';
import { getQuoteCutoff } from './quotes';

/** The last trade before a suspension can first appear in the next poll's quote. */
const QUOTE_LAG = '2 minutes';
/** The suspension in force is among a company's newest, so older ones are not read. */
const MAX_HALTS_PER_COMPANY = 3;

/** Returns those of `companyIds` whose latest suspension has not been lifted, and had no later trade. */
export async function findSuspendedCompanyIds(
  db: Database,
  companyIds: readonly string[],
  now: Date,
): Promise<Set<string>> {
  const isHalt = sql`
    topic = 'halt' and standing = 'official' and terms ->> 'action' in ('suspension', 'resumption')
    and stage not in ('intended', 'proposed') and status in ('active', 'ended')
  `;
  const { rows } = await sql<{ companyId: string }>`
    with recent_halts as (
      select newest.* from unnest(${companyIds}::text[]) as company (id), lateral (
        select company_ids, terms, started_at from matters where ${isHalt} and company_id = company.id
        order by updated_at desc limit ${MAX_HALTS_PER_COMPANY}
      ) as newest
      union all
      select company_ids, terms, started_at from matters
      where ${isHalt} and cardinality(company_ids) > 1 and company_ids && ${companyIds}::text[]
    ),
    stated_halt as (
      select unnest(company_ids) as company_id, terms ->> 'action' as action,
        (terms ->> 'date')::date as start_date, (terms ->> 'time')::time as start_time,
        (terms ->> 'endDate')::date + coalesce(terms ->> 'endTime', '00:00')::time as ends_at,
        started_at at time zone ${MARKET_TIME_ZONE} as filed_at
      from recent_halts
    ),
    -- A notice can be filed before or after it takes effect, so its stated time decides.
    halt as (
      select company_id,
        action = 'suspension' and coalesce(ends_at at time zone ${MARKET_TIME_ZONE} > ${now}, true) as is_suspension,
        coalesce(coalesce(start_date, filed_at::date) + start_time, greatest(start_date, filed_at))
          at time zone ${MARKET_TIME_ZONE} as starts_at
      from stated_halt
    ),
    latest_halt as (
      select distinct on (company_id) company_id, is_suspension, starts_at + ${QUOTE_LAG}::interval as frozen_at
      from halt
      where starts_at <= ${now} and company_id = any(${companyIds}::text[])
      order by company_id, starts_at desc, is_suspension
    )
    select company_id from latest_halt
    where is_suspension and (
      -- Until the session ends, the exchange repeats the price that a share had when it was suspended.
      select true from quotes as later
      where later.company_id = latest_halt.company_id
        and later.as_of > frozen_at and later.as_of <= ${getQuoteCutoff(now)}
        and later.last is distinct from (
          select last from quotes
          where company_id = later.company_id
            and as_of between date_trunc('day', later.as_of, ${MARKET_TIME_ZONE}) and frozen_at
          order by as_of desc limit 1
        )
      limit 1
    ) is null
  `.execute(db);
  return new Set(rows.map((row) => row.companyId));
}
