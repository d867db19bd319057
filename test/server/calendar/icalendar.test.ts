import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  CALENDAR_TIME,
  createDividendCorrection,
  createDividendFiling,
  saveEntry,
} from '../../support/calendar';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: CALENDAR_TIME });
  await server.ingestRecords({ items: [createDividendFiling('ETEL')] });
  await saveEntry(server, { type: 'rate_decision', date: '2027-02-18' });
});
afterAll(() => server.stop());

async function fetchEvents(path) {
  const response = await fetch(server.url + path);
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

async function saveAndFetchEvent(input) {
  const { current } = await saveEntry(server, input);
  return (await fetchEvents(`/calendar/${current.id}.ics?lang=en`))[0];
}

test('the feed of the whole market includes rate meetings', async () => {
  const summaries = (await fetchEvents('/calendar.ics?lang=en')).map(({ summary }) => summary);
  expect(summaries).toEqual(
    expect.arrayContaining(['Telecom Egypt dividend cut-off', 'Monetary Policy Committee meeting']),
  );
});

test('the feed of chosen symbols has only their entries, by default in Arabic', async () => {
  const events = await fetchEvents('/calendar.ics?symbols=etel,HRHO.CA');
  expect(events.map(({ summary }) => summary)).toEqual([
    'نهاية الحق في توزيع «المصرية للاتصالات»',
    'صرف توزيع «المصرية للاتصالات»',
  ]);
});

test('a moved entry keeps its UID and raises its SEQUENCE', async () => {
  await server.ingestRecords({ items: [createDividendFiling('COMI')] });
  const [cutOff, payment] = await fetchEvents('/calendar.ics?symbols=COMI');
  await server.ingestRecords({ items: [createDividendCorrection('COMI')] });
  const events = await fetchEvents('/calendar.ics?symbols=COMI');
  expect(events.map((event) => [event.uid, event.sequence, String(event.startDate)])).toEqual([
    [cutOff.uid, 1, '2027-01-26'],
    [payment.uid, 1, '2027-01-31'],
  ]);
});

test('a period is all-day, with an exclusive end, across the start of summer time', async () => {
  const event = await saveAndFetchEvent({
    type: 'ipo',
    companyId: 'FWRY',
    date: '2027-04-30',
    endDate: '2027-05-04',
  });
  expect([String(event.startDate), String(event.endDate)]).toEqual(['2027-04-30', '2027-05-05']);
});

test.each([
  ['2027-04-29', '2027-04-29T13:00:00Z'],
  ['2027-04-30', '2027-04-30T12:00:00Z'],
])('15:00 in Cairo on %s starts at %s', async (date, expectedStart) => {
  const event = await saveAndFetchEvent({ type: 'agm', companyId: 'SWDY', date, time: '15:00' });
  expect(String(event.startDate)).toBe(expectedStart);
});

test('a cancelled entry says so in its status and its title', async () => {
  const event = await saveAndFetchEvent({
    type: 'agm',
    companyId: 'TMGH',
    date: '2027-02-01',
    status: 'cancelled',
  });
  expect(event.component.getFirstPropertyValue('status')).toBe('CANCELLED');
  expect(event.summary).toMatch(/^Cancelled: /);
});

test('iCalendar syntax in an entry stays text', async () => {
  const titleEn = 'A, B; C \\n D';
  const detailsEn = `${'نص طويل '.repeat(30)}.\nEND:VEVENT\nBEGIN:VEVENT`;
  const event = await saveAndFetchEvent({ type: 'ipo', date: '2027-03-01', titleEn, detailsEn });
  expect([event.summary, event.description]).toEqual([titleEn, expect.stringContaining(detailsEn)]);
});

test('a feed skips an unknown symbol', async () => {
  const listIds = async (symbols) =>
    (await fetchEvents(`/calendar.ics?symbols=${symbols}`)).map(({ uid }) => uid);
  const expectedIds = await listIds('ETEL');
  expect(expectedIds).not.toEqual([]);
  expect(await listIds('NONE,ETEL')).toEqual(expectedIds);
});

test('a feed without entries has a component that shows nothing', async () => {
  const response = await fetch(`${server.url}/calendar.ics?symbols=NONE`);
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  expect(calendar.getAllSubcomponents().map(({ name }) => name)).toEqual(['vtimezone']);
});

test.each([
  ['/calendar.ics?lang=fr', 400],
  ['/calendar/1.ics', 400],
  ['/calendar/00000000-0000-4000-8000-000000000000.ics', 404],
])('%s is refused with status %i', async (path, expectedStatus) => {
  expect((await fetch(server.url + path)).status).toBe(expectedStatus);
});
