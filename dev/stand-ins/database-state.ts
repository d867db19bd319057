import { readMigrationFiles } from '@egx/server/platform/db/migrate';
import { computeDigest } from '@egx/server/platform/digest';
import pg from 'pg';
import { runAdminQuery } from '../tooling/databases';

/** Stored as the database's comment, so that the product's schema has no table for development. */
interface DatabaseState {
  migrationDigests: string[];
}

export async function listMigrationDigests(): Promise<string[]> {
  return (await readMigrationFiles()).map((file) => computeDigest(file.name + file.statements));
}

/** False when a migration that the database has was edited or removed. */
export async function canMigrate({ migrationDigests }: DatabaseState): Promise<boolean> {
  const currentDigests = await listMigrationDigests();
  return migrationDigests.every((digest, index) => digest === currentDigests[index]);
}

export async function readState<State extends DatabaseState>(name: string): Promise<State | null> {
  const { rows } = await runAdminQuery<{ state: State | null }>(
    `select shobj_description(oid, 'pg_database')::json as state from pg_database where datname = $1`,
    [name],
  );
  return rows[0]?.state ?? null;
}

export async function writeState<State extends DatabaseState>(name: string, state: State): Promise<void> {
  await runAdminQuery(
    `comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(JSON.stringify(state))}`,
  );
}
