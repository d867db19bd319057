import { MAX_GUEST_STOCKS, MAX_USER_STOCKS } from '@egx/rules/limits';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import {
  applyEdits,
  DEFAULT_ALERT_LEVEL,
  type AlertLevel,
  type WatchItem,
  type WatchlistEdit,
} from '@egx/rules/watchlist';
import { isEqual } from 'es-toolkit';
import { createPersistedStore } from '../device/persisted-store';
import { toServerTime } from './server-clock';
import { onSignOut } from './session-store';

/** The edits that the server has not acknowledged, oldest first. */
export interface Outbox {
  userId: string;
  clientId: string;
  /** `edits[0]` has the next sequence number. */
  acknowledgedSequence: number;
  edits: WatchlistEdit[];
}

/** By company id. */
type ShareCounts = Partial<Record<string, number>>;

interface WatchlistState {
  /** The list as the user sees it, with the queued edits applied. */
  items: readonly WatchItem[];
  /** Kept apart from `items`, so that no edit can send one to the server. */
  shareCounts: ShareCounts;
  /** The day on which each count was last entered or confirmed. A count from release 1.0.0 has none. */
  shareCountDays: Partial<Record<string, IsoDate>>;
  /** Null for a guest's list. */
  outbox: Outbox | null;
}

const INITIAL_STATE: WatchlistState = { items: [], shareCounts: {}, shareCountDays: {}, outbox: null };

export const useWatchlist = createPersistedStore({
  name: 'watchlist',
  version: 1,
  initialState: INITIAL_STATE,
});

onSignOut(clearWatchlist);

export function clearWatchlist(): void {
  useWatchlist.setState(INITIAL_STATE);
}

/** The followed stocks, in the user's order. */
export function useWatchItems(): readonly WatchItem[] {
  return useWatchlist(({ items }) => items);
}

export function useWatchItem(companyId: string): WatchItem | undefined {
  return useWatchlist(({ items }) => items.find((item) => item.companyId === companyId));
}

export function useHasQueuedEdits(): boolean {
  return useWatchlist(({ outbox }) => outbox !== null && outbox.edits.length > 0);
}

export function useShareCounts(): ShareCounts {
  return useWatchlist(({ shareCounts }) => shareCounts);
}

/** A count outlives its item's removal, for Undo. Show it only for an owned item. */
export function useShareCount(companyId: string): number | undefined {
  return useWatchlist(({ shareCounts }) => shareCounts[companyId]);
}

export function setShareCount(
  companyId: string,
  shareCount: number | undefined,
  day: IsoDate = getMarketDay(new Date()),
): void {
  useWatchlist.setState(({ shareCounts, shareCountDays }) => ({
    shareCounts: { ...shareCounts, [companyId]: shareCount },
    shareCountDays: { ...shareCountDays, [companyId]: shareCount ? day : undefined },
  }));
}

/** Appends a stock with the default settings. Returns false when the watchlist is full. */
export function addWatchItem(companyId: string): boolean {
  if (useWatchlist.getState().items.some((item) => item.companyId === companyId)) return true;
  setShareCount(companyId, undefined);
  const lastReadAt = new Date(toServerTime(Date.now())).toISOString();
  return commitEdit({ type: 'add', companyId, isOwned: false, alertLevel: DEFAULT_ALERT_LEVEL, lastReadAt });
}

/** Undoes the removal of `item` from `index`. Returns false when the watchlist is full. */
export function restoreWatchItem(item: WatchItem, index: number): boolean {
  return commitEdit({ type: 'restore', ...item, index });
}

export function removeWatchItem(companyId: string): void {
  commitEdit({ type: 'remove', companyId });
}

/** `toIndex` is the stock's index after the move. */
export function moveWatchItem(companyId: string, toIndex: number): void {
  const otherItems = useWatchlist.getState().items.filter((item) => item.companyId !== companyId);
  const previousItem = otherItems[Math.min(toIndex, otherItems.length) - 1];
  commitEdit({ type: 'move', companyId, afterCompanyId: previousItem?.companyId ?? null });
}

export function setOwned(companyId: string, isOwned: boolean): void {
  commitEdit({ type: 'set_owned', companyId, isOwned });
}

export function setAlertLevel(companyId: string, alertLevel: AlertLevel): void {
  commitEdit({ type: 'set_alert_level', companyId, alertLevel });
}

/** `lastReadAt` must come from the server: a phone's clock that runs ahead would hide news. */
export function markRead(companyId: string, lastReadAt: string): void {
  commitEdit({ type: 'mark_read', companyId, lastReadAt });
}

/** Moves back the markers that the phone's clock has put after `serverTime`. The server never stores such a one. */
export function correctReadMarkers(serverTime: string): void {
  const serverTimeMs = Date.parse(serverTime);
  const { items } = useWatchlist.getState();
  const correctedItems = items.map((item) => {
    const markerMs = Date.parse(item.lastReadAt);
    if (markerMs <= serverTimeMs) return item;
    return { ...item, lastReadAt: new Date(Math.min(toServerTime(markerMs), serverTimeMs)).toISOString() };
  });
  if (!isEqual(correctedItems, items)) useWatchlist.setState({ items: correctedItems });
}

/** Applies and queues `edit` in one write. Returns false if the limit refuses it. */
function commitEdit(edit: WatchlistEdit): boolean {
  const { items, outbox } = useWatchlist.getState();
  const outcome = applyEdits(items, [edit], outbox ? MAX_USER_STOCKS : MAX_GUEST_STOCKS);
  if (!isEqual(outcome.items, items)) {
    useWatchlist.setState({
      items: outcome.items,
      outbox: outbox && { ...outbox, edits: [...outbox.edits, edit] },
    });
  }
  return outcome.refusedEdits.length === 0;
}
