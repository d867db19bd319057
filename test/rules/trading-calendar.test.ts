import { DAY_MS, HOUR_MS } from '@egx/rules/durations';
import {
  createTradingCalendar,
  getNextTradingDay,
  getOpenDurationMs,
  isMarketOpen,
  isTradingDay,
} from '@egx/rules/trading-calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const CALENDAR = createTradingCalendar([
  { day: '2026-07-23', earlyCloseTime: null },
  { day: '2026-03-01', earlyCloseTime: '13:30' },
]);

test.each([
  ['a Sunday', '2026-07-19', true],
  ['a Friday', '2026-07-17', false],
  ['a Saturday', '2026-07-18', false],
  ['a holiday', '2026-07-23', false],
  ['a day with an early close', '2026-03-01', true],
])('isTradingDay on %s', (_name, day, expected) => {
  expect(isTradingDay(day, CALENDAR)).toBe(expected);
});

test('the next trading day skips a holiday and the weekend', () => {
  expect(getNextTradingDay('2026-07-22', CALENDAR)).toBe('2026-07-26');
});

test.each([
  ['before the open in summer', '2026-07-19T09:59:59+03:00', false],
  ['at the open in summer', '2026-07-19T10:00:00+03:00', true],
  ['before the close in winter', '2026-12-06T14:29:59+02:00', true],
  ['at the close in winter', '2026-12-06T14:30:00+02:00', false],
  ['before an early close', '2026-03-01T13:29:00+02:00', true],
  ['at an early close', '2026-03-01T13:30:00+02:00', false],
  ['on a holiday', '2026-07-23T12:00:00+03:00', false],
])('isMarketOpen %s', (_name, time, expected) => {
  expect(isMarketOpen(new Date(time), CALENDAR)).toBe(expected);
});

test('the open duration excludes nights, holidays and weekends', () => {
  const start = new Date('2026-07-22T13:30:00+03:00');
  const end = new Date('2026-07-26T11:00:00+03:00');
  expect(getOpenDurationMs(start, end, CALENDAR)).toBe(2 * HOUR_MS);
});

test('the open durations of two adjacent periods add up', () => {
  const offsetMs = fc.integer({ min: 0, max: 10 * DAY_MS });
  // The periods cross the start of summer time.
  const start = new Date('2026-04-20T00:00:00Z');
  fc.assert(
    fc.property(offsetMs, offsetMs, (firstMs, secondMs) => {
      const middle = new Date(start.getTime() + firstMs);
      const end = new Date(middle.getTime() + secondMs);
      expect(getOpenDurationMs(start, middle, CALENDAR) + getOpenDurationMs(middle, end, CALENDAR)).toBe(
        getOpenDurationMs(start, end, CALENDAR),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
