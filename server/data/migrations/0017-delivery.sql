alter table devices
  add column lang text,
  -- The alerts whose retries ended before the provider accepted them for this device.
  add column missed_alert_ids integer[] not null default '{}',
  -- The earliest time to send them. Null without missed alerts.
  add column resend_at timestamptz;
update devices set lang = users.lang from users where users.id = user_id;
alter table devices alter column lang set not null;
create index on devices (platform, resend_at) where resend_at is not null;

-- Each platform has its own delivery queues, so an unfinished job of a shared queue becomes one job for each.
do $$
declare
  shared_name text;
  platform text;
begin
  if to_regclass('pgboss.job') is null then return; end if;
  for shared_name, platform in
    select * from unnest('{alert-delivery,alert-delivery-bulk}'::text[]) as names, unnest('{android,ios}'::text[]) as platforms
  loop
    perform pgboss.create_queue(shared_name || '-' || platform, '{"policy": "standard"}');
  end loop;

  with moved as (delete from pgboss.job where name in ('alert-delivery', 'alert-delivery-bulk') returning *)
  insert into pgboss.job (name, data, priority, start_after, retry_limit, retry_delay, retry_backoff, expire_in, policy)
  select name || '-' || suffix, data, priority, start_after, retry_limit, retry_delay, retry_backoff, expire_in, policy
  from moved, unnest('{android,ios}'::text[]) as suffix;
end $$;
