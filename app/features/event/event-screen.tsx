import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useEffect, type ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../api/graphql';
import { useIsScreenVisible } from '../../api/polling';
import { QueryFallback } from '../../api/query-fallback';
import { EditEventButton } from '../../components/editing/edit-buttons';
import { EventCardFragment } from '../../components/event/event-card';
import { useLanguage } from '../../i18n/language';
import { requestOfflineSync } from '../../stores/offline-sync-requests';
import { markEventsRead } from '../../stores/read-events';
import { getFreshData } from '../../stores/saved-result';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EventDetail, EventDetailFragment } from './event-detail';
import { invalidateManifest, saveOpenedEvent, useSavedEventDetail } from './event-store';
import { ShareButton } from './share-button';

const EventQuery = graphql(
  `
    query Event($id: ID!, $lang: Language!) {
      event(id: $id) {
        ...EventDetail
      }
      card: event(id: $id) {
        kind
        ...EventCard
      }
    }
  `,
  [EventDetailFragment, EventCardFragment],
);

export function EventScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [result, reexecuteQuery] = useQuery({
    query: EventQuery,
    variables: { id, lang: useLanguage() },
    requestPolicy: 'cache-and-network',
  });
  const isVisible = useIsScreenVisible();
  const savedEvent = useSavedEventDetail(id);
  // A resolver error also makes `event` null.
  const isMissing = result.data?.event === null && !result.error;
  const event = isMissing ? null : (result.data?.event ?? savedEvent);

  const freshData = getFreshData(result);
  useEffect(() => {
    if (!freshData?.card || !freshData.event) return;
    saveOpenedEvent(freshData.card, freshData.event).catch((error: unknown) =>
      console.warn('saveOpenedEvent failed', error),
    );
  }, [freshData]);

  // The sync evicts a withdrawn event from the saved events, and from the lists below this screen.
  useEffect(() => {
    if (!isMissing) return;
    invalidateManifest();
    requestOfflineSync();
  }, [isMissing]);

  useEffect(() => {
    if (event && isVisible) markEventsRead([event]);
  }, [event, isVisible]);

  return (
    <Screen>
      <BackHeader>
        <EditEventButton eventId={id} />
        {event && <ShareButton event={event} />}
      </BackHeader>
      {event && <EventDetail event={event} />}
      {!event && !isMissing && <QueryFallback result={result} onRetry={reexecuteQuery} cardCount={3} />}
      {isMissing && (
        <EmptyState
          icon={FileQuestionMark}
          title={t`This event is not available`}
          message={t`It may have been withdrawn, or the link is incomplete.`}
          action={{ label: t`Go to the feed`, onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
