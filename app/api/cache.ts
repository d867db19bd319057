import { cacheExchange, type KeyingConfig, type Resolver } from '@urql/exchange-graphcache';
import type { Exchange } from 'urql';

// graphcache's documented way to give all types one rule: an object without an `id` is embedded in its parent.
const keys = new Proxy<KeyingConfig>({}, { get: () => (data: { id?: string }) => data.id ?? null });

/**
 * Resolves an `EventPage` field to its own events plus those of the cached pages that its cursor leads to.
 * A refreshed first page with another cursor thereby drops the pages of the older ranking.
 */
const concatenateEventPages: Resolver = (_parent, args, cache, { parentKey, fieldName }) => {
  let pageKey = cache.resolve(parentKey, fieldName, args);
  if (!pageKey) return undefined;

  const eventKeys: string[] = [];
  let nextCursor: string | null = null;
  while (typeof pageKey === 'string') {
    eventKeys.push(...(cache.resolve(pageKey, 'events') as string[]));
    nextCursor = cache.resolve(pageKey, 'nextCursor') as string | null;
    pageKey = nextCursor ? cache.resolve(parentKey, fieldName, { ...args, after: nextCursor }) : null;
  }
  return { __typename: 'EventPage', events: [...new Set(eventKeys)], nextCursor };
};

export function createCacheExchange(): Exchange {
  return cacheExchange({
    keys,
    // Its presence makes fragments match by exact type name. A fragment on an interface needs an entry.
    possibleTypes: {},
    resolvers: { Query: { feed: concatenateEventPages } },
  });
}
