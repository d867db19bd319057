import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

function readDividend(...lines) {
  return readTopic('dividend', 'Declares Cash Dividends', { body: lines.join('\n') });
}

test.each([
  ['Dividend per Share : EGP 16.000', 16, 'EGP'],
  ['Dividend per Share : US $ 0.300', 0.3, 'USD'],
  ['Dividend per Share : 1.500 LE', 1.5, 'EGP'],
  ['Dividend per Share :\nEGP 2', 2, 'EGP'],
  ['Currency : USD\nDividend per Share : 0.12', 0.12, 'USD'],
  ['Dividend per Share (EGP) : 0.12', 0.12, 'EGP'],
  ['Dividend per Share : 0.12', 0.12, undefined],
  ['قيمة الكوبون : 15 قرش للسهم', 0.15, 'EGP'],
  ['A dividend of 2.5 US cents per share', 0.025, 'USD'],
  ['A regular dividend of EGP 1.00 and a special one of EGP 1.50', 2.5, 'EGP'],
  ['كوبون بواقع 3 جنيهات، منها توزيع عادي 2 جنيه وتوزيع استثنائي جنيه واحد', 3, 'EGP'],
  ['قيمة الكوبون : 7 سنت', 0.07, 'USD'],
  ['قيمة الكوبون : 1.8999999998 جم للسهم', 1.9, 'EGP'],
  ['قيمة الكوبون : 0.50 جنيه (خمسون قرشًا)', 0.5, 'EGP'],
  ['قيمة الكوبون : 1.25 جنيه (فقط واحد جنيه وخمسة وعشرون قرشًا)', 1.25, 'EGP'],
])('reads the amount of "%s"', (line, perShare, currency) => {
  expect(readDividend(line).facts).toEqual({ perShare, currency });
});

test.each([
  ['Dividend Date', 'Ex-Dividend Date', 'Payment Date'],
  ['Dividend (Due) Date', 'Ex-Dividend Date', 'Distribution Date'],
  ['Record Date', 'Ex-Date', 'Dividend Payment Date'],
  ['تاريخ نهاية الحق', 'تاريخ تحريك الحدود السعرية', 'تاريخ التوزيع'],
  ['تاريخ نهاية الحق في التوزيع', 'تاريخ التداول على السهم غير محمل بالحق', 'تاريخ الصرف'],
])('tells apart %s, %s and %s', (cutOff, ex, payment) => {
  expect(
    readDividend(`${payment} : 24/01/2027`, `${cutOff} : 19/01/2027`, `${ex} : 20/01/2027`).facts,
  ).toEqual({
    cutOffDate: '2027-01-19',
    exDate: '2027-01-20',
    paymentDate: '2027-01-24',
  });
});

test.each([
  'قررت الجمعية المنعقدة في 05/01/2027 توزيع كوبون بواقع جنيهين للسهم لحامل السهم حتى نهاية جلسة 19/01/2027، ويصرف اعتبارًا من 24/01/2027',
  'تقرر توزيع الكوبون بواقع 2 جنيه للسهم اعتبارًا من 24/01/2027 وذلك لحامل السهم حتى نهاية جلسة 19/01/2027',
  'The AGM held on 5 January approved EGP 2 per share for shareholders of record on 19 January, payable on 24 January',
])('reads a dividend in prose: %s', (text) => {
  expect(readDividend(text).facts).toEqual({
    perShare: 2,
    currency: 'EGP',
    cutOffDate: '2027-01-19',
    paymentDate: '2027-01-24',
  });
});

test.each([
  [
    'repeated fields',
    [
      'Dividend per Share : EGP 1.25',
      'Dividend Date : 19/01/2027',
      'Payment Date : 24/01/2027',
      'Dividend per Share : EGP 0.75',
      'Payment Date : 30/06/2027',
    ],
  ],
  [
    'fields after a total',
    [
      'قيمة الكوبون : 2 جنيه',
      'تاريخ نهاية الحق : 19/01/2027',
      'قيمة الكوبون : 1.25 جنيه (القسط الأول)',
      'تاريخ التوزيع : 24/01/2027',
      'قيمة الكوبون : 75 قرش (القسط الثاني)',
      'تاريخ التوزيع : 30/06/2027',
    ],
  ],
  [
    'prose',
    [
      'ينتهي الحق في الكوبون بجلسة 19 يناير',
      'ويصرف الكوبون بواقع جنيهين للسهم على قسطين، الأول 1.25 جنيه في 24 يناير والثاني 75 قرشًا في 30 يونيو',
    ],
  ],
  [
    'a list',
    [
      'تاريخ نهاية الحق : 19/01/2027',
      'القسط الأول: 1.25 جنيه اعتبارًا من 24/01/2027',
      'القسط الثاني: 0.75 جنيه اعتبارًا من 30/06/2027',
    ],
  ],
])('reads two instalments from %s', (_, lines) => {
  const firstDates = { cutOffDate: '2027-01-19', paymentDate: '2027-01-24' };
  expect(readDividend(...lines).facts).toEqual({
    perShare: 2,
    currency: 'EGP',
    ...firstDates,
    instalments: [
      { perShare: 1.25, ...firstDates },
      { perShare: 0.75, paymentDate: '2027-06-30' },
    ],
  });
});

test('adds up instalments in dollars, also when the first equals the sum of the others', () => {
  const lines = [
    ['0.2', '24/01/2027'],
    ['0.1', '25/04/2027'],
    ['0.1', '25/07/2027'],
  ].map(([amount, date]) => `Dividend per Share : US $ ${amount}\nPayment Date : ${date}`);
  expect(readDividend(...lines).facts).toMatchObject({ perShare: 0.4, currency: 'USD' });
});

test('divides a total into equal instalments', () => {
  const { facts } = readDividend(
    'A dividend of EGP 3 per share is paid in two equal instalments on 24 January and 30 June',
  );
  expect(facts.instalments).toEqual([
    { perShare: 1.5, paymentDate: '2027-01-24' },
    { perShare: 1.5, paymentDate: '2027-06-30' },
  ]);
});

test('does not add the first instalment to the total that contains it', () => {
  const { facts } = readDividend(
    'قيمة الكوبون : 2 جنيه على قسطين',
    'القسط الأول : 1.25 جنيه',
    'تاريخ التوزيع : 24/01/2027',
  );
  expect(facts).toEqual({ perShare: 2, currency: 'EGP' });
});

test('does not add up one payment stated for two share lines', () => {
  const lines = ['Dividend per Share : US $ 0.05', 'Payment Date : 24/01/2027'];
  expect(readDividend(...lines, ...lines).facts).toEqual({
    perShare: 0.05,
    currency: 'USD',
    paymentDate: '2027-01-24',
  });
});

test.each([
  ['الواحة توزع 300 مليون جنيه أرباحًا على المساهمين', { totalAmount: 3e8 }],
  ['الواحة تربح 900 مليون جنيه وتقترح توزيع 40 قرشًا للسهم', { perShare: 0.4 }],
  ['40 قرشًا كوبون الواحة', { perShare: 0.4 }],
  ['Oasis to pay EGP 0.4/shr, up from EGP 0.3', { perShare: 0.4 }],
  ['الواحة ترفع الكوبون من 30 قرشًا إلى 40 قرشًا', { perShare: 0.4 }],
])('tells the dividend from other amounts in "%s"', (title, expected) => {
  expect(readTopic('dividend', title).facts).toEqual({ currency: 'EGP', ...expected });
});

test.each([
  ['no calendar day', '31/02/2027'],
  ['a year early', '19/01/2026'],
  ['a year late', '19/01/2028'],
])('omits and marks a cut-off that is %s', (_, date) => {
  expect(readDividend(`Dividend Date : ${date}`, 'Payment Date : 24/03/2027')).toEqual({
    topic: 'dividend',
    facts: { paymentDate: '2027-03-24' },
    hasImpossibleDate: true,
  });
});

test('omits both dates when the payment precedes the cut-off', () => {
  expect(readDividend('Dividend Date : 02/03/2027', 'Payment Date : 02/14/2027')).toEqual({
    topic: 'dividend',
    facts: {},
    hasImpossibleDate: true,
  });
});

test.each([
  'تعديل مقترح توزيع 1.25 جنيه للسهم ليصبح الكوبون 1.50 جنيه للسهم',
  'The AGM amended the proposed dividend of EGP 1.25 per share to EGP 1.50 per share',
])('takes the amended amount of "%s"', (title) => {
  expect(readTopic('dividend', title).facts.perShare).toBe(1.5);
});

test("reads no facts from a subsidiary's dividend", () => {
  expect(readTopic('dividend', 'تابعة لـ«الواحة» توزع 3 جنيهات للسهم').facts).toEqual({});
});

test.each([
  ['Postponing the dividend payment from 24/01/2027 to 31/01/2027', '2027-01-31'],
  ['تعديل تاريخ صرف الكوبون من 24/01/2027 إلى يوم الأربعاء 20/01/2027', '2027-01-20'],
  ['The dividend is payable from 24/01/2027 to 31/01/2027', '2027-01-24'],
])('"%s" has the payment date %s', (title, expected) => {
  expect(readTopic('dividend', title).facts.paymentDate).toBe(expected);
});
