import { readFile } from 'node:fs/promises';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser, PASSWORD } from '../support/accounts';
import { completeSignIn, signInContext } from './support/account';
import { addAccountStocks } from './support/account-watchlist';
import { expect, test } from './support/fixtures';
import { COMPANY_IDS, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

let user;

test.beforeEach(async ({ context, page, server }) => {
  user = await createUser(server);
  await addAccountStocks(user, [COMPANY_IDS.COMI]);
  await skipOnboarding(context, 'en');
  await signInContext(context, user);
  await page.goto('/settings');
  await expect(page.getByText('You follow 1 stock')).toBeVisible();
});

async function confirmWithPassword(page, confirmLabel) {
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(PASSWORD);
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

test("the export is a file with the user's data", async ({ page }) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export your data' }).click();
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(exportedText).toContain(user.email);
  expect(exportedText).toContain(COMPANY_IDS.COMI);
});
