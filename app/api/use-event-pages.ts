import { useState } from 'react';
import { useClient, useQuery, type AnyVariables, type DocumentInput, type UseQueryState } from 'urql';

/** `available` also covers a request in flight. */
export type NextPageStatus = 'none' | 'available' | 'failed';

export interface EventPages<Data> {
  /** Its page field holds every page loaded so far: see `concatenateEventPages` in cache.ts. */
  result: UseQueryState<Data>;
  nextPageStatus: NextPageStatus;
  isRefreshing: boolean;
  /** Repeats the first request after an error. */
  retry: () => void;
  /** Reloads the first page. On failure it resolves to false, and the loaded pages stay. */
  refresh: () => Promise<boolean>;
  loadNextPage: () => Promise<void>;
}

/** Pages through a query of one `EventPage` field. The query must take the cursor as `$after`. */
export function useEventPages<Data, Variables extends AnyVariables & { after?: string | null }>(
  query: DocumentInput<Data, Variables>,
  variables: Variables,
  getNextCursor: (data: Data) => string | null,
): EventPages<Data> {
  const client = useClient();
  const [result, reexecuteQuery] = useQuery<Data>({ query, variables, requestPolicy: 'cache-and-network' });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [failedCursor, setFailedCursor] = useState<string | null>(null);
  const nextCursor = result.data ? getNextCursor(result.data) : null;

  async function refresh(): Promise<boolean> {
    setIsRefreshing(true);
    // `after: null` makes this another operation on the same cache field, so that its error cannot blank `result`.
    const { error } = await client.query(
      query,
      { ...variables, after: null },
      { requestPolicy: 'network-only' },
    );
    setIsRefreshing(false);
    return !error;
  }

  async function loadNextPage(): Promise<void> {
    // While `variables` change, `result` still holds the cursor of the previous ranking.
    if (nextCursor === null || result.fetching) return;
    setFailedCursor(null);
    const { error } = await client.query(query, { ...variables, after: nextCursor });
    if (error) setFailedCursor(nextCursor);
  }

  function getNextPageStatus(): NextPageStatus {
    if (nextCursor === null) return 'none';
    return nextCursor === failedCursor ? 'failed' : 'available';
  }

  return {
    result,
    nextPageStatus: getNextPageStatus(),
    isRefreshing,
    retry: reexecuteQuery,
    refresh,
    loadNextPage,
  };
}
