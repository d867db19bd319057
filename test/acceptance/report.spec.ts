import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { ingestItem } from '../support/review';
import { signInContext } from './support/account';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(({ context }) => skipOnboarding(context, 'en'));

async function openReportSheet(page, server) {
  await page.goto(`/event/${await ingestItem(server)}`);
  await page.getByRole('button', { name: 'Report a problem' }).click();
}

test('a guest who reports a problem is invited to sign in', async ({ page, server }) => {
  await openReportSheet(page, server);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL('/sign-in');
});

test.describe('a signed-in user', () => {
  test.beforeEach(async ({ context, server }) => signInContext(context, await createUser(server)));

  async function fillReport(page, server) {
    await openReportSheet(page, server);
    await page.getByRole('radio', { name: 'Wrong information' }).click();
    await page.getByRole('textbox', { name: 'Details' }).fill('The amount looks low');
  }

  test('gets a sheet with no serious accessibility violation', async ({ page, server }) => {
    await fillReport(page, server);
    await expectNoSeriousAxeViolation(page);
  });

  test('sends a report with a note', async ({ page, server }) => {
    await fillReport(page, server);
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText('Your report has reached our editors')).toBeVisible();
    const reports = await server.db.selectFrom('reports').select(['reason', 'note']).execute();
    expect(reports).toEqual([{ reason: 'wrong', note: 'The amount looks low' }]);
  });

  test('keeps the note when sending fails', async ({ page, server }) => {
    await fillReport(page, server);
    await page.route('**/graphql', (route) =>
      route.fulfill({ json: { errors: [{ message: 'Internal server error' }] } }),
    );
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByRole('alert')).toContainText('The report was not sent');
    await expect(page.getByRole('textbox', { name: 'Details' })).toHaveValue('The amount looks low');
  });

  test('cannot open the Review queue', async ({ page }) => {
    await page.goto('/review');
    await expect(page.getByText('For editors only')).toBeVisible();
  });
});
