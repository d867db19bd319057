import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(({ context }) => skipOnboarding(context, 'en'));

test('the language and direction change without a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCSS('direction', 'rtl');
});

test('the dark appearance survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 21, 20)');
});

test('routine items appear only with their setting', async ({ page, server }) => {
  const title = 'Disclosure Form Concerning the BoD & the Shareholders Structure';
  await server.ingestRecords({ items: [createItem('JUFO', '09:00', { title })] });
  await page.goto('/');
  await expect(page.getByText('No events here yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Show routine items' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(getEventCards(page)).toHaveCount(1);
});
