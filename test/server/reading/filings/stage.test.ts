import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';

test.each([
  'قررت الهيئة عدم قبول مشروع عرض الشراء الإجباري',
  'لم توافق الهيئة على عرض الشراء الإجباري',
  'سحبت شركة النورس عرض الشراء الإجباري',
  'بالإشارة إلى موافقة الهيئة على عرض الشراء الإجباري واعتماد مذكرته، قررت الهيئة إلغاء العرض',
  'وافق المجلس على القوائم المالية واقترح عدم إجراء توزيعات نقدية',
  'أخطرت النورس الشركة بتراجعها عن عرض الشراء الإجباري',
  'وافقت الجمعية على حساب توزيع الأرباح وعدم إجراء توزيعات نقدية',
  'وافقت اللجنة على الالتماس من قرار الشطب وإلغاء قرار الشطب',
  'قررت لجنة القيد الإبقاء على أسهم الشركة وعدم شطبها',
  'The board revoked its decision on the voluntary delisting',
  'FRA refused the mandatory tender offer',
  'FRA rejected and returned the mandatory tender offer',
  'The board cancelled the dividend and the bonus issue of 1 bonus share for every 4 shares',
  'FRA declined to approve the mandatory tender offer',
  'The mandatory tender offer was withdrawn',
])('"%s" is cancelled', (body) => {
  expect(readRelease(body).stage).toBe('cancelled');
});

test.each([
  'الشطب الاختياري ما زال قيد الدراسة',
  'وافق المجلس على بحث إمكانية الشطب الاختياري',
  'ناقش المجلس الشطب الاختياري ولم يتخذ قرار بشأنه',
  'The company signed an MoU to acquire 60% of Gull Foods',
  'The company is evaluating a voluntary delisting',
])('"%s" is only intended', (body) => {
  expect(readRelease(body).stage).toBe('intended');
});

test.each([
  'تم إيداع مشروع عرض شراء إجباري، وجاري دراسة مشروع العرض',
  'The deposit of a draft mandatory tender offer. FRA is studying the offer.',
  'A mandatory tender offer is under study by FRA',
])('an offer that the regulator is examining is proposed: "%s"', (body) => {
  expect(readRelease(body).stage).toBe('proposed');
});

test.each([
  [
    'a means',
    'The EGM approved reducing the capital through the cancellation of 5 million shares',
    'approved',
  ],
  ['a condition', 'The acquisition of 60% of Gull Foods is subject to FRA approval', 'unstated'],
  ['an option', 'عرض شراء إجباري، ويحق لمقدم العرض سحب العرض', 'unstated'],
  [
    'a future condition',
    'A mandatory tender offer. The offer will be cancelled if 51% is not reached.',
    'unstated',
  ],
  ['a reason', 'تقرر شطب أسهم الشركة بسبب رفض الشركة تقديم القوائم المالية', 'approved'],
  ['a later decision', 'الموافقة على توزيع كوبون نقدي\nتأجيل البت في البدلات', 'approved'],
  ['an earlier decision', 'The board approved a study of a new berth.\nIt proposed a dividend.', 'proposed'],
  ['a first round', 'تغطية الاكتتاب 92%، وفتح باب الاكتتاب من 17/01/2027 حتى 19/01/2027', 'declared'],
  ["the regulator's clearance", 'وافقت الهيئة على نشر تقرير الإفصاح لزيادة رأس المال', 'proposed'],
  ["a board's minutes alone", 'Board decisions: took note of the mandatory tender offer', 'unstated'],
  ['an agenda', 'دعوة الجمعية العامة يوم 09/02/2027 للنظر في الموافقة على إلغاء نظام الإثابة', 'unstated'],
])('takes no stage from %s', (_, body, expected) => {
  expect(readRelease(body).stage).toBe(expected);
});

test("an assembly's decision on a proposal is an approval", () => {
  expect(readRelease('قرارات الجمعية العامة: تعديل مقترح توزيع الأرباح').stage).toBe('approved');
});

test.each([
  'وافقت الجمعية على إلغاء نظام الإثابة وتوزيع كوبون نقدي',
  'وافقت الجمعية على توزيع كوبون نقدي ورفض مقترح أحد المساهمين',
  'قررت الجمعية رفض مقترح مجلس الإدارة بعدم إجراء توزيعات والموافقة على توزيع كوبون نقدي',
  'وافقت الجمعية على تخفيض رأس المال بإلغاء 5 ملايين سهم خزينة',
  'The AGM approved postponing the board election and distributing a dividend',
  'The EGM approved a capital increase with the cancellation of pre-emptive rights',
  'FRA approved the mandatory tender offer. The bidder may amend the offer price.',
])('another decision leaves the action of "%s" approved', (body) => {
  expect(readRelease(body).stage).toBe('approved');
});

test.each([
  'موافقة الهيئة العامة للرقابة المالية على تعديل سعر عرض الشراء الإجباري',
  'تعديل موعد صرف الكوبون ليصبح 20/01/2027 بدلًا من 24/01/2027',
  'FRA approval to amend the price of the mandatory tender offer',
  'Gull Foods raised the tender offer price',
])('the changed terms of "%s" are a correction', (body) => {
  expect(readRelease(body).stage).toBe('correction');
});

test.each([
  'قررت اللجنة رفض طلب الشركة وشطب قيد أسهمها إجباريا',
  'قررت اللجنة رفض طلب الشركة والسير في إجراءات الشطب الإجباري',
  'قررت اللجنة رفض طلب الشركة منحها مهلة إضافية. كما قررت شطب قيد أسهمها',
  'قررت اللجنة رفض التظلم من قرار شطب أسهم الشركة',
  'قرر المجلس رفض طلب إعادة النظر في قرار شطب أسهم الشركة',
  "The committee rejected the company's request and decided to delist its shares",
  'The committee rejected the request for a grace period. It decided to delist the shares.',
  "The committee rejected the company's appeal against the delisting",
])('the refusal in "%s" does not cancel the delisting', (body) => {
  expect(readRelease(body).stage).not.toBe('cancelled');
});

test.each([
  'قررت اللجنة رفض طلب الشركة شطب أسهمها اختياريا',
  'قررت اللجنة رفض طلب الشركة والخاص بالشطب الاختياري لأسهمها',
  "The committee rejected the company's request to delist its shares",
])('the refusal in "%s" cancels the delisting', (body) => {
  expect(readRelease(body).stage).toBe('cancelled');
});

test.each([
  'وافقت الهيئة على عرض الشراء الإجباري. ويعتزم مقدم العرض دراسة شطب الأسهم',
  'FRA approved the mandatory tender offer. The bidder is studying a merger afterwards.',
])('what the bidder studies in "%s" leaves the offer approved', (body) => {
  expect(readRelease(body).stage).toBe('approved');
});
