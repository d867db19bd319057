import { describe, expect, it } from 'vitest';
import { createArticle, createFiling, deriveFromItems } from '../../../support/derived-events';

describe('kept source text', () => {
  it.each(['(SNBL.CA)', '(SNBL.CA - SNBLA.CA)', '(SNBL.CA,SNBLA.CA)', '(SNBL.CA.)', '((SNBL.CA'])(
    'removes %s from a title',
    (codes) => {
      const filing = createFiling(
        'company',
        {},
        { title: `Release from Delta (DSC) ${codes} on a Contract` },
      );
      expect(deriveFromItems([filing]).text.title).toEqual({
        ar: null,
        en: 'Release from Delta (DSC) on a Contract',
      });
    },
  );

  it('summarizes a filing without its header fields and attachments', () => {
    const body =
      'Company Name : Delta\nReuters Code : SNBL.CA\nContent : \nA mill opened.\n\n The Release (1,204 KB)';
    expect(deriveFromItems([createFiling('company', {}, { body })]).text.summary.en).toBe('A mill opened.');
  });

  it('quotes the press under a filing that has only an attachment', () => {
    const items = [
      createFiling('routine'),
      createArticle('dividend', {}, { title: 'Delta board backs a payout' }),
    ];
    expect(deriveFromItems(items).text.summary.en).toBe('The press reported: Delta board backs a payout');
  });

  it('drops a lead that repeats the headline', () => {
    const article = createArticle(
      'company',
      {},
      { title: 'Delta opens a mill', body: 'Delta opens a mill - Daily' },
    );
    expect(deriveFromItems([article]).text.summary.en).toBeNull();
  });

  it('keeps the title of a denial instead of stating the denied figures', () => {
    const denial = createFiling('dividend', { perShare: 5, currency: 'EGP' }, { stage: 'denial' });
    expect(deriveFromItems([denial]).text.title.en).toBe(denial.title);
  });
});

describe('the advice flag', () => {
  it('is set by an explanation that says "buy"', () => {
    const explain = () => ({ ar: null, en: 'Many will buy it.' });
    expect(deriveFromItems([createFiling('results')], { explain }).flagReasons).toEqual(['advice']);
  });

  it('is set by a kept headline with a target price', () => {
    const article = createArticle('company', {}, { title: 'Delta gets a new target price' });
    expect(deriveFromItems([article]).flagReasons).toEqual(['advice']);
  });

  it("is not set by a headline that reports a company's trade", () => {
    const article = createArticle('deal', {}, { title: 'Delta to sell its stake in a mill' });
    expect(deriveFromItems([article]).flagReasons).toEqual([]);
  });

  it('is not set by a lead with advice, which is dropped instead', () => {
    const event = deriveFromItems([createArticle('company', {}, { body: 'We recommend the share.' })]);
    expect(event).toMatchObject({ flagReasons: [], text: { summary: { en: null } } });
  });
});

describe('the explanation', () => {
  it('is not written below importance 3', () => {
    expect(deriveFromItems([createFiling('assembly')]).text.why).toEqual({ ar: null, en: null });
  });

  it('is cut to 400 characters when a handed-in explainer writes more', () => {
    const explain = () => ({ ar: null, en: 'word '.repeat(200) });
    expect(deriveFromItems([createFiling('results')], { explain }).text.why.en).toHaveLength(400);
  });
});

it('removes a leading colon from a kept title', () => {
  const filing = createFiling('company', {}, { title: ': Delta - Release on a Contract' });
  expect(deriveFromItems([filing]).text.title.en).toBe('Delta - Release on a Contract');
});
