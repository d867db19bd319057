import { SECOND_MS } from '@egx/rules/durations';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { use, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UiOverridesContext } from './overrides';
import { RefreshControl } from './refresh-control';
import { SPACING } from './theme';

const KEYBOARD_PROPS = { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const;

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: SECOND_MS };

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Separates items of different shapes, such as headings and cards, for size estimates. */
  getType?: (item: Item) => string;
  /** A new function re-renders all visible items, so keep its identity stable. */
  renderItem: (item: Item) => ReactNode;
  /** Reuses a cell's views for another item of its type. An item with state then needs a `key`. */
  recyclesItems?: boolean;
  /** Sizes the pool of cells, so estimate low. */
  estimatedItemHeight: number;
  header?: ReactElement;
  footer?: ReactElement;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  onEndReached?: () => void;
  /** Receives the items that meet `VIEWABILITY_CONFIG`, whenever they change. */
  onItemsViewed?: (items: Item[]) => void;
  ref?: Ref<LegendListRef>;
}

/** A virtualised list with the standard gutters and gaps, and optional pull to refresh. */
export function CardList<Item>({
  items,
  getKey,
  getType,
  renderItem,
  recyclesItems = false,
  estimatedItemHeight,
  header,
  footer,
  isRefreshing = false,
  onRefresh,
  onEndReached,
  onItemsViewed,
  ref,
}: CardListProps<Item>): ReactNode {
  const { listKeyboardProps = KEYBOARD_PROPS } = use(UiOverridesContext);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const renderCell = useCallback(
    ({ item }: { item: Item }) => <View style={styles.cell}>{renderItem(item)}</View>,
    [renderItem],
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.list}>
      <LegendList
        ref={ref}
        data={items}
        extraData={renderCell}
        keyExtractor={getKey}
        getItemType={getType}
        renderItem={renderCell}
        recycleItems={recyclesItems}
        estimatedItemSize={estimatedItemHeight}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        viewabilityConfig={onItemsViewed && VIEWABILITY_CONFIG}
        onViewableItemsChanged={
          onItemsViewed &&
          (({ viewableItems }) => onItemsViewed(viewableItems.map(({ item }: { item: Item }) => item)))
        }
        {...listKeyboardProps}
        style={styles.list}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
