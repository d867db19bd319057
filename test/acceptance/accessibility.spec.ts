import { readdirSync } from 'node:fs';
import { resolveProjectPath } from '../../dev/tooling/paths';
import { signInWatcher } from './support/alerts';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, createQuote, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME }, viewport: { width: 320, height: 568 } });

test('axe finds nothing serious in onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'العربية' })).toBeChecked();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', { name: 'متابعة' }).click();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', { name: 'فهمت' }).click();
  await page.getByRole('checkbox', { name: 'ABUK' }).click();
  await page.getByRole('switch').click();
  await expectNoSeriousAxeViolation(page);
});

test.describe('in dark mode', () => {
  test.use({ colorScheme: 'dark' });

  test('axe finds nothing serious on any route', async ({ context, page, server }) => {
    test.slow();
    await server.ingestRecords({ items: [createItem('ABUK')], quotes: [createQuote('ABUK', '11:00', 50)] });
    const selectId = async (table) =>
      (await server.db.selectFrom(table).select('id').executeTakeFirstOrThrow()).id;
    const ids = {
      event: await selectId('events'),
      calendar: await selectId('calendarEntries'),
      stock: server.runtime.companies.getDirectory().findBySymbol('ABUK').id,
    };
    await signInWatcher(context, server, { role: 'editor', lang: 'ar' });

    for (const route of listRoutes()) {
      await test.step(route, async () => {
        await page.goto(route.replace(/(\w+)\/\[id]/, (_match, subject) => `${subject}/${ids[subject]}`));
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectNoSeriousAxeViolation(page);
      });
    }
  });
});

/** Reads the routes from expo-router's files, so that a new screen is checked too. */
function listRoutes() {
  return readdirSync(resolveProjectPath('app/routes'), { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => `/${filePath.replace('(tabs)/', '').replace(/(index)?\.tsx$/, '')}`);
}
