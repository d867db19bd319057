import { getMarketDay } from '@egx/rules/market-time';
import { uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useClient } from 'urql';
import { graphql } from '../../api/graphql';
import { useReconnectEffect } from '../../api/subscriptions';
import { EventCardFragment, type CardEvent } from '../../components/event/event-card';
import { useResumeEffect } from '../../device/connectivity';
import { isRefreshDeferred } from '../../device/refresh-deferral';
import { matchesCriteria, type FeedCriteria } from '../../stores/feed-criteria';
import { isVisitOver } from './briefing/visit-store';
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
    query MissedEvents(
      $minImportance: Int!
      $companyIds: [ID!]
      $topic: Topic
      $omitsPaperwork: Boolean
      $addedAfter: String
    ) {
      filingsBehindSince
      feed(
        minImportance: $minImportance
        companyIds: $companyIds
        topic: $topic
        omitsPaperwork: $omitsPaperwork
        addedAfter: $addedAfter
        first: 50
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

interface ListedFeed {
  criteria: FeedCriteria;
  events: FeedEvent[];
  /** Undefined until a page is loaded, and null after the last one. */
  nextCursor: string | null | undefined;
}

interface EventListeners {
  onPublished: (event: CardEvent) => void;
  onWithdrawn: () => void;
}

interface NewEvents {
  newEvents: CardEvent[];
  /** Call it after a refresh. It discards the announcements that had arrived when this object was returned. */
  dismissNewEvents: () => void;
}

/** Collects the events that were published since the feed was loaded, also while the phone was offline. */
export function useNewEvents(
  { criteria, events, nextCursor }: ListedFeed,
  { onPublished, onWithdrawn }: EventListeners,
): NewEvents {
  const client = useClient();
  const [announcedEvents, setAnnouncedEvents] = useState<CardEvent[]>([]);
  const [missedEvents, setMissedEvents] = useState<CardEvent[]>([]);
  const dismissalCount = useRef(0);

  const handlePublished = useEffectEvent(onPublished);
  useEffect(() => {
    const subscription = client.subscription(EventPublishedSubscription, {}).subscribe(({ data }) => {
      if (!data) return;
      setAnnouncedEvents((previous) => mergeEvents([data.eventPublished], previous));
      handlePublished(data.eventPublished);
    });
    return () => subscription.unsubscribe();
  }, [client]);

  const handleWithdrawn = useEffectEvent(onWithdrawn);
  useEffect(() => {
    const subscription = client.subscription(EventWithdrawnSubscription, {}).subscribe(({ data }) => {
      if (!data) return;
      const removeEvent = (previous: CardEvent[]): CardEvent[] =>
        previous.filter(({ id }) => id !== data.eventWithdrawn);
      setAnnouncedEvents(removeEvent);
      setMissedEvents(removeEvent);
      handleWithdrawn();
    });
    return () => subscription.unsubscribe();
  }, [client]);

  async function loadMissedEvents(): Promise<void> {
    // A new visit reloads the feed instead.
    if (nextCursor === undefined || isVisitOver()) return;
    const initialDismissalCount = dismissalCount.current;
    const { data } = await client.query(
      MissedEventsQuery,
      { ...criteria, addedAfter: nextCursor },
      { requestPolicy: 'network-only' },
    );
    if (data && dismissalCount.current === initialDismissalCount) setMissedEvents(data.feed.events);
  }
  useReconnectEffect(() => {
    if (!isRefreshDeferred()) void loadMissedEvents();
  });
  // A socket can outlive a short loss of network, or take long to notice it.
  useResumeEffect(() => void loadMissedEvents());

  const listedIds = new Set(events.map((event) => event.id));
  // An update to an event beyond the loaded pages is not new.
  const oldestListedDay = nextCursor === null ? undefined : events.at(-1)?.day;
  return {
    newEvents: mergeEvents(announcedEvents, missedEvents)
      .filter((event) => !listedIds.has(event.id) && matchesCriteria(event, criteria))
      .filter((event) => !oldestListedDay || getMarketDay(new Date(event.rankedAt)) >= oldestListedDay),
    dismissNewEvents() {
      dismissalCount.current += 1;
      setMissedEvents([]);
      setAnnouncedEvents((current) => current.filter((event) => !announcedEvents.includes(event)));
    },
  };
}

function mergeEvents(newerEvents: CardEvent[], olderEvents: CardEvent[]): CardEvent[] {
  return uniqBy([...newerEvents, ...olderEvents], (event) => event.id).slice(0, MAX_ANNOUNCED_EVENTS);
}
