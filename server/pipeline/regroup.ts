import { randomUUID } from 'node:crypto';
import { intersection } from 'es-toolkit';
import type { NotNull } from 'kysely';
import { restoreAlerts } from '../alerts/alerts';
import { assignItems, createEvents } from '../events/joining/event-writes';
import type { Transaction } from '../platform/db/database';
import { revertReviewState } from '../review/merged-state';
import type { EditorMergeRow } from '../review/tables';
import { applyEventMerge } from './merge';

// An editor's corrections. Call them in `runEventTransaction`, and pass the returned ids to `refreshEvents`.

/** Merges one event into another and pins the moved items. Neither event may be merged already. */
export async function mergeEvents(
  transaction: Transaction,
  survivorId: string,
  mergedId: string,
): Promise<string[]> {
  await assertUnmergedEvents(transaction, [survivorId, mergedId]);
  await pinItems(transaction, await listItemIds(transaction, mergedId));
  await applyEventMerge(transaction, { survivorId, mergedId });
  return [survivorId, mergedId];
}

/** Gives a merged event those of its items back that are in `eventId`, with its alerts. It has kept its overrides. */
export async function revertMerge(
  transaction: Transaction,
  eventId: string,
  merge: EditorMergeRow,
): Promise<void> {
  const { mergedId, itemIds, wasHidden } = merge;
  await transaction
    .updateTable('events')
    .set({ mergedInto: null, status: wasHidden ? 'hidden' : 'pending' })
    .where('id', '=', mergedId)
    .execute();
  await assignItems(transaction, intersection(itemIds, await listItemIds(transaction, eventId)), mergedId);
  await revertReviewState(transaction, eventId, merge);
  await restoreAlerts(transaction, eventId, mergedId);
}

/** Moves an item with its translations to `targetId`, or to a new event when it is null, and pins them. */
export async function moveItem(
  transaction: Transaction,
  itemId: string,
  targetId: string | null,
  now: Date,
): Promise<string[]> {
  const versions = await transaction
    .selectFrom('sourceItems as item')
    .innerJoin('sourceItems as version', (join) =>
      join.onRef('version.publisher', '=', 'item.publisher').onRef('version.sourceId', '=', 'item.sourceId'),
    )
    .selectAll('version')
    .where('item.id', '=', itemId)
    .where('version.eventId', 'is not', null)
    .$narrowType<{ eventId: NotNull; reading: NotNull }>()
    .execute();
  const [item] = versions;
  if (!item) throw new Error(`itemId ${itemId} does not belong to an event`);

  const eventId = targetId ?? randomUUID();
  if (targetId) await assertUnmergedEvents(transaction, [targetId]);
  else await createEvents(transaction, [{ id: eventId, item, firstSeenAt: now }]);

  const versionIds = versions.map(({ id }) => id);
  await assignItems(transaction, versionIds, eventId);
  await pinItems(transaction, versionIds);
  if ((await listItemIds(transaction, item.eventId)).length === 0)
    await applyEventMerge(transaction, { survivorId: eventId, mergedId: item.eventId });
  return [eventId, item.eventId];
}

/** Rejects repeated and merged ids, either of which could make `mergedInto` a cycle. */
async function assertUnmergedEvents(transaction: Transaction, eventIds: string[]): Promise<void> {
  const events = await transaction
    .selectFrom('events')
    .select('id')
    .where('id', 'in', eventIds)
    .where('mergedInto', 'is', null)
    .execute();
  if (events.length !== eventIds.length)
    throw new Error(`Expected distinct events that are not merged, got ${eventIds.join(', ')}`);
}

async function listItemIds(transaction: Transaction, eventId: string): Promise<string[]> {
  const items = await transaction
    .selectFrom('sourceItems')
    .select('id')
    .where('eventId', '=', eventId)
    .execute();
  return items.map(({ id }) => id);
}

async function pinItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await transaction
    .updateTable('itemFingerprints')
    .set({ isPinned: true })
    .where('itemId', 'in', itemIds)
    .execute();
}
