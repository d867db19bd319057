import { DAY_MS } from '@egx/rules/durations';
import { runEventTransaction } from '@egx/server/events/write-lock';
import { storeBatch } from '@egx/server/pipeline/intake';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { waitForPipeline } from '../../../dev/tooling/pipeline';
import { startTestServer } from '../../support/server';

const NOW = '2026-06-17T12:00:00+03:00';
let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
afterAll(() => server.stop());

function createFiling(sourceId, overrides = {}) {
  return {
    kind: 'disclosure',
    symbol: 'COMI.CA',
    sourceId,
    title: `Notice ${sourceId}`,
    publishedAt: NOW,
    ...overrides,
  };
}

function listItems(sourceId) {
  return server.db.selectFrom('sourceItems').selectAll().where('sourceId', '=', sourceId).execute();
}

function dumpTables() {
  const tableNames = ['sourceItems', 'events', 'feedEntries', 'quotes', 'rejectedRecords'];
  return Promise.all(tableNames.map((tableName) => server.db.selectFrom(tableName).selectAll().execute()));
}

test('stores the reason for a malformed record', async () => {
  await server.ingestRecords({ items: [createFiling('undated', { publishedAt: undefined })] });
  expect(
    await server.db.selectFrom('rejectedRecords').select(['reason', 'excerpt']).execute(),
  ).toContainEqual({
    reason: 'publishedAt is a required field',
    excerpt: expect.stringContaining('Notice undated'),
  });
});

test('ingests the records that follow a malformed one', async () => {
  await server.ingestRecords({ items: [null, 'text', { kind: 'x\u0000' }, createFiling('valid')] });
  expect(await listItems('valid')).toMatchObject([{ eventId: expect.any(String) }]);
});

test('changes nothing when a batch is stored twice', async () => {
  const batch = {
    items: [createFiling('repeated'), createFiling(undefined), { kind: 'news' }],
    quotes: [{ symbol: 'COMI.CA', last: 80, changePct: 0, asOf: NOW }],
  };
  await server.ingestRecords(batch);
  const expectedRows = await dumpTables();
  await server.ingestRecords(batch);
  expect(await dumpTables()).toEqual(expectedRows);
});

test('updates an item that its source edited', async () => {
  await server.ingestRecords({ items: [createFiling('edited')] });
  await server.ingestRecords({ items: [createFiling('edited', { title: 'Amended notice' })] });
  expect(await listItems('edited')).toMatchObject([{ title: 'Amended notice' }]);
});

test('replaces a future date with the time of receipt and marks the item as backfill', async () => {
  await server.ingestRecords({ items: [createFiling('future', { publishedAt: '2031-01-01T00:00:00Z' })] });
  expect(await listItems('future')).toMatchObject([{ publishedAt: new Date(NOW), isBackfill: true }]);
});

test('marks only the first import of a feed as backfill', async () => {
  await storeBatch(server.runtime, 'second feed', { items: [createFiling('imported')], quotes: [] });
  await storeBatch(server.runtime, 'second feed', { items: [createFiling('live')], quotes: [] });
  expect([...(await listItems('imported')), ...(await listItems('live'))]).toMatchObject([
    { isBackfill: true },
    { isBackfill: false },
  ]);
});

test('adds attachments to a stored item without counting an edit', async () => {
  const attachments = [{ name: 'Release', url: 'https://exchange.example/1.pdf', sizeBytes: 1024 }];
  await server.ingestRecords({ items: [createFiling('linked', { publisher: 'egx' })] });
  const batch = { items: [createFiling('linked', { publisher: 'egx', attachments })], quotes: [] };
  expect(await storeBatch(server.runtime, 'test', batch)).toBe(0);
  expect(await listItems('linked')).toMatchObject([{ attachments }]);
});

test('a live filing is published before the catch-up that was polled ahead of it', async () => {
  const createOldFiling = (index) =>
    createFiling(`old ${index}`, {
      publishedAt: new Date(Date.parse(NOW) - (index + 1) * DAY_MS).toISOString(),
    });
  // The lock stops the ingest worker at its first job, until all jobs are queued.
  await runEventTransaction(server.db, async () => {
    await storeBatch(server.runtime, 'EGX', { items: range(201).map(createOldFiling), quotes: [] });
    await storeBatch(server.runtime, 'EGX', {
      items: [createFiling('urgent', { symbol: 'ETEL.CA' })],
      quotes: [],
    });
  });
  await waitForPipeline(server.runtime);
  const entries = await server.db
    .selectFrom('feedEntries')
    .innerJoin('sourceItems', 'sourceItems.eventId', 'feedEntries.eventId')
    .select('sourceId')
    .where('sourceId', 'in', ['urgent', 'old 50'])
    .orderBy('feedEntries.id')
    .execute();
  expect(entries).toEqual([{ sourceId: 'urgent' }, { sourceId: 'old 50' }]);
});
