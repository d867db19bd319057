import { afterEach, beforeEach, expect, test } from 'vitest';
import { createIndexData, startExchangeServer } from '../../support/exchange-server';
import { createTestFeeds, fetchBatch } from '../../support/polling';

let exchange;
let indexFeed;
let historyFeed;
beforeEach(async () => {
  exchange = await startExchangeServer();
  [, indexFeed, historyFeed] = createTestFeeds({ type: 'egx-quotes', url: exchange.url });
});
afterEach(() => exchange.stop());

function setPoints(...times) {
  exchange.indices.CASE30 = createIndexData({
    dailyIndex: times.map((cDay) => ({ cDay, indexValue: 40_200 })),
  });
}

function setSummaries(risingCount, fallingCount) {
  exchange.summaries = [
    { identifier: 'Listed', totalValue: 9e9 },
    { identifier: 'Main Market', totalValue: 5e9 },
    { identifier: 'Gainers', totalNumberOfCompanies: risingCount },
    { identifier: 'Decliners', totalNumberOfCompanies: fallingCount },
    { identifier: 'Unchanged', totalNumberOfCompanies: 9 },
  ];
}

test('measures each point from the previous close', async () => {
  setPoints('2026-08-16T10:05:00');
  expect((await fetchBatch(indexFeed, '2026-08-16T11:00:00+03:00')).indexQuotes).toEqual([
    { indexCode: 'EGX30', last: 40_200, changePct: expect.closeTo(0.5), asOf: '2026-08-16T07:05:00.000Z' },
  ]);
});

test.each([
  [
    'dates the points by their session after midnight',
    '2026-08-17T14:30:00',
    '2026-08-17T00:25',
    ['2026-08-16T11:30:00.000Z'],
  ],
  ['omits the repeats after the close', '2026-08-16T14:35:00', '2026-08-16T15:00', []],
  ['omits a whole session of points before the open', '2026-08-16T14:30:00', '2026-08-16T09:30', []],
])('%s', async (_behavior, pointTime, pollTime, expected) => {
  setPoints(pointTime);
  const { indexQuotes } = await fetchBatch(indexFeed, `${pollTime}:00+03:00`);
  expect(indexQuotes.map(({ asOf }) => asOf)).toEqual(expected);
});

test('reads the breadth and the turnover of shares, dated by the poll', async () => {
  setSummaries(120, 80);
  expect((await fetchBatch(indexFeed, '2026-08-16T08:00:00Z')).summaries).toEqual([
    {
      risingCount: 120,
      fallingCount: 80,
      unchangedCount: 9,
      turnoverEgp: 5e9,
      asOf: '2026-08-16T08:00:00.000Z',
    },
  ]);
});

test('keeps a summary in its session when it is polled on a later day', async () => {
  setSummaries(120, 80);
  expect((await fetchBatch(indexFeed, '2026-08-17T05:00:00Z')).summaries).toMatchObject([
    { asOf: '2026-08-16T20:59:59.999Z' },
  ]);
});

test('omits the empty summary before the open', async () => {
  setSummaries(0, 0);
  expect((await fetchBatch(indexFeed, '2026-08-16T06:00:00Z')).summaries).toEqual([]);
});

test('rejects a reply without a session', async () => {
  exchange.indices.CASE30 = createIndexData({ liveIndex: null });
  await expect(fetchBatch(indexFeed, '2026-08-16T08:00:00Z')).rejects.toThrow('liveIndex.indexDay');
});

test('returns each past close once', async () => {
  const intervalIndex = ['13', '16'].map((day) => ({
    indexDay: `2026-08-${day}T00:00:00`,
    indexClose: 9000,
    changePer: 2,
  }));
  exchange.indices.EGX70_EWI = createIndexData({ intervalIndex });
  const { indexQuotes, checkpoint } = await fetchBatch(historyFeed, '2026-08-16T08:00:00Z');
  expect(indexQuotes).toEqual([
    { indexCode: 'EGX70', last: 9000, changePct: 2, asOf: '2026-08-13T11:30:00.000Z' },
  ]);
  expect((await fetchBatch(historyFeed, '2026-08-16T20:00:00Z', checkpoint)).indexQuotes).toEqual([]);
});
