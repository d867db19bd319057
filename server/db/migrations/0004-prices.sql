-- Finds the market's newest quote, which tells an untraded share from a quote outage.
create index on quotes (as_of);

create index halt_events_by_company on events using gin ((reading -> 'companyIds'))
  where reading #>> '{facts,action}' in ('suspension', 'resumption');
