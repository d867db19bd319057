import type { WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import { maxBy } from 'es-toolkit';
import { useScrollToTop } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useQuery } from 'urql';
import { useIsScreenVisible } from '../../api/polling';
import { QueryFallback } from '../../api/query-fallback';
import { usePolledQuery } from '../../api/use-polled-query';
import { useSavedCompanies } from '../../components/company/companies-query';
import { PriceStatus } from '../../components/company/trading-state';
import {
  getSummariesVariables,
  HistorySummariesQuery,
  savedHistorySummaries,
} from '../../components/watchlist/history-summaries';
import {
  getWatchlistVariables,
  savedWatchlist,
  WatchlistQuery,
} from '../../components/watchlist/watchlist-query';
import { useIsOffline } from '../../device/connectivity';
import { useSavedData } from '../../stores/saved-result';
import { Callout } from '../../ui/callout';
import { RefreshControl } from '../../ui/refresh-control';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { Tabs } from '../../ui/tabs';
import { SPACING } from '../../ui/theme';
import { DividendsTab } from './dividends-tab';
import { HoldingsCard } from './holdings-card';
import { PricesTab } from './prices-tab';
import { ResultsTab } from './results-tab';
import { ShareCountOffer } from './share-count-offer';
import { useMountedRowCount } from './use-mounted-row-count';

const SCROLL_THROTTLE_MS = 100;

export function WatchlistBody({
  items,
  isEditing,
}: {
  items: readonly WatchItem[];
  isEditing: boolean;
}): ReactNode {
  const { t } = useLingui();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [result, refetch] = usePolledQuery(WatchlistQuery, getWatchlistVariables(items));
  const { error, fetching, stale } = result;
  const data = useSavedData(savedWatchlist, result);
  const hasSavedCompanies = useSavedCompanies().length > 0;
  // After a failure, the saved companies can still name the rows.
  const showsRows = Boolean(data ?? (error && hasSavedCompanies));
  const [summariesResult, refetchSummaries] = useQuery({
    query: HistorySummariesQuery,
    variables: getSummariesVariables(items),
    requestPolicy: 'cache-and-network',
    pause: !useIsScreenVisible(),
  });
  const summaries = useSavedData(savedHistorySummaries, summariesResult)?.companyHistories;
  const [selectedTab, setSelectedTab] = useState<'prices' | 'results' | 'dividends'>('prices');
  const tab = isEditing ? 'prices' : selectedTab;
  const { mountedRowCount, handleScroll } = useMountedRowCount();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !fetching && !stale) setIsRefreshing(false);
  useScrollToTop(scrollRef);

  function refreshPrices(): void {
    refetch();
    refetchSummaries();
    setIsRefreshing(true);
  }

  if (!showsRows)
    return (
      <QueryFallback
        result={result}
        onRetry={refetch}
        cardCount={Math.min(items.length, 8)}
        lineWidths={['30%', '55%']}
      />
    );

  const stocks = data?.watchedStocks ?? [];
  const newestQuoteTime = maxBy(
    stocks.flatMap(({ company }) => company.quote?.asOf ?? []),
    Date.parse,
  );

  function renderHistoryTab(): ReactNode {
    if (!summaries && summariesResult.fetching) return <SectionPlaceholder />;
    if (!summaries)
      return <SectionPlaceholder message={t`The figures could not be loaded`} onRetry={refetchSummaries} />;
    if (tab === 'dividends') return <DividendsTab rowCount={mountedRowCount} />;
    const followedSummaries = summaries.filter(({ id }) => items.some(({ companyId }) => companyId === id));
    return <ResultsTab histories={followedSummaries} rowCount={mountedRowCount} />;
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      onScroll={handleScroll}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshPrices} />}
    >
      {!isEditing && (
        <>
          {/* A cached "Market open" may no longer be true. */}
          <PriceStatus
            state={result.data && !error ? result.data.marketState : null}
            asOf={newestQuoteTime}
          />
          <HoldingsCard stocks={stocks} newestQuoteTime={newestQuoteTime} />
          <ShareCountOffer />
          <Tabs
            label={t`Views of your stocks`}
            options={[
              { value: 'prices', label: t`Prices` },
              { value: 'results', label: t({ message: 'Results', context: 'tab' }) },
              { value: 'dividends', label: t({ message: 'Dividends', context: 'tab' }) },
            ]}
            value={tab}
            onChange={setSelectedTab}
          />
        </>
      )}
      {error && !isOffline && (
        <Callout
          icon={CircleAlert}
          tone="warning"
          text={t`Prices could not be updated. Pull down to try again.`}
        />
      )}
      {tab === 'prices' ? (
        <PricesTab
          items={items}
          stocks={stocks}
          newestQuoteTime={newestQuoteTime}
          rowCount={mountedRowCount}
          isEditing={isEditing}
          scrollRef={scrollRef}
        />
      ) : (
        renderHistoryTab()
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
