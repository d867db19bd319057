alter table source_items add column is_restored boolean not null default false;
create index on source_items (published_at) where reading ->> 'withheldCompanyIds' is not null;
