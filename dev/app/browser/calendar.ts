import type { DeviceCalendar, WritableCalendar } from '@egx/app/device/device-calendar';
import type { ExportedEntry } from '@egx/rules/calendar-export';

const STORAGE_KEY = 'dev-device-calendar';
const CALENDARS: WritableCalendar[] = [
  { id: 'device', title: 'Personal', accountName: null, isGoogle: false },
  { id: 'google', title: 'investor@example.com', accountName: 'investor@example.com', isGoogle: true },
];

interface StandInState {
  /** `denied` refuses the permission until the settings are opened. `no-google` has no Google account. */
  mode: string;
  events: Record<string, ExportedEntry & { calendarId: string }>;
}

function readState(): StandInState {
  return {
    mode: 'granted',
    events: {},
    ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object),
  };
}

function updateState(changes: Partial<StandInState>): Promise<void> {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }));
  return Promise.resolve();
}

function saveEvent(eventId: string, event: StandInState['events'][string]): Promise<void> {
  return updateState({ events: { ...readState().events, [eventId]: event } });
}

/** A phone's calendars in local storage. `?deviceCalendar=granted`, `denied` or `no-google` sets its mode. */
export function createCalendarStandIn(): DeviceCalendar {
  const mode = new URLSearchParams(location.search).get('deviceCalendar');
  if (mode) void updateState({ mode });

  const hasPermission = (): Promise<boolean> => Promise.resolve(readState().mode !== 'denied');
  return {
    hasPermission,
    requestPermission: hasPermission,
    openPermissionSettings: () => updateState({ mode: 'granted' }),
    listCalendars: () =>
      Promise.resolve(CALENDARS.filter(({ isGoogle }) => !isGoogle || readState().mode !== 'no-google')),
    async createEvent(calendarId, entry) {
      const eventId = crypto.randomUUID();
      await saveEvent(eventId, { ...entry, calendarId });
      return eventId;
    },
    findEvent(eventId) {
      const event = readState().events[eventId];
      return Promise.resolve(
        event ? { ...event, update: (entry) => saveEvent(eventId, { ...event, ...entry }) } : null,
      );
    },
  };
}
