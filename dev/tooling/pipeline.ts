import { DOCUMENT_QUEUE } from '@egx/server/pipeline/documents/queue';
import { ingestQueue, scoreQueue } from '@egx/server/pipeline/pipeline';
import { rereadQueue } from '@egx/server/pipeline/reread';
import type { Runtime } from '@egx/server/runtime';
import { searchIndexQueue } from '@egx/server/search/indexing';
import { waitUntil } from './wait-until';

/** A feed file may hold years of records. */
export const FIRST_IMPORT_TIMEOUT_MS = 900_000;

/** Resolves when every stored item has been read, joined, scored and indexed. */
export async function waitForPipeline({ jobs }: Runtime, timeoutMs?: number): Promise<void> {
  for (const { name } of [ingestQueue, scoreQueue, searchIndexQueue]) {
    await waitUntil(async () => (await jobs.countPendingJobs(name)) === 0, {
      description: `the jobs of queue "${name}"`,
      intervalMs: 5,
      timeoutMs,
    });
  }
}

/** Resolves when the search index has caught up with an import, which can take many minutes. */
export function waitForSearchIndex({ jobs }: Runtime, signal: AbortSignal): Promise<void> {
  return waitUntil(async () => (await jobs.countPendingJobs(searchIndexQueue.name)) === 0, {
    description: 'the search index',
    intervalMs: 200,
    timeoutMs: Infinity,
    signal,
  });
}

/** Resolves when a feed's first batch has been stored and has passed through the pipeline. */
export async function waitForFirstImport(runtime: Runtime): Promise<void> {
  const feedQuery = runtime.db.selectFrom('feeds').select('name').where('firstImportedAt', 'is not', null);
  await waitUntil(async () => (await feedQuery.execute()).length > 0, {
    description: 'the first import',
    intervalMs: 50,
    timeoutMs: FIRST_IMPORT_TIMEOUT_MS,
  });
  await waitForPipeline(runtime, FIRST_IMPORT_TIMEOUT_MS);
}

/** Resolves when the background reread that follows an upgrade has finished. */
export function waitForReread({ jobs }: Runtime): Promise<void> {
  return waitUntil(async () => (await jobs.countPendingJobs(rereadQueue.name)) === 0, {
    description: 'the reread',
    intervalMs: 50,
  });
}

/** Resolves when every enqueued attachment has been read. */
export function waitForDocuments({ jobs }: Runtime): Promise<void> {
  return waitUntil(async () => (await jobs.countPendingJobs(DOCUMENT_QUEUE.name)) === 0, {
    description: 'the document jobs',
    intervalMs: 50,
    timeoutMs: FIRST_IMPORT_TIMEOUT_MS,
  });
}
