import { sortBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useClient, useQuery, type Client, type UseQueryState } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { createSavedResult, useSavedData } from '../../stores/saved-result';
import { useToday } from '../../ui/today';

export const CalendarEntryFragment = graphql(`
  fragment CalendarEntry on CalendarEntry {
    id
    sequence
    type
    status
    date
    endDate
    time
    titleAr
    titleEn
    summaryAr
    summaryEn
    detailsAr
    detailsEn
    eventId
    companies {
      id
      symbol
    }
  }
`);

export type CalendarEntry = ResultOf<typeof CalendarEntryFragment>;

/** Every screen filters this one result on the phone, so one cached response serves all of them offline. */
export const CalendarQuery = graphql(
  `
    query Calendar {
      calendarEntries {
        ...CalendarEntry
      }
    }
  `,
  [CalendarEntryFragment],
);

export const savedCalendar = createSavedResult('calendar', CalendarQuery);

/** Reloads the cached entries. On failure it resolves to false, and they stay. */
export async function refreshCalendar(client: Client): Promise<boolean> {
  const { error } = await client.query(CalendarQuery, {}, { requestPolicy: 'network-only' });
  return !error;
}

interface UpcomingEntries {
  /** Undefined until the first response, from the server or from the cache. */
  entries: CalendarEntry[] | undefined;
  result: UseQueryState;
  retryQuery: () => void;
}

/** Returns the entries that have not ended, and reloads them whenever the screen gains focus. */
export function useUpcomingEntries(): UpcomingEntries {
  const client = useClient();
  const today = useToday();
  const [result, retryQuery] = useQuery({ query: CalendarQuery });
  useFocusEffect(useCallback(() => void refreshCalendar(client), [client]));
  const loadedEntries = useSavedData(savedCalendar, result)?.calendarEntries;
  const entries = useMemo(
    // Another query can move a cached entry without reordering this list.
    () => loadedEntries && sortBy(loadedEntries, ['date']).filter(({ endDate }) => endDate >= today),
    [loadedEntries, today],
  );
  return { entries, result, retryQuery };
}

export function hasAnyCompany(entry: CalendarEntry, companyIds: readonly string[]): boolean {
  return entry.companies.some(({ id }) => companyIds.includes(id));
}
