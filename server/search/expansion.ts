import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Runtime } from '../runtime';
import type { QueryWord } from './terms';

const MAX_PREFIX_TERMS = 100;
const ESTIMATE_SAMPLE_SIZE = 16;

export interface WordExpansion {
  /** The indexed terms that match the word. */
  terms: string[];
  /** Estimated from the age of each term's newest postings, without counting them all. */
  postingsPerSecond: number;
}

export async function expandWord({ db, now }: Runtime, word: QueryWord): Promise<WordExpansion> {
  const { prefix, exactTerms } = word;
  // The recursion skips from one distinct term to the next.
  const { rows } = await sql<{ term: string; frequency: number }>`
    with recursive following (term) as (
      select min(term) from search_postings where term >= ${prefix}
      union all
      select (select min(term) from search_postings where term > following.term)
      from following where starts_with(following.term, ${prefix})
    ), word as (
      (select term from following where starts_with(term, ${prefix}) limit ${MAX_PREFIX_TERMS})
      union select unnest(${exactTerms}::text[])
    )
    select term, (
      select count(*) / greatest(extract(epoch from ${now()} - min(ranked_at)), 1)::float8
      from (
        select ranked_at from search_postings where term = word.term
        order by ranked_at desc limit ${ESTIMATE_SAMPLE_SIZE}
      ) as sample
    ) as frequency
    from word
  `.execute(db);
  return {
    terms: rows.filter(({ frequency }) => frequency > 0).map(({ term }) => term),
    postingsPerSecond: sumBy(rows, ({ frequency }) => frequency),
  };
}
