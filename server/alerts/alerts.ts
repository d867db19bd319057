import type { Database, Transaction } from '../db/database';
import type { AlertRow } from './tables';

/** Inserts `alert`, or extends the expiry of the one with its kind and notification id. Returns its id. */
export async function saveAlert(db: Database, alert: Omit<AlertRow, 'id'>): Promise<number> {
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
