alter table feed_entries
  add column topics text[] not null default '{}',
  add column is_paperwork boolean not null default false,
  -- The first company's market value in pounds, or an estimate of it.
  add column company_size double precision not null default 0;

update feed_entries as entry set
  topics = array[reading ->> 'topic']
    || array(select action ->> 'topic' from jsonb_array_elements(reading -> 'otherActions') as action),
  is_paperwork = entry.importance = 1
    and (reading ->> 'topic' = 'debt' or coalesce(reading ->> 'kind', '') in ('minutes', 'periodic_form', 'treasury_trade')),
  company_size = coalesce(
    (select market_value from quotes where company_id = entry.company_ids[1] order by as_of desc limit 1), 0
  )
from events where events.id = entry.event_id;

create table index_quotes (
  index_code text not null,
  as_of timestamptz not null,
  last double precision not null,
  change_pct double precision not null,
  primary key (index_code, as_of)
);

create table market_summaries (
  as_of timestamptz primary key,
  rising_count integer not null,
  falling_count integer not null,
  unchanged_count integer not null,
  turnover_egp double precision
);
