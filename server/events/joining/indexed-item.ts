import { isPublishableTopic } from '@egx/rules/events';
import type { Fingerprint } from './fingerprint';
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
  /** True when the item's event was in a thread when the batch was loaded. */
  hasThread: boolean;
  /** True when an earlier reader made `fingerprint`. */
  isOutdated: boolean;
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
