import { registerCompany } from '@egx/server/market/companies';
import { createHistoryImport } from '@egx/server/pipeline/history/import-history';
import { storeItems } from '@egx/server/pipeline/store-items';
import { countReviewEvents } from '@egx/server/review/lists';
import { parseItemRecord } from '@egx/server/sources/records';
import { noop } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { waitForPipeline } from '../../../dev/tooling/pipeline';
import { clearTables } from '../../support/clear-tables';
import { createResultsFiling } from '../../support/history';
import { createAdvisingExplainer, DIVIDEND_TITLE, SUSPENSION_TITLE } from '../../support/review';
import { startTestServer } from '../../support/server';

const NOW = '2026-06-17T12:00:00+03:00';
const PAST_TIME = '2014-03-10T12:00:00+02:00';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
beforeEach(() => clearTables(server.db, ['events']));
afterAll(() => server.stop());

function createRecord(overrides = {}) {
  return {
    kind: 'disclosure',
    symbol: 'COMI.CA',
    sourceId: '1',
    title: DIVIDEND_TITLE,
    publishedAt: PAST_TIME,
    ...overrides,
  };
}

async function importRecords(records, runtimeOverrides = {}) {
  const rejections = [];
  const history = createHistoryImport({ ...server.runtime, ...runtimeOverrides }, 'archive', {
    onProgress: noop,
    onRejection: (rejection) => rejections.push(rejection),
  });
  const items = records.map((record) => parseItemRecord(record, 'EGX'));
  await history.importBatches([{ items, rejections: [] }]);
  return { ...history.progress, rejections };
}

function listRows(table) {
  return server.db.selectFrom(table).selectAll().execute();
}

async function findCompany(symbol) {
  return (await server.runtime.companies.reloadDirectory()).findBySymbol(symbol);
}

test('an imported event is dated by its filing', async () => {
  await importRecords([createRecord()]);
  const time = new Date(PAST_TIME);
  expect(await listRows('events')).toMatchObject([
    { status: 'published', firstSeenAt: time, publishedAt: time, rankedAt: time },
  ]);
});

test('an import creates no alert, even for a filing of this minute', async () => {
  await importRecords([createRecord({ title: SUSPENSION_TITLE, publishedAt: NOW })]);
  expect(await listRows('events')).toMatchObject([{ importance: 4 }]);
  expect(await listRows('alerts')).toEqual([]);
});

test('an import that changes the facts of a pushed event sends no update', async () => {
  await server.ingestRecords({
    items: [{ ...createResultsFiling('COMI', '2026-03-31', 3, 2e6, 1e6), publishedAt: NOW }],
  });
  await importRecords(
    ['03-31', '06-30', '09-30', '12-31'].map((day, index) =>
      createResultsFiling('COMI', `2025-${day}`, 3 * (index + 1), (index + 2) * 1e9, (index + 1) * 1e9),
    ),
  );
  await waitForPipeline(server.runtime);
  expect(await countReviewEvents(server.db, 'flagged')).toBe(1);
  expect(await listRows('alerts')).toMatchObject([{ kind: 'event' }]);
});

test('a repeated import changes nothing', async () => {
  await importRecords([createRecord()]);
  const events = await listRows('events');
  expect(await importRecords([createRecord()])).toMatchObject({ addedCount: 0, knownCount: 1 });
  expect(await listRows('events')).toEqual(events);
});

test('an import publishes what an interrupted one had only stored', async () => {
  await storeItems(server.db, [parseItemRecord(createRecord(), 'EGX')], 'history', new Date(NOW));
  await importRecords([createRecord()]);
  expect(await listRows('events')).toMatchObject([{ status: 'published' }]);
});

test('an import keeps the text that a poll has stored', async () => {
  const title = 'Board proposes cash dividend 0.75 EGP';
  await server.ingestRecords({ items: [createRecord({ title })] });
  await importRecords([createRecord()]);
  expect(await listRows('sourceItems')).toMatchObject([{ title }]);
});

test('an item that throws is set aside, and the rest of its batch is published', async () => {
  function explain(subject) {
    if (subject.companies[0].symbol === 'ETEL.CA') throw new Error('explainer failed');
    return server.runtime.explain(subject);
  }
  const records = [createRecord(), createRecord({ sourceId: '2', symbol: 'ETEL.CA' })];
  const { rejections } = await importRecords(records, { explain });
  expect(rejections).toEqual([{ location: 'egx item 2 (en)', reason: 'explainer failed' }]);
  expect(await listRows('events')).toMatchObject([{ status: 'published' }]);
});

test('an issuer that only history names is not listed', async () => {
  await importRecords([createRecord({ symbol: 'GONE.CA' })]);
  expect(await findCompany('GONE')).toMatchObject({ isListed: false });
});

test('an issuer of a recent filing is listed', async () => {
  await importRecords([createRecord({ symbol: 'NEWC.CA', publishedAt: '2026-06-10T12:00:00+03:00' })]);
  expect(await findCompany('NEWC')).toMatchObject({ isListed: true });
});

test.each([
  ['keeps the name of a listed company', 'RNMD.CA', 'Present Holding'],
  ['gives no name to a listed company without one', 'ANON.CA', null],
])('an old filing %s', async (_description, symbol, nameEn) => {
  await registerCompany(server.db, { id: symbol, symbol, nameEn });
  await server.runtime.companies.reloadDirectory();
  const title = `Former Mills (${symbol}) - Release`;
  await importRecords([createRecord({ symbol, title, body: 'Company Name : Former Mills' })]);
  expect(await findCompany(symbol)).toMatchObject({ nameEn });
});

test.each([
  ['years ago stays out of', PAST_TIME, 0],
  ['last week enters', '2026-06-10T12:00:00+03:00', 1],
])('a flagged filing of %s the review queue', async (_description, publishedAt, expectedCount) => {
  await importRecords([createRecord({ publishedAt })], { explain: createAdvisingExplainer('COMI') });
  expect(await countReviewEvents(server.db, 'flagged')).toBe(expectedCount);
});

test("an old dividend gets no yield from today's price", async () => {
  await server.ingestRecords({
    quotes: [{ symbol: 'COMI.CA', last: 5, changePct: 0, asOf: '2026-06-16T12:00' }],
  });
  await importRecords([createRecord()]);
  expect(await listRows('events')).toMatchObject([{ importance: 3 }]);
});
