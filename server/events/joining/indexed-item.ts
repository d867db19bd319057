import { isPublishableTopic } from '@egx/rules/events';
import { addDays, type IsoDate } from '@egx/rules/market-time';
import { range } from 'es-toolkit';
import type { Fingerprint } from './fingerprint';
import { STAGED_TOPICS } from './threads';
import { isAnswer } from './vetoes';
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
  /** True when the item's event was in a thread when the batch was loaded. */
  hasThread: boolean;
  /** True when an earlier reader made `fingerprint`. */
  isOutdated: boolean;
}

/**
 * An item is indexed under its companies, or under its topic when it names none. A third of all filings are bond
 * notices, which are indexed by day, because one of another day is another event.
 */
export function listIndexKeys(fingerprint: Fingerprint): string[] {
  const { topic, companyIds } = fingerprint.reading;
  if (!isPublishableTopic(topic)) return [];
  if (companyIds.length > 0) return companyIds;
  return [isBondNotice(fingerprint) ? getBondNoticeKey(fingerprint.day) : topic];
}

/** Returns the index keys of the items that `fingerprint` could join or follow. */
export function listLookupKeys(fingerprint: Fingerprint): string[] {
  const { reading, day } = fingerprint;
  if (reading.topic !== 'debt' || reading.companyIds.length > 0) return listIndexKeys(fingerprint);
  const noticeDays = isBondNotice(fingerprint)
    ? [day]
    : range(-EVENT_WINDOW_DAYS, EVENT_WINDOW_DAYS + 1).map((offset) => addDays(day, offset));
  return [reading.topic, ...noticeDays.map(getBondNoticeKey)];
}

function isBondNotice(fingerprint: Fingerprint): boolean {
  return fingerprint.isOfficial && fingerprint.reading.topic === 'debt' && !isAnswer(fingerprint);
}

function getBondNoticeKey(day: IsoDate): string {
  return `debt ${day}`;
}

export function getLookupWindowDays({ reading }: Fingerprint): number {
  if (STAGED_TOPICS.includes(reading.topic)) return STAGE_WINDOW_DAYS;
  return reading.companyIds.length > 0 ? ANSWER_WINDOW_DAYS : EVENT_WINDOW_DAYS;
}
