import { deviceCalendar } from '../support/calendar';
import { calendarState, GOOGLE_CALENDAR, resetCalendarState } from '../support/calendar-module';

const ENTRY = { title: 'Title', notes: '', date: '2027-04-30', endDate: '2027-04-30', time: null };

beforeEach(resetCalendarState);

test('an all-day event runs between UTC midnights in the UTC zone', async () => {
  await deviceCalendar.createEvent('local', ENTRY);
  expect(calendarState.events).toMatchObject([
    { startDate: '2027-04-30T00:00:00.000Z', endDate: '2027-05-01T00:00:00.000Z', timeZone: 'UTC' },
  ]);
});

test('a phone with only Google calendars gets one device calendar', async () => {
  calendarState.calendars = [GOOGLE_CALENDAR];
  const { id } = (await deviceCalendar.listCalendars()).find(({ isGoogle }) => !isGoogle);
  await deviceCalendar.createEvent(id, ENTRY);
  await deviceCalendar.createEvent(id, ENTRY);
  expect(calendarState.calendars).toMatchObject([GOOGLE_CALENDAR, { source: { isLocalAccount: true } }]);
});
