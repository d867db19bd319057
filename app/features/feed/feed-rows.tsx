import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { EventCard } from '../../components/event/event-card';
import { DayHeading } from '../../ui/day-heading';
import { FeedAd } from '../ads/feed-ad';
import type { AdSlot } from '../ads/use-ad-slots';
import type { FeedCard } from './feed-cards';
import type { FeedEvent } from './feed-query';
import { ResultsTable } from './results-table';

interface CardRow extends FeedCard {
  highlightedIds: string[];
  /** True while a later page can hold more results of the day. */
  isPartial: boolean;
}

export type FeedRow = { type: 'heading'; day: IsoDate } | CardRow | { type: 'ad'; slot: AdSlot };

interface RowContext {
  /** By the id of the card that each follows. */
  adSlots: Map<string, AdSlot>;
  highlightedIds: string[];
  /** The last loaded event, unless it ends the feed. */
  pageEnd: FeedEvent | undefined;
}

/** Flattens ranked cards into list rows, with a heading before each day. */
export function buildFeedRows(
  cards: FeedCard[],
  { adSlots, highlightedIds, pageEnd }: RowContext,
): FeedRow[] {
  return Object.entries(groupBy(cards, (card) => card.day)).flatMap(([day, dayCards]): FeedRow[] => {
    // Filed results have at least this importance.
    const isPartial = pageEnd?.day === day && pageEnd.importance >= EXPLAINED_IMPORTANCE;
    const rows = dayCards.flatMap((card): FeedRow[] => {
      const cardRow = { ...card, highlightedIds, isPartial };
      const slot = adSlots.get(card.id);
      return slot ? [cardRow, { type: 'ad', slot }] : [cardRow];
    });
    return [{ type: 'heading', day }, ...rows];
  });
}

export function listAdSlots(rows: FeedRow[]): AdSlot[] {
  return rows.flatMap((row) => (row.type === 'ad' ? row.slot : []));
}

export function listEventIds(rows: FeedRow[]): string[] {
  return rows.flatMap((row) => ('events' in row ? row.events.map(({ id }) => id) : []));
}

export function getFeedRowKey(row: FeedRow): string {
  if (row.type === 'ad') return row.slot.key;
  return row.type === 'heading' ? row.day : row.id;
}

export function getFeedRowType(row: FeedRow): string {
  return row.type;
}

export function renderFeedRow(row: FeedRow): ReactNode {
  switch (row.type) {
    case 'heading':
      return <DayHeading day={row.day} />;
    case 'event':
      return (
        <EventCard
          event={row.events[0]}
          sectionDay={row.day}
          isHighlighted={row.highlightedIds.includes(row.id)}
        />
      );
    case 'results':
      return (
        <ResultsTable
          key={row.id}
          day={row.day}
          listedEvents={row.events}
          highlightedIds={row.highlightedIds}
          isPartial={row.isPartial}
        />
      );
    case 'ad':
      return <FeedAd key={row.slot.key} slot={row.slot} />;
  }
}
