import { seedStores } from '../../../dev/tooling/browser/storage-state';

/** Starts the app with a guest's watchlist. `shareCounts`, by ticker, also marks those stocks as owned. */
export function seedWatchlist(context, server, tickers, shareCounts = {}) {
  const getCompanyId = (ticker) => server.runtime.companies.getDirectory().findBySymbol(ticker).id;
  const items = tickers.map((ticker) => ({
    companyId: getCompanyId(ticker),
    isOwned: ticker in shareCounts,
    alertLevel: 'high',
    lastReadAt: '2026-06-01T00:00:00.000Z',
  }));
  const shareCountEntries = Object.entries(shareCounts).map(([ticker, count]) => [
    getCompanyId(ticker),
    count,
  ]);
  return seedStores(context, { watchlist: { items, shareCounts: Object.fromEntries(shareCountEntries) } });
}

export function getWatchlistRow(page, ticker) {
  return page.getByRole('button', { name: new RegExp(`^${ticker} `) });
}
