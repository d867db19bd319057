import { MINUTE_MS } from '@egx/rules/durations';
import { getOpenDurationMs } from '@egx/rules/trading-calendar';
import { minBy } from 'es-toolkit';
import type { MarketFeed } from '../model/market-feed';
import { createCachedLoader } from '../platform/cached-loader';
import type { Database } from '../platform/db/database';
import type { Runtime } from '../runtime';
import { loadObservedCalendar } from './closures';
import type { FeedRow } from './tables';

/** Longer than the backoff and timeouts that precede a `failing` state. */
const OVERDUE_INTERVAL_COUNT = 10;
const OVERDUE_GRACE_MS = 2 * MINUTE_MS;

const STATE_COLUMNS = [
  'name',
  'health',
  'createdAt',
  'lastSuccessAt',
  'lastRecordAt',
  'nextPollAt',
  'failureCount',
  'lastError',
] as const;

type FeedState = Pick<FeedRow, (typeof STATE_COLUMNS)[number]>;

export interface SourceStatus extends Omit<FeedState, 'createdAt'> {
  /** The time from which records may be missing. Null while the source is healthy. */
  behindSince: Date | null;
}

/** Returns the status of each of `feeds` that a server has started with, in the same order. */
export async function listSourceStatuses(
  db: Database,
  feeds: readonly MarketFeed[],
  now: Date,
): Promise<SourceStatus[]> {
  const states = await db.selectFrom('feeds').select(STATE_COLUMNS).execute();
  return feeds.flatMap((feed) => {
    const state = states.find(({ name }) => name === feed.name);
    return state ? createStatus(feed, state, now) : [];
  });
}

export const getFilingsBehindSince = createCachedLoader(loadFilingsBehindSince);

async function loadFilingsBehindSince(runtime: Runtime): Promise<Date | null> {
  const times: Date[] = [];
  for (const feed of runtime.feeds.filter(({ hasFilings }) => hasFilings)) {
    const [status] = await listSourceStatuses(runtime.db, [feed], runtime.now());
    if (!status?.behindSince) continue;
    if (status.health === 'failing' || (await isSilentInSession(runtime, feed, status.behindSince)))
      times.push(status.behindSince);
  }
  return minBy(times, (time) => time.getTime()) ?? null;
}

/** Operators are told of any silence, and readers only of one on a day with evidence of a session. */
async function isSilentInSession(
  runtime: Runtime,
  { maxSilenceMs = Infinity }: MarketFeed,
  silenceStart: Date,
): Promise<boolean> {
  return getOpenDurationMs(silenceStart, runtime.now(), await loadObservedCalendar(runtime)) > maxSilenceMs;
}

export interface NewsCheck {
  /** The last successful poll for filings. Null while filings may be missing. */
  checkedAt: Date | null;
  isPressBehind: boolean;
}

/** What readers must know before they are told that nothing is new. */
export const getNewsCheck = createCachedLoader(async (runtime: Runtime): Promise<NewsCheck> => {
  const [statuses, behindSince] = await Promise.all([
    listSourceStatuses(runtime.db, runtime.feeds, runtime.now()),
    getFilingsBehindSince(runtime),
  ]);
  const selectStatuses = (flag: 'hasFilings' | 'hasArticles'): SourceStatus[] =>
    statuses.filter(({ name }) => runtime.feeds.some((feed) => feed.name === name && feed[flag]));
  const oldestStatus = minBy(
    selectStatuses('hasFilings'),
    ({ lastSuccessAt }) => lastSuccessAt?.getTime() ?? 0,
  );
  return {
    checkedAt: behindSince ? null : (oldestStatus?.lastSuccessAt ?? null),
    isPressBehind: selectStatuses('hasArticles').some(({ health }) => health === 'failing'),
  };
});

export async function hasResponsiveQuoteFeed({ db, feeds, now }: Runtime): Promise<boolean> {
  const quoteFeeds = feeds.filter(({ hasQuotes }) => hasQuotes);
  if (quoteFeeds.length === 0) return false;
  return (await listSourceStatuses(db, quoteFeeds, now())).some(({ health }) => health !== 'failing');
}

function createStatus(feed: MarketFeed, { createdAt, ...state }: FeedState, now: Date): SourceStatus {
  const upToDateAt = state.lastSuccessAt ?? createdAt;
  // The stored health is stale when no process completes a poll, as after a server outage.
  const maxDelayMs = Math.max(feed.pollIntervalMs * OVERDUE_INTERVAL_COUNT, feed.closedPollIntervalMs ?? 0);
  const isOverdue = now.getTime() - upToDateAt.getTime() > maxDelayMs + OVERDUE_GRACE_MS;
  if (state.health === 'failing' || isOverdue) {
    const lastError = state.lastError ?? 'Poll is overdue';
    return { ...state, health: 'failing', lastError, behindSince: upToDateAt };
  }
  return { ...state, behindSince: state.health === 'silent' ? (state.lastRecordAt ?? createdAt) : null };
}
