import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { unionBy } from 'es-toolkit';
import { useScrollToTop } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { NextPageFooter } from '../../api/next-page-footer';
import { QueryFallback } from '../../api/query-fallback';
import { useEventPages } from '../../api/use-event-pages';
import type { FeedCriteria } from '../../stores/feed-criteria';
import { requestOfflineSync } from '../../stores/offline-sync-requests';
import { useWatchItems } from '../../stores/watchlist-store';
import { CardList } from '../../ui/card-list';
import { Column } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { useAdViewCounter } from '../ads/interactions';
import { useAdSlots } from '../ads/use-ad-slots';
import { useBriefingSync } from './briefing/use-briefing-sync';
import { foldResults } from './feed-cards';
import { FeedOverview } from './feed-overview';
import { FeedPlaceholder } from './feed-placeholder';
import { FeedQuery, type FeedEvent } from './feed-query';
import {
  buildFeedRows,
  getFeedRowKey,
  getFeedRowType,
  listAdSlots,
  renderFeedRow,
  type FeedRow,
} from './feed-rows';
import { FilingsNotice } from './filings-notice';
import { FilterBar } from './filter-bar';
import { NewEventsPill } from './new-events-pill';
import { useEventReveal } from './use-event-reveal';
import { useFeedEvents } from './use-feed-events';
import { useNewEvents } from './use-new-events';

const NO_EVENTS: FeedEvent[] = [];

const HEADER = (
  <View>
    <FeedOverview />
    <FilterBar />
  </View>
);

export function FeedList({ criteria }: { criteria: FeedCriteria }): ReactNode {
  const { t } = useLingui();
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  const watchItems = useWatchItems();
  const countAdViews = useAdViewCounter();
  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);

  const pages = useEventPages(FeedQuery, criteria, (data) => data.feed.nextCursor, {
    keepsPagesOnResume: true,
  });
  const { ads, feed: loadedFeed, filingsBehindSince } = pages.result.data ?? {};
  // While `fetching`, `data` still holds the events of the previous filter.
  const feed = pages.result.fetching ? undefined : loadedFeed;
  const events = useFeedEvents(criteria, criteria.companyIds?.length === 0 ? NO_EVENTS : feed?.events);
  const pageEnd = feed?.nextCursor ? events?.at(-1) : undefined;
  const cards = useMemo(() => foldResults(events ?? [], watchItems), [events, watchItems]);
  const adSlots = useAdSlots(ads, cards, feed?.nextCursor !== null);
  const rows = useMemo(
    () => buildFeedRows(cards, { adSlots, highlightedIds, pageEnd }),
    [cards, adSlots, highlightedIds, pageEnd],
  );

  const invalidateBriefing = useBriefingSync(startVisit);
  const reveal = useEventReveal({ listRef, rows, criteria, pageEnd, loadNextPage: pages.loadNextPage });
  const { newEvents, dismissNewEvents } = useNewEvents(
    { criteria, events: events ?? [], nextCursor: feed?.nextCursor },
    {
      onPublished({ companies }) {
        if (watchItems.some(({ companyId }) => companies.some(({ id }) => id === companyId)))
          invalidateBriefing();
      },
      onWithdrawn: invalidateBriefing,
    },
  );
  const newEventCount = unionBy(newEvents, reveal.unseenEvents, ({ id }) => id).length;

  const rowCountAtEnd = useRef<number>(undefined);

  function loadOlderEvents(): void {
    rowCountAtEnd.current = rows.length;
    void pages.loadNextPage();
  }

  // A page of saved events or folded results adds no row, so the list would not report its end again.
  const continueLoading = useEffectEvent(() => {
    if (rowCountAtEnd.current === rows.length) void pages.loadNextPage();
    else rowCountAtEnd.current = undefined;
  });
  useEffect(() => continueLoading(), [feed?.nextCursor]);

  async function reloadPages(): Promise<boolean> {
    const isReloaded = await pages.refreshPages();
    if (isReloaded) dismissNewEvents();
    return isReloaded;
  }

  function startVisit(): void {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (!feed) return;
    setHighlightedIds([]);
    reveal.clearUnseenEvents();
    void reloadPages();
  }

  async function refreshFeed(): Promise<boolean> {
    invalidateBriefing();
    if (!(await reloadPages())) {
      showToast({ message: t`The feed could not be updated. Check your connection.` });
      return false;
    }
    setHighlightedIds((ids) => [...ids, ...newEvents.map(({ id }) => id)]);
    requestOfflineSync();
    return true;
  }

  function handlePullToRefresh(): void {
    reveal.clearUnseenEvents();
    void refreshFeed();
  }

  async function showNextNewEvent(): Promise<void> {
    if (newEvents.length === 0 || (await refreshFeed())) reveal.revealNextEvent(newEvents);
  }

  function handleRowsViewed(viewedRows: FeedRow[]): void {
    countAdViews(listAdSlots(viewedRows));
    reveal.markRowsSeen(viewedRows);
  }

  function renderFooter(): ReactElement {
    if (events?.length) return <NextPageFooter status={pages.nextPageStatus} onRetry={loadOlderEvents} />;
    return (
      <View style={styles.placeholder}>
        {events ? (
          <FeedPlaceholder criteria={criteria} onRefresh={handlePullToRefresh} />
        ) : (
          <QueryFallback result={pages.result} onRetry={pages.retryQuery} cardCount={3} />
        )}
      </View>
    );
  }

  return (
    <>
      {filingsBehindSince && <FilingsNotice behindSince={filingsBehindSince} />}
      <Column grows>
        <CardList
          ref={listRef}
          items={rows}
          getKey={getFeedRowKey}
          getType={getFeedRowType}
          renderItem={renderFeedRow}
          recyclesItems
          estimatedItemHeight={110}
          header={HEADER}
          footer={renderFooter()}
          isRefreshing={pages.isRefreshing}
          onRefresh={handlePullToRefresh}
          onEndReached={loadOlderEvents}
          onItemsViewed={handleRowsViewed}
        />
        {newEventCount > 0 && (
          <NewEventsPill eventCount={newEventCount} onPress={() => void showNextNewEvent()} />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 440 },
});
