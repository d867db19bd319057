import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/gestures';
import { createItem, createQuote, SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(({ server }) =>
  server.ingestRecords({
    items: [createItem('COMI')],
    quotes: [
      { ...createQuote('COMI', '11:45', 64), asOf: '2026-06-01T14:30:00+03:00' },
      createQuote('COMI', '10:00', 82),
      createQuote('COMI', '11:45', 80),
      createQuote('COMI', '11:59', 99),
    ],
  }),
);

async function openRoute(page, route, language) {
  await skipOnboarding(page.context(), language);
  await page.goto(route);
}

for (const { language, markerName, chartName } of [
  { language: 'en', markerName: /^Dividend: /, chartName: 'Price chart' },
  { language: 'ar', markerName: /^توزيعات: /, chartName: 'رسم بياني' },
]) {
  test(`a drag reads the chart's oldest price, and a marker leads to its event (${language})`, async ({
    page,
  }) => {
    await openRoute(page, '/stock/COMI', language);
    const touch = await startTouch(page.getByRole('img', { name: chartName }));
    await touch.moveBy({ x: -130 });
    await expect(page.getByText(/^(EGP )?64\.00/)).toBeVisible();
    await touch.endTouch();

    const marker = page.getByRole('button', { name: markerName });
    await marker.click();
    expect((await marker.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
    await expectNoSeriousAxeViolation(page);
    await getEventCards(page).first().click();
    await expect(page).toHaveURL(/\/event\//);
  });
}
