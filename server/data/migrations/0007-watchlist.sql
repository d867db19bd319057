create table watch_items (
  user_id integer not null references users on delete cascade,
  company_id text not null references companies,
  position smallint not null,
  is_owned boolean not null,
  alert_level text not null check (alert_level in ('all', 'high', 'none')),
  last_read_at timestamptz not null,
  primary key (user_id, company_id)
);
create index on watch_items (company_id, user_id) include (alert_level);

-- The last edit that was applied from each outbox.
create table watchlist_clients (
  user_id integer not null references users on delete cascade,
  client_id text not null,
  last_sequence integer not null,
  -- The refusals of the last batch, for its retry.
  refused_edits jsonb not null,
  updated_at timestamptz not null,
  primary key (user_id, client_id)
);
