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
