import { createRollbarReporter } from '@egx/server/platform/monitoring/rollbar';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { runAdminQuery } from '../../../dev/tooling/databases';
import { createUser, getErrorCode } from '../../support/accounts';
import { startRollbarServer } from '../../support/rollbar-server';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socket';
import { BLOCK_PAGE } from '../../support/source-server';

let server, rollbar, metricsUrl;
let logEntries = [];

beforeAll(async () => {
  rollbar = await startRollbarServer();
  server = await startTestServer({
    settings: { LOG_LEVEL: 'debug', METRICS_PORT: '0' },
    services: {
      errorReporter: createRollbarReporter(rollbar.settings),
      logDestination: { write: (line) => logEntries.push(JSON.parse(line)) },
    },
  });
  metricsUrl = `${logEntries.find(({ msg }) => msg === 'metrics listening').url}/metrics`;
});
beforeEach(() => {
  logEntries = [];
  rollbar.requests = [];
});
afterAll(async () => {
  await server.stop();
  await rollbar.stop();
});

async function fetchMetrics() {
  return (await fetch(metricsUrl)).text();
}

async function fetchStatus(path) {
  return (await fetch(server.url + path)).status;
}

describe('Rollbar', () => {
  test('is off without an access token', () => {
    expect(createRollbarReporter({ ROLLBAR_ENDPOINT: rollbar.url })).toBeUndefined();
  });

  test('receives the error of a failed resolver', async () => {
    await sql`alter table feed_entries rename to missing`.execute(server.db);
    onTestFinished(() => sql`alter table missing rename to feed_entries`.execute(server.db));
    expect(getErrorCode(await server.executeQuery('{ feed { nextCursor } }'))).toBe('INTERNAL');
    await expect.poll(rollbar.listItems).toMatchObject([
      {
        level: 'error',
        body: { trace_chain: [{ exception: { message: 'relation "feed_entries" does not exist' } }] },
      },
    ]);
  });

  test('and the log receive no address from the fields of a PostgreSQL error', async () => {
    const { email } = await createUser(server);
    const err = await createUser(server, { email }).catch((error) => error);
    expect(err.detail).toContain(email);
    server.runtime.log.error({ err }, 'job failed');
    await expect.poll(rollbar.listItems).toHaveLength(1);
    expect(logEntries).toMatchObject([{ err: { code: '23505' } }]);
    expect(JSON.stringify([rollbar.listItems(), logEntries])).not.toContain(email);
  });

  test("and the log receive no client's error or disconnection", async () => {
    const { socket, subscribe, closeCode } = await openSocket(server.url);
    subscribe('1');
    await server.executeQuery('{ syntax error');
    await server.executeQuery('query ($id: ID!) { event(id: $id) { id } }', { id: { password: 'secret' } });
    socket.close();
    await closeCode;
    await server.executeQuery('{ dataExport }');
    await server.runtime.errorReporter.flushReports();
    expect([...logEntries, ...rollbar.listItems()]).toEqual([]);
  });

  test.each([
    ['resets the connection', (response) => response.destroy()],
    ['answers with a block page', BLOCK_PAGE],
  ])('causes no output if it %s', async (_behavior, override) => {
    const failingRollbar = Object.assign(await startRollbarServer(), { override });
    onTestFinished(failingRollbar.stop);
    const consoleError = vi.spyOn(console, 'error');
    const reporter = createRollbarReporter(failingRollbar.settings);
    reporter.sendReport({ level: 'error', message: 'failed', details: {} });
    await expect.poll(failingRollbar.listItems).toHaveLength(1);
    await reporter.flushReports();
    expect(consoleError).not.toHaveBeenCalled();
  });
});

describe('metrics', () => {
  test("are absent from the API's port", async () => {
    expect(await fetchStatus('/metrics')).toBe(404);
  });

  test.each([
    /^egx_http_request_duration_seconds_count\{route="\/graphql",status="200"\} [1-9]/m,
    /^egx_graphql_errors_total\{code="UNAUTHENTICATED"\} [1-9]/m,
    /^egx_jobs_pending\{queue="retention"\} \d/m,
    /^egx_database_up 1/m,
    /^egx_push_enabled 0/m,
  ])('match %s', async (expectedLine) => {
    await server.executeQuery('{ dataExport }');
    expect(await fetchMetrics()).toMatch(expectedLine);
  });
});

test('a database outage fails readiness, but neither liveness nor metrics', async () => {
  const databaseName = new URL(server.runtime.config.databaseUrl).pathname.slice(1);
  await runAdminQuery(`alter database ${databaseName} allow_connections false`);
  await runAdminQuery('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
  await expect.poll(() => fetchStatus('/readyz')).toBe(503);
  expect(await fetchStatus('/healthz')).toBe(200);
  expect(await fetchMetrics()).toContain('egx_database_up 0');

  await runAdminQuery(`alter database ${databaseName} allow_connections true`);
  await expect.poll(() => fetchStatus('/readyz')).toBe(200);
});
