import { expect, onTestFinished, test } from 'vitest';
import { createBonusFiling } from '../../../dev/sample-market/filings';
import { countAlertResults, getIssuer, getServerTime, insertWatchers } from '../../support/alerts';
import { startFcmServer } from '../../support/push/fcm-server';
import { startTestServer } from '../../support/server';
import { startServerProcess } from '../../support/server-process';

const WATCHER_COUNT = 12_500;
const ACCEPTED_BEFORE_STALL = 500;

async function startProcessWithProvider(databaseUrl, interceptMessage = undefined) {
  const provider = await startFcmServer({ interceptMessage });
  onTestFinished(() => provider.stop());
  const serverProcess = await startServerProcess({
    DATABASE_URL: databaseUrl,
    DATABASE_TIMEOUT_MS: '5000',
    ...provider.settings,
  });
  const killProcess = () => serverProcess.stop('SIGKILL');
  onTestFinished(killProcess);
  return { messages: provider.messages, killProcess };
}

test('killing one of two processes during a fan-out loses no alert', { timeout: 150_000 }, async () => {
  // This server only seeds and reads the database; the child processes run the jobs.
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await server.runtime.jobs.stop();
  await insertWatchers(server, ['COMI'], WATCHER_COUNT);
  await server.db.updateTable('devices').set({ platform: 'android' }).execute();
  const { databaseUrl } = server.runtime.config;

  let requestCount = 0;
  const first = await startProcessWithProvider(databaseUrl, () => {
    requestCount += 1;
    return requestCount > ACCEPTED_BEFORE_STALL ? new Promise(() => {}) : undefined;
  });
  await server.ingestRecords({ items: createBonusFiling(getServerTime(server), getIssuer('COMI'), 0.25) });
  await expect.poll(() => requestCount).toBeGreaterThan(ACCEPTED_BEFORE_STALL);
  const second = await startProcessWithProvider(databaseUrl);

  await first.killProcess();

  await expect
    .poll(() => countAlertResults(server), { timeout: 60_000, interval: 200 })
    .toEqual({ sent: WATCHER_COUNT });
  const messages = [...first.messages, ...second.messages];
  expect(new Set(messages.map(({ token }) => token)).size).toBe(WATCHER_COUNT);
  expect(new Set(messages.map(({ data }) => data.tag)).size, 'distinct notification ids').toBe(1);
});
