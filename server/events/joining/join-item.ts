import type { Transaction } from '../../db/database';
import type { CompanyDirectory } from '../../market/company';
import type { StoredItem } from '../event';
import { loadCandidates, saveItem } from './candidates';
import { absorbEvent, assignItems, createEvent, saveThreadLinks, unlinkEvent } from './event-writes';
import { createFingerprint } from './fingerprint';
import { isPublishableReport, selectEvents } from './placement';
import { findThreadLinks } from './threads';

/** Saves the reading of `item` and assigns it to an event. Returns the ids of the events that need scoring. */
export async function joinItem(
  transaction: Transaction,
  item: StoredItem,
  directory: CompanyDirectory,
  now: Date,
): Promise<string[]> {
  const fingerprint = createFingerprint(item, directory);
  const { report, candidates } = await loadCandidates(transaction, item, fingerprint);
  const isPublishable = isPublishableReport(report);
  const events = isPublishable ? selectEvents(report, candidates) : [];
  const eventId = isPublishable ? (events[0]?.id ?? (await createEvent(transaction, item, now))) : null;

  await saveItem(transaction, { ...item, eventId }, fingerprint);
  if (eventId !== report.eventId && report.itemIds.length > 1)
    await assignItems(transaction, report.itemIds, eventId);

  const changedIds = report.eventId ? [report.eventId] : [];
  const previousEvent = candidates.find(({ id }) => id === item.eventId);
  // An edit of an event's only report can change its matter, so its links are found anew.
  if (previousEvent?.items.length === 0)
    changedIds.push(...(await unlinkEvent(transaction, previousEvent.id)));
  if (!eventId) return changedIds;

  for (const { id } of events.slice(1)) {
    await absorbEvent(transaction, eventId, id);
    changedIds.push(id);
  }
  const links = findThreadLinks(
    { id: eventId, items: [...report.versions, ...events.flatMap(({ items }) => items)] },
    candidates.filter((candidate) => !events.includes(candidate)),
  );
  return [eventId, ...changedIds, ...(await saveThreadLinks(transaction, links))];
}
