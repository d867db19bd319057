import { sql } from 'kysely';
import { selectAuthoritativeItems } from '../events/sourcing';
import type { EventRow } from '../events/tables';
import type { StoredItem } from '../model/event';
import type { Transaction } from '../platform/db/database';
import { listEventItems } from './event-items';
import type { EditorMergeRow } from './tables';

/** Call it before `merged` loses its items. */
export async function recordMerge(
  transaction: Transaction,
  survivor: EventRow,
  merged: EventRow,
): Promise<void> {
  const items = await listEventItems(transaction, merged.id);
  await transaction
    .insertInto('editorMerges')
    .values({
      mergedId: merged.id,
      survivorId: survivor.id,
      itemIds: items.map(({ id }) => id),
      wasHidden: merged.status === 'hidden',
      survivorOverrides: JSON.stringify(survivor.overrides),
    })
    .execute();
}

/**
 * Returns the merges that splitting off `item` reverts, given all `items` of its event. An event's id belongs to its
 * first report, so that a link or a push keeps opening the story that it was about. Any other report reverts none.
 */
export async function listRevertedMerges(
  transaction: Transaction,
  items: StoredItem[],
  item: StoredItem,
): Promise<EditorMergeRow[]> {
  const merges = await transaction
    .selectFrom('editorMerges')
    .selectAll()
    .where(sql<boolean>`item_ids && ${items.map(({ id }) => id)}::uuid[]`)
    .orderBy(sql`cardinality(item_ids)`)
    .execute();
  const ownMerge = merges.find(({ itemIds }) =>
    isFirstReport(
      item,
      items.filter(({ id }) => itemIds.includes(id)),
    ),
  );
  if (ownMerge) return [ownMerge];
  const originalItems = items.filter(({ id }) => !merges.some(({ itemIds }) => itemIds.includes(id)));
  return isFirstReport(item, originalItems)
    ? merges.filter(({ survivorId }) => survivorId === item.eventId)
    : [];
}

function isFirstReport({ publisher, sourceId }: StoredItem, items: StoredItem[]): boolean {
  const [first] = selectAuthoritativeItems(items);
  return first?.publisher === publisher && first.sourceId === sourceId;
}
