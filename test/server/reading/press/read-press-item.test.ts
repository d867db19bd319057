import { createCompanyDirectory } from '@egx/server/model/company';
import { readItem } from '@egx/server/reading/read-report';
import { parseItemRecord } from '@egx/server/sources/records';
import { describe, expect, test } from 'vitest';
import { DIRECTORY, PUBLICATION_DAY } from '../../../support/reading';

const [GLASS] = DIRECTORY.companies;

function createIssuer(ticker, isin, name, overrides = {}) {
  const names = { nameAr: null, shortNameAr: null, nameEn: name, shortNameEn: name, formerSymbols: [] };
  return { ...GLASS, id: ticker, symbol: `${ticker}.CA`, isin, ...names, ...overrides };
}

const directory = createCompanyDirectory([
  ...DIRECTORY.companies,
  createIssuer('SPAC', 'EGS00051C016', 'Horus Acquisition'),
  createIssuer('GONE', 'EGS00061C017', 'Sphinx Mills', { isListed: false }),
]);

function readArticle(title, body = '') {
  const record = { kind: 'news', title, body, publishedAt: `${PUBLICATION_DAY}T11:00` };
  return readItem(parseItemRecord(record, 'paper.example'), directory);
}

describe('news that only shares the words of a material topic', () => {
  test.each([
    ['a transfer of shares to staff', 'الواحة للزجاج تنقل ملكية 3 ملايين سهم للعاملين'],
    ['a share of a market', 'بنك المرسى يستحوذ على 10% من السوق'],
    ['a share of exports', 'الواحة للزجاج تستحوذ على 35% من صادرات القطاع'],
    ['a sale of land', 'الواحة للزجاج تتم صفقة بيع قطعة أرض بـ90 مليون جنيه'],
    ['"Acquisition" in a listed name', 'Horus Acquisition moves its head office'],
    ['"Acquisition" in a partner\'s name', 'Oasis Glass leases offices to Nile Acquisition Company'],
    ['a loan', 'الواحة للزجاج تحصل على تسهيلات تتجاوز 400 مليون جنيه خلال 2027'],
    ['a tax debt', 'مديونية الواحة للزجاج للضرائب ترتفع إلى 80 مليون جنيه بنهاية الربع الثالث'],
    ['a ranking', 'الواحة للزجاج تتصدر مبيعات القطاع خلال 9 أشهر'],
    ["a project's sales", 'الواحة للزجاج تحقق 3 مليارات جنيه مبيعات في مشروع الساحل'],
    ["another company's capital", 'الواحة للزجاج تعترض على زيادة رأسمال «رمال سيناء»'],
    ["a subsidiary's capital", 'تابعة لـ«الواحة للزجاج» ترفع رأسمالها إلى 90 مليون جنيه'],
    ["another company's assembly", 'عمومية «رمال سيناء» تقر توزيع أرباح لصالح الواحة للزجاج'],
  ])('%s is company news', (_, title) => {
    expect(readArticle(title).topic).toBe('company');
  });

  test("a company named only in the lead does not get the headline's capital increase", () => {
    const reading = readArticle('تسوية خلاف حول زيادة رأسمال «رمال سيناء»', 'اتفقت الواحة للزجاج مع شريكها.');
    expect(reading).toMatchObject({ topic: 'company', companyIds: ['GLAS'] });
  });
});

describe('tips', () => {
  test.each([
    'بحوث المنارة تفضل الواحة للزجاج على البردي للورق',
    'Manara Research prefers Oasis Glass to Papyrus Paper',
    'محللون: الواحة للزجاج الخيار الأفضل في القطاع',
    'بحوث المنارة: سهم الواحة للزجاج ما زال بعيدًا عن قمته',
    'محلل: علاوة تقييم بنك المرسى مبررة',
    'المنارة تحدد القيمة العادلة لسهم الواحة للزجاج عند 14 جنيهًا',
  ])('withholds %s', (title) => {
    expect(readArticle(title).topic).toBe('tip');
  });

  test.each([
    ['Oasis Glass books fair value gain on its investments', 'company'],
    ['الواحة للزجاج تعين مستشارًا لدراسة القيمة العادلة', 'company'],
    ['الواحة للزجاج تعتمد القيمة العادلة للسهم وتقترح الشطب الاختياري', 'halt'],
    ['Egypt’s consumer prices rise 14% in December', 'market'],
  ])('keeps %s', (title, topic) => {
    expect(readArticle(title).topic).toBe(topic);
  });
});

describe('companies', () => {
  test.each([
    ["a newsletter's other story", 'PLUS: Oasis Glass will acquire a bottler'],
    ["a newsletter's contents", 'ALSO THIS MORNING: Oasis Glass lists on Sunday'],
    ["a newsletter's greeting", 'Good morning, readers. Oasis Glass leads the issue today.'],
  ])('ignores %s', (_, body) => {
    expect(readArticle('Port dues go up in March', body)).toMatchObject({
      topic: 'off_topic',
      companyIds: [],
    });
  });

  test.each([
    ["a sector's best performer", 'الواحة للزجاج تقود صعود قطاع مواد البناء بالبورصة'],
    ["the employees' fund", 'تعديل لائحة صندوق تأمين العاملين بشركة الواحة للزجاج'],
    ['a company that is no longer listed', 'Sphinx Mills opens a silo'],
    ['a bare ticker that names no share', 'GLAS meets in Geneva'],
  ])('does not link %s', (_, title) => {
    expect(readArticle(title).companyIds).toEqual([]);
  });
});
