import type { NotNull } from 'kysely';
import type { StoredItem } from '../model/event';
import type { Database } from '../platform/db/database';

/** Returns the items of an event with their full text, oldest first. */
export function listEventItems(db: Database, eventId: string): Promise<StoredItem[]> {
  return db
    .selectFrom('sourceItems')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('publishedAt')
    .orderBy('lang')
    .$narrowType<{ reading: NotNull }>()
    .execute();
}
