-- A session has at most one device, so ending the session unbinds it and the session limit bounds devices.
create table devices (
  id integer generated always as identity primary key,
  user_id integer not null references users on delete cascade,
  session_id uuid not null unique references sessions on delete cascade,
  push_token text not null unique,
  platform text not null check (platform in ('android', 'ios')),
  updated_at timestamptz not null
);
create index on devices (user_id);

-- One row per notification, however many users receive it.
create table alerts (
  id integer generated always as identity primary key,
  kind text not null,
  notification_id text not null,
  -- Follows a merge to the surviving event.
  event_id uuid references events,
  -- The source that an event's alert was worded from. The alert follows it through a split.
  item_id uuid references source_items,
  -- The entry of a reminder. Its foreign key is added with that table.
  calendar_entry_id uuid,
  expires_at timestamptz not null,
  unique (kind, notification_id)
);
create index on alerts (event_id);

create sequence alert_batch_ids as integer;

-- Written in bulk, so it has no foreign keys. The fill factor lets the update of `result` skip both indexes.
create table alert_log (
  qualified_at timestamptz not null,
  user_id integer not null,
  alert_id integer not null,
  -- The rows of one delivery job. It also orders a user's inbox.
  batch_id integer not null,
  is_read boolean not null default false,
  lang text not null,
  result text not null,
  primary key (user_id, alert_id)
) with (fillfactor = 50);
create index on alert_log (alert_id, batch_id);

-- Has one row while alerts are paused.
create table alert_pause (
  is_paused boolean primary key default true check (is_paused)
);
