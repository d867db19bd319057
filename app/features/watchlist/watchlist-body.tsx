import type { WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import { keyBy, maxBy } from 'es-toolkit';
import { useScrollToTop } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { QueryFallback } from '../../api/query-fallback';
import { usePolledQuery } from '../../api/use-polled-query';
import { UpcomingDates } from '../../components/calendar/upcoming-dates';
import { useSavedCompanies } from '../../components/company/companies-query';
import { PriceStatus } from '../../components/company/trading-state';
import {
  getWatchlistVariables,
  savedWatchlist,
  WatchlistQuery,
} from '../../components/watchlist/watchlist-query';
import { useIsOffline } from '../../device/connectivity';
import { useSavedData } from '../../stores/saved-result';
import { moveWatchItem } from '../../stores/watchlist-store';
import { Callout } from '../../ui/callout';
import { RefreshControl } from '../../ui/refresh-control';
import { SPACING } from '../../ui/theme';
import { useMountedRowCount } from './use-mounted-row-count';
import { WatchlistRow } from './watchlist-row';

const LONG_PRESS_MS = 350;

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
  const mountedRowCount = useMountedRowCount(showsRows ? items.length : 0);
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !fetching && !stale) setIsRefreshing(false);
  useScrollToTop(scrollRef);

  function refreshPrices(): void {
    refetch();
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
  const stocksById = keyBy(stocks, (stock) => stock.id);
  const newestQuoteTime = maxBy(
    stocks.flatMap(({ company }) => company.quote?.asOf ?? []),
    Date.parse,
  );
  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshPrices} />}
    >
      {/* A cached "Market open" may no longer be true. */}
      {!isEditing && (
        <PriceStatus state={result.data && !error ? result.data.marketState : null} asOf={newestQuoteTime} />
      )}
      {error && !isOffline && (
        <Callout
          icon={CircleAlert}
          tone="warning"
          text={t`Prices could not be updated. Pull down to try again.`}
        />
      )}
      <Sortable.Grid
        data={items.slice(0, mountedRowCount)}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <WatchlistRow
            item={item}
            stock={stocksById[item.companyId]}
            index={index}
            rowCount={items.length}
            newestQuoteTime={newestQuoteTime}
            isEditing={isEditing}
          />
        )}
        onDragEnd={({ key, toIndex }) => moveWatchItem(key, toIndex)}
        customHandle
        hapticsEnabled
        dragActivationDelay={isEditing ? 0 : LONG_PRESS_MS}
        scrollableRef={scrollRef}
        rowGap={SPACING.sm}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.03}
      />
      <UpcomingDates
        heading={t`Coming up for your stocks`}
        companyIds={items.map(({ companyId }) => companyId)}
      />
    </Animated.ScrollView>
  );
}

function getItemKey(item: WatchItem): string {
  return item.companyId;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
