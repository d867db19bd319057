import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, createQuote, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME }, viewport: { width: 320, height: 568 } });

test("axe finds nothing serious on a guest's screens", async ({ page, server }) => {
  await server.ingestRecords({ items: [createItem('ABUK')], quotes: [createQuote('ABUK', '11:00', 50)] });
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'العربية' })).toBeChecked();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', { name: 'متابعة' }).click();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', { name: 'فهمت' }).click();
  await page.getByRole('checkbox', { name: 'ABUK' }).click();
  await page.getByRole('switch').click();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', { name: 'ابدأ بسهم واحد' }).click();
  await expect(getEventCards(page)).toBeVisible();
  await expectNoSeriousAxeViolation(page);

  await getEventCards(page).click();
  await expect(page.getByText('لماذا يهمك؟')).toBeVisible();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('tab', { name: 'الإعدادات' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});
