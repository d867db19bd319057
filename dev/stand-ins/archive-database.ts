import { realpath } from 'node:fs/promises';
import { createImportListener, describeProgress } from '@egx/server/admin/progress';
import { parseConfig } from '@egx/server/config';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { listArchiveFiles } from '@egx/server/pipeline/history/archive-files';
import { importArchive } from '@egx/server/pipeline/history/import-archive';
import { READER_VERSION } from '@egx/server/reading/version';
import { startServer } from '@egx/server/server';
import {
  connectAdminClient,
  createDatabaseName,
  createEmptyDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../tooling/databases';
import { CommandError } from '../tooling/errors';
import { computePathId } from '../tooling/paths';
import { FIRST_IMPORT_TIMEOUT_MS, waitForPipeline, waitForSearchIndex } from '../tooling/pipeline';
import { ACCOUNT_SETTINGS } from './account-settings';
import { canMigrate, listMigrationDigests, readState, writeState } from './database-state';

interface ArchivePeriod {
  from?: Date;
  until: Date;
}

interface ArchiveState {
  migrationDigests: string[];
  readerVersion: number;
  isComplete: boolean;
}

/**
 * Imports a period of the archive, unless an earlier run has, and returns the name of its database. That is only
 * ever copied, so every run starts at `until`, and all checkouts on one PostgreSQL server share it.
 */
export async function prepareArchiveDatabase(
  directory: string,
  { from, until, reset }: ArchivePeriod & { reset?: boolean },
  signal: AbortSignal,
): Promise<string> {
  // Fails on a wrong directory before a database is created for it.
  await listArchiveFiles(directory, {});
  const name = createDatabaseName(
    'archive',
    computePathId(await realpath(directory), JSON.stringify([from, until])),
  );
  const lockClient = await connectAdminClient();
  try {
    // A second run waits for the import of the first.
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [name]);
    const state = (!reset && (await readState<ArchiveState>(name))) || (await recreateDatabase(name));
    if (!(await canMigrate(state))) {
      throw new CommandError(
        `The import in ${name} has migrations that this checkout lacks. Update the checkout, or pass --reset.`,
      );
    }
    if (!state.isComplete) {
      await importIntoDatabase(name, directory, { from, until }, signal);
      await writeState(name, { ...state, migrationDigests: await listMigrationDigests(), isComplete: true });
    }
    if (state.readerVersion < READER_VERSION)
      console.log(
        'An earlier reader made this import, so each run rereads it. Pass --reset to import again.',
      );
    return name;
  } finally {
    await lockClient.end();
  }
}

async function recreateDatabase(name: string): Promise<ArchiveState> {
  const state = {
    migrationDigests: await listMigrationDigests(),
    readerVersion: READER_VERSION,
    isComplete: false,
  };
  await dropDatabase(name);
  await createEmptyDatabase(name);
  await writeState(name, state);
  return state;
}

async function importIntoDatabase(
  name: string,
  directory: string,
  period: ArchivePeriod,
  signal: AbortSignal,
): Promise<void> {
  console.log(`Importing ${directory} into ${name}. Later runs reuse it.`);
  const config = parseConfig({
    ...ACCOUNT_SETTINGS,
    DATABASE_URL: getDatabaseUrl(name),
    DATABASE_TIMEOUT_MS: '600000',
    PORT: '0',
    LOG_LEVEL: 'error',
  });
  const server = await startServer(config, {
    feeds: [],
    explain: composeExplanation,
    now: () => period.until,
  });
  try {
    const listener = createImportListener(console);
    const result = await importArchive(server.runtime, directory, period, {
      ...listener,
      onProgress(progress) {
        signal.throwIfAborted();
        listener.onProgress(progress);
      },
    });
    console.log('Indexing for search.');
    await waitForSearchIndex(server.runtime, signal);
    await waitForPipeline(server.runtime, FIRST_IMPORT_TIMEOUT_MS);
    // A copy keeps the statistics and the visibility map, and autovacuum would see no reason to make them there.
    await server.runtime.pool.query('vacuum analyze');
    console.log(`${describeProgress(result)}; ${result.closeCount} closes.`);
  } finally {
    await server.stop();
  }
}
