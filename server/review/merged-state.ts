import type { Transaction } from '../platform/db/database';
import { mergeOverrides, saveOverrides, type OverriddenEvent } from './overrides';

/** Moves the overrides, open reports and history of a merged event to the survivor. */
export async function moveReviewState(
  transaction: Transaction,
  survivorId: string,
  mergedId: string,
): Promise<void> {
  const getEvent = (eventId: string): Promise<OverriddenEvent> =>
    transaction
      .selectFrom('events')
      .select(['overrides', 'importance'])
      .where('id', '=', eventId)
      .executeTakeFirstOrThrow();
  await saveOverrides(
    transaction,
    survivorId,
    mergeOverrides(await getEvent(survivorId), await getEvent(mergedId)),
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
}
