import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@egx/rules/durations';
import { sendRequest } from '@egx/server/sources/http';
import { beforeEach, expect, test } from 'vitest';
import { startSourceServer } from '../../support/source-server';

const OVERSIZED_BODY = Buffer.alloc(5_000_001);

let source;

beforeEach(async () => {
  source = await startSourceServer(({ url }) =>
    url.pathname === '/moved' ? { status: 301, headers: { location: '/' } } : { body: 'content' },
  );
  return source.stop;
});

function requestSource(overrides = {}) {
  return sendRequest({
    url: source.url,
    timeoutMs: 30_000,
    signal: new AbortController().signal,
    ...overrides,
  });
}

test('follows a redirect', async () => {
  const { body } = await requestSource({ url: `${source.url}moved` });
  expect(body.toString()).toBe('content');
});

test('stops in a redirect loop after 20 redirects', async () => {
  source.override = { status: 302, headers: { location: '/' } };
  await expect(requestSource()).rejects.toThrow('redirect count exceeded');
  expect(source.requests).toHaveLength(21);
});

test('refuses an oversized body', async () => {
  source.override = { body: OVERSIZED_BODY };
  await expect(requestSource()).rejects.toThrow('Response exceeds 5000000 bytes');
});

test('refuses a body that is oversized only after decompression', async () => {
  source.override = { headers: { 'content-encoding': 'gzip' }, body: gzipSync(OVERSIZED_BODY) };
  await expect(requestSource()).rejects.toThrow('Response exceeds 5000000 bytes');
});

test.each([
  ['headers', () => {}],
  ['end of the body', (response) => response.write('<rss>')],
])('times out while waiting for the %s', async (_name, handleResponse) => {
  source.override = handleResponse;
  await expect(requestSource({ timeoutMs: 100 })).rejects.toThrow('Request timed out after 100 ms');
});

test('names the cause of a connection reset', async () => {
  source.override = (response) => response.socket.resetAndDestroy();
  await expect(requestSource()).rejects.toThrow('ECONNRESET');
});

test.each([
  ['120', 120_000],
  ['Sun, 16 Aug 2026 09:10:00 GMT', 600_000],
  ['Sun, 16 Aug 2026 08:00:00 GMT', 0],
  ['99999999999', DAY_MS],
  ['later', 0],
])('reads Retry-After: %s', async (retryAfter, retryAfterMs) => {
  source.override = {
    status: 429,
    headers: { 'retry-after': retryAfter, date: 'Sun, 16 Aug 2026 09:00:00 GMT' },
  };
  await expect(requestSource()).rejects.toMatchObject({ message: 'HTTP status 429', retryAfterMs });
});

test.each([
  [{}, 'egx-news/1.0 (market news aggregator)'],
  [{ 'user-agent': 'acme/2' }, 'acme/2 egx-news/1.0 (market news aggregator)'],
])('names the product in User-Agent with the headers %j', async (headers, expected) => {
  await requestSource({ headers });
  expect(source.requests[0].headers['user-agent']).toBe(expected);
});
