import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { ingestItem } from '../support/review';
import { signInContext } from './support/account';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';

test('a signed-in user sends a report with a note', async ({ context, page, server }) => {
  await skipOnboarding(context, 'en');
  await signInContext(context, await createUser(server));
  await page.goto(`/event/${await ingestItem(server)}`);
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Wrong information' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('The amount looks low');
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Your report has reached our editors')).toBeVisible();
  const reports = await server.db.selectFrom('reports').select(['reason', 'note']).execute();
  expect(reports).toEqual([{ reason: 'wrong', note: 'The amount looks low' }]);
});
