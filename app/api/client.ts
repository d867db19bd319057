import { SECOND_MS } from '@egx/rules/durations';
import { compact } from 'es-toolkit';
import { Client, fetchExchange, type Exchange } from 'urql';
import { createCacheExchange } from './cache';
import { createPublicQueryExchange } from './public-queries';
import { createSubscriptionExchange } from './subscriptions';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export function createApiClient(apiUrl: string, authExchange: Exchange): Client {
  const url = `${apiUrl}/graphql`;
  return new Client({
    url,
    fetch: fetchWithTimeout,
    exchanges: [
      createCacheExchange(),
      createSubscriptionExchange(url),
      createPublicQueryExchange(),
      authExchange,
      fetchExchange,
    ],
  });
}

/** The timeout also covers a response body that stalls. Expo provides both `AbortSignal` functions. */
function fetchWithTimeout(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const signal = AbortSignal.any(compact([init?.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]));
  return fetch(input, { ...init, signal });
}
