import { AxeBuilder } from '@axe-core/playwright';
import { createUser, fetchViewer, getErrorCode } from '../support/accounts';
import { expect, test } from './support/fixtures';

test('the web page deletes an account with a mailed code', async ({ page, server }) => {
  const { email, accessToken } = await createUser(server);
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('البريد الإلكتروني').fill(email);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  await expect(page.getByLabel('الرمز')).toBeVisible();
  await page.getByLabel('الرمز').fill(server.mailbox.getLatestCode(email));
  await page.getByRole('button', { name: 'احذف حسابي نهائيًا' }).click();

  await expect(page.getByRole('status')).toContainText('حذفنا حسابك');
  expect(getErrorCode(await fetchViewer(server, accessToken))).toBe('UNAUTHENTICATED');
});

test('the web pages pass axe in light and dark mode', async ({ page, server }) => {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const path of ['/privacy', '/delete-account?lang=en']) {
      await page.goto(server.url + path);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  }
});
