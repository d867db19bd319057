import type { Language } from '@egx/rules/language';
import { union } from 'es-toolkit';
import { addEntry, selectCalendar, useAddedEvents } from '../../components/calendar/added-events';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import type { DeviceCalendar } from '../../device/device-calendar';
import { createPersistedStore } from '../../device/persisted-store';

/** Several times the upcoming entries of a full watchlist. */
const MAX_ADDED_ENTRY_IDS = 1000;

interface AutomaticDatesState {
  isOn: boolean;
  /** An entry is added once, so an event that the user deletes stays deleted. */
  addedEntryIds: string[];
}

/** Android's calendar apps cannot subscribe to a feed, so the app adds the followed stocks' dates itself. */
export const useAutomaticDates = createPersistedStore<AutomaticDatesState>({
  name: 'automatic-dates',
  version: 1,
  initialState: { isOn: false, addedEntryIds: [] },
});

/** Keeps the calendar that the user chose last, or else prefers a Google one. Resolves to false without access. */
export async function enableAutomaticDates(deviceCalendar: DeviceCalendar): Promise<boolean> {
  if (!(await deviceCalendar.requestPermission())) return false;
  const calendars = await deviceCalendar.listCalendars();
  const lastCalendar = calendars.find(({ id }) => id === useAddedEvents.getState().calendar?.id);
  selectCalendar(lastCalendar ?? calendars.find(({ isGoogle }) => isGoogle) ?? calendars[0] ?? null);
  useAutomaticDates.setState({ isOn: true });
  return true;
}

export function disableAutomaticDates(): void {
  useAutomaticDates.setState({ isOn: false });
}

/** Adds each of `entries` that was not added before. It never prompts, and turns off without access or a calendar. */
export async function addNewEntries(
  deviceCalendar: DeviceCalendar,
  entries: CalendarEntry[],
  language: Language,
): Promise<void> {
  if (!(await deviceCalendar.hasPermission())) return disableAutomaticDates();
  for (const entry of entries) {
    if (useAutomaticDates.getState().addedEntryIds.includes(entry.id)) continue;
    const { outcome } = await addEntry(deviceCalendar, entry, language);
    if (outcome === 'denied' || outcome === 'needs_choice') return disableAutomaticDates();
    useAutomaticDates.setState(({ addedEntryIds }) => ({
      addedEntryIds: union(addedEntryIds, [entry.id]).slice(-MAX_ADDED_ENTRY_IDS),
    }));
  }
}
