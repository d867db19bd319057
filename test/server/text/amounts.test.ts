import { findAmounts } from '@egx/server/text/amounts';
import { splitSentences } from '@egx/server/text/sentences';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function listAmounts(text) {
  return splitSentences(text)
    .flatMap(findAmounts)
    .map(({ value, currency }) => [value, currency]);
}

test.each([
  ['EGP 16.000', 16, 'EGP'],
  ['EGP .75', 0.75, 'EGP'],
  ['1.500 LE', 1.5, 'EGP'],
  ['L.E. 2.25', 2.25, 'EGP'],
  ['1.8999999998 جم', 1.9, 'EGP'],
  ['3.4 ج.م. للسهم', 3.4, 'EGP'],
  ['US $ 0.300', 0.3, 'USD'],
  ['0.07$', 0.07, 'USD'],
  ['15 قرش', 0.15, 'EGP'],
  ['خمسين قرشًا', 0.5, 'EGP'],
  ['35 piasters', 0.35, 'EGP'],
  ['500.000.000 جنيه', 5e8, 'EGP'],
  ['7,412.6 مليون جنيه', 7_412_600_000, 'EGP'],
  ['٤٣٫٧ مليار جنيه', 43.7e9, 'EGP'],
  ['12,4 مليار جنيه', 12.4e9, 'EGP'],
  ['112،4 مليار جنيه', 112.4e9, 'EGP'],
  ['22.6 مليار', 22.6e9, 'EGP'],
  ['EGP22.58bn', 22.58e9, 'EGP'],
  ['$41m', 41e6, 'USD'],
  ['€3.5 million', 3.5e6, 'EUR'],
  ['9 ملايين جنيه إسترليني', 9e6, 'GBP'],
  ['بمليار جنيه', 1e9, 'EGP'],
  ['مليارا جنيه', 2e9, 'EGP'],
  ['ملياري دولار', 2e9, 'USD'],
  ['نصف مليار جنيه', 5e8, 'EGP'],
  ['جنيهين للسهم', 2, 'EGP'],
  ['جنيه واحد', 1, 'EGP'],
  ['جنيه ونصف', 1.5, 'EGP'],
  ['3 جنيهات و25 قرشًا', 3.25, 'EGP'],
  ['مليار و200 مليون جنيه', 1.2e9, 'EGP'],
  ['خمسة وعشرين مليون جنيه', 25e6, 'EGP'],
  ['خمسة عشر قرشًا', 0.15, 'EGP'],
  ['جنيهين وخمسين قرشًا', 2.5, 'EGP'],
  ['جنيه وخمسة وعشرين قرشًا', 1.25, 'EGP'],
  ['واحد دولار أمريكي وخمسة سنتات', 1.05, 'USD'],
  ['مليار وخمسمائة مليون جنيه', 1.5e9, 'EGP'],
  ['one pound and twenty-five piastres', 1.25, 'EGP'],
  ['two and a half pounds', 2.5, 'EGP'],
  ['two pounds and a half', 2.5, 'EGP'],
  ['مليار ونصف المليار جنيه', 1.5e9, 'EGP'],
  ['جنيه و125 مليمًا', 1.125, 'EGP'],
  ['in 2026 EGP 3bn', 3e9, 'EGP'],
])('reads %s', (text, value, currency) => {
  expect(listAmounts(text)).toEqual([[value, currency]]);
});

test.each([
  ['a count of shares', '4.2 مليون سهم'],
  ['nine months', 'in 9M 2026'],
  ['an unstated number', 'بمليارات الدولارات'],
  ['the currency as a subject', 'سعر الجنيه والدولار'],
  ['words that multiply', 'two hundred and fifty million pounds'],
  ['a fraction in several words', 'ثلاثة أرباع جنيه للسهم'],
  ['a range in words', 'بين خمسة وعشرة ملايين جنيه'],
  ['a "one" that may belong to either part', 'جنيه واحد وخمسون قرشًا'],
  ['a comma that may be a decimal point', '3,125 مليار جنيه'],
  ['a figure cut off before its scale', 'dividends of EGP 500…'],
  ['a malformed number', '1,23,4 مليون جنيه'],
])('finds no amount in %s', (_, text) => {
  expect(listAmounts(text)).toEqual([]);
});

test('does not add the issue fee to the price before it', () => {
  expect(listAmounts('5 جنيهات وخمسة قروش مصاريف إصدار')).toEqual([
    [5, 'EGP'],
    [0.05, 'EGP'],
  ]);
});

test('reads an integer in the digits and grouping of any locale', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1e6, max: 1e12 }),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      (value, locale) => {
        expect(listAmounts(`${value.toLocaleString(locale)} جنيه`)).toEqual([[value, 'EGP']]);
      },
    ),
    { seed: 1 },
  );
});

test('applies a scale without floating-point error', () => {
  const formats = fc.constantFrom(
    ['# ألف جنيه', 1e3],
    ['EGP #m', 1e6],
    ['# مليار جنيه', 1e9],
    ['LE # billion', 1e9],
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), formats, (hundredths, [format, scale]) => {
      const text = format.replace('#', (hundredths / 100).toFixed(2));
      expect(listAmounts(text)).toEqual([[hundredths * (scale / 100), 'EGP']]);
    }),
    { seed: 1 },
  );
});
