import { sql, type Insertable } from 'kysely';
import type { Database, Transaction } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { AlertRow } from './tables';

export function getPushId({ replacedNotificationId, notificationId }: AlertRow): string {
  return replacedNotificationId ?? notificationId;
}

/** Inserts `alert`, or extends the expiry of the one with its kind and notification id. Returns its id. */
export async function saveAlert(db: Database, alert: Insertable<Tables['alerts']>): Promise<number> {
  const { id } = await db
    .insertInto('alerts')
    .values(alert)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'notificationId']).doUpdateSet(({ fn }) => ({
        expiresAt: fn<Date>('greatest', ['alerts.expiresAt', 'excluded.expiresAt']),
      })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Makes the alerts of a merged event count as the survivor's, so their recipients are not alerted again. */
export async function moveAlerts(
  transaction: Transaction,
  survivorId: string,
  mergedId: string,
): Promise<void> {
  await transaction
    .updateTable('alerts')
    .set({ eventId: survivorId })
    .where('eventId', '=', mergedId)
    .execute();
}

/** After a split, moves the alerts that were worded from the items of `newEventId`, so that they are not repeated. */
export async function splitAlerts(
  transaction: Transaction,
  previousEventId: string,
  newEventId: string,
): Promise<void> {
  // `saveAlert` identifies an event's own alert by `notification_id`, so that id must not stay with a moved alert.
  await sql`
    update alerts
    set event_id = ${newEventId}, notification_id = replace(notification_id, ${previousEventId}, ${newEventId})
    where event_id = ${previousEventId} and item_id in (select id from source_items where event_id = ${newEventId})
  `.execute(transaction);
}

/** Reverts `moveAlerts` for the items that `mergedId` has again. The survivor keeps the alerts that it sent itself. */
export async function restoreAlerts(
  transaction: Transaction,
  survivorId: string,
  mergedId: string,
): Promise<void> {
  await sql`
    update alerts set event_id = ${mergedId}
    where event_id = ${survivorId} and notification_id <> ${survivorId}
      and item_id in (select id from source_items where event_id = ${mergedId})
  `.execute(transaction);
  // The merge recorded the companies of both events as told. Losing the other's is no news to a recipient.
  await sql`
    update alerts set told_facts = jsonb_set(told_facts, '{reading,companyIds}', '[]')
    where event_id in (${survivorId}, ${mergedId})
  `.execute(transaction);
}
