import { compareProfit, getChangeFractionDigits, getMonthCount } from '@egx/rules/results';
import { describe, expect, it } from 'vitest';

describe('compareProfit', () => {
  it.each([
    [120, 100, { kind: 'profit_rose', percent: 20 }],
    [75, 100, { kind: 'profit_fell', percent: 25 }],
    [-150, -100, { kind: 'loss_widened', percent: 50 }],
    [-40, -100, { kind: 'loss_narrowed', percent: 60 }],
    [5, -100, { kind: 'turned_to_profit' }],
    [-5, 100, { kind: 'turned_to_loss' }],
    [100, 100, { kind: 'unchanged' }],
    [100, 0, null],
    [100, null, null],
  ])('compares %d with a prior of %s', (netProfit, priorNetProfit, expected) => {
    expect(compareProfit({ netProfit, priorNetProfit })).toEqual(expected);
  });

  it('returns null when the periods differ in length', () => {
    const periods = { period: { monthCount: 6 }, priorPeriod: { start: '2025-04-01', end: '2025-12-31' } };
    expect(compareProfit({ netProfit: 5, priorNetProfit: -100, ...periods })).toBeNull();
  });
});

describe('getMonthCount', () => {
  it('counts a fiscal year that starts in July', () => {
    expect(getMonthCount({ start: '2025-07-01', end: '2026-06-30' })).toBe(12);
  });

  it('returns null for a period that ends before it starts', () => {
    expect(getMonthCount({ start: '2026-07-01', end: '2026-03-31' })).toBeNull();
  });
});

describe('getChangeFractionDigits', () => {
  it.each([
    [19.8, 1],
    [34.5, 0],
    [99.6, 1],
    [103.1, 0],
  ])('shows a change of %d percent with %i decimals', (percent, expectedDigits) => {
    expect(getChangeFractionDigits(percent)).toBe(expectedDigits);
  });
});
