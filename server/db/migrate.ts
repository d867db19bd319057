import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { resolveServerPath } from '../paths';
import type { Database } from './database';

const MIGRATION_DIRECTORY = resolveServerPath('db/migrations');

/** Applies pending SQL files in name order, in one transaction and under a lock. There are no down migrations. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}
