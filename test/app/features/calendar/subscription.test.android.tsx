import { savedCalendar } from '@egx/app/components/calendar/calendar-query';
import { CalendarSync } from '@egx/app/features/calendar/calendar-sync';
import { SubscriptionSheet } from '@egx/app/features/calendar/subscription-sheet';
import { addWatchItem } from '@egx/app/stores/watchlist-store';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCalendarEntry, deviceCalendar } from '../../support/calendar';
import { calendarState, resetCalendarState } from '../../support/calendar-module';
import { renderInApp } from '../../support/render';

function createEntry(id, companyId, overrides = {}) {
  const companies = [{ __typename: 'Company', id: companyId, symbol: `${companyId}.CA` }];
  return createCalendarEntry({ id, titleEn: id, companies, ...overrides });
}

const ENTRIES = [
  createEntry('followed', 'ETEL'),
  createEntry('cancelled', 'ETEL', { status: 'cancelled' }),
  createEntry('past', 'ETEL', { date: '2020-01-19' }),
  createEntry('other', 'COMI'),
];

const shareText = jest.fn();
const listEventTitles = () => calendarState.events.map(({ title }) => title);
const toggleAutomaticDates = () => act(async () => fireEvent.press(screen.getByRole('switch')));
const followOtherStock = () => act(async () => addWatchItem('COMI'));

beforeEach(async () => {
  resetCalendarState();
  addWatchItem('ETEL');
  renderInApp(
    <>
      <SubscriptionSheet isOpen onClose={jest.fn()} />
      <CalendarSync />
    </>,
    {
      services: { deviceCalendar, sharing: { shareText } },
      handleRequest: () => ({ calendarEntries: ENTRIES, holidays: [], companies: [] }),
    },
  );
  await waitFor(() => expect(savedCalendar.store.getState().data).toBeDefined());
});

it("offers the link to share in place of Google Calendar's subscription link", () => {
  fireEvent.press(screen.getByRole('button', { name: 'Share the link' }));
  expect(shareText).toHaveBeenCalledWith('http://127.0.0.1/calendar.ics?lang=en');
  expect(screen.queryByRole('button', { name: 'Google Calendar' })).toBeNull();
});

it('explains a refused permission, and stays off', async () => {
  calendarState.isGranted = false;
  await toggleAutomaticDates();
  expect(screen.getByText('Calendar access is off, so nothing was added')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

describe('with automatic dates on', () => {
  beforeEach(async () => {
    await toggleAutomaticDates();
    await waitFor(() => expect(calendarState.events).not.toEqual([]));
  });

  it("adds the followed stocks' scheduled dates to the Google calendar", () => {
    expect(calendarState.events).toMatchObject([{ title: 'followed', calendarId: 'google' }]);
  });

  it('adds the dates of a stock that is followed later', async () => {
    await followOtherStock();
    expect(listEventTitles()).toEqual(['followed', 'other']);
  });

  it('does not restore an event that the user deleted', async () => {
    calendarState.events = [];
    await followOtherStock();
    expect(listEventTitles()).toEqual(['other']);
  });

  it('adds nothing after it is turned off', async () => {
    await toggleAutomaticDates();
    await followOtherStock();
    expect(listEventTitles()).toEqual(['followed']);
  });

  it('turns off when the permission is withdrawn', async () => {
    calendarState.isGranted = false;
    await followOtherStock();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
