import { SECOND_MS } from '@egx/rules/durations';
import { delay } from 'es-toolkit';
import { createClient } from 'graphql-ws/client';
import { useEffect, useEffectEvent } from 'react';
import { subscriptionExchange, type Exchange } from 'urql';
import { getRetryDelayMs } from './retry-delay';

const KEEP_ALIVE_MS = 30 * SECOND_MS;

const reconnectListeners = new Set<() => void>();

export function createSubscriptionExchange(graphqlUrl: string): Exchange {
  const socketClient = createClient({
    url: graphqlUrl.replace(/^http/, 'ws'),
    keepAlive: KEEP_ALIVE_MS,
    // Keeps the socket open while one subscriber replaces another.
    lazyCloseTimeout: SECOND_MS,
    retryAttempts: Infinity,
    shouldRetry: () => true,
    retryWait: (retryCount) => delay(getRetryDelayMs(retryCount)),
    on: {
      connected: (_socket, _payload, wasRetry) => {
        if (wasRetry) reconnectListeners.forEach((listener) => listener());
      },
    },
  });
  return subscriptionExchange({
    forwardSubscription: (request) => ({
      subscribe: (sink) => ({
        unsubscribe: socketClient.subscribe({ ...request, query: request.query ?? '' }, sink),
      }),
    }),
  });
}

/** Calls `onReconnect` when the socket is restored. Subscriptions do not replay what they missed meanwhile. */
export function useReconnectEffect(onReconnect: () => void): void {
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(() => {
    const listener = (): void => handleReconnect();
    reconnectListeners.add(listener);
    return () => {
      reconnectListeners.delete(listener);
    };
  }, []);
}
