import { randomUUID } from 'node:crypto';

/** Follows or unfollows a stock on the open "Pick your stocks" screen. */
export async function toggleStock(page, ticker) {
  await page.getByRole('searchbox').fill(ticker);
  await page.getByRole('checkbox', { name: ticker }).click();
}

/** Adds stocks to the account as another phone would. */
export function addAccountStocks(user, companyIds) {
  return user.executeQuery(
    'mutation ($clientId: ID!, $edits: [WatchlistEditInput!]!) { syncWatchlist(clientId: $clientId, edits: $edits) { lastSequence } }',
    {
      clientId: randomUUID(),
      edits: companyIds.map((companyId, index) => ({ type: 'add', companyId, sequence: index + 1 })),
    },
  );
}

export async function fetchAccountStocks(user) {
  const { data } = await user.executeQuery('{ viewer { watchlist { companyId } } }');
  return data.viewer.watchlist.map((item) => item.companyId);
}
