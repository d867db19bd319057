import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** `DATABASE_URL` names the PostgreSQL server and a database to connect to while creating others. */
export function getAdminUrl(): string {
  const { DATABASE_URL, PGUSER = userInfo().username, PGHOST = '127.0.0.1', PGPORT = '5432' } = process.env;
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

export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getAdminUrl());
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(purpose: string): Promise<ScratchDatabase> {
  const name = `egx_${purpose}_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    drop: async () => {
      await runAdminQuery(`drop database ${pg.escapeIdentifier(name)} with (force)`);
    },
  };
}
