import type { IsoDate } from '@egx/rules/market-time';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { DayHeading } from '../../ui/day-heading';
import { EventCard } from '../event/event-card';
import type { FeedEvent } from './feed-query';

type FeedRow = { type: 'heading'; day: IsoDate } | { type: 'event'; event: FeedEvent };

/** Flattens ranked events into list rows, with a heading before each day. */
export function buildFeedRows(events: FeedEvent[]): FeedRow[] {
  return Object.entries(groupBy(events, (event) => event.day)).flatMap(([day, dayEvents]): FeedRow[] => [
    { type: 'heading', day },
    ...dayEvents.map((event): FeedRow => ({ type: 'event', event })),
  ]);
}

export function getFeedRowKey(row: FeedRow): string {
  return row.type === 'heading' ? row.day : row.event.id;
}

export function getFeedRowType(row: FeedRow): string {
  return row.type;
}

export function renderFeedRow(row: FeedRow): ReactNode {
  switch (row.type) {
    case 'heading':
      return <DayHeading day={row.day} />;
    case 'event':
      return <EventCard event={row.event} sectionDay={row.event.day} />;
  }
}
