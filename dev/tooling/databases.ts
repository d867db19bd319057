import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { CommandError, getErrorCode } from './errors';

const EXAMPLE_URL = 'postgres://USER:PASSWORD@127.0.0.1:5432/postgres';
const EMPTY_TEMPLATE_NAME = 'template0';
const CONNECTION_TIMEOUT_MS = 10_000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const OBJECT_IN_USE_CODE = '55006';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** `DATABASE_URL` names the PostgreSQL server and a database to connect to while creating others. */
export function getAdminUrl(): string {
  const { DATABASE_URL, PGUSER = userInfo().username, PGHOST = '127.0.0.1', PGPORT = '5432' } = process.env;
  if (DATABASE_URL && !URL.parse(DATABASE_URL)?.protocol.startsWith('postgres')) {
    throw new CommandError(`DATABASE_URL is not a PostgreSQL URL. Use the form ${EXAMPLE_URL}`);
  }
  return (
    DATABASE_URL ||
    `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}:${PGPORT}/postgres`
  );
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getAdminUrl());
  url.pathname = databaseName;
  // Development data can be recreated, so a commit need not wait for the disk.
  url.searchParams.set('options', '-c synchronous_commit=off');
  return url.href;
}

export async function connectAdminClient(): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: getAdminUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw new CommandError(describeConnectionError(client, error));
  }
}

export async function runAdminQuery<Row extends pg.QueryResultRow>(
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult<Row>> {
  const client = await connectAdminClient();
  try {
    return await client.query<Row>(text, values);
  } finally {
    await client.end();
  }
}

function describeConnectionError({ host, port, user }: pg.Client, error: unknown): string {
  // pg reports a missing password as a plain error from its SASL client.
  const isLoginError =
    error instanceof pg.DatabaseError || (error instanceof Error && error.message.startsWith('SASL'));
  return isLoginError
    ? `PostgreSQL at ${host}:${port} refused the login of "${user}" (${error.message}). Set DATABASE_URL=${EXAMPLE_URL}`
    : `PostgreSQL is not answering at ${host}:${port}. Start it, or set DATABASE_URL=${EXAMPLE_URL}`;
}

export function createEmptyDatabase(name: string): Promise<void> {
  return copyDatabase(EMPTY_TEMPLATE_NAME, name);
}

export async function copyDatabase(templateName: string, name: string): Promise<void> {
  try {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE_CODE) throw error;
    throw new CommandError(
      'The PostgreSQL role cannot create databases. Grant it CREATEDB, or name another role in DATABASE_URL.',
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  const statement = `drop database if exists ${pg.escapeIdentifier(name)}`;
  try {
    // Without `force`, PostgreSQL waits up to five seconds for connections that are still closing.
    await runAdminQuery(statement);
  } catch (error) {
    if (getErrorCode(error) !== OBJECT_IN_USE_CODE) throw error;
    await runAdminQuery(`${statement} with (force)`);
  }
}

/** A test run sets `SCRATCH_DATABASE_PREFIX`, so that it can find the databases of its child processes. */
export function createDatabaseName(purpose: string, id = randomBytes(6).toString('hex')): string {
  const { SCRATCH_DATABASE_PREFIX = 'egx' } = process.env;
  return `${SCRATCH_DATABASE_PREFIX}_${purpose}_${id}`;
}

export async function createScratchDatabase(
  purpose: string,
  templateName = EMPTY_TEMPLATE_NAME,
): Promise<ScratchDatabase> {
  const name = createDatabaseName(purpose);
  await copyDatabase(templateName, name);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
