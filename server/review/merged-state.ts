import type { Transaction } from '../platform/db/database';
import { clearUndoHistory } from './action-log';
import { mergeOverrides, omitInheritedOverrides, saveOverrides, type OverriddenEvent } from './overrides';
import type { EditorMergeRow } from './tables';

/** Moves the overrides, open reports and history of a merged event to the survivor. */
export async function moveReviewState(
  transaction: Transaction,
  survivorId: string,
  mergedId: string,
): Promise<void> {
  await saveOverrides(
    transaction,
    survivorId,
    mergeOverrides(await getEvent(transaction, survivorId), await getEvent(transaction, mergedId)),
  );
  await transaction
    .updateTable('reports')
    .set({ eventId: survivorId })
    .where('eventId', '=', mergedId)
    .where('resolvedAt', 'is', null)
    .execute();
  await transaction
    .updateTable('editorActions')
    .set({ eventId: survivorId })
    .where('eventId', '=', mergedId)
    .execute();
  await clearUndoHistory(transaction, survivorId);
}

/** Takes the overrides that `merge` brought from the event `eventId` again, and deletes the record of the merge. */
export async function revertReviewState(
  transaction: Transaction,
  eventId: string,
  { mergedId, survivorOverrides }: EditorMergeRow,
): Promise<void> {
  const { overrides } = await getEvent(transaction, eventId);
  const merged = await getEvent(transaction, mergedId);
  await saveOverrides(
    transaction,
    eventId,
    omitInheritedOverrides(overrides, survivorOverrides, merged.overrides),
  );
  await transaction.deleteFrom('editorMerges').where('mergedId', '=', mergedId).execute();
}

function getEvent(transaction: Transaction, eventId: string): Promise<OverriddenEvent> {
  return transaction
    .selectFrom('events')
    .select(['overrides', 'importance', 'reading'])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
}
