import { DAY_MS, HOUR_MS } from '@egx/rules/durations';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

const NOW = Date.parse('2026-06-17T12:00:00+03:00');
let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
beforeEach(() => server.setTime(NOW));
afterAll(() => server.stop());

function ingestItem(symbol, fields = {}) {
  const item = {
    kind: 'disclosure',
    symbol,
    title: 'Board proposes cash dividend 0.50 EGP',
    publishedAt: new Date(NOW).toISOString(),
  };
  return server.ingestRecords({ items: [{ ...item, ...fields }] });
}

async function fetchUnreadCount(symbol, readTime = NOW - HOUR_MS) {
  const companyId = server.runtime.companies.getDirectory().findBySymbol(symbol).id;
  const { data } = await server.executeQuery(
    'query ($markers: [ReadMarkerInput!]!) { watchedStocks(markers: $markers) { unreadCount } }',
    {
      markers: [{ companyId, lastReadAt: new Date(readTime) }],
    },
  );
  return data.watchedStocks[0].unreadCount;
}

async function fetchUnreadTopics(symbol, lastReadAt) {
  const { data } = await server.executeQuery(
    'query ($id: ID!, $lastReadAt: DateTime) { stock(id: $id) { unreadEvents(lastReadAt: $lastReadAt) { topic } } }',
    { id: symbol, lastReadAt },
  );
  return data.stock.unreadEvents.map(({ topic }) => topic);
}

test('counts an event until it is read', async () => {
  await ingestItem('COMI.CA');
  expect(await fetchUnreadCount('COMI.CA')).toBe(1);
  expect(await fetchUnreadCount('COMI.CA', NOW)).toBe(0);
});

test('counts an event that is dated before lastReadAt but arrived after it', async () => {
  await ingestItem('SWDY.CA', { publishedAt: new Date(NOW - 2 * HOUR_MS).toISOString() });
  expect(await fetchUnreadCount('SWDY.CA')).toBe(1);
});

test('ignores paperwork', async () => {
  await ingestItem('FWRY.CA', { title: 'Disclosure Form for the BoD and the Shareholders Structure' });
  expect(await fetchUnreadCount('FWRY.CA')).toBe(0);
});

test('ignores a hidden event', async () => {
  await ingestItem('ETEL.CA');
  await sql`update events set status = 'hidden' where id = (select event_id from source_items where symbol = 'ETEL.CA')`.execute(
    server.db,
  );
  expect(await fetchUnreadCount('ETEL.CA')).toBe(0);
});

test('ignores an event older than 30 days', async () => {
  await ingestItem('EAST.CA');
  server.setTime(NOW + 31 * DAY_MS);
  expect(await fetchUnreadCount('EAST.CA')).toBe(0);
});

test('lists the unread events of a stock, the most important first', async () => {
  await ingestItem('JUFO.CA', { title: 'AGM Invitation' });
  await ingestItem('JUFO.CA', { publishedAt: new Date(NOW - 2 * HOUR_MS).toISOString() });
  expect(await fetchUnreadTopics('JUFO.CA', new Date(NOW - HOUR_MS))).toEqual(['dividend', 'assembly']);
});

test.each([
  ['is not before it', new Date(NOW)],
  ['is null', null],
])('does not list an event when lastReadAt %s', async (_description, lastReadAt) => {
  await ingestItem('ABUK.CA');
  expect(await fetchUnreadTopics('ABUK.CA', lastReadAt)).toEqual([]);
});
