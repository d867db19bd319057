import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

const NOW = '2026-06-17T12:00:00+03:00';
let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
afterAll(() => server.stop());

async function fetchQuote(symbol) {
  const { data } = await server.executeQuery(
    'query ($symbol: ID!) { company(id: $symbol) { quote { last currency asOf } } }',
    { symbol },
  );
  return data.company.quote;
}

test('serves the latest quote that is at least 15 minutes old', async () => {
  await server.ingestRecords({
    quotes: [
      { symbol: 'COMI.CA', last: 80, changePct: 0, asOf: '2026-06-17T11:30:00+03:00' },
      { symbol: 'COMI.CA', last: 81, changePct: 1.25, asOf: '2026-06-17T11:45:00+03:00' },
      { symbol: 'COMI.CA', last: 82, changePct: 2.5, asOf: '2026-06-17T11:45:01+03:00' },
    ],
  });
  expect(await fetchQuote('COMI.CA')).toEqual({
    last: 81,
    currency: 'EGP',
    asOf: '2026-06-17T08:45:00.000Z',
  });
});

test('serves no quote while every quote is newer than 15 minutes', async () => {
  await server.ingestRecords({ quotes: [{ symbol: 'FWRY.CA', last: 12, changePct: 0, asOf: NOW }] });
  expect(await fetchQuote('FWRY.CA')).toBeNull();
});

test('defaults the currency to the one that the share trades in', async () => {
  await server.ingestRecords({
    quotes: [{ symbol: 'FAITA.CA', last: 1.1, changePct: 0, asOf: '2026-06-17T10:00:00' }],
  });
  expect(await fetchQuote('FAITA.CA')).toMatchObject({ currency: 'USD' });
});

test('registers the company of a quote with an unknown symbol', async () => {
  await server.ingestRecords({
    quotes: [{ symbol: 'ABCD.CA', last: 12.34, changePct: -1.2, asOf: '2026-06-17T10:00:00' }],
  });
  expect(await fetchQuote('ABCD.CA')).toMatchObject({ last: 12.34 });
});
