import { DEFAULT_FEED_IMPORTANCE, HIGH_IMPORTANCE, MIN_IMPORTANCE } from '@egx/rules/events';
import type { WatchItem } from '@egx/rules/watchlist';
import { useMemo } from 'react';
import { usePreferences } from './preferences';
import { useWatchItems } from './watchlist-store';

export type FeedFilter = 'all' | 'mine' | 'high';

/** The arguments of the `feed` field. */
export type FeedCriteria = {
  minImportance: number;
  /** Null for all companies. */
  companyIds: string[] | null;
  ownedCompanyIds: string[];
};

export function useFeedCriteria(filter: FeedFilter): FeedCriteria {
  const watchItems = useWatchItems();
  const showsRoutineEvents = usePreferences((preferences) => preferences.showsRoutineEvents);
  return useMemo(
    () => getFeedCriteria(filter, watchItems, showsRoutineEvents),
    [filter, watchItems, showsRoutineEvents],
  );
}

export function getFeedCriteria(
  filter: FeedFilter,
  watchItems: readonly WatchItem[],
  showsRoutineEvents: boolean,
): FeedCriteria {
  const defaultImportance = showsRoutineEvents ? MIN_IMPORTANCE : DEFAULT_FEED_IMPORTANCE;
  return {
    minImportance: filter === 'high' ? HIGH_IMPORTANCE : defaultImportance,
    companyIds: filter === 'mine' ? getSortedIds(watchItems) : null,
    ownedCompanyIds: getSortedIds(watchItems.filter((item) => item.isOwned)),
  };
}

export function matchesCriteria(
  event: { importance: number; companies: { id: string }[] },
  { minImportance, companyIds }: FeedCriteria,
): boolean {
  if (event.importance < minImportance) return false;
  return companyIds === null || event.companies.some(({ id }) => companyIds.includes(id));
}

/** Sorted, so that reordering the watchlist keeps the feed's cache key. */
function getSortedIds(items: readonly WatchItem[]): string[] {
  return items.map((item) => item.companyId).sort();
}
