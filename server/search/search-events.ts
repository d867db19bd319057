import { minBy, orderBy, sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../api/errors';
import type { EventPage } from '../events/feed';
import type { EventRow } from '../events/tables';
import type { Runtime } from '../runtime';
import { parseQuery, type QueryWord } from './terms';

const MAX_PREFIX_TERMS = 200;
const MAX_ESTIMATED_WORDS = 4;
const ESTIMATE_SAMPLE_SIZE = 16;
const CURSOR_PATTERN = /^(\d{1,13})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

interface SearchRequest {
  text: string;
  pageSize: number;
  cursor: string | null;
}

/** Finds the published events that match every word of `text`, newest first. */
export async function searchEvents(runtime: Runtime, request: SearchRequest): Promise<EventPage> {
  const { text, pageSize, cursor } = request;
  const isAfterCursor = cursor === null ? sql`true` : buildCursorCondition(cursor);
  const words = parseQuery(text, runtime.companies.getDirectory());
  const rarestWord = await findRarestWord(runtime, words);
  if (!rarestWord) return { events: [], nextCursor: null };

  // Each term of the rarest word is read newest first, and only until it has filled a page.
  const otherWords = words.filter((word) => word !== rarestWord);
  const matchIds = sql<string[]>`array(
    select event_id from (${selectTerms(rarestWord)}) as word
    cross join lateral (
      select ranked_at, event_id from search_postings as posting
      where term = word.term and ${isAfterCursor} and ${buildDocumentCondition(otherWords)}
      order by ranked_at desc, event_id desc limit ${pageSize + 1}
    ) as newest
    group by ranked_at, event_id order by ranked_at desc, event_id desc limit ${pageSize + 1}
  )`;
  const events = await runtime.db
    .selectFrom('events')
    .selectAll()
    .where(sql<boolean>`id = any(${matchIds})`)
    .where('status', '=', 'published')
    .orderBy('rankedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const lastEvent = events.length > pageSize ? events[pageSize - 1] : undefined;
  return { events: events.slice(0, pageSize), nextCursor: lastEvent ? encodeCursor(lastEvent) : null };
}

async function findRarestWord(runtime: Runtime, words: QueryWord[]): Promise<QueryWord | undefined> {
  if (words.length <= 1) return words[0];
  const longestWords = orderBy(words, [({ prefix }) => prefix.length], ['desc']).slice(
    0,
    MAX_ESTIMATED_WORDS,
  );
  const estimates = await Promise.all(
    longestWords.map(async (word) => ({ word, frequency: await estimateFrequency(runtime, word) })),
  );
  return minBy(estimates, ({ frequency }) => frequency)?.word;
}

/** Estimates the matches per second from the age of each term's newest postings, without counting them all. */
async function estimateFrequency({ db, now }: Runtime, word: QueryWord): Promise<number> {
  const { rows } = await sql<{ frequency: number }>`
    select (
      select count(*) / greatest(extract(epoch from ${now()} - min(ranked_at)), 1)::float8
      from (
        select ranked_at from search_postings where term = word.term
        order by ranked_at desc limit ${ESTIMATE_SAMPLE_SIZE}
      ) as sample
    ) as frequency
    from (${selectTerms(word)}) as word
  `.execute(db);
  // A word whose terms were cut off would miss events, so any other word is preferred.
  return rows.length >= MAX_PREFIX_TERMS ? Number.MAX_VALUE : sumBy(rows, ({ frequency }) => frequency);
}

/** Builds a `select` of the terms that match `word`. The recursion skips from one distinct term to the next. */
function selectTerms({ prefix, exactTerms }: QueryWord): RawBuilder<unknown> {
  return sql`
    with recursive following (term) as (
      select min(term) from search_postings where term >= ${prefix}
      union all
      select (select min(term) from search_postings where term > following.term)
      from following where starts_with(following.term, ${prefix})
    )
    (select term from following where starts_with(term, ${prefix}) limit ${MAX_PREFIX_TERMS})
    union select unnest(${exactTerms}::text[])
  `;
}

/** Builds the condition that the event of `posting` matches all `words`. */
function buildDocumentCondition(words: QueryWord[]): RawBuilder<unknown> {
  if (words.length === 0) return sql`true`;
  const conditions = words.map(
    ({ prefix, exactTerms }) => sql`exists (
      select from unnest(terms) as document_term
      where starts_with(document_term, ${prefix}) or document_term = any(${exactTerms}::text[])
    )`,
  );
  return sql`(select ${sql.join(conditions, sql` and `)} from search_documents where event_id = posting.event_id)`;
}

function encodeCursor({ rankedAt, id }: EventRow): string {
  return `${rankedAt.getTime()}.${id}`;
}

function buildCursorCondition(cursor: string): RawBuilder<unknown> {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) throw new ApiError('INVALID_INPUT', '`after` must be the `nextCursor` of a search page');
  return sql`(ranked_at, event_id) < (${new Date(Number(match[1]))}, ${match[2]}::uuid)`;
}
