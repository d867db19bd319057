import { SECOND_MS } from '@egx/rules/durations';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { waitForTimeout } from '../timers';

/** pg-boss puts each due schedule in this queue, with the job to insert as its payload. */
export const DUE_SCHEDULE_QUEUE_NAME = '__pgboss__send-it';
const POLL_INTERVAL_MS = 5 * SECOND_MS;
const BATCH_SIZE = 50;

/**
 * Inserts the jobs of due schedules until `signal` aborts. It replaces pg-boss's own worker, which leaves `complete`
 * unawaited, so that a lost connection is an unhandled rejection.
 */
export async function runScheduleWorker(boss: PgBoss, log: Logger, signal: AbortSignal): Promise<void> {
  await boss.offWork(DUE_SCHEDULE_QUEUE_NAME);
  while (!signal.aborted) {
    await insertDueJobs(boss).catch((err: unknown) => log.warn({ err }, 'enqueuing scheduled jobs failed'));
    await waitForTimeout(POLL_INTERVAL_MS, signal);
  }
}

async function insertDueJobs(boss: PgBoss): Promise<void> {
  const schedules = await boss.fetch<PgBoss.JobInsert>(DUE_SCHEDULE_QUEUE_NAME, { batchSize: BATCH_SIZE });
  if (schedules.length === 0) return;
  await boss.insert(schedules.map(({ data }) => data));
  // Completed instead of deleted: the row keeps a schedule from being due twice in one minute.
  await boss.complete(
    DUE_SCHEDULE_QUEUE_NAME,
    schedules.map(({ id }) => id),
  );
}
