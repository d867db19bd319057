import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { createCompanyDirectory } from '@egx/server/model/company';
import { findCompanies } from '@egx/server/reading/companies/find-companies';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const companies = loadBundledCompanies();
const bundledDirectory = createCompanyDirectory(companies);

function findTickers(title, { body = '', symbol = null, directory = bundledDirectory } = {}) {
  return findCompanies({ title, body, symbol }, directory).map((company) =>
    company.symbol.replace('.CA', ''),
  );
}

describe('spellings', () => {
  test.each([
    ['a preposition outside quotes', 'رخصة جديدة لـ«فوري» في التأمين', 'FWRY'],
    ['an attached conjunction', 'اتفاق بين صندوق خليجي وطلعت مصطفى', 'TMGH'],
    ['a preposition merged with the article', 'قرض جديد للمصرية للاتصالات', 'ETEL'],
    ['joined words', 'صيانة دورية في أبوقير للأسمدة', 'ABUK'],
    ['split words', 'صيانة دورية في أبو قير للأسمدة', 'ABUK'],
    ['a detached conjunction', 'فرع جديد لبنك التعمير و الإسكان', 'HDBK'],
    ['missing hamza and ta marbuta', 'ونش جديد لدى الاسكندريه لتداول الحاويات', 'ALCN'],
    ['another transliteration', 'صندوق جديد من بي انفيستمنت', 'BINV'],
    ['a former name', 'حكم لصالح القاهرة في نزاع بورتو جروب', 'ARAB'],
    ['a subsidiary that carries the brand', 'خط تجميد جديد في راية فودز', 'RAYA'],
    ['an English possessive', 'Juhayna’s exports double', 'JUFO'],
    ['added English filler words', 'Heliopolis Company for Housing sells a plot', 'HELI'],
    ['British spelling', 'New smelter for Egypt Aluminium', 'EGAL'],
    ['a lower-case brand', 'Tax portal contract goes to e-finance', 'EFIH'],
    ['a Latin name in Arabic text', 'تمويل أخضر من CIB', 'COMI'],
    ['a ticker', 'Block trade on SWDY', 'SWDY'],
    ['a former ticker', 'Block trade on QNBA', 'QNBE'],
    ['a word-like ticker with its suffix', 'Block trade on IRON.CA', 'IRON'],
  ])('finds a company by %s', (_, title, ticker) => {
    expect(findTickers(title)).toEqual([ticker]);
  });

  test.each([
    ['«الحديد والصلب للمناجم» توقع عقد توريد', 'ISMQ'],
    ['أرباح راية لخدمات مراكز الاتصالات تنمو', 'RACC'],
    ['سهم مينا فارم يعود إلى التداول', 'MIPH'],
  ])('prefers the longest name in %s', (title, ticker) => {
    expect(findTickers(title)).toEqual([ticker]);
  });
});

describe('ambiguous names', () => {
  test.each([
    ['quotes', 'مصنع جديد ضمن خطة "أجواء"', 'AJWA'],
    ['a financial noun', 'تراجع خسائر القلعة في الربع الثاني', 'CCAP'],
    ['a period after the name', 'نمو أرباح فوري للربع الثالث', 'FWRY'],
    ['a date after the name', 'نمو أرباح راية بنهاية يونيو', 'RAYA'],
    ['a designator', 'صفقة كبيرة على سهم مصر الجديدة', 'HELI'],
    ['a business verb', 'السويدي تفوز بعقد محولات', 'SWDY'],
    ['a short name that opens the headline', 'فوري: لا اختراق لأنظمتنا', 'FWRY'],
    ['a short name as counterparty', 'جامعة خاصة تحصل مصروفاتها بالاتفاق مع فوري', 'FWRY'],
    ['a dual verb', 'البريد وفوري يطلقان خدمة للتحصيل', 'FWRY'],
    ['an English verb', 'Contact launches a car loan app', 'CNFN'],
    ['an English legal form', 'New prices at Eastern Company', 'EAST'],
  ])('are confirmed by %s', (_, title, ticker) => {
    expect(findTickers(title)).toEqual([ticker]);
  });

  test('are confirmed by the full name in the lead', () => {
    const body = `${'تفاصيل '.repeat(40)}بحسب راية القابضة`;
    expect(findTickers('عام حافل ينتظر راية', { body })).toEqual(['RAYA']);
  });
});

describe('text that links no company', () => {
  test.each([
    ['an adjective', 'مطالب بصرف فوري لمستحقات المصدرين'],
    ['a name with the article', '«الطاقة» تعلن مناقصة جديدة'],
    ['a common noun after a designator', 'شركة طاقة صينية تدرس دخول السوق'],
    ['a foreign fund with the same short name', '«السعودية المصرية للاستثمار» تتخارج من شركة ملاحة'],
    ['a place', 'افتتاح محور مروري في مصر الجديدة'],
    ['a town with a distinctive name', 'رصف طرق مركز جهينة'],
    ['a port', 'ميناء أبو قير يحقق رقمًا قياسيًا'],
    ['words that describe another noun', 'ندوة عن التحكيم التجاري الدولي'],
    ['another line of business', 'شركة عامر للمقاولات تسلم مدرسة'],
    ['words in separate clauses', 'وزير البترول يزور حقول الغاز، مصر تستهدف الاكتفاء'],
    ['a person', 'محمد السويدي يبحث مطالب المصنعين'],
    ['a surname as speaker', 'عامر: الصادرات في تحسن'],
    ['a foreign namesake', 'أرباح إعمار العقارية تنمو'],
    ['initials that start a foreign name', 'نمو أرباح جي بي مورجان وسي آي بي سي'],
    ['a foreign parent', 'مصرف أبوظبي الإسلامي يربح 3 مليارات درهم'],
    ['lower-case English words', 'Cairo housing costs keep rising'],
    ['an English word', 'Eastern Mediterranean gas talks resume'],
    ['a word-like ticker', 'EGAS tenders for cargoes across MENA'],
    ['a works football team', 'تعادل المصرية للاتصالات في مباراة الافتتاح'],
    ['a market wrap', 'البورصة ترتفع بدعم من التجاري الدولي وسوديك'],
    ['an English market wrap', 'EGX30 gains as CIB and Fawry advance'],
    ['a ranking', 'بالم هيلز وموبكو بين الأسهم الأكثر تداولًا'],
    ['a quoted exchange rate', 'سعر اليورو في بنك قناة السويس صباح الأحد'],
    ['a view of the economy', '«بلتون» تتوقع تباطؤ التضخم'],
    ['an English view of the economy', 'EFG Hermes expects two more rate cuts'],
  ])('%s', (_, title) => {
    expect(findTickers(title)).toEqual([]);
  });
});

describe('parties', () => {
  test.each([
    ['every party, in the order named', 'سوديك تقترض من التجاري الدولي', ['OCDI', 'COMI']],
    ['the target of a tender offer first', 'إيديتا تتقدم بعرض شراء لأسهم دومتي', ['DOMT', 'EFID']],
    ['the company that a research house covers', 'هيرميس تتوقع نمو مبيعات إيديتا', ['EFID']],
    ['a research house in its own news', 'بلتون تتوقع مضاعفة محفظتها', ['BTFH']],
    ['an Egyptian company abroad', 'هيرميس تدير طرحًا في السعودية', ['HRHO']],
    ['the Egyptian arm of a foreign bank', 'مصرف أبوظبي الإسلامي يربح 9 مليارات جنيه', ['ADIB']],
    ['results that prices explain', 'أسعار الأسمنت تضاعف أرباح أسمنت سيناء', ['SCEM']],
    ['both share lines, the EGP line first', 'Valmore sells a gas unit', ['VLMRA', 'VLMR']],
  ])('lists %s', (_, title, tickers) => {
    expect(findTickers(title)).toEqual(tickers);
  });

  test("puts the record's own symbol first", () => {
    expect(findTickers('سوديك توقع قرضًا', { symbol: 'FAITA.CA' })).toEqual(['FAIT', 'FAITA', 'OCDI']);
  });

  test('ignores an unknown symbol on the record', () => {
    expect(findTickers('سوديك توقع قرضًا', { symbol: 'NONE.CA' })).toEqual(['OCDI']);
  });
});

describe('the lead', () => {
  test("does not link the arranger of another company's offering", () => {
    const body = 'Gull Foods will offer 25% of its shares, with EFG Hermes as sole global coordinator.';
    expect(findTickers('Gull Foods sets IPO price range', { body })).toEqual([]);
  });

  test('adds a party from its opening', () => {
    const body = 'وقعت سوديك عقد التمويل مع بنك قناة السويس أمس.';
    expect(findTickers('سوديك تحصل على تمويل', { body })).toEqual(['OCDI', 'CANA']);
  });

  test('adds no name from deep in the text', () => {
    const body = `${'تفاصيل '.repeat(40)}وتنافسها بالم هيلز`;
    expect(findTickers('سوديك تحصل على تمويل', { body })).toEqual(['OCDI']);
  });

  test('adds no ambiguous name to a story about another company', () => {
    const body = 'أطلقت سوديك مشروع «لوتس» شرق العاصمة.';
    expect(findTickers('سوديك تطلق مشروعًا', { body })).toEqual(['OCDI']);
  });

  test("does not add a commentator's employer", () => {
    const body = 'قال محلل لدى سي آي كابيتال إن الطلب يتعافى.';
    expect(findTickers('تعافي الطلب على السيارات', { body })).toEqual([]);
  });

  test('adds nothing under the headline of a market wrap', () => {
    expect(findTickers('البورصة تختتم الأسبوع على صعود', { body: 'صعد سهم موبكو 2%.' })).toEqual([]);
  });

  test('reveals a headline with several names as a ranking', () => {
    const body = 'جاء السهمان في مقدمة السوق من حيث قيمة التداول.';
    expect(findTickers('موبكو تسبق سوديك هذا الأسبوع', { body })).toEqual([]);
  });
});

describe('a company added at run time', () => {
  const addedCompany = {
    ...companies[0],
    id: 'NRSF.CA',
    symbol: 'NRSF.CA',
    isin: null,
    nameAr: 'شركة النورس للأعلاف والحبوب (نورفيد)',
    nameEn: 'Nawras Feed and Grain S.A.E',
    shortNameAr: null,
    shortNameEn: null,
    aliases: [],
    ambiguousAliases: [],
  };
  const directory = createCompanyDirectory([...companies, addedCompany]);

  test.each([
    'أرباح النورس للأعلاف تنمو',
    'صومعة جديدة لـ«نورفيد»',
    'A new silo for Nawras Feed & Grain',
    'Fund buys NRSF shares',
  ])('is found in %s', (title) => {
    expect(findTickers(title, { directory })).toEqual(['NRSF']);
  });

  test('is unknown to an earlier directory', () => {
    expect(findTickers('أرباح النورس للأعلاف تنمو')).toEqual([]);
  });
});

describe('properties', () => {
  const parameters = { seed: 30, numRuns: 300 };
  const companyArbitrary = fc.constantFrom(...companies);
  const fragmentArbitrary = fc.oneof(
    companyArbitrary.map((company) => company.shortNameAr),
    companyArbitrary.map((company) => company.shortNameEn),
    fc.constantFrom('و', 'لـ', '«', '»', ':', 'أرباح', 'for', 'عرض شراء'),
    fc.string({ unit: 'binary' }),
  );
  const textArbitrary = fc.array(fragmentArbitrary).map((fragments) => fragments.join(' '));

  test('any text yields each company at most once', () => {
    const property = fc.property(textArbitrary, textArbitrary, (title, body) => {
      const tickers = findTickers(title, { body });
      expect(tickers).toEqual([...new Set(tickers)]);
    });
    fc.assert(property, parameters);
  });

  test('informal spelling does not change the result', () => {
    const replacementsArbitrary = fc.subarray([
      [/[أإآ]/g, 'ا'],
      [/ة/g, 'ه'],
      [/ي(?= )/g, 'ى'],
      [/ل/g, 'لـ'],
      [/ /g, ' \u200f '],
    ]);
    const property = fc.property(companyArbitrary, replacementsArbitrary, (company, replacements) => {
      const title = `نمو إيرادات ${company.shortNameAr} هذا العام`;
      const informalTitle = replacements.reduce(
        (text, [pattern, letter]) => text.replace(pattern, letter),
        title,
      );
      expect(findTickers(informalTitle)).toEqual(findTickers(title));
    });
    fc.assert(property, parameters);
  });
});
