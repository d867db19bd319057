import { getEntryInterval, type ExportedEntry } from '@egx/rules/calendar-export';
import { addDays, MARKET_TIME_ZONE, type IsoDate } from '@egx/rules/market-time';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { DateTime } from 'luxon';
import { Linking, Platform } from 'react-native';
import { BRAND_COLOR } from '../brand';
import type { DeviceCalendar, DeviceEvent, WritableCalendar } from './device-calendar';

const LOCAL_CALENDAR_NAME = 'EGX News';
/** A placeholder id for the app's own Android calendar, which is created with its first event. */
const LOCAL_CALENDAR_ID = 'app-local';
const IOS_SEARCH_RADIUS_DAYS = 31;

type EventDetails = Pick<ExpoCalendarEvent, 'title' | 'notes' | 'allDay' | 'startDate' | 'endDate'> & {
  timeZone?: string;
  endTimeZone?: string;
};

export function createNativeCalendar(): DeviceCalendar {
  return {
    // Full access, not write-only: iOS otherwise hides the calendars and the events that were added.
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    openPermissionSettings: () => Linking.openSettings(),
    listCalendars,
    createEvent,
    findEvent,
  };
}

async function listCalendars(): Promise<WritableCalendar[]> {
  const calendars = (await getCalendars(EntityTypes.EVENT))
    .filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false)
    .map(toWritableCalendar);
  // Many Android phones come with no calendar outside the Google account.
  if (Platform.OS === 'android' && calendars.every(({ isGoogle }) => isGoogle))
    calendars.push({ id: LOCAL_CALENDAR_ID, title: LOCAL_CALENDAR_NAME, accountName: null, isGoogle: false });
  return calendars;
}

function toWritableCalendar(calendar: ExpoCalendar): WritableCalendar {
  const { id, title, source } = calendar;
  const sourceType: string = source.type;
  return {
    id: isAppCalendar(calendar) ? LOCAL_CALENDAR_ID : id,
    title,
    accountName: source.isLocalAccount || sourceType === 'local' ? null : source.name,
    // iOS reports a Google account as a CalDAV source with the account's description as its name.
    isGoogle: sourceType === 'com.google' || (sourceType === 'caldav' && /gmail|google/i.test(source.name)),
  };
}

function isAppCalendar({ source }: ExpoCalendar): boolean {
  return source.isLocalAccount === true && source.name === LOCAL_CALENDAR_NAME;
}

async function getOrCreateAppCalendar(): Promise<ExpoCalendar> {
  const existingCalendar = (await getCalendars(EntityTypes.EVENT)).find(isAppCalendar);
  return (
    existingCalendar ??
    createCalendar({
      title: LOCAL_CALENDAR_NAME,
      name: LOCAL_CALENDAR_NAME,
      ownerAccount: LOCAL_CALENDAR_NAME,
      color: BRAND_COLOR,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME, type: 'LOCAL' },
    })
  );
}

async function createEvent(calendarId: string, entry: ExportedEntry): Promise<string> {
  const calendar = await (calendarId === LOCAL_CALENDAR_ID
    ? getOrCreateAppCalendar()
    : ExpoCalendar.get(calendarId));
  return (await calendar.createEvent(toEventDetails(entry))).id;
}

async function findEvent(eventId: string, savedEntry: ExportedEntry): Promise<DeviceEvent | null> {
  const event = await (Platform.OS === 'ios'
    ? findIosEvent(eventId, savedEntry.date)
    : findAndroidEvent(eventId));
  return event && { title: event.title, notes: event.notes, update: (entry) => updateEvent(event, entry) };
}

async function findAndroidEvent(eventId: string): Promise<ExpoCalendarEvent | null> {
  try {
    return await ExpoCalendarEvent.get(eventId);
  } catch (error) {
    // The native module returns null for a deleted event, and `get` then fails to set its prototype.
    if (error instanceof TypeError) return null;
    throw error;
  }
}

/** On iOS an event's `id` is EventKit's `calendarItemIdentifier`, but `get` looks up an `eventIdentifier`. */
async function findIosEvent(eventId: string, date: IsoDate): Promise<ExpoCalendarEvent | null> {
  const events = await listEvents(
    await getCalendars(EntityTypes.EVENT),
    toLocalNoon(addDays(date, -IOS_SEARCH_RADIUS_DAYS)),
    toLocalNoon(addDays(date, IOS_SEARCH_RADIUS_DAYS)),
  );
  return events.find(({ id }) => id === eventId) ?? null;
}

async function updateEvent(event: ExpoCalendarEvent, entry: ExportedEntry): Promise<void> {
  const details = toEventDetails(entry);
  // The iOS module assigns the dates before `allDay`, and an all-day event keeps no time of day.
  if (Platform.OS === 'ios' && event.allDay && !details.allDay) await event.update({ allDay: false });
  await event.update(details);
}

/** The dates are strings: an event from `listEvents` lacks the wrapper that serialises a `Date`. */
function toEventDetails(entry: ExportedEntry): EventDetails {
  const details = { title: entry.title, notes: entry.notes, allDay: entry.time === null };
  // EventKit takes the phone's local days of both dates, the last one included.
  if (details.allDay && Platform.OS === 'ios')
    return {
      ...details,
      startDate: toLocalNoon(entry.date).toISOString(),
      endDate: toLocalNoon(entry.endDate).toISOString(),
    };

  // Android requires an all-day event to run between UTC midnights, in the UTC zone.
  const timeZone = details.allDay ? 'UTC' : MARKET_TIME_ZONE;
  const { start, end } = getEntryInterval(entry);
  return {
    ...details,
    startDate: start.toJSDate().toISOString(),
    endDate: end.toJSDate().toISOString(),
    timeZone,
    endTimeZone: timeZone,
  };
}

/** Noon exists on every day; in Cairo, midnight does not on the day that summer time starts. */
function toLocalNoon(date: IsoDate): Date {
  return DateTime.fromISO(`${date}T12:00`).toJSDate();
}
