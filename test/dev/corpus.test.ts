import { expect, test } from 'vitest';
import { createBaseline, findRegressions } from '../../dev/commands/corpus/report';
import { selectHeldOutIds } from '../../dev/commands/corpus/split';

// The first byte of each key's SHA-256, modulo 3, is 2 for the held-out keys only.
const HELD_OUT_TICKER = 'BBBB';
const TUNING_TICKER = 'AAAA';
const HELD_OUT_DAY = '2026-03-10';

const RECORDS = ['1', '2'].map((sourceId) => ({ sourceId, publishedAt: `${HELD_OUT_DAY}T18:00:00+03:00` }));

function createScores(rightCount) {
  return { all: { 'merges right': { right: rightCount, of: 3 } }, tuning: {}, heldOut: {} };
}

test("an event is held out whole, by its first record's first ticker", () => {
  const labels = [
    { id: '2', symbols: TUNING_TICKER, event: 'merger' },
    { id: '1', symbols: `${HELD_OUT_TICKER},${TUNING_TICKER}`, event: 'merger' },
  ];
  expect(selectHeldOutIds(labels, RECORDS)).toEqual(new Set(['1', '2']));
});

test('only an item without a ticker is split by its day', () => {
  const labels = [
    { id: '1', symbols: '', event: '' },
    { id: '2', symbols: TUNING_TICKER, event: '' },
  ];
  expect(selectHeldOutIds(labels, RECORDS)).toEqual(new Set(['1']));
});

test('a score equal to its baseline passes', () => {
  expect(findRegressions(createScores(2), createBaseline(createScores(2)))).toEqual([]);
});

test('a score below its baseline is a regression', () => {
  expect(findRegressions(createScores(1), createBaseline(createScores(2)))).toEqual([
    'merges right (all): 33.3% is below the baseline of 66.7%',
  ]);
});
