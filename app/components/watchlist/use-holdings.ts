import { listChangesBetween } from '@egx/rules/holdings';
import type { IsoDate } from '@egx/rules/market-time';
import { getMonthStart, MONTHS_PER_YEAR } from '@egx/rules/months';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePreferences } from '../../stores/preferences';
import { useShareCounts, useWatchItems, useWatchlist } from '../../stores/watchlist-store';
import { useToday } from '../../ui/today';
import type { HistorySummary, ShareChange } from '../history/history-data';
import { savedHistorySummaries } from './history-summaries';

const MASK = '••••';

export interface Holding {
  companyId: string;
  shareCount: number;
  countedOn: IsoDate;
  /** The bonus issues and splits since `countedOn`. While there are any, compute no amount from the count. */
  pendingChanges: ShareChange[];
  history: HistorySummary | undefined;
}

/** The owned stocks that have a share count. It sends no request. */
export function useHoldings(): Holding[] {
  const today = useToday();
  const items = useWatchItems();
  const shareCounts = useShareCounts();
  const shareCountDays = useWatchlist((state) => state.shareCountDays);
  const histories = useStore(savedHistorySummaries.store, ({ data }) => data?.companyHistories);
  return useMemo(
    () =>
      items.flatMap(({ companyId, isOwned }) => {
        const shareCount = shareCounts[companyId];
        if (!isOwned || !shareCount) return [];
        const history = histories?.find(({ id }) => id === companyId);
        // A count without a date may be older than any change of the past year.
        const countedOn = shareCountDays[companyId] ?? getMonthStart(today, -MONTHS_PER_YEAR);
        const pendingChanges = listChangesBetween(history?.shareChanges ?? [], countedOn, today);
        return { companyId, shareCount, countedOn, pendingChanges, history };
      }),
    [histories, items, shareCountDays, shareCounts, today],
  );
}

/** Returns a function that replaces a count or an amount of the user's with dots while amounts are hidden. */
export function useAmountMask(): (text: string) => string {
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  return (text) => (hidesAmounts ? MASK : text);
}
