import { sendNotifications } from '@egx/server/platform/db/notifications';
import { createClient } from 'graphql-ws';
import { vi } from 'vitest';
import WebSocket from 'ws';
import { POLL_OPTIONS } from './market';

/** Subscribes to published events and, like the app, reconnects when the server closes the socket. */
export async function startSubscriber(serverUrl) {
  const subscriber = { eventIds: [], connectionCount: 0, stop: () => client.dispose() };
  const client = createClient({
    url: `${serverUrl.replace('http', 'ws')}/graphql`,
    webSocketImpl: WebSocket,
    retryWait: async () => {},
    on: { connected: () => (subscriber.connectionCount += 1) },
  });
  client.subscribe(
    { query: 'subscription { eventPublished { id } }' },
    {
      next: ({ data }) => subscriber.eventIds.push(data.eventPublished.id),
      error: () => {},
      complete: () => {},
    },
  );
  await vi.waitUntil(() => subscriber.connectionCount > 0, POLL_OPTIONS);
  return subscriber;
}

/** Announces a stored event until `subscriber` receives it, since the protocol does not acknowledge a subscription. */
export async function waitForSubscription({ db }, subscriber) {
  const { id } = await db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow();
  subscriber.eventIds = [];
  await vi.waitUntil(async () => {
    await sendNotifications(db, 'event_published', [id]);
    return subscriber.eventIds.includes(id);
  }, POLL_OPTIONS);
}
