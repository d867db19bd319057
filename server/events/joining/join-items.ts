import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import type { StoredItem } from '../../model/event';
import type { Transaction } from '../../platform/db/database';
import { findReport, listCandidateEvents } from './candidates';
import { assignItems, createEvents, saveThreadLinks, unlinkEvent, type EventMerge } from './event-writes';
import type { Fingerprint } from './fingerprint';
import type { IndexedItem } from './indexed-item';
import { loadRelatedItems, saveItems } from './item-index';
import { createKnownItems, type KnownItems } from './known-items';
import { isPublishableReport, selectEvents, type Report } from './placement';
import { findThreadLinks, type ThreadLink } from './threads';

export type FingerprintedItem = StoredItem & { fingerprint: Fingerprint };
type MergeEvents = (transaction: Transaction, merge: EventMerge) => Promise<void>;
type IncomingItem = StoredItem & IndexedItem;

/** Everything that the arrival of one item changes. */
interface Decision {
  /** With its new `eventId`. */
  item: IncomingItem;
  report: Report;
  isNewEvent: boolean;
  mergedIds: string[];
  /** The event whose only report was edited. That can change its matter, so its links are found anew. */
  unlinkedId: string | undefined;
  links: ThreadLink[];
}

/**
 * Saves the readings of new or edited items and assigns each to an event, in the given order.
 * Call it in `runEventTransaction`. Returns the ids of the events that need scoring.
 */
export async function joinItems(
  transaction: Transaction,
  fingerprintedItems: FingerprintedItem[],
  now: Date,
  mergeEvents: MergeEvents,
): Promise<string[]> {
  const items = fingerprintedItems.map((item) => ({ ...item, isPinned: false, isHidden: false }));
  const knownItems = createKnownItems(await loadRelatedItems(transaction, items));
  const decisions: Decision[] = [];
  for (const item of items) {
    const decision = decideItem(item, knownItems);
    updateKnownItems(knownItems, decision);
    decisions.push(decision);
  }

  await createEvents(
    transaction,
    decisions.flatMap(({ item, isNewEvent }) =>
      isNewEvent && item.eventId ? { id: item.eventId, item } : [],
    ),
    now,
  );
  await saveItems(
    transaction,
    decisions.map(({ item }) => item),
  );
  const changedIds: string[] = [];
  for (const decision of decisions)
    changedIds.push(...(await saveEventChanges(transaction, decision, mergeEvents)));
  return uniq(changedIds);
}

function decideItem(item: IncomingItem, knownItems: KnownItems): Decision {
  const report = findReport(item, knownItems);
  const candidates = listCandidateEvents(item.fingerprint, report, knownItems);
  const unlinkedId = candidates.find(({ id, items }) => id === item.eventId && items.length === 0)?.id;
  if (!isPublishableReport(report))
    return {
      item: { ...item, eventId: null },
      report,
      isNewEvent: false,
      mergedIds: [],
      unlinkedId,
      links: [],
    };

  const events = selectEvents(report, candidates);
  const [eventId = randomUUID(), ...mergedIds] = events.map(({ id }) => id);
  const links = findThreadLinks(
    { id: eventId, items: [...report.versions, ...events.flatMap(({ items }) => items)] },
    candidates.filter((candidate) => !events.includes(candidate)),
  );
  return {
    item: { ...item, eventId },
    report,
    isNewEvent: events.length === 0,
    mergedIds,
    unlinkedId,
    links,
  };
}

/** Applies `decision` in memory, so that the next item of the batch sees it. */
function updateKnownItems(knownItems: KnownItems, { item, report, mergedIds }: Decision): void {
  const { eventId, sourceId, fingerprint } = item;
  const isHidden = eventId !== null && knownItems.listByEventIds([eventId]).some((known) => known.isHidden);
  const previousVersion = knownItems.listBySourceId(sourceId).find(({ id }) => id === item.id);
  knownItems.saveItem(previousVersion ? { ...previousVersion, fingerprint } : item);

  const versions = knownItems.listBySourceId(sourceId).filter(({ id }) => report.itemIds.includes(id));
  for (const movedItem of [...versions, ...knownItems.listByEventIds(mergedIds)])
    knownItems.saveItem({ ...movedItem, eventId, isHidden });
}

/** Most items need none of these statements. Returns the ids of the events that changed. */
async function saveEventChanges(
  transaction: Transaction,
  decision: Decision,
  mergeEvents: MergeEvents,
): Promise<string[]> {
  const { item, report, mergedIds, unlinkedId, links } = decision;
  const { eventId } = item;
  if (eventId !== report.eventId && report.itemIds.length > 1)
    await assignItems(transaction, report.itemIds, eventId);
  const unlinkedIds = unlinkedId ? await unlinkEvent(transaction, unlinkedId) : [];
  if (eventId)
    for (const mergedId of mergedIds) await mergeEvents(transaction, { survivorId: eventId, mergedId });
  const deniedIds = await saveThreadLinks(transaction, links);
  return [eventId, report.eventId, ...mergedIds, ...unlinkedIds, ...deniedIds].filter((id) => id !== null);
}
