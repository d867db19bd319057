import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@egx/rules/durations';
import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { sendNotifications, type NotificationListener } from '../db/notifications';
import { waitForTimeout } from '../timers';
import { renewJobLeases, rescheduleFailedJobs } from './recovery';
import { runScheduleWorker } from './schedules';

/** Only delayed and retried jobs depend on polling; a new job wakes the workers through NOTIFY. */
const POLL_INTERVAL_MS = 1000;
/** Bounds how long a job of a crashed process stays active past its lease. */
const MAINTENANCE_INTERVAL_SECONDS = 2;
const RENEWALS_PER_LEASE = 4;

/** Jobs run at least once, so `handleJobs` must be idempotent. */
export interface Queue<Payload extends object, Context> {
  name: string;
  batchSize: number;
  /** Workers per process. */
  concurrency: number;
  /** A job that runs longer is assumed to hang: its lease is no longer renewed, so it is retried. */
  timeoutSeconds: number;
  /** Retries back off exponentially from one second. Past the limit, a job without a `schedule` is retried hourly. */
  retryLimit: number;
  /** A cron expression, in the time zone passed to `startWorkers`, that enqueues an empty payload, once across all processes. */
  schedule?: string;
  handleJobs(context: Context, payloads: Payload[]): Promise<void>;
}

/** Enough of a queue to enqueue its jobs, for a module that the queue's handler imports. */
export type QueueAddress<Payload extends object> = Pick<Queue<Payload, never>, 'name' | 'retryLimit'> &
  Partial<Queue<Payload, never>>;

export interface EnqueueOptions {
  /** A higher value runs first. */
  priority?: number;
  delaySeconds?: number;
}

export interface JobQueue {
  /** Inserts through `db`, so the jobs commit or roll back with the caller's transaction. */
  enqueueJobs<Payload extends object>(
    db: Database,
    queue: QueueAddress<Payload>,
    payloads: Payload[],
    options?: EnqueueOptions,
  ): Promise<void>;
  startWorkers<Context>(
    queues: Queue<never, Context>[],
    context: Context,
    scheduleTimeZone?: string,
  ): Promise<void>;
  /** Counts waiting, retrying and active jobs. */
  countPendingJobs(queueName: string): Promise<number>;
  /** True while a worker of this process runs a job of the queue. */
  hasActiveJobs(queueName: string): boolean;
  /** Waits for active jobs to finish. */
  stop(): Promise<void>;
}

/** A job is retried when its process has not renewed its lease for `leaseMs`. */
export async function startJobQueue(
  pool: pg.Pool,
  listener: NotificationListener,
  log: Logger,
  leaseMs: number,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  const logMaintenanceError = (err: unknown): void => log.warn({ err }, 'job maintenance failed');
  boss.on('error', logMaintenanceError);
  await boss.start();

  const wakeups = new EventEmitter().setMaxListeners(0);
  listener.onNotification('job_queued', (queueName) => wakeups.emit(queueName));
  const shutdown = new AbortController();
  const busyWorkerCounts = new Map<string, number>();
  const countBusyWorkers = (queueName: string): number => busyWorkerCounts.get(queueName) ?? 0;
  const workers = [runScheduleWorker(boss, log, shutdown.signal)];

  // A scheduled job is replaced by its next run. Any other job is the only record of its work, and is never dropped.
  const unscheduledQueueNames: string[] = [];
  boss.on('maintenance', () => {
    if (shutdown.signal.aborted) return;
    rescheduleFailedJobs(pool, unscheduledQueueNames).then(
      (failedJobs) =>
        failedJobs.forEach((job) => log.error(job, 'job exhausted its retries; retrying hourly')),
      logMaintenanceError,
    );
  });

  // Replaces `boss.work`, which sleeps between batches and leaves `complete` unawaited, so that a lost
  // connection is an unhandled rejection.
  async function runWorker<Context>(queue: Queue<never, Context>, context: Context): Promise<void> {
    let wakeup = new AbortController();
    wakeups.on(queue.name, () => wakeup.abort());
    while (!shutdown.signal.aborted) {
      wakeup = new AbortController();
      const jobs = await boss.fetch<never>(queue.name, { batchSize: queue.batchSize });
      if (jobs.length === 0) {
        await waitForTimeout(POLL_INTERVAL_MS, wakeup.signal);
        continue;
      }
      busyWorkerCounts.set(queue.name, countBusyWorkers(queue.name) + 1);
      const renewalTimer = startLeaseRenewal(queue, jobs);
      await processJobs(queue, context, jobs).catch((err: unknown) =>
        log.warn(
          { err, queue: queue.name },
          'job state not saved; the job is retried when its lease expires',
        ),
      );
      clearInterval(renewalTimer);
      busyWorkerCounts.set(queue.name, countBusyWorkers(queue.name) - 1);
    }
  }

  function startLeaseRenewal(queue: Queue<never, never>, jobs: PgBoss.Job<never>[]): NodeJS.Timeout {
    const deadlineMs = performance.now() + queue.timeoutSeconds * SECOND_MS;
    const jobIds = jobs.map((job) => job.id);
    return setInterval(() => {
      if (performance.now() > deadlineMs) return;
      renewJobLeases(pool, queue.name, jobIds).catch((err: unknown) =>
        log.warn({ err, queue: queue.name }, 'job lease renewal failed'),
      );
    }, leaseMs / RENEWALS_PER_LEASE);
  }

  function getRetryOptions({
    retryLimit,
  }: QueueAddress<never>): PgBoss.RetryOptions & PgBoss.ExpirationOptions {
    return { expireInSeconds: Math.ceil(leaseMs / SECOND_MS), retryLimit, retryBackoff: true };
  }

  async function processJobs<Context>(
    queue: Queue<never, Context>,
    context: Context,
    jobs: PgBoss.Job<never>[],
  ): Promise<void> {
    const jobIds = jobs.map((job) => job.id);
    const payloads = jobs.map((job) => job.data);
    try {
      await queue.handleJobs(context, payloads);
    } catch (err) {
      if (jobs.length === 1) {
        log.error({ err, queue: queue.name, jobId: jobIds[0] }, 'job failed');
        await boss.fail(queue.name, jobIds);
      } else {
        // Runs the jobs one by one, so that a failing payload does not block the rest of its batch.
        for (const job of jobs) await processJobs(queue, context, [job]);
      }
      return;
    }
    // Deleted instead of completed: pg-boss would archive the payload for a week.
    await boss.deleteJob(queue.name, jobIds);
  }

  return {
    async enqueueJobs(db, queue, payloads, { priority = 0, delaySeconds = 0 } = {}) {
      if (payloads.length === 0) return;
      const jobs = payloads.map((data) => ({
        name: queue.name,
        data,
        priority,
        startAfter: String(delaySeconds),
        ...getRetryOptions(queue),
      }));
      await boss.insert(jobs, {
        db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) },
      });
      await sendNotifications(db, 'job_queued', [queue.name]);
    },

    async startWorkers(queues, context, scheduleTimeZone) {
      // pg-boss silently drops a job whose queue does not exist, so all queues exist before any worker runs.
      for (const queue of queues) {
        const { name, schedule } = queue;
        await boss.createQueue(name);
        if (schedule)
          await boss.schedule(name, schedule, {}, { ...getRetryOptions(queue), tz: scheduleTimeZone });
        else unscheduledQueueNames.push(name);
      }
      for (const queue of queues) {
        workers.push(...Array.from({ length: queue.concurrency }, () => runWorker(queue, context)));
      }
    },

    countPendingJobs: (queueName) => boss.getQueueSize(queueName, { before: 'completed' }),

    hasActiveJobs: (queueName) => countBusyWorkers(queueName) > 0,

    async stop() {
      shutdown.abort();
      for (const queueName of wakeups.eventNames()) wakeups.emit(queueName);
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}
