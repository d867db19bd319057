import { DAY_MS, HOUR_MS, SECOND_MS } from '@egx/rules/durations';
import { debounce, isEqual } from 'es-toolkit';
import { CombinedError, type AnyVariables, type Client } from 'urql';
import { fetchQuery } from '../../api/requests';
import { startSyncTask, type SyncTask } from '../../api/sync-task';
import { onSignOut } from '../account/session-store';
import { savedCompanies } from '../company/companies-query';
import { getFeedCriteria } from '../feed/feed-criteria';
import { usePreferences } from '../settings/preferences';
import { useChartStore } from '../stock/saved-stock';
import { getWatchlistVariables, savedWatchlist } from '../watchlist/watchlist-query';
import { useWatchlist } from '../watchlist/watchlist-store';
import { clearCacheStore } from './cache-store';
import { saveResult, type SavedResult } from './saved-result';
import { removePersonalEvents, syncEvents, type QueryFetcher, type SyncScope } from './sync-events';

/** Merges a series of watchlist edits into one run. */
const EDIT_DEBOUNCE_MS = 2 * SECOND_MS;

let activeSync: SyncTask | undefined;

onSignOut(() => {
  activeSync?.stop();
  clearCacheStore(savedWatchlist.store);
  clearCacheStore(useChartStore);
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
    // A failure waits for the next resume. Timed retries would repeat a download for as long as storage is full.
    await downloadChanges(fetchData, scope).catch((error: unknown) => {
      if (!isStopped && !(error instanceof CombinedError)) console.warn('The offline sync failed', error);
    });
  });
  const checkScope = debounce(() => {
    if (!isEqual(scope, getSyncScope())) task.requestRun();
  }, EDIT_DEBOUNCE_MS);
  const cleanups = [task.stop, useWatchlist.subscribe(checkScope), usePreferences.subscribe(checkScope)];

  function stopSync(): void {
    isStopped = true;
    cleanups.forEach((cleanup) => cleanup());
  }
  activeSync = { requestRun: task.requestRun, stop: stopSync };
  return stopSync;
}

export function requestOfflineSync(): void {
  activeSync?.requestRun();
}

function getSyncScope(): SyncScope {
  const { showsRoutineEvents } = usePreferences.getState();
  const { minImportance, companyIds } = getFeedCriteria(
    'mine',
    useWatchlist.getState().items,
    showsRoutineEvents,
  );
  return { minImportance, companyIds: companyIds ?? [] };
}

async function downloadChanges(fetchData: QueryFetcher, scope: SyncScope): Promise<void> {
  await refreshResult(fetchData, savedCompanies, {}, DAY_MS);
  await refreshWatchlist(fetchData);
  await syncEvents(fetchData, scope);
}

async function refreshWatchlist(fetchData: QueryFetcher): Promise<void> {
  const { items } = useWatchlist.getState();
  if (items.length === 0) return;
  const savedIds = savedWatchlist.store.getState().data?.watchedStocks.map(({ id }) => id);
  const isComplete = items.every(({ companyId }) => savedIds?.includes(companyId));
  await refreshResult(fetchData, savedWatchlist, getWatchlistVariables(items), isComplete ? HOUR_MS : 0);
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
