import type { WatchItem } from '@egx/rules/watchlist';
import { sortBy } from 'es-toolkit';
import { graphql, type ResultOf, type VariablesOf } from '../../api/graphql';
import { createSavedResult } from '../../stores/saved-result';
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
        unreadEventIds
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

/** False when the user has read the stock since its unread events were fetched. */
export function hasCurrentUnreadEvents(stock: WatchedStock, item: WatchItem): boolean {
  return Date.parse(stock.lastReadAt) >= Date.parse(item.lastReadAt);
}
