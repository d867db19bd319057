import { afterAll, beforeAll, expect, test } from 'vitest';
import { createResultsFiling } from '../../support/history';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-17T15:00:00+03:00' });
  await server.ingestRecords({
    items: [
      createResultsFiling('COMI', '2025-03-31', 3, 10e6, 8e6),
      createResultsFiling('COMI', '2025-06-30', 6, 22e6, 17e6),
      createResultsFiling('COMI', '2025-12-31', 12, 50e6, 40e6),
      createResultsFiling('COMI', '2026-03-31', 3, 15e6, 10e6),
    ],
  });
});
afterAll(() => server.stop());

test.each([
  ["ends at the event's own quarter", '2025-07-31', [8e6, 9e6, null, null, 10e6, 12e6]],
  ['has at most eight quarters', '2026-04-30', [9e6, null, null, 10e6, 12e6, null, null, 15e6]],
  ["is empty when the event's own quarter is a gap", '2026-01-31', []],
])('quarterlyProfits %s', async (_behavior, day, expected) => {
  const { data } = await server.executeQuery(
    'query ($day: Date) { feed(day: $day) { events { quarterlyProfits } } }',
    { day },
  );
  expect(data.feed.events).toEqual([{ quarterlyProfits: expected }]);
});
