import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { type ComponentType, type ReactNode } from 'react';
import { useQuery } from 'urql';
import { QueryFallback } from '../../../api/query-fallback';
import { EmptyState } from '../../../ui/empty-state';
import { BackHeader } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { useRetainedValue } from '../../../ui/use-retained-value';
import { isReviewEvent, ReviewEventQuery, type ReviewEventProps } from './review-event';

/** Loads the event of the route's `id`, and renders `content` with it. */
export function ReviewEventLoader({
  content: Content,
}: {
  content: ComponentType<ReviewEventProps>;
}): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [result, reexecuteQuery] = useQuery({
    query: ReviewEventQuery,
    variables: { id },
    requestPolicy: 'cache-and-network',
  });
  const loadedEvent = result.data?.reviewEvent;
  const event = useRetainedValue(isReviewEvent(loadedEvent) ? loadedEvent : null);

  if (event) return <Content event={event} reloadEvent={() => reexecuteQuery()} />;
  return (
    <Screen>
      <BackHeader />
      {loadedEvent === null && !result.error ? (
        <EmptyState
          icon={FileQuestionMark}
          title={t`This event is not available`}
          message={t`It may have been withdrawn, or the link is incomplete.`}
        />
      ) : (
        <QueryFallback result={result} onRetry={reexecuteQuery} cardCount={3} />
      )}
    </Screen>
  );
}
