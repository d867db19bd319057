import { describe, expect, test } from 'vitest';
import { setUpJoiningHarness } from './harness';
import { createArticle, createFiling, createResultsFiling } from './records';

const harness = setUpJoiningHarness();

async function groupRecords(records) {
  await harness.ingestInOrder(records);
  return harness.getGrouping(records);
}

function createAgreementFiling(hour) {
  return createFiling(hour, 'Release from Lotusia Glass (LOTS.CA) Regarding the Signing of an Agreement', {
    body: 'Company Name : Lotusia Glass\nContent : Release from the company regarding the signing of an agreement.',
  });
}

test.each([
  ['a loan', 'لوتسيا للزجاج تحصل على قرض بقيمة 180 مليون جنيه'],
  ['a tax debt', 'مديونية لوتسيا للزجاج للضرائب تبلغ 180 مليون جنيه بنهاية يونيو'],
  ['a ranking', 'لوتسيا للزجاج تتصدر مبيعات القطاع بـ4 مليارات جنيه في النصف الأول'],
  ["a project's sales", 'لوتسيا للزجاج تحقق 900 مليون جنيه مبيعات في مشروع الساحل'],
])('%s stays apart from the results of the same day', async (_, title) => {
  expect(await groupRecords([createResultsFiling(0), createArticle(2, title)])).toEqual([0, 1]);
});

describe('two articles about one company', () => {
  test.each([
    [
      'deals for two firms of one trade',
      2,
      'لوتسيا للزجاج تستحوذ على نوفيرا للعبوات',
      'لوتسيا للزجاج تستحوذ على تيرانا للعبوات',
    ],
    [
      'two deals in two languages',
      2,
      'لوتسيا للزجاج تستحوذ على نوفيرا',
      'Lotusia Glass acquires Baltim Sands',
    ],
    [
      'two trades of a holder',
      3,
      'مساهم يبيع حصة في لوتسيا للزجاج بقيمة 12 مليون جنيه',
      'مساهم يبيع حصة في لوتسيا للزجاج بقيمة 47 مليون جنيه',
    ],
    [
      'two purchases of treasury shares',
      24,
      'لوتسيا للزجاج تشتري 350 ألف سهم خزينة',
      'لوتسيا للزجاج تشتري 120 ألف سهم خزينة',
    ],
    [
      'approvals by two bodies',
      72,
      'عمومية لوتسيا للزجاج توافق على زيادة رأس المال إلى 640 مليون جنيه',
      'الرقابة المالية توافق على زيادة رأس مال لوتسيا للزجاج إلى 640 مليون جنيه',
    ],
    [
      'an application and its approval',
      72,
      'لوتسيا للزجاج تتقدم بمستندات زيادة رأس المال إلى 640 مليون جنيه',
      'البورصة تعتمد زيادة رأس مال لوتسيا للزجاج إلى 640 مليون جنيه',
    ],
    [
      'two steps of an offering',
      3,
      'تغطية الطرح العام لأسهم لوتسيا للزجاج 4 مرات',
      'لوتسيا للزجاج تحدد سعر الطرح النهائي',
    ],
  ])('stay apart for %s', async (_, hour, firstTitle, secondTitle) => {
    expect(await groupRecords([createArticle(0, firstTitle), createArticle(hour, secondTitle)])).toEqual([
      0, 1,
    ]);
  });

  test('join across languages by a transliterated name', async () => {
    const records = [
      createArticle(0, 'لوتسيا للزجاج تتعاون مع نوفيرا في إعادة التدوير'),
      createArticle(6, 'Lotusia Glass teams up with Novera on recycling'),
    ];
    expect(await groupRecords(records)).toEqual([0, 0]);
  });
});

describe('a filing that only announces an agreement', () => {
  const SUPPLY_TITLE = 'لوتسيا للزجاج توقع اتفاقية توريد مع «نوفيرا»';
  const SOLAR_TITLE = 'لوتسيا للزجاج تتعاقد مع «شمسنا» على محطة كهرباء';

  test('takes the article that follows it', async () => {
    expect(await groupRecords([createAgreementFiling(0), createArticle(2, SUPPLY_TITLE)])).toEqual([0, 0]);
  });

  test('joins the article that precedes it', async () => {
    expect(await groupRecords([createArticle(0, SUPPLY_TITLE), createAgreementFiling(20)])).toEqual([0, 0]);
  });

  test('takes no second agreement', async () => {
    const records = [createAgreementFiling(0), createArticle(2, SUPPLY_TITLE), createArticle(3, SOLAR_TITLE)];
    expect(await groupRecords(records)).toEqual([0, 0, 1]);
  });

  test('stays alone when two agreements fit it', async () => {
    const records = [createArticle(0, SUPPLY_TITLE), createArticle(1, SOLAR_TITLE), createAgreementFiling(3)];
    expect(await groupRecords(records)).toEqual([0, 1, 2]);
  });
});
