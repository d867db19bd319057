import { MINUTE_MS } from '@egx/rules/durations';
import { createPersistedStore } from '../../../device/persisted-store';
import { onSignOut } from '../../../stores/session-store';

/** A shorter absence from the feed continues the visit, so its briefing stays. */
const VISIT_GAP_MS = 30 * MINUTE_MS;

interface Visit {
  /** `seenUntil` as it was when this visit started. */
  lastVisitAt: string | null;
  /** The server's time of the newest briefing that was on screen. */
  seenUntil: string | null;
  /** The phone's time when the feed was last on screen. */
  activeAtMs: number;
}

const INITIAL_STATE: Visit = { lastVisitAt: null, seenUntil: null, activeAtMs: 0 };

export const useVisit = createPersistedStore({ name: 'visit', version: 1, initialState: INITIAL_STATE });

onSignOut(() => useVisit.setState({ lastVisitAt: null, seenUntil: null }));

export function isVisitOver(): boolean {
  // The difference is negative after the phone's clock was set back.
  return Math.abs(Date.now() - useVisit.getState().activeAtMs) > VISIT_GAP_MS;
}

/** Records that the feed is on screen. Returns true if that starts a new visit. */
export function recordFeedActivity(): boolean {
  const isNewVisit = isVisitOver();
  useVisit.setState(({ lastVisitAt, seenUntil }) => ({
    lastVisitAt: isNewVisit ? seenUntil : lastVisitAt,
    activeAtMs: Date.now(),
  }));
  return isNewVisit;
}

export function markBriefingSeen(fetchedAt: string): void {
  useVisit.setState({ seenUntil: fetchedAt });
}
