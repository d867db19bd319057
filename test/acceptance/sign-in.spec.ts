import { seedStores, skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser, NEW_PASSWORD, requestCode } from '../support/accounts';
import { completeSignIn, getCodeField, submitCredentials, waitForCode } from './support/account';
import { addAccountStocks, fetchAccountStocks, toggleStock } from './support/account-watchlist';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';
import { FAILED_REQUEST_MESSAGE, interceptOperation } from './support/operations';
import { COMPANY_IDS, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME }, expectedConsoleError: FAILED_REQUEST_MESSAGE });

function seedGuestStocks(context, companyIds) {
  const settings = { isOwned: false, alertLevel: 'high', lastReadAt: SERVER_TIME };
  return seedStores(context, {
    watchlist: { items: companyIds.map((companyId) => ({ companyId, ...settings })) },
  });
}

async function listCompanyIdsExcept(server, excludedId, count) {
  const rows = await server.db
    .selectFrom('companies')
    .select('id')
    .where('id', '!=', excludedId)
    .limit(count)
    .execute();
  return rows.map((row) => row.id);
}

test('the sign-in prompt also works during onboarding', async ({ context, page, server }) => {
  await seedStores(context, { onboarding: { step: 'stocks' }, preferences: { language: 'en' } });
  await seedGuestStocks(context, await listCompanyIdsExcept(server, COMPANY_IDS.JUFO, 10));
  await page.goto('/');
  await toggleStock(page, 'JUFO');
  await page.getByRole('button', { name: 'Sign in or create an account' }).click();
  await completeSignIn(page, server, (await createUser(server)).email);
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test.describe('after onboarding', () => {
  test.beforeEach(({ context }) => skipOnboarding(context, 'en'));

  test("acceptance 2: a guest's 11th stock shows the limit and a sign-in prompt", async ({
    context,
    page,
    server,
  }) => {
    await seedGuestStocks(context, await listCompanyIdsExcept(server, COMPANY_IDS.JUFO, 10));
    await page.goto('/pick-stocks');
    await toggleStock(page, 'JUFO');
    await expect(page.getByRole('dialog')).toContainText('up to 10 stocks');

    await page.getByRole('button', { name: 'Sign in or create an account' }).click();
    const user = await createUser(server);
    await completeSignIn(page, server, user.email);
    await page.getByRole('checkbox', { name: 'JUFO', checked: false }).click();
    await expect.poll(() => fetchAccountStocks(user)).toHaveLength(11);
  });

  test('sign-up accepts an unnormalised address and a code in Arabic-Indic digits', async ({
    page,
    server,
  }) => {
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Sign up' }).click();
    await submitCredentials(page, ' Mona@Example.COM ');
    const code = await waitForCode(page, server, 'mona@example.com');
    await getCodeField(page).fill(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
    await expect(page.getByText('Your stocks are saved to your account')).toBeVisible();
    await expect(page.getByText('mona@example.com')).toBeVisible();
  });

  test('sign-up shows an accessible error for each invalid field', async ({ page }) => {
    await page.goto('/sign-up');
    await submitCredentials(page, 'mona@example', 'short');
    await expect(page.getByRole('alert')).toHaveText([/full e-mail address/, /at least 12 characters/]);
    await expectNoSeriousAxeViolation(page);
  });

  test('sign-up links to the privacy notice', async ({ page }) => {
    await page.goto('/sign-up');
    await page.getByRole('button', { name: 'Privacy and legal notice' }).click();
    await expect(page.getByRole('heading', { name: 'Privacy and legal notice' })).toBeVisible();
    await expectNoSeriousAxeViolation(page);
  });

  test('an expired code is replaced by a resend', async ({ page, server }) => {
    const { email } = await createUser(server);
    await page.goto('/sign-in');
    await submitCredentials(page, email);
    const expiredCode = await waitForCode(page, server, email);
    server.setTime('2026-06-18T12:11:00+03:00');
    await page.clock.setSystemTime(Date.now() + 60_000);
    await getCodeField(page).fill(expiredCode);
    await expect(page.getByRole('alert')).toContainText('no longer works');

    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(getCodeField(page)).toBeEmpty();
    await getCodeField(page).fill(server.mailbox.getLatestCode(email));
    await expect(page.getByText('You are signed in')).toBeVisible();
  });

  test.describe('when the app restarts before the code is entered', () => {
    let user, code;
    test.beforeEach(async ({ page, server }) => {
      user = await createUser(server);
      await page.goto('/sign-in');
      await submitCredentials(page, user.email);
      code = await waitForCode(page, server, user.email);
      await page.goto('/');
    });

    test('the code still signs in', async ({ page }) => {
      await getCodeField(page).fill(code);
      await expect(page.getByText('You are signed in')).toBeVisible();
    });

    test('a resend asks only for the password', async ({ page }) => {
      await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
      await expect(page.getByLabel('E-mail address')).toHaveValue(user.email);
    });
  });

  test('a reset sets the new password', async ({ page, server }) => {
    const { email } = await createUser(server);
    await page.goto('/sign-in');
    await page.getByRole('button', { name: 'Forgot your password?' }).click();
    await completeSignIn(page, server, email, NEW_PASSWORD);
    const response = await requestCode(server, 'startSignIn', { email, password: NEW_PASSWORD });
    expect(response.errors).toBeUndefined();
  });

  test("a refused sign-in keeps the guest's stocks", async ({ context, page, server }) => {
    await seedGuestStocks(context, [COMPANY_IDS.JUFO]);
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await submitCredentials(page, (await createUser(server)).email, NEW_PASSWORD);
    await expect(page.getByRole('alert')).toContainText('does not match');

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('You follow 1 stock')).toBeVisible();
  });

  test('an unanswered sign-in offers a retry', async ({ page, server }) => {
    await interceptOperation(page, 'StartSignIn', (route) => route.abort('timedout'));
    await page.goto('/sign-in');
    await submitCredentials(page, (await createUser(server)).email);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(getCodeField(page)).toBeVisible();
  });

  test("signing in merges the guest's stocks", async ({ context, page, server }) => {
    const user = await createUser(server);
    await addAccountStocks(user, [COMPANY_IDS.COMI]);
    await seedGuestStocks(context, [COMPANY_IDS.JUFO]);
    await page.goto('/sign-in');
    await completeSignIn(page, server, user.email);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByText('You follow 2 stocks')).toBeVisible();
    expect(await fetchAccountStocks(user)).toEqual([COMPANY_IDS.COMI, COMPANY_IDS.JUFO]);
  });

  test('signing in names the stocks that the limit cuts', async ({ context, page, server }) => {
    const user = await createUser(server);
    await addAccountStocks(user, await listCompanyIdsExcept(server, COMPANY_IDS.JUFO, 100));
    await seedGuestStocks(context, [COMPANY_IDS.JUFO]);
    await page.goto('/sign-in');
    await completeSignIn(page, server, user.email);
    await expect(page.getByRole('dialog')).toContainText(/1 stock was not added.*JUFO/);
  });
});
