import { seedStores, skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { completeSignIn, getCodeField, submitCredentials, waitForCode } from './support/account';
import { fetchAccountStocks, toggleStock } from './support/account-watchlist';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';
import { COMPANY_IDS, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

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

test('sign-up names each invalid field, then accepts an unnormalised address and Arabic-Indic digits', async ({
  page,
  server,
}) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign up' }).click();
  await submitCredentials(page, 'mona@example', 'short');
  await expect(page.getByRole('alert')).toHaveText([/full e-mail address/, /at least 12 characters/]);
  await expectNoSeriousAxeViolation(page);

  await submitCredentials(page, ' Mona@Example.COM ');
  const code = await waitForCode(page, server, 'mona@example.com');
  await getCodeField(page).fill(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await expect(page.getByText('Your stocks are saved to your account')).toBeVisible();
  await expect(page.getByText('mona@example.com')).toBeVisible();
});
