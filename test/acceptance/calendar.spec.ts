import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import {
  CALENDAR_TIME,
  createAssemblyCall,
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
  await expect(page.getByRole('status')).toHaveText('Added to your calendar');
}

test('acceptance 9: a denied permission shows an explanation with a Settings link and writes nothing', async ({
  page,
}) => {
  await tapAddToCalendar(page, 'denied');

  await expect(page.getByRole('alert')).toHaveText('Calendar access is off, so nothing was added');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(await readDeviceEvents(page)).toEqual([]);
  await expectNoSeriousAxeViolation(page);
});

test('acceptance 10: a dividend cut-off that is added twice gives one calendar event', async ({ page }) => {
  await addToGoogleCalendar(page);
  await getButton(page, 'Add to calendar').dblclick();

  await expect(page.getByRole('status')).toHaveText('Already in your calendar');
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
