import type { IsoDate } from '@egx/rules/market-time';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { EventCard } from '../../components/event/event-card';
import { DayHeading } from '../../ui/day-heading';
import { FeedAd } from '../ads/feed-ad';
import type { AdSlot } from '../ads/use-ad-slots';
import type { FeedEvent } from './feed-query';

type FeedRow =
  { type: 'heading'; day: IsoDate } | { type: 'event'; event: FeedEvent } | { type: 'ad'; slot: AdSlot };

/** Flattens ranked events into list rows, with a heading before each day. `adSlots` is keyed by event id. */
export function buildFeedRows(events: FeedEvent[], adSlots: Map<string, AdSlot>): FeedRow[] {
  return Object.entries(groupBy(events, (event) => event.day)).flatMap(([day, dayEvents]): FeedRow[] => [
    { type: 'heading', day },
    ...dayEvents.flatMap((event) => buildEventRows(event, adSlots.get(event.id))),
  ]);
}

function buildEventRows(event: FeedEvent, slot: AdSlot | undefined): FeedRow[] {
  const eventRow: FeedRow = { type: 'event', event };
  return slot ? [eventRow, { type: 'ad', slot }] : [eventRow];
}

export function listAdSlots(rows: FeedRow[]): AdSlot[] {
  return rows.flatMap((row) => (row.type === 'ad' ? row.slot : []));
}

export function getFeedRowKey(row: FeedRow): string {
  if (row.type === 'ad') return row.slot.key;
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
    case 'ad':
      return <FeedAd slot={row.slot} />;
  }
}
