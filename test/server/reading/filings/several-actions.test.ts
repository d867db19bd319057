import { listActions } from '@egx/server/model/reading';
import { readProseActions } from '@egx/server/reading/read-prose';
import { expect, test } from 'vitest';
import { deriveFromFiling, readFiling } from '../../../support/reports';

const CASH_AND_BONUS = {
  ar: [
    'X - قرارات الجمعية العامة العادية',
    'الموافقة على توزيع سهم مجاني لكل 4 أسهم لحامل السهم حتى نهاية جلسة 02/02/2027.',
    'الموافقة على توزيع كوبون بواقع 1.5 جنيه للسهم لحامل السهم حتى نهاية جلسة 19/01/2027.',
  ],
};

test('reads a cash dividend and bonus shares, each with its own date', () => {
  expect(listActions(readFiling(CASH_AND_BONUS))).toMatchObject([
    { topic: 'dividend', stage: 'approved', facts: { perShare: 1.5, cutOffDate: '2027-01-19' } },
    {
      topic: 'capital',
      stage: 'approved',
      facts: { action: 'bonus', shareRatio: 0.25, cutOffDate: '2027-02-02' },
    },
  ]);
});

test('words the other action in the summary', () => {
  expect(deriveFromFiling(CASH_AND_BONUS).text.summary.en).toContain(
    'bonus issue of 1 share for every 4 shares',
  );
});

test('reads a resumption and the offer that caused it', () => {
  const reading = readFiling({
    ar: [
      'إعادة التعامل على X',
      'تقرر إعادة التعامل اعتبارًا من الساعة 11:15 بعد موافقة الهيئة على عرض الشراء الإجباري المقدم من شركة النورس القابضة لشراء حتى 90% من الأسهم بسعر 41.5 جنيه للسهم.',
      'فترة سريان العرض من 12/01/2027 حتى 08/02/2027.',
    ],
  });
  expect(listActions(reading)).toMatchObject([
    { facts: { action: 'resumption', time: '11:15' } },
    {
      stage: 'approved',
      facts: {
        bidder: { ar: 'شركة النورس القابضة' },
        pricePerShare: 41.5,
        stakePercent: 90,
        offerStart: '2027-01-12',
        offerEnd: '2027-02-08',
      },
    },
  ]);
});

test("a bidder's resumption is no offer for the bidder's shares", () => {
  const body =
    'تقرر إعادة التعامل بعد الموافقة على عرض الشراء الإجباري لشراء 90% من أسهم رأس مال شركة البردي للورق';
  expect(readFiling({ ar: ['إعادة التعامل على X', body] }).otherActions[0].facts.hasUnknownTarget).toBe(true);
});

test("a resumption after an assembly's decisions calls no assembly", () => {
  const body = 'تقرر إعادة التعامل بعد إرسال قرارات الجمعية العامة العادية المقرر انعقادها يوم 10/01/2027';
  expect(readFiling({ ar: ['إعادة التعامل على X', body] }).otherActions).toBeUndefined();
});

test('words a moved cut-off with its new date', () => {
  const { reading, text } = deriveFromFiling({
    en: [
      'Release from X Concerning Coupon No. (7)',
      'The dividend date was changed to 27/01/2027 instead of 10/02/2027.',
    ],
  });
  expect(reading).toMatchObject({
    stage: 'correction',
    facts: { couponNumber: 7, formerDates: { cutOffDate: '2027-02-10' } },
  });
  expect(text.title.en).toBe('Revised: Oasis Glass – dividend cut-off moved to 27 January');
});

test('reads a moved date that has no year', () => {
  const { facts } = readFiling({
    en: ['Release from X', 'The dividend date was changed to 27/01 instead of 10/02'],
  });
  expect(facts).toEqual({ cutOffDate: '2027-01-27', formerDates: { cutOffDate: '2027-02-10' } });
});

test('reads the new date of an assembly that "was to be held"', () => {
  const body =
    'The postponement of the AGM that was to be held on 10/01/2027, thus it will be held on 11/01/2027';
  expect(readFiling({ en: ['Release from X', body] })).toMatchObject({
    stage: 'postponed',
    facts: { date: '2027-01-11' },
  });
});

test("does not take a tender offer's minimum for its stake", () => {
  const body = 'إيداع مشروع عرض شراء إجباري بحد أدنى للتنفيذ عدد 510,000 سهم تمثل 51% من الأسهم';
  expect(readFiling({ ar: ['بيان من X', body] }).facts).toEqual({ action: 'tender_offer' });
});

test('a vote against a proposed dividend cancels it', () => {
  expect(
    readFiling({ en: ['Release from X', 'The assembly voted against the proposed dividend'] }).stage,
  ).toBe('cancelled');
});

test("reads each of a board's decisions from plain prose", () => {
  const body = [
    'The board approved the budget, with a net profit of EGP 90 million.',
    'It approved a dividend of EGP 0.75 per share.',
    'It approved increasing the issued capital from EGP 200 million to EGP 250 million.',
  ].join('\n');
  expect(
    readProseActions({ title: 'Board decisions', body, publishedAt: new Date('2027-01-10') }),
  ).toMatchObject([
    { topic: 'dividend', stage: 'proposed', facts: { perShare: 0.75 } },
    { topic: 'capital', stage: 'proposed', facts: { oldCapital: 200e6, newCapital: 250e6 } },
  ]);
});
