import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME }, permissions: ['clipboard-read', 'clipboard-write'] });

test('a shared link opens an accessible page with the title and standing', async ({
  context,
  page,
  server,
}) => {
  await skipOnboarding(context, 'en');
  await server.ingestRecords({ items: [createItem('JUFO')] });
  await page.goto('/');
  await getEventCards(page).first().click();
  await page.getByRole('button', { name: 'Share this event' }).click();
  await expect(page.getByText('Copied with its link')).toBeVisible();

  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  await page.goto(lines.at(-1));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(lines[0]);
  await expect(page.getByText('Official filing')).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});
