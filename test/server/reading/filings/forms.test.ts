import { getSourceText } from '@egx/server/model/reading';
import { mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { deriveFromFiling, readFiling, readVersions } from '../../../support/reports';

const COMMITTEE_APPROVAL =
  'قررت لجنة قيد الأوراق المالية بجلستها المنعقدة بتاريخ 06/01/2027 الموافقة على ما يلي :';

describe('the results form', () => {
  test.each([
    ['Currency : EGP', 'Net Profit : 45,300,000-', -45_300_000],
    ['Currency : EGP', 'Net Profit : (45,300,000)', -45_300_000],
    ["Currency : EGP '000", 'Net Profit : 45,300', 45_300_000],
    ['Currency : EGP', 'Net Loss : 45.3 Value In Million', -45_300_000],
    ['Currency : EGP', 'Net Profit : 45.300', undefined],
    ['Currency : EGP', 'Net Profit : 45,3000', undefined],
    ['Currency : EGP', 'Net Profit before Taxes : 45,300', undefined],
  ])('reads "%s" and "%s" as %s', (currency, row, expected) => {
    expect(readFiling({ en: ['X Reports its Results', currency, row] }).facts.netProfit).toBe(expected);
  });

  test('keeps both bases of one filing', () => {
    const { facts } = readFiling({
      en: [
        'X Reports 9 Months Results',
        'F/S Standalone Period : From 01/01/2026 To 30/09/2026',
        'Net Profit : 700',
        'F/S Consolidated Period : From 01/01/2026 To 30/09/2026',
        'Net Profit : 900',
      ],
    });
    expect(facts).toMatchObject({ basis: 'consolidated', netProfit: 900, standalone: { netProfit: 700 } });
  });
});

describe('the dividend form', () => {
  const FORM = [
    'X تعلن عن توزيع نقدي',
    'نوع التوزيع : نقدي',
    'القسط الأول: قيمته 1.25 جنيه ويصرف اعتبارًا من 24/01/2027',
    'القسط الثاني: قيمته 0.50 جنيه ويصرف اعتبارًا من 25/04/2027',
    'رقم الكوبون : 9',
    'قيمة الكوبون : 1.750 جنيه',
    'تاريخ نهاية الحق :19/01/2027',
  ];

  test('reads a total that follows its instalments', () => {
    expect(readFiling({ ar: FORM }).facts).toMatchObject({
      couponNumber: 9,
      perShare: 1.75,
      instalments: [{ perShare: 1.25 }, { perShare: 0.5, paymentDate: '2027-04-25' }],
    });
  });

  test('keeps the source span of each fact', () => {
    const [item] = readVersions({ ar: FORM });
    expect(mapValues(item.reading.spans, (span) => getSourceText(item).slice(...span))).toEqual({
      couponNumber: '9',
      perShare: '1.750 جنيه',
      cutOffDate: '19/01/2027',
      paymentDate: '24/01/2027',
    });
  });

  test('withholds and flags a total that its instalments miss', () => {
    const event = deriveFromFiling({ ar: FORM.map((line) => line.replace('1.750', '17.50')) });
    expect([event.reading.facts.perShare, event.flagReasons]).toEqual([undefined, ['implausible_figures']]);
  });
});

describe('the capital forms', () => {
  test('reads the English rights form', () => {
    const { facts } = readFiling({
      en: [
        'X - Rights Issue',
        'Subscription Price : EGP 0.40',
        'Entitled to Rights Issue till : 19/01/2027',
        'Beginning Date of Subscription to Rights Issue : 24/01/2027',
        'Ending Date of Subscription to Rights Issue : 22/02/2027',
        'Number of Shares Prior to Right Offering : 80,000,000 shares',
        'Number of Shares Pursuant to Rights Offering : 100 Million shares',
      ],
    });
    expect(facts).toEqual({
      action: 'rights',
      shareRatio: 0.25,
      pricePerShare: 0.4,
      currency: 'EGP',
      cutOffDate: '2027-01-19',
      subscriptionStart: '2027-01-24',
      subscriptionEnd: '2027-02-22',
    });
  });

  test("reads a right's listing, without taking its trading period for the subscription", () => {
    const reading = readFiling({
      ar: [
        'قيد حق اكتتاب منفصل شركة الواحه للزجاج',
        COMMITTEE_APPROVAL,
        'أولًا: قيد حقوق الاكتتاب في زيادة رأس المال من 80 مليون جنيه إلى 100 مليون جنيه، بالقيمة الاسمية 50 قرشًا للسهم بالإضافة إلى 0.006 جنيه للسهم مصاريف إصدار.',
        'الحق لحامل السهم حتى نهاية جلسة 19/01/2027، ويتداول من 24/01/2027 (تاريخ فتح باب الاكتتاب) وحتى 17/02/2027 (قبل تاريخ غلق باب الاكتتاب بثلاثة أيام).',
        'ثانيًا: تدرج الحقوق اعتبارًا من 20/01/2027 (تاريخ أول يوم لتداول السهم غير محمل بالحق) مع إيقاف التعامل عليها، وتخطر البورصة عند تعديل فترة الاكتتاب.',
      ],
    });
    expect(reading).toMatchObject({ companyIds: ['GLAS'], stage: 'approved' });
    expect(reading.facts).toEqual({
      action: 'rights',
      oldCapital: 80e6,
      newCapital: 100e6,
      pricePerShare: 0.5,
      currency: 'EGP',
      cutOffDate: '2027-01-19',
      exDate: '2027-01-20',
      subscriptionStart: '2027-01-24',
    });
  });

  test('words a reverse split', () => {
    const { text } = deriveFromFiling({
      ar: [
        'تعلن X عن تعديل القيمة الاسمية للسهم (ضم الأسهم)',
        'عدد الأسهم قبل التعديل : 1.200,000,000 سهم',
        'عدد الأسهم بعد التعديل: 300,000,000 سهم',
      ],
    });
    expect(text.title).toEqual({
      ar: '«الواحة للزجاج» تعلن دمج كل 4 أسهم في سهم واحد',
      en: 'Oasis Glass announces reverse split of every 4 shares into one',
    });
  });

  test('reads no cash dividend from the English bonus form', () => {
    const reading = readFiling({
      en: [
        'X Declares a Stock Dividends',
        'Dividend: 0.2 Share for each Underlying Share',
        'Dividend (Due) Date: 19/01/2027',
      ],
    });
    expect([reading.facts, reading.otherActions]).toEqual([
      { action: 'bonus', shareRatio: 0.2, cutOffDate: '2027-01-19' },
      undefined,
    ]);
  });
});

describe("the listing committee's forms", () => {
  test('reads no offering or delisting from the standing clauses of a temporary listing', () => {
    const reading = readFiling({
      ar: [
        'قيد أسهم شركة الواحة للزجاج (قيدًا مؤقتًا)',
        COMMITTEE_APPROVAL,
        'أولًا: قيد أسهم الشركة قيدًا مؤقتًا، مع طرح 25% من الأسهم خلال ستة أشهر واحتفاظ المؤسسين بنسبة 51% من أسهمهم.',
        'ويعتبر القيد كأن لم يكن في حالة عدم تنفيذ الطرح.',
      ],
    });
    expect([reading.facts, reading.otherActions]).toEqual([{ step: 'listing' }, undefined]);
  });

  test('reads a request to delist as a proposal without a date', () => {
    const { stage, facts } = readFiling({
      ar: [
        'طلب شطب اختياري لشركة الواحة للزجاج',
        'تعلن البورصة أن الشركة (GLAS.CA) تقدمت بتاريخ 10/01/2027 بطلب شطب اختياري بعد موافقة جمعيتها على الشطب.',
      ],
    });
    expect([stage, facts]).toEqual(['proposed', { action: 'delisting' }]);
  });

  test('reads a final delisting with the day of its removal', () => {
    const { stage, facts } = readFiling({
      ar: [
        'الشطب النهائي لقيد أسهم شركة الواحة للزجاج',
        COMMITTEE_APPROVAL,
        'أولًا: الشطب النهائي لقيد أسهم الشركة.',
        'ثانيًا: حذف بيانات الشركة من قاعدة البيانات اعتبارًا من بداية جلسة تداول 11/01/2027.',
      ],
    });
    expect([stage, facts]).toEqual(['declared', { action: 'delisting', date: '2027-01-11' }]);
  });

  test('does not rank the end of the grounds for a delisting as a delisting', () => {
    expect(deriveFromFiling({ ar: ['بيان من X', 'تفيد الشركة بأنه قد زالت أسباب الشطب'] }).importance).toBe(
      2,
    );
  });

  test('links each company of a list, and reads no offering from it', () => {
    const reading = readFiling({
      ar: [
        'قرار لجنة القيد بشأن بعض الشركات',
        'قررت لجنة القيد منح الشركات التالية مهلة لإرسال القوائم المالية وفق قواعد قيد وشطب الأوراق المالية.',
        'الواحه للزجاج (المجمعة)',
        'البردي للورق',
      ],
    });
    expect(reading).toMatchObject({ topic: 'routine', companyIds: ['GLAS', 'PAPR'] });
  });
});
