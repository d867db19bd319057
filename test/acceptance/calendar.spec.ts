import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { seedStores, skipOnboarding } from '../../dev/tooling/browser/storage-state';
import {
  CALENDAR_TIME,
  createAssemblyCall,
  createDividendCancellation,
  createDividendCorrection,
  createDividendFiling,
} from '../support/calendar';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ serverOptions: { time: CALENDAR_TIME } });

test.beforeEach(async ({ context, server }) => {
  await context.clock.install({ time: CALENDAR_TIME });
  await skipOnboarding(context, 'en');
  await server.ingestRecords({ items: [createDividendFiling('ETEL'), createAssemblyCall('COMI')] });
});

const getButton = (page, name) => page.getByRole('button', { name });
const getDividendCard = (page) => getButton(page, /^Telecom Egypt dividend cut-off/);
const getAssemblyCard = (page) => getButton(page, /ordinary general assembly 3:00 PM/);

function readDeviceEvents(page) {
  return page.evaluate(() => Object.values(JSON.parse(localStorage['dev-device-calendar']).events));
}

async function tapAddToCalendar(page, standInMode) {
  await page.goto(`/calendar?deviceCalendar=${standInMode}`);
  await getDividendCard(page).click();
  await getButton(page, 'Add to calendar').click();
}

async function addToGoogleCalendar(page) {
  await tapAddToCalendar(page, 'granted');
  await getButton(page, 'Google account calendar').click();
  await expect(page.getByText('Added to your calendar')).toBeVisible();
}

test('acceptance 9: a denied permission shows an explanation with a Settings link and writes nothing', async ({
  page,
}) => {
  await tapAddToCalendar(page, 'denied');

  await expect(page.getByRole('alert')).toHaveText('Calendar access is off, so nothing was added');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(await readDeviceEvents(page)).toEqual([]);
});

test('acceptance 10: a dividend cut-off that is added twice gives one calendar event', async ({ page }) => {
  await addToGoogleCalendar(page);
  await getButton(page, 'Add to calendar').dblclick();

  await expect(page.getByText('Already in your calendar')).toBeVisible();
  expect(await readDeviceEvents(page)).toMatchObject([
    { calendarId: 'google', date: '2027-01-19', time: null },
  ]);
});

test('a moved date is updated in the calendar when the app next starts on the feed', async ({
  page,
  server,
}) => {
  await addToGoogleCalendar(page);
  await server.ingestRecords({ items: [createDividendCorrection('ETEL')] });
  await page.goto('/');

  await expect.poll(() => readDeviceEvents(page)).toMatchObject([{ date: '2027-01-26' }]);
});

test('without the permission, the entry downloads as an .ics file', async ({ page }) => {
  await tapAddToCalendar(page, 'denied');
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Download an .ics file').click();

  const calendar = new ICAL.Component(
    ICAL.parse(await readFile(await (await downloadPromise).path(), 'utf8')),
  );
  expect(String(new ICAL.Event(calendar.getFirstSubcomponent('vevent')).startDate)).toBe('2027-01-19');
});

test('an entry links to its event, which offers to add it', async ({ page }) => {
  await page.goto('/calendar');
  await getDividendCard(page).click();
  await getButton(page, 'Read the announcement').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page.getByRole('main'), 'Add to calendar').click();

  await expect(page).toHaveURL(/\/event\//);
  await expect(getButton(page, 'Open in Google Calendar')).toBeVisible();
});

test('a chip narrows the list to its type', async ({ page }) => {
  await page.goto('/calendar');
  await page.getByRole('checkbox', { name: 'Assembly' }).click();

  await expect(getAssemblyCard(page)).toBeVisible();
  await expect(getDividendCard(page)).toBeHidden();
});

test('a filter with no result says so', async ({ page }) => {
  await page.goto('/calendar');
  await page.getByRole('checkbox', { name: 'IPO' }).click();

  await expect(page.getByText('No entries in this period')).toBeVisible();
});

test('a cancelled entry says so', async ({ page, server }) => {
  await server.ingestRecords({ items: [createDividendCancellation('ETEL')] });
  await page.goto('/calendar');

  await expect(getDividendCard(page)).toContainText('Cancelled');
});

test("an entry's sheet has no serious accessibility violation", async ({ page }) => {
  await page.goto('/calendar');
  await getDividendCard(page).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await expectNoSeriousAxeViolation(page);
});

test.describe('with a followed stock', () => {
  test.beforeEach(async ({ context, server }) => {
    const companyId = server.runtime.companies.getDirectory().findBySymbol('ETEL').id;
    await seedStores(context, {
      watchlist: { items: [{ companyId, isOwned: true, alertLevel: 'high', lastReadAt: CALENDAR_TIME }] },
    });
  });

  test('"My stocks only" hides other companies', async ({ page }) => {
    await page.goto('/calendar');
    await page.getByRole('switch', { name: 'My stocks only' }).click();

    await expect(getDividendCard(page)).toBeVisible();
    await expect(getAssemblyCard(page)).toBeHidden();
  });

  for (const route of ['/watchlist', '/stock/ETEL']) {
    test(`${route} lists only its upcoming dates`, async ({ page }) => {
      await page.goto(route);

      await expect(getButton(page, '19 Jan Dividend cut-off')).toContainText('EGP 1.90 a share');
      await expect(getButton(page, '26 Jan General assembly')).toBeHidden();
    });
  }

  test('the subscription link names the followed symbols', async ({ page, server }) => {
    await page.goto('/calendar');
    await getButton(page, 'Subscribe to the calendar').click();
    await page.getByRole('radio', { name: 'My stocks only' }).click();

    await expect(page.getByText(`${server.url}/calendar.ics?lang=en&symbols=ETEL.CA`)).toBeVisible();
  });
});
