import { checkSource } from '@egx/server/sources/check-source';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createQuoteRow, startExchangeServer } from '../../support/exchange-server';
import { createTestFeed, fetchBatch } from '../../support/polling';

const NOW = '2026-08-16T12:00:00+03:00';

let exchange;

beforeEach(async () => {
  exchange = await startExchangeServer();
  return exchange.stop;
});

function checkQuotes(rows) {
  exchange.quotes = rows;
  return checkSource({ protocol: 'egx', url: exchange.url, now: new Date(NOW) });
}

test('reads the figures and the Cairo time of a quote', async () => {
  expect((await checkQuotes([createQuoteRow()])).records).toEqual([
    {
      symbol: 'NPML.CA',
      last: 12.5,
      changePct: -1.2,
      currency: 'EGP',
      marketValue: 2_500_000_000,
      high: 12.9,
      low: 12.3,
      previousClose: 12.65,
      volume: 40_000,
      turnoverEgp: 502_000,
      asOf: new Date('2026-08-16T11:30:00+03:00'),
    },
  ]);
});

test('a quote in dollars has no market value, because the exchange states it in pounds', async () => {
  const { records } = await checkQuotes([createQuoteRow({ currShort: 'US$' })]);
  expect(records.map(({ currency, marketValue }) => [currency, marketValue])).toEqual([['USD', undefined]]);
});

test('an unusable high does not reject the price', async () => {
  const { records } = await checkQuotes([createQuoteRow({ high: 0 })]);
  expect(records.map(({ last, high }) => [last, high])).toEqual([[12.5, undefined]]);
});

test.each(['NPML.CA.', 'npml.ca ', 'NPML', 'NPML.', 'NPML..CA', 'NPML.CA.CA'])(
  'reads the symbol %j',
  async (reuters) => {
    expect((await checkQuotes([createQuoteRow({ reuters })])).records).toMatchObject([{ symbol: 'NPML.CA' }]);
  },
);

test.each([
  ['a bond', { symbolType: 'B' }],
  ['a fund', { name: 'Nile Real Estate Fund Certificates' }],
])('skips %s', async (_name, overrides) => {
  expect((await checkQuotes([createQuoteRow(overrides)])).records).toEqual([]);
});

test('the empty list before the open is healthy', async () => {
  expect(await checkQuotes([])).toEqual({ records: [], rejections: [], errors: [] });
});

test('an invalid row is rejected alone', async () => {
  const check = await checkQuotes([createQuoteRow({ closePrice: null }), createQuoteRow()]);
  expect(check).toMatchObject({
    records: [{ last: 12.5 }],
    rejections: ['last is a required field'],
    errors: [],
  });
});

test('reads every page', async () => {
  const { records } = await checkQuotes(
    range(501).map((index) => createQuoteRow({ reuters: `S${index}.CA` })),
  );
  expect(records).toHaveLength(501);
});

test('an unchanged list returns no quotes', async () => {
  exchange.quotes = [createQuoteRow()];
  const feed = createTestFeed({ type: 'egx-quotes', url: exchange.url });
  const { checkpoint } = await fetchBatch(feed, NOW);
  expect((await fetchBatch(feed, NOW, checkpoint)).quotes).toEqual([]);
});

test('a check names each refused request', async () => {
  exchange.override = { status: 404 };
  expect((await checkQuotes([])).errors).toEqual([
    'egx-filings: HTTP status 404',
    'egx-filings/session: HTTP status 404',
    'egx-quotes: HTTP status 404',
    'egx-quotes/indices: HTTP status 404',
    'egx-quotes/index-history: HTTP status 404',
  ]);
});
