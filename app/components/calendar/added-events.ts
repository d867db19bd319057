import { exportEntry, type ExportedEntry } from '@egx/rules/calendar-export';
import type { Language } from '@egx/rules/language';
import { addDays, type IsoDate } from '@egx/rules/market-time';
import { Mutex, omit } from 'es-toolkit';
import type { DeviceCalendar, WritableCalendar } from '../../device/device-calendar';
import { createPersistedStore, waitForPersistedStores } from '../../device/persisted-store';
import type { CalendarEntry } from './calendar-query';

/** A second meeting can move an entry whose date has passed. */
const RETENTION_DAYS = 90;

interface AddedEvent {
  deviceEventId: string;
  sequence: number;
  savedEntry: ExportedEntry;
}

interface AddedEventsState {
  /** The calendar that the user chose last. */
  calendar: WritableCalendar | null;
  eventsByEntryId: Partial<Record<string, AddedEvent>>;
}

export const useAddedEvents = createPersistedStore<AddedEventsState>({
  name: 'calendar',
  version: 1,
  initialState: { calendar: null, eventsByEntryId: {} },
});

export type AddResult =
  | { outcome: 'added' | 'updated' | 'unchanged' | 'denied' }
  | { outcome: 'needs_choice'; calendars: WritableCalendar[] };

/** Serialises access to the phone's calendar, so the second tap of a double tap finds the first one's event. */
const calendarMutex = new Mutex();

async function runWithLock<Result>(task: () => Promise<Result>): Promise<Result> {
  await waitForPersistedStores();
  await calendarMutex.acquire();
  return task().finally(() => calendarMutex.release());
}

export function useIsAdded(entryId: string): boolean {
  return useAddedEvents(({ eventsByEntryId }) => entryId in eventsByEntryId);
}

export function selectCalendar(calendar: WritableCalendar | null): void {
  useAddedEvents.setState({ calendar });
}

/** Writes `entry` to the selected calendar, unless its event exists already. */
export function addEntry(
  deviceCalendar: DeviceCalendar,
  entry: CalendarEntry,
  language: Language,
): Promise<AddResult> {
  return runWithLock(async (): Promise<AddResult> => {
    if (!(await deviceCalendar.requestPermission())) return { outcome: 'denied' };
    const outcome = await syncEvent(deviceCalendar, entry, language);
    if (outcome !== 'missing') return { outcome };

    const calendars = await deviceCalendar.listCalendars();
    const calendar = calendars.find(({ id }) => id === useAddedEvents.getState().calendar?.id);
    if (!calendar) return { outcome: 'needs_choice', calendars };
    const savedEntry = exportEntry(entry, language);
    const deviceEventId = await deviceCalendar.createEvent(calendar.id, savedEntry);
    storeEvent(entry.id, { deviceEventId, sequence: entry.sequence, savedEntry });
    return { outcome: 'added' };
  });
}

/** Updates the added events of `entries` that have changed, and removes deleted and expired ones. It never prompts. */
export function syncAddedEvents(
  deviceCalendar: DeviceCalendar,
  entries: CalendarEntry[],
  language: Language,
  today: IsoDate,
): Promise<void> {
  return runWithLock(async () => {
    for (const [entryId, addedEvent] of Object.entries(useAddedEvents.getState().eventsByEntryId)) {
      if (addedEvent && addDays(addedEvent.savedEntry.endDate, RETENTION_DAYS) < today)
        removeStoredEvent(entryId);
    }
    if (!(await deviceCalendar.hasPermission())) return;
    // A failed update keeps its stored sequence, so the next sync retries it.
    await Promise.allSettled(entries.map((entry) => syncEvent(deviceCalendar, entry, language)));
  });
}

async function syncEvent(
  deviceCalendar: DeviceCalendar,
  entry: CalendarEntry,
  language: Language,
): Promise<'missing' | 'updated' | 'unchanged'> {
  const addedEvent = useAddedEvents.getState().eventsByEntryId[entry.id];
  if (!addedEvent) return 'missing';
  const event = await deviceCalendar.findEvent(addedEvent.deviceEventId, addedEvent.savedEntry);
  // After a restore from a backup, the stored id can belong to an unrelated event.
  if (
    !event ||
    (event.title !== addedEvent.savedEntry.title && event.notes !== addedEvent.savedEntry.notes)
  ) {
    removeStoredEvent(entry.id);
    return 'missing';
  }
  if (entry.sequence <= addedEvent.sequence) return 'unchanged';
  const savedEntry = exportEntry(entry, language);
  await event.update(savedEntry);
  storeEvent(entry.id, { ...addedEvent, sequence: entry.sequence, savedEntry });
  return 'updated';
}

function storeEvent(entryId: string, addedEvent: AddedEvent): void {
  useAddedEvents.setState(({ eventsByEntryId }) => ({
    eventsByEntryId: { ...eventsByEntryId, [entryId]: addedEvent },
  }));
}

function removeStoredEvent(entryId: string): void {
  useAddedEvents.setState(({ eventsByEntryId }) => ({ eventsByEntryId: omit(eventsByEntryId, [entryId]) }));
}
