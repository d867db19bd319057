import { getTicker } from '@egx/rules/format';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expect, test } from './support/fixtures';
import { getWatchlistRow, seedWatchlist } from './support/stocks';

test('a list that is mounted in several batches shows its last stock', async ({ context, page, server }) => {
  const { companies } = server.runtime.companies.getDirectory();
  const tickers = companies.slice(0, 25).map(({ symbol }) => getTicker(symbol));
  await skipOnboarding(context, 'en');
  await seedWatchlist(context, server, tickers);
  await page.goto('/watchlist');
  await expect(getWatchlistRow(page, tickers.at(-1))).toBeVisible();
});
