import { enqueueEventAlerts } from '../alerts/triggers';
import { updateCalendar } from '../calendar/publish';
import type { EventChange } from '../events/change';
import { updateFeedEntries } from '../events/feed-entries';
import type { Transaction } from '../platform/db/database';
import { sendNotifications } from '../platform/db/notifications';
import type { Runtime } from '../runtime';
import { updateSearchIndex } from '../search/indexing';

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
