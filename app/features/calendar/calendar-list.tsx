import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useRef, useState, type ReactNode } from 'react';
import { useClient } from 'urql';
import { QueryFallback } from '../../api/query-fallback';
import { refreshCalendar, useUpcomingEntries } from '../../components/calendar/calendar-query';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { showToast } from '../../ui/toast';
import { useToday } from '../../ui/today';
import { matchesFilter, type CalendarFilter } from './calendar-filter';
import { buildCalendarRows, getCalendarRowKey, renderCalendarRow } from './calendar-rows';

interface CalendarListProps {
  filter: CalendarFilter;
  onClearFilter: () => void;
}

export function CalendarList({ filter, onClearFilter }: CalendarListProps): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const today = useToday();
  const listRef = useRef<LegendListRef>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { entries, holidays, result, retryQuery } = useUpcomingEntries();
  useScrollToTop(listRef);

  async function refreshEntries(): Promise<void> {
    setIsRefreshing(true);
    if (!(await refreshCalendar(client)))
      showToast({ message: t`The calendar could not be updated. Check your connection.` });
    setIsRefreshing(false);
  }

  if (!entries) return <QueryFallback result={result} onRetry={retryQuery} />;
  const matchingEntries = entries.filter((entry) => matchesFilter(entry, filter));
  if (matchingEntries.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title={t`No entries in this period`}
        message={t`Dates appear here as soon as they are officially announced.`}
        action={
          entries.length > 0
            ? { label: t`Show all dates`, onPress: onClearFilter }
            : { label: t`Refresh`, onPress: () => void refreshEntries() }
        }
      />
    );
  }
  // Ramadan's early closes would add a row for every day, so only the month view lists them.
  const closures = filter.types.length > 0 ? [] : holidays.filter(({ earlyCloseTime }) => !earlyCloseTime);
  return (
    <CardList
      // A new filter starts at the top of the list.
      key={JSON.stringify(filter)}
      ref={listRef}
      items={buildCalendarRows(matchingEntries, closures, today)}
      getKey={getCalendarRowKey}
      getType={(row) => row.type}
      renderItem={renderCalendarRow}
      estimatedItemHeight={70}
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshEntries()}
    />
  );
}
