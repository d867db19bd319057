import { isMaterialTopic } from '@egx/rules/events';
import { groupBy, isEqual, keyBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventChange } from '../events/change';
import type { Transaction } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';
import type { AlertRow } from './tables';
import { getToldFacts, hasReversedResults, isContradicted, type ToldFacts } from './told-facts';

export type ToldAlert = AlertRow & { eventId: string; toldFacts: ToldFacts };

/** Loads the alerts that told readers of the changed events and of those that they follow up, oldest first. */
export async function loadToldAlerts(transaction: Transaction, changes: EventChange[]): Promise<ToldAlert[]> {
  const eventIds = uniq(
    changes.flatMap(({ current }) => [current.id, ...(current.development?.followedEventIds ?? [])]),
  );
  const { rows } = await sql<ToldAlert>`
    select * from alerts where event_id = any(${eventIds}::uuid[]) and told_facts is not null order by id
  `.execute(transaction);
  return rows;
}

/**
 * Returns the alerts that `changes` contradict, by the id of the event that now has the facts, and records those
 * facts as told. An alert keeps its facts through a merge or a split, so every route of a change is covered.
 */
export async function takeOutdatedAlerts(
  transaction: Transaction,
  alerts: ToldAlert[],
  changes: EventChange[],
): Promise<Partial<Record<string, ToldAlert[]>>> {
  const changesById: Partial<Record<string, EventChange>> = keyBy(changes, ({ current }) => current.id);
  const findPublished = (eventIds: (string | undefined)[]): EventChange['current'] | undefined =>
    eventIds.map((id) => changesById[id ?? '']?.current).findLast((event) => event?.status === 'published');

  const comparisons = alerts.flatMap((alert) => {
    const { development } = changesById[alert.eventId]?.previous ?? {};
    // When an editor hides a follow-up, the event that it had changed has the facts again.
    const event = findPublished([...(development?.followedEventIds ?? []), alert.eventId]);
    if (!event || isEqual(alert.toldFacts, getToldFacts(event))) return [];
    return isMergedWithOtherTopic(alert, changesById[event.id]) ? [] : { alert, event };
  });
  if (comparisons.length === 0) return {};
  const rows = comparisons.map(({ alert, event }) => ({ id: alert.id, toldFacts: getToldFacts(event) }));
  await sql`
    update alerts set told_facts = told.told_facts from ${bindRows('alerts', rows)} as told where alerts.id = told.id
  `.execute(transaction);

  const outdated = comparisons
    .filter(
      ({ alert, event }) =>
        isContradicted(alert.toldFacts, event) || hasReversedResults(alert.toldFacts, event),
    )
    .map(({ alert, event }) => ({
      ...alert,
      eventId: findPublished([event.id, event.development?.latestEventId])?.id ?? event.id,
    }));
  return groupBy(outdated, ({ eventId }) => eventId);
}

/** Keeps a later refresh from pushing, as an update, what an import or a reread has changed. */
export async function recordFactsAsTold(transaction: Transaction, changes: EventChange[]): Promise<void> {
  if (changes.every(({ previous }) => !previous.publishedAt)) return;
  await takeOutdatedAlerts(transaction, await loadToldAlerts(transaction, changes), changes);
}

/** An event that an editor merged from two topics shows one of them, and what was told of the other still holds. */
function isMergedWithOtherTopic({ toldFacts }: ToldAlert, change: EventChange | undefined): boolean {
  if (!change || change.current.reading.topic === toldFacts.reading.topic) return false;
  return [toldFacts, change.current].every(
    ({ reading: { topic } }) =>
      isMaterialTopic(topic) && change.items.some(({ reading }) => reading.topic === topic),
  );
}
