import { DEFAULT_FEED_IMPORTANCE, HIGH_IMPORTANCE, MIN_IMPORTANCE, type Topic } from '@egx/rules/events';
import type { WatchItem } from '@egx/rules/watchlist';
import { useMemo } from 'react';
import { createPersistedStore } from '../device/persisted-store';
import { usePreferences } from './preferences';
import { useWatchItems } from './watchlist-store';

interface FeedFilters {
  scope: 'all' | 'mine' | 'high';
  topic: Topic | null;
}

export const useFeedFilters = createPersistedStore<FeedFilters>({
  name: 'feed-filters',
  version: 1,
  initialState: { scope: 'all', topic: null },
});

/** The arguments of the `feed` field. */
export type FeedCriteria = {
  minImportance: number;
  /** Null for all companies. */
  companyIds: string[] | null;
  ownedCompanyIds: string[];
  topic: Topic | null;
  omitsPaperwork: boolean;
};

interface FilteredEvent {
  importance: number;
  topic: Topic;
  otherActions: { topic: Topic }[];
  isPaperwork: boolean;
  companies: { id: string }[];
}

export function useFeedCriteria(): FeedCriteria {
  const { scope, topic } = useFeedFilters();
  const watchItems = useWatchItems();
  const showsRoutineEvents = usePreferences((preferences) => preferences.showsRoutineEvents);
  return useMemo(
    () => ({
      minImportance: {
        all: getDefaultImportance(showsRoutineEvents),
        mine: MIN_IMPORTANCE,
        high: HIGH_IMPORTANCE,
      }[scope],
      companyIds: scope === 'mine' ? getSortedIds(watchItems) : null,
      ownedCompanyIds: getSortedIds(watchItems.filter((item) => item.isOwned)),
      topic,
      omitsPaperwork: scope === 'mine' && !showsRoutineEvents,
    }),
    [scope, topic, watchItems, showsRoutineEvents],
  );
}

export function getDefaultImportance(showsRoutineEvents: boolean): number {
  return showsRoutineEvents ? MIN_IMPORTANCE : DEFAULT_FEED_IMPORTANCE;
}

export function matchesCriteria(
  event: FilteredEvent,
  { minImportance, companyIds, topic, omitsPaperwork }: FeedCriteria,
): boolean {
  if (event.importance < minImportance || (omitsPaperwork && event.isPaperwork)) return false;
  if (topic && ![event, ...event.otherActions].some((action) => action.topic === topic)) return false;
  return companyIds === null || event.companies.some(({ id }) => companyIds.includes(id));
}

/** Sorted, so that reordering the watchlist keeps the feed's cache key. */
export function getSortedIds(items: readonly WatchItem[]): string[] {
  return items.map((item) => item.companyId).sort();
}
