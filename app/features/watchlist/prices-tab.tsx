import type { WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import { keyBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { UpcomingDates } from '../../components/calendar/upcoming-dates';
import type { WatchedStock } from '../../components/watchlist/watchlist-query';
import { moveWatchItem } from '../../stores/watchlist-store';
import { SPACING } from '../../ui/theme';
import { WatchlistRow } from './watchlist-row';

const LONG_PRESS_MS = 350;

interface PricesTabProps {
  items: readonly WatchItem[];
  stocks: readonly WatchedStock[];
  newestQuoteTime: string | undefined;
  rowCount: number;
  isEditing: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export const PricesTab = memo(function PricesTab({
  items,
  stocks,
  newestQuoteTime,
  rowCount,
  isEditing,
  scrollRef,
}: PricesTabProps): ReactNode {
  const { t } = useLingui();
  const stocksById = keyBy(stocks, (stock) => stock.id);
  return (
    <>
      <Sortable.Grid
        data={items.slice(0, rowCount)}
        keyExtractor={getCompanyId}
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
      {rowCount >= items.length && (
        <UpcomingDates heading={t`Coming up for your stocks`} companyIds={items.map(getCompanyId)} />
      )}
    </>
  );
});

function getCompanyId(item: WatchItem): string {
  return item.companyId;
}
