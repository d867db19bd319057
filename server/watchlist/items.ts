import type { WatchItem } from '@egx/rules/watchlist';
import { difference, isEqual } from 'es-toolkit';
import type { Database, Transaction } from '../platform/db/database';

export async function listWatchItems(db: Database, userId: number): Promise<WatchItem[]> {
  const rows = await db
    .selectFrom('watchItems')
    .select(['companyId', 'isOwned', 'alertLevel', 'lastReadAt'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, lastReadAt: row.lastReadAt.toISOString() }));
}

/** Writes only the rows in which `items` differs from `storedItems`. */
export async function saveWatchItems(
  transaction: Transaction,
  userId: number,
  storedItems: readonly WatchItem[],
  items: readonly WatchItem[],
): Promise<void> {
  const removedIds = difference(
    storedItems.map((item) => item.companyId),
    items.map((item) => item.companyId),
  );
  if (removedIds.length > 0) {
    await transaction
      .deleteFrom('watchItems')
      .where('userId', '=', userId)
      .where('companyId', 'in', removedIds)
      .execute();
  }

  const changedRows = items.flatMap((item, position) =>
    isEqual(item, storedItems[position])
      ? []
      : [{ ...item, userId, position, lastReadAt: new Date(item.lastReadAt) }],
  );
  if (changedRows.length === 0) return;
  await transaction
    .insertInto('watchItems')
    .values(changedRows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'companyId']).doUpdateSet((row) => ({
        position: row.ref('excluded.position'),
        isOwned: row.ref('excluded.isOwned'),
        alertLevel: row.ref('excluded.alertLevel'),
        lastReadAt: row.ref('excluded.lastReadAt'),
      })),
    )
    .execute();
}
