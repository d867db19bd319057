import { graphql, type ResultOf, type VariablesOf } from '../../api/graphql';
import { createSavedResult } from '../../stores/saved-result';
import { BreadthFragment } from './breadth';

const ShareMoveFragment = graphql(`
  fragment ShareMove on ShareMove {
    last
    currency
    changePct
    turnoverEgp
    company {
      id
      symbol
      shortNameAr
      shortNameEn
    }
  }
`);

export const MarketQuery = graphql(
  `
    query Market($range: ChartRange!) {
      market {
        indices {
          code
          last
          changePct
          asOf
          sessionPoints: points(range: day) {
            asOf
            last
          }
          points(range: $range) {
            asOf
            last
          }
        }
        summary {
          ...Breadth
          turnoverEgp
        }
        isTurnoverEstimated
        largestRises {
          ...ShareMove
        }
        largestFalls {
          ...ShareMove
        }
        mostTraded {
          ...ShareMove
        }
        sectors {
          nameAr
          nameEn
          changePct
        }
        policyRate {
          depositRatePercent
          lendingRatePercent
          decidedOn
          eventId
        }
        nextRateMeeting
      }
    }
  `,
  [BreadthFragment, ShareMoveFragment],
);

export const savedMarket = createSavedResult('market', MarketQuery);

export type Market = ResultOf<typeof MarketQuery>['market'];
export type MarketIndex = Market['indices'][number];
export type IndexRange = VariablesOf<typeof MarketQuery>['range'];
