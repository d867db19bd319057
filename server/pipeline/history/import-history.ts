import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import type { PipelineRuntime } from '../../runtime';
import type { ParsedItem } from '../../sources/records';
import { storeRejection } from '../../sources/rejections';
import { processBatches, type Rejection } from '../bulk';
import { selectLatestVersions, storeItems } from '../store-items';
import type { WorkerPool } from '../workers/pool';

const FIRST_STATISTICS_ITEM_COUNT = 2000;
const STATISTICS_GROWTH_FACTOR = 4;

export interface HistoryBatch {
  items: ParsedItem[];
  rejections: Rejection[];
}

export interface ImportProgress {
  addedCount: number;
  /** Items that were stored already. */
  knownCount: number;
  rejectedCount: number;
  /** The time of the last item that was processed. */
  position: Date | null;
}

export interface ImportListener {
  onProgress: (progress: ImportProgress) => void;
  onRejection: (rejection: Rejection) => void;
}

/** One run of an archive import or a backfill. */
export interface HistoryImport {
  progress: Readonly<ImportProgress>;
  /** Stores and publishes past items without alerting. Repeating it, also after an interruption, doubles nothing. */
  importBatches(batches: AsyncIterable<HistoryBatch> | HistoryBatch[], workers?: WorkerPool): Promise<void>;
  rejectRows(rejections: Rejection[]): Promise<void>;
}

export function createHistoryImport(
  runtime: PipelineRuntime,
  feedName: string,
  listener: ImportListener,
): HistoryImport {
  const progress: ImportProgress = { addedCount: 0, knownCount: 0, rejectedCount: 0, position: null };
  let statisticsItemCount = FIRST_STATISTICS_ITEM_COUNT;

  async function rejectRows(rejections: Rejection[]): Promise<void> {
    for (const rejection of rejections) {
      await storeRejection(runtime, feedName, rejection.location, rejection.reason);
      progress.rejectedCount += 1;
      listener.onRejection(rejection);
    }
  }

  async function* storeBatches(
    batches: AsyncIterable<HistoryBatch> | HistoryBatch[],
  ): AsyncGenerator<HistoryBatch & { itemIds: string[] }> {
    for await (const batch of batches) {
      const items = selectLatestVersions(batch.items);
      yield { ...batch, items, itemIds: await storeItems(runtime.db, items, 'history', runtime.now()) };
    }
  }

  return {
    progress,
    rejectRows,
    async importBatches(batches, workers) {
      for await (const batch of processBatches(runtime, storeBatches(batches), { workers })) {
        const { items, itemIds, rejections, failures } = batch;
        await rejectRows([...rejections, ...failures]);
        progress.addedCount += itemIds.length - failures.length;
        progress.knownCount += items.length - itemIds.length;
        progress.position = items.at(-1)?.publishedAt ?? progress.position;
        listener.onProgress(progress);
        if (progress.addedCount < statisticsItemCount) continue;
        statisticsItemCount *= STATISTICS_GROWTH_FACTOR;
        await updateStatistics(runtime.db);
      }
    },
  };
}

/** The tables grow faster than autovacuum notices, and a plan for a small table scans all of it. */
async function updateStatistics(db: Database): Promise<void> {
  await sql`
    analyze (skip_locked) source_items (id, event_id, publisher, source_id, published_at), events (id, thread_id),
      item_fingerprints (item_id), item_lookup_keys, feed_entries (event_id, superseded_by), search_documents (event_id)
  `.execute(db);
}
