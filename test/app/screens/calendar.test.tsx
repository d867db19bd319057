import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { serverData } from '../support/api';
import { API_URL, renderRoute, seedWatchlist } from '../support/app';
import { createCalendarEntry } from '../support/calendar';
import { calendarState } from '../support/calendar-module';
import { createCompany, createStockEvent } from '../support/records';

const dividend = createCalendarEntry({
  id: 'dividend',
  date: '2026-06-23',
  titleEn: 'Telecom Egypt dividend cut-off',
  summaryEn: 'EGP 1.90 a share',
  companies: [createCompany('ETEL')],
  eventId: 'announcement',
});
const assembly = createCalendarEntry({
  id: 'assembly',
  type: 'agm',
  date: '2026-06-25',
  time: '15:00',
  titleEn: 'CIB ordinary general assembly',
  companies: [createCompany('COMI')],
});

function queryEntryCard({ titleEn }) {
  return screen.queryByRole('button', { name: titleEn });
}

beforeEach(() => {
  serverData.calendarEntries = [dividend, assembly];
  seedWatchlist(['ETEL'], { isOwned: true });
});

it('a chip narrows the list to its type', async () => {
  await renderRoute('/calendar');
  await pressControl('checkbox', 'Assembly');
  expect(queryEntryCard(assembly)).toHaveTextContent(/3:00 PM/);
  expect(queryEntryCard(dividend)).toBeNull();
});

it('a filter with no result says so', async () => {
  await renderRoute('/calendar');
  await pressControl('checkbox', 'IPO');
  expect(screen.getByText('No entries in this period')).toBeOnTheScreen();
});

it('"My stocks only" hides other companies', async () => {
  await renderRoute('/calendar');
  await pressControl('switch', 'My stocks only');
  expect(queryEntryCard(dividend)).toBeOnTheScreen();
  expect(queryEntryCard(assembly)).toBeNull();
});

it('a cancelled entry says so', async () => {
  serverData.calendarEntries = [{ ...dividend, status: 'cancelled' }];
  await renderRoute('/calendar');
  expect(queryEntryCard(dividend)).toHaveTextContent(/Cancelled/);
});

it('an entry links to its event, which offers to add it', async () => {
  serverData.events = [createStockEvent('ETEL', { id: 'announcement', calendarEntries: [dividend] })];
  calendarState.isGranted = false;
  await renderRoute('/calendar');
  await pressButton(dividend.titleEn);
  await pressButton('Read the announcement');
  expect(screen).toHavePathname('/event/announcement');
  expect(screen.queryByText('Read the announcement')).toBeNull();

  await pressButton(/Add to calendar/);
  expect(await screen.findByRole('button', { name: 'Open in Google Calendar' })).toBeOnTheScreen();
});

it.each(['/watchlist', '/stock/ETEL'])('%s lists only its upcoming dates', async (path) => {
  await renderRoute(path);
  expect(screen.getByRole('button', { name: /Dividend cut-off/ })).toHaveTextContent(
    /23.*Jun.*EGP 1.90 a share/,
  );
  expect(screen.queryByText(/General assembly/i)).toBeNull();
});

it('the subscription link names the followed symbols', async () => {
  await renderRoute('/calendar');
  await pressButton('Subscribe to the calendar');
  await pressControl('radio', 'My stocks only');
  expect(
    screen.getByText(`${API_URL}/calendar.ics?lang=en&symbols=ETEL.CA`, { exact: false }),
  ).toBeOnTheScreen();
});
