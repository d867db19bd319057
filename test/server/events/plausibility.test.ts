import { describe, expect, it } from 'vitest';
import {
  createCompany,
  createFiling,
  createQuotes,
  deriveFromItems,
  HALF_YEAR,
} from '../../support/derived-events';

const RESULTS = { ...HALF_YEAR, basis: 'standalone', netProfit: 777e6, priorNetProfit: 111e6 };
const DOLLAR_RESULTS = { ...RESULTS, currency: 'USD' };

describe('a profit above the market value', () => {
  const filing = createFiling('results', RESULTS, {
    title: 'Profit of 777m',
    body: 'Net profit: 777,000,000',
  });
  const event = deriveFromItems([filing], { quotes: createQuotes({ marketValue: 500e6 }) });

  it('is flagged', () => {
    expect(event.flagReasons).toEqual(['implausible_figures']);
  });

  it('appears in neither the facts nor the text', () => {
    expect(JSON.stringify([event.reading, event.text])).not.toMatch(/777|111/);
  });

  it('earns no size cue', () => {
    expect(event.importance).toBe(3);
  });
});

describe('a profit of exactly 0', () => {
  const event = deriveFromItems([createFiling('results', { ...RESULTS, netProfit: 0 })]);

  it('is flagged', () => {
    expect(event.flagReasons).toEqual(['implausible_figures']);
  });

  it('is not published', () => {
    expect(event.reading.facts).not.toHaveProperty('netProfit');
  });
});

describe('results in dollars', () => {
  it.each([
    [['EGP'], ['implausible_figures']],
    [['EGP', 'EGP', 'EGP', 'USD'], ['implausible_figures']],
    [['USD', 'USD'], []],
    [[], ['implausible_figures']],
  ])('after filings in %j have the flags %j', (currencies, expected) => {
    const priorResults = currencies.map((currency) => ({ currency }));
    const event = deriveFromItems([createFiling('results', DOLLAR_RESULTS)], { priorResults });
    expect(event.flagReasons).toEqual(expected);
  });

  it.each([
    [80e9, []],
    [8e9, ['implausible_figures']],
  ])('in a first filing, at a market value of EGP %d, have the flags %j', (marketValue, expected) => {
    const event = deriveFromItems([createFiling('results', DOLLAR_RESULTS)], {
      quotes: createQuotes({ marketValue }),
    });
    expect(event.flagReasons).toEqual(expected);
  });

  it('are kept, without a quote, for a company that is known to report in them', () => {
    const companies = [createCompany('SNBL', { symbol: 'ORAS.CA' })];
    expect(deriveFromItems([createFiling('results', DOLLAR_RESULTS)], { companies }).flagReasons).toEqual([]);
  });

  it("are dropped when the event's other filing is in pounds", () => {
    const consolidated = { ...RESULTS, basis: 'consolidated' };
    const items = [createFiling('results', DOLLAR_RESULTS), createFiling('results', consolidated)];
    expect(deriveFromItems(items).reading.facts).toEqual(consolidated);
  });
});

describe('other checks', () => {
  it('drops a date on which the two languages of a filing disagree', () => {
    const amount = { perShare: 2, currency: 'EGP' };
    const disputedFacts = ['cutOffDate'];
    const items = [
      createFiling(
        'dividend',
        { ...amount, cutOffDate: '2027-02-01' },
        { sourceId: '1', lang: 'ar', disputedFacts },
      ),
      createFiling(
        'dividend',
        { ...amount, cutOffDate: '2027-01-21' },
        { sourceId: '1', lang: 'en', disputedFacts },
      ),
    ];
    expect(deriveFromItems(items).reading.facts).toEqual(amount);
  });

  it.each([
    [{ netProfit: 4_100_000, priorNetProfit: 3_200_000 }, ['implausible_figures']],
    [{ netProfit: 4_100_000, priorNetProfit: 3.2e9 }, []],
  ])('after profits in billions, gives %j the flags %j', (figures, expected) => {
    const priorResults = Array(4).fill({ currency: 'EGP', netProfit: 2.2e9 });
    const filing = createFiling('results', { currency: 'EGP', ...figures });
    expect(deriveFromItems([filing], { priorResults }).flagReasons).toEqual(expected);
  });

  it.each([
    [{ netProfit: 4_100_000, priorNetProfit: 3_200_000 }, ['implausible_figures']],
    [{ netProfit: 4_100_000, priorNetProfit: 900e6 }, []],
  ])('with no history and a market value of EGP 30 billion, gives %j the flags %j', (figures, expected) => {
    const filing = createFiling('results', { currency: 'EGP', ...figures });
    const quotes = createQuotes({ marketValue: 30e9 });
    expect(deriveFromItems([filing], { quotes }).flagReasons).toEqual(expected);
  });

  it('accepts a loss somewhat above the market value', () => {
    const filing = createFiling('results', { ...RESULTS, netProfit: -777e6 });
    expect(deriveFromItems([filing], { quotes: createQuotes({ marketValue: 500e6 }) }).flagReasons).toEqual(
      [],
    );
  });

  it('keeps only the dates of a dividend above the share price', () => {
    const filing = createFiling('dividend', { perShare: 16000, currency: 'EGP', cutOffDate: '2027-01-19' });
    expect(deriveFromItems([filing], { quotes: createQuotes() }).reading.facts).toEqual({
      cutOffDate: '2027-01-19',
    });
  });

  it('flags a reading with an impossible date', () => {
    const filing = createFiling('assembly', {}, { hasImpossibleDate: true });
    expect(deriveFromItems([filing]).flagReasons).toEqual(['impossible_date']);
  });
});
