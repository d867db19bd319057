import { getTicker } from '@egx/rules/format';
import type { WatchItem } from '@egx/rules/watchlist';
import { t } from '@lingui/core/macro';
import { addWatchItem, removeWatchItem, restoreWatchItem, useWatchlist } from '../../stores/watchlist-store';
import { showToast } from '../../ui/toast';
import { showStockLimitSheet } from './stock-limit-sheet';

export interface CompanyReference {
  id: string;
  symbol: string;
}

/** Follows `company`, or explains the limit when the watchlist is full. */
export function followStock(company: CompanyReference): void {
  if (!addWatchItem(company.id)) showStockLimitSheet();
}

/** Unfollows `company` and offers Undo, which restores its position and settings. */
export function unfollowStock(company: CompanyReference): void {
  const { items } = useWatchlist.getState();
  const item = items.find(({ companyId }) => companyId === company.id);
  if (!item) return;

  removeWatchItem(company.id);
  const symbol = getTicker(company.symbol);
  showToast({
    message: t`Removed ${symbol} from your stocks`,
    action: { label: t`Undo`, onPress: () => restoreStock(item, items.indexOf(item)) },
  });
}

function restoreStock(item: WatchItem, index: number): void {
  if (!restoreWatchItem(item, index)) showStockLimitSheet();
}
