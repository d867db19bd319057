import { formatMarketDateTime } from '@egx/rules/format-date';
import { addDays, toMarketTime } from '@egx/rules/market-time';
import { describe, expect, test } from 'vitest';
import { runWithSystemLocale, SYSTEM_LOCALES } from '../support/system-locale';

const INSTANT = new Date('2027-01-07T07:30:00Z');

describe.for(SYSTEM_LOCALES)('with the system locale %s', (locale) => {
  test('a time has Western digits', () => {
    expect(runWithSystemLocale(locale, () => formatMarketDateTime(INSTANT, 'ar'))).toBe(
      '7 يناير 2027، 9:30 ص بتوقيت القاهرة',
    );
  });

  test('a market time has the Gregorian date', () => {
    expect(runWithSystemLocale(locale, () => toMarketTime(INSTANT).toFormat('yyyy-MM-dd'))).toBe(
      '2027-01-07',
    );
  });

  test('a computed day is an ISO date', () => {
    expect(runWithSystemLocale(locale, () => addDays('2027-01-31', 1))).toBe('2027-02-01');
  });
});
