import { mergeReadings } from '@egx/server/events/merge-readings';
import { describe, expect, it } from 'vitest';
import { createArticle, createFiling } from '../../support/derived-events';

describe('mergeReadings', () => {
  it('takes no fact from the press once there is a filing', () => {
    const items = [
      createFiling('dividend', { perShare: 1.9 }),
      createArticle('dividend', { perShare: 1.9, paymentDate: '2027-01-24' }),
    ];
    expect(mergeReadings(items).facts).toEqual({ perShare: 1.9 });
  });

  it('takes the stage that most reports state', () => {
    const items = ['approved', 'approved', 'proposed'].map((stage) =>
      createArticle('dividend', {}, { stage }),
    );
    expect(mergeReadings(items).stage).toBe('approved');
  });

  it("does not take an offer's subject from a filing whose target is unknown", () => {
    const offer = { action: 'tender_offer' };
    const items = [
      createFiling('deal', offer, { companyIds: ['TARGET'] }),
      createFiling('deal', { ...offer, hasUnknownTarget: true }, { companyIds: ['HOLDER', 'TARGET'] }),
    ];
    expect(mergeReadings(items).companyIds).toEqual(['TARGET', 'HOLDER']);
  });

  it('prefers the later filing', () => {
    const items = ['2027-02-01', '2027-02-08'].map((date) => createFiling('assembly', { date }));
    expect(mergeReadings(items).facts).toEqual({ date: '2027-02-08' });
  });

  it('keeps the figures when a later filing has none', () => {
    const items = [
      createFiling('results', { netProfit: 5e6 }),
      createFiling('results', { basis: 'consolidated' }),
    ];
    expect(mergeReadings(items).facts).toEqual({ netProfit: 5e6 });
  });

  it('prefers the more precise press figure', () => {
    const items = [22.58e9, 22.6e9].map((netProfit) => createArticle('results', { netProfit }));
    expect(mergeReadings(items).facts.netProfit).toBe(22.58e9);
  });

  it('fills a gap from a report of the same figure', () => {
    const items = [
      createArticle('results', { netProfit: 22.58e9 }),
      createArticle('results', { netProfit: 22.6e9, statedChangePercent: 31 }),
    ];
    expect(mergeReadings(items).facts).toEqual({ netProfit: 22.58e9, statedChangePercent: 31 });
  });

  it.each([
    ['amount', { netProfit: 9e9 }],
    ['currency', { currency: 'USD' }],
    ['period', { period: { monthCount: 3 } }],
  ])('fills no gap from a report with another %s', (_, difference) => {
    const facts = { netProfit: 22.58e9, currency: 'EGP', period: { monthCount: 6 } };
    const items = [
      createArticle('results', { ...facts, ...difference, priorNetProfit: 1e9 }),
      createArticle('results', facts),
    ];
    expect(mergeReadings(items).facts).toEqual(facts);
  });

  it('leads with the consolidated results and keeps the later standalone ones', () => {
    const consolidated = { basis: 'consolidated', netProfit: 9e6 };
    const standalone = { basis: 'standalone', netProfit: -2e6, priorNetProfit: 1e6 };
    const items = [createFiling('results', consolidated), createFiling('results', standalone)];
    expect(mergeReadings(items).facts).toEqual({ ...consolidated, standalone });
  });

  it('takes the topic from the more informative language of a filing', () => {
    const items = [createFiling('halt', { action: 'resumption' }, { lang: 'ar' }), createFiling('routine')];
    expect(mergeReadings(items)).toMatchObject({ topic: 'halt', facts: { action: 'resumption' } });
  });

  it('prefers a tender offer to a later reading of it as an acquisition', () => {
    const items = ['tender_offer', 'acquisition'].map((action) => createFiling('deal', { action }));
    expect(mergeReadings(items).facts).toEqual({ action: 'tender_offer' });
  });

  it('keeps the target first when the bidder files the same offer', () => {
    const items = [['MNRA'], ['SNBL', 'MNRA']].map((companyIds) =>
      createFiling('deal', { action: 'tender_offer' }, { companyIds }),
    );
    expect(mergeReadings(items).companyIds).toEqual(['SNBL', 'MNRA']);
  });
});

it('takes a cancellation that only one language of a filing states', () => {
  const items = [
    createFiling('deal', {}, { sourceId: 'notice', lang: 'ar', stage: 'cancelled' }),
    createFiling('deal', {}, { sourceId: 'notice', lang: 'en', stage: 'approved' }),
  ];
  expect(mergeReadings(items).stage).toBe('cancelled');
});
