import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { resolveFreePort } from '../../dev/commands/dev/network';
import { getAdminUrl, runAdminQuery } from '../../dev/tooling/databases';
import { DIVIDEND_RECORD, runScript, startScript, writeFeedFile } from './support';

const ISOLATION_ARGS = ['--temporary', '--api-port', '0', '--app-port', '0'];
const DATABASE_PREFIX = `${process.env.SCRATCH_DATABASE_PREFIX}_runner`;
/** Covers a first build of the app on a slow machine that runs other tests too. */
const START_TIMEOUT_MS = 900_000;
const TEST_OPTIONS = { timeout: START_TIMEOUT_MS + 60_000 };

/** Starts `npm run dev`, and resolves when it has printed `expectedOutput`. */
async function startRunner(expectedOutput) {
  const args = [...ISOLATION_ARGS, '--feed', await writeFeedFile([DIVIDEND_RECORD])];
  const runner = startScript('dev', args, { env: { SCRATCH_DATABASE_PREFIX: DATABASE_PREFIX } });
  let hasExited = false;
  void runner.resultPromise.then(() => (hasExited = true));
  const getOutput = () => runner.output.stdout + runner.output.stderr;
  await expect
    .poll(() => hasExited || getOutput().includes(expectedOutput), { timeout: START_TIMEOUT_MS })
    .toBe(true);
  expect(getOutput()).toContain(expectedOutput);
  return runner;
}

async function countDatabases() {
  return (await runAdminQuery('select from pg_database where starts_with(datname, $1)', [DATABASE_PREFIX]))
    .rowCount;
}

async function expectErrorLine(args, env, expectedText) {
  const { exitCode, stderr } = await runScript('dev', [...ISOLATION_ARGS, ...args], { env });
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

test('serves the printed addresses until Ctrl-C', TEST_OPTIONS, async () => {
  const { pid, output, resultPromise } = await startRunner('Press Ctrl-C to stop.');
  const [, appUrl] = /^App +(\S+)/m.exec(output.stdout);
  const [, healthUrl] = /health: (\S+)\)/.exec(output.stdout);
  expect((await fetch(healthUrl)).status).toBe(200);
  expect(await (await fetch(appUrl)).text()).toContain('<div id="root">');

  process.kill(-pid, 'SIGINT');
  await resultPromise;

  await expect(fetch(healthUrl)).rejects.toThrow('fetch failed');
  await expect(fetch(appUrl)).rejects.toThrow('fetch failed');
  expect(await countDatabases()).toBe(0);
});

test('SIGTERM to npm ends every process and drops the database', TEST_OPTIONS, async () => {
  const { pid, resultPromise } = await startRunner('Building the app.');
  expect(await countDatabases()).toBe(1);

  process.kill(pid, 'SIGTERM');
  await resultPromise;

  expect(await countDatabases()).toBe(0);
});

test('reports an unreachable database in one line', async () => {
  const port = await resolveFreePort(0, '');
  const env = { DATABASE_URL: `postgres://egx@127.0.0.1:${port}/postgres` };
  await expectErrorLine([], env, `PostgreSQL is not answering at 127.0.0.1:${port}`);
});

test('reports a refused login in one line', async () => {
  const url = new URL(getAdminUrl());
  url.searchParams.set('user', 'egx_unknown_role');
  await expectErrorLine([], { DATABASE_URL: url.href }, 'refused the login of "egx_unknown_role"');
});

test('reports a port in use in one line', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address();
  await expectErrorLine(['--app-port', String(port)], {}, `Port ${port} is in use`);
});

test('reports a missing feed file in one line', async () => {
  await expectErrorLine(['--feed', 'missing.jsonl'], {}, 'missing.jsonl (ENOENT)');
});
