import { HOUR_MS } from '@egx/rules/durations';
import { createPublicCache } from '@egx/server/events/public-cache';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';

let server, load, loadValue;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-18T12:00:00+03:00' });
});
afterAll(() => server.stop());
beforeEach(() => {
  const cache = createPublicCache({ maxAgeMs: HOUR_MS });
  load = vi.fn(async () => load.mock.calls.length);
  loadValue = () => cache.loadValue(server.runtime, 'key', load);
});

test('concurrent and later lookups share one load', async () => {
  expect([...(await Promise.all([loadValue(), loadValue()])), await loadValue()]).toEqual([1, 1, 1]);
});

test('an event transaction invalidates the value', async () => {
  await loadValue();
  await insertPublishedEvents(server, [{}]);
  expect(await loadValue()).toBe(2);
});

test('a rejection is not cached', async () => {
  load.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(loadValue()).rejects.toThrow('Connection lost');
  expect(await loadValue()).toBe(2);
});
