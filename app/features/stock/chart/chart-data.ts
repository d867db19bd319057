import { graphql, type ResultOf } from '../../../api/graphql';
import { EventBylineFragment } from '../../event/event-byline';

export const PriceChartFragment = graphql(
  `
    fragment PriceChart on PriceChart {
      range
      points {
        asOf
        last
      }
      events {
        id
        titleAr
        titleEn
        rankedAt
        ...EventByline
      }
    }
  `,
  [EventBylineFragment],
);

export type Chart = ResultOf<typeof PriceChartFragment>;
export type ChartRange = Chart['range'];
export type ChartEvent = Chart['events'][number];

export interface ChartQuote {
  last: number;
  changePct: number;
  currency: string;
}
