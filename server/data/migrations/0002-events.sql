create table events (
  id uuid primary key default gen_random_uuid(),
  status text not null default 'pending' check (status in ('pending', 'published', 'hidden')),
  reading jsonb not null,
  standing text not null,
  importance smallint not null default 1 check (importance between 1 and 5),
  importance_reasons jsonb not null default '[]',
  source_count integer not null default 1,
  title_ar text,
  title_en text,
  summary_ar text,
  summary_en text,
  why_ar text,
  why_en text,
  flags jsonb not null default '[]',
  overrides jsonb not null default '{}',
  version integer not null default 0,
  thread_id uuid,
  denied_by uuid references events,
  merged_into uuid references events,
  first_seen_at timestamptz not null,
  ranked_at timestamptz not null,
  scored_at timestamptz,
  published_at timestamptz
);
create index on events (thread_id) where thread_id is not null;

create table source_items (
  id uuid primary key default gen_random_uuid(),
  event_id uuid references events,
  kind text not null,
  publisher text not null,
  source_name text not null,
  source_id text not null,
  lang text not null,
  title text not null,
  body text not null,
  url text,
  symbol text,
  published_at timestamptz not null,
  received_at timestamptz not null,
  is_backfill boolean not null,
  reading jsonb,
  unique (publisher, source_id, lang)
);
create index on source_items (event_id);
create index source_items_results_by_company on source_items ((reading #>> '{companyIds,0}'), published_at)
  where kind <> 'news' and reading ->> 'topic' = 'results';

-- One row per rank that an event has held. A cursor pages through the rows that were current at its first page.
create table feed_entries (
  id integer generated always as identity primary key,
  event_id uuid not null references events,
  superseded_by integer,
  day date not null,
  importance smallint not null,
  ranked_at timestamptz not null,
  kind text not null,
  company_ids text[] not null
);
create index on feed_entries (day, importance);
create index on feed_entries using gin (company_ids);
create index on feed_entries (event_id) where superseded_by is null;
