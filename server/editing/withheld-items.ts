import { runEventTransaction } from '../events/write-lock';
import { joinReports, readItems } from '../pipeline/pipeline';
import { ApiError } from '../platform/errors';
import { logAction } from '../review/action-log';
import { IS_WITHHELD } from '../review/withheld-items';
import type { Runtime } from '../runtime';

/** Reads a withheld item and its translations as company news from now on. Returns the id of its event. */
export function restoreWithheldItem(runtime: Runtime, editorId: number, itemId: string): Promise<string> {
  return runEventTransaction(runtime.db, async (transaction) => {
    const itemQuery = transaction.selectFrom('sourceItems').where('id', '=', itemId);
    const item = await itemQuery
      .select(['publisher', 'sourceId', 'title'])
      .where(IS_WITHHELD)
      .executeTakeFirst();
    if (!item) throw new ApiError('NOT_FOUND', 'No withheld item has this id');
    await transaction
      .updateTable('sourceItems')
      .set({ isRestored: true })
      .where('publisher', '=', item.publisher)
      .where('sourceId', '=', item.sourceId)
      .execute();
    await joinReports(transaction, runtime, await readItems({ ...runtime, db: transaction }, [itemId]));

    const { eventId } = await itemQuery.select('eventId').executeTakeFirstOrThrow();
    if (!eventId) throw new ApiError('NOT_FOUND', `Item ${itemId} no longer names a listed company`);
    await logAction(transaction, {
      editorId,
      eventId,
      type: 'restore',
      changes: [{ field: 'source', oldValue: null, newValue: item.title }],
      createdAt: runtime.now(),
    });
    return eventId;
  });
}
