import type { ExportedEntry } from '@egx/rules/calendar-export';

export interface WritableCalendar {
  id: string;
  title: string;
  /** Null for a calendar that is stored only on the phone. */
  accountName: string | null;
  isGoogle: boolean;
}

export interface DeviceEvent {
  title: string;
  notes: string | null;
  update(entry: ExportedEntry): Promise<void>;
}

/** The phone's calendars. Every method but the first three needs the permission. */
export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to true when access is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  listCalendars(): Promise<WritableCalendar[]>;
  /** Returns the id of the new event. */
  createEvent(calendarId: string, entry: ExportedEntry): Promise<string>;
  /** `savedEntry` is what was last written to the event. Resolves to null when the event was deleted. */
  findEvent(eventId: string, savedEntry: ExportedEntry): Promise<DeviceEvent | null>;
}
