import { getMarketDay } from '@egx/rules/market-time';
import { getMonthStart } from '@egx/rules/months';
import type { Holiday } from '@egx/rules/trading-calendar';
import { sortBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useClient, useQuery, type Client, type UseQueryState } from 'urql';
import { graphql, type ResultOf, type VariablesOf } from '../../api/graphql';
import { createSavedResult, useSavedData } from '../../stores/saved-result';
import { useToday } from '../../ui/today';

const SAVED_PAST_MONTH_COUNT = 3;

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
    terms {
      perShare
      shareRatio
      pricePerShare
      currency
      cutOffDate
    }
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
      holidays {
        day
        earlyCloseTime
      }
    }
  `,
  [CalendarEntryFragment],
);

export const savedCalendar = createSavedResult('calendar', CalendarQuery);

export const CalendarRangeQuery = graphql(
  `
    query CalendarRange($from: Date!, $to: Date!, $companyIds: [ID!]) {
      calendarEntries(from: $from, to: $to, companyIds: $companyIds) {
        ...CalendarEntry
      }
    }
  `,
  [CalendarEntryFragment],
);

/** The followed stocks' entries of the last months, for the month view offline. */
export const savedPastEntries = createSavedResult('past-calendar', CalendarRangeQuery);

export function getPastEntriesVariables(companyIds: string[]): VariablesOf<typeof CalendarRangeQuery> {
  const today = getMarketDay(new Date());
  return { from: getMonthStart(today, -SAVED_PAST_MONTH_COUNT), to: today, companyIds };
}

/** Reloads the cached entries. On failure it resolves to false, and they stay. */
export async function refreshCalendar(client: Client): Promise<boolean> {
  const { error } = await client.query(CalendarQuery, {}, { requestPolicy: 'network-only' });
  return !error;
}

interface UpcomingEntries {
  /** Undefined until the first response, from the server or from the cache. */
  entries: CalendarEntry[] | undefined;
  holidays: Holiday[];
  result: UseQueryState;
  retryQuery: () => void;
}

/** Returns the entries that have not ended, and reloads them whenever the screen gains focus. */
export function useUpcomingEntries(): UpcomingEntries {
  const client = useClient();
  const today = useToday();
  const [result, retryQuery] = useQuery({ query: CalendarQuery });
  useFocusEffect(useCallback(() => void refreshCalendar(client), [client]));
  const { calendarEntries: loadedEntries, holidays = [] } = useSavedData(savedCalendar, result) ?? {};
  const entries = useMemo(
    // Another query can move a cached entry without reordering this list.
    () => loadedEntries && sortBy(loadedEntries, ['date']).filter(({ endDate }) => endDate >= today),
    [loadedEntries, today],
  );
  return { entries, holidays, result, retryQuery };
}

export function hasAnyCompany(entry: CalendarEntry, companyIds: readonly string[]): boolean {
  return entry.companies.some(({ id }) => companyIds.includes(id));
}
