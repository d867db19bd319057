import { deriveMatters } from '@egx/server/events/matters/derive';
import { describe, expect, test } from 'vitest';
import { createStatement, listEffects } from '../../../support/statements';

const TERMS = {
  couponNumber: 7,
  perShare: 2,
  cutOffDate: '2027-01-19',
  exDate: '2027-01-20',
  paymentDate: '2027-01-28',
};
const PLAN = {
  ...TERMS,
  instalments: [
    { perShare: 1, cutOffDate: '2027-01-19', paymentDate: '2027-01-28' },
    { perShare: 1, paymentDate: '2027-09-20' },
  ],
};

function createDividend(stage, facts, day = undefined) {
  return createStatement('dividend', facts, { stage, day });
}

describe('a dividend', () => {
  test('is one matter from the proposal to the declaration', () => {
    const [matter] = deriveMatters([
      createDividend('proposed', { perShare: 2 }, '2026-12-01'),
      createDividend('approved', { perShare: 2 }, '2026-12-28'),
      createDividend('declared', TERMS),
    ]);
    expect(matter.steps).toMatchObject([
      { kind: 'proposal', date: '2026-12-01' },
      { kind: 'assembly', date: '2026-12-28' },
      { kind: 'cut_off', date: '2027-01-19' },
      { kind: 'payment', date: '2027-01-28' },
    ]);
  });

  test('takes the date of its assembly from the call', () => {
    const [matter] = deriveMatters([
      createDividend('proposed', { perShare: 2 }),
      createStatement('assembly', { type: 'ordinary', date: '2027-02-09' }),
    ]);
    expect(matter.steps[1]).toEqual({ kind: 'assembly', date: '2027-02-09' });
  });

  test('keeps its payment date and drops its ex-date when only the cut-off moves', () => {
    const [matter] = deriveMatters([
      createDividend('declared', TERMS),
      createDividend('correction', { cutOffDate: '2027-01-25' }),
    ]);
    expect(matter.terms).toEqual({ ...TERMS, cutOffDate: '2027-01-25', exDate: undefined });
  });

  test('drops a payment date that the new cut-off overtakes', () => {
    const [matter] = deriveMatters([
      createDividend('declared', TERMS),
      createDividend('correction', { cutOffDate: '2027-02-01' }),
    ]);
    expect(matter.terms.paymentDate).toBeUndefined();
  });

  test('moves the instalment that a former date identifies, months later', () => {
    const move = { paymentDate: '2027-08-10', formerDates: { paymentDate: '2027-09-20' } };
    const [matter] = deriveMatters([
      createDividend('declared', PLAN),
      createDividend('correction', move, '2027-07-25'),
    ]);
    expect(matter.terms.instalments.map(({ paymentDate }) => paymentDate)).toEqual([
      '2027-01-28',
      '2027-08-10',
    ]);
  });

  test('is not changed by the press', () => {
    const report = createStatement('dividend', { perShare: 5 }, { stage: 'cancelled', isOfficial: false });
    expect(deriveMatters([createDividend('declared', TERMS, '2027-01-09'), report])).toMatchObject([
      { status: 'active', terms: TERMS },
    ]);
  });
});

const OFFER = { action: 'tender_offer', pricePerShare: 40, bidder: { en: 'Nordica Glass Holding' } };
const RESULTS = {
  basis: 'standalone',
  period: { end: '2026-09-30', monthCount: 9 },
  netProfit: 9e7,
  priorNetProfit: 5e7,
};
const RIGHTS = { action: 'rights', shareRatio: 0.31578947, pricePerShare: 2.008, cutOffDate: '2027-01-20' };

test.each([
  ['the same coupon with a later cut-off', 'dividend', TERMS, { ...TERMS, cutOffDate: '2027-01-24' }],
  ['an assembly called again for a later day', 'assembly', { date: '2027-01-26' }, { date: '2027-02-09' }],
  ['results filed again with another profit', 'results', RESULTS, { ...RESULTS, netProfit: 4.9e7 }],
  ['a raised offer', 'deal', OFFER, { ...OFFER, pricePerShare: 44, bidder: { en: 'Nordika Glass Holding' } }],
  ['another rate decision of one day', 'rate', { decision: 'raised' }, { decision: 'cut' }],
])('%s is a revision', (_name, topic, ...facts) => {
  expect(listEffects(facts.map((terms) => createStatement(topic, terms)))).toEqual([['step', 'revision']]);
});

test.each([
  ['results filed again unchanged', 'results', RESULTS, RESULTS],
  [
    'a rights issue restated without its fee',
    'capital',
    RIGHTS,
    { ...RIGHTS, shareRatio: 0.3157, pricePerShare: 2 },
  ],
  ['a second notice of a delisting', 'halt', { action: 'delisting' }, { action: 'delisting' }],
])('%s is a repeat', (_name, topic, ...facts) => {
  expect(listEffects(facts.map((terms) => createStatement(topic, terms)))).toEqual([['step', 'repeat']]);
});

test.each([
  ['the next coupon', 'dividend', TERMS, { ...TERMS, couponNumber: 8, cutOffDate: '2027-01-24' }],
  [
    'an assembly of the other type',
    'assembly',
    { type: 'ordinary', date: '2027-01-26' },
    { type: 'extraordinary', date: '2027-02-09' },
  ],
  [
    'a competing offer',
    'deal',
    OFFER,
    { ...OFFER, pricePerShare: 44, bidder: { en: 'Sinai Sands Holding' } },
  ],
  [
    'a second bonus issue',
    'capital',
    { action: 'bonus', shareRatio: 0.1 },
    { action: 'bonus', shareRatio: 0.25 },
  ],
  ['a form with another comparison', 'results', RESULTS, { ...RESULTS, netProfit: 2e7, priorNetProfit: 1e7 }],
])('%s is another matter', (_name, topic, ...facts) => {
  expect(listEffects(facts.map((terms) => createStatement(topic, terms)))).toEqual([['step'], ['step']]);
});

test('the first instalment of an approved dividend does not revise it', () => {
  const statements = [createDividend('approved', { perShare: 5 }), createDividend('declared', TERMS)];
  expect(listEffects(statements)).toEqual([['step', 'step']]);
});

test('a refusal does not cancel a dividend that was already paid', () => {
  const statements = [createDividend('declared', TERMS), createDividend('cancelled', {}, '2027-02-01')];
  expect(deriveMatters(statements)[0].status).toBe('active');
});

test('a notice that the first meeting lacked a quorum leaves the new date', () => {
  const [matter] = deriveMatters([
    createStatement('assembly', { date: '2027-01-26' }),
    createStatement('assembly', { date: '2027-02-09' }, { stage: 'postponed', day: '2027-01-26' }),
    createStatement('assembly', { date: '2027-01-26' }, { day: '2027-01-27' }),
  ]);
  expect(matter).toMatchObject({ terms: { date: '2027-02-09' }, statements: { length: 3 } });
});

test('a suspension in the afternoon is not ended by the resumption of that morning', () => {
  const matters = deriveMatters([
    createStatement('halt', { action: 'resumption', time: '10:15' }),
    createStatement('halt', { action: 'suspension', time: '13:00' }),
  ]);
  expect(matters[1]).toMatchObject({ status: 'active', terms: { action: 'suspension' } });
});

test('a postponement of both assemblies moves the two that were called separately', () => {
  const matters = deriveMatters([
    createStatement('assembly', { type: 'ordinary', date: '2027-01-26' }),
    createStatement('assembly', { type: 'extraordinary', date: '2027-01-26' }),
    createStatement('assembly', { type: 'both', date: '2027-02-09' }, { stage: 'postponed' }),
  ]);
  expect(matters.map(({ terms }) => terms)).toEqual([
    { type: 'ordinary', date: '2027-02-09' },
    { type: 'extraordinary', date: '2027-02-09' },
  ]);
});

test('a moved deadline is a revision even if the former one was never read', () => {
  const move = { subscriptionEnd: '2027-02-09', formerDates: { subscriptionEnd: '2027-02-06' } };
  const statements = [createStatement('capital', RIGHTS), createStatement('capital', move)];
  expect(listEffects(statements)).toEqual([['step', 'revision']]);
});

test("the regulator's approval of an offer does not repeat that of the bidder's board", () => {
  const statements = ['approved', 'proposed', 'approved'].map((stage) =>
    createStatement('deal', OFFER, { stage }),
  );
  expect(listEffects(statements)).toEqual([['step', 'step', 'step']]);
});

test('an offer with only a closing date lists no opening step', () => {
  const [matter] = deriveMatters([
    createStatement('deal', { ...OFFER, offerEnd: '2027-02-09' }, { stage: 'approved' }),
  ]);
  expect(matter.steps.map(({ kind }) => kind)).toEqual(['approval', 'offer_end']);
});
