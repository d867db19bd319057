import { countSources, getStanding } from '@egx/server/events/sourcing';
import { describe, expect, it } from 'vitest';
import { createArticle, createFiling } from '../../support/derived-events';

describe('countSources', () => {
  it('counts the two languages of a filing once', () => {
    const items = ['ar', 'en'].map((lang) => createFiling('results', {}, { lang, sourceId: '7' }));
    expect(countSources(items)).toBe(1);
  });

  it('counts two filings of one publisher twice', () => {
    expect(countSources([createFiling('results'), createFiling('results')])).toBe(2);
  });

  it("counts a paper's two language editions once", () => {
    const items = ['ar', 'en'].map((lang) => createArticle('results', {}, { lang, publisher: 'Daily' }));
    expect(countSources(items)).toBe(1);
  });

  it('counts a headline that a paper republishes under a new id once', () => {
    const fields = { publisher: 'Daily', title: 'Profit rises' };
    expect(countSources([createArticle('results', {}, fields), createArticle('results', {}, fields)])).toBe(
      1,
    );
  });

  it('counts two papers and a filing as three', () => {
    expect(countSources([createArticle('results'), createArticle('results'), createFiling('results')])).toBe(
      3,
    );
  });
});

describe('getStanding', () => {
  it.each([
    ['reported', createArticle, false],
    ['denied', createArticle, true],
    ['official', createFiling, true],
  ])('returns %s', (expected, createItem, isDenied) => {
    expect(getStanding([createArticle('deal'), createItem('deal')], isDenied)).toBe(expected);
  });
});
