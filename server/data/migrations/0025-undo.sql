-- Null for an action that cannot be undone, or already was.
alter table editor_actions add column previous_overrides jsonb;

-- What a split needs to revert an editor's merge.
create table editor_merges (
  merged_id uuid primary key references events,
  survivor_id uuid not null references events,
  item_ids uuid[] not null,
  was_hidden boolean not null,
  survivor_overrides jsonb not null
);
create index on editor_merges using gin (item_ids);
