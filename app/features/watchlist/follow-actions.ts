import { t } from '@lingui/core/macro';
import { showToast } from '../../ui/toast';
import { formatSymbol } from '../company/company-name';
import { showStockLimitSheet } from './stock-limit-sheet';
import { addWatchItem, removeWatchItem, useWatchlist, type WatchItem } from './watchlist-store';

export interface CompanyReference {
  id: string;
  symbol: string;
}

/** Follows `company`, or explains the limit when the watchlist is full. */
export function followStock(company: CompanyReference): void {
  addOrShowLimit({ companyId: company.id, isOwned: false });
}

/** Unfollows `company` and offers Undo, which restores its position and settings. */
export function unfollowStock(company: CompanyReference): void {
  const { items } = useWatchlist.getState();
  const item = items.find(({ companyId }) => companyId === company.id);
  if (!item) return;

  removeWatchItem(company.id);
  const symbol = formatSymbol(company.symbol);
  showToast({
    message: t`Removed ${symbol} from your stocks`,
    action: { label: t`Undo`, onPress: () => addOrShowLimit(item, items.indexOf(item)) },
  });
}

function addOrShowLimit(item: WatchItem, index?: number): void {
  if (!addWatchItem(item, index)) showStockLimitSheet();
}
