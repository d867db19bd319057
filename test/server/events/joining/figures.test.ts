import { isEqualWithinRounding, isNearlyEqual } from '@egx/server/events/joining/figures';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const amounts = fc.integer({ min: 1000, max: 2_000_000_000 });

it('equates an amount with any rounding of it to two or more digits', () => {
  fc.assert(
    fc.property(amounts, fc.integer({ min: 2, max: 6 }), (amount, digitCount) =>
      isEqualWithinRounding(amount, Number(amount.toPrecision(digitCount))),
    ),
    { seed: 1 },
  );
});

it('never equates a profit with a loss', () => {
  fc.assert(
    fc.property(amounts, (amount) => !isNearlyEqual(amount, -amount)),
    { seed: 1 },
  );
});

it.each([
  [22.5e9, 22.58e9, true],
  [22.5e9, 22.6e9, true],
  [1.9, 1.8999999998, true],
  [22.1e9, 22.6e9, false],
  [2e9, 2.4e9, false],
  [22.6e6, 22.6e9, false],
  [0, 0.1, false],
])('isNearlyEqual(%d, %d) is %s', (first, second, expected) => {
  expect(isNearlyEqual(first, second)).toBe(expected);
});
