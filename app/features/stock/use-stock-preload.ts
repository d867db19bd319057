import { useQuery } from 'urql';
import { graphql } from '../../api/graphql';
import { SKIP_REFETCH_CONTEXT } from '../../api/offline-exchanges';
import { EventCardFragment } from '../event/event-card';
import { PriceChartFragment, type ChartRange } from './chart/chart-data';
import { StockHeaderFragment } from './stock-header';

export const INITIAL_RANGE: ChartRange = 'month';

/** Must select every field of `StockQuery` and of the unfiltered `StockEventsQuery`, with the same arguments. */
const StockPageQuery = graphql(
  `
    query StockPage($id: ID!, $range: ChartRange!) {
      company(id: $id) {
        ...StockHeader
      }
      stock(id: $id) {
        id
        fetchedAt
        chart(range: $range) {
          ...PriceChart
        }
        events {
          events {
            publishedAt
            ...EventCard
          }
          nextCursor
        }
      }
    }
  `,
  [StockHeaderFragment, PriceChartFragment, EventCardFragment],
);

/**
 * Caches the prices and the events with one request. Afterwards they are fetched separately, because only prices
 * are polled. Returns false if the request failed, so that each part sends its own and reports its own error.
 */
export function useStockPreload(id: string): boolean {
  const [{ error }] = useQuery({
    query: StockPageQuery,
    variables: { id, range: INITIAL_RANGE },
    requestPolicy: 'cache-and-network',
    context: SKIP_REFETCH_CONTEXT,
  });
  return !error;
}
