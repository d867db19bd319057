import type { AlertResult, DevicePlatform } from '@egx/rules/alerts';
import type { Language } from '@egx/rules/language';
import { sql } from 'kysely';
import { bindIntegerArray } from '../platform/db/arrays';
import type { Database } from '../platform/db/database';

/** Names one job's rows of `alert_log`. Jobs carry this key, so no job row holds a user's id or token. */
export interface BatchKey {
  alertId: number;
  batchId: number;
}

interface Recipient {
  userId: number;
  lang: Language;
  deviceId: number;
  token: string;
  platform: DevicePlatform;
}

/** Lists the devices of the batch's pending users or, for a retry, those of `deviceIds` that still exist. */
export async function listRecipients(
  db: Database,
  { alertId, batchId }: BatchKey,
  deviceIds?: number[],
): Promise<Recipient[]> {
  // One JSON value parses faster than a row for each device.
  const { rows } = await sql<{ recipients: Recipient[] | null }>`
    select json_agg(recipient) as recipients from (
      select user_id as "userId", lang, devices.id as "deviceId", push_token as token, platform
      from alert_log join devices using (user_id)
      where alert_id = ${alertId} and batch_id = ${batchId}
        and ${deviceIds ? sql`devices.id = any(${deviceIds})` : sql`result = 'pending'`}
    ) as recipient
  `.execute(db.withoutPlugins());
  return rows[0]?.recipients ?? [];
}

/** Sets the result of the batch's pending rows: the first result that lists the user, or else `defaultResult`. */
export async function saveResults(
  db: Database,
  { alertId, batchId }: BatchKey,
  defaultResult: AlertResult,
  userIdsByResult: [AlertResult, number[]][] = [],
): Promise<void> {
  const branches = userIdsByResult.map(
    ([result, userIds]) => sql`when user_id = any(${bindIntegerArray(userIds)}) then ${result}`,
  );
  await db
    .updateTable('alertLog')
    .set({
      result:
        branches.length > 0
          ? sql`case ${sql.join(branches, sql` `)} else ${defaultResult} end`
          : defaultResult,
    })
    .where('alertId', '=', alertId)
    .where('batchId', '=', batchId)
    .where('result', '=', 'pending')
    .execute();
}
