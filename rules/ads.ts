import type { ReportReason } from './reports';

const EVENTS_PER_AD = 8;
/** No ad is placed directly before or after an event of this importance. */
const AD_FREE_IMPORTANCE = 5;

export const AD_INTERACTIONS = ['view', 'tap'] as const;
export type AdInteraction = (typeof AD_INTERACTIONS)[number];

export const AD_REPORT_REASONS = ['wrong', 'advice', 'other'] as const satisfies ReportReason[];

/**
 * Returns the indexes of the events that an ad follows, in ascending order. An ad is due after every
 * `EVENTS_PER_AD` events and takes the first allowed gap from there. Ads that reach the same gap become one.
 * While `hasNextPage`, the last event's successor is unknown, so a later page only appends indexes.
 */
export function findAdIndexes(events: readonly { importance: number }[], hasNextPage: boolean): number[] {
  const adIndexes: number[] = [];
  let isAdDue = false;
  for (const [index, event] of events.entries()) {
    if ((index + 1) % EVENTS_PER_AD === 0) isAdDue = true;
    const nextEvent = events[index + 1];
    const isNextAllowed = nextEvent ? nextEvent.importance !== AD_FREE_IMPORTANCE : !hasNextPage;
    if (isAdDue && event.importance !== AD_FREE_IMPORTANCE && isNextAllowed) {
      adIndexes.push(index);
      isAdDue = false;
    }
  }
  return adIndexes;
}
