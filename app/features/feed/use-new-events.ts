import { getMarketDay } from '@egx/rules/market-time';
import { uniqBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useClient } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { useReconnectEffect } from '../../api/subscriptions';
import { EventCardFragment } from '../../components/event/event-card';
import { matchesCriteria, type FeedCriteria } from '../../stores/feed-criteria';
import type { FeedEvent } from './feed-query';

const MAX_ANNOUNCED_EVENTS = 200;

// Neither document selects `day`, so that a card on screen is updated in place and keeps its section.
const EventPublishedSubscription = graphql(
  `
    subscription EventPublished {
      eventPublished {
        ...EventCard
      }
    }
  `,
  [EventCardFragment],
);

// The cache evicts the event, which takes it out of every list.
const EventWithdrawnSubscription = graphql(`
  subscription EventWithdrawn {
    eventWithdrawn
  }
`);

// `first` gives this field its own cache key, so that the result does not replace the list on screen.
const MissedEventsQuery = graphql(
  `
    query MissedEvents($minImportance: Int!, $companyIds: [ID!], $ownedCompanyIds: [ID!]) {
      filingsBehindSince
      feed(
        minImportance: $minImportance
        companyIds: $companyIds
        ownedCompanyIds: $ownedCompanyIds
        first: 20
      ) {
        events {
          ...EventCard
        }
        nextCursor
      }
    }
  `,
  [EventCardFragment],
);

type AnnouncedEvent = ResultOf<typeof EventCardFragment>;

interface NewEvents {
  newEventCount: number;
  /** Discards the announcements that had arrived when this object was returned. */
  dismissNewEvents: () => void;
}

/** Counts the events that were published since `listedEvents` were loaded and that a refresh would add. */
export function useNewEvents(
  criteria: FeedCriteria,
  listedEvents: FeedEvent[],
  hasNextPage: boolean,
): NewEvents {
  const client = useClient();
  const [announcedEvents, setAnnouncedEvents] = useState<AnnouncedEvent[]>([]);

  useEffect(() => {
    const subscription = client.subscription(EventPublishedSubscription, {}).subscribe(({ data }) => {
      if (data) setAnnouncedEvents((previous) => mergeEvents([data.eventPublished], previous));
    });
    return () => subscription.unsubscribe();
  }, [client]);

  useEffect(() => {
    const subscription = client.subscription(EventWithdrawnSubscription, {}).subscribe(({ data }) => {
      setAnnouncedEvents((previous) => previous.filter(({ id }) => id !== data?.eventWithdrawn));
    });
    return () => subscription.unsubscribe();
  }, [client]);

  useReconnectEffect(() => {
    void client.query(MissedEventsQuery, criteria, { requestPolicy: 'network-only' }).then(({ data }) => {
      if (data) setAnnouncedEvents((previous) => mergeEvents(data.feed.events, previous));
    });
  });

  const listedIds = new Set(listedEvents.map((event) => event.id));
  // An update to an event beyond the loaded pages is not new.
  const oldestListedDay = hasNextPage ? listedEvents.at(-1)?.day : undefined;
  const newEvents = announcedEvents
    .filter((event) => !listedIds.has(event.id) && matchesCriteria(event, criteria))
    .filter((event) => !oldestListedDay || getMarketDay(new Date(event.rankedAt)) >= oldestListedDay);

  return {
    newEventCount: newEvents.length,
    dismissNewEvents: () =>
      setAnnouncedEvents((current) => current.filter((event) => !announcedEvents.includes(event))),
  };
}

function mergeEvents(newerEvents: AnnouncedEvent[], olderEvents: AnnouncedEvent[]): AnnouncedEvent[] {
  return uniqBy([...newerEvents, ...olderEvents], (event) => event.id).slice(0, MAX_ANNOUNCED_EVENTS);
}
