import { readFileSync } from 'node:fs';
import pg from 'pg';
import { createScratchDatabase } from '../../../dev/tooling/databases';

/** Reads a file that release 1.0.0 wrote. Never edit one: change the code, or add a migration. */
export function readReleaseFile(fileName) {
  return readFileSync(new URL(`release-1.0.0/${fileName}`, import.meta.url), 'utf8');
}

export async function restoreReleaseDatabase() {
  const database = await createScratchDatabase('release');
  const client = new pg.Client(database.url);
  await client.connect();
  try {
    await client.query(readReleaseFile('database.sql'));
    // pg-boss reads PostgreSQL's clock, by which the dumped jobs would be past their retention.
    await client.query("update pgboss.job set start_after = now(), keep_until = now() + interval '1 day'");
  } finally {
    await client.end();
  }
  return database;
}
