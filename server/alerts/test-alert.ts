import { randomUUID } from 'node:crypto';
import type { AlertResult } from '@egx/rules/alerts';
import { MINUTE_MS } from '@egx/rules/durations';
import { sql } from 'kysely';
import { consumeUserAttempt } from '../accounts/attempt-limits';
import type { Viewer } from '../accounts/sessions';
import type { Runtime } from '../runtime';
import { saveAlert } from './alerts';
import { claimAlert } from './claim';
import { hasDevice } from './devices';
import { findActiveSender } from './pause';

const TEST_ALERT_LIMIT = { action: 'test_alert', maxCount: 5, windowSeconds: 600 };
const TEST_ALERT_LIFETIME_MS = 10 * MINUTE_MS;

/** Enqueues a test alert for the devices of `viewer` on the delivery queue. Returns `pending` if it was enqueued. */
export async function sendTestAlert(
  runtime: Runtime,
  viewer: Viewer,
  delaySeconds: number,
): Promise<AlertResult> {
  const { db, now } = runtime;
  await consumeUserAttempt(runtime, viewer.email, TEST_ALERT_LIMIT);
  if (!(await findActiveSender(runtime))) return 'skipped';
  if (!(await hasDevice(db, viewer.id))) return 'no_device';

  const expiresAt = new Date(now().getTime() + TEST_ALERT_LIFETIME_MS);
  const alertId = await saveAlert(db, {
    kind: 'test',
    notificationId: randomUUID(),
    eventId: null,
    expiresAt,
  });
  await claimAlert(runtime, alertId, sql`select ${viewer.id}::integer`, {
    delaySeconds,
    ignoresQuietHours: true,
  });
  return 'pending';
}
