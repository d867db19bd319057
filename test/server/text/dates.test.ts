import { findDates } from '@egx/server/text/dates';
import { parseSentence } from '@egx/server/text/sentences';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

function listDates(text) {
  return findDates(parseSentence(text), '2027-01-10').map(({ date }) => date);
}

test('reads any day in each written form', () => {
  const formats = fc.constantFrom(
    'dd/MM/yyyy',
    'd-M-yyyy',
    'd.M.yyyy',
    'd/M/yy',
    'yyyy/MM/dd',
    'd MMMM yyyy',
    'MMMM d, yyyy',
  );
  fc.assert(
    fc.property(fc.nat(4000), formats, fc.constantFrom('en-US', 'ar-EG'), (days, format, locale) => {
      const day = DateTime.utc(2020).plus({ days });
      expect(listDates(day.toFormat(format, { locale }))).toEqual([day.toISODate()]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('reads month first when day first is no date', () => {
  expect(listDates('01/24/2027')).toEqual(['2027-01-24']);
});

test.each([
  ['24 يناير الجاري', '2027-01-24'],
  ['28 ديسمبر', '2026-12-28'],
  ['the 3rd of March', '2027-03-03'],
])('dates %s near the publication day', (text, expected) => {
  expect(listDates(text)).toEqual([expected]);
});

test.each(['31/02/2027', '14/13/2027', '30 فبراير 2027', '24 أبريل الجاري'])(
  'keeps %s as a mention without a date',
  (text) => {
    expect(listDates(text)).toEqual([undefined]);
  },
);

test.each(['2026/2027', 'ديسمبر 2026', '500.000.000', 'Q1-25/26'])('finds no date in %s', (text) => {
  expect(listDates(text)).toEqual([]);
});
