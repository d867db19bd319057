import { readFile } from 'node:fs/promises';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import {
  addSession,
  createUser,
  fetchViewer,
  getErrorCode,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
} from '../support/accounts';
import { completeSignIn, readStoredText, signInContext } from './support/account';
import { addAccountStocks } from './support/account-watchlist';
import { expect, test } from './support/fixtures';
import { dropResponse, FAILED_REQUEST_MESSAGE, interceptOperation } from './support/operations';
import { COMPANY_IDS, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME }, expectedConsoleError: FAILED_REQUEST_MESSAGE });

let user;

test.beforeEach(async ({ context, page, server }) => {
  user = await createUser(server, { timeZone: 'Asia/Dubai' });
  await addAccountStocks(user, [COMPANY_IDS.COMI]);
  await skipOnboarding(context, 'en');
  await signInContext(context, user);
  await page.goto('/settings');
  await expect(page.getByText('You follow 1 stock')).toBeVisible();
});

async function confirmWithPassword(page, confirmLabel) {
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: confirmLabel }).click();
}

test('acceptance 12: deleting the account signs out, and the next sign-in has an empty watchlist', async ({
  page,
  server,
}) => {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await confirmWithPassword(page, 'Delete for good');
  await expect(page.getByText('You are not signed in')).toBeVisible();

  await page.getByRole('button', { name: 'Sign up' }).click();
  await completeSignIn(page, server, user.email);
  await expect(page.getByText('You follow no stocks yet')).toBeVisible();
  expect(await server.db.selectFrom('watchItems').selectAll().execute()).toEqual([]);
});

test('signing out offline erases the user at once, and ends the session on reconnection', async ({
  context,
  page,
  server,
}) => {
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You follow no stocks yet')).toBeVisible();
  // The saved public company list has every company id, so a watch item is recognised by `lastReadAt`.
  for (const value of ['userId', 'lastReadAt', user.email, user.accessToken, user.refreshToken]) {
    await expect.poll(() => readStoredText(page)).not.toContain(value);
  }

  await context.setOffline(false);
  await expect
    .poll(async () => getErrorCode(await fetchViewer(server, user.accessToken)))
    .toBe('UNAUTHENTICATED');
});

test('a refresh whose response was lost is repeated with the same token', async ({ page, server }) => {
  const refreshRequests = await interceptOperation(page, 'RefreshSession', dropResponse);
  server.setTime('2026-06-18T13:00:00+03:00');
  await addAccountStocks(user, [COMPANY_IDS.JUFO]);
  await page.reload();
  await expect(page.getByText('You follow 2 stocks')).toBeVisible();
  expect(refreshRequests).toEqual([{ refreshToken: user.refreshToken }, { refreshToken: user.refreshToken }]);
});

test("the account takes the phone's language and time zone", async ({ page }) => {
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect
    .poll(() => user.executeQuery('{ viewer { lang timeZone } }'))
    .toEqual({ data: { viewer: { lang: 'ar', timeZone: 'Africa/Cairo' } } });
});

test('the password can be changed', async ({ page, server }) => {
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save the new password' }).click();
  await expect(page.getByText('Your password is changed')).toBeVisible();
  const response = await requestCode(server, 'startSignIn', { email: user.email, password: NEW_PASSWORD });
  expect(response.errors).toBeUndefined();
});

test('other phones can be signed out', async ({ page, server }) => {
  const otherPhone = await addSession(server, user);
  await page.getByRole('button', { name: 'Sign out other phones' }).click();
  await confirmWithPassword(page, 'Sign them out');
  await expect(page.getByText('Your other phones are signed out')).toBeVisible();
  expect(getErrorCode(await fetchViewer(server, otherPhone.accessToken))).toBe('UNAUTHENTICATED');
});

test("the export is a file with the user's data", async ({ page }) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export your data' }).click();
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(exportedText).toContain(user.email);
  expect(exportedText).toContain(COMPANY_IDS.COMI);
});
