import { runEventTransaction } from '@egx/server/events/write-lock';
import { createDatabase, createPool } from '@egx/server/platform/db/database';
import { migrateDatabase } from '@egx/server/platform/db/migrate';
import { sendNotifications } from '@egx/server/platform/db/notifications';
import { acquireStartupLock } from '@egx/server/platform/db/startup-lock';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, test, vi } from 'vitest';
import { createScratchDatabase } from '../../../dev/tooling/databases';
import { getErrorCode } from '../../support/accounts';
import { createRecordingSender } from '../../support/alerts';
import { startExchangeServer } from '../../support/exchange-server';
import { startTestServer } from '../../support/server';
import { startDatabaseProxy } from '../../support/tcp-proxy';
import {
  createExchangeFeed,
  createFilingRows,
  getExpectedOutcome,
  listIssuers,
  POLL_OPTIONS,
  prepareMarket,
  readOutcome,
  RECOVERY_SETTINGS,
  TEST_OPTIONS,
} from './market';
import { startSubscriber, waitForSubscription } from './subscriber';

const TIMEOUT_MS = Number(RECOVERY_SETTINGS.DATABASE_TIMEOUT_MS);
const OUTAGES = [
  { name: 'a connection reset', startOutage: (proxy) => proxy.resetConnections() },
  { name: 'dropped traffic', startOutage: (proxy) => proxy.dropTraffic() },
];

async function createProxiedDatabase(onTestFinished) {
  const database = await createScratchDatabase('test');
  onTestFinished(() => database.drop());
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(() => proxy.stop());
  return { directUrl: database.url, proxy };
}

function openPool(databaseUrl, onTestFinished) {
  const pool = createPool(databaseUrl, 1, pino({ level: 'silent' }), TIMEOUT_MS);
  onTestFinished(() => pool.end());
  return pool;
}

/** Starts the outage during the first push, when other jobs are active and no alert result has been saved. */
function startOutageAtFirstPush(pushSender, startOutage) {
  const { getOutcome } = pushSender;
  return new Promise((resolve) => {
    pushSender.getOutcome = () => {
      pushSender.getOutcome = getOutcome;
      resolve(startOutage());
      return getOutcome();
    };
  });
}

describe.concurrent('database outage', TEST_OPTIONS, () => {
  test.for(OUTAGES)('the server recovers from $name', async ({ startOutage }, { expect, onTestFinished }) => {
    const { proxy } = await createProxiedDatabase(onTestFinished);
    const exchange = await startExchangeServer();
    onTestFinished(() => exchange.stop());
    const pushSender = createRecordingSender();
    const server = await startTestServer({
      settings: { ...RECOVERY_SETTINGS, DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' },
      services: { feeds: [createExchangeFeed(exchange)], pushSender },
    });
    onTestFinished(() => server.stop());
    const subscriber = await startSubscriber(server.url);
    onTestFinished(() => subscriber.stop());
    const issuers = listIssuers(6);
    await prepareMarket(server, issuers);

    exchange.filings.push(...createFilingRows(server, issuers.slice(0, 4)));
    await startOutageAtFirstPush(pushSender, () => startOutage(proxy));
    exchange.filings.push(...createFilingRows(server, issuers.slice(4)));
    expect(getErrorCode(await server.executeQuery('{ feed { nextCursor } }'))).toBe('INTERNAL');
    proxy.restoreTraffic();

    await expect.poll(() => readOutcome(server), POLL_OPTIONS).toEqual(getExpectedOutcome(issuers));
    // A reconnection makes the app refetch the events that were announced during the outage.
    await expect.poll(() => subscriber.connectionCount, POLL_OPTIONS).toBeGreaterThan(1);
    await waitForSubscription(server, subscriber);
    const wakeUp = new Promise((resolve) => server.runtime.listener.onNotification('job_queued', resolve));
    await sendNotifications(server.db, 'job_queued', ['ingest']);
    expect(await wakeUp).toBe('ingest');
  });

  test('the event lock of an unreachable process is released', async ({ expect, onTestFinished }) => {
    const { proxy, directUrl } = await createProxiedDatabase(onTestFinished);
    const unreachableDb = createDatabase(openPool(proxy.url, onTestFinished));
    const db = createDatabase(openPool(directUrl, onTestFinished));
    await migrateDatabase(db);

    const interruptedWrite = runEventTransaction(unreachableDb, (transaction) => {
      proxy.dropTraffic();
      return sql`select`.execute(transaction);
    });

    await expect(interruptedWrite).rejects.toThrow();
    expect(await runEventTransaction(db, async () => 'committed')).toBe('committed');
  });

  test('the startup lock of an unreachable process is released', async ({ expect, onTestFinished }) => {
    const { proxy, directUrl } = await createProxiedDatabase(onTestFinished);
    onTestFinished(await acquireStartupLock(openPool(proxy.url, onTestFinished), TIMEOUT_MS));
    const pool = openPool(directUrl, onTestFinished);
    const tryLock = async () =>
      (await pool.query("select pg_try_advisory_xact_lock(hashtext('startup')) as acquired")).rows[0]
        .acquired;
    expect(await tryLock()).toBe(false);

    proxy.dropTraffic();

    await vi.waitUntil(tryLock, POLL_OPTIONS);
  });
});
