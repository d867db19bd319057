import { beforeAll, expect, test, vi } from 'vitest';
import { createUser } from '../../support/accounts';
import { createFilingRow, startExchangeServer } from '../../support/exchange-server';
import { createTestFeed } from '../../support/polling';
import { startRssServer } from '../../support/rss-server';
import { startTestServer } from '../../support/server';
import { BLOCK_PAGE } from '../../support/source-server';

const NOW = '2026-08-16T09:00:00.000Z';

let server, exchange, editor;

beforeAll(async () => {
  exchange = await startExchangeServer();
  exchange.filings = [createFilingRow(1), createFilingRow(2, { heading: '', headingArabic: '' })];
  const failingOutlet = await startRssServer();
  failingOutlet.override = { status: 503 };
  const feeds = [
    createTestFeed({ type: 'egx-filings', name: 'filings', url: exchange.url, pollSeconds: 0.02 }),
    createTestFeed({ type: 'rss', name: 'paper', url: failingOutlet.url, pollSeconds: 0.02 }),
  ];
  server = await startTestServer({ time: NOW, settings: { LOG_LEVEL: 'silent' }, services: { feeds } });
  editor = await createUser(server, { role: 'editor' });
  await vi.waitUntil(
    async () => {
      const [filings, paper] = await fetchStatuses();
      return filings.lastSuccessAt && paper.behindSince;
    },
    { timeout: 30_000 },
  );
  return async () => {
    await server.stop();
    await Promise.all([exchange.stop(), failingOutlet.stop()]);
  };
});

async function fetchStatuses() {
  const { data } = await editor.executeQuery(
    '{ sourceStatuses { id health behindSince lastSuccessAt lastError rejectedRecords { reason excerpt } } }',
  );
  return data.sourceStatuses;
}

async function fetchFilingsBehindSince() {
  return (await server.executeQuery('{ filingsBehindSince }')).data.filingsBehindSince;
}

test('an editor sees the health of each source', async () => {
  expect(await fetchStatuses()).toMatchObject([
    { id: 'filings', health: 'healthy', behindSince: null, lastError: null },
    { id: 'paper', health: 'failing', behindSince: NOW, lastError: 'HTTP status 503' },
  ]);
});

test("an editor sees a source's rejected records", async () => {
  expect(await fetchStatuses()).toMatchObject([
    {
      rejectedRecords: [
        { reason: 'title is a required field', excerpt: expect.stringContaining('NewsID=2') },
      ],
    },
    { rejectedRecords: [] },
  ]);
});

test('an event names its publisher as the settings do', async () => {
  const eventQuery = server.db.selectFrom('events').select('id').where('status', '=', 'published');
  await expect.poll(() => eventQuery.execute()).toHaveLength(1);
  const { data } = await server.executeQuery(
    'query ($id: ID!) { event(id: $id) { sources { publisherNameAr publisherNameEn } } }',
    await eventQuery.executeTakeFirst(),
  );
  expect(data.event.sources[0]).toEqual({ publisherNameAr: 'الناشر', publisherNameEn: 'The Publisher' });
});

test('a failing press feed does not mark filings as behind', async () => {
  expect(await fetchFilingsBehindSince()).toBeNull();
});

test('a guest is told that filings are behind for as long as the exchange refuses requests', async () => {
  exchange.override = BLOCK_PAGE;
  await expect.poll(fetchFilingsBehindSince).toBe(NOW);
  exchange.override = undefined;
  await expect.poll(fetchFilingsBehindSince).toBeNull();
});
