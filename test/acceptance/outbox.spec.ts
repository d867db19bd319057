import { endSession } from '@egx/server/accounts/sessions';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { addSession, createUser } from '../support/accounts';
import { completeSignIn, signInContext } from './support/account';
import {
  addAccountStocks,
  fetchAccountStocks,
  toggleStock,
  waitForEmptyOutbox,
} from './support/account-watchlist';
import { expect, test } from './support/fixtures';
import { dropResponse, FAILED_REQUEST_MESSAGE, interceptOperation } from './support/operations';
import { COMPANY_IDS } from './support/records';

test.use({ expectedConsoleError: FAILED_REQUEST_MESSAGE });

let user;
let phoneSession;

test.beforeEach(async ({ context, page, server }) => {
  user = await createUser(server);
  phoneSession = await addSession(server, user);
  await skipOnboarding(context, 'en');
  await signInContext(context, phoneSession);
  const firstSync = page.waitForResponse((response) =>
    response.request().postData()?.includes('SyncWatchlist'),
  );
  await page.goto('/pick-stocks');
  await firstSync;
});

test('add, remove, add with the first request delayed ends with the stock present', async ({ page }) => {
  const delayedRoutes = [];
  await interceptOperation(page, 'SyncWatchlist', (route) => delayedRoutes.push(route));
  await toggleStock(page, 'JUFO');
  await toggleStock(page, 'JUFO');
  await toggleStock(page, 'JUFO');
  await delayedRoutes[0].continue();

  await waitForEmptyOutbox(page);
  expect(await fetchAccountStocks(user)).toEqual([COMPANY_IDS.JUFO]);
  await expect(page.getByRole('checkbox', { name: 'JUFO' })).toBeChecked();
});

test('queued edits survive a restart and arrive in order', async ({ context, page }) => {
  await interceptOperation(page, 'SyncWatchlist', (route) => route.abort(), Infinity);
  await toggleStock(page, 'JUFO');
  await toggleStock(page, 'COMI');
  await page.close();
  expect(await fetchAccountStocks(user)).toEqual([]);

  await (await context.newPage()).goto('/');
  await expect.poll(() => fetchAccountStocks(user)).toEqual([COMPANY_IDS.JUFO, COMPANY_IDS.COMI]);
});

const FAILURES = {
  'a 502': (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  'an HTML page': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Top up your balance</h1>' }),
  'a lost response': dropResponse,
};

for (const [failureName, handleRoute] of Object.entries(FAILURES)) {
  test(`after ${failureName} the same edit is sent again`, async ({ page }) => {
    const syncRequests = await interceptOperation(page, 'SyncWatchlist', handleRoute);
    await toggleStock(page, 'JUFO');
    await waitForEmptyOutbox(page);
    expect(syncRequests[1]).toEqual(syncRequests[0]);
    expect(await fetchAccountStocks(user)).toEqual([COMPANY_IDS.JUFO]);
  });
}

test('two phones that edit different stocks both win', async ({ context, page }) => {
  await page.getByRole('checkbox').first().waitFor();
  await context.setOffline(true);
  await toggleStock(page, 'JUFO');
  await addAccountStocks(user, [COMPANY_IDS.COMI]);
  await context.setOffline(false);

  await page.getByRole('searchbox').fill('COMI');
  await expect(page.getByRole('checkbox', { name: 'COMI' })).toBeChecked();
  expect(await fetchAccountStocks(user)).toEqual([COMPANY_IDS.COMI, COMPANY_IDS.JUFO]);
});

test('Undo restores a synced stock at its position', async ({ page }) => {
  await toggleStock(page, 'JUFO');
  await toggleStock(page, 'COMI');
  await waitForEmptyOutbox(page);
  await toggleStock(page, 'JUFO');
  await page.getByRole('button', { name: 'Undo' }).click();
  await waitForEmptyOutbox(page);
  expect(await fetchAccountStocks(user)).toEqual([COMPANY_IDS.JUFO, COMPANY_IDS.COMI]);
});

test.describe('an edit that is queued when the session ends', () => {
  test.beforeEach(async ({ page, server }) => {
    await interceptOperation(page, 'SyncWatchlist', async (route) => {
      await endSession(server.db, phoneSession.refreshToken);
      await route.continue();
    });
    await toggleStock(page, 'JUFO');
    await page.getByRole('button', { name: 'Sign in again' }).click();
  });

  test('is hidden without a sign-in', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('checkbox', { name: 'JUFO' })).not.toBeChecked();
  });

  test('arrives after the same user signs in', async ({ page, server }) => {
    await completeSignIn(page, server, user.email);
    await expect.poll(() => fetchAccountStocks(user)).toEqual([COMPANY_IDS.JUFO]);
  });

  test('does not reach another user', async ({ page, server }) => {
    const otherUser = await createUser(server);
    await completeSignIn(page, server, otherUser.email);
    await waitForEmptyOutbox(page);
    expect(await fetchAccountStocks(otherUser)).toEqual([]);
    await expect(page.getByRole('checkbox', { name: 'JUFO' })).not.toBeChecked();
  });
});
