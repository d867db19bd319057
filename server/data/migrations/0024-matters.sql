alter table events
  add column state text not null default 'current',
  add column development jsonb;
update events set state = 'denied' where standing = 'denied';

create table matters (
  id integer generated always as identity primary key,
  company_id text not null,
  company_ids text[] not null,
  topic text not null,
  standing text not null,
  stage text not null,
  status text not null,
  terms jsonb not null,
  statements jsonb not null,
  steps jsonb not null,
  event_ids uuid[] not null,
  latest_event_id uuid not null references events,
  started_at timestamptz not null,
  updated_at timestamptz not null
);
create index on matters (company_id, topic, updated_at);
create index halt_matters_of_several_companies on matters (updated_at)
  where topic = 'halt' and cardinality(company_ids) > 1;

-- Each stored event starts as a matter of its own. The reread that follows an upgrade joins them.
insert into matters (
  company_id, company_ids, topic, standing, stage, status, terms, statements, steps, event_ids, latest_event_id,
  started_at, updated_at
)
select coalesce(reading #>> '{companyIds,0}', ''), array(select jsonb_array_elements_text(reading -> 'companyIds')),
  reading ->> 'topic', standing, reading ->> 'stage',
  case when reading ->> 'stage' in ('cancelled', 'postponed') then reading ->> 'stage' else 'active' end,
  reading -> 'facts',
  jsonb_build_array(jsonb_build_object(
    'eventId', events.id, 'threadId', thread_id, 'filedAtMs', floor(extract(epoch from filing.published_at) * 1000),
    'day', (filing.published_at at time zone 'Africa/Cairo')::date, 'sequence', filing.source_id, 'isOfficial', true,
    'importance', importance, 'companyIds', reading -> 'companyIds', 'topic', reading -> 'topic',
    'stage', reading -> 'stage', 'facts', reading -> 'facts', 'effect', 'step'
  )),
  '[]', array[events.id], events.id, filing.published_at, filing.published_at
from events, lateral (
  select published_at, source_id from source_items
  where event_id = events.id and kind <> 'news' order by published_at limit 1
) as filing
where events.status = 'published' and standing = 'official' and reading ->> 'stage' <> 'denial'
  and reading ->> 'topic' in ('results', 'dividend', 'capital', 'deal', 'halt', 'ipo', 'assembly', 'rate');

drop table calendar_notices;
drop index halt_events_by_company, halt_events_of_several_companies;

alter table alerts
  add column replaced_notification_id text,
  add column note jsonb,
  add column told_facts jsonb;
update alerts set told_facts = jsonb_build_object('reading', reading, 'standing', standing, 'state', state)
from events where events.id = event_id and kind in ('event', 'results_reversal', 'cut_off_reminder');
