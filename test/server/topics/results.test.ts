import { describe, expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

function readResults(title, body = '') {
  return readTopic('results', title, { body, day: '2027-02-15' }).facts;
}

describe('the results form', () => {
  const english = `Currency : EGP
F/S Standalone Period : From 01/07/2026 To 31/12/2026
Net Profit : 800 Value In Thousand
F/S Standalone Period : From 01/07/2025 To 31/12/2025
Net Comparative Loss : 46,000 Value In Thousand`;
  const arabic = `العملة: جنيه مصرى
القوائم المالية غير المجمعة عن الفترة: من 01/07/2026 إلى 31/12/2026
صافي الربح: 800 القيمة بالألف
أرقام المقارنة غير المجمعة عن الفترة: من 01/07/2025 إلى 31/12/2025
صافي الخسارة لفترة المقارنة: 46,000 القيمة بالألف`;

  test.each([
    ['English', english],
    ['Arabic', arabic],
  ])('is read in %s', (_, body) => {
    expect(readResults('Results', body)).toEqual({
      basis: 'standalone',
      currency: 'EGP',
      netProfit: 800_000,
      priorNetProfit: -46_000_000,
      period: { start: '2026-07-01', end: '2026-12-31', monthCount: 6 },
      priorPeriod: { start: '2025-07-01', end: '2025-12-31', monthCount: 6 },
    });
  });

  test.each(['Net loss: 5,100', 'Net Profit : (5,100)', 'Net Profit : -5,100', 'Net Loss : -5,100'])(
    'has a loss in "%s"',
    (body) => {
      expect(readResults('Results', body).netProfit).toBe(-5100);
    },
  );

  test('has a profit under a label that names both signs', () => {
    expect(readResults('Results', 'Net Profit (Loss) : 5,100').netProfit).toBe(5100);
  });

  test('keeps the currency as filed', () => {
    expect(readResults('Results', english.replace('EGP', '$')).currency).toBe('USD');
  });

  test('loses a period that has not ended, and is marked', () => {
    const reading = readTopic('results', 'Results', { body: english, day: '2026-11-15' });
    expect(reading.facts.period).toBeUndefined();
    expect(reading.hasImpossibleDate).toBe(true);
  });
});

describe('a headline', () => {
  test.each([
    ['أرباح الواحة تقفز إلى 22.6 مليار', { netProfit: 22.6e9, direction: 'up' }],
    ['Oasis net profit EGP 22.58bn', { netProfit: 22.58e9 }],
    ['الواحة تسجل 9 مليارات جنيه إيرادات و700 مليون صافي ربح', { revenue: 9e9, netProfit: 7e8 }],
    ['إيرادات الواحة ترتفع 12% إلى 9 مليارات جنيه وصافي الربح 700 مليون', { revenue: 9e9, netProfit: 7e8 }],
    ['مبيعات الواحة تبلغ 40 مليار جنيه', { sales: 40e9 }],
    ['مليارا جنيه أرباح الواحة للاستثمارات', { netProfit: 2e9 }],
    [
      'أرباح الواحة تتراجع من 90 مليون جنيه إلى 60 مليونًا',
      { netProfit: 6e7, priorNetProfit: 9e7, direction: 'down' },
    ],
    ['أرباح الواحة ترتفع بنحو 20 مليون جنيه لتسجل 80 مليون جنيه', { netProfit: 8e7, direction: 'up' }],
    ['أرباح الواحة تقفز إلى نحو 80.4 مليون جنيه', { netProfit: 80.4e6, direction: 'up' }],
    ['خسائر الواحة تتراجع 30% إلى 7 ملايين جنيه', { netProfit: -7e6 }],
    [
      'الواحة تتحول للربحية بـ800 ألف جنيه مقابل خسائر 46 مليون جنيه',
      { netProfit: 8e5, priorNetProfit: -46e6, direction: 'turned_to_profit' },
    ],
    ['Oasis swings to EGP 12m net loss', { netProfit: -12e6, direction: 'turned_to_loss' }],
    ['الواحة تربح 5 مليارات جنيه (100 مليون دولار)', { netProfit: 5e9 }],
    ['أرباح الواحة 90 مليون جنيه قبل الضرائب و70 مليون جنيه بعد الضرائب', { netProfit: 7e7 }],
  ])('"%s" gives its amounts', (title, expected) => {
    expect(readResults(title)).toEqual({ currency: 'EGP', ...expected });
  });

  test.each([
    ['a lower bound', 'أرباح الواحة تقفز لأكثر من 80 مليون جنيه'],
    ['an estimate', 'Oasis posts nearly EGP 2bn net profit'],
    ['the size of a change', 'الواحة تقلص خسائرها 40 مليون جنيه'],
    ['a figure with a trailing qualifier', '3 مليارات جنيه أرباح الواحة قبل الضرائب'],
    ["another verb's figure", 'الواحة تودع الخسائر وتحقق 410 ملايين جنيه'],
  ])('gives no net profit for %s', (_description, title) => {
    expect(readResults(title).netProfit).toBeUndefined();
  });

  test('keeps a figure that only its lead qualifies', () => {
    expect(readResults('الواحة تربح 17 مليار جنيه', 'بلغ صافي الربح نحو 17 مليار جنيه').netProfit).toBe(17e9);
  });

  test.each([
    ['أرباح الواحة تهبط 18 بالمئة', -18],
    ['18% نموًا في أرباح الواحة', 18],
    ['إيرادات الواحة ترتفع 40% وأرباحها تتراجع 18%', -18],
    ['Oasis posts 18% lower profit', -18],
    ['Oasis reports 18% profit drop', -18],
    ['Oasis sees 18% rise in H1-26 net income', 18],
  ])('"%s" gives the signed change', (title, expected) => {
    expect(readResults(title).statedChangePercent).toBe(expected);
  });

  test.each([
    ['الواحة تتحول من الخسارة إلى الربح', 'turned_to_profit'],
    ['تحولت أرباح الواحة إلى خسائر', 'turned_to_loss'],
    ['Oasis turns profitable', 'turned_to_profit'],
  ])('"%s" gives the swing', (title, direction) => {
    expect(readResults(title)).toEqual({ direction });
  });

  test.each([
    ['a forecast', 'الواحة تستهدف أرباحًا بقيمة 90 مليون جنيه'],
    ['a pre-tax profit', 'أرباح الواحة قبل الضرائب ترتفع 9% إلى 90 مليون جنيه'],
    ['a gross profit', 'مجمل ربح الواحة يبلغ 90 مليون جنيه'],
    ['an operating profit', 'Oasis posts EGP 90m operating profit'],
    ["a subsidiary's profit", 'شركة تابعة للواحة تربح 90 مليون جنيه'],
    ["a project's sales", 'الواحة: 9 مليارات جنيه مبيعات «الشاطئ الأزرق»'],
    ['earnings per share', 'Oasis earnings reach EGP 2.4 per share'],
    ['assets', 'أصول بنك المرسى ترتفع 9% إلى 90 مليار جنيه'],
  ])('with %s gives no figure', (_, title) => {
    expect(readResults(title)).toEqual({});
  });
});

describe('a lead', () => {
  const title = 'أرباح الواحة ترتفع إلى 1.4 مليار جنيه في 2026';

  test('adds the prior figure, its own exact profit and the basis', () => {
    const body = 'بلغت الأرباح المجمعة 1.43 مليار جنيه، مقارنة بأرباح 1.1 مليار جنيه.';
    expect(readResults(title, body)).toMatchObject({
      netProfit: 1.43e9,
      priorNetProfit: 1.1e9,
      basis: 'consolidated',
    });
  });

  test('may name the period of its prior figure alone', () => {
    const body = 'بلغت الأرباح 1.43 مليار جنيه مقابل 1.1 مليار جنيه في 2025.';
    expect(readResults(title, body).priorNetProfit).toBe(1.1e9);
  });

  test("does not make the prior figure's period the item's", () => {
    const body = 'بلغت الأرباح 1.43 مليار جنيه مقابل 1.1 مليار جنيه في 2025.';
    expect(readResults('أرباح الواحة ترتفع', body).period).toBeUndefined();
  });

  test('adds nothing from another period', () => {
    const body = 'وفي الربع الرابع بلغت الإيرادات 3 مليارات جنيه.';
    expect(readResults(title, body).revenue).toBeUndefined();
  });

  test('adds nothing when its profit contradicts the headline', () => {
    const body = 'بلغت الأرباح 600 مليون جنيه مقابل 500 مليون جنيه.';
    expect(readResults(title, body)).toEqual(readResults(title));
  });

  test('does not lend the basis of a different profit', () => {
    const body = 'وبلغت الأرباح المستقلة 600 مليون جنيه.';
    expect(readResults(title, body).basis).toBeUndefined();
  });
});
