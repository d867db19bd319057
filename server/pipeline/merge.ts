import { moveAlerts } from '../alerts/alerts';
import { saveEventMerge, type EventMerge } from '../events/joining/event-writes';
import type { Transaction } from '../platform/db/database';
import { moveReviewState } from '../review/merged-state';

/** Merges one event into another, with everything that refers to it. */
export async function applyEventMerge(transaction: Transaction, merge: EventMerge): Promise<void> {
  await saveEventMerge(transaction, merge);
  await moveReviewState(transaction, merge.survivorId, merge.mergedId);
  await moveAlerts(transaction, merge.survivorId, merge.mergedId);
}
