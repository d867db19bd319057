import { cacheExchange, type KeyingConfig, type Logger, type Resolver } from '@urql/exchange-graphcache';
import type { Exchange } from 'urql';
import { companyResolvers } from './company-resolvers';
import { editorUpdates } from './editor-updates';

// graphcache's documented way to give all types one rule: an object without an `id` is embedded in its parent.
const keys = new Proxy<KeyingConfig>({}, { get: () => (data: { id?: string }) => data.id ?? null });

/**
 * Resolves an `EventPage` field to its own events plus those of the cached pages that its cursor leads to.
 * A refreshed first page with another cursor thereby drops the pages of the older ranking.
 */
const concatenateEventPages: Resolver = (_parent, args, cache, { parentKey, fieldName }) => {
  // graphcache passes `{}` for a field without arguments, but stores that field under null.
  let pageKey = cache.resolve(parentKey, fieldName, Object.keys(args).length > 0 ? args : null);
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

/**
 * Without a schema, graphcache writes the fragments of all members of a union, and in development warns about
 * each field of the other members. Remove the filter once its writes consult `possibleTypes`.
 */
const logCacheMessage: Logger = (severity, message) => {
  const isUnionWarning = message.startsWith('Invalid undefined') && message.includes('"EventFacts" Fragment');
  if (severity !== 'debug' && !isUnionWarning) console[severity](message);
};

export function createCacheExchange(): Exchange {
  return cacheExchange({
    keys,
    logger: logCacheMessage,
    // Its presence makes fragments match by exact type name. A fragment on an interface needs an entry.
    possibleTypes: {},
    resolvers: {
      Query: { feed: concatenateEventPages, reviewEvents: concatenateEventPages, ...companyResolvers },
      Stock: { events: concatenateEventPages },
    },
    updates: { Mutation: editorUpdates },
  });
}
