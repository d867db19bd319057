import { setTimeout } from 'node:timers/promises';
import { ingestQueue } from '@egx/server/events/ingest';
import { scoreQueue } from '@egx/server/events/score';
import type { Runtime } from '@egx/server/runtime';

const POLL_INTERVAL_MS = 5;

/** Resolves when every stored item has been read, joined and scored. */
export async function waitForPipeline({ jobs }: Runtime, timeoutMs = 120_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  // In pipeline order: an ingest job enqueues its score jobs before it is removed.
  for (const { name } of [ingestQueue, scoreQueue]) {
    while ((await jobs.countPendingJobs(name)) > 0) {
      if (Date.now() > deadline)
        throw new Error(`Queue "${name}" still has pending jobs after ${timeoutMs} ms`);
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
