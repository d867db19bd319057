import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveFromFiling, readVersions } from '../../../support/reports';

function createResults(arabicProfit, englishProfit) {
  return {
    ar: ['X تعلن نتائج أعمالها', 'العملة : جنيه مصري', `صافي الربح : ${arabicProfit}`],
    en: ['X Reports its Results', 'Currency : EGP', `Net Profit : ${englishProfit}`],
  };
}

function createCall(arabicDate, englishDate) {
  return {
    ar: ['X - دعوة الجمعية العامة العادية', `دعوة الجمعية المقرر انعقادها يوم ${arabicDate}`],
    en: ['X - AGM Invitation', `The AGM is to be held on ${englishDate}`],
  };
}

function listFacts(versions, name) {
  return readVersions(versions).map(({ reading }) => reading.facts[name]);
}

test('each language keeps a figure that nothing settles', () => {
  expect(listFacts(createResults('1,200,000', '1,700,000'), 'netProfit')).toEqual([1_200_000, 1_700_000]);
});

test('the event omits and flags a figure that nothing settles', () => {
  const { reading, flagReasons } = deriveFromFiling(createResults('1,200,000', '1,700,000'));
  expect([reading.facts.netProfit, flagReasons]).toEqual([undefined, ['implausible_figures']]);
});

test('a scale that one language states applies to both', () => {
  expect(listFacts(createResults('48,250 القيمة بالألف', '48,250'), 'netProfit')).toEqual([
    48_250_000, 48_250_000,
  ]);
});

test('a mistyped number gives way to the other language', () => {
  expect(listFacts(createResults('1,2000', '12,000'), 'netProfit')).toEqual([12_000, 12_000]);
});

test.each([
  ['an impossible date', '03/02/2021'],
  ['a date with the month first', '02/03/2027'],
])('%s in the translation gives way to the original', (_, englishDate) => {
  const { reading, flagReasons } = deriveFromFiling(createCall('03/02/2027', englishDate));
  expect([reading.facts.date, flagReasons]).toEqual(['2027-02-03', []]);
});

test('a period of years ago gives way to a recent one', () => {
  const versions = {
    ar: ['بيان من X', 'نتائج الأعمال عن الفترة المنتهية في 30/09/2026'],
    en: ['Release from X', 'The financial results for the period ended 31/03/2022'],
  };
  expect(listFacts(versions, 'period')).toEqual([{ end: '2026-09-30' }, { end: '2026-09-30' }]);
});

test('arithmetic settles which language has the right capital', () => {
  const versions = {
    ar: [
      'X - زيادة رأس المال',
      'زيادة رأس المال من 40 مليون جنيه إلى 600 مليون جنيه بزيادة قدرها 20 مليون جنيه',
    ],
    en: ['X - Capital Increase', 'A capital increase from EGP 40 million to EGP 60 million'],
  };
  expect(listFacts(versions, 'newCapital')).toEqual([60e6, 60e6]);
});

test('an action that only the translation names, without a figure, is not reported', () => {
  const versions = {
    ar: ['بيان من X', 'بيان بخصوص القوائم المالية'],
    en: ['Release from X', 'Release concerning the capital increase'],
  };
  expect(readVersions(versions).map(({ reading }) => reading.topic)).toEqual(['routine', 'routine']);
});

test('the order of the languages does not change their readings', () => {
  const profit = fc.integer({ min: 1, max: 1e9 }).map((value) => value.toLocaleString('en-US'));
  fc.assert(
    fc.property(profit, profit, (arabicProfit, englishProfit) => {
      const { ar, en } = createResults(arabicProfit, englishProfit);
      expect(readVersions({ en, ar }).toReversed()).toEqual(readVersions({ ar, en }));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a period is no full year when only the translation calls it one', () => {
  const versions = {
    ar: ['بيان من X بخصوص نتائج أعمال الشركة', 'نتائج الأعمال عن الفترة المالية المنتهية في 30/09/2026'],
    en: ['Release from X Regarding its Financial Results', 'Results for the fiscal year ended 30/09/2026'],
  };
  expect(listFacts(versions, 'period')).toEqual([{ end: '2026-09-30' }, { end: '2026-09-30' }]);
});

test('a capital that the translation makes a thousand times larger is withheld', () => {
  const { reading } = deriveFromFiling({
    ar: ['بيان من X', 'وافقت الجمعية على زيادة رأس المال المصدر من 120 مليون جنيه إلى 154.375 مليون جنيه'],
    en: [
      'Release from X',
      'The assembly approved a capital increase from EGP 120 million to EGP 154,375 million',
    ],
  });
  expect(reading.facts).toEqual({ action: 'increase', currency: 'EGP', oldCapital: 120e6 });
});
