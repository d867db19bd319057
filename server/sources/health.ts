import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { getOpenDurationMs } from '@egx/rules/trading-calendar';
import { loadTradingCalendar } from '../market/holidays';
import type { MarketFeed } from '../model/market-feed';
import { describeError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { isWithinBusinessHours } from './business-hours';
import { SourceError } from './errors';
import type { PollOutcome } from './feed-state';
import type { FeedRow } from './tables';

export const SOURCE_HEALTH_VALUES = ['healthy', 'failing', 'silent'] as const;
export type SourceHealth = (typeof SOURCE_HEALTH_VALUES)[number];

/** Fewer consecutive failures are transient, unless the source asks for `INCIDENT_RETRY_AFTER_MS` or more. */
const INCIDENT_FAILURE_COUNT = 3;
const INCIDENT_RETRY_AFTER_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const PAGE_INTERVAL_MS = SECOND_MS;

interface PollSuccess {
  /** The number of new or edited records that the poll stored. */
  recordCount: number;
  hasMore?: boolean;
}

export async function evaluateSuccess(
  runtime: Runtime,
  feed: MarketFeed,
  state: FeedRow,
  { recordCount, hasMore }: PollSuccess,
): Promise<PollOutcome> {
  const now = runtime.now();
  return {
    changes: {
      health: recordCount === 0 && (await isSilent(runtime, feed, state)) ? 'silent' : 'healthy',
      lastSuccessAt: now,
      lastRecordAt: recordCount > 0 ? now : state.lastRecordAt,
      failureCount: 0,
      lastError: null,
    },
    delayMs: hasMore
      ? Math.min(feed.pollIntervalMs, PAGE_INTERVAL_MS)
      : await getPollIntervalMs(runtime, feed),
  };
}

export function evaluateFailure(feed: MarketFeed, state: FeedRow, error: unknown): PollOutcome {
  const failureCount = state.failureCount + 1;
  const retryAfterMs = error instanceof SourceError ? error.retryAfterMs : 0;
  const isIncident = failureCount >= INCIDENT_FAILURE_COUNT || retryAfterMs >= INCIDENT_RETRY_AFTER_MS;
  const backoffMs = Math.min(feed.pollIntervalMs * 2 ** failureCount, MAX_BACKOFF_MS);
  return {
    changes: { health: isIncident ? 'failing' : state.health, failureCount, lastError: describeError(error) },
    delayMs: Math.max(feed.pollIntervalMs, backoffMs, retryAfterMs),
  };
}

async function getPollIntervalMs({ db, now }: Runtime, feed: MarketFeed): Promise<number> {
  const { pollIntervalMs, closedPollIntervalMs = pollIntervalMs } = feed;
  if (closedPollIntervalMs === pollIntervalMs) return pollIntervalMs;
  return isWithinBusinessHours(now(), await loadTradingCalendar(db)) ? pollIntervalMs : closedPollIntervalMs;
}

/** Only market hours count, so a night, a weekend or a holiday neither starts nor ends a silence. */
async function isSilent({ db, now }: Runtime, feed: MarketFeed, state: FeedRow): Promise<boolean> {
  const { maxSilenceMs = Infinity } = feed;
  const silenceStart = state.lastRecordAt ?? state.createdAt;
  if (now().getTime() - silenceStart.getTime() <= maxSilenceMs) return false;
  return getOpenDurationMs(silenceStart, now(), await loadTradingCalendar(db)) > maxSilenceMs;
}
