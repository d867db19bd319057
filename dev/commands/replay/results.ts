import { isMaterialTopic } from '@egx/rules/events';
import type { EventRow } from '@egx/server/events/tables';
import { listCompanies } from '@egx/server/model/company';
import { listActions, omitDisputedFacts, type Reading } from '@egx/server/model/reading';
import { getItemKey } from '@egx/server/model/source-item';
import type { Runtime } from '@egx/server/runtime';
import { compact, isPlainObject } from 'es-toolkit';
import type { FeedLine } from '../../stand-ins/feed-file';

/** Returns one result for each line: the record's own reading and the current state of its event. */
export async function loadReplayResults({ db, companies }: Runtime, lines: FeedLine[]): Promise<object[]> {
  const directory = await companies.reloadDirectory();
  const items = await db.selectFrom('sourceItems').selectAll().execute();
  const events = await db.selectFrom('events').selectAll().execute();
  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]));
  const eventsById = new Map(events.map((event) => [event.id, event]));

  return lines.map((line) => {
    const item = line.type === 'item' ? itemsByKey.get(getItemKey(line.item)) : undefined;
    const identity: { sourceId?: unknown; lang?: unknown } | undefined =
      item ?? (isPlainObject(line.record) ? line.record : undefined);
    return {
      sourceId: identity?.sourceId ?? null,
      lang: identity?.lang ?? null,
      ...describeEvent(item?.eventId ? eventsById.get(item.eventId) : undefined),
      topic: item?.reading?.topic ?? null,
      symbols: listCompanies(directory, item?.reading?.companyIds ?? []).map(({ symbol }) => symbol),
      facts: item?.reading?.facts ?? {},
      actions: item?.reading ? describeActions(item.reading) : [],
    };
  });
}

/** Unlike `facts`, the actions have only what is published. Results of two bases are two actions. */
function describeActions(reading: Reading): object[] {
  return listActions(omitDisputedFacts(reading)).flatMap(({ topic, stage, facts }) => {
    const standalone = topic === 'results' ? facts.standalone : undefined;
    return isMaterialTopic(topic)
      ? compact([facts, standalone]).map((figures) => ({ topic, stage, facts: figures }))
      : [];
  });
}

function describeEvent(event: EventRow | undefined): object {
  return {
    eventId: event?.id ?? null,
    status: event?.status ?? null,
    importance: event?.importance ?? null,
    standing: event?.standing ?? null,
    state: event?.state ?? null,
    sourceCount: event?.sourceCount ?? null,
    titleAr: event?.titleAr ?? null,
    titleEn: event?.titleEn ?? null,
    whyAr: event?.whyAr ?? null,
    whyEn: event?.whyEn ?? null,
  };
}
