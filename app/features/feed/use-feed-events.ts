import { intersectionBy, orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useIsOffline } from '../../device/connectivity';
import { matchesCriteria, type FeedCriteria } from '../../stores/feed-criteria';
import { useRetainedValue } from '../../ui/use-retained-value';
import { useEventStore } from '../event/event-store';
import type { FeedEvent } from './feed-query';

/** Returns the server's `loadedEvents`. Until they arrive, and offline, it ranks the saved events on the phone. */
export function useFeedEvents(
  criteria: FeedCriteria,
  loadedEvents: FeedEvent[] | undefined,
): FeedEvent[] | undefined {
  const savedEvents = useEventStore((state) => state.events);
  // They stay listed after reconnecting, so that the list keeps its length and scroll position.
  const offlineEvents = useRetainedValue(useIsOffline() ? savedEvents : null);
  // A watchlist edit changes `criteria`, for which nothing is loaded yet.
  const lastLoadedEvents = useRetainedValue(loadedEvents);

  return useMemo(() => {
    if (loadedEvents && !offlineEvents) return loadedEvents;
    // An event that was saved after reconnecting is counted in the "new events" pill instead.
    const listedSavedEvents =
      loadedEvents && offlineEvents
        ? intersectionBy(savedEvents, offlineEvents, ({ card }) => card.id)
        : savedEvents;
    const knownEvents = [...(lastLoadedEvents ?? []), ...listedSavedEvents.map(({ card }) => card)];
    const events = uniqBy(knownEvents, ({ id }) => id).filter((event) => matchesCriteria(event, criteria));
    return events.length > 0 ? rankEvents(events, criteria) : loadedEvents;
  }, [criteria, loadedEvents, lastLoadedEvents, savedEvents, offlineEvents]);
}

/** The order of the server's `feed` field. Equal events keep theirs, which the server gave by company size and time. */
function rankEvents(events: FeedEvent[], { ownedCompanyIds }: FeedCriteria): FeedEvent[] {
  const isOwned = (event: FeedEvent): boolean =>
    event.companies.some(({ id }) => ownedCompanyIds.includes(id));
  return orderBy(events, ['day', 'importance', isOwned], ['desc', 'desc', 'desc']);
}
