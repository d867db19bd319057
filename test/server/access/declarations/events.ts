import { sendNotifications } from '@egx/server/platform/db/notifications';
import { memoize } from 'es-toolkit';

async function ingestFiling(server, title) {
  await server.ingestRecords({
    items: [
      { kind: 'disclosure', symbol: 'COMI.CA', title, publishedAt: server.runtime.now().toISOString() },
    ],
  });
  const item = await server.db
    .selectFrom('sourceItems')
    .select('eventId')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
  return item.eventId;
}

/** Creates a published and a hidden event in one thread, once per server. */
export const createEvents = memoize(async (server) => {
  const eventId = await ingestFiling(server, 'Board proposes cash dividend 0.50 EGP');
  const hiddenEventId = await ingestFiling(server, 'Invitation to the ordinary general assembly');
  await server.db
    .updateTable('events')
    .set({ threadId: eventId })
    .where('id', 'in', [eventId, hiddenEventId])
    .execute();
  await server.db.updateTable('events').set({ status: 'hidden' }).where('id', '=', hiddenEventId).execute();
  return { eventId, hiddenEventId };
});

export async function seedFixture(fixture) {
  Object.assign(fixture, await createEvents(fixture.server));
  fixture.editorSecrets.push(fixture.hiddenEventId);
}

export const fields = {
  'Query.feed': { access: 'public', getArguments: () => ({ minImportance: 1 }) },
  'Query.event': { access: 'public', getArguments: ({ hiddenEventId }) => ({ id: hiddenEventId }) },
  'Subscription.eventWithdrawn': {
    access: 'public',
    triggerEvent: ({ server, eventId }) => sendNotifications(server.db, 'event_withdrawn', [eventId]),
  },
  'Subscription.eventPublished': {
    access: 'public',
    triggerEvent: ({ server, hiddenEventId, eventId }) =>
      sendNotifications(server.db, 'event_published', [hiddenEventId, eventId]),
  },
};
