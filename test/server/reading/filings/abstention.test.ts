import { listActions } from '@egx/server/model/reading';
import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';
import { deriveFromFiling } from '../../../support/reports';

test.each([
  'Last year the company paid a dividend of EGP 2 per share',
  'سبق للشركة توزيع كوبون بواقع 2 جنيه للسهم',
  'قامت الشركة خلال عام 2024 بتوزيع كوبون بواقع 2 جنيه للسهم',
  'وافقت جمعية شركة طيبة، المملوكة للشركة بنسبة 99%، على توزيع كوبون بواقع 4 جنيهات للسهم',
  'وافق المجلس على زيادة رأس مال شركة طيبة من 50 مليون جنيه إلى 90 مليون جنيه وهي إحدى الشركات التابعة',
  'ورد استدراك يحذف البند الخاص بشطب الشركة',
  'The company expects to pay a dividend of EGP 2 per share',
  'In 2019 the company increased its capital to EGP 400 million through bonus shares',
  'وافقت الجمعية العامة على توزيع أرباح نقدية على العاملين بقيمة 25 مليون جنيه',
  'قرر المجلس شطب فرع الشركة بالإسكندرية من السجل التجاري',
  'The board decided against delisting',
  'أقام مساهم دعوى ببطلان قرار الجمعية بزيادة رأس المال إلى 250 مليون جنيه',
  'The assembly approved the de-merger at EGP 2 per share',
  'قررت لجنة القيد إنذار الشركة بالشطب',
  'The listing committee decided to tell the company that it risks delisting',
])('"%s" announces no action', (body) => {
  expect(['company', 'routine']).toContain(readRelease(body).topic);
});

test('an amount with no decision and no date is not worded as a dividend in force', () => {
  const { text } = deriveFromFiling({
    en: ['Release from X', 'A letter mentions a dividend of EGP 5 per share'],
  });
  expect(text.title.en).toBe('Oasis Glass – notice on dividend of EGP 5 a share');
});

test.each([
  'رفضت الجمعية العامة مقترح توزيع 2 جنيه للسهم ووافقت على توزيع 1 جنيه للسهم',
  'The AGM rejected the proposed dividend of EGP 2 per share and approved a dividend of EGP 1 per share',
])('takes the approved amount of "%s", and not the rejected one', (body) => {
  expect(readRelease(body)).toMatchObject({ stage: 'approved', facts: { perShare: 1 } });
});

test('a dividend that is a part of the capital has no amount per share', () => {
  expect(readRelease('اقتراح توزيع أرباح نقدية بنسبة 20% من رأس المال').facts).toEqual({ percentOfPar: 20 });
});

test.each([
  'The assembly approved a dividend of EGP 5 for every 10 shares',
  'وافقت الجمعية على توزيع أرباح نقدية بواقع 3 جنيهات لكل 10 أسهم',
  'The assembly approved a dividend of USD 0.10 per GDR',
  'The assembly approved a dividend of EGP 0.90 per preferred share',
  'وافقت الجمعية على توزيع كوبون 1.9 جنيه للسهم بعد خصم الضريبة',
])('"%s" has no gross amount for one ordinary share', (body) => {
  expect(readRelease(body).facts).toEqual({});
});

test.each([
  'ورد أن قيمة الكوبون 1.5 جنيه للسهم والصحيح 1.05 جنيه للسهم',
  'The dividend was wrongly stated as EGP 1.50 per share. It is EGP 1.05 per share.',
])('disputes the two amounts of "%s"', (body) => {
  expect(readRelease(body).disputedFacts).toEqual(['perShare']);
});

test.each([
  'وافق المجلس على زيادة رأس مال طيبة من 50 مليون جنيه إلى 90 مليون جنيه وهي إحدى الشركات التابعة',
  'The board approved increasing the capital of Tiba to EGP 90 million. Tiba is a wholly owned subsidiary.',
  'A dividend of EGP 4 per share was approved by its subsidiary Tiba',
])('does not give the issuer the figures of "%s"', (body) => {
  expect(readRelease(body).facts).toEqual({});
});

test('an offer for a subsidiary that explains a resumption is no offer for the issuer', () => {
  const reading = readRelease('تقرر إعادة التعامل على السهم حيث تلقى المجلس عرض شراء لشركة طيبة التابعة');
  expect([reading.topic, reading.otherActions]).toEqual(['halt', undefined]);
});

test('a price that excludes the premium is not the subscription price', () => {
  const body = 'The board approved a rights issue at a price of EGP 2 per share plus a premium of EGP 3';
  expect(readRelease(body).facts).toEqual({ action: 'rights' });
});

test.each([
  'The board recommended that no dividend be paid for 2026, against EGP 2 per share for 2025',
  'قرر المجلس عدم توزيع أرباح عن عام 2026 علماً بأن كوبون العام السابق كان 2 جنيه للسهم',
])('the refused dividend of "%s" does not take the prior amount', (body) => {
  const { stage, facts } = readRelease(body);
  expect([stage, facts]).toEqual(['cancelled', {}]);
});

test('a resumption does not take the date of its suspension', () => {
  const { facts } = readRelease(
    'EGX decided to lift the suspension imposed on 03/01/2027, effective 11/01/2027',
  );
  expect(facts).toEqual({ action: 'resumption', date: '2027-01-11' });
});

test('a headline with unbalanced quotation marks is not quoted', () => {
  const { kind, facts } = readRelease(
    'Referring to the news published under the title “Oasis Glass Industries”, has a long-term plan to open three more furnaces in Upper Egypt before the end of the decade”, the company sent a release',
  );
  expect([kind, facts.quote]).toEqual(['press_response', undefined]);
});

test.each([
  ['a comma that may be a decimal point', 'تم الاستحواذ على 100% من أسهم شركة طيبة بقيمة 41,250 مليون جنيه'],
  ['a scale that is stated twice', 'The company acquired 60% of Tiba Foods for EGP 41,250,000 million'],
  ['a count of shares', 'A tender offer was submitted to purchase 30 million stock of the company'],
  [
    'the capital after a merger',
    'The board approved the merger, and the capital of the merging company will be EGP 300 million',
  ],
  [
    'the ends of a capital increase',
    'The company acquired 60% of Tiba Foods by raising its capital from EGP 90 million to EGP 120 million',
  ],
  ["the target's equity", 'The company acquired 60% of Tiba Foods, whose total equity is EGP 90 million'],
])('a deal has no value from %s', (_description, body) => {
  const deal = listActions(readRelease(body)).find(({ topic }) => topic === 'deal');
  expect(deal.facts).not.toHaveProperty('value');
});

test.each([
  'قررت الشركة زيادة رأس المال بالاكتتاب لقدامى المساهمين بواقع سهم لكل 6,250 سهم أصلية',
  'قررت الشركة زيادة رأس المال لقدامى المساهمين بعدد 80,000,000 سهم بقيمة اسمية لكل سهم 5 جنيه',
])('"%s" has no share ratio', (body) => {
  const { facts } = readRelease(body);
  expect([facts.action, facts.shareRatio]).toEqual(['rights', undefined]);
});

test.each(['authorized', 'authorize', 'allowed', 'licensed'])(
  'the %s capital is not the issued one',
  (word) => {
    const { facts } = readRelease(
      `The assembly approved 1 bonus share for every 4 shares, increasing the ${word} capital from EGP 100 million to EGP 250 million`,
    );
    expect(facts).toEqual({ action: 'bonus', shareRatio: 0.25 });
  },
);

test.each([
  'لا يوجد أي مقترح لتوزيع الأرباح حتى الآن',
  'There was no proposal for a cash dividend until now',
])('"%s" cancels no dividend', (body) => {
  expect(readRelease(body).stage).not.toBe('cancelled');
});
