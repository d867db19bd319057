import { MINUTE_MS } from '@egx/rules/durations';
import pg from 'pg';
import { parseDatabaseUrl } from '../config';
import { composeExplanation } from '../events/wording/explanation';
import { createCompanyCache } from '../market/company-cache';
import { runCleanups } from '../platform/cleanups';
import { connectClient, createDatabase, createPool, type Database } from '../platform/db/database';
import { hasPendingMigrations } from '../platform/db/migrate';
import { startNotificationListener } from '../platform/db/notifications';
import type { Environment } from '../platform/environment';
import { startJobQueue, type JobQueue } from '../platform/jobs/queue';
import { createLogger } from '../platform/monitoring/logger';
import type { PipelineRuntime } from '../runtime';

const UNDEFINED_TABLE_CODE = '42P01';
const OUTDATED_SCHEMA_MESSAGE =
  'The database lacks the tables of this release. Start the server once to create them.';
/** One connection each to store, load and write a batch, and one for the job queue. */
const PIPELINE_POOL_SIZE = 4;
const PIPELINE_TIMEOUT_MS = MINUTE_MS;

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

export function runWithDatabase<Result>(
  context: AdminContext,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runWithPool(context, 1, (pool) => run(createDatabase(pool)));
}

/** The runtime enqueues jobs and handles none: running servers do. */
export function runWithPipeline<Result>(
  context: AdminContext,
  run: (runtime: PipelineRuntime) => Promise<Result>,
): Promise<Result> {
  const { environment, now, output } = context;
  const log = createLogger('error', { logDestination: { write: (line) => output.error(line.trimEnd()) } });
  return runWithPool(context, PIPELINE_POOL_SIZE, async (pool) => {
    const db = createDatabase(pool);
    if (await hasPendingMigrations(db)) throw new AdminError(OUTDATED_SCHEMA_MESSAGE);
    const listener = await startNotificationListener(parseDatabaseUrl(environment), log, PIPELINE_TIMEOUT_MS);
    let jobs: JobQueue | undefined;
    try {
      jobs = await startJobQueue(pool, listener, log, PIPELINE_TIMEOUT_MS);
      const companies = await createCompanyCache(db, listener);
      return await run({ db, jobs, companies, log, now, explain: composeExplanation });
    } finally {
      await runCleanups([() => jobs?.stop(), () => listener.close()]);
    }
  });
}

async function runWithPool<Result>(
  { environment }: AdminContext,
  poolSize: number,
  run: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(parseDatabaseUrl(environment), poolSize, createLogger('silent', {}));
  try {
    (await connectClient(pool)).release();
    return await run(pool);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE)
      throw new AdminError(OUTDATED_SCHEMA_MESSAGE);
    throw error;
  } finally {
    await pool.end();
  }
}
