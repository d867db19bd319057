import { createCacheExchange } from '@egx/app/api/cache';
import { AppProviders } from '@egx/app/features/shell/app-providers';
import { updatePreferences } from '@egx/app/stores/preferences';
import { render } from '@testing-library/react-native';
import { Client, fetchExchange, subscriptionExchange } from 'urql';

const API_URL = 'http://127.0.0.1';

/**
 * Renders `element` inside the app's providers, with the real cache over a stub API.
 * `handleRequest({ operationName, variables })` returns a request's `data`, or throws for a network error.
 */
export function renderInApp(element, { language = 'en', handleRequest = () => ({}), services = {} } = {}) {
  updatePreferences({ language });
  const subscribers = new Map();
  const client = new Client({
    url: API_URL,
    preferGetMethod: false,
    fetch: async (_url, { body }) => createResponse(await handleRequest(JSON.parse(body))),
    exchanges: [createCacheExchange(), createStubSubscriptionExchange(subscribers), fetchExchange],
  });
  render(
    <AppProviders services={{ apiUrl: API_URL, ...services }} apiClient={client}>
      {element}
    </AppProviders>,
  );
  function emitSubscriptionData(data) {
    for (const [subscriber, query] of subscribers)
      if (query.includes(Object.keys(data)[0])) subscriber.next({ data });
  }
  return { emitSubscriptionData };
}

function createResponse(data) {
  return new Response(JSON.stringify({ data }), { headers: { 'content-type': 'application/json' } });
}

function createStubSubscriptionExchange(subscribers) {
  return subscriptionExchange({
    forwardSubscription: ({ query }) => ({
      subscribe(subscriber) {
        subscribers.set(subscriber, query);
        return { unsubscribe: () => subscribers.delete(subscriber) };
      },
    }),
  });
}
