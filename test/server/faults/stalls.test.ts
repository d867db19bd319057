import { getInboxPage } from '@egx/server/alerts/inbox';
import { createProviderSender } from '@egx/server/alerts/senders/provider-sender';
import { describe, test, vi } from 'vitest';
import { startMailbox } from '../../../dev/stand-ins/mailbox';
import { generateEmail, getErrorCode, requestCode } from '../../support/accounts';
import { createRecordingSender, getServerTime } from '../../support/alerts';
import { startExchangeServer } from '../../support/exchange-server';
import { startFcmServer } from '../../support/push/fcm-server';
import { startTestServer } from '../../support/server';
import { startTcpProxy } from '../../support/tcp-proxy';
import {
  countNotifications,
  createExchangeFeed,
  createFilingRows,
  FEED_NAME,
  getExpectedOutcome,
  listIssuers,
  POLL_OPTIONS,
  prepareMarket,
  readOutcome,
  TEST_OPTIONS,
  WATCHER_COUNT,
} from './market';

const issuers = listIssuers(1);

const stallForever = () => new Promise(() => {});
const stallInBody = (response) => response.writeHead(200).write('{"data":[');

async function startMarket(
  onTestFinished,
  { settings = {}, otherFeeds = [], pushSender = createRecordingSender() } = {},
) {
  const exchange = await startExchangeServer();
  onTestFinished(() => exchange.stop());
  const server = await startTestServer({
    settings: { DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent', ...settings },
    services: { feeds: [createExchangeFeed(exchange, { timeoutSeconds: 3 }), ...otherFeeds], pushSender },
  });
  onTestFinished(() => server.stop());
  await prepareMarket(server, issuers);
  return {
    server,
    exchange,
    publishFilings: () => exchange.filings.push(...createFilingRows(server, issuers)),
  };
}

/** Starts an FCM server that leaves its first `stallCount` requests unanswered, and the real sender for it. */
async function startStallingProvider(onTestFinished, stallCount) {
  let requestCount = 0;
  const provider = await startFcmServer({
    interceptMessage: () => (++requestCount <= stallCount ? stallForever() : undefined),
  });
  onTestFinished(() => provider.stop());
  const pushSender = createProviderSender(provider.settings);
  return { pushSender, messages: provider.messages, countRequests: () => requestCount };
}

describe.concurrent('stalled service', TEST_OPTIONS, () => {
  test('a stalled SMTP server fails only the requests that send mail', async ({ expect, onTestFinished }) => {
    const mailbox = await startMailbox();
    onTestFinished(() => mailbox.stop());
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(mailbox.url).port });
    onTestFinished(() => proxy.stop());
    const { server, publishFilings } = await startMarket(onTestFinished, {
      settings: { SMTP_URL: `smtp://127.0.0.1:${proxy.port}` },
    });
    const signUp = async () =>
      getErrorCode(await requestCode(server, 'startSignUp', { email: generateEmail() }));

    proxy.dropTraffic();
    // More requests than the pool has connections.
    const stalledSignUps = Promise.all([signUp(), signUp(), signUp()]);
    publishFilings();

    await expect.poll(() => readOutcome(server), POLL_OPTIONS).toEqual(getExpectedOutcome(issuers));
    expect(await stalledSignUps).toEqual(['MAIL_FAILED', 'MAIL_FAILED', 'MAIL_FAILED']);
    proxy.restoreTraffic();
    expect(await signUp()).toBeUndefined();
  });

  test('the filings of a stalled source arrive when it recovers', async ({ expect, onTestFinished }) => {
    const { server, exchange, publishFilings } = await startMarket(onTestFinished);
    const feedQuery = server.db.selectFrom('feeds').select('lastError').where('name', '=', FEED_NAME);

    exchange.override = stallInBody;
    publishFilings();
    await expect
      .poll(() => feedQuery.executeTakeFirst(), POLL_OPTIONS)
      .toEqual({ lastError: 'Request timed out after 3000 ms' });
    exchange.override = undefined;

    await expect.poll(() => readOutcome(server), POLL_OPTIONS).toEqual(getExpectedOutcome(issuers));
  });

  test('a stalled source does not block another source', async ({ expect, onTestFinished }) => {
    const stalledSource = await startExchangeServer();
    onTestFinished(() => stalledSource.stop());
    stalledSource.override = stallForever;
    const { server, publishFilings } = await startMarket(onTestFinished, {
      otherFeeds: [createExchangeFeed(stalledSource, { name: 'stalled', timeoutSeconds: 120 })],
    });
    await vi.waitUntil(() => stalledSource.requests.length > 0, POLL_OPTIONS);

    publishFilings();

    await expect.poll(() => readOutcome(server), POLL_OPTIONS).toEqual(getExpectedOutcome(issuers));
    expect(stalledSource.requests).toHaveLength(1);
  });

  test('alerts are sent when a stalled push provider recovers', async ({ expect, onTestFinished }) => {
    const { pushSender, messages } = await startStallingProvider(onTestFinished, WATCHER_COUNT);
    const { server, publishFilings } = await startMarket(onTestFinished, { pushSender });

    publishFilings();

    await expect.poll(() => readOutcome(server), POLL_OPTIONS).toEqual(getExpectedOutcome(issuers));
    expect(countNotifications(messages)).toBe(WATCHER_COUNT);
  });

  test('alerts that a stalled push provider never accepts are in the inbox as failed', async ({
    expect,
    onTestFinished,
  }) => {
    const { pushSender, countRequests } = await startStallingProvider(onTestFinished, Infinity);
    const { server, publishFilings } = await startMarket(onTestFinished, { pushSender });

    publishFilings();
    await vi.waitUntil(() => countRequests() > WATCHER_COUNT, POLL_OPTIONS);
    // Ends the retry window during the first retry.
    server.setTime(getServerTime(server).plus({ minutes: 1 }).toISO());

    await expect.poll(() => readOutcome(server), POLL_OPTIONS).toEqual(getExpectedOutcome(issuers, 'failed'));
    const watcher = await server.db.selectFrom('users').select('id').executeTakeFirstOrThrow();
    expect((await getInboxPage(server.db, watcher.id, 10)).entries).toMatchObject([{ result: 'failed' }]);
  });
});
