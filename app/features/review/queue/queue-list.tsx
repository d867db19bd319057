import { SECOND_MS } from '@egx/rules/durations';
import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import type { ReviewList } from '@egx/rules/review';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement, ReactNode } from 'react';
import { graphql } from '../../../api/graphql';
import { NextPageFooter } from '../../../api/next-page-footer';
import { usePolling } from '../../../api/polling';
import { QueryFallback } from '../../../api/query-fallback';
import { useEventPages } from '../../../api/use-event-pages';
import { openFactsForm, openReviewEvent } from '../../../navigation/review-routes';
import { CardList } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { showToast } from '../../../ui/toast';
import { ReviewCard, ReviewCardFragment, type ReviewCardEvent } from '../review-card';

/** A subscription cannot carry held events, because a WebSocket is always a guest. */
const POLL_INTERVAL_MS = 20 * SECOND_MS;

const ReviewEventsQuery = graphql(
  `
    query ReviewEvents($list: ReviewList!, $after: String) {
      reviewEvents(list: $list, after: $after) {
        events {
          ...ReviewCard
        }
        nextCursor
      }
    }
  `,
  [ReviewCardFragment],
);

const EMPTY_MESSAGES: Record<ReviewList, MessageDescriptor> = {
  flagged: msg`An event appears here when a check holds or flags it.`,
  reported: msg`An event appears here when a reader reports a problem with it.`,
  documents: msg`An event appears here when a scanned figure needs confirming, or an attachment could not be read.`,
  published: msg`Every published event appears here, the newest first.`,
  hidden: msg`An event that an editor hides appears here, and can be restored.`,
};

interface QueueListProps {
  list: ReviewList;
  /** Scrolls with the events. */
  header: ReactElement | undefined;
  onRefresh: () => void;
}

export function QueueList({ list, header, onRefresh }: QueueListProps): ReactNode {
  const { t } = useLingui();
  const pages = useEventPages(ReviewEventsQuery, { list }, (data) => data.reviewEvents.nextCursor);
  const events = pages.result.data?.reviewEvents.events;

  usePolling(() => {
    // A new first page would drop the later pages, and with them the scroll position.
    if (!events || events.length <= DEFAULT_PAGE_SIZE) pages.retryQuery();
    onRefresh();
  }, POLL_INTERVAL_MS);

  async function refreshQueue(): Promise<void> {
    onRefresh();
    if (!(await pages.refreshPages()))
      showToast({ message: t`The queue could not be updated. Check your connection.` });
  }

  if (!events) return <QueryFallback result={pages.result} onRetry={pages.retryQuery} />;
  if (events.length === 0) {
    const action = { label: t`Refresh`, onPress: () => void refreshQueue() };
    return (
      <>
        {header}
        <EmptyState
          icon={ClipboardCheck}
          title={t`Nothing here now`}
          message={t(EMPTY_MESSAGES[list])}
          action={action}
        />
      </>
    );
  }
  return (
    <CardList
      items={events}
      getKey={(event) => event.id}
      renderItem={list === 'documents' ? renderDocumentCard : renderCard}
      estimatedItemHeight={160}
      header={header}
      footer={<NextPageFooter status={pages.nextPageStatus} onRetry={() => void pages.loadNextPage()} />}
      isRefreshing={pages.isRefreshing}
      onRefresh={() => void refreshQueue()}
      onEndReached={() => void pages.loadNextPage()}
    />
  );
}

function renderCard(event: ReviewCardEvent): ReactNode {
  return <ReviewCard event={event} onPress={() => openReviewEvent(event.id)} />;
}

/** An unconfirmed figure leads straight to its form. */
function renderDocumentCard(event: ReviewCardEvent): ReactNode {
  if (!event.review?.flagReasons.includes('unconfirmed_figure')) return renderCard(event);
  return <ReviewCard event={event} onPress={() => openFactsForm(event.id)} />;
}
