import { useEffect } from 'react';
import { useQuery } from 'urql';
import { syncAddedEvents } from '../../components/calendar/added-events';
import { CalendarQuery, hasAnyCompany, savedCalendar } from '../../components/calendar/calendar-query';
import { onResume } from '../../device/connectivity';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { useSavedData } from '../../stores/saved-result';
import { useWatchItems } from '../../stores/watchlist-store';
import { useToday } from '../../ui/today';
import { addNewEntries, useAutomaticDates } from './automatic-dates';

/** Keeps the cached entries, and the events that the user added, current on whichever screen the app is. */
export function CalendarSync(): null {
  const { deviceCalendar } = useServices();
  const language = useLanguage();
  const today = useToday();
  const watchItems = useWatchItems();
  const addsDates = useAutomaticDates(({ isOn }) => isOn);
  const [result] = useQuery({ query: CalendarQuery });
  useSavedData(savedCalendar, result);
  // Saved entries may be older than the phone's calendar, so only fetched ones update it.
  const entries = result.data?.calendarEntries;

  useEffect(() => {
    if (!entries) return;
    const syncDeviceCalendar = (): void => void syncAddedEvents(deviceCalendar, entries, language, today);
    syncDeviceCalendar();
    return onResume(syncDeviceCalendar);
  }, [deviceCalendar, entries, language, today]);

  useEffect(() => {
    if (!addsDates || !entries) return;
    const companyIds = watchItems.map(({ companyId }) => companyId);
    const followedEntries = entries.filter(
      (entry) => entry.status === 'scheduled' && entry.endDate >= today && hasAnyCompany(entry, companyIds),
    );
    const addDates = (): void =>
      void addNewEntries(deviceCalendar, followedEntries, language).catch((error: unknown) =>
        console.warn('addNewEntries failed', error),
      );
    addDates();
    return onResume(addDates);
  }, [addsDates, deviceCalendar, entries, language, today, watchItems]);

  return null;
}
