import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { toggleStock } from './support/account-watchlist';
import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context, page }) => {
  await skipOnboarding(context, 'en');
  await page.goto('/pick-stocks');
});

test('search finds a company however its name is typed', async ({ page }) => {
  const tickerByQuery = { cib: 'COMI', فورى: 'FWRY', جهينه: 'JUFO', 'الأسكندرية حاويات': 'ALCN' };
  for (const [queryText, ticker] of Object.entries(tickerByQuery)) {
    await page.getByRole('searchbox').fill(queryText);
    await expect(page.getByRole('checkbox').first()).toContainText(ticker);
  }
});

test('an owned stock ranks first among equals after a restart', async ({ page, server }) => {
  await server.ingestRecords({ items: [createItem('JUFO', '09:00'), createItem('COMI', '10:00')] });
  await toggleStock(page, 'JUFO');
  await page.getByRole('switch', { name: 'I own this stock' }).click();

  await page.goto('/');
  await expect(getEventCards(page)).toHaveText([/JUFO.*You own this stock/, /COMI/]);
});
