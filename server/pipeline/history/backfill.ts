import { SECOND_MS } from '@egx/rules/durations';
import { addDays, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { isPlainObject } from 'es-toolkit';
import type { HistoryPage, HistoryRequest, MarketFeed } from '../../model/market-feed';
import { describeError } from '../../platform/errors';
import { waitForTimeout } from '../../platform/timers';
import type { PipelineRuntime } from '../../runtime';
import { SourceError } from '../../sources/errors';
import { parseItemRecord } from '../../sources/records';
import {
  createHistoryImport,
  type HistoryBatch,
  type ImportListener,
  type ImportProgress,
} from './import-history';

/** Newer filings are left to the polls: one that a backfill stored first would alert nobody. A page can hold one more day. */
const MIN_AGE_DAYS = 3;
const MAX_RETRY_COUNT = 8;
const FIRST_RETRY_DELAY_MS = SECOND_MS;

export type HistoryFeed = MarketFeed & Required<Pick<MarketFeed, 'fetchHistoryPage'>>;

export function isHistoryFeed(feed: MarketFeed): feed is HistoryFeed {
  return feed.fetchHistoryPage !== undefined;
}

/**
 * Imports the items of `feed` since `fromDay`, page by page at the source's pace. An interrupted run with the same
 * `fromDay` continues at its next page.
 */
export async function backfillFeed(
  runtime: PipelineRuntime,
  feed: HistoryFeed,
  { fromDay, signal }: { fromDay: IsoDate; signal: AbortSignal },
  listener: ImportListener,
): Promise<ImportProgress> {
  const history = createHistoryImport(runtime, feed.name, listener);
  const toDay = addDays(getMarketDay(runtime.now()), -MIN_AGE_DAYS);
  if (fromDay > toDay) return history.progress;

  let cursor = await findCursor(runtime, feed.name, fromDay);
  do {
    const page = await fetchPageWithRetries(runtime, feed, { fromDay, toDay, cursor, signal });
    await history.importBatches([parsePage(page, feed.name)]);
    cursor = page.cursor;
    await saveCursor(runtime, feed.name, fromDay, cursor);
    if (cursor) await waitForTimeout(page.pauseMs, signal);
  } while (cursor);
  return history.progress;
}

async function fetchPageWithRetries(
  { log }: PipelineRuntime,
  feed: HistoryFeed,
  request: HistoryRequest,
): Promise<HistoryPage> {
  for (let failureCount = 0; ; failureCount += 1) {
    request.signal.throwIfAborted();
    try {
      return await feed.fetchHistoryPage({ ...request, failureCount });
    } catch (error) {
      if (!(error instanceof SourceError) || failureCount === MAX_RETRY_COUNT) throw error;
      const delayMs = Math.max(error.retryAfterMs, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      log.warn({ feed: feed.name, reason: error.message, delayMs }, 'history request failed; retrying');
      await waitForTimeout(delayMs, request.signal);
    }
  }
}

function parsePage({ items: records }: HistoryPage, feedName: string): HistoryBatch {
  const batch: HistoryBatch = { items: [], rejections: [] };
  for (const record of records) {
    try {
      batch.items.push(parseItemRecord(record, feedName));
    } catch (error) {
      const sourceId: unknown = isPlainObject(record) && record.sourceId;
      batch.rejections.push({
        location: `${feedName} item ${String(sourceId)}`,
        reason: describeError(error),
      });
    }
  }
  return batch;
}

async function findCursor(
  { db }: PipelineRuntime,
  feedName: string,
  fromDay: IsoDate,
): Promise<object | null> {
  const backfill = await db
    .selectFrom('backfills')
    .select('cursor')
    .where((row) => row.and({ feedName, fromDay }))
    .executeTakeFirst();
  return backfill?.cursor ?? null;
}

async function saveCursor(
  { db }: PipelineRuntime,
  feedName: string,
  fromDay: IsoDate,
  nextCursor: object | null,
): Promise<void> {
  if (!nextCursor) {
    await db
      .deleteFrom('backfills')
      .where((row) => row.and({ feedName, fromDay }))
      .execute();
    return;
  }
  const cursor = JSON.stringify(nextCursor);
  await db
    .insertInto('backfills')
    .values({ feedName, fromDay, cursor })
    .onConflict((conflict) => conflict.columns(['feedName', 'fromDay']).doUpdateSet({ cursor }))
    .execute();
}
