import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test('unfinished Arabic words find an event', async ({ context, page, server }) => {
  await server.ingestRecords({ items: [createItem('JUFO'), createItem('COMI')] });
  await skipOnboarding(context, 'en');
  await page.goto('/');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('جهينه توز');
  await expect(getEventCards(page)).toHaveText([/JUFO/]);
  await expectNoSeriousAxeViolation(page);
});
