import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(({ server }) => server.ingestRecords({ items: [createItem('JUFO')] }));

test('acceptance 1: Arabic is right-to-left, and the notice comes before the feed', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('main')).toHaveCSS('direction', 'ltr');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: 'متابعة' }).click();

  await page.reload();
  await expect(page.getByText('الأسعار متأخرة 15 دقيقة')).toBeVisible();
  await expect(getEventCards(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'فهمت' }).click();
  await page.getByRole('button', { name: 'أختار لاحقًا' }).click();
  await expect(getEventCards(page)).toHaveCount(1);
  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});
