create table reports (
  id integer generated always as identity primary key,
  user_id integer not null references users on delete cascade,
  -- Follows a merge to the surviving event.
  event_id uuid not null references events,
  reason text not null check (reason in ('wrong', 'duplicate', 'advice', 'other')),
  note text,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index on reports (user_id);
create index on reports (event_id) where resolved_at is null;

create table editor_actions (
  id integer generated always as identity primary key,
  -- The action outlives the editor's account.
  editor_id integer references users on delete set null,
  -- Follows a merge to the surviving event.
  event_id uuid references events,
  calendar_entry_id uuid references calendar_entries on delete cascade,
  type text not null,
  changes jsonb not null,
  created_at timestamptz not null,
  check ((event_id is null) <> (calendar_entry_id is null))
);
create index on editor_actions (editor_id);
create index on editor_actions (event_id);
create index on editor_actions (calendar_entry_id);

create index flagged_events on events (first_seen_at) where flags <> '[]' and status <> 'hidden';
create index on events (status, first_seen_at) where merged_into is null;
