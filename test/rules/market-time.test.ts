import { getMarketDay, toMarketTime } from '@egx/rules/market-time';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

test.each([
  ['winter', '2026-01-14T21:30:00Z', '2026-01-14'],
  ['summer', '2026-07-14T21:30:00Z', '2026-07-15'],
])('getMarketDay applies the %s offset of Cairo', (_season, instant, expected) => {
  expect(getMarketDay(new Date(instant))).toBe(expected);
});

test.each(['2026-04-23T22:00:00Z', '2026-10-29T21:00:00Z'])(
  'the cached offset is exact around the clock change at %s',
  (change) => {
    const property = fc.property(fc.integer({ min: -7_200_000, max: 7_200_000 }), (distanceMs) => {
      const instant = new Date(Date.parse(change) + distanceMs);
      expect(toMarketTime(instant).toISO()).toBe(
        DateTime.fromJSDate(instant, { zone: 'Africa/Cairo' }).toISO(),
      );
    });
    fc.assert(property, { seed: 1 });
  },
);
