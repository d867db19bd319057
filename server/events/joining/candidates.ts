import { groupBy, unionBy } from 'es-toolkit';
import { isWithinDays, type Fingerprint } from './fingerprint';
import { getLookupWindowDays, listLookupKeys, type IndexedItem } from './indexed-item';
import type { KnownItems } from './known-items';
import type { CandidateEvent, Report } from './placement';

/** Returns the versions of the report of `items` as they were last placed. A new report has none. */
export function listKnownVersions(items: IndexedItem[], knownItems: KnownItems): IndexedItem[] {
  const [item] = items;
  if (!item) return [];
  return knownItems
    .listBySourceId(item.sourceId)
    .filter(({ fingerprint }) => fingerprint.publisher === item.fingerprint.publisher);
}

export function createReport(items: IndexedItem[], knownVersions: IndexedItem[]): Report {
  const versions = unionBy(items, knownVersions, ({ id }) => id);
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
  report: Report,
  knownItems: KnownItems,
  isComparable: (item: IndexedItem) => boolean = () => true,
): CandidateEvent[] {
  const neighbours = knownItems
    .listByIndexKeys(report.versions.flatMap(listLookupKeys))
    .filter((other) => report.versions.some((version) => isNeighbour(version, other.fingerprint)));
  const eventIds = [report, ...neighbours].map(({ eventId }) => eventId).filter((id) => id !== null);
  const members = knownItems.listByEventIds(eventIds);
  return Object.entries(groupBy(members, ({ eventId }) => String(eventId))).map(([id, items]) => ({
    id,
    items: items
      .filter((item) => !report.itemIds.includes(item.id) && isComparable(item))
      .map((item) => item.fingerprint),
    isHidden: items.some((item) => item.isHidden),
    hasPinnedItem: items.some((item) => item.isPinned),
  }));
}

function isNeighbour(version: Fingerprint, other: Fingerprint): boolean {
  return isWithinDays(version, other, getLookupWindowDays(version));
}
