import type { Resolver } from '@urql/exchange-graphcache';

// These read companies that any earlier query cached, so a watchlist that was edited offline is no cache miss.

const resolveCompany: Resolver = (_parent, args, cache) => {
  // A symbol resolves only through the server's own answer.
  const fetchedKey = cache.resolve('Query', 'company', args);
  return fetchedKey === undefined ? { __typename: 'Company', id: args.id } : fetchedKey;
};

const resolveCompanies: Resolver = (_parent, args, cache) =>
  cache.resolve('Query', 'companies', args.ids ? args : null) ??
  (args.ids as string[] | undefined)?.map((id) => ({ __typename: 'Company', id }));

/** Omits the stocks that were never fetched, so query it with `cache-and-network`. */
const resolveWatchedStocks: Resolver = (_parent, args, cache) =>
  (args.markers as { companyId: string }[])
    .map(({ companyId }) => ({ __typename: 'WatchedStock', id: companyId }))
    .filter((stock) => cache.resolve(stock, 'id'));

export const companyResolvers = {
  company: resolveCompany,
  companies: resolveCompanies,
  watchedStocks: resolveWatchedStocks,
};
