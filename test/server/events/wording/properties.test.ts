import { containsAdvice } from '@egx/rules/advice';
import { STAGES } from '@egx/rules/events';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createArticle, createFiling, createQuotes, deriveFromItems } from '../../../support/derived-events';

const SCALE_FACTORS = [1, 1e6, 1e9, 1e12];
const EXAMPLE_SHARE_COUNT = 100;
const QUOTES = createQuotes({ last: 250.75 });
const QUOTE_FIGURES = [250.75, 7];

const createFactsArbitrary = (fields, requiredKeys = []) =>
  fc.record(fields, { requiredKeys, noNullPrototype: true });
const amount = fc
  .tuple(fc.integer({ min: 1, max: 99_999 }), fc.nat(7))
  .map(([digits, exponent]) => digits * 10 ** exponent);
const profit = fc.tuple(amount, fc.constantFrom(1, 1, -1, 0)).map(([value, sign]) => value * sign);
const decimal = fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000);
const date = fc.nat(700).map((offset) => new Date(Date.UTC(2026, 0, offset)).toISOString().slice(0, 10));
const time = fc.constantFrom('09:05', '10:35', '12:55');
const currency = fc.constantFrom('EGP', 'USD');
const period = createFactsArbitrary({ end: date, monthCount: fc.constantFrom(3, 6, 9, 12) });
const entitlementDates = { cutOffDate: date, exDate: date, paymentDate: date };
const offerTerms = { pricePerShare: decimal, currency, subscriptionStart: date, subscriptionEnd: date };

const FIELDS_BY_TOPIC = {
  results: {
    basis: fc.constantFrom('consolidated', 'standalone'),
    period,
    priorPeriod: period,
    currency,
    netProfit: profit,
    priorNetProfit: profit,
    revenue: amount,
  },
  dividend: {
    ...entitlementDates,
    perShare: decimal,
    totalAmount: amount,
    currency,
    instalments: fc.array(createFactsArbitrary({ perShare: decimal, ...entitlementDates }, ['perShare']), {
      maxLength: 4,
    }),
  },
  capital: {
    ...entitlementDates,
    ...offerTerms,
    action: fc.constantFrom('bonus', 'rights', 'split', 'increase', 'decrease'),
    shareRatio: decimal,
    oldCapital: amount,
    newCapital: amount,
  },
  deal: {
    action: fc.constantFrom('tender_offer', 'acquisition', 'merger', 'stake_sale'),
    pricePerShare: decimal,
    value: amount,
    currency,
    stakePercent: decimal,
  },
  halt: { action: fc.constantFrom('suspension', 'resumption', 'delisting'), date, time },
  ipo: { ...offerTerms, stakePercent: decimal },
  assembly: {
    type: fc.constantFrom('ordinary', 'extraordinary', 'both'),
    date,
    time,
    isSecondMeeting: fc.boolean(),
  },
  rate: {
    decision: fc.constantFrom('raised', 'cut', 'unchanged'),
    changeBasisPoints: fc.constantFrom(50, 100, 200, 225, 600),
    depositRatePercent: decimal,
    lendingRatePercent: decimal,
  },
  company: {},
  market: {},
};

function findNumerals(text) {
  return (text.match(/\d+(?:,\d{3})*(?:\.\d+)?/g) ?? []).map((numeral) => numeral.replaceAll(',', ''));
}

/** Every figure that a text may show: the facts, the quote and each documented computation. */
function listAllowedFigures(facts) {
  const { netProfit, priorNetProfit, perShare, changeBasisPoints, instalments } = facts;
  const { shareRatio } = facts;
  const wholeRatios = Array.from({ length: 20 }, (_, index) => [index + 1, (index + 1) * shareRatio]).filter(
    ([, newShareCount]) => Number.isInteger(Number(newShareCount.toFixed(6))),
  );
  return [
    ...findNumerals(JSON.stringify(facts)).map(Number),
    ...QUOTE_FIGURES,
    ...wholeRatios.flat(),
    netProfit - priorNetProfit,
    (netProfit / priorNetProfit - 1) * 100,
    (perShare / QUOTE_FIGURES[0]) * 100,
    (facts.pricePerShare / QUOTE_FIGURES[0] - 1) * 100,
    EXAMPLE_SHARE_COUNT,
    EXAMPLE_SHARE_COUNT * perShare,
    Math.floor(EXAMPLE_SHARE_COUNT * shareRatio + 1e-4),
    EXAMPLE_SHARE_COUNT * shareRatio * facts.pricePerShare,
    (shareRatio / (1 + shareRatio)) * 100,
    (1 / shareRatio - 1) * 100,
    changeBasisPoints / 100,
    instalments?.length,
  ].map(Math.abs);
}

function isRoundingOf(numeral, figure) {
  const tolerance = 0.5001 * 10 ** -(numeral.split('.')[1]?.length ?? 0);
  return SCALE_FACTORS.some((factor) => Math.abs(figure / factor - Number(numeral)) <= tolerance);
}

describe.each(Object.entries(FIELDS_BY_TOPIC))('composed %s text', (topic, fields) => {
  const samples = fc.sample(
    fc.tuple(createFactsArbitrary(fields), fc.constantFrom(...STAGES), fc.boolean()),
    { seed: 1, numRuns: 300 },
  );
  const events = samples.map(([facts, stage, isOfficial]) => {
    const factories = [isOfficial ? createFiling : createArticle, createArticle, createArticle];
    const items = factories.map((createItem) => createItem(topic, facts, { stage, title: 'Notice' }));
    const { text } = deriveFromItems(items, { quotes: QUOTES });
    return { facts, why: text.why, texts: Object.values(text).flatMap(Object.values).filter(Boolean) };
  });
  const allTexts = events.flatMap((event) => event.texts);

  it('has only sourced or computed figures', () => {
    const textsWithOtherFigures = events.flatMap(({ facts, texts }) => {
      const figures = listAllowedFigures(facts);
      const isAllowed = (numeral) => figures.some((figure) => isRoundingOf(numeral, figure));
      return texts.filter((text) => !findNumerals(text).every(isAllowed));
    });
    expect(textsWithOtherFigures).toEqual([]);
  });

  it('explains in whole sentences within 400 characters', () => {
    const explanations = events.flatMap(({ why }) => Object.values(why)).filter(Boolean);
    expect(explanations).not.toHaveLength(0);
    expect(explanations.filter((text) => text.length > 400 || !text.endsWith('.'))).toEqual([]);
  });

  it('never trips the strict advice check', () => {
    expect(allTexts.filter((text) => containsAdvice(text))).toEqual([]);
  });

  it('has no gap where a fact is absent', () => {
    expect(allTexts.filter((text) => /undefined|null|NaN|\{\}| {2}| [.,،]|^\./.test(text))).toEqual([]);
  });

  it('has no word that depends on the day of reading', () => {
    expect(allTexts.filter((text) => /\b(today|tomorrow|yesterday|now)\b|اليوم|الآن/i.test(text))).toEqual(
      [],
    );
  });
});
