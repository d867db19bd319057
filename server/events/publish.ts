import { enqueueEventAlerts } from '../alerts/triggers';
import { updateCalendar } from '../calendar/publish';
import type { Transaction } from '../db/database';
import { sendNotifications } from '../db/notifications';
import type { Runtime } from '../runtime';
import { updateSearchIndex } from '../search/indexing';
import type { StoredItem } from './event';
import { updateFeedEntries } from './feed-entries';
import type { EventRow } from './tables';

export interface EventChange {
  previous: EventRow;
  current: EventRow;
  items: StoredItem[];
  /** Set when an editor caused the change. An alert's age then counts from this time instead of an item's. */
  editedAt?: Date;
}

/** Applies everything that follows from saved events, in the transaction that saved them. */
export async function publishChanges(
  transaction: Transaction,
  runtime: Runtime,
  changes: EventChange[],
): Promise<void> {
  const publishedChanges = changes.filter(({ current }) => current.status === 'published');
  await updateFeedEntries(transaction, publishedChanges);
  await updateSearchIndex(
    transaction,
    changes.map(({ current }) => current),
  );
  await enqueueEventAlerts(transaction, runtime, changes);
  await updateCalendar(transaction, runtime, changes);
  await sendNotifications(
    transaction,
    'event_published',
    publishedChanges.map(({ current }) => current.id),
  );
}
