import { sortBy } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/gestures';
import { createItem, createQuote, SERVER_TIME } from './support/records';
import { deleteHolidays, getWatchlistRow, seedWatchlist } from './support/stocks';

const TICKERS = ['COMI', 'JUFO', 'SWDY'];

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context, server }) => {
  await server.ingestRecords({
    items: [createItem('COMI')],
    quotes: [
      createQuote('COMI', '11:45', 80),
      createQuote('COMI', '11:46', 81),
      createQuote('JUFO', '11:45', 30),
      { ...createQuote('SWDY', '11:45', 70), asOf: '2026-06-16T14:30:00+03:00' },
    ],
  });
  await seedWatchlist(context, server, TICKERS, { COMI: 500 });
});

async function openWatchlist(page, language = 'en') {
  await skipOnboarding(page.context(), language);
  await page.goto('/watchlist');
  await expect(getWatchlistRow(page, 'COMI')).toContainText('80.00');
}

async function getDisplayedOrder(page) {
  const rows = await page
    .getByText(/^[A-Z]{4}$/)
    .evaluateAll((elements) =>
      elements.map((element) => ({ ticker: element.textContent, top: element.getBoundingClientRect().top })),
    );
  return sortBy(rows, ['top']).map((row) => row.ticker);
}

test('a row shows the delayed price, change, owned flag and unread count', async ({ page }) => {
  await openWatchlist(page);
  await expect(getWatchlistRow(page, 'COMI')).toHaveAccessibleName(
    /1 unread event You own this stock .*EGP 80\.00 .−1\.20%/,
  );
  await expect(page.getByText(/^Delayed 15 min · .*11:45\sAM$/)).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('on a holiday the market is closed, and an untraded share shows its date', async ({ page }) => {
  await openWatchlist(page);
  await expect(page.getByText('Market closed')).toBeVisible();
  await expect(getWatchlistRow(page, 'SWDY')).toContainText(/No recent trades16 June/);
});

test('prices refresh each minute while the market is open', async ({ page, server }) => {
  await deleteHolidays(server);
  await page.clock.install();
  await openWatchlist(page);
  await expect(page.getByText('Market open')).toBeVisible();
  server.setTime('2026-06-18T12:01:00+03:00');
  await page.clock.fastForward('01:00');
  await expect(getWatchlistRow(page, 'COMI')).toContainText('81.00');
});

test('opening a stock shows its unread event and clears the count', async ({ page }) => {
  await openWatchlist(page);
  await getWatchlistRow(page, 'COMI').tap();
  await expect(
    getEventCards(page.getByRole('region', { name: 'New since your last visit' })),
  ).toBeInViewport();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getWatchlistRow(page, 'COMI')).toHaveAccessibleName(/^COMI You own/);
  await expect(getWatchlistRow(page, 'SWDY')).toBeInViewport({ ratio: 0.9 });
});

test('an event that arrives after the last visit is new, although its source is older', async ({
  page,
  server,
}) => {
  await server.ingestRecords({
    items: [createItem('JUFO', '09:02', { publishedAt: '2026-05-25T09:02:00+03:00' })],
  });
  await openWatchlist(page);
  await getWatchlistRow(page, 'JUFO').tap();
  await expect(getEventCards(page.getByRole('region', { name: 'New since your last visit' }))).toHaveCount(1);
});

for (const { language, swipeDistance, undoLabel } of [
  { language: 'en', swipeDistance: -160, undoLabel: 'Undo' },
  { language: 'ar', swipeDistance: 160, undoLabel: 'تراجع' },
]) {
  test(`a swipe removes a stock and Undo restores its position (${language})`, async ({ page }) => {
    await openWatchlist(page, language);
    const touch = await startTouch(getWatchlistRow(page, 'JUFO'));
    await touch.moveBy({ x: swipeDistance });
    await touch.endTouch();
    await expect(getWatchlistRow(page, 'JUFO')).toHaveCount(0);
    await page.getByRole('button', { name: undoLabel }).click();
    await expect.poll(() => getDisplayedOrder(page)).toEqual(TICKERS);
    await expect(getWatchlistRow(page, 'JUFO')).toBeInViewport({ ratio: 0.9 });
  });

  test(`a long press and a drag reorder the list (${language})`, async ({ page }) => {
    await openWatchlist(page, language);
    const row = getWatchlistRow(page, 'COMI');
    const { width, height } = await row.boundingBox();
    const touch = await startTouch(row);
    // The row grows once the drag is active.
    await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(width + 4);
    await touch.moveBy({ y: height * 2.3 });
    await touch.endTouch();
    await expect.poll(() => getDisplayedOrder(page)).toEqual(['JUFO', 'SWDY', 'COMI']);
    await expect.poll(async () => (await row.boundingBox()).width).toBeLessThan(width + 1);
    await page.reload();
    await expect.poll(() => getDisplayedOrder(page)).toEqual(['JUFO', 'SWDY', 'COMI']);
  });
}

test('a swipe with a mouse does not open the stock', async ({ page }) => {
  await openWatchlist(page);
  await getWatchlistRow(page, 'JUFO').hover();
  const { y, height } = await getWatchlistRow(page, 'JUFO').boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page).toHaveURL('/watchlist');
});

test('the edit mode reorders without a gesture', async ({ page }) => {
  await openWatchlist(page);
  await page.getByRole('button', { name: 'Edit the list' }).click();
  await page.getByRole('button', { name: 'Move SWDY up' }).click();
  await page.getByRole('button', { name: 'Move COMI down' }).click();
  await expect.poll(() => getDisplayedOrder(page)).toEqual(['SWDY', 'COMI', 'JUFO']);
  await expect(page.getByRole('button', { name: 'Move SWDY up' })).toBeDisabled();
});

test('removing every stock in the edit mode leads to the empty state', async ({ page }) => {
  await openWatchlist(page);
  await page.getByRole('button', { name: 'Edit the list' }).click();
  for (const ticker of TICKERS) await page.getByRole('button', { name: `Remove ${ticker}` }).click();
  await expect(page.getByText('Your watchlist is empty')).toBeVisible();
});

test.describe('without a connection', () => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('an added stock appears beside the cached prices', async ({ context, page }) => {
    await openWatchlist(page);
    await page.getByRole('button', { name: 'Add a stock' }).click();
    await expect(page.getByRole('checkbox', { name: 'ABUK' })).toBeVisible();
    await context.setOffline(true);
    await page.getByRole('checkbox', { name: 'ABUK' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(getWatchlistRow(page, 'ABUK')).toBeInViewport({ ratio: 0.9 });
    await expect(getWatchlistRow(page, 'COMI')).toContainText('80.00');
  });

  test("a stock's page shows the saved unread event", async ({ context, page }) => {
    await openWatchlist(page);
    await page.waitForFunction(() => localStorage['cache/events']?.includes('COMI'));
    await context.setOffline(true);
    await getWatchlistRow(page, 'COMI').click();
    await expect(getEventCards(page.getByRole('region', { name: 'New since your last visit' }))).toHaveCount(
      1,
    );
  });

  test("a stock's page shows the cached price", async ({ context, page }) => {
    await openWatchlist(page);
    await context.setOffline(true);
    await getWatchlistRow(page, 'JUFO').click();
    await expect(page.getByText('The chart could not be loaded')).toBeVisible();
    await expect(page.getByText('EGP 30.00').filter({ visible: true })).toHaveCount(1);
  });
});
