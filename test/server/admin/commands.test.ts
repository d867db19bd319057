import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { findActiveSender } from '@egx/server/alerts/pause';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import { runAdmin } from '../../support/admin';
import { createRecordingSender } from '../../support/alerts';
import { createQuoteRow, startExchangeServer } from '../../support/exchange-server';
import { createRssItem, startRssServer } from '../../support/rss-server';
import { startTestServer } from '../../support/server';
import { BLOCK_PAGE } from '../../support/source-server';

const EDITOR_QUERY = '{ sourceStatuses { health } }';

let server, settings;
beforeAll(async () => {
  server = await startTestServer({ services: { pushSender: createRecordingSender() } });
  settings = { DATABASE_URL: server.runtime.config.databaseUrl };
});
afterAll(() => server.stop());

test('grant-editor applies to a signed-in user, whatever the case of the address', async () => {
  const user = await createUser(server);
  await runAdmin(['grant-editor', user.email.toUpperCase()], settings);
  expect((await user.executeQuery(EDITOR_QUERY)).errors).toBeUndefined();
});

test('revoke-editor applies to a signed-in editor', async () => {
  const editor = await createUser(server, { role: 'editor' });
  await runAdmin(['revoke-editor', editor.email], settings);
  expect(getErrorCode(await editor.executeQuery(EDITOR_QUERY))).toBe('FORBIDDEN');
});

test('grant-editor fails for an address without an account', async () => {
  expect(await runAdmin(['grant-editor', 'nobody@example.com'], settings)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account'),
  });
});

test('pause-alerts disables the sender until resume-alerts', async () => {
  await runAdmin(['pause-alerts'], settings);
  expect(await findActiveSender(server.runtime)).toBeUndefined();
  await runAdmin(['resume-alerts'], settings);
  expect(await findActiveSender(server.runtime)).toBeDefined();
});

test('an empty list is explained on standard error only', async () => {
  expect(await runAdmin(['list-campaigns'], settings)).toMatchObject({
    exitCode: 0,
    stdout: '',
    stderr: expect.stringContaining('import-campaigns'),
  });
});

test('a command names its missing setting', async () => {
  expect(await runAdmin(['list-editors'])).toMatchObject({
    exitCode: 1,
    stderr: 'Invalid settings: DATABASE_URL is a required field',
  });
});

test('`npm run admin -- check-source` prints each record as a JSON line', async () => {
  const outlet = Object.assign(await startRssServer(), { items: [createRssItem(1), createRssItem(2)] });
  onTestFinished(outlet.stop);
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'admin',
    '--',
    'check-source',
    'rss',
    outlet.url,
  ]);
  const records = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(records.map(({ title }) => title).sort()).toEqual(['Story 1', 'Story 2']);
});

test('check-source fails with the cause if the source is unhealthy', async () => {
  const outlet = Object.assign(await startRssServer(), { override: { ...BLOCK_PAGE, status: 403 } });
  onTestFinished(outlet.stop);
  expect(await runAdmin(['check-source', 'rss', outlet.url])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('403'),
  });
});

test('check-source sends --header to the exchange', async () => {
  const exchange = await startExchangeServer({ requiredHeaders: { 'X-Key': 'a:b' } });
  onTestFinished(exchange.stop);
  exchange.quotes.push(createQuoteRow());
  expect(await runAdmin(['check-source', 'egx', exchange.url, '--header', 'X-Key: a:b'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('NPML.CA'),
  });
});
