import {
  addEntry,
  selectCalendar,
  syncAddedEvents,
  useAddedEvents,
} from '@egx/app/components/calendar/added-events';
import { openEntrySheet } from '@egx/app/components/calendar/sheet-store';
import { CalendarSync } from '@egx/app/features/calendar/calendar-sync';
import { EntrySheetHost } from '@egx/app/features/calendar/entry-sheet';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createCalendarEntry, deviceCalendar } from '../../support/calendar';
import {
  calendarModule,
  calendarState,
  LOCAL_CALENDAR,
  resetCalendarState,
} from '../../support/calendar-module';
import { renderInApp } from '../../support/render';

const ENTRY = createCalendarEntry();
const MOVED_ENTRY = createCalendarEntry({ sequence: 1, date: '2099-06-01' });

beforeEach(() => {
  resetCalendarState();
  useAddedEvents.setState(useAddedEvents.getInitialState());
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the entry sheet', () => {
  beforeEach(() => {
    openEntrySheet(ENTRY);
    renderInApp(<EntrySheetHost />, { services: { deviceCalendar } });
  });

  test('acceptance 9: a denied permission shows an explanation with a Settings link and writes nothing', async () => {
    calendarState.isGranted = false;
    await pressButton('Add to calendar');
    await pressButton('Open Settings');

    expect(screen.getByText('Calendar access is off, so nothing was added')).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(calendarState.events).toEqual([]);
  });

  test('acceptance 10: a dividend cut-off that is added twice gives one calendar event', async () => {
    await pressButton('Add to calendar');
    await pressButton(/Google account calendar/);
    await screen.findByText('Added to your calendar');
    await pressButton('Add to calendar');
    await screen.findByText('Already in your calendar');

    expect(calendarState.events).toMatchObject([{ calendarId: 'google', title: ENTRY.titleEn }]);
  });

  test('a phone without a Google account gets the Google Calendar link', async () => {
    calendarState.calendars = [LOCAL_CALENDAR];
    Linking.openURL.mockResolvedValueOnce(true);
    await pressButton('Add to calendar');
    await pressButton('Open in Google Calendar');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('dates=20990119%2F20990120'));
  });

  test('a failed write is shown', async () => {
    jest
      .spyOn(calendarModule.ExpoCalendar.prototype, 'createEvent')
      .mockRejectedValueOnce(new Error('Not saved'));
    await pressButton('Add to calendar');
    await pressButton(/Device calendar/);

    expect(await screen.findByText('The date could not be saved to your calendar')).toBeOnTheScreen();
  });
});

describe('with a chosen calendar', () => {
  const addToCalendar = (entry) => addEntry(deviceCalendar, entry, 'en');

  beforeEach(() => selectCalendar({ id: 'google' }));

  test('a double tap gives one event', async () => {
    await Promise.all([addToCalendar(ENTRY), addToCalendar(ENTRY)]);
    expect(calendarState.events).toHaveLength(1);
  });

  test('an event that the user deleted can be added again', async () => {
    await addToCalendar(ENTRY);
    calendarState.events = [];
    await addToCalendar(ENTRY);
    expect(calendarState.events).toHaveLength(1);
  });

  test('the choice is offered again when the calendar is gone', async () => {
    calendarState.calendars = [LOCAL_CALENDAR];
    expect(await addToCalendar(ENTRY)).toMatchObject({ outcome: 'needs_choice' });
  });

  test('a moved date is updated in place without the sheet', async () => {
    await addToCalendar(ENTRY);
    const [{ id }] = calendarState.events;
    renderInApp(<CalendarSync />, {
      services: { deviceCalendar },
      handleRequest: () => ({ calendarEntries: [MOVED_ENTRY], holidays: [] }),
    });

    // An all-day event starts at local noon on iOS, and at UTC midnight on Android.
    const startTime = Platform.select({ ios: 'T12:00', android: 'T00:00Z' });
    const startDate = new Date(MOVED_ENTRY.date + startTime).toISOString();
    await waitFor(() => expect(calendarState.events).toMatchObject([{ id, startDate }]));
  });

  test('a cancellation is written to the title', async () => {
    await addToCalendar(ENTRY);
    await syncAddedEvents(
      deviceCalendar,
      [{ ...ENTRY, sequence: 1, status: 'cancelled' }],
      'en',
      '2099-01-10',
    );
    expect(calendarState.events).toMatchObject([{ title: `Cancelled: ${ENTRY.titleEn}` }]);
  });

  describe('an entry that left the calendar', () => {
    const SURVIVOR = createCalendarEntry({ id: 'entry-2', titleEn: 'Surviving cut-off' });

    function renderSync(successor) {
      const calendarSuccessors = [{ __typename: 'CalendarSuccessor', formerId: ENTRY.id, entry: successor }];
      renderInApp(<CalendarSync />, {
        services: { deviceCalendar },
        handleRequest: ({ operationName }) =>
          operationName === 'Calendar'
            ? { calendarEntries: [SURVIVOR], holidays: [] }
            : { calendarSuccessors },
      });
    }

    function expectTitles(titles) {
      return waitFor(() => expect(calendarState.events.map(({ title }) => title)).toEqual(titles));
    }

    beforeEach(() => addToCalendar(ENTRY));

    test('is marked as withdrawn until it returns', async () => {
      renderSync(null);
      await expectTitles([`Withdrawn: ${ENTRY.titleEn}`]);
      await syncAddedEvents(deviceCalendar, [ENTRY], 'en', '2099-01-10');
      await expectTitles([ENTRY.titleEn]);
    });

    test('follows its successor', async () => {
      renderSync(SURVIVOR);
      await expectTitles([SURVIVOR.titleEn]);
      expect(await addToCalendar(SURVIVOR)).toEqual({ outcome: 'unchanged' });
    });

    test('is marked as withdrawn when its successor was added too', async () => {
      await addToCalendar(SURVIVOR);
      renderSync(SURVIVOR);
      await expectTitles([`Withdrawn: ${ENTRY.titleEn}`, SURVIVOR.titleEn]);
    });
  });

  test('an outdated cached entry does not move the event back', async () => {
    await addToCalendar(MOVED_ENTRY);
    expect(await addToCalendar(ENTRY)).toEqual({ outcome: 'unchanged' });
  });

  test('an unrelated event with the stored id is not overwritten', async () => {
    await addToCalendar(ENTRY);
    Object.assign(calendarState.events[0], { title: 'Dentist', notes: null });
    await addToCalendar(MOVED_ENTRY);
    expect(calendarState.events).toMatchObject([{ title: 'Dentist' }, { title: ENTRY.titleEn }]);
  });
});

test('an entry with a status that this release does not know cannot be added', async () => {
  openEntrySheet(createCalendarEntry({ status: 'tentative' }));
  renderInApp(<EntrySheetHost />, { services: { deviceCalendar } });
  expect(await screen.findByText('Date not confirmed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
});
