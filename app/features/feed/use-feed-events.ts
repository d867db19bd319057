import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useIsOffline } from '../../device/connectivity';
import { useRetainedValue } from '../../ui/use-retained-value';
import { useEventStore } from '../offline/event-store';
import { matchesCriteria, type FeedCriteria } from './feed-criteria';
import type { FeedEvent } from './feed-query';

/** Returns the server's `loadedEvents`. Until they arrive, and offline, it ranks the saved events on the phone. */
export function useFeedEvents(
  criteria: FeedCriteria,
  loadedEvents: FeedEvent[] | undefined,
): FeedEvent[] | undefined {
  const savedEvents = useEventStore((state) => state.events);
  const isOffline = useIsOffline();
  // Stays true after reconnecting, so that the list does not shrink under the reader.
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline && !wasOffline) setWasOffline(true);
  // A watchlist edit changes `criteria`, for which nothing is loaded yet.
  const lastLoadedEvents = useRetainedValue(loadedEvents);

  return useMemo(() => {
    if (loadedEvents && !wasOffline) return loadedEvents;
    const knownEvents = [...(lastLoadedEvents ?? []), ...savedEvents.map(({ card }) => card)];
    const events = uniqBy(knownEvents, ({ id }) => id).filter((event) => matchesCriteria(event, criteria));
    return events.length > 0 ? rankEvents(events, criteria) : loadedEvents;
  }, [criteria, loadedEvents, lastLoadedEvents, savedEvents, wasOffline]);
}

/** The order of the server's `feed` field. */
function rankEvents(events: FeedEvent[], { ownedCompanyIds }: FeedCriteria): FeedEvent[] {
  const isOwned = (event: FeedEvent): boolean =>
    event.companies.some(({ id }) => ownedCompanyIds.includes(id));
  return orderBy(events, ['day', 'importance', isOwned, 'rankedAt'], ['desc', 'desc', 'desc', 'desc']);
}
