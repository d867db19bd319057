-- The published official events that can create or change an entry. `company_id` is '' for an event without one.
create table calendar_notices (
  event_id uuid primary key references events,
  company_id text not null,
  filed_at timestamptz not null
);
create index on calendar_notices (company_id, filed_at);

create table calendar_entries (
  id uuid primary key default gen_random_uuid(),
  type text not null,
  status text not null,
  company_ids text[] not null,
  date date not null,
  end_date date not null check (end_date >= date),
  time text,
  title_ar text not null,
  title_en text not null,
  summary_ar text,
  summary_en text,
  details_ar text,
  details_en text,
  event_id uuid references events,
  sequence integer not null default 0,
  updated_at timestamptz not null,
  -- Kept instead of deleted, so that a restored event gets its entry back under the same id.
  is_withdrawn boolean not null default false,
  notice_ids uuid[] not null default '{}',
  instalment_index smallint not null default 0,
  last_filed_at timestamptz,
  derived_digest text
);
create index on calendar_entries (end_date);
create index on calendar_entries (event_id);
create index on calendar_entries using gin (notice_ids);
create index calendar_entries_by_company on calendar_entries ((coalesce(company_ids[1], '')), last_filed_at);

alter table alerts add foreign key (calendar_entry_id) references calendar_entries;
