import { runEventTransaction } from '@egx/server/events/write-lock';
import { scoreQueue } from '@egx/server/pipeline/pipeline';
import { enqueueReread, rereadItems } from '@egx/server/pipeline/reread';
import { READER_VERSION } from '@egx/server/reading/version';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { waitForReread } from '../../../dev/tooling/pipeline';
import { createUser } from '../../support/accounts';
import { runAdmin } from '../../support/admin';
import { clearTables } from '../../support/clear-tables';
import {
  ASSEMBLY_TITLE,
  DIVIDEND_TITLE,
  fetchReviewEvent,
  getEventVersion,
  ingestItem,
  mutateEvent,
  SUSPENSION_TITLE,
} from '../../support/review';
import { startTestServer } from '../../support/server';

const UNRECOGNIZED_TITLE = 'Release from the Company';

let server, editor;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-17T12:00:00+03:00' });
  editor = await createUser(server, { role: 'editor' });
});
beforeEach(() => clearTables(server.db, ['events']));
afterAll(() => server.stop());

/** Imitates an earlier reader: each item of `titlesBySourceId` gets a text that its stored reading does not match. */
async function outdateReadings(titlesBySourceId = {}) {
  await runEventTransaction(server.db, async (transaction) => {
    await transaction
      .updateTable('sourceItems')
      .set({ readerVersion: READER_VERSION - 1 })
      .execute();
    for (const [sourceId, title] of Object.entries(titlesBySourceId))
      await transaction.updateTable('sourceItems').set({ title }).where('sourceId', '=', sourceId).execute();
  });
}

async function storeMisreadSuspension() {
  const eventId = await ingestItem(server, { sourceId: 'misread', title: UNRECOGNIZED_TITLE });
  await outdateReadings({ misread: SUSPENSION_TITLE });
  return eventId;
}

async function runReread() {
  for await (const { failures } of rereadItems(server.runtime, {})) expect(failures).toEqual([]);
}

function getEvent(id) {
  return server.db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

function listRows(table) {
  return server.db.selectFrom(table).selectAll().execute();
}

async function getEventId(sourceId) {
  return (await listRows('sourceItems')).find((item) => item.sourceId === sourceId).eventId;
}

async function applyMutation(name, eventId, args) {
  const { errors } = await mutateEvent(editor, name, await fetchReviewEvent(editor, eventId), args);
  expect(errors).toBeUndefined();
}

test("a reading is stored with the reader's version", async () => {
  await ingestItem(server);
  expect(await listRows('sourceItems')).toMatchObject([{ readerVersion: READER_VERSION, isPending: false }]);
});

test('a reread corrects an event under its id', async () => {
  const eventId = await storeMisreadSuspension();
  await runReread();
  expect(await listRows('events')).toMatchObject([
    { id: eventId, reading: { topic: 'halt' }, importance: 4 },
  ]);
});

test("a reread that raises today's event creates no alert", async () => {
  await storeMisreadSuspension();
  await runReread();
  expect(await listRows('alerts')).toEqual([]);
});

test('a later refresh does not push the facts that a reread changed', async () => {
  const eventId = await ingestItem(server, { sourceId: 'misread' });
  await outdateReadings({ misread: DIVIDEND_TITLE.replace('0.50', '0.75') });
  await runReread();
  await scoreQueue.handleJobs(server.runtime, [{ eventId }]);
  expect(await listRows('alerts')).toMatchObject([{ kind: 'event' }]);
});

test('a delisting that only a reread finds unlists no company', async () => {
  const eventId = await ingestItem(server, {
    sourceId: 'misread',
    symbol: 'JUFO.CA',
    title: UNRECOGNIZED_TITLE,
  });
  const body = 'The Listing Committee held on 15/06/2026 has approved the final de-listing.';
  await server.db.updateTable('sourceItems').set({ body }).execute();
  await outdateReadings({ misread: 'Final De-listing of Juhayna (JUFO.CA)' });
  await runReread();
  await scoreQueue.handleJobs(server.runtime, [{ eventId }]);
  expect((await getEvent(eventId)).reading).toMatchObject({
    stage: 'declared',
    facts: { action: 'delisting' },
  });
  expect(await listRows('delistings')).toEqual([]);
});

test('a reread keeps what the documents of a filing say', async () => {
  const eventId = await ingestItem(server, { title: UNRECOGNIZED_TITLE });
  const action = { topic: 'dividend', stage: 'proposed', facts: { perShare: 2, currency: 'EGP' } };
  const documentFindings = { actions: [action], hasNews: true, excerpt: {}, hasUnconfirmedFigure: false };
  await server.db.updateTable('sourceItems').set({ documentFindings }).execute();
  await outdateReadings();
  await runReread();
  expect((await getEvent(eventId)).reading).toMatchObject(action);
});

test('a reread with the same result keeps the version and the feed entry of an event', async () => {
  const event = await getEvent(await ingestItem(server));
  const feedEntries = await listRows('feedEntries');
  await outdateReadings();
  await runReread();
  expect([await getEvent(event.id), await listRows('feedEntries')]).toEqual([event, feedEntries]);
});

test('a suspension stays ended', async () => {
  const symbol = 'COMI.CA';
  const eventId = await ingestItem(server, {
    symbol,
    title: SUSPENSION_TITLE,
    publishedAt: '2026-06-15T11:00',
  });
  await ingestItem(server, { symbol, title: 'Resume of Trading on the Shares' });
  await outdateReadings();
  await runReread();
  expect((await getEvent(eventId)).state).toBe('ended');
});

test('reports that no longer agree are separated, and the first keeps the event', async () => {
  const eventId = await ingestItem(server, {
    symbol: 'COMI.CA',
    sourceId: 'first',
    publishedAt: '2026-06-17T10:00',
  });
  expect(await ingestItem(server, { symbol: 'COMI.CA', sourceId: 'second' })).toBe(eventId);
  await outdateReadings({ first: 'Board proposes cash dividend 0.90 EGP' });
  await runReread();
  expect(await getEventId('first')).toBe(eventId);
  expect(await getEventId('second')).not.toBe(eventId);
});

test('reports that now agree are merged, and both ids lead to the event', async () => {
  const firstId = await ingestItem(server, { symbol: 'COMI.CA', publishedAt: '2026-06-17T10:00' });
  const secondId = await ingestItem(server, {
    symbol: 'COMI.CA',
    sourceId: 'second',
    title: UNRECOGNIZED_TITLE,
  });
  await outdateReadings({ second: DIVIDEND_TITLE });
  await runReread();
  expect(await getEvent(secondId)).toMatchObject({ mergedInto: firstId });
});

test("an editor's importance survives", async () => {
  const eventId = await storeMisreadSuspension();
  await applyMutation('setEventImportance', eventId, { importance: 3 });
  await runReread();
  expect(await getEvent(eventId)).toMatchObject({ reading: { topic: 'halt' }, importance: 3 });
});

test('a hidden event keeps all its reports', async () => {
  const eventId = await ingestItem(server, { symbol: 'COMI.CA', publishedAt: '2026-06-17T10:00' });
  await ingestItem(server, { symbol: 'COMI.CA', sourceId: 'second' });
  await applyMutation('setEventHidden', eventId, { isHidden: true });
  await outdateReadings({ second: 'Board proposes cash dividend 0.90 EGP' });
  await runReread();
  expect(await listRows('events')).toMatchObject([{ id: eventId, status: 'hidden' }]);
});

test("an editor's merge survives", async () => {
  const mergedId = await ingestItem(server, { title: ASSEMBLY_TITLE, publishedAt: '2026-06-17T10:00' });
  const eventId = await ingestItem(server);
  await applyMutation('mergeEvent', mergedId, {
    target: getEventVersion(await fetchReviewEvent(editor, eventId)),
  });
  await outdateReadings();
  await runReread();
  expect(await listRows('sourceItems')).toMatchObject([{ eventId }, { eventId }]);
});

test.each([
  ["an editor's reading", { readerVersion: null }],
  ['an edit that waits for its ingest job', { isPending: true }],
])('%s is not reread', async (_description, columns) => {
  const event = await getEvent(await storeMisreadSuspension());
  await server.db.updateTable('sourceItems').set(columns).execute();
  await runReread();
  expect(await getEvent(event.id)).toEqual(event);
});

test('the server rereads in the background', async () => {
  const eventId = await storeMisreadSuspension();
  await enqueueReread(server.runtime);
  await waitForReread(server.runtime);
  expect(await getEvent(eventId)).toMatchObject({ reading: { topic: 'halt' } });
});

test('reread --dry-run prints what would change, and stores nothing', async () => {
  const event = await getEvent(await storeMisreadSuspension());
  const { stdout } = await runAdmin(['reread', '--dry-run'], {
    DATABASE_URL: server.runtime.config.databaseUrl,
  });
  expect(JSON.parse(stdout)).toMatchObject({
    eventId: event.id,
    before: { importance: event.importance },
    after: { importance: 4, actions: [{ topic: 'halt' }] },
  });
  expect(await getEvent(event.id)).toEqual(event);
});
