import { parseShareCount } from '@egx/rules/share-count';
import { createTypedNumberSchema } from '@egx/rules/typed-input';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['500', 500],
  ['٥٠٠', 500],
  ['۱۲۰۰', 1200],
  ['\u200f 1 500 ', 1500],
  ['١،٥٠٠', 1500],
  ['1.500.000', 1_500_000],
  ['١٫٥٠٠٫٠٠٠', 1_500_000],
  ["1'500", 1500],
  ['', 0],
])('parses %j', (text, expected) => {
  expect(parseShareCount(text)).toBe(expected);
});

test.each(['1.5', '1.500', '1,500.000', '1.50.000', '١٫٥', '1,5', '-3', '1e3', 'ten', '10000000000'])(
  'rejects %j',
  (text) => {
    expect(parseShareCount(text)).toBeNull();
  },
);

test('parses any count of a million or more with points as separators', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1_000_000 }), (count) => {
      expect(parseShareCount(count.toLocaleString('de-DE'))).toBe(count);
    }),
    { seed: 4 },
  );
});

test('parses any count as Intl formats it', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('en-US', 'ar-EG'), (count, locale) => {
      expect(parseShareCount(count.toLocaleString(locale))).toBe(count);
    }),
    { seed: 4 },
  );
});

test.each(['1.500.000', '1,500,000'])("an editor's number field also accepts %j", (text) => {
  expect(createTypedNumberSchema('invalid').validateSync(text)).toBe(1_500_000);
});
