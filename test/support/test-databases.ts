import { randomBytes } from 'node:crypto';
import { parseConfig } from '@egx/server/config';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { startServer } from '@egx/server/server';
import { sql } from 'kysely';
import { ACCOUNT_SETTINGS } from '../../dev/stand-ins/account-settings';
import {
  connectAdminClient,
  createScratchDatabase,
  dropDatabase,
  runAdminQuery,
} from '../../dev/tooling/databases';
import { deleteSchedules } from './server';

/**
 * Prepares the databases of one test run, and returns its teardown. The worker processes inherit the two
 * environment variables.
 */
export async function setUpTestDatabases() {
  await dropStaleDatabases();
  const lease = await acquirePrefixLease();
  process.env.SCRATCH_DATABASE_PREFIX = lease.prefix;
  process.env.TEMPLATE_DATABASE_NAME = await createTemplateDatabase();
  return async () => {
    await lease.release();
    await dropStaleDatabases();
  };
}

/** The lease is a connection whose `application_name` is the prefix, so it also ends if the process is killed. */
export async function acquirePrefixLease() {
  const prefix = `egx_run_${randomBytes(6).toString('hex')}`;
  const client = await connectAdminClient();
  await client.query(`set application_name = ${prefix}`);
  return {
    prefix,
    async release() {
      // `end` can resolve before the session has left pg_stat_activity.
      await client.query('reset application_name');
      await client.end();
    },
  };
}

/** Drops this role's test databases that have neither a lease on their prefix nor a client. */
export async function dropStaleDatabases() {
  const { rows } = await runAdminQuery(`
    select datname
    from pg_database, substring(datname from '^(egx_run_[0-9a-f]{12})_') as prefix
    where prefix is not null
      and pg_get_userbyid(datdba) = current_user
      and not exists (select from pg_stat_activity where application_name = prefix)
      and not exists (select from pg_stat_activity where datid = pg_database.oid and usename is not null)
  `);
  for (const { datname } of rows) await dropDatabase(datname);
}

/** Copying a database is cheaper than running the migrations and creating the job queues again. */
async function createTemplateDatabase() {
  const database = await createScratchDatabase('template');
  const server = await startServer(
    parseConfig({ ...ACCOUNT_SETTINGS, DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error' }),
    { feeds: [], explain: composeExplanation, now: () => new Date() },
  );
  const { db } = server.runtime;
  // The bundled entries have a timestamp, so each test server inserts them with its own clock.
  await db.deleteFrom('calendarEntries').execute();
  await server.runtime.jobs.stop();
  await deleteSchedules(db);
  await sql`delete from pgboss.job`.execute(db);
  await server.stop();
  return database.name;
}
