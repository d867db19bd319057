import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { createItem, createQuote, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context, server }) => {
  await skipOnboarding(context, 'en');
  await server.ingestRecords({ items: [createItem('JUFO')] });
});

async function openTopEvent(page) {
  await page.goto('/');
  await getEventCards(page).first().click();
}

test('acceptance 8: the price is the latest one at least 15 minutes old, with its label', async ({
  page,
  server,
}) => {
  await server.ingestRecords({
    quotes: [
      createQuote('JUFO', '11:30', 30.1),
      createQuote('JUFO', '11:45', 31.15),
      createQuote('JUFO', '12:00', 32.2),
    ],
  });
  await openTopEvent(page);

  await expect(page.getByText('EGP 31.15', { exact: true })).toBeVisible();
  await expect(page.getByText(/Delayed 15 min.*11:45\sAM/)).toBeVisible();
  await expect(page.getByText('32.20')).toHaveCount(0);
});

test('the detail explains the event, its importance and its source', async ({ page }) => {
  await openTopEvent(page);
  await expect(page.getByRole('heading', { name: 'Why it matters' })).toBeVisible();
  await expect(page.getByText('Cash dividend (3)')).toBeVisible();
  await expect(page.getByRole('link')).toContainText('Board proposes cash dividend 0.50 EGP');
  await expect(page.getByText('not investment advice')).toBeVisible();
});

test('following a stock from the detail marks its card in the feed', async ({ page }) => {
  await openTopEvent(page);
  await page.getByRole('button', { name: 'Follow JUFO' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getEventCards(page).getByLabel('In your stocks')).toBeVisible();
});

test('a thread leads from a suspension to its resumption', async ({ page, server }) => {
  await server.ingestRecords({
    items: [
      createItem('ABCD', '10:00', { title: 'Suspension of Trading on Example Mills' }),
      createItem('ABCD', '11:00', { title: 'Resume of Trading on Example Mills' }),
    ],
  });
  await openTopEvent(page);
  await expect(page.getByText('Trading suspension (4)')).toBeVisible();

  await page.getByRole('button', { name: /resum/i }).click();
  await expect(page.getByText('Trading resumption (3)')).toBeVisible();
});

test('a link to an unknown event leads back to the feed', async ({ page }) => {
  await page.goto('/event/unknown');
  await expect(page.getByText('This event is not available')).toBeVisible();
  await page.getByRole('button', { name: 'Go to the feed' }).click();
  await expect(getEventCards(page)).toHaveCount(1);
});
