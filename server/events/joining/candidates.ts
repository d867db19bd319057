import { isPublishableTopic } from '@egx/rules/events';
import { groupBy } from 'es-toolkit';
import { isWithinDays, type Fingerprint } from './fingerprint';
import type { CandidateEvent, Report } from './placement';
import { STAGED_TOPICS } from './threads';
import { ANSWER_WINDOW_DAYS, EVENT_WINDOW_DAYS, STAGE_WINDOW_DAYS } from './windows';

/** An item as joining sees it. */
export interface IndexedItem {
  id: string;
  sourceId: string;
  eventId: string | null;
  fingerprint: Fingerprint;
  isPinned: boolean;
  /** The status of the item's event when the batch was loaded. */
  isHidden: boolean;
}

/** An item is indexed under its companies, or under its topic when it names none. */
export function listLookupKeys({ reading }: Fingerprint): string[] {
  if (!isPublishableTopic(reading.topic)) return [];
  return reading.companyIds.length > 0 ? reading.companyIds : [reading.topic];
}

export function getLookupWindowDays({ reading }: Fingerprint): number {
  if (STAGED_TOPICS.includes(reading.topic)) return STAGE_WINDOW_DAYS;
  return reading.companyIds.length > 0 ? ANSWER_WINDOW_DAYS : EVENT_WINDOW_DAYS;
}

/** Returns the report of `item`. `knownItems` holds its translations, and its version before an edit. */
export function findReport(item: IndexedItem, knownItems: IndexedItem[]): Report {
  const knownVersions = knownItems.filter(
    ({ sourceId, fingerprint }) =>
      sourceId === item.sourceId && fingerprint.publisher === item.fingerprint.publisher,
  );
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
  knownItems: IndexedItem[],
): CandidateEvent[] {
  const keys = listLookupKeys(fingerprint);
  const windowDays = getLookupWindowDays(fingerprint);
  const neighbours = knownItems.filter(
    ({ fingerprint: other }) =>
      isWithinDays(fingerprint, other, windowDays) && listLookupKeys(other).some((key) => keys.includes(key)),
  );
  const eventIds = new Set([report, ...neighbours].map(({ eventId }) => eventId));
  const members = knownItems.filter(({ eventId }) => eventId !== null && eventIds.has(eventId));
  return Object.entries(groupBy(members, ({ eventId }) => String(eventId))).map(([id, items]) => ({
    id,
    items: items.filter((item) => !report.itemIds.includes(item.id)).map((item) => item.fingerprint),
    isHidden: items.some((item) => item.isHidden),
    hasPinnedItem: items.some((item) => item.isPinned),
  }));
}
