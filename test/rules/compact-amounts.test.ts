import { formatCompactAmount, formatPerShare, getChartUnit } from '@egx/rules/format';
import { expect, test } from 'vitest';

test.each([
  [42_240_000_000, 'EGP', 'en', 'EGP 42.2bn'],
  [999_700_000, 'EGP', 'en', 'EGP 1bn'],
  [42_240_000_000, 'EGP', 'ar', '42.2 مليار ج.م'],
  [137_000_000, 'USD', 'ar', '137 مليون دولار'],
  [512, 'EGP', 'en', 'EGP 512'],
])('formats %d %s compactly in %s', (amount, currency, language, expected) => {
  expect(formatCompactAmount(amount, currency, language)).toBe(expected);
});

test("takes a chart's unit from its largest magnitude", () => {
  const { name, formatValue } = getChartUnit([-1_650_000_000, 850_000_000], 'EGP', 'ar');
  expect([name, formatValue(850_000_000)]).toEqual(['بالمليار جنيه', '0.85']);
});

test.each([
  [1.2704, 'EGP 1.27'],
  [0.05714, 'EGP 0.057'],
])('formats %d a share as %s', (amount, expected) => {
  expect(formatPerShare(amount, 'EGP', 'en')).toBe(expected);
});
