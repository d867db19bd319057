import { graphql } from '../../api/graphql';
import { PriceChartFragment } from './chart/chart-data';
import { StockHeaderFragment } from './stock-header';
import { SubscriptionRightFragment } from './subscription-right-card';

export const StockQuery = graphql(
  `
    query Stock($id: ID!, $range: ChartRange!) {
      company(id: $id) {
        ...StockHeader
        subscriptionRight {
          ...SubscriptionRight
        }
      }
      stock(id: $id) {
        id
        chart(range: $range) {
          ...PriceChart
        }
      }
    }
  `,
  [StockHeaderFragment, PriceChartFragment, SubscriptionRightFragment],
);
