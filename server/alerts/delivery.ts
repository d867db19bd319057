import type { AlertResult } from '@egx/rules/alerts';
import { SECOND_MS } from '@egx/rules/durations';
import { chunk, countBy, flatMapAsync, partition, zipWith } from 'es-toolkit';
import type { Logger } from 'pino';
import {
  MAX_PUSH_BATCH_SIZE,
  type PushMessage,
  type PushOutcome,
  type PushSender,
} from '../model/push-sender';
import type { Transaction } from '../platform/db/database';
import type { JobQueue, Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import { listRecipients, saveResults, type BatchKey } from './batches';
import { composeNotifications } from './notifications';
import { findActiveSender } from './pause';
import { planRetry, type RetryState } from './retries';

interface DeliveryJob extends BatchKey {
  /** The position of the batch in its fan-out. */
  batchIndex: number;
  retry?: RetryState;
}

interface Attempt {
  userId: number;
  deviceId: number;
  outcome: PushOutcome;
}

/** Bounds the memory of the requests that wait for a provider. */
const CONCURRENT_SENDS_PER_JOB = 10;

/** Takes the first batch of every alert, so that a broadcast cannot occupy the workers that the next alert needs. */
const firstBatchQueue = createDeliveryQueue('alert-delivery');
const laterBatchQueue = createDeliveryQueue('alert-delivery-bulk');
export const DELIVERY_QUEUES = [firstBatchQueue, laterBatchQueue];

export async function enqueueDeliveries(
  transaction: Transaction,
  jobs: JobQueue,
  deliveries: DeliveryJob[],
  delaySeconds: number,
): Promise<void> {
  const [firstBatches, laterBatches] = partition(deliveries, ({ batchIndex }) => batchIndex === 0);
  await jobs.enqueueJobs(transaction, firstBatchQueue, firstBatches, { delaySeconds });
  // A lower `batchIndex` has a higher priority, so a new alert runs before the remainder of a broadcast.
  const priority = -(laterBatches[0]?.batchIndex ?? 0);
  await jobs.enqueueJobs(transaction, laterBatchQueue, laterBatches, { priority, delaySeconds });
}

function createDeliveryQueue(name: string): Queue<DeliveryJob, Runtime> {
  return {
    name,
    batchSize: 1,
    concurrency: 3,
    // A job has three rounds of sends, each with the timeouts of the access token, the stream slot and the request.
    timeoutSeconds: 75,
    retryLimit: 12,
    async handleJobs(runtime, payloads) {
      for (const payload of payloads) await deliverBatch(runtime, payload);
    },
  };
}

async function deliverBatch(runtime: Runtime, job: DeliveryJob): Promise<void> {
  const { db, now } = runtime;
  const alert = await db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', job.alertId)
    .executeTakeFirstOrThrow();
  // Checked first, so that a batch whose later steps always throw still gets a result.
  const ttlSeconds = Math.floor((alert.expiresAt.getTime() - now().getTime()) / SECOND_MS);
  if (ttlSeconds < 0) return saveResults(db, job, 'failed');
  const [sender, notifications, recipients] = await Promise.all([
    findActiveSender(runtime),
    composeNotifications(runtime, alert),
    listRecipients(db, job, job.retry?.deviceIds),
  ]);
  if (!sender || !notifications) return saveResults(db, job, 'skipped');

  const messages = recipients.map(({ token, platform, lang }) => ({
    token,
    platform,
    notification: notifications[lang],
    ttlSeconds,
  }));
  const outcomes = await sendMessages(sender, messages);
  const attempts = zipWith(recipients, outcomes, ({ userId, deviceId }, outcome) => ({
    userId,
    deviceId,
    outcome,
  }));
  await saveAttempts(runtime, job, attempts);
}

function sendMessages(sender: PushSender, messages: PushMessage[]): Promise<PushOutcome[]> {
  return flatMapAsync(
    chunk(messages, MAX_PUSH_BATCH_SIZE),
    (batch) =>
      sender
        .sendBatch(batch)
        .catch((error: unknown) =>
          batch.map((): PushOutcome => ({ status: 'retryable', reason: String(error) })),
        ),
    { concurrency: CONCURRENT_SENDS_PER_JOB },
  );
}

async function saveAttempts(
  { db, jobs, log, now }: Runtime,
  job: DeliveryJob,
  attempts: Attempt[],
): Promise<void> {
  const plan = planRetry(attempts, job.retry, now());
  const retriedDeviceIds = new Set(plan?.retry.deviceIds);
  const listUserIds = (isMatch: (attempt: Attempt) => boolean): number[] =>
    attempts.filter(isMatch).map(({ userId }) => userId);
  logFailures(log, job, attempts, plan !== null);

  const userIdsByResult: [AlertResult, number[]][] = [
    ['sent', listUserIds(({ outcome }) => outcome.status === 'accepted')],
    ['pending', listUserIds(({ deviceId }) => retriedDeviceIds.has(deviceId))],
    ['failed', listUserIds(({ outcome }) => outcome.status !== 'accepted')],
  ];
  if (plan) {
    await db.transaction().execute(async (transaction) => {
      await saveResults(transaction, job, 'no_device', userIdsByResult);
      await enqueueDeliveries(transaction, jobs, [{ ...job, retry: plan.retry }], plan.delaySeconds);
    });
  } else {
    await saveResults(db, job, 'no_device', userIdsByResult);
  }

  // Outside the transaction: account deletion locks devices before log rows, and the reverse order can deadlock.
  const unregisteredIds = attempts
    .filter(({ outcome }) => outcome.status === 'unregistered')
    .map(({ deviceId }) => deviceId);
  if (unregisteredIds.length > 0) await db.deleteFrom('devices').where('id', 'in', unregisteredIds).execute();
}

function logFailures(log: Logger, { alertId }: DeliveryJob, attempts: Attempt[], willRetry: boolean): void {
  const reasons = attempts.flatMap(({ outcome }) => ('reason' in outcome ? outcome.reason : []));
  if (reasons.length === 0) return;
  log[willRetry ? 'warn' : 'error'](
    { alertId, reasons: countBy(reasons, String), willRetry },
    'pushes failed',
  );
}
