import { DAY_MS, HOUR_MS, SECOND_MS } from '@egx/rules/durations';
import { debounce, isEqual } from 'es-toolkit';
import { CombinedError, type AnyVariables, type Client } from 'urql';
import { create } from 'zustand';
import { refetchActiveQueries } from '../../api/offline-exchanges';
import { fetchQuery } from '../../api/requests';
import { startSyncTask } from '../../api/sync-task';
import { getPastEntriesVariables, savedPastEntries } from '../../components/calendar/calendar-query';
import { savedCompanies } from '../../components/company/companies-query';
import { removeStocksExcept } from '../../components/history/stock-store';
import { getSummariesVariables, savedHistorySummaries } from '../../components/watchlist/history-summaries';
import {
  advanceReadMarkers,
  getWatchlistVariables,
  savedWatchlist,
} from '../../components/watchlist/watchlist-query';
import { clearCacheStore } from '../../stores/cache-store';
import { getDefaultImportance, getSortedIds } from '../../stores/feed-criteria';
import { onOfflineSyncRequest } from '../../stores/offline-sync-requests';
import { usePreferences } from '../../stores/preferences';
import { useReadEvents } from '../../stores/read-events';
import { saveResult, type SavedResult } from '../../stores/saved-result';
import { onSignOut } from '../../stores/session-store';
import { useWatchlist } from '../../stores/watchlist-store';
import { removePersonalEvents } from '../event/event-store';
import { useChartStore } from '../stock/saved-stock';
import { syncEvents, type QueryFetcher, type SyncScope } from './sync-events';
import { syncStocks } from './sync-stocks';

/** Merges a series of watchlist edits into one run. */
const EDIT_DEBOUNCE_MS = 2 * SECOND_MS;

/** `hasServerError` is true from a run that the API answered with an error until a run succeeds. */
export const useSyncStatus = create(() => ({ hasServerError: false }));

let stopActiveSync: (() => void) | undefined;

onSignOut(() => {
  stopActiveSync?.();
  clearCacheStore(savedWatchlist.store);
  clearCacheStore(savedHistorySummaries.store);
  clearCacheStore(savedPastEntries.store);
  clearCacheStore(useChartStore);
  void removeStocksExcept([]);
  void removePersonalEvents();
});

/** Keeps the saved data up to date. Returns the function that stops it, after which no response is saved. */
export function startOfflineSync(client: Client): () => void {
  let isStopped = false;
  let scope = getSyncScope();

  const fetchData: QueryFetcher = async (query, variables) => {
    const data = await fetchQuery(client, query, variables);
    if (isStopped) throw new Error('The offline sync was stopped');
    return data;
  };
  const task = startSyncTask(async () => {
    scope = getSyncScope();
    try {
      await downloadChanges(fetchData, scope);
      if (useSyncStatus.getState().hasServerError) refetchActiveQueries(client);
      useSyncStatus.setState({ hasServerError: false });
    } catch (error) {
      if (isStopped) return;
      if (!(error instanceof CombinedError)) {
        // It waits for the next resume. Timed retries would repeat a download for as long as storage is full.
        console.warn('The offline sync failed', error);
      } else if (!error.networkError) {
        useSyncStatus.setState({ hasServerError: true });
        // The task retries, because no reconnection signals the end of this failure.
        throw error;
      }
    }
  });
  const checkScope = debounce(() => {
    if (!isEqual(scope, getSyncScope())) task.requestRun();
  }, EDIT_DEBOUNCE_MS);
  const cleanups = [
    task.stop,
    onOfflineSyncRequest(task.requestRun),
    useWatchlist.subscribe(checkScope),
    usePreferences.subscribe(checkScope),
    useReadEvents.subscribe(advanceReadMarkers),
    savedWatchlist.store.subscribe(advanceReadMarkers),
  ];

  function stopSync(): void {
    isStopped = true;
    cleanups.forEach((cleanup) => cleanup());
  }
  stopActiveSync = stopSync;
  return stopSync;
}

function getSyncScope(): SyncScope {
  const { showsRoutineEvents } = usePreferences.getState();
  return {
    minImportance: getDefaultImportance(showsRoutineEvents),
    companyIds: getSortedIds(useWatchlist.getState().items),
  };
}

async function downloadChanges(fetchData: QueryFetcher, scope: SyncScope): Promise<void> {
  await refreshResult(fetchData, savedCompanies, {}, DAY_MS);
  await refreshWatchlist(fetchData);
  await syncEvents(fetchData, scope);
  await syncStocks(fetchData, scope.companyIds);
}

async function refreshWatchlist(fetchData: QueryFetcher): Promise<void> {
  const { items } = useWatchlist.getState();
  if (items.length === 0) return;
  const getMaxAgeMs = (savedRows: { id: string }[] = []): number =>
    items.every(({ companyId }) => savedRows.some(({ id }) => id === companyId)) ? HOUR_MS : 0;
  const pricesMaxAgeMs = getMaxAgeMs(savedWatchlist.store.getState().data?.watchedStocks);
  const summariesMaxAgeMs = getMaxAgeMs(savedHistorySummaries.store.getState().data?.companyHistories);
  const variables = getSummariesVariables(items);
  await refreshResult(fetchData, savedWatchlist, getWatchlistVariables(items), pricesMaxAgeMs);
  await refreshResult(fetchData, savedHistorySummaries, variables, summariesMaxAgeMs);
  await refreshResult(
    fetchData,
    savedPastEntries,
    getPastEntriesVariables(variables.companyIds),
    summariesMaxAgeMs,
  );
}

async function refreshResult<Data, Variables extends AnyVariables>(
  fetchData: QueryFetcher,
  savedResult: SavedResult<Data, Variables>,
  variables: Variables,
  maxAgeMs: number,
): Promise<void> {
  // The difference is negative after the phone's clock was set back.
  const ageMs = Math.abs(Date.now() - savedResult.store.getState().savedAtMs);
  if (ageMs >= maxAgeMs) saveResult(savedResult, await fetchData(savedResult.query, variables));
}
