import type { IsoDate } from '@egx/rules/market-time';
import { getMonthEnd, getMonthStart } from '@egx/rules/months';
import { useLingui } from '@lingui/react/macro';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from 'urql';
import { useStore } from 'zustand';
import {
  CalendarRangeQuery,
  savedPastEntries,
  useUpcomingEntries,
} from '../../components/calendar/calendar-query';
import { CardList } from '../../ui/card-list';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { matchesFilter, type CalendarFilter } from './calendar-filter';
import { buildCalendarRows, getCalendarRowKey, renderCalendarRow } from './calendar-rows';
import { MonthGrid } from './month-grid';

/** A month's grid, above the entries of that month or of its selected day. */
export function CalendarMonth({ filter }: { filter: CalendarFilter }): ReactNode {
  const { t } = useLingui();
  const [month, setMonth] = useState(getMonthStart(useToday()));
  const [selectedDay, setSelectedDay] = useState<IsoDate | null>(null);
  const [{ data, error, fetching }, refetch] = useQuery({
    query: CalendarRangeQuery,
    variables: { from: month, to: getMonthEnd(month) },
    requestPolicy: 'cache-and-network',
  });
  const { entries: upcomingEntries = [], holidays } = useUpcomingEntries();
  const pastEntries = useStore(savedPastEntries.store).data?.calendarEntries ?? [];
  // While `fetching`, `data` still holds the previous month.
  const loadedEntries = fetching ? undefined : data?.calendarEntries;
  const entries = (loadedEntries ?? uniqBy([...upcomingEntries, ...pastEntries], ({ id }) => id)).filter(
    (entry) => matchesFilter(entry, filter),
  );
  const rows = buildCalendarRows(
    entries,
    filter.types.length > 0 ? [] : holidays,
    selectedDay ?? month,
    selectedDay ?? getMonthEnd(month),
  );

  function changeMonth(newMonth: IsoDate): void {
    setMonth(newMonth);
    setSelectedDay(null);
  }

  function renderStatus(): ReactNode {
    if (!loadedEntries && error && !fetching)
      return (
        <SectionPlaceholder
          message={t`This month could not be loaded, so only saved dates are shown.`}
          onRetry={refetch}
        />
      );
    return (
      rows.length === 0 && <SectionPlaceholder message={loadedEntries && t`No entries in this period`} />
    );
  }

  return (
    <CardList
      items={rows}
      getKey={getCalendarRowKey}
      getType={(row) => row.type}
      renderItem={renderCalendarRow}
      estimatedItemHeight={70}
      header={
        <View style={styles.section}>
          <MonthGrid
            month={month}
            entries={entries}
            holidays={holidays}
            selectedDay={selectedDay}
            onMonthChange={changeMonth}
            onDayPress={(day) => setSelectedDay(day === selectedDay ? null : day)}
          />
        </View>
      }
      footer={<View style={styles.section}>{renderStatus()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
