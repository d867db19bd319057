import { range } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { insertPublishedEvents, updatePublishedEvent } from '../support/published-events';
import { readStoredText, signInContext } from './support/account';
import { fetchAccountStocks, toggleStock } from './support/account-watchlist';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { COMPANY_IDS, createItem, createQuote, SERVER_TIME } from './support/records';
import { seedWatchlist } from './support/stocks';

const API_PATTERN = '**/graphql';
/** Covers the app's interval between probes. */
const BACKGROUND_TIMEOUT = { timeout: 30_000 };

test.use({ serverOptions: { time: SERVER_TIME }, expectedConsoleError: /ERR_INTERNET_DISCONNECTED|502/ });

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

async function startOnline(page, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => JSON.parse(localStorage['cache/events'] ?? '{}').state?.manifestDigest);
}

/** Restarts the app with an unreachable API, and returns the function that restores the API. */
async function restartOffline(
  page,
  path = '/',
  handleRoute = (route) => route.abort('internetdisconnected'),
) {
  await page.route(API_PATTERN, handleRoute);
  await page.routeWebSocket(/graphql/, (socket) => socket.close());
  await page.goto(path);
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

test('the filters follow a watchlist that is edited offline', async ({ page, server }) => {
  await insertPublishedEvents(server, [{ symbol: 'JUFO' }, { symbol: 'COMI', importance: 4 }]);
  await startOnline(page);
  await restartOffline(page);

  await page.getByRole('radio', { name: 'High only' }).click();
  await expect(getEventCards(page)).toHaveText([/COMI/]);
  await page.getByRole('radio', { name: 'My stocks' }).click();
  await page.getByRole('button', { name: 'Pick your stocks' }).click();
  await toggleStock(page, 'JUFO');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getEventCards(page)).toHaveText([/JUFO/]);
});

test('a followed stock has its price and events offline without having been viewed', async ({
  context,
  page,
  server,
}) => {
  await server.ingestRecords({ items: [createItem('COMI')], quotes: [createQuote('COMI', '11:30', 84.6)] });
  await seedWatchlist(context, server, ['COMI']);
  await startOnline(page);
  await restartOffline(page, '/watchlist');

  await page.getByText('84.60').click();
  await expect(page.getByText('84.60').filter({ visible: true })).toBeVisible();
  await expect(getEventCards(page).filter({ hasText: 'COMI' })).toHaveText([/dividend/]);
});

test('the calendar opens offline without having been viewed', async ({ page }) => {
  await startOnline(page);
  await page.waitForFunction(() => localStorage['cache/calendar']);
  await restartOffline(page, '/calendar');
  await expect(page.getByRole('button', { name: /Monetary Policy/ }).first()).toBeVisible();
});

test('the banner has the date on a later day', async ({ context, page }) => {
  await startOnline(page);
  await context.clock.setSystemTime('2026-06-21T09:00:00+03:00');
  await restartOffline(page);
  await expect(getBanner(page)).toHaveText(/^Offline, updated 18 June, 12:0\d\sPM$/);
});

test('a 502 page counts as offline', async ({ page, server }) => {
  await insertPublishedEvents(server, [{}]);
  await startOnline(page);
  await restartOffline(page, '/', (route) =>
    route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' }),
  );
  await expect(getEventCards(page)).toHaveCount(1);
});

test('reconnecting removes a hidden event and updates an edited one', async ({ page, server }) => {
  const [hiddenEvent, editedEvent] = await insertPublishedEvents(server, [{}, {}]);
  await startOnline(page);
  const restoreConnection = await restartOffline(page);
  await updatePublishedEvent(server, hiddenEvent, { status: 'hidden' });
  await updatePublishedEvent(server, editedEvent, { titleEn: 'Corrected title' });
  await expect(getEventCards(page)).toHaveCount(2);

  await restoreConnection();
  await expect(getEventCards(page)).toHaveText([/Corrected title/], BACKGROUND_TIMEOUT);
  await expect.poll(() => readStoredText(page)).toContain('Corrected title');
  expect(await readStoredText(page)).not.toContain(hiddenEvent.id);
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

test('signing out erases the saved stocks and keeps the saved feed', async ({ context, page, server }) => {
  const [event] = await insertPublishedEvents(server, [{}]);
  await server.ingestRecords({ quotes: [createQuote('COMI', '11:30', 84.67)] });
  await signInContext(context, await createUser(server));
  await seedWatchlist(context, server, ['COMI']);
  await startOnline(page, `/stock/${COMPANY_IDS.COMI}`);
  expect(await readStoredText(page)).toContain('84.67');

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => readStoredText(page)).not.toContain('84.67');
  expect(await readStoredText(page)).toContain(event.id);
});

test('opening a hidden event removes its card from the feed', async ({ page, server }) => {
  const [hiddenEvent] = await insertPublishedEvents(server, [{ titleEn: 'Withdrawn title' }, {}]);
  await startOnline(page);
  await updatePublishedEvent(server, hiddenEvent, { status: 'hidden' });
  await getEventCards(page).filter({ hasText: 'Withdrawn title' }).click();
  await page.getByRole('button', { name: 'Go to the feed' }).click();
  await expect(getEventCards(page)).toHaveCount(1);
});
