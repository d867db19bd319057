import { splitAlerts } from '../alerts/alerts';
import type { EventRow } from '../events/tables';
import type { StoredItem } from '../model/event';
import { mergeEvents, moveItem, revertMerge } from '../pipeline/regroup';
import type { Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { clearUndoHistory, logAction } from '../review/action-log';
import { listEventItems } from '../review/event-items';
import { listRevertedMerges, recordMerge } from '../review/merges';
import { getUnchangedEvent, runEventAction, type EditRequest, type EventVersion } from './run-action';

/** Merges `duplicate` into the event of `request`. */
export function mergeDuplicate(request: EditRequest, duplicate: EventVersion): Promise<EventRow> {
  return runEventAction(request, 'merge', async (survivor, transaction) => {
    const merged = await getUnchangedEvent(transaction, duplicate);
    const { id, titleAr, titleEn } = merged;
    if (id === survivor.id || survivor.status === 'hidden')
      throw new ApiError('INVALID_INPUT', 'target must be another event that is not hidden', {
        field: 'target',
      });
    await recordMerge(transaction, survivor, merged);
    return {
      changedEventIds: await mergeEvents(transaction, survivor.id, id),
      changes: [{ field: 'mergedEvent', oldValue: null, newValue: titleAr ?? titleEn }],
    };
  });
}

/** Separates a source, with its translations, from the other sources of the event. */
export function splitSource(request: EditRequest, itemId: string): Promise<EventRow> {
  return runEventAction(request, 'split', async (event, transaction) => {
    const items = await listEventItems(transaction, event.id);
    const item = items.find(({ id }) => id === itemId);
    if (
      !item ||
      items.every(({ publisher, sourceId }) => publisher === item.publisher && sourceId === item.sourceId)
    )
      throw new ApiError('INVALID_INPUT', 'sourceId must be one of several reports of the event', {
        field: 'sourceId',
      });

    const createdAt = request.runtime.now();
    const changedEventIds = await separateItem(transaction, items, item, createdAt);
    await clearUndoHistory(transaction, event.id);
    for (const eventId of changedEventIds) {
      const changes = [{ field: 'source', oldValue: null, newValue: item.title }];
      await logAction(transaction, {
        editorId: request.editorId,
        eventId,
        type: 'split',
        changes,
        createdAt,
      });
    }
    return { changedEventIds, changes: [{ field: 'source', oldValue: item.title, newValue: null }] };
  });
}

/** Reverts the merges that joined `item` to `items`, or else moves it to a new event. Returns the other events' ids. */
async function separateItem(
  transaction: Transaction,
  items: StoredItem[],
  item: StoredItem,
  now: Date,
): Promise<string[]> {
  const eventId = item.eventId ?? '';
  const merges = await listRevertedMerges(transaction, items, item);
  for (const merge of merges) await revertMerge(transaction, eventId, merge);
  if (merges.length > 0) return merges.map(({ mergedId }) => mergedId);

  const [newEventId = ''] = await moveItem(transaction, item.id, null, now);
  await splitAlerts(transaction, eventId, newEventId);
  return [newEventId];
}
