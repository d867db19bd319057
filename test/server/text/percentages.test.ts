import { findPercentages } from '@egx/server/text/percentages';
import { parseSentence } from '@egx/server/text/sentences';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function listPercentages(text) {
  return findPercentages(parseSentence(text)).map(({ value }) => value);
}

test('reads a percentage in each spelling and in both sets of digits', () => {
  const formats = fc.constantFrom(
    '#%',
    '# %',
    '٪#',
    '#٪',
    '# بالمئة',
    '# في المائة',
    '# percent',
    '# per cent',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      formats,
      fc.constantFrom('en-US', 'ar-EG'),
      (tenths, format, locale) => {
        const value = tenths / 10;
        expect(listPercentages(format.replace('#', value.toLocaleString(locale)))).toEqual([value]);
      },
    ),
    { seed: 1 },
  );
});

test('gives a sign between two numbers to the one that it touches', () => {
  expect(listPercentages('في 2026 %18 ثم 7% 2027')).toEqual([18, 7]);
});
