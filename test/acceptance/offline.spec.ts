import { range } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { insertPublishedEvents, updatePublishedEvent } from '../support/published-events';
import { signInContext } from './support/account';
import { fetchAccountStocks } from './support/account-watchlist';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { COMPANY_IDS, createItem, SERVER_TIME } from './support/records';
import { seedWatchlist } from './support/stocks';

const API_PATTERN = /\/graphql\b/;
/** Covers the app's interval between probes. */
const BACKGROUND_TIMEOUT = { timeout: 30_000 };

test.use({ serverOptions: { time: SERVER_TIME }, expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

test.beforeEach(async ({ context }) => {
  await skipOnboarding(context, 'en');
  await context.clock.setSystemTime(SERVER_TIME);
});

function getBanner(page) {
  return page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last();
}

async function startOnline(page) {
  await page.goto('/');
  await page.waitForFunction(() => JSON.parse(localStorage['cache/events'] ?? '{}').state?.manifestDigest);
}

/** Restarts the app with an unreachable API, and returns the function that restores the API. */
async function restartOffline(page) {
  await page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/graphql/, (socket) => socket.close());
  await page.goto('/');
  await expect(getBanner(page)).toBeVisible();
  return () => page.unroute(API_PATTERN);
}

test('acceptance 11: the feed loads offline with the banner, and a removal syncs after reconnecting', async ({
  context,
  page,
  server,
}) => {
  await server.ingestRecords({ items: [createItem('JUFO')] });
  const user = await createUser(server);
  await signInContext(context, user);
  await seedWatchlist(context, server, ['COMI', 'JUFO']);
  await startOnline(page);
  await expect.poll(() => fetchAccountStocks(user)).toHaveLength(2);

  const restoreConnection = await restartOffline(page);
  await expect(getEventCards(page)).toHaveText([/JUFO/]);
  await expect(getBanner(page)).toHaveText(/^Offline, updated 12:0\d\sPM$/);
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await page.getByRole('button', { name: 'Edit the list' }).click();
  await page.getByRole('button', { name: 'Remove COMI' }).click();
  expect(await fetchAccountStocks(user)).toHaveLength(2);

  await restoreConnection();
  await expect.poll(() => fetchAccountStocks(user), BACKGROUND_TIMEOUT).toEqual([COMPANY_IDS.JUFO]);
  await expect(getBanner(page)).toBeHidden();
});

/** Returns the function that restores the API. */
async function openLastSavedEventOffline(page, server) {
  await insertPublishedEvents(
    server,
    range(1, 206).map((number) => ({
      minutesAgo: number,
      titleEn: `Statement ${number}`,
      summaryEn: `Summary ${number}`,
    })),
  );
  await startOnline(page);
  const restoreConnection = await restartOffline(page);

  await getEventCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText('Older events could not be loaded')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.getByText('Statement 200').click();
  return restoreConnection;
}

test('the feed stays virtualised when its events change beneath another screen', async ({ page, server }) => {
  const restoreConnection = await openLastSavedEventOffline(page, server);
  await restoreConnection();
  await expect(page.getByText('Older events could not be loaded')).toHaveCount(0, BACKGROUND_TIMEOUT);

  await expect(page.getByText('Summary 200').last()).toBeVisible();
  expect(await page.getByText(/^Statement\s\d+$/).count()).toBeLessThan(30);
});

test('the 200th event opens offline without having been viewed', async ({ page, server }) => {
  await openLastSavedEventOffline(page, server);
  await expect(page.getByText('Summary 200')).toBeVisible();
});

test('returning to the foreground removes a hidden event from a later page', async ({ page, server }) => {
  const events = await insertPublishedEvents(
    server,
    range(1, 26).map((number) => ({ minutesAgo: number, titleEn: `Statement ${number}` })),
  );
  await startOnline(page);
  await getEventCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Statement 25')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await updatePublishedEvent(server, events[24], { status: 'hidden' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Statement 25')).toBeHidden();
  await expect(page.getByText('Statement 24')).toBeInViewport();
});
