import { SECOND_MS } from '@egx/rules/durations';
import { sortBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { EventPage } from '../events/feed';
import type { EventRow } from '../events/tables';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { expandWord, type WordExpansion } from './expansion';
import { parseQuery } from './terms';

const MAX_FILTERED_POSTINGS = 250;
const CURSOR_PATTERN = /^(\d{1,13})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

interface SearchRequest {
  text: string;
  pageSize: number;
  cursor: string | null;
}

interface SearchCursor {
  rankedAt: Date;
  eventId: string;
}

interface SearchPlan {
  rarestWord: WordExpansion;
  /** For each of the other words, a condition on a row of `search_documents`. */
  conditions: RawBuilder<unknown>[];
  cursor: SearchCursor | null;
  limit: number;
}

/** Finds the published events that match every word of `text`, newest first. */
export async function searchEvents(runtime: Runtime, request: SearchRequest): Promise<EventPage> {
  const { pageSize } = request;
  const plan = await planSearch(runtime, request);
  if (!plan) return { events: [], nextCursor: null };

  let events = await loadMatches(runtime, selectNewestPostings(plan, runtime.now()));
  if (events.length < plan.limit && plan.conditions.length > 0)
    events = await loadMatches(runtime, selectIntersection(plan));
  const lastEvent = events.length > pageSize ? events[pageSize - 1] : undefined;
  return { events: events.slice(0, pageSize), nextCursor: lastEvent ? encodeCursor(lastEvent) : null };
}

/** Returns null when no event can match. */
async function planSearch(runtime: Runtime, request: SearchRequest): Promise<SearchPlan | null> {
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor);
  const words = parseQuery(request.text, runtime.companies.getDirectory());
  const expansions = await Promise.all(words.map((word) => expandWord(runtime, word)));
  const [rarestWord, ...otherWords] = sortBy(expansions, ['postingsPerSecond']);
  if (!rarestWord?.terms.length) return null;
  const conditions = otherWords.map(buildTermsCondition);
  return { rarestWord, conditions, cursor, limit: request.pageSize + 1 };
}

/**
 * Reads each term of the rarest word newest first, until it has filled a page.
 * If other words must match too, it reads only about `MAX_FILTERED_POSTINGS`.
 */
function selectNewestPostings(
  { rarestWord, conditions, cursor, limit }: SearchPlan,
  now: Date,
): RawBuilder<unknown> {
  const windowMs = (MAX_FILTERED_POSTINGS / rarestWord.postingsPerSecond) * SECOND_MS;
  const windowStart = new Date(Math.max(0, (cursor?.rankedAt ?? now).getTime() - windowMs));
  const isMatch =
    conditions.length === 0
      ? sql`true`
      : sql`ranked_at >= ${windowStart}
          and (select ${sql.join(conditions, sql` and `)} from search_documents where event_id = posting.event_id)`;
  return sql`
    select event_id from unnest(${rarestWord.terms}::text[]) as word (term)
    cross join lateral (
      select ranked_at, event_id from search_postings as posting
      where term = word.term and ${buildCursorCondition(cursor)} and ${isMatch}
      order by ranked_at desc, event_id desc limit ${limit}
    ) as newest
    group by ranked_at, event_id order by ranked_at desc, event_id desc limit ${limit}
  `;
}

/** Intersects the words in the GIN index and sorts all matches, which is fast when there are few. */
function selectIntersection({ rarestWord, conditions, cursor, limit }: SearchPlan): RawBuilder<unknown> {
  return sql`
    select event_id from search_documents
    where ${sql.join([buildTermsCondition(rarestWord), ...conditions, buildCursorCondition(cursor)], sql` and `)}
    order by ranked_at desc, event_id desc limit ${limit}
  `;
}

function loadMatches({ db }: Runtime, matchIds: RawBuilder<unknown>): Promise<EventRow[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where(sql<boolean>`id = any(array(${matchIds}))`)
    .where('status', '=', 'published')
    .orderBy('rankedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** The subquery hides the terms from the planner, which would scan the table for two common words. */
function buildTermsCondition({ terms }: WordExpansion): RawBuilder<unknown> {
  return sql`terms && (select ${terms}::text[])`;
}

function buildCursorCondition(cursor: SearchCursor | null): RawBuilder<unknown> {
  return cursor ? sql`(ranked_at, event_id) < (${cursor.rankedAt}, ${cursor.eventId}::uuid)` : sql`true`;
}

function encodeCursor({ rankedAt, id }: EventRow): string {
  return `${rankedAt.getTime()}.${id}`;
}

function decodeCursor(cursor: string): SearchCursor {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) throw new ApiError('INVALID_INPUT', '`after` must be the `nextCursor` of a search page');
  return { rankedAt: new Date(Number(match[1])), eventId: String(match[2]) };
}
