import { MAX_IMPORTANCE } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import type { WatchItem } from '@egx/rules/watchlist';
import { orderBy } from 'es-toolkit';
import type { CardEvent } from '../../components/event/event-card';
import type { FeedEvent } from './feed-query';

/** One event, or the table of a day's folded results, which has the importance of the first of them. */
export interface FeedCard {
  type: 'event' | 'results';
  id: string;
  day: IsoDate;
  importance: number;
  events: [FeedEvent, ...FeedEvent[]];
}

export function foldResults(events: FeedEvent[], watchItems: readonly WatchItem[]): FeedCard[] {
  const cardsById = new Map<string, FeedCard>();
  for (const event of events) {
    const { day, importance } = event;
    const type = isFoldable(event, watchItems) ? 'results' : 'event';
    const id = type === 'results' ? `results:${day}` : event.id;
    const card = cardsById.get(id);
    if (card) card.events.push(event);
    else cardsById.set(id, { type, id, day, importance, events: [event] });
  }
  // A table follows the cards of its importance.
  return orderBy(
    [...cardsById.values()],
    ['day', 'importance', ({ type }) => type === 'event'],
    ['desc', 'desc', 'desc'],
  );
}

/** True for the filed results of a company outside the EGX30 that the user does not follow, if a row can say it all. */
export function isFoldable(event: CardEvent, watchItems: readonly WatchItem[]): boolean {
  const { topic, standing, importance, companies, otherActions } = event;
  return (
    topic === 'results' &&
    standing === 'official' &&
    importance < MAX_IMPORTANCE &&
    !event.hasWithdrawnTerms &&
    otherActions.length === 0 &&
    companies.length > 0 &&
    !companies.some(({ id, isEgx30 }) => isEgx30 || watchItems.some(({ companyId }) => companyId === id))
  );
}
