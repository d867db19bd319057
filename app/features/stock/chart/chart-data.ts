import { graphql, type ResultOf } from '../../../api/graphql';
import { EventRowFragment } from '../../../components/event/event-row';

export const PriceChartFragment = graphql(
  `
    fragment PriceChart on PriceChart {
      range
      isAdjusted
      points {
        asOf
        last
      }
      events {
        ...EventRow
      }
    }
  `,
  [EventRowFragment],
);

export type Chart = ResultOf<typeof PriceChartFragment>;
export type ChartRange = Chart['range'];
export type ChartEvent = Chart['events'][number];

export interface ChartQuote {
  last: number;
  changePct: number;
  currency: string;
}
