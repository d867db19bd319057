import {
  formatAmount,
  formatCount,
  formatMoney,
  formatNumber,
  formatPrice,
  formatSignedPercent,
} from '@egx/rules/format';
import { formatDate, formatMarketTime, formatTime } from '@egx/rules/format-date';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('formatCount', () => {
  it.each([
    [1, 'nominative', 'سهم واحد'],
    [1, 'accusative', 'سهمًا واحدًا'],
    [2, 'nominative', 'سهمان'],
    [2, 'genitive', 'سهمين'],
    [10, 'nominative', '10 أسهم'],
    [11, 'nominative', '11 سهمًا'],
    [500, 'nominative', '500 سهم'],
    [1105, 'nominative', '1,105 أسهم'],
    [0.25, 'nominative', '0.25 سهم'],
  ])('inflects %d shares in the %s', (count, grammaticalCase, expected) => {
    expect(formatCount(count, 'share', 'ar', grammaticalCase)).toBe(expected);
  });

  it('uses the English singular for one only', () => {
    expect([1, 2].map((count) => formatCount(count, 'share', 'en'))).toEqual(['1 share', '2 shares']);
  });
});

describe('formatMoney', () => {
  it.each([
    [1.8999999998, 'EGP', '1.90 جنيه', 'EGP 1.90'],
    [48, 'EGP', '48 جنيهًا', 'EGP 48'],
    [0.0045, 'USD', '0.0045 دولار', 'USD 0.0045'],
    [7, 'CHF', '7 CHF', 'CHF 7'],
  ])('formats %d %s', (amount, currency, expectedArabic, expectedEnglish) => {
    expect(formatMoney(amount, currency, 'ar')).toBe(expectedArabic);
    expect(formatMoney(amount, currency, 'en')).toBe(expectedEnglish);
  });
});

describe('formatAmount', () => {
  it.each([
    [4_200_000_000, '4.2 مليار جنيه', 'EGP 4.2 billion'],
    [5_000_400, '5 ملايين جنيه', 'EGP 5 million'],
    [999_999_999, 'مليار جنيه', 'EGP 1 billion'],
    [2_000_000_000, 'ملياري جنيه', 'EGP 2 billion'],
    [146_884, '146,884 جنيهًا', 'EGP 146,884'],
  ])('formats %d', (amount, expectedArabic, expectedEnglish) => {
    expect(formatAmount(amount, 'EGP', 'ar')).toBe(expectedArabic);
    expect(formatAmount(amount, 'EGP', 'en')).toBe(expectedEnglish);
  });

  it('stays within half a percent of the amount', () => {
    const factors = { million: 1e6, billion: 1e9, trillion: 1e12 };
    const property = fc.property(fc.double({ min: 0, max: 14, noNaN: true }), (exponent) => {
      const amount = Math.round(10 ** exponent);
      const [, digits, scale] = formatAmount(amount, 'EGP', 'en').split(' ');
      const displayedAmount = Number(digits.replaceAll(',', '')) * (factors[scale] ?? 1);
      expect(Math.abs(displayedAmount - amount)).toBeLessThanOrEqual(amount * 0.005);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('formatPrice', () => {
  it('has three decimals below 2', () => {
    expect(formatPrice(1.84, 'EGP', 'en')).toBe('EGP 1.840');
  });

  it('has two decimals from 2', () => {
    expect(formatPrice(2, 'EGP', 'ar')).toBe('2.00 ج.م');
  });
});

describe('signed numbers', () => {
  it.each([
    [1.2, '+1.20%'],
    [-0.86, '−0.86%'],
    [-0.001, '0.00%'],
  ])('isolates the percentage %d with its sign', (percent, expected) => {
    expect(formatSignedPercent(percent)).toBe(`\u2066${expected}\u2069`);
  });

  it('isolates a negative number', () => {
    expect(formatNumber(-1200)).toBe('\u2066−1,200\u2069');
  });
});

describe('dates and times', () => {
  it('formats a date with Western digits in Arabic', () => {
    expect(formatDate('2027-01-19', 'ar', { hasWeekday: true, hasYear: true })).toBe(
      'الثلاثاء 19 يناير 2027',
    );
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['15:30', '3:30 PM'],
  ])('formats %s on the 12-hour clock', (time, expected) => {
    expect(formatTime(time, 'en')).toBe(expected);
  });

  it('follows Cairo summer time', () => {
    expect(formatMarketTime(new Date('2026-08-13T07:35:00Z'), 'ar')).toBe('10:35 ص');
  });
});
