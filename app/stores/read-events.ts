import { createPersistedStore } from '../device/persisted-store';
import { onSignOut } from './session-store';

/** More than a month of news about a full watchlist. */
const MAX_READ_EVENTS = 2000;

interface RankedEvent {
  id: string;
  rankedAt: string;
}

export interface ReadEvents {
  /** In the order of reading. An event that rises in importance gets a later `rankedAt`, and is unread again. */
  rankedAtById: Partial<Record<string, string>>;
}

export const useReadEvents = createPersistedStore<ReadEvents>({
  name: 'read-events',
  version: 1,
  initialState: { rankedAtById: {} },
});

onSignOut(() => useReadEvents.setState({ rankedAtById: {} }));

export function isEventRead({ rankedAtById }: ReadEvents, { id, rankedAt }: RankedEvent): boolean {
  const readRankedAt = rankedAtById[id];
  return readRankedAt !== undefined && Date.parse(readRankedAt) >= Date.parse(rankedAt);
}

/** It needs neither the server nor the phone's clock. */
export function markEventsRead(events: readonly RankedEvent[]): void {
  const state = useReadEvents.getState();
  const unreadEvents = events.filter((event) => !isEventRead(state, event));
  if (unreadEvents.length === 0) return;
  const entries = [
    ...Object.entries(state.rankedAtById),
    ...unreadEvents.map(({ id, rankedAt }) => [id, rankedAt] as const),
  ];
  useReadEvents.setState({ rankedAtById: Object.fromEntries(entries.slice(-MAX_READ_EVENTS)) });
}
