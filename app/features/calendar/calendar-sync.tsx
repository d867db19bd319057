import { useEffect } from 'react';
import { useClient, useQuery } from 'urql';
import { onResume } from '../../device/connectivity';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { useToday } from '../../ui/today';
import { useSavedData } from '../offline/saved-result';
import { syncAddedEvents } from './added-events';
import { CalendarQuery, refreshCalendar, savedCalendar } from './calendar-query';

/** Returns the function that unsubscribes. */
function runNowAndOnResume(task: () => Promise<unknown>): () => void {
  void task();
  return onResume(() => void task());
}

/** Keeps the cached entries, and the events that the user added, current on whichever screen the app is. */
export function CalendarSync(): null {
  const client = useClient();
  const { deviceCalendar } = useServices();
  const language = useLanguage();
  const today = useToday();
  const [result] = useQuery({ query: CalendarQuery, variables: {}, requestPolicy: 'cache-only' });
  useSavedData(savedCalendar, result);
  // Saved entries may be older than the phone's calendar, so only fetched ones update it.
  const entries = result.data?.calendarEntries;

  useEffect(() => runNowAndOnResume(() => refreshCalendar(client)), [client]);
  useEffect(() => {
    if (!deviceCalendar || !entries) return;
    return runNowAndOnResume(() => syncAddedEvents(deviceCalendar, entries, language, today));
  }, [deviceCalendar, entries, language, today]);
  return null;
}
