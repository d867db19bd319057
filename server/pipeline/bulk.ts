import { pMapIterable } from 'p-map';
import type { EventChange } from '../events/change';
import { previewEventTransaction, runEventTransaction } from '../events/write-lock';
import { describeError } from '../platform/errors';
import type { PipelineRuntime } from '../runtime';
import { joinReports, readItems } from './pipeline';
import type { ReadReport } from './reports';
import type { WorkerPool } from './workers/pool';

/** A live item waits for at most one batch, which holds the lock on event writes for a fraction of a second. */
export const REPORTS_PER_BATCH = 125;

/** A row or an item that was set aside. */
export interface Rejection {
  /** Where an operator finds it, such as `2025.jsonl.gz:17`. */
  location: string;
  reason: string;
}

export interface BulkOptions {
  /** Without one, items are read in this thread. */
  workers?: WorkerPool;
  /** Rolls each batch back. */
  isDryRun?: boolean;
}

export interface BulkResult {
  changes: EventChange[];
  /** The items that the pipeline threw on. They stay as they were, so the next run tries them again. */
  failures: Rejection[];
}

/**
 * Takes batches of stored items through the pipeline without alerting, each in one transaction and in order.
 * Later batches are read while an earlier one is written.
 */
export async function* processBatches<Batch extends { itemIds: string[] }>(
  runtime: PipelineRuntime,
  batches: AsyncIterable<Batch> | Iterable<Batch>,
  { workers, isDryRun }: BulkOptions = {},
): AsyncGenerator<Batch & BulkResult> {
  const runTransaction = isDryRun ? previewEventTransaction : runEventTransaction;

  function readBatch(itemIds: string[]): Promise<ReadReport[]> {
    return readItems(runtime, itemIds, { analyze: workers?.analyzeReports, isDryRun });
  }

  async function writeBatch(reports: ReadReport[]): Promise<EventChange[]> {
    if (reports.length === 0) return [];
    return runTransaction(runtime.db, (transaction) =>
      joinReports(transaction, runtime, reports, { isSilent: true }),
    );
  }

  async function processItemsSeparately(itemIds: string[]): Promise<BulkResult> {
    const result: BulkResult = { changes: [], failures: [] };
    for (const itemId of itemIds) {
      try {
        result.changes.push(...(await writeBatch(await readBatch([itemId]))));
      } catch (error) {
        result.failures.push({ location: await describeItem(runtime, itemId), reason: describeError(error) });
      }
    }
    return result;
  }

  function logBatchError(err: unknown): null {
    runtime.log.warn({ err }, 'batch failed; processing its items separately');
    return null;
  }

  const readBatches = pMapIterable(
    batches,
    async (batch) => ({ batch, reports: await readBatch(batch.itemIds).catch(logBatchError) }),
    { concurrency: (workers?.threadCount ?? 0) + 1 },
  );
  for await (const { batch, reports } of readBatches) {
    const changes = reports && (await writeBatch(reports).catch(logBatchError));
    yield {
      ...batch,
      ...(changes ? { changes, failures: [] } : await processItemsSeparately(batch.itemIds)),
    };
  }
}

/** Throws while the database is unreachable, which ends the run instead of rejecting every item. */
async function describeItem({ db }: PipelineRuntime, itemId: string): Promise<string> {
  const { publisher, sourceId, lang } = await db
    .selectFrom('sourceItems')
    .select(['publisher', 'sourceId', 'lang'])
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow();
  return `${publisher} item ${sourceId} (${lang})`;
}
