import { describeMove, describeMoveContext } from '@egx/rules/large-moves';
import { expect, test } from 'vitest';

const MOVE = {
  day: '2026-06-14',
  changePct: -7,
  isExDividend: false,
  volumeRatio: null,
  sectorChangePct: null,
  indexChangePct: null,
  unfiledUntil: null,
};

test.each([
  [{}, 'Fell 7% on 14 June'],
  [{ isExDividend: true }, 'Fell 7% on 14 June beyond its dividend'],
  [{ unfiledUntil: '2026-06-17T09:00:00Z' }, 'Fell 7% on 14 June, with no filing that day'],
])('words an earlier move with %o', (overrides, expected) => {
  expect(describeMove({ ...MOVE, ...overrides }, 'en', '2026-06-17')).toBe(expected);
});

test.each([
  [3.14, 'التداول 3.1 ضعف المعتاد'],
  [0.6, 'التداول 60% من المعتاد'],
  [null, ''],
])('words a volume ratio of %s in Arabic', (volumeRatio, expected) => {
  expect(describeMoveContext({ ...MOVE, volumeRatio }, 'ar')).toBe(expected);
});
