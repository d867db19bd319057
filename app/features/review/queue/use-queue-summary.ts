import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../../api/graphql';

const QueueSummaryQuery = graphql(`
  query QueueSummary {
    flaggedCount: reviewEventCount(list: flagged)
    reportedCount: reviewEventCount(list: reported)
    documentCount: reviewEventCount(list: documents)
    sourceStatuses {
      id
      health
    }
    adCampaigns {
      id
      isPaused
      openReports {
        id
      }
    }
  }
`);

export type QueueSummary = ResultOf<typeof QueueSummaryQuery>;

/** Loads the counts of the queue, and again whenever the screen gains focus. */
export function useQueueSummary(): { summary: QueueSummary | undefined; reloadSummary: () => void } {
  const [{ data }, reexecuteQuery] = useQuery({ query: QueueSummaryQuery });
  const reloadSummary = useCallback(
    () => reexecuteQuery({ requestPolicy: 'cache-and-network' }),
    [reexecuteQuery],
  );
  useFocusEffect(reloadSummary);
  return { summary: data, reloadSummary };
}
