import { addDays } from '@egx/rules/market-time';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

// A stand-in for expo-calendar's native module, after its Kotlin and Swift sources. The library's JavaScript is real.

const isIos = Platform.OS === 'ios';

export const GOOGLE_CALENDAR = {
  id: 'google',
  title: 'investor@example.com',
  allowsModifications: true,
  source: isIos ? { type: 'caldav', name: 'Gmail' } : { type: 'com.google', name: 'investor@example.com' },
};
export const LOCAL_CALENDAR = {
  id: 'local',
  title: 'Personal',
  allowsModifications: true,
  source: isIos ? { type: 'local', name: 'Default' } : { type: 'LOCAL', name: 'Phone', isLocalAccount: true },
};

export const calendarState = { isGranted: true, calendars: [], events: [] };

export function resetCalendarState() {
  Object.assign(calendarState, { isGranted: true, calendars: [LOCAL_CALENDAR, GOOGLE_CALENDAR], events: [] });
}

/** Returns the first and the last day on which the platform shows an all-day event, in the default time zone. */
export function getDisplayedDays({ startDate, endDate }) {
  const [firstDay, endDay] = [startDate, endDate].map((date) =>
    DateTime.fromISO(date, isIos ? {} : { zone: 'utc' }).toISODate(),
  );
  return [firstDay, isIos ? endDay : addDays(endDay, -1)];
}

let lastId = 0;

class ExpoCalendarEvent {
  async update(details) {
    Object.assign(
      calendarState.events.find(({ id }) => id === this.id),
      details,
    );
  }
}

class ExpoCalendar {
  async createEvent(details) {
    const event = { ...details, id: String(++lastId), calendarId: this.id };
    calendarState.events.push(event);
    return wrapEvent(event);
  }
}

const wrapEvent = (event) => Object.assign(new ExpoCalendarEvent(), event);
const wrapCalendar = (calendar) => Object.assign(new ExpoCalendar(), calendar);
const getPermissions = async () => ({ granted: calendarState.isGranted });

export const calendarModule = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: getPermissions,
  requestCalendarPermissions: getPermissions,
  getCalendars: async () => calendarState.calendars.map(wrapCalendar),
  getCalendarById: async (calendarId) =>
    wrapCalendar(calendarState.calendars.find(({ id }) => id === calendarId)),

  async createCalendar(details) {
    const calendar = { ...details, id: String(++lastId), allowsModifications: true };
    calendarState.calendars.push(calendar);
    return wrapCalendar(calendar);
  },

  async getEventById(eventId) {
    if (isIos) throw new Error(`Event with id ${eventId} could not be found`);
    const event = calendarState.events.find(({ id }) => id === eventId);
    return event ? wrapEvent(event) : null;
  },

  listEvents: async (calendarIds, start, end) =>
    calendarState.events
      .filter(
        (event) => calendarIds.includes(event.calendarId) && event.endDate >= start && event.startDate <= end,
      )
      .map(wrapEvent),
};

globalThis.expo.modules.CalendarNext = calendarModule;

// jest-expo reports Expo Go, in which expo-calendar does not load its native module.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
