import { rm } from 'node:fs/promises';
import { parseConfig } from '@egx/server/config';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { storeBatch } from '@egx/server/pipeline/intake';
import { runCleanups } from '@egx/server/platform/cleanups';
import { startServer } from '@egx/server/server';
import { sql } from 'kysely';
import { ACCOUNT_SETTINGS, createJournalPath } from '../../dev/stand-ins/account-settings';
import { startMailbox } from '../../dev/stand-ins/mailbox';
import { createScratchDatabase } from '../../dev/tooling/databases';
import { waitForPipeline } from '../../dev/tooling/pipeline';
import { createQueryExecutor } from './query-executor';

const FEED_NAME = 'EGX';

function copyTemplateDatabase() {
  return createScratchDatabase('test', process.env.TEMPLATE_DATABASE_NAME);
}

/** Starts the real server on a scratch database and a free port. `time` fixes the clock; by default it is real. */
export async function startTestServer({
  time = undefined,
  settings = {},
  services = {},
  createDatabase = copyTemplateDatabase,
} = {}) {
  const database = await createDatabase();
  const mailbox = await startMailbox();
  const journalPath = createJournalPath();
  let fixedTime = time;
  const server = await startServer(
    parseConfig({
      ...ACCOUNT_SETTINGS,
      SMTP_URL: mailbox.url,
      DELETION_JOURNAL_FILE: journalPath,
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '8',
      // Seeding a benchmark takes long statements.
      DATABASE_TIMEOUT_MS: '600000',
      PORT: '0',
      LOG_LEVEL: 'error',
      ...settings,
    }),
    { feeds: [], explain: composeExplanation, now: () => new Date(fixedTime ?? Date.now()), ...services },
  );
  await deleteSchedules(server.runtime.db);
  // An empty first import, so that the items of a test count as live.
  await storeBatch(server.runtime, FEED_NAME, { items: [], quotes: [] });

  return {
    url: server.url,
    runtime: server.runtime,
    db: server.runtime.db,
    mailbox,

    setTime(newTime) {
      fixedTime = newTime;
    },

    /** Stores records as a poll does, and waits until their events are published. */
    async ingestRecords({ items = [], quotes = [] }) {
      await storeBatch(server.runtime, FEED_NAME, { items, quotes });
      await waitForPipeline(server.runtime, 30_000);
    },

    executeQuery: createQueryExecutor(server.url),

    stop: () =>
      runCleanups([
        server.stop,
        () => mailbox.stop(),
        () => database.drop(),
        () => rm(journalPath, { force: true }),
      ]),
  };
}

/** A schedule follows the real clock, so its job would run in whichever test is active at that minute. */
export async function deleteSchedules(db) {
  await sql`delete from pgboss.schedule`.execute(db);
}
