import { isPublishableTopic } from '@egx/rules/events';
import type { Transaction } from '../../db/database';
import type { CompanyDirectory } from '../../market/company';
import { isOfficialItem } from '../../sources/source-item';
import type { StoredItem } from '../event';

/** Saves the reading of `item` and assigns it to an event. Returns the ids of the events that need scoring. */
export async function joinItem(
  transaction: Transaction,
  item: StoredItem,
  _directory: CompanyDirectory,
  now: Date,
): Promise<string[]> {
  const eventId =
    item.eventId ??
    (isPublishableTopic(item.reading.topic) ? await createEvent(transaction, item, now) : null);
  await transaction
    .updateTable('sourceItems')
    .set({ eventId, reading: JSON.stringify(item.reading) })
    .where('id', '=', item.id)
    .execute();
  return eventId ? [eventId] : [];
}

async function createEvent(transaction: Transaction, item: StoredItem, now: Date): Promise<string> {
  const event = await transaction
    .insertInto('events')
    .values({
      reading: JSON.stringify(item.reading),
      standing: isOfficialItem(item) ? 'official' : 'reported',
      firstSeenAt: now,
      rankedAt: item.publishedAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return event.id;
}
