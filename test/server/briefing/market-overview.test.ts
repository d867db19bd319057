import { loadMarketOverview } from '@egx/server/briefing/market-overview';
import { loadNextRateMeeting, loadPolicyRate } from '@egx/server/briefing/policy-rate';
import { storeBatch } from '@egx/server/pipeline/intake';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { insertPublishedEvents } from '../../support/published-events';
import { startTestServer } from '../../support/server';
import { createQuote, createUncachedRuntime, NOW } from './support';

let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
  await storeBatch(server.runtime, 'EGX', {
    items: [],
    quotes: [
      createQuote('COMI', 2, { turnoverEgp: 900 }),
      createQuote('ADIB', 4, { turnoverEgp: 100 }),
      createQuote('TMGH', -3, { turnoverEgp: 500 }),
      createQuote('PHDC', 0),
      createQuote('OCDI', -9, { asOf: '2026-06-16T14:30' }),
    ],
    indexQuotes: [
      { indexCode: 'EGX30', last: 40_000, changePct: -1, asOf: '2026-06-16T14:30' },
      { indexCode: 'EGX30', last: 40_200, changePct: 0.5, asOf: '2026-06-17T12:00' },
      { indexCode: 'EGX30', last: 40_400, changePct: 1, asOf: '2026-06-17T14:30' },
    ],
    summaries: [{ risingCount: 150, fallingCount: 50, unchangedCount: 10, asOf: '2026-06-17T14:50' }],
  });
});
beforeEach(() => server.setTime(NOW));
afterAll(() => server.stop());

function loadAt(loadValue, time) {
  server.setTime(time);
  return loadValue(createUncachedRuntime(server));
}

async function queryMarket(selection) {
  return (await server.executeQuery(`{ market { ${selection} } }`)).data.market;
}

test.each([
  ['largestRises', ['ADIB.CA', 'COMI.CA']],
  ['largestFalls', ['TMGH.CA']],
  ['mostTraded', ['COMI.CA', 'TMGH.CA', 'ADIB.CA']],
])('%s ranks the shares of the latest session', async (field, expected) => {
  const { moves } = await queryMarket(`moves: ${field} { company { symbol } }`);
  expect(moves.map(({ company }) => company.symbol)).toEqual(expected);
});

test('a sector moves by the median of its traded shares', async () => {
  expect((await queryMarket('sectors { nameEn changePct }')).sectors).toEqual([
    { nameEn: 'Banks', changePct: 3 },
    { nameEn: 'Real Estate', changePct: -1.5 },
  ]);
});

test.each([
  ['day', [40_200, 40_400]],
  ['month', [40_000, 40_400]],
])('an index has a %s chart', async (range, expected) => {
  const { indices } = await queryMarket(`indices { points(range: ${range}) { last } }`);
  expect(indices[0].points.map(({ last }) => last)).toEqual(expected);
});

test('an index quote is withheld for 15 minutes', async () => {
  expect((await loadAt(loadMarketOverview, '2026-06-17T14:44:00+03:00')).indices).toMatchObject([
    { last: 40_200 },
  ]);
});

test("shares are counted from the quotes until the exchange's summary is 15 minutes old", async () => {
  expect((await loadAt(loadMarketOverview, NOW)).summary).toMatchObject({
    risingCount: 2,
    fallingCount: 1,
    unchangedCount: 1,
    turnoverEgp: 1500,
  });
  expect((await loadAt(loadMarketOverview, '2026-06-17T15:05:00+03:00')).summary.risingCount).toBe(150);
});

describe('the central bank', () => {
  function publishDecision(time, facts) {
    server.setTime(time);
    const reading = JSON.stringify({ topic: 'rate', stage: 'declared', companyIds: [], facts });
    return insertPublishedEvents(server, [{ importance: 4, reading }]);
  }

  test.each([
    [NOW, '2026-07-09'],
    ['2025-11-13T12:00:00Z', undefined],
  ])('at %s has the next meeting %s', async (time, expected) => {
    expect(await loadAt(loadNextRateMeeting, time)).toBe(expected);
  });

  test('has the bundled rate of the latest meeting', async () => {
    expect(await loadAt(loadPolicyRate, NOW)).toMatchObject({ depositRatePercent: 19, day: '2026-05-21' });
  });

  test('has no rate once a meeting may have been missed', async () => {
    expect(await loadAt(loadPolicyRate, '2029-01-01T12:00:00Z')).toBeNull();
  });

  test('keeps its rate after a decision that leaves it unchanged', async () => {
    await publishDecision('2027-02-04T18:00:00Z', { decision: 'unchanged' });
    expect(await loadAt(loadPolicyRate, '2027-02-05T12:00:00Z')).toMatchObject({
      depositRatePercent: 20,
      day: '2027-02-04',
    });
  });

  test('has no rate after a cut to an unknown level', async () => {
    await publishDecision('2027-03-25T18:00:00Z', { decision: 'cut' });
    expect(await loadAt(loadPolicyRate, '2027-03-26T12:00:00Z')).toBeNull();
  });
});
