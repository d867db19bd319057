import { useEffect } from 'react';
import { useClient, useQuery } from 'urql';
import { CalendarQuery, hasAnyCompany, savedCalendar } from '../../components/calendar/calendar-query';
import { onResume } from '../../device/connectivity';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { useSavedData } from '../../stores/saved-result';
import { useWatchItems } from '../../stores/watchlist-store';
import { useToday } from '../../ui/today';
import { addNewEntries, useAutomaticDates } from './automatic-dates';
import { syncDeviceCalendar } from './sync-device-calendar';

/** Keeps the cached entries, and the events that the user added, current on whichever screen the app is. */
export function CalendarSync(): null {
  const { deviceCalendar } = useServices();
  const client = useClient();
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
    const companyIds = watchItems.map(({ companyId }) => companyId);
    const followedEntries = entries.filter(
      (entry) => entry.status === 'scheduled' && entry.endDate >= today && hasAnyCompany(entry, companyIds),
    );
    // In this order, the successor of an added entry takes over its event instead of getting a second one.
    const updateCalendar = (): void =>
      void syncDeviceCalendar(client, deviceCalendar, { entries, language, today })
        .then(() => (addsDates ? addNewEntries(deviceCalendar, followedEntries, language) : undefined))
        .catch((error: unknown) => console.warn('device calendar update failed', error));
    updateCalendar();
    return onResume(updateCalendar);
  }, [addsDates, client, deviceCalendar, entries, language, today, watchItems]);

  return null;
}
