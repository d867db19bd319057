import { memoize } from 'es-toolkit';
import type { RawBuilder } from 'kysely';
import type { Pool, QueryResultRow } from 'pg';
import { computeDigest } from '../digest';
import type { Database } from './database';

const getStatementName = memoize(computeDigest);

/**
 * Runs `query` as a prepared statement, which Kysely cannot do. Use it where planning costs more than execution.
 * With `reusesPlan`, every connection keeps each distinct text, so the text must have few variants.
 * Column names are not camel-cased.
 */
export async function executePrepared<Row extends QueryResultRow>(
  { db, pool }: { db: Database; pool: Pool },
  query: RawBuilder<Row>,
  { reusesPlan = true } = {},
): Promise<{ rows: Row[] }> {
  const { sql: text, parameters } = query.compile(db);
  const name = reusesPlan ? getStatementName(text) : undefined;
  return pool.query<Row>({ name, text, values: [...parameters] });
}
