import { containsAdvice } from '@egx/rules/advice';
import { getMonthEnd } from '@egx/rules/months';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { range, sum } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createCompany, createQuotes } from '../../../support/derived-events';
import { createResultsStatement, createDatedStatement, deriveFromStatements } from '../../../support/history';

/** Explains the last of `statements`. */
function explainLast(statements) {
  const { topic, stage, facts, day } = statements.at(-1);
  const explanation = composeExplanation({
    reading: { topic, stage, facts, companyIds: ['ACME'] },
    standing: 'official',
    companies: [createCompany('ACME')],
    items: [],
    quote: createQuotes({ last: 10 }).get('SNBL'),
    history: deriveFromStatements(statements, day),
  });
  expect(containsAdvice(`${explanation.ar} ${explanation.en}`, 'strict')).toBe(false);
  return explanation;
}

/** Files each quarter from January 2023 cumulatively, in millions. */
function createResults(quarterProfits) {
  return quarterProfits.map((_profit, index) => {
    const yearProfits = quarterProfits.slice(index - (index % 4), index + 1);
    return createResultsStatement(
      getMonthEnd('2023-03-31', 3 * index),
      3 * yearProfits.length,
      sum(yearProfits) * 1e6,
    );
  });
}

function createDividend(cutOffDate, perShare) {
  return createDatedStatement(getMonthEnd(cutOffDate, -1), 'dividend', 'declared', {
    perShare,
    currency: 'EGP',
    cutOffDate,
  });
}

describe('results', () => {
  const risingResults = createResults(range(10, 21));

  test('get the quarter alone, the run and the record', () => {
    expect(explainLast(risingResults)).toEqual({
      ar: 'سجّل الربع المنتهي في سبتمبر وحده صافي ربح بقيمة 20 مليون جنيه، بزيادة 25% على أساس سنوي. زاد الربح الفصلي على نظيره قبل عام فيما لا يقل عن 7 فصول على التوالي. هذا أعلى ربح فصلي في سجلنا المتصل الذي يبدأ في 2023.',
      en: 'The quarter to September alone made a net profit of EGP 20 million, 25% more than a year earlier. Quarterly profit has risen year on year for at least 7 quarters in a row. This is the highest quarterly profit in our unbroken record, which starts in 2023.',
    });
  });

  test('claim no record across a gap', () => {
    expect(explainLast(risingResults.toSpliced(5, 1)).en).not.toContain('highest');
  });

  test('name the year of the last higher quarter', () => {
    expect(explainLast(createResults([50, ...range(11, 21)])).en).toContain(
      'highest quarterly profit since 2023',
    );
  });

  test('count a run of losses exactly when its start is on record', () => {
    expect(explainLast(createResults([20, -1, -2, -3])).en).toContain('a loss for 3 quarters in a row');
  });
});

describe('a dividend', () => {
  test("is compared with last year's across a bonus issue", () => {
    const bonus = createDatedStatement('2025-09-01', 'capital', 'declared', {
      action: 'bonus',
      shareRatio: 1,
      cutOffDate: '2025-09-10',
    });
    expect(
      explainLast([createDividend('2025-04-10', 2), bonus, createDividend('2026-04-12', 1.25)]).en,
    ).toMatch(
      /^The amount is 25% more than last year’s EGP 1, adjusted for bonus shares and splits\. This dividend is 12\.5% of/,
    );
  });

  test("gets the year's total when the company pays twice a year", () => {
    const dividends = [
      createDividend('2025-04-20', 2),
      createDividend('2025-10-10', 1),
      createDividend('2026-04-12', 2),
    ];
    expect(explainLast(dividends).en).toContain(
      'The dividends of the 12 months before it came to EGP 3 a share.',
    );
  });
});

test('a rights issue gets its cost, its last day and the result of doing nothing', () => {
  const facts = {
    action: 'rights',
    shareRatio: 0.5,
    pricePerShare: 5,
    currency: 'EGP',
    subscriptionEnd: '2026-03-10',
  };
  expect(explainLast([createDatedStatement('2026-02-01', 'capital', 'declared', facts)]).en).toMatch(
    /costs EGP 250 for every 100 shares.* 10 March\. .* does nothing .* up to 33\.3%\. The subscription price is 50% below/,
  );
});

test('an offer gets its premium, its last day and its bidder', () => {
  const facts = {
    action: 'tender_offer',
    pricePerShare: 12,
    currency: 'EGP',
    offerEnd: '2026-03-10',
    bidder: { ar: 'أفق', en: 'Ofok' },
  };
  expect(explainLast([createDatedStatement('2026-02-01', 'deal', 'approved', facts)]).en).toMatch(
    /20% above .* last day is 10 March\. The bidder is Ofok\./,
  );
});
