import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';

test.each([
  'قررت الهيئة عدم قبول مشروع عرض الشراء الإجباري',
  'لم توافق الهيئة على عرض الشراء الإجباري',
  'سحبت شركة النورس عرض الشراء الإجباري',
  'بالإشارة إلى موافقة الهيئة على عرض الشراء الإجباري واعتماد مذكرته، قررت الهيئة إلغاء العرض',
  'وافق المجلس على القوائم المالية واقترح عدم إجراء توزيعات نقدية',
  'أخطرت النورس الشركة بتراجعها عن عرض الشراء الإجباري',
  'The board revoked its decision on the voluntary delisting',
  'FRA refused the mandatory tender offer',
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
  ['a reason', 'تقرر شطب أسهم الشركة بسبب رفض الشركة تقديم القوائم المالية', 'unstated'],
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
