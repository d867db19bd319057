alter table calendar_entries add column terms jsonb;

-- A history is derived from matters.
drop index history_events_by_company;
