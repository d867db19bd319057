import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-17T13:00:00+03:00' });
});
afterAll(() => server.stop());

function createNotice(ticker, dayAndTime, title, body = '') {
  return {
    kind: 'disclosure',
    symbol: `${ticker}.CA`,
    title: `${title} (${ticker}.CA)`,
    body,
    publishedAt: `2026-06-${dayAndTime}:00+03:00`,
  };
}

const createSuspension = (ticker, dayAndTime, body) =>
  createNotice(ticker, dayAndTime, 'Suspension of Trading on', body);
const createResumption = (ticker, dayAndTime, body) =>
  createNotice(ticker, dayAndTime, 'Resume of Trading on', body);

function createQuote(ticker, dayAndTime, last) {
  return { symbol: `${ticker}.CA`, last, changePct: 0, asOf: `2026-06-${dayAndTime}:00+03:00` };
}

async function isSuspendedAfter(records) {
  await server.ingestRecords(records);
  const { data, errors } = await server.executeQuery(
    'query ($id: ID!) { company(id: $id) { tradingState } }',
    {
      id: records.items[0].symbol,
    },
  );
  expect(errors).toBeUndefined();
  return data.company.tradingState === 'suspended';
}

test.each([
  ['an official suspension', [createSuspension('COMI', '17T11:00')], []],
  [
    'a repeat of the price at the suspension',
    [createSuspension('SWDY', '17T11:00')],
    [
      createQuote('SWDY', '17T10:59', 49),
      createQuote('SWDY', '17T11:01', 50),
      createQuote('SWDY', '17T12:00', 50),
    ],
  ],
  [
    'a trade that is not yet 15 minutes old',
    [createSuspension('ETEL', '16T11:00')],
    [createQuote('ETEL', '17T12:50', 50)],
  ],
  [
    'a resumption that takes effect later',
    [
      createSuspension('EAST', '16T11:00'),
      createResumption('EAST', '17T12:00', 'Trading resumes on 21/06/2026.'),
    ],
    [],
  ],
  [
    'a second suspension',
    [
      createSuspension('TMGH', '15T11:00'),
      createResumption('TMGH', '15T12:00'),
      createSuspension('TMGH', '17T11:00'),
    ],
    [],
  ],
])('a share is suspended after %s', async (_name, items, quotes) => {
  expect(await isSuspendedAfter({ items, quotes })).toBe(true);
});

test.each([
  ['a resumption', [createSuspension('FWRY', '17T11:00'), createResumption('FWRY', '17T12:00')], []],
  [
    'a resumption that was filed before the notice of the suspension',
    [
      createResumption('JUFO', '17T11:30'),
      createSuspension('JUFO', '17T11:40', 'EGX decided to suspend trading on 17/06/2026 at 10:15 am.'),
    ],
    [],
  ],
  [
    'a trade at the same price in a later session',
    [createSuspension('ABUK', '16T11:00')],
    [createQuote('ABUK', '16T10:59', 50), createQuote('ABUK', '17T10:30', 50)],
  ],
  [
    'a new price in the same session',
    [createSuspension('HRHO', '17T11:00')],
    [createQuote('HRHO', '17T10:59', 50), createQuote('HRHO', '17T12:00', 51)],
  ],
  [
    'a ten-minute pause',
    [createSuspension('EFIH', '17T12:55', 'EGX decided to suspend trading for 10 minutes.')],
    [],
  ],
  ['a press report', [{ ...createSuspension('ORWE', '17T11:00'), kind: 'news', sourceName: 'Daily' }], []],
])('a share is not suspended after %s', async (_name, items, quotes) => {
  expect(await isSuspendedAfter({ items, quotes })).toBe(false);
});
