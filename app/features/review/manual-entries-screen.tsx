import { formatDate } from '@egx/rules/format-date';
import { useLingui } from '@lingui/react/macro';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { QueryFallback } from '../../api/query-fallback';
import { EventText } from '../../components/event/event-text';
import { useLanguage } from '../../i18n/language';
import { openCalendarEntryForm } from '../../navigation/review-routes';
import { PressableCard } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const ManualEntriesQuery = graphql(`
  query ManualEntries {
    manualCalendarEntries {
      id
      date
      titleAr
      titleEn
    }
  }
`);

type ManualEntry = ResultOf<typeof ManualEntriesQuery>['manualCalendarEntries'][number];

/** Lists entries by their last edit, so that one with a mistyped date or company can still be found. */
export function ManualEntriesScreen(): ReactNode {
  const { t } = useLingui();
  const [result, reexecuteQuery] = useQuery({
    query: ManualEntriesQuery,
    requestPolicy: 'cache-and-network',
  });
  const entries = result.data?.manualCalendarEntries;
  return (
    <Screen>
      <BackHeader title={t`Dates added by hand`} />
      {!entries && <QueryFallback result={result} onRetry={reexecuteQuery} />}
      {entries?.length === 0 && (
        <EmptyState
          icon={CalendarOff}
          title={t`Nothing here now`}
          message={t`A calendar entry that an editor adds appears here.`}
        />
      )}
      {entries && entries.length > 0 && (
        <CardList items={entries} getKey={({ id }) => id} renderItem={renderEntry} estimatedItemHeight={88} />
      )}
    </Screen>
  );
}

function renderEntry(entry: ManualEntry): ReactNode {
  return <ManualEntryCard entry={entry} />;
}

function ManualEntryCard({ entry }: { entry: ManualEntry }): ReactNode {
  const language = useLanguage();
  return (
    <PressableCard onPress={() => openCalendarEntryForm(entry.id)}>
      <EventText variant="bodyStrong" ar={entry.titleAr} en={entry.titleEn} />
      <Text variant="label" color="muted">
        {formatDate(entry.date, language, { hasWeekday: true, hasYear: true })}
      </Text>
    </PressableCard>
  );
}
