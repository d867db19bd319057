import type { WatchItem } from '@egx/rules/watchlist';
import { maxBy, sortBy } from 'es-toolkit';
import { graphql, type ResultOf, type VariablesOf } from '../../api/graphql';
import { isEventRead, useReadEvents, type ReadEvents } from '../../stores/read-events';
import { createSavedResult } from '../../stores/saved-result';
import { markRead } from '../../stores/watchlist-store';
import { CompanyNameFragment } from '../company/company-name';
import { DelayedQuoteFragment } from '../company/delayed-quote';

export const WatchlistQuery = graphql(
  `
    query Watchlist($markers: [ReadMarkerInput!]!) {
      marketState
      watchedStocks(markers: $markers) {
        id
        lastReadAt
        unreadCount
        unreadEntries {
          eventId
          rankedAt
          listedAt
        }
        sparkline
        company {
          ...CompanyName
          ...DelayedQuote
        }
      }
    }
  `,
  [CompanyNameFragment, DelayedQuoteFragment],
);

export const savedWatchlist = createSavedResult('watchlist', WatchlistQuery);

export type WatchedStock = ResultOf<typeof WatchlistQuery>['watchedStocks'][number];

/** The markers are sorted, so that reordering the list sends no request. */
export function getWatchlistVariables(items: readonly WatchItem[]): VariablesOf<typeof WatchlistQuery> {
  return {
    markers: sortBy(items, ['companyId']).map(({ companyId, lastReadAt }) => ({ companyId, lastReadAt })),
  };
}

/** The server's count, less what has been read since, also offline. */
export function useUnreadCount(stock: WatchedStock | undefined, item: WatchItem): number {
  return useReadEvents((readEvents) => (stock ? countUnreadEvents(stock, item.lastReadAt, readEvents) : 0));
}

/** Moves the marker of each stock whose events are all read, so that the user's other phones learn of it. */
export function advanceReadMarkers(): void {
  for (const stock of savedWatchlist.store.getState().data?.watchedStocks ?? []) {
    const newestEntry = maxBy(stock.unreadEntries, ({ listedAt }) => Date.parse(listedAt));
    if (newestEntry && countUnreadEvents(stock, stock.lastReadAt, useReadEvents.getState()) === 0)
      markRead(stock.id, newestEntry.listedAt);
  }
}

function countUnreadEvents(
  { unreadCount, unreadEntries }: WatchedStock,
  lastReadAt: string,
  readEvents: ReadEvents,
): number {
  const readEntries = unreadEntries.filter(
    ({ eventId, rankedAt, listedAt }) =>
      Date.parse(listedAt) <= Date.parse(lastReadAt) || isEventRead(readEvents, { id: eventId, rankedAt }),
  );
  return unreadCount - readEntries.length;
}
