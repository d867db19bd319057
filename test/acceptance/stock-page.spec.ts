import { range } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { signInContext } from './support/account';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/gestures';
import { createItem, createQuote, SERVER_TIME } from './support/records';
import { seedWatchlist } from './support/stocks';

const ROUTINE_TITLE = 'Disclosure Form for the BoD and the Shareholders Structure';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(({ server }) =>
  server.ingestRecords({
    items: [createItem('COMI'), createItem('COMI', '09:30', { title: ROUTINE_TITLE })],
    quotes: [
      { ...createQuote('COMI', '11:45', 64), asOf: '2026-06-01T14:30:00+03:00' },
      createQuote('COMI', '10:00', 82),
      createQuote('COMI', '11:45', 80),
      createQuote('COMI', '11:59', 99),
    ],
  }),
);

async function openRoute(page, route, language = 'en') {
  await skipOnboarding(page.context(), language);
  await page.goto(route);
}

test("an event's affected stock opens its page", async ({ page }) => {
  await openRoute(page, '/');
  await getEventCards(page).click();
  await page.getByRole('button', { name: /EGP 80\.00.*Market closed/ }).click();
  await expect(page.getByRole('heading', { name: 'COMI' })).toBeVisible();
});

test('a link with an unknown symbol says so', async ({ page }) => {
  await openRoute(page, '/stock/NONE');
  await expect(page.getByText('This stock was not found')).toBeVisible();
});

test('each chart range has a text alternative that ends at the delayed price', async ({ page }) => {
  await openRoute(page, '/stock/comi');
  const chart = page.getByRole('img', { name: 'Price chart' });
  await expect(chart).toHaveAccessibleName(/from EGP 64\.00 .* to EGP 80\.00/);
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await expect(chart).toHaveAccessibleName(/from EGP 82\.00 .* to EGP 80\.00/);
});

for (const { language, markerName, chartName } of [
  { language: 'en', markerName: /^Dividend: /, chartName: 'Price chart' },
  { language: 'ar', markerName: /^توزيعات: /, chartName: 'رسم بياني' },
]) {
  test(`a chart marker leads to its event (${language})`, async ({ page }) => {
    await openRoute(page, '/stock/COMI', language);
    const marker = page.getByRole('button', { name: markerName });
    await marker.click();
    expect((await marker.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
    await expectNoSeriousAxeViolation(page);
    await getEventCards(page).first().click();
    await expect(page).toHaveURL(/\/event\//);
  });

  test(`dragging to the left of the chart reads its oldest price (${language})`, async ({ page }) => {
    await openRoute(page, '/stock/COMI', language);
    const touch = await startTouch(page.getByRole('img', { name: chartName }));
    await touch.moveBy({ x: -130 });
    await expect(page.getByText(/^(EGP )?64\.00/)).toBeVisible();
  });
}

test('the events include routine ones, and filter by kind', async ({ page }) => {
  await openRoute(page, '/stock/COMI');
  await page.getByRole('radio', { name: 'News' }).scrollIntoViewIfNeeded();
  await expect(getEventCards(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Filings' }).click();
  await expect(getEventCards(page)).toHaveText([/Routine/]);
  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(page.getByText('No events of this kind yet')).toBeVisible();
});

test('scrolling loads older events', async ({ page, server }) => {
  const items = range(10, 31).map((day) =>
    createItem('COMI', '09:00', {
      title: ROUTINE_TITLE,
      publishedAt: `2026-05-${day}T09:00:00+03:00`,
      url: `https://exchange.example/${day}`,
    }),
  );
  await server.ingestRecords({ items });
  await openRoute(page, '/stock/COMI');
  await page.getByRole('radio', { name: 'Day', exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('· 10 May').count()).toBe(1);
  }).toPass();
});

test('a guest who enters a share count in Arabic digits gets the personal line', async ({ page }) => {
  await openRoute(page, '/stock/COMI', 'ar');
  await page.getByRole('button', { name: 'تابع هذا السهم' }).click();
  await page.getByRole('switch', { name: 'أملك هذا السهم' }).click();
  await page.getByRole('button', { name: 'عدد الأسهم' }).click();
  await page.getByRole('textbox', { name: 'عدد الأسهم' }).fill('٥٠٠');
  await page.getByRole('button', { name: 'حفظ' }).click();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(getEventCards(page)).toHaveText([
    /تملك 500 سهم: نصيبك 250 جنيهًا قبل الضريبة، في حال الموافقة/,
  ]);
});

test('a share count with a fraction is refused', async ({ context, page, server }) => {
  await seedWatchlist(context, server, ['COMI'], { COMI: 500 });
  await openRoute(page, '/stock/COMI');
  await page.getByRole('button', { name: 'Number of shares' }).click();
  await page.getByRole('textbox', { name: 'Number of shares' }).fill('1.5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('Enter a whole number');
});

test('a guest is told that alerts need a sign-in', async ({ context, page, server }) => {
  await seedWatchlist(context, server, ['COMI']);
  await openRoute(page, '/stock/COMI');
  await page.getByRole('button', { name: 'Sign in to get alerts' }).click();
  await expect(page).toHaveURL('/sign-in');
});

test("a user's alert level reaches the server", async ({ context, page, server }) => {
  await signInContext(context, await createUser(server));
  await openRoute(page, '/stock/COMI');
  await page.getByRole('button', { name: 'Follow this stock' }).click();
  await page.getByRole('radio', { name: 'Off' }).click();
  await expect
    .poll(() => server.db.selectFrom('watchItems').select('alertLevel').execute())
    .toEqual([{ alertLevel: 'none' }]);
});

test("a rate decision names only the user's holdings in rate-sensitive sectors", async ({
  context,
  page,
  server,
}) => {
  const title = 'Central Bank of Egypt cuts interest rates by 100 basis points';
  await server.ingestRecords({
    items: [createItem('CBE', '10:00', { kind: 'news', symbol: undefined, title })],
  });
  await seedWatchlist(context, server, ['COMI', 'JUFO', 'TMGH'], { COMI: 1, JUFO: 1 });
  await openRoute(page, '/');
  await expect(page.getByText(/follows the rate: banks \(.COMI.\)$/)).toBeVisible();
});
