import type { DevicePlatform } from '@egx/rules/alerts';
import { sql, type RawBuilder } from 'kysely';
import { bindIntegerArray } from '../platform/db/arrays';
import type { Database } from '../platform/db/database';
import type { Attempt, Recipient } from './pushes';
import { isInQuietHours } from './quiet-hours';

/** Also the lease of a claimed device, so it exceeds the timeouts of one send. */
const RESEND_INTERVAL = sql`interval '30 seconds'`;
const MAX_ALERT_AGE = sql`interval '12 hours'`;

export interface ClaimedDevice extends Recipient {
  missedAlertIds: number[];
  /** Those of `missedAlertIds` that are unread and recent, newest first. */
  unreadAlertIds: number[];
}

/** Records the alert of each retryable attempt as missed by its device, until the provider's `Retry-After` ends. */
export async function saveMissedAlerts(db: Database, attempts: Attempt[], now: Date): Promise<void> {
  const misses = attempts.flatMap(({ deviceId, alertId, outcome }) =>
    outcome.status === 'retryable' ? { deviceId, alertId, delay: outcome.retryAfterSeconds ?? 0 } : [],
  );
  if (misses.length === 0) return;
  await sql`
    update devices
    set missed_alert_ids = array_remove(missed_alert_ids, "alertId") || "alertId",
      resend_at = greatest(resend_at, ${now}::timestamptz + least(delay * interval '1 second', ${MAX_ALERT_AGE}))
    from json_to_recordset(${JSON.stringify(misses)}) as miss ("deviceId" integer, "alertId" integer, delay float)
    where id = "deviceId" and id = any(${lockDevices(misses)})
  `.execute(db);
}

/** Claims up to `deviceCount` devices whose missed alerts are due. One that is not cleared becomes due again. */
export async function claimDueDevices(
  db: Database,
  platform: DevicePlatform,
  deviceCount: number,
  now: Date,
): Promise<ClaimedDevice[]> {
  const { rows } = await sql<ClaimedDevice>`
    update devices set resend_at = ${now}::timestamptz + ${RESEND_INTERVAL}
    where id = any(array(
      select devices.id from devices join users on users.id = user_id
      where platform = ${platform} and resend_at <= ${now} and not ${isInQuietHours(now)}
      order by resend_at limit ${deviceCount}
      for no key update of devices skip locked
    ))
    returning id as device_id, user_id, push_token as token, lang, missed_alert_ids, array(
      select alert_id from alert_log
      where user_id = devices.user_id and alert_id = any(missed_alert_ids)
        and not is_read and qualified_at > ${now}::timestamptz - ${MAX_ALERT_AGE}
      order by batch_id desc
    ) as unread_alert_ids
  `.execute(db);
  return rows;
}

/** An alert that a device missed after it was claimed stays recorded. */
export async function clearMissedAlerts(db: Database, devices: ClaimedDevice[]): Promise<void> {
  const claims = devices.map(({ deviceId, missedAlertIds }) => ({ deviceId, alertIds: missedAlertIds }));
  await sql`
    update devices
    set missed_alert_ids = array(select unnest(missed_alert_ids) except select unnest("alertIds")),
      resend_at = case when missed_alert_ids <@ "alertIds" then null else resend_at end
    from json_to_recordset(${JSON.stringify(claims)}) as claim ("deviceId" integer, "alertIds" integer[])
    where id = "deviceId" and id = any(${lockDevices(claims)})
  `.execute(db);
}

export async function countDevicesWithMissedAlerts(db: Database, platform: DevicePlatform): Promise<number> {
  const { deviceCount } = await db
    .selectFrom('devices')
    .select(({ fn }) => fn.countAll().as('deviceCount'))
    .where('platform', '=', platform)
    .where('resendAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(deviceCount);
}

/** An array of the devices' ids. It locks them in order, so that concurrent updates cannot deadlock. */
function lockDevices(devices: { deviceId: number }[]): RawBuilder<number[]> {
  const deviceIds = bindIntegerArray(devices.map(({ deviceId }) => deviceId));
  return sql`array(select id from devices where id = any(${deviceIds}) order by id for no key update)`;
}
