create index history_events_by_company on events ((reading #>> '{companyIds,0}'))
  where status = 'published' and standing = 'official'
    and (reading ->> 'topic' in ('results', 'dividend', 'capital') or reading ? 'otherActions');

-- A process derives a company's history again when its version changes.
create table history_versions (
  company_id text primary key,
  version uuid not null default gen_random_uuid()
);
insert into history_versions (company_id) select id from companies;
