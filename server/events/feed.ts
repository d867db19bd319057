import type { EventKind, Topic } from '@egx/rules/events';
import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import type { IsoDate } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { executePrepared } from '../platform/db/prepared';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { selectCompanyEntries } from './company-entries';
import { loadEventRows, type EventVersion } from './event-cache';
import type { EventRow } from './tables';

/** An absent filter matches every event. */
interface FeedFilters {
  topic?: Topic | null;
  day?: IsoDate | null;
  omitsPaperwork?: boolean | null;
  /** A cursor. Matches the events that were published, or ranked anew, since its first page was read. */
  addedAfter?: string | null;
}

export interface FeedRequest extends FeedFilters {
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

type FeedRow = EventVersion & FeedCursor;

/** Orders by Cairo day, importance, ownership, company size and time, all descending. */
export async function getFeedPage(runtime: Runtime, request: FeedRequest): Promise<EventPage> {
  const { pageSize } = request;
  const rows = await listFeedRows(runtime, request);
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    events: await loadEventRows(runtime.db, rows.slice(0, pageSize)),
    nextCursor: lastRow ? encodeCursor(lastRow) : null,
  };
}

async function listFeedRows(runtime: Runtime, request: FeedRequest): Promise<FeedRow[]> {
  const { companyIds, kinds, pageSize } = request;
  // The best plan for a filter depends on its values, and the page size is part of the text.
  const needsOwnPlan =
    companyIds || kinds || listFilterConditions(request).length > 0 || pageSize !== DEFAULT_PAGE_SIZE;
  return (await executePrepared(runtime, selectFeedRows(request), { reusesPlan: !needsOwnPlan })).rows;
}

function selectFeedRows(request: FeedRequest): RawBuilder<FeedRow> {
  const { minImportance, companyIds, kinds, ownedCompanyIds, pageSize } = request;
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor, 'after');
  const snapshotId = cursor ? sql`${cursor.snapshotId}::integer` : sql`(select max(id) from feed_entries)`;
  const isOwned = sql`company_ids && ${ownedCompanyIds}::text[]`;

  const singleCompanyId = companyIds?.length === 1 ? companyIds[0] : undefined;
  const source = singleCompanyId ? selectCompanyEntries(singleCompanyId) : sql`feed_entries`;
  const conditions = [sql`importance >= ${minImportance}`, ...listFilterConditions(request)];
  if (companyIds && !singleCompanyId) conditions.push(sql`company_ids && ${companyIds}::text[]`);
  if (kinds) conditions.push(sql`kind = any(${kinds}::text[])`);
  if (cursor) {
    const lastEntry = sql`feed_entries where id = ${cursor.entryId}`;
    // The comparison of `day` is implied by that of the rows, but only it can use the index.
    conditions.push(sql`
      id <= ${snapshotId} and coalesce(superseded_by > ${snapshotId}, true)
      and day <= (select day from ${lastEntry})
      and (day, importance, ${isOwned}, company_size, ranked_at, id)
        < (select day, importance, ${cursor.isOwned}::boolean, company_size, ranked_at, id from ${lastEntry})
    `);
  } else {
    conditions.push(sql`superseded_by is null`);
  }

  // A join would read `events` before the sort, for a stock's whole history. `offset 0` keeps the lookup after it.
  return sql`
    select * from (
      select id as "entryId", event_id as "eventId", is_owned as "isOwned", ${snapshotId} as "snapshotId",
        (select xmin from events where events.id = event_id and status = 'published') as "rowVersion"
      from (
        select id, event_id, ${isOwned} as is_owned from ${source} as entry
        where ${sql.join(conditions, sql` and `)}
        order by day desc, importance desc, is_owned desc, company_size desc, ranked_at desc, id desc
      ) as ranked_entries
      offset 0
    ) as entries
    where "rowVersion" is not null
    limit ${sql.lit(pageSize + 1)}
  `;
}

function listFilterConditions({
  topic,
  day,
  omitsPaperwork,
  addedAfter,
}: FeedFilters): RawBuilder<unknown>[] {
  return compact([
    topic && sql`${topic} = any(topics)`,
    day && sql`day = ${day}`,
    omitsPaperwork && sql`not is_paperwork`,
    addedAfter && sql`id > ${decodeCursor(addedAfter, 'addedAfter').snapshotId}`,
  ]);
}

function encodeCursor({ snapshotId, entryId, isOwned }: FeedCursor): string {
  return [snapshotId, entryId, Number(isOwned)].join('.');
}

function decodeCursor(text: string, argumentName: string): FeedCursor {
  const match = /^(\d{1,9})\.(\d{1,9})\.([01])$/.exec(text);
  if (!match) throw new ApiError('INVALID_INPUT', `${argumentName} must be the nextCursor of a feed page`);
  return { snapshotId: Number(match[1]), entryId: Number(match[2]), isOwned: match[3] === '1' };
}
