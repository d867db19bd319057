import { registerCompany } from '@egx/server/market/companies';
import { createDatabase } from '@egx/server/platform/db/database';
import { migrateDatabase } from '@egx/server/platform/db/migrate';
import pg from 'pg';
import { copyDatabase, createEmptyDatabase, dropDatabase, getDatabaseUrl } from '../tooling/databases';
import { CommandError } from '../tooling/errors';
import { canMigrate, listMigrationDigests, readState, writeState } from './database-state';
import type { DevMarket } from './markets';

interface DevDatabaseState {
  migrationDigests: string[];
  marketVersion: string;
  marketCreatedAt: string;
}

/**
 * Creates or updates the database `name` for `market`, and returns the time at which its market was created.
 * A new market version deletes news and quotes but keeps accounts. An edited migration recreates the database.
 */
export async function prepareDevDatabase(name: string, market: DevMarket): Promise<Date> {
  if (market.templateName) {
    await dropDatabase(name);
    await copyDatabase(market.templateName, name);
    return market.now();
  }

  const previousState = await readState<DevDatabaseState>(name);
  const isKept = previousState !== null && (await canMigrate(previousState));
  if (!isKept) {
    if (previousState) console.log(`An applied migration has changed, so the database ${name} is recreated.`);
    await dropDatabase(name);
    await createEmptyDatabase(name);
  }

  const isSameMarket = isKept && previousState.marketVersion === market.version;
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
  await writeState(name, {
    migrationDigests: await listMigrationDigests(),
    marketVersion: market.version,
    marketCreatedAt,
  });
  return new Date(marketCreatedAt);
}
