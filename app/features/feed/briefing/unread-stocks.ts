import { HIGH_IMPORTANCE } from '@egx/rules/events';
import type { WatchItem } from '@egx/rules/watchlist';
import { orderBy, partition } from 'es-toolkit';
import { isEventRead, type ReadEvents } from '../../../stores/read-events';
import type { BriefingStock } from './briefing-store';

/** Removes what the user has read or unfollowed. Stocks with news are ordered by importance, then owned first. */
export function partitionStocks(
  stocks: BriefingStock[],
  watchItems: readonly WatchItem[],
  readEvents: ReadEvents,
): { activeStocks: BriefingStock[]; quietStocks: BriefingStock[] } {
  const unreadStocks = orderBy(watchItems, ['isOwned'], ['desc']).flatMap(({ companyId }) => {
    const stock = stocks.find(({ company }) => company.id === companyId);
    if (!stock) return [];
    const events = stock.events.filter((event) => !isEventRead(readEvents, event));
    return { ...stock, events, eventCount: stock.eventCount - stock.events.length + events.length };
  });
  const [activeStocks, quietStocks] = partition(
    unreadStocks,
    ({ eventCount, largeMove }) => eventCount > 0 || largeMove !== null,
  );
  return { activeStocks: orderBy(activeStocks, [getImportance], ['desc']), quietStocks };
}

function getImportance({ events: [event], largeMove }: BriefingStock): number {
  return Math.max(event?.importance ?? 0, largeMove ? HIGH_IMPORTANCE : 0);
}
