import {
  cacheExchange,
  type Cache,
  type KeyingConfig,
  type Logger,
  type Resolver,
  type UpdateResolver,
} from '@urql/exchange-graphcache';
import { difference } from 'es-toolkit';
import { composeExchanges, type Exchange } from 'urql';
import { editorUpdates } from './editor-updates';
import { reachabilityExchange, revalidationExchange } from './offline-exchanges';

// graphcache's documented way to give all types one rule: an object without an `id` is embedded in its parent.
const keys = new Proxy<KeyingConfig>({}, { get: () => (data: { id?: string }) => data.id ?? null });

/**
 * Creates a resolver that gives a page field its own items plus those of the cached pages that its cursor leads to.
 * A refreshed first page with another cursor thereby drops the pages of the older ranking.
 */
function createPageResolver(
  typename: string,
  itemsField: string,
  isListed: (cache: Cache, itemKey: string) => boolean = () => true,
): Resolver {
  return (_parent, args, cache, { parentKey, fieldName }) => {
    // graphcache passes `{}` for a field without arguments, but stores that field under null.
    let pageKey = cache.resolve(parentKey, fieldName, Object.keys(args).length > 0 ? args : null);
    if (!pageKey) return undefined;

    const itemKeys: string[] = [];
    let nextCursor: string | null = null;
    while (typeof pageKey === 'string') {
      itemKeys.push(...(cache.resolve(pageKey, itemsField) as string[]));
      nextCursor = cache.resolve(pageKey, 'nextCursor') as string | null;
      pageKey = nextCursor ? cache.resolve(parentKey, fieldName, { ...args, after: nextCursor }) : null;
    }
    const items = [...new Set(itemKeys)].filter((itemKey) => isListed(cache, itemKey));
    return { __typename: typename, [itemsField]: items, nextCursor };
  };
}

/** An evicted event would make its whole list a cache miss and lose the scroll position. */
function isEventCached(cache: Cache, eventKey: string): boolean {
  return Boolean(cache.resolve(eventKey, 'id'));
}

/** The reminder of a manual calendar entry has no event. */
function isAlertListed(cache: Cache, alertKey: string): boolean {
  const eventKey = cache.resolve(alertKey, 'event') as string | null;
  return eventKey === null || isEventCached(cache, eventKey);
}

const concatenateEventPages = createPageResolver('EventPage', 'events');
const concatenatePublishedPages = createPageResolver('EventPage', 'events', isEventCached);
const concatenateAlertPages = createPageResolver('AlertPage', 'alerts', isAlertListed);

/** Reads a company that any earlier query cached. A symbol resolves only through the server's own response. */
const resolveCompany: Resolver = (_parent, args, cache) => {
  const fetchedKey = cache.resolve('Query', 'company', args);
  return fetchedKey === undefined ? { __typename: 'Company', id: args.id } : fetchedKey;
};

/** The server leaves hidden and merged events out of `events(ids)`. */
const evictWithdrawnEvents: UpdateResolver = (_result, args, cache) => {
  const requestedKeys = (args.ids as string[]).map((id) => cache.keyOfEntity({ __typename: 'Event', id }));
  const returnedKeys = cache.resolve('Query', 'events', args) as string[];
  for (const eventKey of difference(requestedKeys, returnedKeys)) cache.invalidate(eventKey);
};

const evictWithdrawnEvent: UpdateResolver<{ eventWithdrawn: string }> = ({ eventWithdrawn }, _args, cache) =>
  cache.invalidate({ __typename: 'Event', id: eventWithdrawn });

/** A reloaded first page can keep its cursor, which would lead to later pages with an outdated `isRead`. */
const evictLaterInboxPages: UpdateResolver = (_parent, args, cache, { parentKey }) => {
  if (args.after) return;
  for (const field of cache.inspectFields(parentKey)) {
    if (field.fieldName === 'inbox' && field.arguments?.after) cache.invalidate(parentKey, field.fieldKey);
  }
};

/**
 * Without a schema, graphcache writes the fragments of all members of a union, and in development warns about
 * each field of the other members. Remove the filter once its writes consult `possibleTypes`.
 */
const logCacheMessage: Logger = (severity, message) => {
  const isUnionWarning = message.startsWith('Invalid undefined') && /"\w+Facts"/.test(message);
  if (severity !== 'debug' && !isUnionWarning) console[severity](message);
};

export function createCacheExchange(): Exchange {
  const graphcacheExchange = cacheExchange({
    keys,
    logger: logCacheMessage,
    // Its presence makes fragments match by exact type name. A fragment on an interface or a union needs an entry.
    possibleTypes: {
      EventFacts: [
        'AssemblyFacts',
        'CapitalFacts',
        'DealFacts',
        'DividendFacts',
        'IpoFacts',
        'RateFacts',
        'ResultsFacts',
      ],
    },
    resolvers: {
      Query: {
        feed: concatenatePublishedPages,
        reviewEvents: concatenateEventPages,
        searchEvents: concatenatePublishedPages,
        company: resolveCompany,
      },
      User: { inbox: concatenateAlertPages },
      Stock: { events: concatenatePublishedPages },
    },
    updates: {
      Query: { events: evictWithdrawnEvents },
      User: { inbox: evictLaterInboxPages },
      Mutation: editorUpdates,
      Subscription: { eventWithdrawn: evictWithdrawnEvent },
    },
  });
  return composeExchanges([revalidationExchange, graphcacheExchange, reachabilityExchange]);
}
