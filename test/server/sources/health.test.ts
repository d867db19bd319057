import { MINUTE_MS } from '@egx/rules/durations';
import { SourceError } from '@egx/server/sources/errors';
import { evaluateFailure } from '@egx/server/sources/health';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createPoller, createTestFeed } from '../../support/polling';
import { createRssItem, startRssServer } from '../../support/rss-server';
import { startTestServer } from '../../support/server';

/** A Wednesday, 30 minutes before the close. A holiday and the weekend follow. */
const NOW = '2026-07-22T14:00:00+03:00';
const SIXTY_MARKET_MINUTES_LATER = '2026-07-26T10:30:00+03:00';
const SIXTY_ONE_MARKET_MINUTES_LATER = '2026-07-26T10:31:00+03:00';

const errorLogs = [];
let server, outlet, poller;

beforeAll(async () => {
  const logDestination = { write: (line) => errorLogs.push(JSON.parse(line)) };
  server = await startTestServer({ time: NOW, services: { logDestination } });
  return server.stop;
});

beforeEach(async () => {
  server.setTime(NOW);
  errorLogs.length = 0;
  outlet = await startRssServer();
  outlet.items = [createRssItem(1)];
  poller = await createPoller(
    server,
    createTestFeed({ type: 'rss', url: outlet.url, maxSilenceMinutes: 60 }),
  );
  await poller.pollNow();
  return outlet.stop;
});

async function failPolls(pollCount) {
  outlet.override = { status: 503 };
  await poller.pollNow(pollCount);
  outlet.override = undefined;
}

async function pollFeedAt(time) {
  server.setTime(time);
  await poller.pollNow();
  return poller.getStatus();
}

test('two failed polls are recorded but are not an incident', async () => {
  await failPolls(2);
  expect(await poller.getStatus()).toMatchObject({
    health: 'healthy',
    failureCount: 2,
    lastError: 'HTTP status 503',
  });
});

test('after three failed polls a source is behind since its last success', async () => {
  server.setTime('2026-07-22T14:01:00+03:00');
  await failPolls(3);
  expect(await poller.getStatus()).toMatchObject({ health: 'failing', behindSince: new Date(NOW) });
});

test('a long Retry-After is an incident at once', async () => {
  outlet.override = { status: 429, headers: { 'retry-after': '3600' } };
  expect((await pollFeedAt(NOW)).health).toBe('failing');
});

test('one successful poll ends a failure', async () => {
  await failPolls(3);
  expect(await pollFeedAt(NOW)).toMatchObject({
    health: 'healthy',
    behindSince: null,
    failureCount: 0,
    lastError: null,
  });
});

test('each incident is logged once at error level', async () => {
  await failPolls(6);
  await poller.pollNow();
  await failPolls(6);
  const expectedLog = { feed: poller.feed.name, err: { message: 'HTTP status 503' } };
  expect(errorLogs).toMatchObject([expectedLog, expectedLog]);
});

test('hours in which the market is closed do not count as silence', async () => {
  expect((await pollFeedAt(SIXTY_MARKET_MINUTES_LATER)).health).toBe('healthy');
});

test('a silent source is behind since its last new record', async () => {
  expect(await pollFeedAt(SIXTY_ONE_MARKET_MINUTES_LATER)).toMatchObject({
    health: 'silent',
    behindSince: new Date(NOW),
  });
});

test('a silence that lasts overnight is logged once', async () => {
  await pollFeedAt(SIXTY_ONE_MARKET_MINUTES_LATER);
  await pollFeedAt('2026-07-26T23:00:00+03:00');
  await pollFeedAt('2026-07-27T12:00:00+03:00');
  expect(errorLogs).toMatchObject([{ msg: `source ${poller.feed.name} is silent` }]);
});

test('a new record ends a silence', async () => {
  await pollFeedAt(SIXTY_ONE_MARKET_MINUTES_LATER);
  outlet.items.push(createRssItem(2));
  expect((await pollFeedAt(SIXTY_ONE_MARKET_MINUTES_LATER)).health).toBe('healthy');
});

test('a source that no process polls is reported as failing', async () => {
  server.setTime('2026-07-22T15:00:00+03:00');
  expect(await poller.getStatus()).toMatchObject({ health: 'failing', lastError: 'Poll is overdue' });
});

test.each([
  { failureCount: 0, retryAfterMs: 0, expectedDelayMs: 6000 },
  { failureCount: 2, retryAfterMs: 0, expectedDelayMs: 24_000 },
  { failureCount: 5000, retryAfterMs: 0, expectedDelayMs: 5 * MINUTE_MS },
  { failureCount: 0, retryAfterMs: 20 * MINUTE_MS, expectedDelayMs: 20 * MINUTE_MS },
])(
  'waits $expectedDelayMs ms after $failureCount earlier failures',
  ({ failureCount, retryAfterMs, expectedDelayMs }) => {
    const error = new SourceError('HTTP status 429', retryAfterMs);
    expect(evaluateFailure({ pollIntervalMs: 3000 }, { failureCount }, error).delayMs).toBe(expectedDelayMs);
  },
);
