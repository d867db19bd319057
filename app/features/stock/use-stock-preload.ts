import { useQuery } from 'urql';
import { graphql } from '../../api/graphql';
import { SKIP_REFETCH_CONTEXT } from '../../api/offline-exchanges';
import { EventCardFragment } from '../../components/event/event-card';
import { LargeMoveFragment } from '../../components/market/large-move';
import { PriceChartFragment, type ChartRange } from './chart/chart-data';
import { StockCompanyFragment } from './stock-query';

export const INITIAL_RANGE: ChartRange = 'month';

/** Must select every field of `StockQuery` and of the News tab's `StockEventsQuery`, with the same arguments. */
const StockPageQuery = graphql(
  `
    query StockPage($id: ID!, $range: ChartRange!) {
      company(id: $id) {
        ...StockCompany
      }
      stock(id: $id) {
        id
        chart(range: $range) {
          ...PriceChart
        }
        largeMove {
          ...LargeMove
        }
        events(omitsPaperwork: true) {
          events {
            ...EventCard
          }
          nextCursor
        }
      }
    }
  `,
  [StockCompanyFragment, PriceChartFragment, LargeMoveFragment, EventCardFragment],
);

/**
 * Caches the prices and the events with one request. Later they are fetched separately, as only prices are polled.
 * Returns false if the request failed, so that each part sends its own and reports its own error.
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
