import { MINUTE_MS } from '@egx/rules/durations';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useQuery, type AnyVariables, type DocumentInput, type UseQueryResponse } from 'urql';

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
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isVisible = isFocused && !isInBackground;
  const [wasHidden, setWasHidden] = useState(false);
  if (!isVisible && !wasHidden) setWasHidden(true);
  const [result, executeQuery] = useQuery<Data>({
    query,
    variables,
    requestPolicy: isPreloaded && !wasHidden ? 'cache-only' : 'cache-and-network',
    pause: !isVisible,
  });
  const refetch = useCallback(() => executeQuery({ requestPolicy: 'cache-and-network' }), [executeQuery]);

  useEffect(() => {
    if (!isVisible) return;
    const timer = setInterval(() => refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, refetch]);

  return [result, refetch];
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
