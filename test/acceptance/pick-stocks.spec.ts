import { skipOnboarding } from '../../dev/browser/storage-state';
import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context, page }) => {
  await skipOnboarding(context, 'en');
  await page.goto('/pick-stocks');
});

async function pickStock(page, ticker) {
  await page.getByRole('searchbox').fill(ticker);
  await page.getByRole('checkbox', { name: ticker }).click();
}

test('search finds a company however its name is typed', async ({ page }) => {
  const tickerByQuery = { cib: 'COMI', فورى: 'FWRY', جهينه: 'JUFO', 'الأسكندرية حاويات': 'ALCN' };
  for (const [queryText, ticker] of Object.entries(tickerByQuery)) {
    await page.getByRole('searchbox').fill(queryText);
    await expect(page.getByRole('checkbox').first()).toContainText(ticker);
  }
});

test('an owned stock ranks first among equals after a restart', async ({ page, server }) => {
  await server.ingestRecords({ items: [createItem('JUFO', '09:00'), createItem('COMI', '10:00')] });
  await pickStock(page, 'JUFO');
  await page.getByRole('switch', { name: 'I own this stock' }).click();

  await page.goto('/');
  await expect(getEventCards(page)).toHaveText([/JUFO.*You own this stock/, /COMI/]);
});

test("a guest's eleventh stock is refused with the limit", async ({ page }) => {
  for (const ticker of 'ABUK ALCN AMOC BTFH CCAP COMI ETEL FWRY HRHO JUFO TMGH'.split(' ')) {
    await pickStock(page, ticker);
  }
  await expect(page.getByRole('dialog')).toContainText('up to 10 stocks');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('checkbox', { name: 'TMGH' })).not.toBeChecked();
});
