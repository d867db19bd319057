create table users (
  id integer generated always as identity primary key,
  email text not null unique,
  password_hash text not null,
  role text not null default 'user' check (role in ('user', 'editor')),
  lang text not null check (lang in ('ar', 'en')),
  alert_threshold smallint not null default 4 check (alert_threshold in (4, 5)),
  quiet_start time,
  quiet_end time,
  time_zone text not null default 'Africa/Cairo',
  rate_alerts boolean not null default false,
  cut_off_reminders boolean not null default true,
  created_at timestamptz not null,
  check ((quiet_start is null) = (quiet_end is null))
);

-- One row per sign-in, however often its refresh token rotates.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id integer not null references users on delete cascade,
  family_digest text not null unique,
  token_digest text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- A mailed code that has not been redeemed yet.
create table challenges (
  id uuid primary key default gen_random_uuid(),
  purpose text not null check (purpose in ('sign_up', 'sign_in', 'password_reset', 'deletion')),
  email text not null,
  lang text not null,
  -- The hash to set, or for `sign_in` the hash that was verified.
  password_hash text check ((password_hash is null) = (purpose = 'deletion')),
  code_digest text not null,
  code_challenge text not null,
  attempt_count smallint not null default 0,
  expires_at timestamptz not null
);
create index on challenges (email);

-- The columns and their order are those of rate-limiter-flexible. The C collation indexes prefix matches.
create table attempt_counters (
  key text collate "C" primary key,
  points integer not null default 0,
  expire bigint
);
