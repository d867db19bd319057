import { getMarketDay } from '@egx/rules/market-time';
import { expect, test } from 'vitest';

test.each([
  ['winter', '2026-01-14T21:30:00Z', '2026-01-14'],
  ['summer', '2026-07-14T21:30:00Z', '2026-07-15'],
])('getMarketDay applies the %s offset of Cairo', (_season, instant, expected) => {
  expect(getMarketDay(new Date(instant))).toBe(expected);
});
