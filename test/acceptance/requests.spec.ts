import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { publishSuspension, signInWatcher } from './support/alerts';
import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { interceptOperation } from './support/operations';
import { createItem, createQuote, SERVER_TIME } from './support/records';
import { seedWatchlist } from './support/stocks';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context, server }) => {
  await server.ingestRecords({
    items: [createItem('COMI')],
    quotes: [
      { ...createQuote('COMI', '11:30', 64), asOf: '2026-06-01T14:30:00+03:00' },
      createQuote('COMI', '11:30', 84.6),
    ],
  });
  await skipOnboarding(context, 'en');
  await context.clock.setSystemTime(SERVER_TIME);
});

function holdAllRequests(page) {
  return page.route('**/graphql', () => {});
}

/** Opens `route` with nothing saved. Only the first request of `operationName` gets a response. */
async function openWithOneResponse(page, route, operationName) {
  await holdAllRequests(page);
  await interceptOperation(page, operationName, (request) => request.continue());
  await page.goto(route);
}

test('the saved feed shows while every request is held', async ({ page }) => {
  await page.goto('/');
  await page.waitForFunction(() => localStorage['cache/events']?.includes('COMI'));
  await holdAllRequests(page);
  await page.reload();
  await expect(getEventCards(page)).toHaveText([/COMI/]);
});

test('the feed waits for one request', async ({ page }) => {
  await openWithOneResponse(page, '/', 'Feed');
  await expect(getEventCards(page)).toHaveText([/COMI/]);
});

test('an event waits for one request', async ({ page, server }) => {
  const { id } = await server.db.selectFrom('events').select('id').executeTakeFirstOrThrow();
  await openWithOneResponse(page, `/event/${id}`, 'Event');
  await expect(page.getByText('EGP 84.60').first()).toBeVisible();
});

test('the watchlist waits for one request', async ({ context, page, server }) => {
  await seedWatchlist(context, server, ['COMI']);
  await openWithOneResponse(page, '/watchlist', 'Watchlist');
  await expect(page.getByText('EGP 84.60')).toBeVisible();
});

test('a stock page waits for one request', async ({ page }) => {
  await openWithOneResponse(page, '/stock/COMI', 'StockPage');
  await expect(page.getByRole('img', { name: 'Price chart' })).toBeVisible();
  await page.getByRole('radio', { name: 'News' }).scrollIntoViewIfNeeded();
  await expect(getEventCards(page)).toHaveText([/COMI/]);
});

test('the stock picker waits for one request', async ({ page }) => {
  await openWithOneResponse(page, '/pick-stocks', 'Companies');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('the calendar waits for one request', async ({ page }) => {
  await openWithOneResponse(page, '/calendar', 'Calendar');
  await expect(page.getByRole('button', { name: /Monetary Policy/ }).first()).toBeVisible();
});

test('a search waits for one request', async ({ page }) => {
  await openWithOneResponse(page, '/search', 'SearchEvents');
  await page.getByRole('searchbox').fill('dividend');
  await expect(getEventCards(page)).toHaveText([/COMI/]);
});

test('the inbox waits for one request', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await publishSuspension(server);
  await openWithOneResponse(page, '/alerts', 'Inbox');
  await expect(getEventCards(page)).toHaveCount(1);
});
