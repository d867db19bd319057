import { runEventTransaction } from '../events/write-lock';
import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import { refreshEvents } from './refresh';

/** Scores, words and publishes events whose items changed. */
export const scoreQueue: Queue<{ eventId: string }, Runtime> = {
  name: 'score',
  batchSize: 100,
  concurrency: 1,
  timeoutSeconds: 30,
  retryLimit: 12,
  async handleJobs(runtime, payloads) {
    const eventIds = payloads.map((payload) => payload.eventId);
    await runEventTransaction(runtime.db, (transaction) => refreshEvents(transaction, runtime, eventIds));
  },
};
