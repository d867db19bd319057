import { MINUTE_MS } from '@egx/rules/durations';
import { useCallback, useState } from 'react';
import { useQuery, type AnyVariables, type DocumentInput, type UseQueryResponse } from 'urql';
import { useIsScreenVisible, usePolling } from './polling';

/** Quotes change once a minute. */
const POLL_INTERVAL_MS = MINUTE_MS;

/**
 * Like `useQuery`, but refetches when the screen becomes visible and every minute while it stays so.
 * With `isPreloaded`, another query puts the first result in the cache.
 */
export function usePolledQuery<Data, Variables extends AnyVariables>(
  query: DocumentInput<Data, Variables>,
  variables: Variables,
  { isPreloaded = false } = {},
): UseQueryResponse<Data> {
  const isVisible = useIsScreenVisible();
  const [wasHidden, setWasHidden] = useState(false);
  if (!isVisible && !wasHidden) setWasHidden(true);
  const [result, executeQuery] = useQuery<Data>({
    query,
    variables,
    requestPolicy: isPreloaded && !wasHidden ? 'cache-only' : 'cache-and-network',
    pause: !isVisible,
  });
  const refetch = useCallback(() => executeQuery({ requestPolicy: 'cache-and-network' }), [executeQuery]);
  usePolling(refetch, POLL_INTERVAL_MS);
  return [result, refetch];
}
