import type { NotNull } from 'kysely';
import type { Database } from '../db/database';
import type { StoredItem } from '../events/event';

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
