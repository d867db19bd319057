import { splitAlerts } from '../alerts/alerts';
import type { EventRow } from '../events/tables';
import { mergeEvents, moveItem } from '../pipeline/regroup';
import { ApiError } from '../platform/errors';
import { logAction } from '../review/action-log';
import { listEventItems } from '../review/event-items';
import { getUnchangedEvent, runEventAction, type EditRequest, type EventVersion } from './run-action';

/** Merges `duplicate` into the event of `request`. */
export function mergeDuplicate(request: EditRequest, duplicate: EventVersion): Promise<EventRow> {
  return runEventAction(request, 'merge', async (survivor, transaction) => {
    const { id, titleAr, titleEn } = await getUnchangedEvent(transaction, duplicate);
    if (id === survivor.id || survivor.status === 'hidden')
      throw new ApiError('INVALID_INPUT', 'target must be another event that is not hidden', {
        field: 'target',
      });
    return {
      changedEventIds: await mergeEvents(transaction, survivor.id, id),
      changes: [{ field: 'mergedEvent', oldValue: null, newValue: titleAr ?? titleEn }],
    };
  });
}

/** Moves a source, with its translations, to a new event. Returns the event that it left. */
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
    const changedEventIds = await moveItem(transaction, itemId, null, createdAt);
    const [newEventId = ''] = changedEventIds;
    await splitAlerts(transaction, event.id, newEventId);
    await logAction(transaction, {
      editorId: request.editorId,
      eventId: newEventId,
      type: 'split',
      changes: [{ field: 'source', oldValue: null, newValue: item.title }],
      createdAt,
    });
    return { changedEventIds, changes: [{ field: 'source', oldValue: item.title, newValue: null }] };
  });
}
