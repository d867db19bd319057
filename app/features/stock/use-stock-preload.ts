import { useState } from 'react';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { SKIP_REFETCH_CONTEXT } from '../../api/offline-exchanges';
import { EventCardFragment } from '../../components/event/event-card';
import { EventRowFragment } from '../../components/event/event-row';
import { useWatchItem } from '../../stores/watchlist-store';
import { PriceChartFragment, type ChartRange } from './chart/chart-data';
import { StockCompanyFragment } from './stock-query';

export const INITIAL_RANGE: ChartRange = 'month';

/** Must select every field of `StockQuery` and of the unfiltered `StockEventsQuery`, with the same arguments. */
const StockPageQuery = graphql(
  `
    query StockPage($id: ID!, $range: ChartRange!, $lastReadAt: DateTime) {
      company(id: $id) {
        ...StockCompany
      }
      stock(id: $id) {
        id
        fetchedAt
        chart(range: $range) {
          ...PriceChart
        }
        unreadEvents(lastReadAt: $lastReadAt) {
          ...EventRow
        }
        events {
          events {
            ...EventCard
          }
          nextCursor
        }
      }
    }
  `,
  [StockCompanyFragment, PriceChartFragment, EventRowFragment, EventCardFragment],
);

interface StockPreload {
  /** False if the request failed, so that each part sends its own and reports its own error. */
  isPreloaded: boolean;
  unreadEvents: ResultOf<typeof EventRowFragment>[] | undefined;
}

/** Caches the prices and the events with one request. Later they are fetched separately, as only prices are polled. */
export function useStockPreload(id: string): StockPreload {
  // The value from before the page marks the stock read.
  const [lastReadAt] = useState(useWatchItem(id)?.lastReadAt);
  const [{ data, error }] = useQuery({
    query: StockPageQuery,
    variables: { id, range: INITIAL_RANGE, lastReadAt },
    requestPolicy: 'cache-and-network',
    context: SKIP_REFETCH_CONTEXT,
  });
  return { isPreloaded: !error, unreadEvents: data?.stock?.unreadEvents };
}
