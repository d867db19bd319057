import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { HOUR_MS } from '@egx/rules/durations';
import { pollFeedIfDue, startPolling } from '@egx/server/pipeline/polling';
import { acquireLease, releaseLease } from '@egx/server/sources/feed-state';
import { range } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createPoller, createTestFeed } from '../../support/polling';
import { startRssServer } from '../../support/rss-server';
import { startTestServer } from '../../support/server';

const NOW = '2026-08-16T12:00:00+03:00';
const BATCH = {
  items: [{ kind: 'news', title: 'Story', publishedAt: NOW }],
  quotes: [],
  checkpoint: { page: 1 },
};

let server;

beforeAll(async () => {
  server = await startTestServer({ time: NOW, settings: { LOG_LEVEL: 'silent' } });
  return server.stop;
});

function createHourlyPoller(fetchBatch = async () => BATCH) {
  return createPoller(server, { name: randomUUID(), pollIntervalMs: HOUR_MS, fetchBatch: vi.fn(fetchBatch) });
}

async function waitForAbort({ signal }) {
  await once(signal, 'abort');
  signal.throwIfAborted();
}

async function startLoops(feeds) {
  const stopPolling = await startPolling({ ...server.runtime, feeds });
  onTestFinished(stopPolling);
  return stopPolling;
}

async function startOutlet(override = undefined) {
  const outlet = await startRssServer();
  onTestFinished(outlet.stop);
  outlet.override = override;
  return {
    requests: outlet.requests,
    feed: createTestFeed({ type: 'rss', url: outlet.url, pollSeconds: 0.01 }),
  };
}

test('concurrent pollers fetch a due feed once', async () => {
  const poller = await createHourlyPoller();
  await Promise.all(range(5).map(() => poller.pollIfDue()));
  expect(poller.feed.fetchBatch).toHaveBeenCalledOnce();
});

test('a crashed poller blocks its feed only until the lease expires', async () => {
  const poller = await createHourlyPoller();
  await acquireLease(server.db, poller.feed.name);
  await poller.pollIfDue();
  expect(await poller.listItems()).toHaveLength(0);
  // `pollNow` moves the lease's expiry into the past.
  await poller.pollNow();
  expect(await poller.listItems()).toHaveLength(1);
});

test('a poller whose lease was taken over cannot save its outcome', async () => {
  const poller = await createHourlyPoller();
  const expiredState = await acquireLease(server.db, poller.feed.name);
  await poller.pollNow();
  await releaseLease(server.db, expiredState, { changes: { health: 'failing' }, delayMs: 0 });
  expect((await poller.getStatus()).health).toBe('healthy');
});

test('a slow poll renews its lease', async () => {
  const poller = await createHourlyPoller(waitForAbort);
  await startLoops([poller.feed]);
  await expect.poll(() => poller.feed.fetchBatch).toHaveBeenCalled();
  const getExpiryMs = async () => (await poller.getStatus()).nextPollAt.getTime();
  const firstExpiryMs = await getExpiryMs();
  await expect.poll(getExpiryMs).toBeGreaterThan(firstExpiryMs);
});

test('a shutdown during a poll frees the feed without a failure', async () => {
  const poller = await createHourlyPoller(waitForAbort);
  const stopPolling = await startLoops([poller.feed]);
  await expect.poll(() => poller.feed.fetchBatch).toHaveBeenCalled();
  await stopPolling();
  expect(await acquireLease(server.db, poller.feed.name)).toMatchObject({ failureCount: 0 });
});

test('a poll receives the checkpoint of the last stored batch', async () => {
  const poller = await createHourlyPoller();
  await poller.pollNow(2);
  expect(poller.feed.fetchBatch.mock.calls.map(([request]) => request.checkpoint)).toEqual([
    null,
    { page: 1 },
  ]);
});

test('the checkpoint of a batch that could not be stored is discarded', async () => {
  const poller = await createHourlyPoller();
  const jobs = { enqueueJobs: () => Promise.reject(new Error('connection lost')) };
  await pollFeedIfDue({ ...server.runtime, jobs }, poller.feed, new AbortController().signal);
  await poller.pollNow();
  expect(poller.feed.fetchBatch.mock.calls.map(([request]) => request.checkpoint)).toEqual([null, null]);
});

test('a failed poll does not count as the first import', async () => {
  const poller = await createHourlyPoller();
  poller.feed.fetchBatch.mockRejectedValueOnce(new Error('connection refused'));
  await poller.pollNow(2);
  expect(await poller.listItems()).toMatchObject([{ isBackfill: true }]);
});

test.each([
  ['429 with seconds', { status: 429, headers: { 'retry-after': '3600' } }],
  [
    '429 with a date',
    { status: 429, headers: { 'retry-after': new Date(Date.now() + HOUR_MS).toUTCString() } },
  ],
  ['no response', () => {}],
])('after %s, that source waits and another goes on', async (_name, reply) => {
  const waitingOutlet = await startOutlet(reply);
  const otherOutlet = await startOutlet();
  await startLoops([waitingOutlet.feed, otherOutlet.feed]);
  await expect.poll(() => otherOutlet.requests.length).toBeGreaterThan(10);
  expect(waitingOutlet.requests).toHaveLength(1);
});

test('a Retry-After also delays another feed on that host', async () => {
  const outlet = await startRssServer();
  onTestFinished(outlet.stop);
  outlet.override = { status: 429, headers: { 'retry-after': '3600' } };
  const feeds = ['ar', 'en'].map((path) => createTestFeed({ type: 'rss', url: outlet.url + path }));
  for (const feed of feeds) await createPoller(server, feed);
  for (const feed of feeds)
    await pollFeedIfDue({ ...server.runtime, feeds }, feed, new AbortController().signal);
  expect(outlet.requests).toHaveLength(1);
});
