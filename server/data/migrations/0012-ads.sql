create table ad_campaigns (
  -- Chosen by the operator.
  id text primary key,
  advertiser_ar text not null,
  advertiser_en text not null,
  text_ar text not null,
  text_en text not null,
  url text not null,
  -- Cairo days, both inclusive.
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  is_paused boolean not null default false,
  view_count integer not null default 0,
  tap_count integer not null default 0
);

create table ad_reports (
  id integer generated always as identity primary key,
  user_id integer not null references users on delete cascade,
  campaign_id text not null references ad_campaigns on delete cascade,
  reason text not null check (reason in ('wrong', 'advice', 'other')),
  note text,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index on ad_reports (user_id);
create unique index on ad_reports (campaign_id, user_id, reason) where resolved_at is null;
