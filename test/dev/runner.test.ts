import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { resolveFreePort } from '../../dev/commands/dev/network';
import { getAdminUrl, runAdminQuery } from '../../dev/tooling/databases';
import { DIVIDEND_RECORD, runScript, startScript, writeFeedFile } from './support';

const ISOLATION_ARGS = ['--temporary', '--api-port', '0', '--app-port', '0'];
const START_TIMEOUT_MS = 240_000;

async function startRunner() {
  const runner = startScript('dev', [...ISOLATION_ARGS, '--feed', await writeFeedFile([DIVIDEND_RECORD])]);
  await expect
    .poll(() => runner.output.stdout + runner.output.stderr, { timeout: START_TIMEOUT_MS })
    .toContain('Press Ctrl-C to stop.');
  const { stdout } = runner.output;
  return {
    ...runner,
    appUrl: /^App +(\S+)/m.exec(stdout)[1],
    healthUrl: /health: (\S+)\)/.exec(stdout)[1],
    databaseName: /^Database +(\S+)/m.exec(stdout)[1],
  };
}

async function expectErrorLine(args, env, expectedText) {
  const { exitCode, stderr } = await runScript('dev', [...ISOLATION_ARGS, ...args], { env });
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

test.for([
  ['Ctrl-C', (pid) => process.kill(-pid, 'SIGINT')],
  ['SIGTERM to npm', (pid) => process.kill(pid, 'SIGTERM')],
])(
  'serves the printed addresses until %s',
  { timeout: START_TIMEOUT_MS + 30_000 },
  async ([, sendSignal]) => {
    const { pid, resultPromise, appUrl, healthUrl, databaseName } = await startRunner();
    expect((await fetch(healthUrl)).status).toBe(200);
    expect(await (await fetch(appUrl)).text()).toContain('<div id="root">');

    sendSignal(pid);
    await resultPromise;

    await expect(fetch(healthUrl)).rejects.toThrow('fetch failed');
    await expect(fetch(appUrl)).rejects.toThrow('fetch failed');
    const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
    expect(rowCount).toBe(0);
  },
);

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
