import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chunk } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { getSeededNumber } from '../../../dev/sample-market/random';
import { startExchangeServer } from '../../support/exchange-server';
import { startFcmServer } from '../../support/push/fcm-server';
import { startTestServer } from '../../support/server';
import { startServerProcess } from '../../support/server-process';
import { startDatabaseProxy } from '../../support/tcp-proxy';
import {
  countNotifications,
  createFilingRows,
  FEED_NAME,
  getExpectedOutcome,
  listIssuers,
  POLL_OPTIONS,
  prepareMarket,
  readOutcome,
  RECOVERY_SETTINGS,
  TEST_OPTIONS,
  WATCHER_COUNT,
} from './market';
import { startSubscriber, waitForSubscription } from './subscriber';

const SEED = process.env.FAULT_SEED ?? '1';
/** Each issuer has eight items. */
const ISSUER_COUNT = 125;
/** Database requests between a poll and its kill. The ranges spread the kills from storing to sending. */
const KILL_POINT_RANGES = [
  [1, 15],
  [15, 60],
  [60, 200],
  [200, 500],
];

async function writeSourcesFile(exchange) {
  const directory = await mkdtemp(path.join(tmpdir(), 'egx-sources-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'sources.yaml');
  const source = {
    name: FEED_NAME,
    type: 'egx-filings',
    publisher: 'egx',
    official: true,
    pollSeconds: 1,
    closedPollSeconds: 1,
  };
  const publishers = { egx: { ar: 'البورصة', en: 'Exchange' } };
  await writeFile(filePath, JSON.stringify({ publishers, sources: [{ ...source, url: exchange.url }] }));
  return filePath;
}

/** Starts a server process behind its own database proxy. */
async function startInstance(databaseUrl, settings) {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(() => proxy.stop());
  const startProcess = () =>
    startServerProcess({ ...RECOVERY_SETTINGS, ...settings, DATABASE_URL: proxy.url });
  let serverProcess = await startProcess();
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return {
    proxy,
    getUrl: () => serverProcess.url,
    async killAndRestart() {
      await serverProcess.stop('SIGKILL');
      serverProcess = await startProcess();
    },
  };
}

/** Resolves with the instance that sends database request number `requestNumber`, counted from now. */
function waitForDatabaseRequest(instances, requestNumber) {
  let requestCount = 0;
  return new Promise((resolve) => {
    for (const instance of instances) {
      instance.proxy.onRequest = () => {
        requestCount += 1;
        if (requestCount >= requestNumber) resolve(instance);
      };
    }
  });
}

test(
  `1,000 items pass through two processes that are killed at random (seed ${SEED})`,
  TEST_OPTIONS,
  async () => {
    // This server only seeds and reads the database; the child processes poll and run the jobs.
    const observer = await startTestServer({ settings: { DATABASE_POOL_SIZE: '2' } });
    onTestFinished(() => observer.stop());
    await observer.runtime.jobs.stop();
    const exchange = await startExchangeServer();
    onTestFinished(() => exchange.stop());
    const provider = await startFcmServer();
    onTestFinished(() => provider.stop());
    const { databaseUrl } = observer.runtime.config;
    const settings = { ...provider.settings, SOURCES_FILE: await writeSourcesFile(exchange) };
    const instances = await Promise.all([
      startInstance(databaseUrl, settings),
      startInstance(databaseUrl, settings),
    ]);
    const issuers = listIssuers(ISSUER_COUNT);
    await prepareMarket(observer, issuers);

    const issuerGroups = chunk(issuers, Math.ceil(ISSUER_COUNT / KILL_POINT_RANGES.length));
    for (const [index, [min, max]] of KILL_POINT_RANGES.entries()) {
      exchange.filings.push(...createFilingRows(observer, issuerGroups[index]));
      await new Promise((resolve) => (exchange.beforeReply = resolve));
      const instance = await waitForDatabaseRequest(instances, getSeededNumber(`${SEED}:${index}`, min, max));
      await instance.killAndRestart();
    }

    await expect
      .poll(() => readOutcome(observer), POLL_OPTIONS)
      .toEqual({ ...getExpectedOutcome(issuers), itemCount: 1000 });
    expect(countNotifications(provider.messages)).toBe(ISSUER_COUNT * WATCHER_COUNT);
    for (const instance of instances) {
      const subscriber = await startSubscriber(instance.getUrl());
      onTestFinished(() => subscriber.stop());
      await waitForSubscription(observer, subscriber);
    }
  },
);
