import { describe, expect, it } from 'vitest';
import { createArticle, createFiling, deriveFromItems, HALF_YEAR } from '../../../support/derived-events';

function createResults(basis, netProfit, priorNetProfit, overrides = {}) {
  return createFiling('results', { ...HALF_YEAR, basis, netProfit, priorNetProfit }, overrides);
}

describe('results wording', () => {
  it.each([
    [138e6, 100e6, 'أرباح «سنابل الدلتا» المجمعة ترتفع 38% إلى 138 مليون جنيه في 6 أشهر'],
    [91.5e6, 100e6, 'أرباح «سنابل الدلتا» المجمعة تتراجع 8.5% إلى 91.5 مليون جنيه في 6 أشهر'],
    [-5e6, -10e6, 'خسائر «سنابل الدلتا» المجمعة تتقلص 50% إلى 5 ملايين جنيه في 6 أشهر'],
    [1000, 100e6, 'أرباح «سنابل الدلتا» المجمعة تتراجع إلى 1,000 جنيه في 6 أشهر'],
    [12e6, 0, 'أرباح «سنابل الدلتا» المجمعة تبلغ 12 مليون جنيه في 6 أشهر'],
  ])('titles %d against a prior of %d', (netProfit, priorNetProfit, expected) => {
    expect(deriveFromItems([createResults('consolidated', netProfit, priorNetProfit)]).text.title.ar).toBe(
      expected,
    );
  });

  it('words a sign change as a swing without a percentage', () => {
    const { text } = deriveFromItems([createResults('standalone', 0.8e6, -46e6)]);
    expect(text.title.en).toBe('Delta Sanabel turned to a profit of EGP 800,000 in 6 months (standalone)');
    expect(JSON.stringify(text)).not.toContain('%');
  });

  it('says that periods of different lengths are not comparable', () => {
    const facts = { ...HALF_YEAR, netProfit: 3e6, priorNetProfit: 9e6, priorPeriod: { monthCount: 9 } };
    const { text } = deriveFromItems([createFiling('results', facts)]);
    expect(text.why.en).toContain('differ in length');
    expect(JSON.stringify(text)).not.toContain('%');
  });

  it('summarizes both bases, the consolidated first', () => {
    const { text } = deriveFromItems([createResults('standalone', -2e6), createResults('consolidated', 9e6)]);
    expect(text.summary.en).toMatch(
      /consolidated .* profit of EGP 9 million.* standalone .* loss of EGP 2 million/,
    );
  });

  it('says when the two bases moved in opposite directions', () => {
    const { text } = deriveFromItems([
      createResults('standalone', 4e6, 2e6),
      createResults('consolidated', 9e6, 10e6),
    ]);
    expect(text.why.en).toContain('the standalone result improved');
  });

  it('attributes a consolidated press figure and titles the filed standalone one', () => {
    const article = createArticle('results', { basis: 'consolidated', netProfit: 70e6, currency: 'EGP' });
    const { text } = deriveFromItems([article, createResults('standalone', 4e6)]);
    expect(text.title.en).toContain('standalone profit is EGP 4 million');
    expect(text.summary.en).toMatch(/According to the press, the consolidated .* EGP 70 million/);
  });

  it('words press-only results as a report, with the stated percentage', () => {
    const facts = { netProfit: 1.3e9, priorNetProfit: 1e9, statedChangePercent: 27, currency: 'EGP' };
    expect(deriveFromItems([createArticle('results', facts)]).text.title.en).toBe(
      'Report: Delta Sanabel profit rises 27% to EGP 1.3 billion',
    );
  });

  it('words a direction that the press states without a percentage', () => {
    const article = createArticle('results', { netProfit: 5e6, direction: 'down', currency: 'EGP' });
    expect(deriveFromItems([article]).text.title.en).toContain('profit falls to EGP 5 million');
  });

  it('keeps the headline of a report that names two companies', () => {
    const article = createArticle(
      'results',
      { netProfit: 5e6, currency: 'EGP' },
      { companyIds: ['SNBL', 'MNRA'] },
    );
    expect(deriveFromItems([article]).text.title.en).toBe(article.title);
  });
});
