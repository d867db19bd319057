alter table users
  add column briefing_alerts boolean not null default false,
  add column large_move_alerts boolean not null default false;

-- The body of an alert that differs between users. Each gets the lines of the stocks that they follow.
create table alert_lines (
  alert_id integer not null references alerts on delete cascade,
  position integer not null,
  company_ids text[] not null,
  event_id uuid references events,
  news_at timestamptz,
  text_ar text not null,
  text_en text not null,
  primary key (alert_id, position)
);
