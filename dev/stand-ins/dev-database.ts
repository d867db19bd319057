import { registerCompany } from '@egx/server/market/companies';
import { createDatabase } from '@egx/server/platform/db/database';
import { migrateDatabase, readMigrationFiles } from '@egx/server/platform/db/migrate';
import { computeDigest } from '@egx/server/platform/digest';
import pg from 'pg';
import { createEmptyDatabase, dropDatabase, getDatabaseUrl, runAdminQuery } from '../tooling/databases';
import { CommandError } from '../tooling/errors';
import type { DevMarket } from './markets';

/** Stored as the database's comment, so that the product's schema has no table for development. */
interface DatabaseState {
  migrationDigests: string[];
  marketVersion: string;
  marketCreatedAt: string;
}

/**
 * Creates or updates the database `name` for `market`, and returns the time at which its market was created.
 * A new market version deletes news and quotes but keeps accounts. An edited migration recreates the database.
 */
export async function prepareDevDatabase(name: string, market: DevMarket): Promise<Date> {
  const migrationDigests = (await readMigrationFiles()).map((file) =>
    computeDigest(file.name + file.statements),
  );
  const previousState = await readState(name);
  const canMigrate = previousState?.migrationDigests.every(
    (digest, index) => digest === migrationDigests[index],
  );
  if (!canMigrate) {
    if (previousState) console.log(`An applied migration has changed, so the database ${name} is recreated.`);
    await dropDatabase(name);
    await createEmptyDatabase(name);
  }

  const isSameMarket = canMigrate && previousState?.marketVersion === market.version;
  const pool = new pg.Pool({ connectionString: getDatabaseUrl(name) });
  try {
    const db = createDatabase(pool);
    await migrateDatabase(db).catch((error: Error) => {
      throw new CommandError(`${error.message} (${String(error.cause)}). Check server/data/migrations.`);
    });
    if (!isSameMarket)
      await pool.query('truncate feeds, source_items, events, search_postings, quotes cascade');
    for (const company of market.companies) await registerCompany(db, company);
  } finally {
    await pool.end();
  }

  const marketCreatedAt = isSameMarket ? previousState.marketCreatedAt : market.now().toISOString();
  await writeState(name, { migrationDigests, marketVersion: market.version, marketCreatedAt });
  return new Date(marketCreatedAt);
}

async function readState(name: string): Promise<DatabaseState | null> {
  const { rows } = await runAdminQuery<{ state: DatabaseState | null }>(
    `select shobj_description(oid, 'pg_database')::json as state from pg_database where datname = $1`,
    [name],
  );
  return rows[0]?.state ?? null;
}

async function writeState(name: string, state: DatabaseState): Promise<void> {
  await runAdminQuery(
    `comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(JSON.stringify(state))}`,
  );
}
