import type { AlertResult, DevicePlatform } from '@egx/rules/alerts';
import { sql } from 'kysely';
import { bindIntegerArray } from '../platform/db/arrays';
import type { Database, Transaction } from '../platform/db/database';
import type { Recipient } from './pushes';

/** Names one job's rows of `alert_log`. Jobs carry this key, so no job row holds a user's id or token. */
export interface BatchKey {
  alertId: number;
  batchId: number;
}

/** Lists the devices on `platform` of the batch's users or, for a retry, those of `deviceIds` that still exist. */
export async function listRecipients(
  db: Database,
  { alertId, batchId }: BatchKey,
  platform: DevicePlatform,
  deviceIds?: number[],
): Promise<Recipient[]> {
  // The job of the other platform may already have logged a user as sent or failed.
  const isDue = deviceIds
    ? sql`devices.id = any(${deviceIds})`
    : sql`result in ('pending', 'sent', 'failed')`;
  // One JSON value parses faster than a row for each device.
  const { rows } = await sql<{ recipients: Recipient[] | null }>`
    select json_agg(recipient) as recipients from (
      select user_id as "userId", devices.lang, devices.id as "deviceId", push_token as token
      from alert_log join devices using (user_id)
      where alert_id = ${alertId} and batch_id = ${batchId} and platform = ${platform} and ${isDue}
    ) as recipient
  `.execute(db.withoutPlugins());
  return rows[0]?.recipients ?? [];
}

/**
 * Logs the results of one platform's job. `sent` replaces any other result, and `pending` wins over `failed`.
 * An unlisted user becomes `no_device`, unless the job of another platform has a device of theirs.
 */
export async function saveResults(
  transaction: Transaction,
  batch: BatchKey,
  platform: DevicePlatform,
  userIds: Record<'sent' | 'pending' | 'failed', number[]>,
): Promise<void> {
  await lockBatch(transaction, batch);
  const isSent = sql`user_id = any(${bindIntegerArray(userIds.sent)})`;
  const isFailed = sql`user_id = any(${bindIntegerArray(userIds.failed)})`;
  await sql`
    update alert_log set result = case when ${isSent} then 'sent' when ${isFailed} then 'failed' else 'no_device' end
    where alert_id = ${batch.alertId} and batch_id = ${batch.batchId} and case
      when ${isSent} then true
      when result <> 'pending' or user_id = any(${bindIntegerArray(userIds.pending)}) then false
      when ${isFailed} then true
      else (select count(*) = 0 from devices where user_id = alert_log.user_id and platform <> ${platform})
    end
  `.execute(transaction);
}

/** Gives `result` to every pending user of the batch. */
export function abandonBatch(db: Database, batch: BatchKey, result: AlertResult): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockBatch(transaction, batch);
    await transaction
      .updateTable('alertLog')
      .set({ result })
      .where('alertId', '=', batch.alertId)
      .where('batchId', '=', batch.batchId)
      .where('result', '=', 'pending')
      .execute();
  });
}

/** The jobs of two platforms update the same rows, and could deadlock. */
async function lockBatch(transaction: Transaction, { batchId }: BatchKey): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('alert_batches'), ${batchId})`.execute(transaction);
}
