import { range } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(({ context }) => skipOnboarding(context, 'en'));

test('acceptance 3: two items about one dividend make one event with two sources', async ({
  page,
  server,
}) => {
  await server.ingestRecords({ items: [createItem('JUFO', '09:02')] });
  const article = {
    kind: 'news',
    sourceName: 'Nile Ledger',
    title: 'Juhayna board proposes a dividend of EGP 0.50 per share',
  };
  await server.ingestRecords({ items: [createItem('JUFO', '09:07', article)] });

  await page.goto('/');
  await expect(getEventCards(page)).toHaveText([/2 sources/]);
});

test('scrolling loads every page', async ({ page, server }) => {
  await server.ingestRecords({
    items: range(10, 55).map((minute) => createItem(`AB${minute}`, `09:${minute}`)),
  });
  await page.goto('/');
  await getEventCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('No older events')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await expect(getEventCards(page).filter({ hasText: 'AB10' })).toBeVisible();
});

test('the pill leads to a new event on a later page', async ({ page, server }) => {
  await server.ingestRecords({
    items: range(10, 42).map((minute) => createItem(`AB${minute}`, `09:${minute}`)),
  });
  const subscribed = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framesent', ({ payload }) => payload.includes('eventPublished')));
  await page.goto('/');
  await expect(getEventCards(page).first()).toBeVisible();
  await subscribed;

  await server.ingestRecords({ items: [createItem('COMI', '11:59', { title: 'AGM Invitation' })] });
  const pill = page.getByRole('button', { name: '1 new event' });
  await pill.click();
  await expect(
    getEventCards(page).filter({ hasText: 'COMI' }).getByText('New', { exact: true }),
  ).toBeInViewport();
  await expect(pill).toBeHidden();
});
