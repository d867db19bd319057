import { useEffect } from 'react';
import { useClient, useQuery } from 'urql';
import { onResume } from '../../device/connectivity';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { useToday } from '../../ui/today';
import { syncAddedEvents } from './added-events';
import { CalendarQuery, refreshCalendar } from './calendar-query';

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
  const [{ data }] = useQuery({ query: CalendarQuery, variables: {}, requestPolicy: 'cache-only' });
  const entries = data?.calendarEntries;

  useEffect(() => runNowAndOnResume(() => refreshCalendar(client)), [client]);
  useEffect(() => {
    if (!deviceCalendar || !entries) return;
    return runNowAndOnResume(() => syncAddedEvents(deviceCalendar, entries, language, today));
  }, [deviceCalendar, entries, language, today]);
  return null;
}
