import { runEventTransaction } from '@egx/server/events/write-lock';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runAdmin } from '../../support/admin';
import { createBonusFiling, createDividendFiling, createResultsFiling } from '../../support/history';
import { startTestServer } from '../../support/server';

const BONUS_TERMS = { shareRatio: 0.5, cutOffDate: '2026-08-10', exDate: '2026-08-11' };
let server;

beforeAll(async () => {
  server = await startTestServer({ time: '2026-08-11T16:00:00+03:00' });
  await server.ingestRecords({
    items: [
      createDividendFiling('COMI', '2026-03-25', {
        couponNumber: 49,
        perShare: 3,
        cutOffDate: '2026-04-06',
        paymentDate: '2026-04-09',
      }),
      createResultsFiling('COMI', '2026-03-31', 3, 120e6, 100e6),
      createResultsFiling('COMI', '2026-06-30', 6, 270e6, 225e6),
      createResultsFiling('ADIB', '2026-06-30', 6, 150e6, 100e6),
      createResultsFiling('FAIT', '2026-06-30', 6, 90e6, 100e6),
      createResultsFiling('ETEL', '2026-03-31', 3, 50e6, 40e6),
      createBonusFiling('COMI', '2026-08-02', BONUS_TERMS),
      createBonusFiling('ADIB', '2026-08-02', BONUS_TERMS),
    ],
    quotes: [
      createClose('COMI', '2022-08-10', 45, 0),
      createClose('COMI', '2026-08-10', 90, 0),
      createClose('COMI', '2026-08-11', 63, -30),
      createClose('ETEL', '2026-08-10', 40, 0),
      createClose('ETEL', '2026-08-11', 20, -50),
      createClose('ADIB', '2026-08-10', 20, 0),
      createClose('ADIB', '2026-08-11', 21, 5),
    ],
  });
});
afterAll(() => server.stop());

function createClose(ticker, day, last, changePct) {
  return { symbol: `${ticker}.CA`, asOf: `${day}T14:30:00`, last, changePct };
}

async function fetchData(selection) {
  const { data, errors } = await server.executeQuery(`{ result: ${selection} }`);
  expect(errors).toBeUndefined();
  return data.result;
}

function fetchHistory(ticker, selection) {
  return fetchData(`companyHistory(companyId: "${ticker}") { ${selection} }`);
}

async function fetchPrices(ticker, range) {
  const { chart } = await fetchData(`stock(id: "${ticker}") { chart(range: ${range}) { points { last } } }`);
  return chart.points.map(({ last }) => last);
}

test('serves the quarters of the filed periods', async () => {
  const { quarters } = await fetchHistory('COMI', 'quarters(since: "2026-01-01") { end basis netProfit }');
  expect(quarters).toEqual([
    { end: '2026-03-31', basis: 'consolidated', netProfit: 120e6 },
    { end: '2026-06-30', basis: 'consolidated', netProfit: 150e6 },
  ]);
});

test('serves a dividend as filed and per share of today', async () => {
  const { dividends } = await fetchHistory('COMI', 'dividends { cutOffDate perShare adjustedPerShare }');
  expect(dividends).toEqual([{ cutOffDate: '2026-04-06', perShare: 3, adjustedPerShare: 2 }]);
});

test("gives an issuer's other share line the same results", async () => {
  expect(await fetchHistory('FAITA', 'latestStatement { netProfit }')).toEqual({
    latestStatement: { netProfit: 90e6 },
  });
});

test("ranks the sector's reporters, each issuer once, with their median", async () => {
  const { sectorResults } = await fetchHistory(
    'COMI',
    'sectorResults { medianChangePercent reporters { changePercent } }',
  );
  expect(sectorResults).toEqual({
    medianChangePercent: 20,
    reporters: [{ changePercent: 50 }, { changePercent: 20 }, { changePercent: -10 }],
  });
});

test('adjusts the prices before a bonus issue', async () => {
  expect(await fetchPrices('COMI', 'month')).toEqual([60, 63]);
});

test('charts five years', async () => {
  expect((await fetchPrices('COMI', 'five_years'))[0]).toBe(30);
});

test('does not adjust closes that their source adjusted', async () => {
  expect(await fetchPrices('ADIB', 'month')).toEqual([20, 21]);
});

test.each(['COMI', 'ADIB'])("leaves a bonus issue out of the day's change of %s", async (ticker) => {
  expect(await fetchData(`company(id: "${ticker}") { quote { changePct } }`)).toEqual({
    quote: { changePct: 5 },
  });
});

test('explains results by the quarter alone, although both filings arrived together', async () => {
  const { latestStatement } = await fetchHistory('COMI', 'latestStatement { eventId }');
  expect(await fetchData(`event(id: "${latestStatement.eventId}") { whyEn }`)).toEqual({
    whyEn: 'The quarter to June alone made a net profit of EGP 150 million.',
  });
});

test('rewords an explanation when the earlier filing arrives later', async () => {
  await server.ingestRecords({ items: [createResultsFiling('SWDY', '2026-06-30', 6, 80e6, 70e6)] });
  await server.ingestRecords({ items: [createResultsFiling('SWDY', '2026-03-31', 3, 30e6, 25e6)] });
  const { latestStatement } = await fetchHistory('SWDY', 'latestStatement { eventId }');
  const { whyEn } = await fetchData(`event(id: "${latestStatement.eventId}") { whyEn }`);
  expect(whyEn).toContain('alone made a net profit of EGP 50 million');
});

test("gives a payment's calendar entry its terms", async () => {
  const entries = await fetchData(
    'calendarEntries(from: "2026-04-09", to: "2026-04-09") { terms { perShare currency } }',
  );
  expect(entries).toEqual([{ terms: { perShare: 3, currency: 'EGP' } }]);
});

test('the audit lists a price jump only when no capital change explains it', async () => {
  const { stdout } = await runAdmin(['audit-history', '2026Q1', '2026Q2'], {
    DATABASE_URL: server.runtime.config.databaseUrl,
  });
  expect(stdout).toContain('ETEL 40 on 2026-08-10, 20 on 2026-08-11');
  expect(stdout).not.toContain('COMI 90 on');
});

test('drops the figures of an event that is hidden after the history was cached', async () => {
  const { latestStatement } = await fetchHistory('ETEL', 'latestStatement { eventId }');
  await runEventTransaction(server.db, (transaction) =>
    refreshEvents(transaction, server.runtime, [latestStatement.eventId], { isHidden: true }),
  );
  expect(await fetchHistory('ETEL', 'quarters { end }')).toEqual({ quarters: [] });
});

test('adjusts a cached dividend once the ex-date of a bonus issue arrives', async () => {
  server.setTime('2026-08-10T16:00:00+03:00');
  expect(await fetchHistory('COMI', 'dividends { adjustedPerShare }')).toEqual({
    dividends: [{ adjustedPerShare: 3 }],
  });
  server.setTime('2026-08-11T16:00:00+03:00');
  expect(await fetchHistory('COMI', 'dividends { adjustedPerShare }')).toEqual({
    dividends: [{ adjustedPerShare: 2 }],
  });
});
