import { LANGUAGES } from '@egx/rules/language';
import { sql } from 'kysely';
import type { Database } from '../platform/db/database';
import type { Queue } from '../platform/jobs/queue';
import { READER_VERSION } from '../reading/version';
import type { PipelineRuntime } from '../runtime';
import { processBatches, REPORTS_PER_BATCH, type BulkOptions, type BulkResult } from './bulk';

/** Leaves most of a server's time to requests and live items. */
const PAUSE_SECONDS = 2;

/** A pending item has an ingest job, which may alert. An editor's reading has no version. */
const IS_OUTDATED = sql`reader_version < ${READER_VERSION} and reading is not null and not is_pending`;

interface RereadBatch {
  /** Oldest first, so that an event that splits keeps its id for its first report. */
  itemIds: string[];
  /** The next batch has the items that were published before this time. */
  cursor: Date;
}

interface RereadJob {
  readerVersion: number;
  cursor: string | null;
}

/** Reads again every item that an earlier reader has read, newest first. Yields the result of each batch. */
export function rereadItems(
  runtime: PipelineRuntime,
  options: BulkOptions,
): AsyncGenerator<RereadBatch & BulkResult> {
  return processBatches(runtime, listOutdatedBatches(runtime.db), options);
}

/** Starts the background reread if one is due and none is in progress. Call it under the startup lock. */
export async function enqueueReread(runtime: PipelineRuntime): Promise<void> {
  if ((await runtime.jobs.countPendingJobs(rereadQueue.name)) > 0) return;
  if (await findOutdatedBatch(runtime.db, null))
    await enqueueRereadJob(runtime, { readerVersion: READER_VERSION, cursor: null });
}

/** Each job rereads one batch and enqueues the next. */
export const rereadQueue: Queue<RereadJob, PipelineRuntime> = {
  name: 'reread',
  batchSize: 1,
  concurrency: 1,
  timeoutSeconds: 300,
  retryLimit: 12,
  async handleJobs(runtime, jobs) {
    for (const job of jobs) await handleRereadJob(runtime, job);
  },
};

async function handleRereadJob(runtime: PipelineRuntime, job: RereadJob): Promise<void> {
  // During a rolling upgrade, the job is left to a process that has the newer reader.
  if (job.readerVersion > READER_VERSION) return enqueueRereadJob(runtime, job);
  const cursor = job.readerVersion === READER_VERSION && job.cursor ? new Date(job.cursor) : null;
  const batch = await findOutdatedBatch(runtime.db, cursor);
  if (!batch) return runtime.log.info({ readerVersion: READER_VERSION }, 'reread finished');
  for await (const { failures } of processBatches(runtime, [batch]))
    for (const failure of failures) runtime.log.error(failure, 'reread of an item failed');
  await enqueueRereadJob(runtime, { readerVersion: READER_VERSION, cursor: batch.cursor.toISOString() });
}

function enqueueRereadJob({ db, jobs }: PipelineRuntime, job: RereadJob): Promise<void> {
  return jobs.enqueueJobs(db, rereadQueue, [job], { delaySeconds: PAUSE_SECONDS });
}

async function* listOutdatedBatches(db: Database): AsyncGenerator<RereadBatch> {
  for (
    let batch = await findOutdatedBatch(db, null);
    batch;
    batch = await findOutdatedBatch(db, batch.cursor)
  )
    yield batch;
}

/** A batch holds whole events, so that no event is derived from the readings of two reader versions. */
async function findOutdatedBatch(db: Database, cursor: Date | null): Promise<RereadBatch | null> {
  const { rows } = await sql<{ id: string; cursor: Date }>`
    with newest as (
      select id, event_id, published_at from source_items
      where ${IS_OUTDATED} and published_at < ${cursor ?? 'infinity'}
      order by published_at desc
      fetch first ${sql.lit(REPORTS_PER_BATCH * LANGUAGES.length)} rows with ties
    )
    select id, (select min(published_at) from newest) as cursor from source_items
    where (id = any(array(select id from newest)) or event_id = any(array(select event_id from newest)))
      and ${IS_OUTDATED}
    order by published_at, source_id
  `.execute(db);
  return rows[0] ? { itemIds: rows.map(({ id }) => id), cursor: rows[0].cursor } : null;
}
