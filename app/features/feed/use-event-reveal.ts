import { getMarketDay } from '@egx/rules/market-time';
import type { LegendListRef } from '@legendapp/list/react-native';
import { uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { CardEvent } from '../../components/event/event-card';
import { matchesCriteria, type FeedCriteria } from '../../stores/feed-criteria';
import type { FeedEvent } from './feed-query';
import { listEventIds, type FeedRow } from './feed-rows';

/** Of the list's height, so that the pill does not cover the card. */
const REVEAL_POSITION = 0.3;

interface RevealedList {
  listRef: RefObject<LegendListRef | null>;
  rows: FeedRow[];
  criteria: FeedCriteria;
  /** The last loaded event, unless it ends the feed. */
  pageEnd: FeedEvent | undefined;
  loadNextPage: () => Promise<void>;
}

interface EventReveal {
  /** The events that were passed to `revealNextEvent` and have not been on screen yet. */
  unseenEvents: CardEvent[];
  /** Adds `events` to the unseen ones, and scrolls to the first of those. It loads the pages before that event. */
  revealNextEvent: (events: CardEvent[]) => void;
  markRowsSeen: (rows: FeedRow[]) => void;
  clearUnseenEvents: () => void;
}

export function useEventReveal({
  listRef,
  rows,
  criteria,
  pageEnd,
  loadNextPage,
}: RevealedList): EventReveal {
  const [queuedEvents, setQueuedEvents] = useState<CardEvent[]>([]);
  const isRevealPending = useRef(false);

  // An event can have been withdrawn, or be outside a filter that was chosen since.
  const unseenEvents = queuedEvents.filter(
    (event) =>
      listEventIds(rows).includes(event.id) ||
      (pageEnd && matchesCriteria(event, criteria) && getMarketDay(new Date(event.rankedAt)) <= pageEnd.day),
  );

  function markRowsSeen(seenRows: FeedRow[]): void {
    const seenIds = listEventIds(seenRows);
    // An unchanged array skips the render, which matters while scrolling.
    setQueuedEvents((events) =>
      events.length === 0 ? events : events.filter(({ id }) => !seenIds.includes(id)),
    );
  }

  const continueReveal = useEffectEvent(() => {
    if (!isRevealPending.current) return;
    const row = rows.find((candidate) =>
      unseenEvents.some(({ id }) => listEventIds([candidate]).includes(id)),
    );
    if (!row && unseenEvents.length > 0) return loadNextPage();
    isRevealPending.current = false;
    if (!row) return;
    return listRef.current
      ?.scrollToIndex({ index: rows.indexOf(row), viewPosition: REVEAL_POSITION, animated: false })
      .then(() => markRowsSeen([row]));
  });
  useEffect(() => void continueReveal(), [rows, queuedEvents]);

  return {
    unseenEvents,
    revealNextEvent(events) {
      isRevealPending.current = true;
      setQueuedEvents((current) => uniqBy([...current, ...events], ({ id }) => id));
    },
    markRowsSeen,
    clearUnseenEvents: () => setQueuedEvents([]),
  };
}
