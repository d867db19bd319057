import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { resolveServerPath } from '../paths';
import type { Database } from './database';

const MIGRATION_DIRECTORY = resolveServerPath('data/migrations');

/** Applies pending SQL files in name order, in one transaction and under a lock. There are no down migrations. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

export async function hasPendingMigrations(db: Database): Promise<boolean> {
  const migrations = await new Migrator({ db, provider: { getMigrations } }).getMigrations();
  return migrations.some(({ executedAt }) => !executedAt);
}

/** Returns the migrations in name order. */
export async function readMigrationFiles(): Promise<{ name: string; statements: string }[]> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  return Promise.all(
    fileNames.sort().map(async (fileName) => ({
      name: path.basename(fileName, '.sql'),
      statements: await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'),
    })),
  );
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const { name, statements } of await readMigrationFiles()) {
    migrations[name] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}
