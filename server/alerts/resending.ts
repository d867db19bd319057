import { DEVICE_PLATFORMS, type DevicePlatform, type PushNotification } from '@egx/rules/alerts';
import { SECOND_MS } from '@egx/rules/durations';
import type { Localized } from '@egx/rules/language';
import { compact, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { PushOutcome, PushSender } from '../model/push-sender';
import { bindIntegerArray } from '../platform/db/arrays';
import type { Database } from '../platform/db/database';
import { waitForTimeout } from '../platform/timers';
import type { Runtime } from '../runtime';
import { getPushId } from './alerts';
import { deleteUnregisteredDevices } from './devices';
import { addWatchedLines } from './lines';
import { claimDueDevices, clearMissedAlerts, saveMissedAlerts, type ClaimedDevice } from './missed-alerts';
import { composeNotifications } from './notifications';
import { findActiveSender } from './pause';
import { addMissedAlertCount } from './push-text';
import { logFailures, sendPushes, type Attempt, type Push } from './pushes';
import type { AlertRow } from './tables';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
/** All that a provider gets from one poll while it is down. */
const PROBE_DEVICE_COUNT = 10;
const DEVICES_PER_ROUND = 1000;

interface ComposedAlert {
  alert: AlertRow;
  notifications: Localized<PushNotification>;
}

interface Resend {
  device: ClaimedDevice;
  /** Newest first. Empty if none of the missed alerts is still to be sent. */
  alerts: ComposedAlert[];
}

/** Sends each device one push for its missed alerts once its provider answers. Returns a function that stops it. */
export function startResending(runtime: Runtime): () => Promise<void> {
  const shutdown = new AbortController();
  const workers = DEVICE_PLATFORMS.map(async (platform) => {
    while (!shutdown.signal.aborted) {
      await resendMissedAlerts(runtime, platform, shutdown.signal).catch((err: unknown) =>
        runtime.log.warn({ err, platform }, 'resending missed alerts failed'),
      );
      await waitForTimeout(POLL_INTERVAL_MS, shutdown.signal);
    }
  });
  return async () => {
    shutdown.abort();
    await Promise.all(workers);
  };
}

/** Resolves when no device is due, or the provider has failed a whole round. */
export async function resendMissedAlerts(
  runtime: Runtime,
  platform: DevicePlatform,
  signal?: AbortSignal,
): Promise<void> {
  for (let deviceCount = PROBE_DEVICE_COUNT; !signal?.aborted; deviceCount = DEVICES_PER_ROUND) {
    const sender = await findActiveSender(runtime);
    if (!sender) return;
    const devices = await claimDueDevices(runtime.db, platform, deviceCount, runtime.now());
    if (devices.length === 0) return;
    const attempts = await resendToDevices(runtime, sender, platform, devices);
    const retryCount = attempts.filter(({ outcome }) => outcome.status === 'retryable').length;
    logFailures(runtime.log, attempts, retryCount > 0);
    if (retryCount > 0 && retryCount === attempts.length) return;
  }
}

async function resendToDevices(
  runtime: Runtime,
  sender: PushSender,
  platform: DevicePlatform,
  devices: ClaimedDevice[],
): Promise<Attempt[]> {
  const { db } = runtime;
  const startedAt = runtime.now();
  const alertsById = await composeAlerts(
    runtime,
    devices.flatMap((device) => device.unreadAlertIds),
    startedAt,
  );
  const resends = devices.map((device) => ({
    device,
    alerts: device.unreadAlertIds.flatMap((alertId) => alertsById.get(alertId) ?? []),
  }));
  const pushes = await addWatchedLines(db, compact(resends.map(composePush)));
  const attempts = await sendPushes(sender, platform, pushes, startedAt);

  const statuses = new Map(attempts.map(({ deviceId, outcome }) => [deviceId, outcome.status]));
  const getStatus = ({ deviceId }: ClaimedDevice): PushOutcome['status'] | undefined =>
    statuses.get(deviceId);
  await logAsSent(
    db,
    resends.filter(({ device }) => getStatus(device) === 'accepted'),
  );
  await clearMissedAlerts(
    db,
    devices.filter((device) => getStatus(device) !== 'retryable'),
  );
  await saveMissedAlerts(db, attempts, runtime.now());
  await deleteUnregisteredDevices(db, attempts);
  return attempts;
}

/** Leaves out the alerts that have expired or whose subject is withdrawn. */
async function composeAlerts(
  runtime: Runtime,
  alertIds: number[],
  now: Date,
): Promise<Map<number, ComposedAlert>> {
  const alerts = await runtime.db
    .selectFrom('alerts')
    .selectAll()
    .where(sql<boolean>`id = any(${bindIntegerArray(alertIds)})`)
    .where('expiresAt', '>=', now)
    .execute();
  const alertsById = new Map<number, ComposedAlert>();
  for (const alert of alerts) {
    const notifications = await composeNotifications(runtime, alert);
    if (notifications) alertsById.set(alert.id, { alert, notifications });
  }
  return alertsById;
}

/** The push is that of the newest alert, with the number of the others. */
function composePush({ device, alerts }: Resend): Push | null {
  const [newest, ...others] = uniqBy(alerts, ({ alert }) => getPushId(alert));
  if (!newest) return null;
  const notification = addMissedAlertCount(newest.notifications[device.lang], others.length, device.lang);
  return { recipient: device, alert: newest.alert, notification };
}

async function logAsSent(db: Database, resends: Resend[]): Promise<void> {
  const userIds = resends.flatMap(({ device, alerts }) => alerts.map(() => device.userId));
  const alertIds = resends.flatMap(({ alerts }) => alerts.map(({ alert }) => alert.id));
  await sql`
    update alert_log set result = 'sent'
    where (user_id, alert_id) in (select * from unnest(${bindIntegerArray(userIds)}, ${bindIntegerArray(alertIds)}))
  `.execute(db);
}
