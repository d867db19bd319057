import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { bindIntegerArray } from '../platform/db/arrays';
import type { Transaction } from '../platform/db/database';
import type { Runtime } from '../runtime';
import type { Audience } from './audience';
import { enqueueDeliveries } from './delivery';
import { isInQuietHours } from './quiet-hours';

const USERS_PER_TRANSACTION = 10_000;
const USERS_PER_BATCH = 2500;

interface ClaimOptions {
  delaySeconds?: number;
  ignoresQuietHours?: boolean;
}

interface Claim {
  alertId: number;
  userIds: number[];
  now: Date;
  ignoresQuietHours: boolean;
}

/**
 * Logs the alert for each user of `audience` who does not have it yet, and enqueues its delivery in the same
 * transaction. Idempotent. A large audience takes several transactions, so sending starts before the last.
 */
export async function claimAlert(
  runtime: Runtime,
  alertId: number,
  audience: Audience,
  { delaySeconds = 0, ignoresQuietHours = false }: ClaimOptions = {},
): Promise<void> {
  // One array is several times cheaper to transfer than a row for each user.
  const { userIds } = await runtime.db
    .selectNoFrom(
      sql<number[]>`to_json(array(select id from (${audience}) as audience (id) order by id))`.as('userIds'),
    )
    .executeTakeFirstOrThrow();
  let batchCount = 0;
  for (const claimedUserIds of chunk(userIds, USERS_PER_TRANSACTION)) {
    await runtime.db.transaction().execute(async (transaction) => {
      const claim = { alertId, userIds: claimedUserIds, now: runtime.now(), ignoresQuietHours };
      const batchIds = await insertLogRows(transaction, claim);
      const deliveries = batchIds.map((batchId, index) => ({
        alertId,
        batchId,
        batchIndex: batchCount + index,
      }));
      await enqueueDeliveries(transaction, runtime.jobs, deliveries, delaySeconds);
      batchCount += batchIds.length;
    });
  }
}

/** Blocks claims until `transaction` ends. `alert_log` has no foreign key to keep a deleted user out of it. */
export async function lockAlertClaims(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('alert_claims'))`.execute(transaction);
}

/** Returns the ids of the new batches that have something to send. */
async function insertLogRows(
  transaction: Transaction,
  { alertId, userIds, now, ignoresQuietHours }: Claim,
): Promise<number[]> {
  const mergedAlertIds = (await lockEquivalentAlerts(transaction, alertId)).filter((id) => id !== alertId);
  await sql`select pg_advisory_xact_lock_shared(hashtext('alert_claims'))`.execute(transaction);
  const { rows } = await sql<{ batchId: number }>`
    with batches as (
      select nextval('alert_batch_ids') as batch_id, user_ids[start : start + ${USERS_PER_BATCH} - 1] as user_ids
      from ${bindIntegerArray(userIds)} as user_ids, generate_series(1, cardinality(user_ids), ${USERS_PER_BATCH}) as start
    ), claimed as (
      insert into alert_log (alert_id, batch_id, user_id, lang, qualified_at, result)
      select ${alertId}, batch_id, id, lang, ${now},
        case when ${!ignoresQuietHours} and ${isInQuietHours(now)} then 'suppressed' else 'pending' end
      from batches join users on id = any(user_ids)
      where ${mergedAlertIds.length === 0} or not exists (
        select from alert_log where alert_log.user_id = users.id and alert_id = any(${mergedAlertIds})
      )
      on conflict do nothing
      returning batch_id, result
    )
    select distinct batch_id from claimed where result = 'pending'
  `.execute(transaction);
  return rows.map(({ batchId }) => batchId);
}

/**
 * Locks the alert and those that a merge has put on the same event, and returns their ids.
 * Two reminders or updates of one event tell different facts, so they are not equivalent.
 */
async function lockEquivalentAlerts(transaction: Transaction, alertId: number): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    select other.id from alerts as alert
    join alerts as other on other.id = alert.id
      or (other.event_id = alert.event_id and other.kind = alert.kind and alert.kind in ('event', 'held_event'))
    where alert.id = ${alertId}
    order by other.id
    for no key update of other
  `.execute(transaction);
  return rows.map(({ id }) => id);
}
