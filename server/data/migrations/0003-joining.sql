create table item_fingerprints (
  item_id uuid primary key references source_items on delete cascade,
  fingerprint jsonb not null,
  is_pinned boolean not null default false
);

-- The candidate index: an item is compared only with items that share a key within that key's time window.
create table item_lookup_keys (
  lookup_key text not null,
  published_at timestamptz not null,
  item_id uuid not null references source_items on delete cascade,
  primary key (lookup_key, published_at, item_id)
);

create index on events (denied_by) where denied_by is not null;
