import { sendNotifications } from '@egx/server/platform/db/notifications';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socket';

let server;
let event;
beforeAll(async () => {
  server = await startTestServer();
  [event] = await insertPublishedEvents(server, [{ titleEn: 'Statement' }]);
});
afterAll(() => server.stop());

function waitForMessage({ messages }, type) {
  return vi.waitUntil(() => messages.find((message) => message.type === type), { timeout: 20_000 });
}

/** The pong shows that the server has handled every earlier message. */
async function flushMessages(connection) {
  connection.sendMessage({ type: 'ping' });
  await waitForMessage(connection, 'pong');
  connection.messages.length = 0;
}

async function openSubscription(query = undefined) {
  const connection = await openSocket(server.url);
  connection.subscribe('1', query);
  await flushMessages(connection);
  return connection;
}

async function endSubscription(connection) {
  connection.sendMessage({ type: 'complete', id: '1' });
  await flushMessages(connection);
}

async function publishAndReceive(connections) {
  await sendNotifications(server.db, 'event_published', [event.id]);
  const messages = await Promise.all(connections.map((connection) => waitForMessage(connection, 'next')));
  return messages.map(({ payload }) => payload.data.eventPublished);
}

test('each subscriber gets the fields of its own document', async () => {
  const connections = [
    await openSubscription(),
    await openSubscription('subscription { eventPublished { titleEn } }'),
    await openSubscription(),
  ];
  expect(await publishAndReceive(connections)).toEqual([
    { id: event.id },
    { titleEn: 'Statement' },
    { id: event.id },
  ]);
});

test('a subscriber still gets events after the first subscriber of its document has left', async () => {
  const [first, second] = [await openSubscription(), await openSubscription()];
  await endSubscription(first);
  expect(await publishAndReceive([second])).toEqual([{ id: event.id }]);
});

test('a new subscriber gets events after all earlier ones have left', async () => {
  await endSubscription(await openSubscription());
  expect(await publishAndReceive([await openSubscription()])).toEqual([{ id: event.id }]);
});

test.each(['{ companies { id } }', 'subscription { unknownField }', 'subscription {'])(
  'a socket refuses "%s"',
  async (query) => {
    const connection = await openSocket(server.url);
    connection.subscribe('1', query);
    expect((await waitForMessage(connection, 'error')).payload).toHaveLength(1);
  },
);
