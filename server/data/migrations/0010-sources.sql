create table feeds (
  name text primary key,
  first_imported_at timestamptz,
  checkpoint jsonb,
  -- On the database's clock. While `lease_id` is set, this is the time at which the lease expires.
  next_poll_at timestamptz not null default now(),
  lease_id uuid,
  created_at timestamptz not null,
  last_success_at timestamptz,
  last_record_at timestamptz,
  failure_count integer not null default 0,
  last_error text,
  health text not null default 'healthy' check (health in ('healthy', 'failing', 'silent'))
);

create table rejected_records (
  digest text primary key,
  feed_name text not null,
  reason text not null,
  excerpt text not null,
  received_at timestamptz not null
);
create index on rejected_records (feed_name, received_at);

-- The names that the exchange last used. A change here is a rename; a difference from `companies` is only spelling.
create table listed_names (
  isin text primary key,
  name_ar text,
  name_en text
);
