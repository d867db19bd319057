import { useRef, useState } from 'react';
import { useClient, useQuery, type AnyVariables, type DocumentInput, type UseQueryState } from 'urql';
import { useResumeEffect } from '../device/connectivity';
import { SKIP_REFETCH_CONTEXT } from './offline-exchanges';
import { BYPASS_CDN_CONTEXT } from './public-queries';

/** `available` also covers a request in flight. */
export type NextPageStatus = 'none' | 'available' | 'failed';

export interface EventPages<Data> {
  /** Its page field holds every page loaded so far: see `createPageResolver` in cache.ts. */
  result: UseQueryState<Data>;
  nextPageStatus: NextPageStatus;
  isRefreshing: boolean;
  /** Repeats the first request after an error. */
  retryQuery: () => void;
  /** Reloads the first page. On failure it resolves to false, and the loaded pages stay. */
  refreshPages: () => Promise<boolean>;
  loadNextPage: () => Promise<void>;
}

/**
 * Pages through a query of one `EventPage` field. The query must take the cursor as `$after`.
 * With `isPreloaded`, another query puts the first page in the cache.
 * With `keepsPagesOnResume`, the caller announces new items instead of having the first page reloaded.
 */
export function useEventPages<Data, Variables extends AnyVariables & { after?: string | null }>(
  query: DocumentInput<Data, Variables>,
  variables: Variables,
  getNextCursor: (data: Data) => string | null,
  { isPreloaded = false, keepsPagesOnResume = false } = {},
): EventPages<Data> {
  const client = useClient();
  const [result, executeQuery] = useQuery<Data>({
    query,
    variables,
    requestPolicy: isPreloaded ? 'cache-only' : 'cache-and-network',
    context: SKIP_REFETCH_CONTEXT,
  });
  const reexecuteQuery = (): void => executeQuery({ requestPolicy: 'cache-and-network' });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [failedCursor, setFailedCursor] = useState<string | null>(null);
  const nextCursor = result.data ? getNextCursor(result.data) : null;
  /** The key of the operation whose later pages are listed. */
  const pagedOperationKey = useRef<number>(undefined);

  useResumeEffect(() => {
    // A new first page drops the later pages, and with them the scroll position.
    const keepsPages = keepsPagesOnResume || pagedOperationKey.current === result.operation?.key;
    if (!result.data || !keepsPages) reexecuteQuery();
    else if (getNextPageStatus() === 'failed') void loadNextPage();
  });

  async function refreshPages(): Promise<boolean> {
    setIsRefreshing(true);
    const { error } = await client.query(query, variables, {
      ...SKIP_REFETCH_CONTEXT,
      ...BYPASS_CDN_CONTEXT,
      requestPolicy: 'network-only',
    });
    setIsRefreshing(false);
    if (!error) pagedOperationKey.current = undefined;
    return !error;
  }

  async function loadNextPage(): Promise<void> {
    if (!result.data && result.error) reexecuteQuery();
    // While `variables` change, `result` still holds the cursor of the previous ranking.
    if (nextCursor === null || result.fetching) return;
    setFailedCursor(null);
    pagedOperationKey.current = result.operation?.key;
    const { error } = await client.query(query, { ...variables, after: nextCursor });
    if (error) setFailedCursor(nextCursor);
  }

  function getNextPageStatus(): NextPageStatus {
    // A list of saved events has no first page yet.
    if (!result.data) return result.error && !result.fetching ? 'failed' : 'available';
    if (nextCursor === null) return 'none';
    return nextCursor === failedCursor ? 'failed' : 'available';
  }

  return {
    result,
    nextPageStatus: getNextPageStatus(),
    isRefreshing,
    retryQuery: reexecuteQuery,
    refreshPages,
    loadNextPage,
  };
}
