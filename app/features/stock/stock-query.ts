import { graphql } from '../../api/graphql';
import { StockHistoryFragment } from '../../components/history/history-data';
import { KeyFiguresFragment } from '../../components/history/stock-store';
import { LargeMoveFragment } from '../../components/market/large-move';
import { PriceChartFragment } from './chart/chart-data';
import { StockHeaderFragment } from './stock-header';
import { SubscriptionRightFragment } from './subscription-right-card';

export const StockCompanyFragment = graphql(
  `
    fragment StockCompany on Company {
      ...StockHeader
      ...KeyFigures
      subscriptionRight {
        ...SubscriptionRight
      }
    }
  `,
  [StockHeaderFragment, KeyFiguresFragment, SubscriptionRightFragment],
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
        largeMove {
          ...LargeMove
        }
      }
    }
  `,
  [StockCompanyFragment, PriceChartFragment, LargeMoveFragment],
);

export const StockHistoryQuery = graphql(
  `
    query StockHistory($id: ID!, $since: Date) {
      companyHistory(companyId: $id) {
        ...StockHistory
      }
    }
  `,
  [StockHistoryFragment],
);
