-- Finds the market's newest quote, which tells an untraded share from a quote outage.
create index on quotes (as_of);

create index halt_events_by_company on events ((reading #>> '{companyIds,0}'), ranked_at)
  where reading #>> '{facts,action}' in ('suspension', 'resumption');
create index halt_events_of_several_companies on events (ranked_at)
  where reading #>> '{facts,action}' in ('suspension', 'resumption') and jsonb_typeof(reading #> '{companyIds,1}') = 'string';
