import { SECOND_MS } from '@egx/rules/durations';
import { Client, fetchExchange } from 'urql';
import { createAuthExchange } from '../features/account/auth-exchange';
import { createCacheExchange } from './cache';
import { createSubscriptionExchange } from './subscriptions';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export function createApiClient(apiUrl: string): Client {
  const url = `${apiUrl}/graphql`;
  return new Client({
    url,
    // POST keeps the user's company ids out of URLs, which proxies log.
    preferGetMethod: false,
    fetch: fetchWithTimeout,
    exchanges: [createCacheExchange(), createSubscriptionExchange(url), createAuthExchange(), fetchExchange],
  });
}

/** React Native's fetch has no timeout. urql aborts the request once this promise has rejected. */
function fetchWithTimeout(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    void fetch(input, init)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
