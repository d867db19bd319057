import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

function readCapital(title, ...lines) {
  return readTopic('capital', title, { body: lines.join('\n') }).facts;
}

test.each([
  ['بواقع 0.25 سهم مجاني لكل 1 سهم أصلي', 0.25],
  ['سهم مجاني لكل 5 أسهم', 0.2],
  ['سهم واحد مجاني لكل خمسة أسهم أصلية', 0.2],
  ['سهم مجاني لكل سهمين', 0.5],
  ['سهمين مجانيين لكل سهم', 2],
  ['ربع سهم مجاني لكل سهم أصلي', 0.25],
  ['0.1 bonus share for each 1 original share', 0.1],
  ['three free shares for every four shares held', 0.75],
  ['a 1-for-8 bonus issue', 0.125],
  ['سهم ونصف مجاني لكل سهم', 1.5],
  ['توزيع أسهم مجانية بنسبة 20% من رأس المال', 0.2],
  ['1/3 سهم مجاني لكل سهم', 1 / 3],
  ['Bonus shares 1 for 10', 0.1],
  ['Bonus shares 10:1', undefined],
  ['EGP 2bn bonus shares for 2026', undefined],
])('reads the bonus ratio of "%s"', (title, shareRatio) => {
  expect(readCapital(title)).toEqual({ action: 'bonus', shareRatio });
});

test.each([
  ['تجزئة السهم بنسبة 10:1', 10],
  ['Stock split 1:5', 5],
  ['A 1-for-10 stock split', undefined],
])('reads the split ratio of "%s"', (title, shareRatio) => {
  expect(readCapital(title)).toEqual({ action: 'split', shareRatio });
});

test('reads the three dates of a bonus issue', () => {
  expect(
    readCapital(
      'تعلن عن توزيع أسهم مجانية',
      'تاريخ نهاية الحق : 20/01/2027',
      'تاريخ التداول على السهم غير محمل بالحق : 21/01/2027',
      'تاريخ التوزيع : 21/01/2027',
    ),
  ).toEqual({ action: 'bonus', cutOffDate: '2027-01-20', exDate: '2027-01-21', paymentDate: '2027-01-21' });
});

test.each([
  [
    [
      'دعوة قدامى المساهمين للاكتتاب بواقع سهم لكل سهمين بسعر 2.5 جنيه للسهم بالإضافة إلى مصاريف إصدار 2 قرش',
      'نهاية الحق في الاكتتاب : 19/01/2027',
      'يفتح باب الاكتتاب من 24/01/2027 حتى 22/02/2027',
      'ويتم تداول حق الاكتتاب من 24/01/2027 حتى 17/02/2027',
    ],
  ],
  [
    [
      'Rights issue of 0.5 share for each share',
      'Trading on the subscription right runs from 24/01/2027 to 17/02/2027',
      'Subscription Price : EGP 2.5',
      'Record Date : 19/01/2027',
      'Subscription Start Date : 24/01/2027',
      'Subscription End Date : 22/02/2027',
    ],
  ],
])('reads the terms of a rights issue: %j', (lines) => {
  expect(readCapital(...lines)).toEqual({
    action: 'rights',
    shareRatio: 0.5,
    pricePerShare: 2.5,
    currency: 'EGP',
    cutOffDate: '2027-01-19',
    subscriptionStart: '2027-01-24',
    subscriptionEnd: '2027-02-22',
  });
});

test.each([
  'تجزئة القيمة الاسمية للسهم من جنيه واحد إلى 20 قرشًا',
  'تجزئة السهم إلى 5 أسهم',
  'Stock split of the par value from EGP 10 to EGP 2',
  'A 5-for-1 stock split',
])('reads a split into five from "%s"', (title) => {
  expect(readCapital(title)).toEqual({ action: 'split', shareRatio: 5 });
});

test('takes the issued capital, not the authorized capital', () => {
  expect(
    readCapital(
      'زيادة رأس المال المرخص به من مليار جنيه إلى 3 مليارات جنيه والمصدر من 200.000.000 جنيه إلى 500.000.000 جنيه',
    ),
  ).toEqual({ action: 'increase', oldCapital: 2e8, newCapital: 5e8, currency: 'EGP' });
});

test('does not take the size of a change for the new capital', () => {
  expect(readCapital('Oasis approves EGP 60m capital cut')).toEqual({ action: 'decrease' });
});

test.each([
  ["a subsidiary's increase", 'تابعة للواحة ترفع رأسمالها إلى 1.2 مليار جنيه'],
  ["another company's increase", 'الواحة ترفع رأسمال «النورس» إلى 1.2 مليار جنيه'],
])('reads no facts from %s', (_, title) => {
  expect(readTopic('capital', title).facts).toEqual({});
});

test('free shares for employees are no bonus issue', () => {
  expect(readTopic('capital', 'زيادة رأس المال بأسهم مجانية لنظام إثابة العاملين').facts.action).toBe(
    'increase',
  );
});

test('reads a capital increase that funds subsidiaries', () => {
  const { facts } = readTopic('capital', 'الواحة ترفع رأسمالها لتمويل شركاتها التابعة إلى 1.2 مليار جنيه');
  expect(facts.newCapital).toBe(1.2e9);
});

test('an increase without pre-emptive rights is no rights issue', () => {
  expect(readTopic('capital', 'زيادة رأس المال دون إعمال حق الأولوية في الاكتتاب').facts.action).toBe(
    'increase',
  );
});

test('reads a reverse split from its par values', () => {
  expect(readCapital('Reverse stock split, changing the par value from EGP 0.20 to EGP 1')).toEqual({
    action: 'reverse_split',
    shareRatio: 0.2,
  });
});

test.each([
  ['حق اكتتاب، سعر الاكتتاب 2.05 جنيه، منها 2 جنيه للسهم و5 قروش مصاريف إصدار', 2],
  ['A rights issue at a par value of EGP 2 plus a premium of EGP 3', 5],
  ['حق اكتتاب بالقيمة الاسمية 50 قرشًا للسهم بالإضافة إلى 0.0075 جنيه للسهم مصاريف إصدار', 0.5],
  ['حق اكتتاب بالقيمة العادلة البالغة 12 جنيهًا للسهم، منها قيمة اسمية 2 جنيه و10 جنيهات علاوة إصدار', 12],
  ['A rights issue at a par value of EGP 2 plus a premium that the board will set', undefined],
])('the subscription price of "%s" is %s', (title, expected) => {
  expect(readCapital(title).pricePerShare).toBe(expected);
});

test('disputes a capital that misses its stated increase', () => {
  const title = 'زيادة رأس المال من 40 مليون جنيه إلى 600 مليون جنيه بزيادة قدرها 20 مليون جنيه';
  expect(readTopic('capital', title).disputedFacts).toEqual(['oldCapital', 'newCapital']);
});

test('disputes a ratio that needs more shares than the increase has', () => {
  const title = 'A capital increase from EGP 40m to EGP 80m by a rights issue of 2 shares for each share';
  expect(readTopic('capital', title).disputedFacts).toEqual(['shareRatio']);
});

test('a second round has no ratio', () => {
  const lines = [
    'عدد الأسهم قبل الاكتتاب : 800 سهم',
    'عدد الأسهم بعد الاكتتاب : 1,000 سهم',
    'الأسهم المتبقية : 15 سهم',
  ];
  expect(readCapital('زيادة رأس المال', ...lines)).toEqual({ action: 'rights', isSecondRound: true });
});
