import { containsAdvice } from '@egx/rules/advice';
import { computeEntitlement } from '@egx/rules/personal-line/entitlement';
import { describeHolding } from '@egx/rules/personal-line/holding-line';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const POUND_LINE = { id: 'pound', isin: 'EGS60321C014', symbol: 'FAIT.CA', currency: 'EGP' };
const DOLLAR_LINE = { id: 'dollar', isin: 'EGS60322C012', symbol: 'FAITA.CA', currency: 'USD' };
const BIDDER = { id: 'bidder', isin: 'EGS60121C018', symbol: 'COMI.CA', currency: 'EGP' };

const DIVIDEND = {
  topic: 'dividend',
  action: null,
  stage: 'declared',
  standing: 'official',
  hasWithdrawnTerms: false,
  companies: [POUND_LINE],
  facts: { perShare: 1.9, currency: 'EGP', cutOffDate: '2027-01-19', paymentDate: '2027-01-24' },
};
const TENDER_OFFER = {
  ...DIVIDEND,
  topic: 'deal',
  action: 'tender_offer',
  facts: { pricePerShare: 48, currency: 'EGP' },
};

const createDividend = (facts) => ({ ...DIVIDEND, facts: { ...DIVIDEND.facts, ...facts } });
const createCapitalChange = (action, facts) => ({ ...DIVIDEND, topic: 'capital', action, facts });

function getLine(event, { language = 'en', line = POUND_LINE, today = '2027-01-07', ...holding } = {}) {
  const ticker = line.symbol.replace('.CA', '');
  return describeHolding(event, { line, ticker, shareCount: 500, ...holding }, language, today).replace(
    /\p{Cf}/gu,
    '',
  );
}

describe.each([
  [
    'a dividend',
    DIVIDEND,
    'EGP 950 before tax, paid on 24 January',
    'نصيبك 950 جنيهًا قبل الضريبة، والصرف في 24 يناير',
  ],
  [
    'a proposed dividend',
    { ...DIVIDEND, stage: 'proposed', facts: { perShare: 0.01, currency: 'EGP' } },
    'EGP 5 before tax, if approved',
    'نصيبك 5 جنيهات قبل الضريبة، في حال الموافقة',
  ],
  [
    'a dollar dividend of a share in pounds',
    createDividend({ perShare: 0.025, currency: 'USD', paymentDate: null }),
    'USD 12.50 before tax',
    'نصيبك 12.50 دولار قبل الضريبة',
  ],
  [
    'instalments',
    createDividend({
      instalments: [
        { perShare: 1, paymentDate: '2027-01-24' },
        { perShare: 0.9, paymentDate: '2028-01-03' },
      ],
    }),
    'EGP 950 before tax, in 2 instalments (EGP 500 on 24 January, then EGP 450 on 3 January 2028)',
    'نصيبك 950 جنيهًا قبل الضريبة، على قسطين (500 جنيه في 24 يناير، ثم 450 جنيهًا في 3 يناير 2028)',
  ],
  [
    'bonus shares',
    createCapitalChange('bonus', { shareRatio: 0.25 }),
    'another 125 shares at no cost',
    'نصيبك 125 سهمًا دون مقابل',
  ],
  [
    'a split',
    createCapitalChange('split', { shareRatio: 5 }),
    '2,500 shares after the split',
    'رصيدك بعد التجزئة 2,500 سهم',
  ],
  [
    'a rights issue',
    createCapitalChange('rights', { shareRatio: 0.005, pricePerShare: 1, currency: 'EGP' }),
    'the right to subscribe for 2 shares, EGP 2 in total',
    'لك حق الاكتتاب في سهمين بإجمالي جنيهين',
  ],
  ['a tender offer', TENDER_OFFER, 'EGP 24,000 at the offer price', 'القيمة بسعر العرض 24,000 جنيه'],
])('%s', (_name, event, expectedEnglish, expectedArabic) => {
  test('is worded in English', () => {
    expect(getLine(event)).toBe(`You own 500 shares: ${expectedEnglish}`);
  });

  test('is worded in Arabic', () => {
    expect(getLine(event, { language: 'ar' })).toBe(`تملك 500 سهم: ${expectedArabic}`);
  });

  test.each(['ar', 'en'])('contains no advice in %s', (language) => {
    expect(containsAdvice(getLine(event, { language }), 'strict')).toBe(false);
  });
});

test.each([
  [1, 'تملك سهمًا واحدًا: نصيبك جنيه واحد قبل الضريبة'],
  [2, 'تملك سهمين: نصيبك جنيهان قبل الضريبة'],
  [7, 'تملك 7 أسهم: نصيبك 7 جنيهات قبل الضريبة'],
  [115, 'تملك 115 سهمًا: نصيبك 115 جنيهًا قبل الضريبة'],
  [undefined, 'تملك هذا السهم'],
])('inflects a share count of %s in Arabic', (shareCount, expected) => {
  expect(getLine(createDividend({ perShare: 1, paymentDate: null }), { language: 'ar', shareCount })).toBe(
    expected,
  );
});

test.each([
  ['a press report', { standing: 'reported' }],
  ['a denied report', { standing: 'denied' }],
  ['a denial', { stage: 'denial' }],
  ['a cancellation', { stage: 'cancelled' }],
  ['a postponement', { stage: 'postponed' }],
  ['an intention', { stage: 'intended' }],
  ['terms that a later filing withdrew', { hasWithdrawnTerms: true }],
  ['an amount without a currency', createDividend({ currency: null })],
  ['a completed tender offer', { ...TENDER_OFFER, stage: 'completed' }],
  ['an acquisition', { ...TENDER_OFFER, action: 'acquisition' }],
  ['less than one bonus share', createCapitalChange('bonus', { shareRatio: 0.001 })],
])('gives no figure for %s', (_name, overrides) => {
  expect(getLine({ ...DIVIDEND, ...overrides })).toBe('You own this stock');
});

test('gives an amount only to the share line in its currency', () => {
  const event = {
    ...createDividend({ perShare: 0.1, currency: 'USD', paymentDate: null }),
    companies: [POUND_LINE, DOLLAR_LINE],
  };
  expect(getLine(event, { line: DOLLAR_LINE })).toBe('You own 500 shares of FAITA: USD 50 before tax');
  expect(getLine(event, { line: POUND_LINE })).toBe('You own FAIT');
});

test("gives no offer value to the bidder's shareholders", () => {
  expect(getLine({ ...TENDER_OFFER, companies: [POUND_LINE, BIDDER] }, { line: BIDDER })).toBe(
    'You own COMI',
  );
});

test('makes the figure conditional from the day after the cut-off', () => {
  expect(getLine(DIVIDEND, { today: '2027-01-19' })).toMatch(/^You own 500 shares: EGP 950/);
  expect(getLine(DIVIDEND, { today: '2027-01-20' })).toMatch(
    /^If you owned 500 shares at the cut-off: EGP 950/,
  );
});

test('uses the count at the cut-off after a later bonus issue', () => {
  const shareChanges = [{ factor: 1.25, exDate: '2027-01-20' }];
  expect(getLine(DIVIDEND, { today: '2027-01-21', shareChanges })).toMatch(
    /^If you owned 400 shares at the cut-off: EGP 760/,
  );
});

test('a truncated ratio gives the same shares as the exact fraction', () => {
  const smallInteger = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(
      smallInteger,
      smallInteger,
      fc.integer({ min: 1, max: 1e6 }),
      (numerator, denominator, lotCount) => {
        const shareRatio = Math.floor((numerator / denominator) * 1e7) / 1e7;
        const entitlement = computeEntitlement(
          createCapitalChange('bonus', { shareRatio }),
          POUND_LINE,
          lotCount * denominator,
        );
        expect(entitlement.shareCount).toBe(lotCount * numerator);
      },
    ),
    { seed: 4 },
  );
});
