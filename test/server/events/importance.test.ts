import { describe, expect, it } from 'vitest';
import {
  createArticle,
  createFiling,
  createQuotes,
  deriveFromItems,
  HALF_YEAR,
} from '../../support/derived-events';

const DOUBLED_PROFIT = { ...HALF_YEAR, netProfit: 2e6, priorNetProfit: 1e6 };

function createArticles(count, ...parameters) {
  return Array.from({ length: count }, () => createArticle(...parameters));
}

describe('the importance of an official event', () => {
  it.each([
    ['deal', { action: 'tender_offer', pricePerShare: 41 }, 5],
    ['deal', { action: 'tender_offer' }, 3],
    ['halt', { action: 'delisting', date: '2027-01-19' }, 5],
    ['halt', { action: 'delisting' }, 2],
    ['rate', { decision: 'cut' }, 5],
    ['rate', { decision: 'unchanged' }, 4],
    ['halt', { action: 'suspension' }, 4],
    ['capital', { action: 'bonus', cutOffDate: '2027-01-19' }, 4],
    ['capital', { action: 'bonus' }, 3],
    ['results', { netProfit: 120, priorNetProfit: 100 }, 4],
    ['results', { netProfit: 119, priorNetProfit: 100 }, 3],
    ['results', { netProfit: 1, priorNetProfit: -46 }, 4],
    ['results', { netProfit: 120, priorNetProfit: 0 }, 3],
    ['results', { ...DOUBLED_PROFIT, priorPeriod: { monthCount: 9 } }, 3],
    ['dividend', {}, 3],
    ['deal', { action: 'acquisition' }, 3],
    ['ipo', {}, 3],
    ['halt', { action: 'resumption' }, 3],
    ['halt', { action: 'suspension', durationMinutes: 10 }, 2],
    ['assembly', {}, 2],
    ['company', {}, 2],
    ['routine', {}, 1],
    ['debt', {}, 1],
  ])('scores %s %j as %d', (topic, facts, expected) => {
    expect(deriveFromItems([createFiling(topic, facts)]).importance).toBe(expected);
  });

  it.each([
    ['intended', 'halt', { action: 'delisting' }, 2],
    ['proposed', 'halt', { action: 'delisting' }, 5],
    ['cancelled', 'halt', { action: 'delisting' }, 2],
    ['intended', 'deal', { action: 'tender_offer' }, 3],
    ['proposed', 'deal', { action: 'tender_offer' }, 5],
    ['cancelled', 'deal', { action: 'tender_offer' }, 3],
    ['postponed', 'capital', { action: 'bonus', cutOffDate: '2027-01-19' }, 3],
    ['cancelled', 'dividend', { perShare: 3, currency: 'EGP' }, 3],
  ])('scores the stage %s of %s %j as %d', (stage, topic, facts, expected) => {
    const filing = createFiling(topic, facts, { stage });
    expect(deriveFromItems([filing], { quotes: createQuotes() }).importance).toBe(expected);
  });

  it('adds a point for a yield of 5%', () => {
    const filing = createFiling('dividend', { perShare: 0.57, currency: 'EGP' });
    expect(deriveFromItems([filing], { quotes: createQuotes({ last: 11.4 }) }).importanceReasons).toEqual([
      { code: 'dividend', points: 3 },
      { code: 'dividend_yield', points: 1 },
    ]);
  });

  it('computes no yield across currencies', () => {
    const filing = createFiling('dividend', { perShare: 3, currency: 'EGP' });
    expect(deriveFromItems([filing], { quotes: createQuotes({ currency: 'USD' }) }).importance).toBe(3);
  });

  it('adds a point for three publishers', () => {
    expect(deriveFromItems([createFiling('ipo'), ...createArticles(2, 'ipo')]).importance).toBe(4);
  });

  it('adds nothing for three reports from two publishers', () => {
    const items = [createFiling('ipo'), ...createArticles(2, 'ipo', {}, { publisher: 'Daily' })];
    expect(deriveFromItems(items).importance).toBe(3);
  });

  it('stores no reason beyond the maximum', () => {
    const items = [
      createFiling('deal', { action: 'tender_offer', pricePerShare: 41 }),
      ...createArticles(2, 'deal'),
    ];
    expect(deriveFromItems(items).importanceReasons).toEqual([{ code: 'tender_offer', points: 5 }]);
  });

  it('scores the denial of a tender offer as an ordinary filing', () => {
    const denial = createFiling('deal', { action: 'tender_offer' }, { stage: 'denial' });
    expect(deriveFromItems([denial]).importance).toBe(2);
  });

  it('does not give a routine filing the weight of a press claim', () => {
    const items = [createFiling('routine'), createArticle('deal', { action: 'tender_offer' })];
    expect(deriveFromItems(items).importance).toBe(2);
  });
});

describe('the importance of a press-only event', () => {
  it.each([
    ['company news', createArticles(1, 'company'), 1],
    ['a material topic', createArticles(1, 'dividend'), 2],
    ['a size cue with breadth', createArticles(5, 'results', DOUBLED_PROFIT), 3],
    ['talks from one publisher', createArticles(2, 'deal', {}, { stage: 'intended', publisher: 'Daily' }), 1],
    ['talks from two publishers', createArticles(2, 'deal', {}, { stage: 'intended' }), 2],
    ['a rate cut from one publisher', createArticles(1, 'rate', { decision: 'cut' }), 2],
    ['a rate cut from two publishers', createArticles(2, 'rate', { decision: 'cut' }), 5],
  ])('scores %s', (_, items, expected) => {
    expect(deriveFromItems(items).importance).toBe(expected);
  });

  it('drops a denied report to 1', () => {
    const present = { development: { state: 'denied' } };
    expect(deriveFromItems(createArticles(3, 'deal'), { present }).importance).toBe(1);
  });
});

describe('rankedAt', () => {
  it('is the time of the item that last raised the importance', () => {
    const items = [createArticle('results'), createFiling('results'), createFiling('results')];
    expect(deriveFromItems(items).rankedAt).toEqual(items[1].publishedAt);
  });

  it('does not depend on the order of arrival', () => {
    const items = [createFiling('results'), createArticle('results')];
    expect(deriveFromItems(items.toReversed()).rankedAt).toEqual(items[0].publishedAt);
  });
});
