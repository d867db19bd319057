import { MAX_GUEST_STOCKS } from '@egx/rules/limits';
import { createPersistedStore } from '../../device/persisted-store';

export interface WatchItem {
  companyId: string;
  isOwned: boolean;
}

export const useWatchlist = createPersistedStore<{ items: WatchItem[] }>({
  name: 'watchlist',
  version: 1,
  initialState: { items: [] },
});

/** The followed stocks, in the user's order. */
export function useWatchItems(): WatchItem[] {
  return useWatchlist(({ items }) => items);
}

export function useWatchItem(companyId: string): WatchItem | undefined {
  return useWatchlist(({ items }) => items.find((item) => item.companyId === companyId));
}

/** Inserts `item` at `index`, by default at the end. Returns false when the watchlist is full. */
export function addWatchItem(item: WatchItem, index = Infinity): boolean {
  const { items } = useWatchlist.getState();
  if (items.some(({ companyId }) => companyId === item.companyId)) return true;
  if (items.length >= MAX_GUEST_STOCKS) return false;
  useWatchlist.setState({ items: [...items.slice(0, index), item, ...items.slice(index)] });
  return true;
}

export function removeWatchItem(companyId: string): void {
  useWatchlist.setState(({ items }) => ({ items: items.filter((item) => item.companyId !== companyId) }));
}

export function updateWatchItem(companyId: string, changes: Partial<Omit<WatchItem, 'companyId'>>): void {
  useWatchlist.setState(({ items }) => ({
    items: items.map((item) => (item.companyId === companyId ? { ...item, ...changes } : item)),
  }));
}
