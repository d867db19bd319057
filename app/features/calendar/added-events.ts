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
const mutex = new Mutex();

async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  await waitForPersistedStores();
  await mutex.acquire();
  return task().finally(() => mutex.release());
}

export function useIsAdded(entryId: string): boolean {
  return useAddedEvents(({ eventsByEntryId }) => entryId in eventsByEntryId);
}

export function selectCalendar(calendar: WritableCalendar | null): void {
  useAddedEvents.setState({ calendar });
}

/** Writes `entry` to the selected calendar, unless its event exists already. */
export function addEntry(
  device: DeviceCalendar,
  entry: CalendarEntry,
  language: Language,
): Promise<AddResult> {
  return runExclusively(async (): Promise<AddResult> => {
    if (!(await device.requestPermission())) return { outcome: 'denied' };
    const outcome = await syncEvent(device, entry, language);
    if (outcome !== 'missing') return { outcome };

    const calendars = await device.listCalendars();
    const calendar = calendars.find(({ id }) => id === useAddedEvents.getState().calendar?.id);
    if (!calendar) return { outcome: 'needs_choice', calendars };
    const savedEntry = exportEntry(entry, language);
    const deviceEventId = await device.createEvent(calendar.id, savedEntry);
    storeEvent(entry.id, { deviceEventId, sequence: entry.sequence, savedEntry });
    return { outcome: 'added' };
  });
}

/** Updates the added events of `entries` that have changed, and forgets deleted and old ones. It never prompts. */
export function syncAddedEvents(
  device: DeviceCalendar,
  entries: CalendarEntry[],
  language: Language,
  today: IsoDate,
): Promise<void> {
  return runExclusively(async () => {
    for (const [entryId, added] of Object.entries(useAddedEvents.getState().eventsByEntryId)) {
      if (added && addDays(added.savedEntry.endDate, RETENTION_DAYS) < today) removeStoredEvent(entryId);
    }
    if (!(await device.hasPermission())) return;
    // A failed update keeps its stored sequence, so the next sync retries it.
    await Promise.allSettled(entries.map((entry) => syncEvent(device, entry, language)));
  });
}

async function syncEvent(
  device: DeviceCalendar,
  entry: CalendarEntry,
  language: Language,
): Promise<'missing' | 'updated' | 'unchanged'> {
  const added = useAddedEvents.getState().eventsByEntryId[entry.id];
  if (!added) return 'missing';
  const event = await device.findEvent(added.deviceEventId, added.savedEntry);
  // After a restore from a backup, the stored id can belong to an unrelated event.
  if (!event || (event.title !== added.savedEntry.title && event.notes !== added.savedEntry.notes)) {
    removeStoredEvent(entry.id);
    return 'missing';
  }
  if (entry.sequence <= added.sequence) return 'unchanged';
  const savedEntry = exportEntry(entry, language);
  await event.update(savedEntry);
  storeEvent(entry.id, { ...added, sequence: entry.sequence, savedEntry });
  return 'updated';
}

function storeEvent(entryId: string, added: AddedEvent): void {
  useAddedEvents.setState(({ eventsByEntryId }) => ({
    eventsByEntryId: { ...eventsByEntryId, [entryId]: added },
  }));
}

function removeStoredEvent(entryId: string): void {
  useAddedEvents.setState(({ eventsByEntryId }) => ({ eventsByEntryId: omit(eventsByEntryId, [entryId]) }));
}
