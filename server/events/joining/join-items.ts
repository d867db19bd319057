import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import type { StoredItem } from '../../model/event';
import { groupByReport, type ReceivedItem } from '../../model/source-item';
import type { Transaction } from '../../platform/db/database';
import { createReport, listCandidateEvents, listKnownVersions } from './candidates';
import { assignItems, createEvents, saveThreadLinks, unlinkEvent, type EventMerge } from './event-writes';
import type { Fingerprint } from './fingerprint';
import type { IndexedItem } from './indexed-item';
import { loadRelatedItems, saveItems } from './item-index';
import { createKnownItems, type KnownItems } from './known-items';
import { isPublishableReport, selectEvents, type CandidateEvent, type Report } from './placement';
import { findThreadLinks, type ThreadLink } from './threads';

export interface FingerprintedItem extends StoredItem, ReceivedItem {
  fingerprint: Fingerprint;
  /** Null for an editor's reading. */
  readerVersion: number | null;
  /** True when the text is new or edited, and false when only the reading is new. */
  isPending: boolean;
}

type MergeEvents = (transaction: Transaction, merge: EventMerge) => Promise<void>;
type IncomingItem = FingerprintedItem & IndexedItem;

const UNPLACED_STATE = { isPinned: false, isHidden: false, hasThread: false, isOutdated: false };

/** Everything that the arrival of one report changes. */
interface Decision {
  items: IncomingItem[];
  report: Report;
  /** Null for a report that is not published. */
  eventId: string | null;
  isNewEvent: boolean;
  mergedIds: string[];
  /** The event whose only report was edited or reread. That can change its matter, so its links are found anew. */
  unlinkedId: string | undefined;
  links: ThreadLink[];
}

/**
 * Saves the readings of new, edited or reread items and assigns each report to an event, in the given order.
 * Call it in `runEventTransaction`. Returns the ids of the events that need scoring.
 */
export async function joinItems(
  transaction: Transaction,
  fingerprintedItems: FingerprintedItem[],
  mergeEvents: MergeEvents,
): Promise<string[]> {
  const incomingItems = fingerprintedItems.map((item) => ({ ...item, ...UNPLACED_STATE }));
  const knownItems = createKnownItems(await loadRelatedItems(transaction, incomingItems));
  const decisions: Decision[] = [];
  for (const items of groupByReport(incomingItems)) {
    const decision = decideReport(items, knownItems);
    updateKnownItems(knownItems, decision);
    decisions.push(decision);
  }

  await createEvents(
    transaction,
    decisions.flatMap(({ items: [item], eventId, isNewEvent }) =>
      isNewEvent && eventId && item ? { id: eventId, item, firstSeenAt: getFirstSeenTime(item) } : [],
    ),
  );
  await saveItems(
    transaction,
    decisions.flatMap(({ items, eventId }) => items.map((item) => ({ ...item, eventId }))),
  );
  const changedIds: string[] = [];
  for (const decision of decisions)
    changedIds.push(...(await saveEventChanges(transaction, decision, mergeEvents)));
  return uniq(changedIds);
}

/** An imported item counts as seen at its publication, so that history is ordered as if it had arrived live. */
function getFirstSeenTime({ isBackfill, publishedAt, receivedAt }: ReceivedItem): Date {
  return isBackfill ? publishedAt : receivedAt;
}

function decideReport(items: IncomingItem[], knownItems: KnownItems): Decision {
  const knownVersions = listKnownVersions(items, knownItems);
  const report = createReport(items, knownVersions);
  // An editor who enters a statement means to publish it, whatever was hidden before.
  const isManual = items.some(({ readerVersion }) => readerVersion === null);
  const candidates = listCandidateEvents(report, knownItems).filter(
    ({ isHidden }) => !(isManual && isHidden),
  );
  const isReread =
    knownVersions.some(({ isOutdated }) => isOutdated) && !items.some(({ isPending }) => isPending);
  const isEdited = items.some(({ isPending, eventId }) => isPending && eventId !== null);
  const unlinkedId =
    (isReread || isEdited) && knownVersions.some(({ hasThread }) => hasThread)
      ? candidates.find((event) => event.id === report.eventId && event.items.length === 0)?.id
      : undefined;
  if (!isPublishableReport(report))
    return { items, report, eventId: null, isNewEvent: false, mergedIds: [], unlinkedId, links: [] };

  const events = isReread ? selectEventsAfterReread(report, knownItems) : selectEvents(report, candidates);
  const eventIds = events.map(({ id }) => id);
  const [eventId = randomUUID(), ...mergedIds] = eventIds;
  const links = findThreadLinks(
    { id: eventId, items: [...report.versions, ...events.flatMap((event) => event.items)] },
    candidates.filter(({ id }) => !eventIds.includes(id)),
  );
  return { items, report, eventId, isNewEvent: events.length === 0, mergedIds, unlinkedId, links };
}

/**
 * Compares the report with current readings only; an outdated one is compared when its own turn comes. Any veto
 * now separates two reports, unless an editor has hidden or regrouped their event.
 */
function selectEventsAfterReread(report: Report, knownItems: KnownItems): CandidateEvent[] {
  const candidates = listCandidateEvents(report, knownItems, ({ isOutdated }) => !isOutdated);
  const currentEvent = candidates.find(({ id }) => id === report.eventId);
  if (currentEvent?.isHidden || currentEvent?.hasPinnedItem) return [currentEvent];
  return selectEvents({ ...report, previousVersions: [] }, candidates);
}

/** Applies `decision` in memory, so that the next report of the batch sees it. */
function updateKnownItems(knownItems: KnownItems, { items, eventId, mergedIds }: Decision): void {
  const isHidden = eventId !== null && knownItems.listByEventIds([eventId]).some((known) => known.isHidden);
  const previousVersions = listKnownVersions(items, knownItems);
  for (const item of items) {
    const previousVersion = previousVersions.find(({ id }) => id === item.id);
    knownItems.saveItem(
      previousVersion ? { ...previousVersion, fingerprint: item.fingerprint, isOutdated: false } : item,
    );
  }
  for (const movedItem of [...listKnownVersions(items, knownItems), ...knownItems.listByEventIds(mergedIds)])
    knownItems.saveItem({ ...movedItem, eventId, isHidden });
}

/** Most reports need none of these statements. Returns the ids of the events that changed. */
async function saveEventChanges(
  transaction: Transaction,
  { items, report, eventId, mergedIds, unlinkedId, links }: Decision,
  mergeEvents: MergeEvents,
): Promise<string[]> {
  if (eventId !== report.eventId && report.itemIds.length > items.length)
    await assignItems(transaction, report.itemIds, eventId);
  const unlinkedIds = unlinkedId ? await unlinkEvent(transaction, unlinkedId) : [];
  if (eventId)
    for (const mergedId of mergedIds) await mergeEvents(transaction, { survivorId: eventId, mergedId });
  const deniedIds = await saveThreadLinks(transaction, links);
  return [eventId, report.eventId, ...mergedIds, ...unlinkedIds, ...deniedIds].filter((id) => id !== null);
}
