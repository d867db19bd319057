import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, getDatabaseUrl } from '../../../dev/tooling/databases';
import { startRollbarServer } from '../../support/rollbar-server';
import { startServerProcess } from '../../support/server-process';
import { openSocket } from '../../support/socket';

let database, servers;
beforeAll(async () => {
  database = await createScratchDatabase('test');
  servers = await Promise.all([1, 2, 3].map(() => startServerProcess({ DATABASE_URL: database.url })));
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

test('three processes that start at once on an empty database all become ready', async () => {
  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/readyz`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('all missing settings are named at once', async () => {
  const settings = { MAIL_FROM: '', SOURCES_FILE: '', FCM_PROJECT_ID: 'project', APNS_KEY_ID: 'key' };
  await expect(startServerProcess(settings)).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/DATABASE_URL.*MAIL_FROM.*SOURCES_FILE.*FCM_PRIVATE_KEY.*APNS_TEAM_ID/s),
  });
});

test('a failed database connection is reported in one line', async () => {
  await expect(startServerProcess({ DATABASE_URL: getDatabaseUrl('egx_absent') })).rejects.toMatchObject({
    exitCode: 1,
    stderr: 'Cannot connect to DATABASE_URL: database "egx_absent" does not exist\n',
  });
});

test('a port that is in use is reported in one line', async () => {
  const { port } = new URL(servers[0].url);
  await expect(startServerProcess({ DATABASE_URL: database.url, PORT: port })).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot listen on port \d+: .*already in use.*\n$/),
  });
});

test('a crash is reported to Rollbar before the process exits', async () => {
  const rollbar = await startRollbarServer();
  onTestFinished(rollbar.stop);
  const conflictingDatabase = await createScratchDatabase('test');
  onTestFinished(conflictingDatabase.drop);
  const pool = new pg.Pool({ connectionString: conflictingDatabase.url });
  await pool.query('create table companies ()').finally(() => pool.end());

  const start = startServerProcess({ ...rollbar.settings, DATABASE_URL: conflictingDatabase.url });
  await expect(start).rejects.toMatchObject({ exitCode: 1 });
  const [{ level, body }] = rollbar.listItems();
  expect([level, body.trace_chain[0].exception.message]).toEqual(['critical', 'Database migration failed']);
});

test('SIGTERM closes WebSockets, even one whose client is unresponsive', async () => {
  const server = servers[1];
  const { closeCode } = await openSocket(server.url);
  (await openSocket(server.url)).socket.pause();
  expect(await server.stop()).toEqual({ exitCode: 0, stderr: '' });
  expect(await closeCode).toBe(1001);
});

test('SIGTERM lets an active request finish', async () => {
  const server = servers[2];
  const { closeCode } = await openSocket(server.url);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const activeRequest = request(`${server.url}/graphql`, { method: 'POST', headers });
  await once(activeRequest, 'continue');

  const exit = server.stop();
  await closeCode;
  const [response] = await once(activeRequest.end('{"query":"{ feed { nextCursor } }"}'), 'response');
  expect(await json(response)).toEqual({ data: { feed: { nextCursor: null } } });
  expect((await exit).exitCode).toBe(0);
});
