import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../platform/db/database';
import type { EventRow } from './tables';

/** About three months of events. */
const MAX_CACHED_EVENTS = 5000;

export interface EventVersion {
  eventId: string;
  /** PostgreSQL's `events.xmin`, which every update of the row changes. */
  rowVersion: string;
}

const cache = new LRUCache<string, EventRow & { rowVersion: string }>({ max: MAX_CACHED_EVENTS });

/**
 * Returns the rows of published events in the given order, and reads only those that are not cached in that version.
 * Callers read `versions` from the database, so a write by any process invalidates the cache at once.
 */
export async function loadEventRows(db: Database, versions: EventVersion[]): Promise<EventRow[]> {
  const rowsById = new Map<string, EventRow>();
  const missingIds: string[] = [];
  for (const { eventId, rowVersion } of versions) {
    const row = cache.get(eventId);
    if (row?.rowVersion === rowVersion) rowsById.set(eventId, row);
    else missingIds.push(eventId);
  }

  if (missingIds.length > 0) {
    const { rows } = await sql<EventRow & { rowVersion: string }>`
      select *, xmin as row_version from events where id = any(${missingIds}::uuid[]) and status = 'published'
    `.execute(db);
    for (const row of rows) {
      cache.set(row.id, row);
      rowsById.set(row.id, row);
    }
  }
  return versions.map(({ eventId }) => rowsById.get(eventId)).filter((row) => row !== undefined);
}
