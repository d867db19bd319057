import type { WatchItem } from '@egx/rules/watchlist';
import { graphql } from '../../api/graphql';
import { createSavedResult } from '../../stores/saved-result';
import { HistorySummaryFragment } from '../history/history-data';

export const HistorySummariesQuery = graphql(
  `
    query HistorySummaries($companyIds: [ID!]!) {
      companyHistories(companyIds: $companyIds) {
        ...HistorySummary
      }
    }
  `,
  [HistorySummaryFragment],
);

export const savedHistorySummaries = createSavedResult('history-summaries', HistorySummariesQuery);

/** The ids are sorted, so that reordering the list sends no request. */
export function getSummariesVariables(items: readonly WatchItem[]): { companyIds: string[] } {
  return { companyIds: items.map(({ companyId }) => companyId).sort() };
}
