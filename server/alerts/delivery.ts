import { DEVICE_PLATFORMS, type DevicePlatform } from '@egx/rules/alerts';
import { partition } from 'es-toolkit';
import type { Transaction } from '../platform/db/database';
import type { JobQueue, Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import { abandonBatch, listRecipients, saveResults, type BatchKey } from './batches';
import { deleteUnregisteredDevices } from './devices';
import { addWatchedLines } from './lines';
import { saveMissedAlerts } from './missed-alerts';
import { composeNotifications } from './notifications';
import { findActiveSender } from './pause';
import { logFailures, sendPushes, type Attempt } from './pushes';
import { planRetry, type RetryState } from './retries';

interface DeliveryJob extends BatchKey {
  /** The position of the batch in its fan-out. */
  batchIndex: number;
  retry?: RetryState;
}

interface PlatformQueues {
  /** Takes the first batch of every alert, so that a broadcast cannot occupy the workers that the next alert needs. */
  firstBatchQueue: Queue<DeliveryJob, Runtime>;
  laterBatchQueue: Queue<DeliveryJob, Runtime>;
}

/** A stalled provider occupies only the workers of its own platform. */
const QUEUES_BY_PLATFORM: Record<DevicePlatform, PlatformQueues> = {
  android: createPlatformQueues('android'),
  ios: createPlatformQueues('ios'),
};

export const DELIVERY_QUEUES = Object.values(QUEUES_BY_PLATFORM).flatMap((queues) => [
  queues.firstBatchQueue,
  queues.laterBatchQueue,
]);

export async function enqueueDeliveries(
  transaction: Transaction,
  jobs: JobQueue,
  deliveries: DeliveryJob[],
  delaySeconds: number,
  platforms: readonly DevicePlatform[] = DEVICE_PLATFORMS,
): Promise<void> {
  const [firstBatches, laterBatches] = partition(deliveries, ({ batchIndex }) => batchIndex === 0);
  // A lower `batchIndex` has a higher priority, so a new alert runs before the remainder of a broadcast.
  const priority = -(laterBatches[0]?.batchIndex ?? 0);
  for (const platform of platforms) {
    const { firstBatchQueue, laterBatchQueue } = QUEUES_BY_PLATFORM[platform];
    await jobs.enqueueJobs(transaction, firstBatchQueue, firstBatches, { delaySeconds });
    await jobs.enqueueJobs(transaction, laterBatchQueue, laterBatches, { priority, delaySeconds });
  }
}

function createPlatformQueues(platform: DevicePlatform): PlatformQueues {
  const createQueue = (name: string): Queue<DeliveryJob, Runtime> => ({
    name,
    batchSize: 1,
    concurrency: 3,
    // A job has three rounds of sends, each with the timeouts of the access token, the stream slot and the request.
    timeoutSeconds: 75,
    retryLimit: 12,
    async handleJobs(runtime, payloads) {
      for (const payload of payloads) await deliverBatch(runtime, platform, payload);
    },
  });
  return {
    firstBatchQueue: createQueue(`alert-delivery-${platform}`),
    laterBatchQueue: createQueue(`alert-delivery-bulk-${platform}`),
  };
}

async function deliverBatch(runtime: Runtime, platform: DevicePlatform, job: DeliveryJob): Promise<void> {
  const { db } = runtime;
  const now = runtime.now();
  const alert = await db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', job.alertId)
    .executeTakeFirstOrThrow();
  // Checked first, so that a batch whose later steps always throw still gets a result.
  if (alert.expiresAt < now) return abandonBatch(db, job, 'failed');
  const [sender, notifications, recipients] = await Promise.all([
    findActiveSender(runtime),
    composeNotifications(runtime, alert),
    listRecipients(db, job, platform, job.retry?.deviceIds),
  ]);
  if (!sender || !notifications) return abandonBatch(db, job, 'skipped');

  const pushes = recipients.map((recipient) => ({
    recipient,
    alert,
    notification: notifications[recipient.lang],
  }));
  const attempts = await sendPushes(sender, platform, await addWatchedLines(db, pushes), now);
  await saveAttempts(runtime, platform, job, attempts);
}

async function saveAttempts(
  { db, jobs, log, now }: Runtime,
  platform: DevicePlatform,
  job: DeliveryJob,
  attempts: Attempt[],
): Promise<void> {
  const plan = planRetry(attempts, job.retry, now());
  const retriedDeviceIds = new Set(plan?.retry.deviceIds);
  const [accepted, unaccepted] = partition(attempts, ({ outcome }) => outcome.status === 'accepted');
  const [retried, failed] = partition(unaccepted, ({ deviceId }) => retriedDeviceIds.has(deviceId));
  logFailures(log, unaccepted, plan !== null);

  // Devices are written outside the transaction: account deletion locks them before log rows, and could deadlock.
  await saveMissedAlerts(db, failed, now());
  await db.transaction().execute(async (transaction) => {
    await saveResults(transaction, job, platform, {
      sent: listUserIds(accepted),
      pending: listUserIds(retried),
      failed: listUserIds(failed),
    });
    if (plan)
      await enqueueDeliveries(transaction, jobs, [{ ...job, retry: plan.retry }], plan.delaySeconds, [
        platform,
      ]);
  });
  await deleteUnregisteredDevices(db, failed);
}

function listUserIds(attempts: Attempt[]): number[] {
  return attempts.map(({ userId }) => userId);
}
