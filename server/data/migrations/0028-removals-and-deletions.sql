-- What the latest `remove` edits of each outbox removed, for its `restore` edits.
alter table watchlist_clients add column removals jsonb not null default '[]';

-- Each server host keeps a copy in a file, which outlives the restore of an older backup.
create table account_deletions (
  id_digest text not null,
  -- After a restore, a new account can get the id of a deleted one.
  account_created_at timestamptz not null,
  deleted_at timestamptz not null,
  primary key (id_digest, account_created_at)
);
