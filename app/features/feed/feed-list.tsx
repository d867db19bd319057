import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { NextPageFooter } from '../../api/next-page-footer';
import { QueryFallback } from '../../api/query-fallback';
import { useEventPages } from '../../api/use-event-pages';
import type { FeedCriteria } from '../../stores/feed-criteria';
import { requestOfflineSync } from '../../stores/offline-sync-requests';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { useAdViewCounter } from '../ads/interactions';
import { useAdSlots } from '../ads/use-ad-slots';
import { FeedQuery } from './feed-query';
import { buildFeedRows, getFeedRowKey, getFeedRowType, listAdSlots, renderFeedRow } from './feed-rows';
import { FilingsNotice } from './filings-notice';
import { NewEventsPill } from './new-events-pill';
import { useFeedEvents } from './use-feed-events';
import { useNewEvents } from './use-new-events';

export function FeedList({ criteria }: { criteria: FeedCriteria }): ReactNode {
  const { t } = useLingui();
  const listRef = useRef<LegendListRef>(null);
  const pages = useEventPages(FeedQuery, criteria, (data) => data.feed.nextCursor);
  const { ads, feed, filingsBehindSince } = pages.result.data ?? {};
  const events = useFeedEvents(criteria, feed?.events);
  const isFullyLoaded = feed?.nextCursor === null;
  const adSlots = useAdSlots(ads, events, !isFullyLoaded);
  const countAdViews = useAdViewCounter();
  const rows = useMemo(() => buildFeedRows(events ?? [], adSlots), [events, adSlots]);
  const { newEventCount, dismissNewEvents } = useNewEvents(
    criteria,
    events ?? [],
    pages.nextPageStatus !== 'none',
  );
  useScrollToTop(listRef);

  const rowCountAtEnd = useRef<number>(undefined);

  function loadOlderEvents(): void {
    rowCountAtEnd.current = rows.length;
    void pages.loadNextPage();
  }

  // A page of events that were already saved adds no row, so the list would not report its end again.
  const continueLoading = useEffectEvent(() => {
    if (rowCountAtEnd.current === rows.length) void pages.loadNextPage();
    else rowCountAtEnd.current = undefined;
  });
  useEffect(() => continueLoading(), [feed?.nextCursor]);

  async function refreshFeed(): Promise<void> {
    if (await pages.refreshPages()) {
      dismissNewEvents();
      requestOfflineSync();
    } else {
      showToast({ message: t`The feed could not be updated. Check your connection.` });
    }
  }

  function showNewEvents(): void {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void refreshFeed();
  }

  if (!events) return <QueryFallback result={pages.result} onRetry={pages.retryQuery} />;
  return (
    <>
      {filingsBehindSince && <FilingsNotice behindSince={filingsBehindSince} />}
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
            footer={<NextPageFooter status={pages.nextPageStatus} onRetry={loadOlderEvents} />}
            isRefreshing={pages.isRefreshing}
            onRefresh={() => void refreshFeed()}
            onEndReached={loadOlderEvents}
            onItemsViewed={(viewedRows) => countAdViews(listAdSlots(viewedRows))}
          />
        )}
        {newEventCount > 0 && <NewEventsPill eventCount={newEventCount} onPress={showNewEvents} />}
      </Column>
    </>
  );
}
