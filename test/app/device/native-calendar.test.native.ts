import { Settings } from 'luxon';
import { deviceCalendar } from '../support/calendar';
import {
  calendarState,
  getDisplayedDays,
  LOCAL_CALENDAR,
  resetCalendarState,
} from '../support/calendar-module';

/** An ordinary day, then the days on which the clocks change in Cairo and in New York. */
const DAYS = ['2027-01-19', '2027-04-30', '2027-10-28', '2027-10-29', '2027-03-14', '2027-11-07'];

beforeEach(resetCalendarState);
afterEach(() => {
  Settings.defaultZone = 'system';
});

async function createEvent(schedule) {
  await deviceCalendar.createEvent('local', {
    title: 'Title',
    notes: '',
    endDate: schedule.date,
    time: null,
    ...schedule,
  });
  return calendarState.events[0];
}

describe.each(['Africa/Cairo', 'Asia/Riyadh', 'America/New_York'])('on a phone in %s', (timeZone) => {
  beforeEach(() => {
    Settings.defaultZone = timeZone;
  });

  test.each(DAYS)('an all-day entry covers only %s', async (date) => {
    const event = await createEvent({ date });
    expect([event.allDay, ...getDisplayedDays(event)]).toEqual([true, date, date]);
  });

  test('a period across a clock change includes its last day', async () => {
    const event = await createEvent({ date: '2027-04-27', endDate: '2027-05-02' });
    expect(getDisplayedDays(event)).toEqual(['2027-04-27', '2027-05-02']);
  });

  test('a timed entry starts at its Cairo time', async () => {
    expect(await createEvent({ date: '2027-04-30', time: '15:00' })).toMatchObject({
      allDay: false,
      startDate: '2027-04-30T12:00:00.000Z',
    });
  });
});

test('lists the writable calendars and recognises the Google one', async () => {
  calendarState.calendars.push({ ...LOCAL_CALENDAR, id: 'holidays', allowsModifications: false });
  expect(await deviceCalendar.listCalendars()).toMatchObject([
    { id: 'local', isGoogle: false },
    { id: 'google', isGoogle: true },
  ]);
});
