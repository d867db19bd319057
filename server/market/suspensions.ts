import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { sql } from 'kysely';
import type { Database } from '../platform/db/database';
import { getQuoteCutoff } from './quotes';

/** The last trade before a suspension can first appear in the next poll's quote. */
const QUOTE_LAG = '2 minutes';
/** The notice in force is among a company's newest, so older ones are not read. */
const MAX_NOTICES_PER_COMPANY = 6;

/** Returns those of `companyIds` whose latest official halt notice is a suspension with no later trade. */
export async function findSuspendedCompanyIds(
  db: Database,
  companyIds: readonly string[],
  now: Date,
): Promise<Set<string>> {
  const isHaltNotice = sql`
    reading #>> '{facts,action}' in ('suspension', 'resumption') and not reading -> 'facts' ? 'durationMinutes'
    and reading ->> 'stage' not in ('intended', 'proposed', 'postponed', 'cancelled', 'denial')
    and status = 'published' and standing = 'official'
  `;
  const { rows } = await sql<{ companyId: string }>`
    with recent_events as (
      select newest.* from unnest(${companyIds}::text[]) as company_id, lateral (
        select id, reading from events where ${isHaltNotice} and reading #>> '{companyIds,0}' = company_id
        order by ranked_at desc limit ${MAX_NOTICES_PER_COMPANY}
      ) as newest
      union all
      select id, reading from events
      where ${isHaltNotice} and jsonb_typeof(reading #> '{companyIds,1}') = 'string'
        and reading -> 'companyIds' ?| ${companyIds}::text[]
    ),
    notice as (
      select
        jsonb_array_elements_text(reading -> 'companyIds') as company_id,
        reading #>> '{facts,action}' = 'suspension' as is_suspension,
        (reading #>> '{facts,date}')::date as stated_date,
        (reading #>> '{facts,time}')::time as stated_time,
        (select min(published_at) from source_items where event_id = events.id and kind <> 'news')
          at time zone ${MARKET_TIME_ZONE} as filed_at
      from recent_events as events
    ),
    -- A notice can be filed before or after it takes effect, so its stated time decides.
    halt as (
      select company_id, is_suspension,
        coalesce(coalesce(stated_date, filed_at::date) + stated_time, greatest(stated_date, filed_at))
          at time zone ${MARKET_TIME_ZONE} as starts_at
      from notice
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
