import { tokenizeText } from '@egx/rules/folding';
import { compileVocabulary, createPhraseMatcher } from '@egx/rules/phrases';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

function hasMatch(phrase, text, options = {}) {
  return createPhraseMatcher([[phrase, true]], options).findAll(tokenizeText(text)).length > 0;
}

describe('createPhraseMatcher', () => {
  it.each([
    ['أرباح', 'وبالارباح'],
    ['أرباح', 'للأرباح'],
    ['أرباح', 'لأرباحها'],
    ['حصة', 'حصتها'],
    ['لم', 'ولم'],
    ['البنك المركزي', 'للبنك المركزى'],
    ['رأس مال', 'رأس المال'],
    ['رأس مال', 'برأس مالها'],
    ['فوري', 'لـ«فوري»'],
    ['net profit', 'NET-PROFIT'],
    ['يرفع|يخفض أسعار| الفائدة', 'يخفض الفائدة'],
    ['يرفع|يخفض أسعار| الفائدة', 'يرفع أسعار الفائدة'],
    ['sells stake|majority-holding', 'sells majority holding'],
  ])('matches %s in %s', (phrase, text) => {
    expect(hasMatch(phrase, text)).toBe(true);
  });

  it.each([
    ['rate', 'corporate'],
    ['تنفي', 'تنفيذ'],
    ['القلعة', 'قلعة'],
    ['عام', 'العامة'],
    ['نك', 'بنك'],
    ['رأس مال', 'رأس ومال'],
    ['', 'any text'],
  ])('does not match %s in %s', (phrase, text) => {
    expect(hasMatch(phrase, text)).toBe(false);
  });

  it('ignores pronoun suffixes when matchSuffixes is false', () => {
    expect(hasMatch('فوري', 'فورية', { matchSuffixes: false })).toBe(false);
  });

  it('finds a phrase at its token index in any surrounding text', () => {
    const matcher = createPhraseMatcher([['صافي الربح', 'profit']]);
    const words = fc.array(fc.constantFrom('صافي', 'شركة', 'في', 'bank', '12.5'));
    fc.assert(
      fc.property(words, words, (before, after) => {
        const tokens = tokenizeText([...before, 'وصافى الربح', ...after].join(' '));
        expect(matcher.findAll(tokens)).toEqual([
          { value: 'profit', start: before.length, end: before.length + 2, prefix: 'و' },
        ]);
      }),
      { seed: 1 },
    );
  });
});

describe('compileVocabulary', () => {
  const matcher = compileVocabulary({ profit: ['أرباح'], dividend: ['توزيع أرباح'], cash: ['توزيع أرباح'] });
  const tokens = tokenizeText('توزيع الأرباح');

  it('returns overlapping matches from findAll', () => {
    expect(matcher.findAll(tokens).map(({ value }) => value)).toEqual(['dividend', 'cash', 'profit']);
  });

  it('omits contained matches from findLongest', () => {
    expect(matcher.findLongest(tokens).map(({ value }) => value)).toEqual(['dividend', 'cash']);
  });
});
