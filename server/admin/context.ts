import pg from 'pg';
import { parseDatabaseUrl } from '../config';
import { connectClient, createDatabase, createPool, type Database } from '../platform/db/database';
import type { Environment } from '../platform/environment';
import { createLogger } from '../platform/monitoring/logger';

const UNDEFINED_TABLE_CODE = '42P01';

export interface AdminContext {
  environment: Environment;
  now: () => Date;
  output: Pick<Console, 'log' | 'error'>;
}

/** An expected failure of a command. Its message is printed without a stack trace. */
export class AdminError extends Error {}

/** `emptyMessage` goes to standard error, so that a pipe receives only `lines`. */
export function printLines({ output }: AdminContext, lines: string[], emptyMessage: string): void {
  if (lines.length === 0) output.error(emptyMessage);
  for (const line of lines) output.log(line);
}

export async function runWithDatabase<Result>(
  { environment }: AdminContext,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(parseDatabaseUrl(environment), 1, createLogger('silent', {}));
  try {
    (await connectClient(pool)).release();
    return await run(createDatabase(pool));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
      throw new AdminError(
        'The database lacks the tables of this release. Start the server once to create them.',
      );
    }
    throw error;
  } finally {
    await pool.end();
  }
}
