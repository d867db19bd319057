import { AppState } from 'react-native';
import { onResume } from '../device/connectivity';
import { isRefreshDeferred } from '../device/refresh-deferral';
import { getRetryDelayMs } from './retry-delay';

export interface SyncTask {
  /** Runs the task now, or once more after the run in progress. */
  requestRun: () => void;
  stop: () => void;
}

/**
 * Runs `runSync` now, on reconnection and on return to the foreground, and with backoff after it rejects.
 * Runs never overlap, and none is retried in the background. `deferRefreshes` does not delay `requestRun`.
 */
export function startSyncTask(runSync: () => Promise<void>): SyncTask {
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) void processRunRequests();
  }

  function retryRun(): void {
    if (AppState.currentState !== 'background') requestRun();
  }

  async function processRunRequests(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      try {
        await runSync();
        failureCount = 0;
      } catch {
        retryTimer = setTimeout(retryRun, getRetryDelayMs(failureCount));
        failureCount += 1;
      }
    }
    isRunning = false;
  }

  const unsubscribe = onResume(requestRun);
  if (!isRefreshDeferred()) requestRun();
  return {
    requestRun,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
