import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, useRef, type ReactNode } from 'react';
import { NextPageFooter } from '../../api/next-page-footer';
import { QueryFallback } from '../../api/query-fallback';
import { useEventPages } from '../../api/use-event-pages';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import type { FeedCriteria } from './feed-criteria';
import { FeedQuery } from './feed-query';
import { buildFeedRows, getFeedRowKey, getFeedRowType, renderFeedRow } from './feed-rows';
import { NewEventsPill } from './new-events-pill';
import { useNewEvents } from './use-new-events';

export function FeedList({ criteria }: { criteria: FeedCriteria }): ReactNode {
  const { t } = useLingui();
  const listRef = useRef<LegendListRef>(null);
  const pages = useEventPages(FeedQuery, criteria, (data) => data.feed.nextCursor);
  const events = pages.result.data?.feed.events;
  const rows = useMemo(() => buildFeedRows(events ?? []), [events]);
  const { newEventCount, dismissNewEvents } = useNewEvents(
    criteria,
    events ?? [],
    pages.nextPageStatus !== 'none',
  );
  useScrollToTop(listRef);

  async function refreshFeed(): Promise<void> {
    const isRefreshed = await pages.refresh();
    if (isRefreshed) dismissNewEvents();
    else showToast({ message: t`The feed could not be updated. Check your connection.` });
  }

  function showNewEvents(): void {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void refreshFeed();
  }

  if (!events) return <QueryFallback result={pages.result} onRetry={pages.retry} />;
  return (
    <Column grows>
      {events.length === 0 ? (
        <EmptyState
          icon={Inbox}
          title={t`No events here yet`}
          message={t`Events that match this filter will appear as they are published.`}
          action={{ label: t`Refresh`, onPress: () => void refreshFeed() }}
        />
      ) : (
        <CardList
          ref={listRef}
          items={rows}
          getKey={getFeedRowKey}
          getType={getFeedRowType}
          renderItem={renderFeedRow}
          estimatedItemHeight={110}
          footer={<NextPageFooter status={pages.nextPageStatus} onRetry={() => void pages.loadNextPage()} />}
          isRefreshing={pages.isRefreshing}
          onRefresh={() => void refreshFeed()}
          onEndReached={() => void pages.loadNextPage()}
        />
      )}
      {newEventCount > 0 && <NewEventsPill eventCount={newEventCount} onPress={showNewEvents} />}
    </Column>
  );
}
