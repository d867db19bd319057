import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../../api/graphql';
import { QueryFallback } from '../../../api/query-fallback';
import { EmptyState } from '../../../ui/empty-state';
import { BackHeader } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { useRetainedValue } from '../../../ui/use-retained-value';
import { CalendarEntryForm, EditableEntryFragment } from './calendar-entry-form';

const EditableEntryQuery = graphql(
  `
    query EditableEntry($id: ID!) {
      reviewCalendarEntry(id: $id) {
        ...EditableEntry
      }
    }
  `,
  [EditableEntryFragment],
);

export function AddCalendarEntryScreen(): ReactNode {
  return <CalendarEntryForm entry={null} />;
}

export function EditCalendarEntryScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [result, reexecuteQuery] = useQuery({
    query: EditableEntryQuery,
    variables: { id },
    requestPolicy: 'network-only',
  });
  const entry = useRetainedValue(result.data?.reviewCalendarEntry);
  if (entry) return <CalendarEntryForm entry={entry} reloadEntry={() => reexecuteQuery()} />;
  return (
    <Screen>
      <BackHeader />
      {result.data && !result.error ? (
        <EmptyState
          icon={CalendarOff}
          title={t`This entry is not available`}
          message={t`It may have been withdrawn, or the link is incomplete.`}
        />
      ) : (
        <QueryFallback result={result} onRetry={reexecuteQuery} cardCount={3} />
      )}
    </Screen>
  );
}
