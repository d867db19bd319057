import { expect, test } from 'vitest';
import { readOfficialItem } from '../../../support/reading';

const ARABIC_ISSUER = 'الواحة للزجاج (GLAS.CA)';
const ENGLISH_ISSUER = 'Oasis Glass (GLAS.CA)';

/** `text` is a title with X for the issuer, then an optional body after " | ". */
function classifyHeadline(text, issuer = '') {
  const [title, body] = text.split(' | ');
  const { topic, stage } = readOfficialItem(title.replace(/\bX\b/, issuer), body);
  return [topic, stage];
}

test.each([
  [
    'results',
    'unstated',
    'X القوائم المالية | صافي الربح: 1,200',
    'X Financial Statements | Net Profit: 1,200',
  ],
  ['results', 'unstated', 'بيان من X بخصوص نتائج الأعمال', 'Release from X Regarding the Financial Results'],
  ['dividend', 'declared', 'X تعلن عن توزيع نقدي', 'X Declares Cash Dividends'],
  [
    'dividend',
    'proposed',
    'X - قرارات مجلس الإدارة | وافق المجلس على توزيع كوبون جنيه واحد ودعوة الجمعية العامة',
    'X - BoD Decisions | The board approved a dividend of EGP 1 and the invitation of the AGM',
  ],
  [
    'dividend',
    'approved',
    'X - قرارات الجمعية العامة | الموافقة على مقترح مجلس الإدارة بتوزيع أرباح',
    "X - AGM Resolutions | Approved the board's proposal of a cash dividend",
  ],
  [
    'dividend',
    'cancelled',
    'X - قرارات مجلس الإدارة | اقترح المجلس عدم توزيع أرباح',
    'X - BoD Decisions | The board proposed not to distribute dividends',
  ],
  [
    'dividend',
    'correction',
    'استدراك من X | قيمة الكوبون 2 جنيه',
    'Correction from X | The dividend is EGP 2',
  ],
  [
    'capital',
    'declared',
    'X تعلن عن توزيع أسهم مجانية | رقم الكوبون : 4',
    'X Declares a Stock Dividends | Dividend Date : 20/01/2027',
  ],
  [
    'capital',
    'proposed',
    'X - قرارات مجلس الإدارة | اقتراح توزيع أرباح في صورة أسهم مجانية',
    'X - BoD Decisions | Proposed dividends in the form of bonus shares',
  ],
  [
    'capital',
    'approved',
    'X - قرار لجنة القيد | الموافقة على قيد أسهم زيادة رأس المال',
    'X - Listing Committee Decision | Approved listing the shares of the capital increase',
  ],
  [
    'deal',
    'approved',
    'X - بيان من الرقابة المالية | الموافقة على نشر عرض شراء إجباري، لذا تقرر إعادة التعامل',
    'X - Release from FRA | FRA approved a mandatory tender offer, so EGX decided to resume trading',
  ],
  [
    'deal',
    'intended',
    'X - بيان من الشركة | تدرس الشركة الاستحواذ على مصنع',
    'Release from X | The company is studying the acquisition of a plant',
  ],
  ['halt', 'unstated', 'إيقاف التعامل على X', 'Suspension of Trading on X'],
  [
    'halt',
    'unstated',
    'X - بيان من الرقابة المالية | رفضت الهيئة زيادة رأس المال، لذا تقرر إعادة التعامل',
    'X - Release from FRA | EGX decided to resume trading',
  ],
  [
    'halt',
    'proposed',
    'X - قرارات مجلس الإدارة | الموافقة على الشطب الاختياري',
    'X - BoD Decisions | Approved the voluntary delisting',
  ],
  ['halt', 'unstated', 'الشطب الإجباري لأسهم X', 'Mandatory Delisting of X'],
  [
    'ipo',
    'approved',
    'X - قرار لجنة القيد | الموافقة على القيد المؤقت للأسهم مع مهلة ستة أشهر للطرح',
    'X - Listing Committee Decision | Approved the temporary listing, with a grace period of six months',
  ],
  ['ipo', 'unstated', 'الطرح العام الأولي لأسهم X', 'Initial Public Offering of X'],
  ['assembly', 'correction', 'استدراك: X - الدعوة للجمعية العامة العادية', 'Correction - X - AGM Invitation'],
  [
    'company',
    'unstated',
    'X - بيان | قبول عرض الشراء المقدم لقطعة أرض',
    'Release from X | A purchase offer for a plot of land',
  ],
  [
    'company',
    'unstated',
    'X - بيان | زيادة رأس مال شركتها التابعة',
    'Release from X | The capital increase of its subsidiary',
  ],
  [
    'routine',
    'unstated',
    'X - قرار لجنة القيد | وفق قواعد القيد والشطب',
    'X - Listing Committee Decision | Under the rules of listing and delisting',
  ],
  ['ipo', 'unstated', 'بدء التداول على أسهم X', 'Start of Trading on X'],
  [
    'assembly',
    'unstated',
    'X - دعوة الجمعية العامة العادية | للنظر في توزيع الأرباح والشطب الاختياري',
    'X - AGM Invitation | To discuss the cash dividend',
  ],
  [
    'assembly',
    'unstated',
    'X - بيان من الشركة | دعوة الجمعية العامة للنظر في زيادة رأس المال',
    'Release from X | The company invites the EGM to consider a capital increase',
  ],
  [
    'assembly',
    'postponed',
    'بيان من X بخصوص الجمعية العامة | تقرر تأجيل الجمعية',
    'Release from X Regarding the AGM | The meeting is postponed',
  ],
  [
    'assembly',
    'correction',
    'استدراك من X بخصوص دعوة الجمعية العامة',
    'Correction from X Regarding the AGM Invitation',
  ],
  [
    'company',
    'denial',
    'X - بيان من الشركة | تنفي الشركة تلقي عرض شراء إجباري',
    'Release from X | The company denies any tender offer',
  ],
  [
    'company',
    'unstated',
    'X - بيان من الشركة | بدأ تشغيل الفرن الثالث',
    'Release from X | The third furnace is in operation',
  ],
  [
    'company',
    'unstated',
    'X - قرارات مجلس الإدارة | اعتماد الموازنة التقديرية بصافي ربح 9 ملايين جنيه',
    'X - BoD Decisions | Approved a budget with a net profit of EGP 9m',
  ],
  [
    'routine',
    'unstated',
    'X - بيان من الشركة | مضمون الإعلان :\nبيان من الشركة\nبيان توزيع الأرباح (80 KB)',
    'Release from X | Content :\nRelease from the company\nDividends Release (80 KB)',
  ],
  [
    'routine',
    'unstated',
    'X - محضر الجمعية العامة (اجتماع ثان) | لعدم اكتمال النصاب',
    'X - EGM Minutes (Second Meeting) | The first had no quorum',
  ],
  [
    'routine',
    'unstated',
    'X - قرار لجنة القيد | التزام مالي لمخالفة قواعد قيد وشطب الأوراق المالية، وإلا يتم النظر في شطب الأسهم',
    'X - Listing Committee Decision | A penalty under the Listing and Delisting Rules, and it may consider delisting',
  ],
  [
    'routine',
    'unstated',
    'X - قرار لجنة القيد | منح الشركة مهلة على أن يعرض موقفها على اللجنة للنظر في مدى السير في إجراءات الشطب الإجباري',
    'X - Listing Committee Decision | A grace period, after which the case goes to the committee to look into the procedures of mandatory delisting',
  ],
  [
    'routine',
    'unstated',
    'X - نموذج إفصاح | عن متحصلات زيادة رأس المال',
    'X - Disclosure Form | On the proceeds of the capital increase',
  ],
  [
    'routine',
    'unstated',
    'بيان من X بخصوص شراء أسهم خزينة',
    'Release from X Regarding the Purchase of Treasury Stocks',
  ],
])('reads %s at stage %s in both languages: %s', (topic, stage, arabic, english) => {
  expect(classifyHeadline(arabic, ARABIC_ISSUER)).toEqual([topic, stage]);
  expect(classifyHeadline(english, ENGLISH_ISSUER)).toEqual([topic, stage]);
});

test.each([
  ['rate', 'بيان لجنة السياسة النقدية | قررت اللجنة الإبقاء على سعري عائد الإيداع والإقراض'],
  [
    'rate',
    'MPC Press Release | The Committee decided to raise the overnight deposit rate by 100 basis points',
  ],
  ['market', 'Central Bank: core inflation | Annual inflation rates increased to 12%'],
  ['market', 'البنك المركزي يخفض الفائدة على مبادرة الإسكان'],
  ['market', 'FRA Decree No. 7 on Tender Offer Rules'],
  ['market', 'الرقابة المالية تصدر ضوابط الطرح العام'],
  ['routine', 'Gold price forecast: buy now'],
])('reads an official item without a company as %s: %s', (topic, text) => {
  expect(classifyHeadline(text)).toEqual([topic, 'unstated']);
});

test.each([
  'Ibis Securitization Tranche B (EGBIBSC1P2BCV) Declares Bond Dividends for Coupon No. (22)',
  'Ibis Leasing 2nd Issue (IBIS02C=CA) Declares Dividends',
  'Oasis Glass (GLAS.CA) Declares Bond Dividends for Coupon No. (3)',
  'سندات الواحة للزجاج يعلن عن توزيع كوبون السند رقم (3)',
  'شطب قيد أذون الخزانة استحقاق يناير',
  'Ibis Equity Fund Certificates (IBISF.CA) Declares Cash Dividends',
])('reads "%s" as debt of no company', (title) => {
  expect(readOfficialItem(title)).toEqual({ topic: 'debt', stage: 'unstated', facts: {}, companyIds: [] });
});

test("keeps the figures of a fund's results", () => {
  const reading = readOfficialItem(
    'Ibis Fund (IBISF.CA) Reports Results',
    'Currency : EGP\nNet Profit : 4,100',
  );
  expect(reading).toMatchObject({ topic: 'debt', facts: { currency: 'EGP', netProfit: 4100 } });
});

test("does not take a subject from the issuer's name", () => {
  expect(classifyHeadline('X - BoD Decisions', 'Ibis Stocks & Bonds Projects (BOND.CA)')).toEqual([
    'routine',
    'unstated',
  ]);
});

test('an assembly with only its date is a call', () => {
  expect(classifyHeadline('General assembly of GLAS.CA on 7 February')).toEqual(['assembly', 'unstated']);
});
