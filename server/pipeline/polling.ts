import { SECOND_MS } from '@egx/rules/durations';
import type { Logger } from 'pino';
import type { MarketFeed } from '../model/market-feed';
import { waitForTimeout } from '../platform/timers';
import type { Runtime } from '../runtime';
import { SourceError } from '../sources/errors';
import {
  acquireLease,
  delayFeedsOfHost,
  LEASE_DURATION_MS,
  registerFeed,
  releaseLease,
  renewLease,
  type PollOutcome,
} from '../sources/feed-state';
import { evaluateFailure, evaluateSuccess } from '../sources/health';
import type { FeedRow } from '../sources/tables';
import { storeBatch } from './intake';

/** How often a process asks the database whether a feed is due. */
const SCHEDULE_CHECK_INTERVAL_MS = SECOND_MS;
const LEASE_RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 4;

type PollResult = PollOutcome & { error?: unknown };

/** Polls each feed in its own loop, in one process at a time. Returns a function that stops the loops. */
export async function startPolling(runtime: Runtime): Promise<() => Promise<void>> {
  for (const feed of runtime.feeds) await registerFeed(runtime.db, feed.name, runtime.now());
  const loops = runtime.feeds.map((feed) => {
    const controller = new AbortController();
    return { controller, completion: runPollLoop(runtime, feed, controller.signal) };
  });
  return async () => {
    for (const { controller } of loops) controller.abort();
    await Promise.all(loops.map((loop) => loop.completion));
  };
}

async function runPollLoop(runtime: Runtime, feed: MarketFeed, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await pollFeedIfDue(runtime, feed, signal);
    } catch (err) {
      runtime.log.warn({ err, feed: feed.name }, 'poll scheduling failed');
    }
    await waitForTimeout(Math.min(feed.pollIntervalMs, SCHEDULE_CHECK_INTERVAL_MS), signal);
  }
}

export async function pollFeedIfDue(runtime: Runtime, feed: MarketFeed, signal: AbortSignal): Promise<void> {
  const { db } = runtime;
  const state = await acquireLease(db, feed.name);
  if (!state) return;
  const log = runtime.log.child({ feed: feed.name });
  const renewalTimer = setInterval(() => {
    renewLease(db, state).catch((err: unknown) => log.warn({ err }, 'lease renewal failed'));
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    const result = await pollFeed(runtime, feed, state, signal);
    if (await releaseLease(db, state, result)) logResult(log, state, result);
  } finally {
    clearInterval(renewalTimer);
  }
}

async function pollFeed(
  runtime: Runtime,
  feed: MarketFeed,
  state: FeedRow,
  signal: AbortSignal,
): Promise<PollResult> {
  try {
    const batch = await feed.fetchBatch({
      signal,
      checkpoint: state.checkpoint,
      failureCount: state.failureCount,
      now: runtime.now(),
    });
    const recordCount = await storeBatch(runtime, feed.name, batch);
    const { changes, delayMs } = await evaluateSuccess(runtime, feed, state, {
      recordCount,
      hasMore: batch.hasMore,
    });
    const checkpoint = batch.checkpoint && JSON.stringify(batch.checkpoint);
    return { changes: { ...changes, checkpoint }, delayMs };
  } catch (error) {
    // A shutdown is not a failure of the source, and another process can poll at once.
    if (signal.aborted) return { changes: {}, delayMs: 0 };
    if (error instanceof SourceError && error.retryAfterMs > 0)
      await delayFeedsOfHost(runtime, feed, error.retryAfterMs);
    return { ...evaluateFailure(feed, state, error), error };
  }
}

/** Only the poll that starts an incident is logged at error level. */
function logResult(log: Logger, state: FeedRow, { changes, error: err }: PollResult): void {
  const { health = state.health } = changes;
  if (health === state.health) {
    if (err) log.warn({ err }, 'poll failed');
  } else if (health === 'healthy') {
    log.info('source recovered');
  } else {
    log.error({ err, lastRecordAt: state.lastRecordAt }, `source ${state.name} is ${health}`);
  }
}
