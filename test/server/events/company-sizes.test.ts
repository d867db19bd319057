import { afterAll, beforeAll, expect, test } from 'vitest';
import { getCompanyId } from '../../support/alerts';
import { createResultsFiling } from '../../support/history';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-17T15:00:00+03:00' });
});
afterAll(() => server.stop());

function createQuote(symbol, fields) {
  return { symbol, last: 10, changePct: 0, asOf: '2026-06-16T14:30', ...fields };
}

/** Publishes equal events, that of `newerTicker` last, and returns the ticker that the feed lists first. */
async function fetchFirstTicker(olderTicker, newerTicker, ownedTickers = []) {
  await insertPublishedEvents(server, [{ symbol: olderTicker, minutesAgo: 5 }, { symbol: newerTicker }]);
  const toIds = (tickers) => tickers.map((ticker) => getCompanyId(server, ticker));
  const { data } = await server.executeQuery(
    'query ($ids: [ID!], $ownedIds: [ID!]) { feed(companyIds: $ids, ownedCompanyIds: $ownedIds) { events { companies { symbol } } } }',
    { ids: toIds([olderTicker, newerTicker]), ownedIds: toIds(ownedTickers) },
  );
  return data.feed.events[0].companies[0].symbol.replace('.CA', '');
}

test('the higher market value comes first', async () => {
  await server.ingestRecords({
    quotes: [createQuote('AAAA', { marketValue: 9e9 }), createQuote('BBBB', { marketValue: 8e9 })],
  });
  expect(await fetchFirstTicker('AAAA', 'BBBB')).toBe('AAAA');
});

test('without market values, the larger filed profit comes first', async () => {
  const items = [
    createResultsFiling('QNBE', '2026-03-31', 3, 7e9, 6e9),
    createResultsFiling('AALR', '2026-03-31', 3, 7e6, 6e6),
  ];
  await server.ingestRecords({ items });
  expect(await fetchFirstTicker('QNBE', 'AALR')).toBe('QNBE');
});

test('without profits, the higher turnover comes first', async () => {
  await server.ingestRecords({
    quotes: [createQuote('CCCC', { volume: 900 }), createQuote('DDDD', { volume: 100 })],
  });
  expect(await fetchFirstTicker('CCCC', 'DDDD')).toBe('CCCC');
});

test('without any figure, an EGX30 company comes first', async () => {
  expect(await fetchFirstTicker('COMI', 'ACAMD')).toBe('COMI');
});

test('an owned stock comes before a larger company', async () => {
  expect(await fetchFirstTicker('ACAMD', 'ABUK', ['ACAMD'])).toBe('ACAMD');
});
