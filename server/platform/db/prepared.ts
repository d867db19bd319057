import { memoize } from 'es-toolkit';
import type { RawBuilder } from 'kysely';
import type { Pool, QueryResultRow } from 'pg';
import { computeDigest } from '../digest';
import type { Database } from './database';

const getStatementName = memoize(computeDigest);

/**
 * Runs `query` as a prepared statement, which Kysely cannot do. Use it where planning costs more than execution.
 * Every connection keeps each distinct text, so the text must have few variants. Column names are not camel-cased.
 */
export async function executePrepared<Row extends QueryResultRow>(
  { db, pool }: { db: Database; pool: Pool },
  query: RawBuilder<Row>,
): Promise<{ rows: Row[] }> {
  const { sql: text, parameters } = query.compile(db);
  return pool.query<Row>({ name: getStatementName(text), text, values: [...parameters] });
}
