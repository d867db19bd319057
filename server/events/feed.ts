import type { EventKind } from '@egx/rules/events';
import { sql } from 'kysely';
import { ApiError } from '../api/errors';
import type { Database } from '../db/database';
import type { EventRow } from './tables';

export interface FeedRequest {
  minImportance: number;
  /** Null for all companies. */
  companyIds: string[] | null;
  /** Null for all kinds. */
  kinds: EventKind[] | null;
  ownedCompanyIds: string[];
  pageSize: number;
  cursor: string | null;
}

export interface EventPage {
  events: EventRow[];
  /** Null on the last page. */
  nextCursor: string | null;
}

interface FeedCursor {
  /** The newest feed entry when the first page was read. Later pages rank events as they ranked then. */
  snapshotId: number;
  entryId: number;
  isOwned: boolean;
}

/** Orders by Cairo day, importance, ownership and time, all descending. */
export async function getFeedPage(db: Database, request: FeedRequest): Promise<EventPage> {
  const { minImportance, companyIds, kinds, ownedCompanyIds, pageSize } = request;
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor);
  const snapshotId = cursor
    ? sql<number>`${cursor.snapshotId}::integer`
    : sql<number>`(select max(id) from feed_entries)`;
  const isOwned = sql<boolean>`entry.company_ids && ${ownedCompanyIds}::text[]`;

  let query = db
    .selectFrom('feedEntries as entry')
    .innerJoin('events', 'events.id', 'entry.eventId')
    .selectAll('events')
    .select(['entry.id as entryId', snapshotId.as('snapshotId'), isOwned.as('isOwned')])
    .where('events.status', '=', 'published')
    .where('entry.importance', '>=', minImportance)
    .orderBy(sql`entry.day desc, entry.importance desc, is_owned desc, entry.ranked_at desc, entry.id desc`)
    .limit(pageSize + 1);
  if (companyIds) query = query.where(sql<boolean>`entry.company_ids && ${companyIds}::text[]`);
  if (kinds) query = query.where(sql<boolean>`entry.kind = any(${kinds}::text[])`);
  if (cursor) {
    const lastEntry = sql`feed_entries where id = ${cursor.entryId}`;
    // The first comparison is implied by the second, but only it can use the index.
    query = query.where(sql<boolean>`
      entry.id <= ${snapshotId} and coalesce(entry.superseded_by > ${snapshotId}, true)
      and entry.day <= (select day from ${lastEntry})
      and (entry.day, entry.importance, ${isOwned}, entry.ranked_at, entry.id)
        < (select day, importance, ${cursor.isOwned}::boolean, ranked_at, id from ${lastEntry})
    `);
  } else {
    query = query.where('entry.supersededBy', 'is', null);
  }

  const rows = await query.execute();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { events: rows.slice(0, pageSize), nextCursor: lastRow ? encodeCursor(lastRow) : null };
}

function encodeCursor({ snapshotId, entryId, isOwned }: FeedCursor): string {
  return [snapshotId, entryId, Number(isOwned)].join('.');
}

function decodeCursor(text: string): FeedCursor {
  const match = /^(\d{1,9})\.(\d{1,9})\.([01])$/.exec(text);
  if (!match) throw new ApiError('INVALID_INPUT', '`after` must be the `nextCursor` of a feed page');
  return { snapshotId: Number(match[1]), entryId: Number(match[2]), isOwned: match[3] === '1' };
}
