import { getMonthEnd } from '@egx/rules/months';
import { findNextResults, findTrailingProfit } from '@egx/server/history/latest-results';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createResultsStatement, deriveFromStatements } from '../../support/history';

/** The filings of the fiscal year after `previousEnd`. A null profit is a missing filing. */
function createYear(previousEnd, cumulativeProfits, comparatives = [], facts = {}) {
  return cumulativeProfits.flatMap((netProfit, index) => {
    const monthCount = 3 * (index + 1);
    const end = getMonthEnd(previousEnd, monthCount);
    return netProfit === null
      ? []
      : createResultsStatement(end, monthCount, netProfit, { priorNetProfit: comparatives[index], ...facts });
  });
}

function deriveFromYears(...years) {
  return deriveFromStatements(years.flat());
}

function deriveProfitsByMonth(...years) {
  return Object.fromEntries(
    deriveFromYears(...years).quarters.map(({ end, netProfit }) => [end.slice(0, 7), netProfit]),
  );
}

const YEAR_2024 = createYear('2023-12-31', [100_000, 250_000, 450_000, 700_000]);

test('numbers the quarters of a July year from its start', () => {
  expect(deriveFromYears(createYear('2024-06-30', [10, 25])).quarters).toMatchObject([
    { end: '2024-09-30', number: 1, netProfit: 10 },
    { end: '2024-12-31', number: 2, netProfit: 15 },
  ]);
});

test('leaves both quarters around a missing filing as gaps', () => {
  expect(deriveProfitsByMonth(createYear('2024-12-31', [10, null, 45, 70]))).toEqual({
    '2025-03': 10,
    '2025-12': 25,
  });
});

test.each([
  ['basis', { basis: 'standalone' }],
  ['currency', { currency: 'USD' }],
  ['fiscal year', { period: { end: '2025-06-30', monthCount: 12 } }],
])('does not subtract a statement of another %s', (_name, facts) => {
  const statements = [
    createResultsStatement('2025-03-31', 3, 10),
    createResultsStatement('2025-06-30', 6, 25, facts),
  ];
  expect(deriveProfitsByMonth(statements)).toEqual({ '2025-03': 10 });
});

test('joins unlabelled and standalone statements of a company that does not consolidate', () => {
  const statements = [
    createResultsStatement('2025-03-31', 3, 10, { basis: undefined }),
    createResultsStatement('2025-06-30', 6, 25, { basis: 'standalone' }),
  ];
  expect(deriveProfitsByMonth(statements)).toEqual({ '2025-03': 10, '2025-06': 15 });
});

test('takes the figure of a period that was filed again', () => {
  const statements = [
    createResultsStatement('2025-03-31', 3, 10),
    createResultsStatement('2025-03-31', 3, 12, { filedOn: '2025-05-04' }),
  ];
  expect(deriveProfitsByMonth(statements)).toEqual({ '2025-03': 12 });
});

describe("the next year's comparatives", () => {
  const incompleteYear = createYear('2023-12-31', [100, null, 450]);

  test('fill a missing period', () => {
    const nextYear = createYear('2024-12-31', [110, 270, 480], [100, 250, 450]);
    expect(deriveProfitsByMonth(incompleteYear, nextYear)).toMatchObject({ '2024-06': 150, '2024-09': 200 });
  });

  test('fill nothing in a year that they restate', () => {
    const nextYear = createYear('2024-12-31', [110, 270, 480], [90, 230, 420]);
    expect(deriveProfitsByMonth(incompleteYear, nextYear)).toEqual({
      '2024-03': 100,
      '2025-03': 110,
      '2025-06': 160,
      '2025-09': 210,
    });
  });

  test.each([-100, 1003])('turn a figure of 100 into a gap when they give %d', (comparative) => {
    const years = [createYear('2023-12-31', [100]), createYear('2024-12-31', [110], [comparative])];
    expect(deriveProfitsByMonth(...years)).toEqual({ '2025-03': 110 });
  });
});

describe('a filing that omits "in thousands"', () => {
  test('is rescaled when its comparative proves the unit', () => {
    const year = createYear('2024-12-31', [110_000, 270, 480_000], [100_000, 250, 450_000]);
    expect(deriveProfitsByMonth(YEAR_2024, year)).toMatchObject({ '2025-06': 160_000, '2025-09': 210_000 });
  });

  test('is a gap when nothing proves the unit', () => {
    const year = createYear('2024-12-31', [110_000, 270, 480_000], [100_000, 231, 450_000]);
    expect(deriveFromYears(YEAR_2024, year).quarters.at(-1).end).toBe('2025-03-31');
  });
});

test('recognises one quarter that was filed under the dates of the half', () => {
  const year = createYear('2024-12-31', [110_000, 160_000, 480_000], [100_000, 150_000, 450_000]);
  expect(deriveProfitsByMonth(YEAR_2024, year)).toMatchObject({ '2025-06': 160_000, '2025-09': 210_000 });
});

test("sums the last four quarters to twelve months' profit", () => {
  const history = deriveFromYears(YEAR_2024, createYear('2024-12-31', [110_000]));
  expect(findTrailingProfit(history)).toMatchObject({ end: '2025-03-31', netProfit: 710_000 });
});

test("has no twelve months' profit without last year's total", () => {
  const years = [createYear('2023-12-31', [100, 250, 450]), createYear('2024-12-31', [110])];
  expect(findTrailingProfit(deriveFromYears(...years))).toBeNull();
});

test('finds when the next period was reported last year', () => {
  expect(findNextResults(deriveFromYears(YEAR_2024))).toMatchObject({
    end: '2025-03-31',
    monthCount: 3,
    lastYear: { filedOn: '2024-04-30' },
  });
});

test('derives only true quarters, whichever filings are missing', () => {
  const quarter = fc.record({ profit: fc.integer({ min: 500, max: 5000 }), isFiled: fc.boolean() });
  fc.assert(
    fc.property(
      fc.array(quarter, { minLength: 4, maxLength: 4 }),
      fc.constantFrom('2023-12-31', '2024-06-30'),
      (year, previousEnd) => {
        const profits = year.map(({ profit }) => profit);
        const filedProfits = year.map(({ isFiled }, index) =>
          isFiled ? sum(profits.slice(0, index + 1)) : null,
        );
        const expected = year.flatMap(({ profit, isFiled }, index) =>
          isFiled && (year[index - 1]?.isFiled ?? true) ? { number: index + 1, netProfit: profit } : [],
        );
        expect(deriveFromYears(createYear(previousEnd, filedProfits)).quarters).toMatchObject(expected);
      },
    ),
    { seed: 17 },
  );
});
