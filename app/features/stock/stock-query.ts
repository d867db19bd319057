import { graphql } from '../../api/graphql';
import { PriceChartFragment } from './chart/chart-data';
import { StockHeaderFragment } from './stock-header';
import { SubscriptionRightFragment } from './subscription-right-card';

export const StockCompanyFragment = graphql(
  `
    fragment StockCompany on Company {
      ...StockHeader
      subscriptionRight {
        ...SubscriptionRight
      }
    }
  `,
  [StockHeaderFragment, SubscriptionRightFragment],
);

export const StockQuery = graphql(
  `
    query Stock($id: ID!, $range: ChartRange!) {
      company(id: $id) {
        ...StockCompany
      }
      stock(id: $id) {
        id
        chart(range: $range) {
          ...PriceChart
        }
      }
    }
  `,
  [StockCompanyFragment, PriceChartFragment],
);
