import { MINUTE_MS } from '@egx/rules/durations';
import { getTicker } from '@egx/rules/format';
import type { WatchItem } from '@egx/rules/watchlist';
import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { onSignOut } from '../../stores/session-store';
import { addWatchItem, removeWatchItem, restoreWatchItem, useWatchlist } from '../../stores/watchlist-store';
import { hideToast, showToast } from '../../ui/toast';
import { showStockLimitSheet } from './stock-limit-sheet';

export interface CompanyReference {
  id: string;
  symbol: string;
}

interface RecentRemoval {
  item: WatchItem;
  index: number;
  removedAtMs: number;
}

/** Following a stock again within this time undoes its removal, as after a double tap on its star. */
const UNDO_WINDOW_MS = 5 * MINUTE_MS;

/** By company id. */
const useRecentRemovals = create<Partial<Record<string, RecentRemoval>>>(() => ({}));

onSignOut(() => useRecentRemovals.setState({}, true));

/** Follows `company`, or explains the limit when the watchlist is full. */
export function followStock(company: CompanyReference): void {
  const removal = useRecentRemovals.getState()[company.id];
  if (removal && Date.now() - removal.removedAtMs < UNDO_WINDOW_MS) {
    hideToast();
    restoreStock(removal);
  } else if (!addWatchItem(company.id)) {
    showStockLimitSheet();
  }
}

/** Unfollows `company` and offers Undo, which restores its position and settings. */
export function unfollowStock(company: CompanyReference): void {
  const { items } = useWatchlist.getState();
  const item = items.find(({ companyId }) => companyId === company.id);
  if (!item) return;

  const removal = { item, index: items.indexOf(item), removedAtMs: Date.now() };
  useRecentRemovals.setState({ [company.id]: removal });
  removeWatchItem(company.id);
  const symbol = getTicker(company.symbol);
  showToast({
    message: t`Removed ${symbol} from your stocks`,
    action: { label: t`Undo`, onPress: () => restoreStock(removal) },
  });
}

function restoreStock({ item, index }: RecentRemoval): void {
  useRecentRemovals.setState({ [item.companyId]: undefined });
  if (!restoreWatchItem(item, index)) showStockLimitSheet();
}
