import { expect, test } from 'vitest';
import { readOfficialItem, readRelease } from '../../../support/reading';

test.each([
  'وافق المجلس على تعيين مستشار مالي مستقل بمناسبة عرض الشراء الإجباري',
  'رفض مجلس الإدارة سعر عرض الشراء الإجباري البالغ 41 جنيه للسهم',
  'وافقت الهيئة على مد فترة سريان عرض الشراء الإجباري',
  'وافقت الهيئة على استثناء شركة النورس من تقديم عرض شراء إجباري',
  'The board approved appointing a financial advisor for the acquisition of 60% of Gull Foods',
  'بلغ إجمالي الأسهم المعروضة استجابة لعرض الشراء الإجباري 1,200,000 سهم حتى نهاية جلسة اليوم',
  'The shares tendered in response to the mandatory tender offer reached 1,200,000 by the end of the session',
  'رفضت الهيئة تعديل سعر عرض الشراء الإجباري',
  'The board rejected the mandatory tender offer at EGP 41 per share',
  'FRA approved extending the validity of the mandatory tender offer',
  'FRA approved exempting Gull Foods from submitting a mandatory tender offer',
])('"%s" states neither the terms nor the stage of its deal', (body) => {
  const { topic, stage, facts } = readRelease(body);
  expect({ topic, stage, facts }).toEqual({ topic: 'deal', stage: 'unstated', facts: {} });
});

test.each([
  'وافقت الهيئة على عرض الشراء الإجباري، وعلى الشركة تعيين مستشار مالي مستقل',
  'وافقت الهيئة على عرض الشراء الإجباري. ولا توجد نية للاندماج',
  'FRA approved the mandatory tender offer. The bidder has no intention to delist the shares.',
])('"%s" is a tender offer', (body) => {
  expect(readRelease(body)).toMatchObject({ stage: 'approved', facts: { action: 'tender_offer' } });
});

test.each([
  'أفادت الشركة بأنها لم تتلق أي عرض شراء لأسهمها',
  'تفيد الشركة بعدم وجود أي مفاوضات أو عروض شراء لأسهمها',
  'لا توجد نية لزيادة رأس المال',
  'The company has not received any tender offer',
])('"%s" is a denial', (body) => {
  expect(readRelease(body)).toMatchObject({ topic: 'company', stage: 'denial' });
});

test.each([
  'قررت اللجنة منح الشركة مهلة، وفي حالة عدم الالتزام تصبح أسهمها عرضة للشطب',
  'لا تعتزم الشركة شطب أسهمها',
  'وافق المجلس على شطب شهادات الإيداع الدولية من بورصة لندن',
  'The board approved the delisting of the GDRs from the London Stock Exchange',
  'تقرر إيقاف التعامل بنظام الشراء بالهامش على أسهم الشركة',
  'على المساهمين تجميد أسهمهم لحضور الجمعية العامة',
])('"%s" is no halt', (body) => {
  expect(readRelease(body).topic).not.toBe('halt');
});

test.each([
  'وافق المجلس على المشاركة في زيادة رأس مال شركة النورس إلى 900 مليون جنيه',
  'زيادة رأس مال شركة النورس التابعة إلى 900 مليون جنيه',
  'تعلن الشركة حصولها على توزيعات أرباح نقدية من شركة النورس بقيمة 40 مليون جنيه',
  'The board approved subscribing to the capital increase of Gull Foods to EGP 900 million',
  'The company received cash dividends of EGP 40 million from Gull Foods',
])('another company\'s action in "%s" is company news', (body) => {
  expect(readRelease(body).topic).toBe('company');
});

test.each([
  ['البنك المركزي يصدر تقرير السياسة النقدية', 'قررت اللجنة خلال الربع خفض أسعار العائد 100 نقطة أساس.'],
  ['بيان البنك المركزي عن السيولة', 'وكانت اللجنة قد قررت خفض أسعار العائد 100 نقطة أساس.'],
  ['CBE statement on liquidity', 'At its previous meeting, the Committee cut interest rates by 100 bps.'],
  ['البنك المركزي ينفي رفع أسعار الفائدة 2%', ''],
  ['محافظ البنك المركزي: خفض أسعار الفائدة مرهون بتراجع التضخم', ''],
  ['الرقابة المالية تلزم الشركات بالإفصاح عند زيادة أسعار الفائدة', ''],
])('"%s" announces no rate decision', (title, body) => {
  expect(readOfficialItem(title, body).topic).toBe('market');
});

test('an official headline without a figure is a rate decision', () => {
  expect(readOfficialItem('البنك المركزي يخفض أسعار الفائدة').facts).toEqual({ decision: 'cut' });
});

test.each([
  ['وافق المجلس على التقدم بعرض شراء لأسهم شركة النورس', 'acquisition'],
  ['بيان من الشركة بشأن تقدمها بعرض شراء إجباري لأسهم شركة النورس', 'acquisition'],
  ['عرض الشراء الإجباري المقدم من الشركة لشراء أسهم شركة النورس', 'acquisition'],
  ['The board approved submitting a purchase offer for the shares of Gull Foods', 'acquisition'],
  ['The company received a purchase offer for its stake in Gull Foods', 'stake_sale'],
])('"%s" is no offer for the issuer', (body, expected) => {
  expect(readRelease(body).facts.action).toBe(expected);
});

test('a reminder of an unclaimed coupon is routine', () => {
  expect(readRelease('على المساهمين صرف الكوبون رقم 18 قبل سقوطه بالتقادم').topic).toBe('routine');
});

test.each([
  'وافقت الجمعية على القوائم المالية للشركة وشركاتها التابعة وتوزيع كوبون نقدي 2 جنيه للسهم',
  'The board approved establishing a new subsidiary and proposed a dividend of EGP 2 per share',
])('the dividend in "%s" is the issuer\'s own', (body) => {
  expect(readRelease(body).facts.perShare).toBe(2);
});

test("a decision at the year's last meeting is no recollection", () => {
  const body = 'In its last meeting of 2026, the Committee decided to cut interest rates by 100 bps.';
  expect(readOfficialItem('MPC press release', body).topic).toBe('rate');
});

test('bonus shares in place of a cash dividend are a capital change', () => {
  expect(
    readRelease('وافقت الجمعية على عدم توزيع أرباح نقدية وتوزيع أسهم مجانية بواقع سهم لكل 4 أسهم'),
  ).toMatchObject({
    topic: 'capital',
    stage: 'approved',
    facts: { shareRatio: 0.25 },
  });
});
