import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { COMPANY_IDS, createItem, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME }, expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

test.beforeEach(async ({ context, page, server }) => {
  await server.ingestRecords({ items: [createItem('JUFO'), createItem('COMI')] });
  await skipOnboarding(context, 'en');
  await page.goto('/');
  await page.getByRole('button', { name: 'Search' }).click();
});

test('unfinished Arabic words find an event', async ({ page }) => {
  await page.getByRole('searchbox').fill('جهينه توز');
  await expect(getEventCards(page)).toHaveText([/JUFO/]);
  await expectNoSeriousAxeViolation(page);
});

test('a matching stock leads to its page', async ({ page }) => {
  await page.getByRole('searchbox').fill('jufo');
  await page.getByRole('button', { name: /^Juhayna/ }).click();
  await expect(page).toHaveURL(`/stock/${COMPANY_IDS.JUFO}`);
});

test('a search without a match says so', async ({ page }) => {
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matching events')).toBeVisible();
});

test('a failed search loads on retry', async ({ page }) => {
  await page.route('**/graphql', (route) => route.abort('internetdisconnected'));
  await page.getByRole('searchbox').fill('dividend');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  // The probe stays blocked, so that only the button can reload the search.
  await page.route('**/graphql', (route) =>
    route.request().postData()?.includes('SearchEvents') ? route.continue() : route.fallback(),
  );
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getEventCards(page)).toHaveCount(2);
});
