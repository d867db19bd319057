import { MINUTE_MS } from '@egx/rules/durations';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../environment';
import { describeError } from '../errors';
import { createConnectionConfig } from './connection';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

/** For migrations and admin commands, whose statements may rewrite a table. */
const MAINTENANCE_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_IDLE_DURATION_MS = 10_000;

export function createPool(
  databaseUrl: string,
  poolSize: number,
  log: Logger,
  timeoutMs = MAINTENANCE_TIMEOUT_MS,
): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default pg parses `date` as local midnight, which shifts the day in other time zones.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);
  const pool = new pg.Pool({
    ...createConnectionConfig(databaseUrl, timeoutMs),
    max: poolSize,
    // An idle connection is closed before its silence counts as a failure.
    idleTimeoutMillis: Math.min(timeoutMs, MAX_IDLE_DURATION_MS),
    types,
  });
  // An `error` event without a listener terminates the process. The pool only listens to idle clients.
  // Only the message is logged: the pool attaches the whole client, with its cancellation key, to the error.
  const logConnectionError = ({ message }: Error): void =>
    log.warn({ reason: message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** @throws SettingsError if the database is unreachable or refuses the login. */
export function connectClient(pool: pg.Pool): Promise<pg.PoolClient> {
  return pool.connect().catch((error: unknown) => {
    throw new SettingsError(`Cannot connect to DATABASE_URL: ${describeError(error)}`);
  });
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
