import {
  applyShareChanges,
  computeValuations,
  getPaymentStatus,
  sumIncomeByMonth,
} from '@egx/rules/holdings';
import { expect, test } from 'vitest';

function createPosition(shareCount, last, changePct, { currency = 'EGP', ...overrides } = {}) {
  return {
    shareCount,
    quote: { last, changePct, currency },
    isOutdated: false,
    isInLatestSession: true,
    ...overrides,
  };
}

test('values each currency apart', () => {
  expect(
    computeValuations([createPosition(10, 2, 0, { currency: 'USD' }), createPosition(100, 50, 25)]),
  ).toEqual([
    { currency: 'EGP', total: { value: 5000, change: 1000, changePercent: 25 } },
    { currency: 'USD', total: { value: 20, change: 0, changePercent: 0 } },
  ]);
});

test("leaves an earlier session's change out of the day's change", () => {
  expect(computeValuations([createPosition(100, 50, 25, { isInLatestSession: false })])[0].total.change).toBe(
    0,
  );
});

test('has no total in the currency of an outdated count', () => {
  expect(
    computeValuations([createPosition(100, 50, 0), createPosition(10, 5, 0, { isOutdated: true })])[0].total,
  ).toBeNull();
});

test.each([
  [400, [1.25], 500],
  [300, [1.4999999997], 450],
  [103, [0.2], 20],
  [5, [1.5, 2], 14],
])('%d shares after changes by %j are %d', (shareCount, factors, expected) => {
  expect(
    applyShareChanges(
      shareCount,
      factors.map((factor) => ({ factor })),
    ),
  ).toBe(expected);
});

test('a declared payment without a date is not paid', () => {
  expect(getPaymentStatus({ isProposed: false, paymentDate: null }, '2026-06-18')).toBe('declared');
});

test('sums income by month, with each status apart and empty months filled', () => {
  const incomes = [
    { status: 'proposed', amount: 5, paymentDate: '2026-08-01' },
    { status: 'declared', amount: 7, paymentDate: null },
    { status: 'declared', amount: 30, paymentDate: '2026-06-25' },
    { status: 'paid', amount: 10, paymentDate: '2026-04-03' },
    { status: 'paid', amount: 15, paymentDate: '2026-04-20' },
  ];
  expect(sumIncomeByMonth(incomes, '2026-06-18')).toEqual([
    { status: 'paid', month: '2026-04-01', amount: 25 },
    { status: 'paid', month: '2026-05-01', amount: 0 },
    { status: 'declared', month: '2026-06-01', amount: 30 },
    { status: 'declared', month: null, amount: 7 },
    { status: 'proposed', month: null, amount: 5 },
  ]);
});
