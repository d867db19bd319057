import { sortBy } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/gestures';
import { createItem, createQuote, SERVER_TIME } from './support/records';
import { getWatchlistRow, seedWatchlist } from './support/stocks';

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

test('a row shows its delayed price and unread count until the stock is opened', async ({ page }) => {
  await openWatchlist(page);
  await expect(getWatchlistRow(page, 'COMI')).toHaveAccessibleName(
    /1 unread event You own this stock .*EGP 80\.00 .−1\.20%/,
  );
  await expect(page.getByText(/^Delayed 15 min · .*11:45\sAM$/)).toBeVisible();
  await expectNoSeriousAxeViolation(page);

  await getWatchlistRow(page, 'COMI').tap();
  await expect(getEventCards(page)).toBeInViewport();
  // A card counts as read after a second on screen.
  await page.waitForFunction(() => localStorage.getItem('read-events')?.includes('2026'));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getWatchlistRow(page, 'COMI')).toHaveAccessibleName(/^COMI You own/);
  await expect(getWatchlistRow(page, 'SWDY')).toBeInViewport({ ratio: 0.9 });
});

test('a list that was preloaded behind the feed shows its rows in order', async ({ page }) => {
  await skipOnboarding(page.context(), 'en');
  await page.goto('/');
  await expect(page.getByText('Value of your shares')).toBeAttached({ timeout: 30_000 });
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(getWatchlistRow(page, 'SWDY')).toBeInViewport({ ratio: 0.9 });
  const getRowTop = async (ticker) => (await getWatchlistRow(page, ticker).boundingBox()).y;
  await expect.poll(async () => (await getRowTop('SWDY')) - (await getRowTop('COMI'))).toBeGreaterThan(100);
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
