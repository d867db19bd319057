import { sql } from 'kysely';
import type { Database } from '../platform/db/database';
import type { EventRow } from './tables';

export const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Finds an event of any status. The id of a merged event resolves to the event that it was merged into. */
export async function findEvent(db: Database, eventId: string): Promise<EventRow | null> {
  if (!UUID_PATTERN.test(eventId)) return null;
  const event = await db.selectFrom('events').selectAll().where('id', '=', eventId).executeTakeFirst();
  return event?.mergedInto ? findEvent(db, event.mergedInto) : (event ?? null);
}

export async function findPublishedEvent(db: Database, eventId: string): Promise<EventRow | null> {
  const event = await findEvent(db, eventId);
  return event?.status === 'published' ? event : null;
}

export function listPublishedEvents(db: Database, eventIds: string[]): Promise<EventRow[]> {
  const validIds = eventIds.filter((eventId) => UUID_PATTERN.test(eventId));
  return db
    .selectFrom('events')
    .selectAll()
    .where(sql<boolean>`id = any(${validIds}::uuid[])`)
    .where('status', '=', 'published')
    .execute();
}
