import { describe, expect, it } from 'vitest';
import { setUpJoiningHarness } from './harness';
import { COMPANIES, createArticle, createFiling, createResultsFiling } from './records';

const harness = setUpJoiningHarness();
const LONG_NAME = `${COMPANIES[2].nameEn} (LONG.CA)`;

const DISTINCT_PAIRS = {
  '3-month and 6-month results filed together': [
    createResultsFiling(0, { monthCount: 3 }),
    createResultsFiling(0, { monthCount: 6 }),
  ],
  'an offer for a company and its own offer for another': [
    createFiling(0, 'A tender offer for the shares of Lotusia Glass at EGP 40 per share'),
    createFiling(1, `A tender offer submitted by Lotusia Glass for the shares of ${COMPANIES[1].nameEn}`),
  ],
  'press reports of two periods': [
    createArticle(0, 'ارتفاع صافي أرباح شركة لوتسيا للزجاج المجمعة بعد الضرائب خلال الربع الأول من 2026'),
    createArticle(1, 'ارتفاع صافي أرباح شركة لوتسيا للزجاج المجمعة بعد الضرائب خلال النصف الأول من 2026'),
  ],
  "a filing and a report of the next month's profit": [
    createResultsFiling(0),
    createArticle(24, 'لوتسيا للزجاج تربح 61 مليون جنيه خلال يوليو'),
  ],
  "a filing and a report of its last month's profit": [
    createResultsFiling(0),
    createArticle(24, 'لوتسيا للزجاج تربح 61 مليون جنيه في شهر يونيو'),
  ],
  'press reports of a quarter and of its last month': [
    createArticle(0, 'لوتسيا للزجاج تربح 150 مليون جنيه في الربع الثاني'),
    createArticle(24, 'لوتسيا للزجاج تربح 61 مليون جنيه في شهر يونيو'),
  ],
  'a filing and a report of a far smaller profit with no period': [
    createResultsFiling(0),
    createArticle(24, 'لوتسيا للزجاج تربح 31 مليون جنيه'),
  ],
  'filings that give one profit different amounts': [
    createResultsFiling(0, { netProfit: 225_812_345 }),
    createResultsFiling(1, { netProfit: 225_312_345 }),
  ],
  'filings that give one dividend different amounts': [
    createFiling(0, 'Board of Lotusia Glass proposes a cash dividend of EGP 1.50 per share'),
    createFiling(1, 'Board of Lotusia Glass proposes a cash dividend of EGP 1.52 per share'),
  ],
  'a cash dividend and bonus shares': [
    createFiling(0, `${LONG_NAME} Declares Cash Dividends`, { symbol: 'LONG.CA' }),
    createFiling(0, `${LONG_NAME} Declares Stock Dividends`, { symbol: 'LONG.CA' }),
  ],
  'routine filings whose titles share a long company name': [
    createFiling(0, `${LONG_NAME} - AGM Minutes`, { symbol: 'LONG.CA' }),
    createFiling(0, `${LONG_NAME} - EGM Minutes`, { symbol: 'LONG.CA' }),
  ],
  'an ordinary and an extraordinary assembly call': [
    createFiling(0, 'لوتسيا للزجاج (LOTS.CA) - الدعوة لحضور اجتماع الجمعية العامة العادية'),
    createFiling(0, 'لوتسيا للزجاج (LOTS.CA) - الدعوة لحضور اجتماع الجمعية العامة غير العادية'),
  ],
  'the minutes of an ordinary and an extraordinary assembly': [
    createFiling(0, 'لوتسيا للزجاج (LOTS.CA) - محضر اجتماع الجمعية العامة العادية'),
    createFiling(0, 'لوتسيا للزجاج (LOTS.CA) - محضر اجتماع الجمعية العامة غير العادية'),
  ],
  'filings under one title on both sides of Cairo midnight': [
    createFiling(13.5, 'Lotusia Glass (LOTS.CA) - Disclosure Form'),
    createFiling(14.5, 'Lotusia Glass (LOTS.CA) - Disclosure Form'),
  ],
  "two companies' filings under one title": [
    createFiling(0, 'Board proposes cash dividend 0.50 EGP'),
    createFiling(0, 'Board proposes cash dividend 0.50 EGP', { symbol: 'SNDL.CA' }),
  ],
  'releases under one title that say different things': [
    createFiling(0, 'Release from Lotusia Glass (LOTS.CA)', {
      body: 'Content : Release from the company regarding a fire that stopped its second furnace.',
    }),
    createFiling(1, 'Release from Lotusia Glass (LOTS.CA)', {
      body: 'Content : Release from the company regarding winning a tender to supply bottles.',
    }),
  ],
  'coupon notices of two bond tranches': [
    createFiling(0, 'Delta Securitization Issue 4 Tranche A Declares Bond Dividends for Coupon No. (22)', {
      symbol: null,
    }),
    createFiling(0, 'Delta Securitization Issue 4 Tranche B Declares Bond Dividends for Coupon No. (22)', {
      symbol: null,
    }),
  ],
  "a company's agreements with two partners": [
    createArticle(0, 'لوتسيا للزجاج توقع اتفاقية تعاون مع «نجمة الدلتا» لتوريد العبوات'),
    createArticle(3, 'لوتسيا للزجاج توقع عقدًا لتوريد العبوات إلى «مشروبات الواحة»'),
  ],
  "a company's two acquisitions": [
    createArticle(0, 'لوتسيا للزجاج تستحوذ على 51% من «رمال سيناء»'),
    createArticle(3, 'لوتسيا للزجاج تستحوذ على 51% من «مرايا الشرق»'),
  ],
  'two acquisitions of an equal stake whose targets are not quoted': [
    createArticle(0, 'لوتسيا للزجاج تستحوذ على 51% من شركة أردنية'),
    createArticle(3, 'لوتسيا للزجاج تستحوذ على 51% من منتج مرايا يوناني'),
  ],
  'results and a story whose lead recalls them': [
    createArticle(0, 'أرباح لوتسيا للزجاج ترتفع إلى 226 مليون جنيه في النصف الأول'),
    createArticle(3, 'لوتسيا للزجاج تتوقع نمو أرباحها 15% العام المقبل', {
      body: 'وكانت أرباح الشركة ارتفعت إلى 226 مليون جنيه في النصف الأول.',
    }),
  ],
  'two purchases of treasury shares on one day': [
    createFiling(0, 'Lotusia Glass (LOTS.CA) - Treasury Shares', {
      body: 'Purchased 120,000 treasury shares.',
    }),
    createFiling(1, 'Lotusia Glass (LOTS.CA) - Treasury Shares', {
      body: 'Purchased 95,000 treasury shares.',
    }),
  ],
  "two agencies' ratings": [
    createArticle(0, 'فيتش تثبت التصنيف الائتماني لمصر مع نظرة مستقبلية مستقرة'),
    createArticle(3, 'موديز تثبت التصنيف الائتماني لمصر مع نظرة مستقبلية مستقرة'),
  ],
  'the closes of two sessions under one headline': [
    createArticle(5, 'البورصة المصرية تختتم التعاملات على صعود جماعي'),
    createArticle(29, 'البورصة المصرية تختتم التعاملات على صعود جماعي'),
  ],
  "a session's opening and its close": [
    createArticle(0, 'صعود جماعي لمؤشرات البورصة المصرية في مستهل تعاملات جلسة اليوم الأحد'),
    createArticle(5, 'صعود جماعي لمؤشرات البورصة المصرية في ختام تعاملات جلسة اليوم الأحد'),
  ],
  'an inflation forecast and the print': [
    createArticle(0, 'استطلاع: توقعات بتراجع التضخم في مصر إلى 12.4% في يوليو'),
    createArticle(24, 'تراجع التضخم في مصر إلى 12.4% في يوليو'),
  ],
  'a profit forecast and the results': [
    createArticle(0, 'لوتسيا للزجاج تتوقع أرباحًا بقيمة 226 مليون جنيه في النصف الأول'),
    createArticle(24, 'لوتسيا للزجاج تحقق أرباحًا بقيمة 226 مليون جنيه في النصف الأول'),
  ],
  'two contracts under one headline with different amounts': [
    createArticle(0, 'لوتسيا للزجاج توقع عقد توريد ألواح مع عميل أوروبي بقيمة 415.2 مليون جنيه'),
    createArticle(24, 'لوتسيا للزجاج توقع عقد توريد ألواح مع عميل أوروبي بقيمة 96.8 مليون جنيه'),
  ],
  'two stories whose amounts agree only as a round number': [
    createArticle(0, 'لوتسيا للزجاج تحصل على قرض بقيمة 1.04 مليار جنيه'),
    createArticle(24, 'لوتسيا للزجاج تفوز بمناقصة بقيمة مليار جنيه'),
  ],
  "a board's and an assembly's decisions of one day": [
    createFiling(0, 'Lotusia Glass (LOTS.CA) - AGM Resolutions', {
      body: 'Content : Resolutions of the ordinary general assembly held on 08/08/2026',
    }),
    createFiling(1, "Lotusia Glass (LOTS.CA) - Decisions of the Board of Directors' Meeting", {
      body: 'Content : Decisions of the board meeting held on 08/08/2026',
    }),
  ],
  'two indicators with one figure': [
    createArticle(0, 'تراجع معدل التضخم في مصر إلى 6.4%'),
    createArticle(1, 'تراجع معدل البطالة في مصر إلى 6.4%'),
  ],
  'the IPOs of two unlisted companies': [
    createArticle(0, '«زمردة» تعتزم طرح 30% من أسهمها في البورصة المصرية خلال العام المقبل'),
    createArticle(2, '«فيروزة» تعتزم طرح 30% من أسهمها في البورصة المصرية خلال العام المقبل'),
  ],
  'one report repeated after more than seven days': [
    createArticle(0, 'Lotusia Glass net profit rises to EGP 226 mn'),
    createArticle(170, 'Lotusia Glass net profit rises to EGP 226 mn'),
  ],
};

describe.each(Object.entries(DISTINCT_PAIRS))('%s', (_name, records) => {
  it.each([
    ['in order', records],
    ['in reverse', records.toReversed()],
  ])('stay two events when they arrive %s', async (_order, arrivals) => {
    await harness.ingestInOrder(arrivals);
    expect(await harness.getGrouping(records)).toEqual([0, 1]);
  });
});

it('does not merge two periods through a report that names neither', async () => {
  const filings = [createResultsFiling(0, { monthCount: 3 }), createResultsFiling(0, { monthCount: 6 })];
  await harness.ingestInOrder([...filings, createArticle(1, 'أرباح لوتسيا للزجاج ترتفع بدعم الصادرات')]);
  expect(await harness.getGrouping(filings)).toEqual([0, 1]);
});

it('does not extend an event past seven days through a chain of repeats', async () => {
  const records = [0, 100, 200].map((hour) =>
    createArticle(hour, 'Lotusia Glass net profit rises to EGP 226 mn'),
  );
  await harness.ingestInOrder(records);
  expect(await harness.getGrouping(records)).toEqual([0, 0, 1]);
});
