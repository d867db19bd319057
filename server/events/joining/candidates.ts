import { groupBy } from 'es-toolkit';
import { isWithinDays, type Fingerprint } from './fingerprint';
import { getLookupWindowDays, listLookupKeys, type IndexedItem } from './indexed-item';
import type { KnownItems } from './known-items';
import type { CandidateEvent, Report } from './placement';

/** Returns the report of `item`. `knownItems` holds its translations, and its version before an edit. */
export function findReport(item: IndexedItem, knownItems: KnownItems): Report {
  const knownVersions = knownItems
    .listBySourceId(item.sourceId)
    .filter(({ fingerprint }) => fingerprint.publisher === item.fingerprint.publisher);
  const versions = [item, ...knownVersions.filter(({ id }) => id !== item.id)];
  return {
    itemIds: versions.map(({ id }) => id),
    versions: versions.map(({ fingerprint }) => fingerprint),
    previousVersions: knownVersions.map(({ fingerprint }) => fingerprint),
    eventId: knownVersions[0]?.eventId ?? null,
    isPinned: knownVersions.some(({ isPinned }) => isPinned),
  };
}

/** Returns the event of `report` and every event that it could join or follow, in the order of `knownItems`. */
export function listCandidateEvents(
  fingerprint: Fingerprint,
  report: Report,
  knownItems: KnownItems,
): CandidateEvent[] {
  const windowDays = getLookupWindowDays(fingerprint);
  const neighbours = knownItems
    .listByLookupKeys(listLookupKeys(fingerprint))
    .filter((other) => isWithinDays(fingerprint, other.fingerprint, windowDays));
  const eventIds = [report, ...neighbours].map(({ eventId }) => eventId).filter((id) => id !== null);
  const members = knownItems.listByEventIds(eventIds);
  return Object.entries(groupBy(members, ({ eventId }) => String(eventId))).map(([id, items]) => ({
    id,
    items: items.filter((item) => !report.itemIds.includes(item.id)).map((item) => item.fingerprint),
    isHidden: items.some((item) => item.isHidden),
    hasPinnedItem: items.some((item) => item.isPinned),
  }));
}
