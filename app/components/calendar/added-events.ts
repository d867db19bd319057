import { exportEntry, markWithdrawn, type ExportedEntry } from '@egx/rules/calendar-export';
import type { Language } from '@egx/rules/language';
import { addDays, type IsoDate } from '@egx/rules/market-time';
import { Mutex, omit } from 'es-toolkit';
import type { DeviceCalendar, DeviceEvent, WritableCalendar } from '../../device/device-calendar';
import { createPersistedStore, waitForPersistedStores } from '../../device/persisted-store';
import type { CalendarEntry } from './calendar-query';

/** A second meeting can move an entry whose date has passed. */
const RETENTION_DAYS = 90;
/** Below every entry's own, so that an entry that returns replaces its marked event. */
const WITHDRAWN_SEQUENCE = -1;

interface AddedEvent {
  deviceEventId: string;
  sequence: number;
  savedEntry: ExportedEntry;
}

interface Successor {
  formerId: string;
  /** Null when no entry replaces the former one. */
  entry: CalendarEntry | null;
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

/** Returns the ids of the added entries that have not ended, and that `entries` lack. */
export function listUnlistedEntryIds(entries: CalendarEntry[], today: IsoDate): string[] {
  const listedIds = new Set(entries.map(({ id }) => id));
  return Object.entries(useAddedEvents.getState().eventsByEntryId)
    .filter(
      ([entryId, addedEvent]) =>
        addedEvent && addedEvent.savedEntry.endDate >= today && !listedIds.has(entryId),
    )
    .map(([entryId]) => entryId);
}

/** Makes each added event follow the entry that replaces its own, or marks it as withdrawn. It never prompts. */
export function syncSuccessors(
  deviceCalendar: DeviceCalendar,
  successors: Successor[],
  language: Language,
): Promise<void> {
  return runWithLock(async () => {
    if (!(await deviceCalendar.hasPermission())) return;
    for (const successor of successors) await syncSuccessor(deviceCalendar, successor, language);
  });
}

async function syncSuccessor(
  deviceCalendar: DeviceCalendar,
  { formerId, entry }: Successor,
  language: Language,
): Promise<void> {
  const { eventsByEntryId } = useAddedEvents.getState();
  const addedEvent = eventsByEntryId[formerId];
  if (!addedEvent) return;
  // A successor that was added too has an event of its own.
  if (entry && (entry.id === formerId || !eventsByEntryId[entry.id])) {
    removeStoredEvent(formerId);
    storeEvent(entry.id, { ...addedEvent, sequence: WITHDRAWN_SEQUENCE });
    await syncEvent(deviceCalendar, entry, language);
  } else if (addedEvent.sequence !== WITHDRAWN_SEQUENCE) {
    const savedEntry = markWithdrawn(addedEvent.savedEntry, language);
    await (await findDeviceEvent(deviceCalendar, addedEvent))?.update(savedEntry);
    storeEvent(formerId, { ...addedEvent, sequence: WITHDRAWN_SEQUENCE, savedEntry });
  }
}

async function findDeviceEvent(
  deviceCalendar: DeviceCalendar,
  { deviceEventId, savedEntry }: AddedEvent,
): Promise<DeviceEvent | null> {
  const event = await deviceCalendar.findEvent(deviceEventId, savedEntry);
  // After a restore from a backup, the stored id can belong to an unrelated event.
  return event?.title === savedEntry.title || event?.notes === savedEntry.notes ? event : null;
}

async function syncEvent(
  deviceCalendar: DeviceCalendar,
  entry: CalendarEntry,
  language: Language,
): Promise<'missing' | 'updated' | 'unchanged'> {
  const addedEvent = useAddedEvents.getState().eventsByEntryId[entry.id];
  if (!addedEvent) return 'missing';
  const event = await findDeviceEvent(deviceCalendar, addedEvent);
  if (!event) {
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
