import { createFeed } from '@egx/server/sources/feeds';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { clearTables } from '../../support/clear-tables';
import { createFilingRow } from '../../support/exchange-server';
import { createRssItem, renderRss } from '../../support/rss-server';
import { startTestServer } from '../../support/server';
import { startSourceServer } from '../../support/source-server';
import {
  CONTROL_CHARACTERS,
  createCombiningMarks,
  createHugeText,
  createNestedJson,
  createNestedMarkup,
  listUnsanitizedTables,
} from './hostile-texts';

const TIME = '2026-08-16T12:00:00+03:00';
const HOSTILE_TEXTS = Object.entries({
  'control characters': CONTROL_CHARACTERS,
  '100,000 combining marks': createCombiningMarks(100_000),
  'nested markup': createNestedMarkup(20_000),
});
const RECORD = { kind: 'disclosure', symbol: 'COMI.CA', title: 'AGM Invitation', publishedAt: TIME };
const RECORD_FIELDS = [
  'kind',
  'title',
  'body',
  'url',
  'symbol',
  'lang',
  'sourceName',
  'sourceId',
  'publisher',
  'publishedAt',
];

let server;
let source;
beforeAll(async () => {
  server = await startTestServer({ time: TIME });
  source = await startSourceServer();
});
beforeEach(() => clearTables(server.db, ['events', 'rejected_records']));
afterAll(() => Promise.all([server.stop(), source.stop()]));

/** Serves `body` to the adapter of `type`, and waits until no job of the pipeline is left. */
async function ingestResponse(type, body) {
  source.override = { body };
  const feed = createFeed({
    name: type,
    type,
    url: source.url,
    official: type !== 'rss',
    publisher: { id: type },
  });
  const request = { signal: new AbortController().signal, checkpoint: null, now: server.runtime.now() };
  await server.ingestRecords(await feed.fetchBatch(request));
}

async function listPublishedTitles() {
  const { data } = await server.executeQuery('{ feed(minImportance: 1) { events { sources { title } } } }');
  return data.feed.events.flatMap(({ sources }) => sources.map(({ title }) => title));
}

test.each(HOSTILE_TEXTS)(
  '%s in each field of a record: the valid record is published',
  async (_name, text) => {
    const hostileRecords = RECORD_FIELDS.map((field) => ({
      ...RECORD,
      title: `Release ${field}`,
      [field]: text,
    }));

    await server.ingestRecords({ items: [...hostileRecords, RECORD] });

    expect(await listPublishedTitles()).toContain(RECORD.title);
    expect(await listUnsanitizedTables(server.db)).toEqual([]);
  },
);

test.each(HOSTILE_TEXTS)(
  '%s in each field of a filing: the valid filing is published',
  async (_name, text) => {
    const row = createFilingRow(100);
    const hostileRows = Object.keys(row).map((field, index) => createFilingRow(index, { [field]: text }));

    await ingestResponse('egx-filings', JSON.stringify({ data: [...hostileRows, row] }));

    expect(await listPublishedTitles()).toContain(row.heading);
    expect(await listUnsanitizedTables(server.db)).toEqual([]);
  },
);

test.each(HOSTILE_TEXTS)(
  '%s in each element of an RSS item: the valid item is stored',
  async (_name, text) => {
    const item = createRssItem(100);
    const hostileItems = Object.keys(item).map((name, index) =>
      createRssItem(index, { [name]: `<![CDATA[${text}]]>` }),
    );

    await ingestResponse('rss', renderRss([...hostileItems, item]));

    expect(await server.db.selectFrom('sourceItems').select('title').execute()).toContainEqual({
      title: item.title,
    });
    expect(await listUnsanitizedTables(server.db)).toEqual([]);
  },
);

test('a record with a 10 MB body is rejected with the limit', async () => {
  await server.ingestRecords({ items: [{ ...RECORD, body: createHugeText() }] });

  expect(await server.db.selectFrom('rejectedRecords').select('reason').execute()).toEqual([
    { reason: 'body must be at most 100000 characters' },
  ]);
});

test.each(['rss', 'egx-filings', 'egx-quotes'])('a 10 MB response of type %s is refused', async (type) => {
  await expect(ingestResponse(type, createHugeText())).rejects.toThrow('Response exceeds 5000000 bytes');
});

test('deeply nested JSON in one filing does not block the others', async () => {
  const row = createFilingRow(1);

  await ingestResponse(
    'egx-filings',
    `{"data":[{"content":${createNestedJson(100_000)}},${JSON.stringify(row)}]}`,
  );

  expect(await listPublishedTitles()).toContain(row.heading);
});

test('deeply nested XML is refused as an invalid feed', async () => {
  const body = renderRss([createRssItem(1, { extension: createNestedMarkup(100_000) })]);

  await expect(ingestResponse('rss', body)).rejects.toThrow('Response is not a valid RSS or Atom feed');
});
