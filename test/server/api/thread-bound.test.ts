import { randomUUID } from 'node:crypto';
import { MAX_THREAD_LENGTH } from '@egx/server/api/events/thread';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';

let server;
let eventIds;
beforeAll(async () => {
  server = await startTestServer();
  const threadId = randomUUID();
  const events = await insertPublishedEvents(
    server,
    range(MAX_THREAD_LENGTH + 10).map((day) => ({ threadId, firstSeenAt: new Date(Date.UTC(2026, 0, day)) })),
  );
  eventIds = events.map(({ id }) => id);
});
afterAll(() => server.stop());

async function fetchThreadIds(id) {
  const { data } = await server.executeQuery('query ($id: ID!) { event(id: $id) { thread { id } } }', { id });
  return data.event.thread.map((event) => event.id);
}

test('a long thread lists its newest events, oldest first', async () => {
  expect(await fetchThreadIds(eventIds.at(-1))).toEqual(eventIds.slice(-MAX_THREAD_LENGTH));
});

test('an older event is first in its own thread', async () => {
  expect(await fetchThreadIds(eventIds[2])).toEqual([eventIds[2], ...eventIds.slice(1 - MAX_THREAD_LENGTH)]);
});
