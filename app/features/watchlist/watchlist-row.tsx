import { getTicker } from '@egx/rules/format';
import type { WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { useSavedCompanies } from '../../components/company/companies-query';
import { unfollowStock } from '../../components/watchlist/follow-actions';
import { useUnreadCount, type WatchedStock } from '../../components/watchlist/watchlist-query';
import { openStock } from '../../navigation/open-stock';
import { moveWatchItem } from '../../stores/watchlist-store';
import { Card } from '../../ui/card';
import { useHasLargeText } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { MIN_TARGET_SIZE } from '../../ui/theme';
import { RowPrice } from './row-price';
import { RowTitle } from './row-title';
import { SwipeableCard } from './swipeable-card';

interface WatchlistRowProps {
  item: WatchItem;
  /** Absent for a stock that was added offline. */
  stock: WatchedStock | undefined;
  index: number;
  rowCount: number;
  newestQuoteTime: string | undefined;
  isEditing: boolean;
}

export const WatchlistRow = memo(function WatchlistRow({
  item,
  stock,
  index,
  rowCount,
  newestQuoteTime,
  isEditing,
}: WatchlistRowProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const id = item.companyId;
  const savedCompany = useSavedCompanies().find((candidate) => candidate.id === id);
  const company = stock?.company ?? savedCompany ?? { id, symbol: id };
  const symbol = getTicker(company.symbol);
  const unreadCount = useUnreadCount(stock, item);

  const remove = { label: t`Remove ${symbol}`, disabled: false, onPress: () => unfollowStock(company) };
  const moveUp = {
    label: t`Move ${symbol} up`,
    disabled: index === 0,
    onPress: () => moveWatchItem(id, index - 1),
  };
  const moveDown = {
    label: t`Move ${symbol} down`,
    disabled: index === rowCount - 1,
    onPress: () => moveWatchItem(id, index + 1),
  };

  if (isEditing) {
    return (
      <Card style={styles.editCard}>
        <Row>
          <IconButton icon={CircleMinus} size={22} color="critical" {...remove} />
          <RowTitle company={company} isOwned={item.isOwned} unreadCount={0} showsName={!hasLargeText} />
          <IconButton icon={ChevronUp} size={22} {...moveUp} />
          <IconButton icon={ChevronDown} size={22} {...moveDown} />
          <Sortable.Handle style={styles.handle}>
            <Icon source={GripVertical} color="muted" />
          </Sortable.Handle>
        </Row>
      </Card>
    );
  }

  const actions = [moveUp, moveDown, remove].filter((action) => !action.disabled);
  const Layout = hasLargeText ? Column : Row;
  return (
    <Sortable.Handle>
      <SwipeableCard
        onPress={() => openStock(id)}
        onRemove={remove.onPress}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
      >
        <Layout gap={hasLargeText ? 'xxs' : 'sm'}>
          <RowTitle
            company={company}
            isOwned={item.isOwned}
            unreadCount={unreadCount}
            grows={!hasLargeText}
          />
          {stock && <RowPrice stock={stock} newestQuoteTime={newestQuoteTime} />}
        </Layout>
      </SwipeableCard>
    </Sortable.Handle>
  );
});

const styles = StyleSheet.create({
  editCard: { paddingHorizontal: 0 },
  handle: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
