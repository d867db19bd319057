import { graphql } from '../../api/graphql';
import { PriceChartFragment } from './chart/chart-data';
import { StockHeaderFragment } from './stock-header';

export const StockQuery = graphql(
  `
    query Stock($id: ID!, $range: ChartRange!) {
      company(id: $id) {
        ...StockHeader
      }
      stock(id: $id) {
        id
        chart(range: $range) {
          ...PriceChart
        }
      }
    }
  `,
  [StockHeaderFragment, PriceChartFragment],
);
