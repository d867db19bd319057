import { graphql, type ResultOf } from '../../api/graphql';

// Every query uses the same fragment for a type: the cache merges lists of objects without an id by position.

const StatementFragment = graphql(`
  fragment Statement on Statement {
    end
    monthCount
    basis
    currency
    netProfit
    priorNetProfit
    origin
    eventId
    filedOn
  }
`);

export const ProfitHistoryFragment = graphql(
  `
    fragment ProfitHistory on CompanyHistory {
      id
      quarters(since: $since) {
        end
        number
        basis
        currency
        netProfit
      }
      statements(since: $since) {
        ...Statement
      }
      years {
        ...Statement
      }
    }
  `,
  [StatementFragment],
);

const DividendFragment = graphql(`
  fragment Dividend on Dividend {
    date
    cutOffDate
    perShare
    adjustedPerShare
    currency
    eventId
    hasWithdrawnTerms
    instalments {
      perShare
      paymentDate
    }
  }
`);

export const DividendHistoryFragment = graphql(
  `
    fragment DividendHistory on CompanyHistory {
      id
      dividends {
        ...Dividend
      }
      proposedDividend {
        ...Dividend
      }
    }
  `,
  [DividendFragment],
);

export const HistorySummaryFragment = graphql(
  `
    fragment HistorySummary on CompanyHistory {
      id
      latestStatement {
        ...Statement
      }
      nextResults {
        end
        monthCount
        lastYear {
          eventId
          filedOn
        }
      }
      recentPayments {
        isProposed
        cutOffDate
        paymentDate
        adjustedPerShare
        currency
        eventId
      }
      shareChanges {
        action
        factor
        exDate
        eventId
      }
    }
  `,
  [StatementFragment],
);

export const StockHistoryFragment = graphql(
  `
    fragment StockHistory on CompanyHistory {
      ...HistorySummary
      ...ProfitHistory
      ...DividendHistory
      trailingProfit {
        end
        basis
        currency
        netProfit
      }
      sectorResults {
        companyCount
        medianChangePercent
        reporters {
          changePercent
          company {
            id
            symbol
            shortNameAr
            shortNameEn
          }
          statement {
            netProfit
            priorNetProfit
            eventId
          }
        }
      }
    }
  `,
  [HistorySummaryFragment, ProfitHistoryFragment, DividendHistoryFragment],
);

export type Statement = ResultOf<typeof StatementFragment>;
export type Dividend = ResultOf<typeof DividendFragment>;
export type ProfitHistory = ResultOf<typeof ProfitHistoryFragment>;
export type DividendHistory = ResultOf<typeof DividendHistoryFragment>;
export type HistorySummary = ResultOf<typeof HistorySummaryFragment>;
export type StockHistory = ResultOf<typeof StockHistoryFragment>;
export type ShareChange = HistorySummary['shareChanges'][number];
