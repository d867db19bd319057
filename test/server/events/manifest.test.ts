import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { insertPublishedEvents, updatePublishedEvent } from '../../support/published-events';
import { startTestServer } from '../../support/server';

const COMI_ID = 'EGS60121C018';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-18T12:00:00+03:00' });
});
afterAll(() => server.stop());
beforeEach(() => server.db.deleteFrom('feedEntries').execute());

async function getManifest(knownDigest = null) {
  const { data } = await server.executeQuery(
    `query ($companyIds: [ID!]!, $knownDigest: String) {
      eventManifest(minImportance: 2, companyIds: $companyIds, knownDigest: $knownDigest) {
        digest entries { eventId revision isPersonal }
      }
    }`,
    { companyIds: [COMI_ID], knownDigest },
  );
  return data.eventManifest;
}

it('lists the first 200 events, then older ones of high importance and of followed stocks', async () => {
  const latestEvents = await insertPublishedEvents(
    server,
    range(201).map((minutesAgo) => ({ minutesAgo })),
  );
  const [highEvent, followedEvent] = await insertPublishedEvents(server, [
    { importance: 4, minutesAgo: 5000 },
    { symbol: 'COMI', minutesAgo: 5000 },
  ]);
  expect((await getManifest()).entries).toMatchObject([
    ...[...latestEvents.slice(0, 200), highEvent].map(({ id }) => ({ eventId: id, isPersonal: false })),
    { eventId: followedEvent.id, isPersonal: true },
  ]);
});

it('returns null for the current digest', async () => {
  await insertPublishedEvents(server, [{}]);
  const { digest } = await getManifest();
  expect(await getManifest(digest)).toBeNull();
});

it('changes the revision of an edited event only', async () => {
  const [event] = await insertPublishedEvents(server, [{ minutesAgo: 1 }, { minutesAgo: 2 }]);
  const before = await getManifest();
  await updatePublishedEvent(server, event, { titleEn: 'Corrected' });
  const after = await getManifest(before.digest);
  expect(after.entries[0].revision).not.toBe(before.entries[0].revision);
  expect(after.entries[1]).toEqual(before.entries[1]);
});

it('changes the revision of an event when another event of its thread is hidden', async () => {
  const threadId = randomUUID();
  const [, olderEvent] = await insertPublishedEvents(server, [{ threadId }, { threadId, minutesAgo: 1 }]);
  const before = await getManifest();
  await updatePublishedEvent(server, olderEvent, { status: 'hidden' });
  expect((await getManifest()).entries[0].revision).not.toBe(before.entries[0].revision);
});

it('returns only published events by id', async () => {
  const events = await insertPublishedEvents(server, [{}, { status: 'hidden' }, { status: 'pending' }]);
  const { data } = await server.executeQuery('query ($ids: [ID!]!) { events(ids: $ids) { id } }', {
    ids: [...events.map(({ id }) => id), 'not-a-uuid'],
  });
  expect(data.events).toEqual([{ id: events[0].id }]);
});
