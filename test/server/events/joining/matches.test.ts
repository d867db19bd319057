import { describe, expect, it } from 'vitest';
import { setUpJoiningHarness } from './harness';
import { createArticle, createFiling, createResultsFiling } from './records';

const harness = setUpJoiningHarness();

const REPEATS = {
  'a filing sent twice under different ids': [
    createFiling(0, 'Lotusia Glass (LOTS.CA) - Disclosure Form'),
    createFiling(1, 'Lotusia Glass (LOTS.CA) - Disclosure Form'),
  ],
  'the two languages of a filing, stamped on different days': [
    createFiling(0, 'Lotusia Glass (LOTS.CA) - Disclosure Form', { sourceId: 'translated' }),
    createFiling(30, 'لوتسيا للزجاج (LOTS.CA) - نموذج إفصاح', { sourceId: 'translated' }),
  ],
  'the two languages of a filing that read as different topics': [
    createFiling(0, 'Lotusia Glass (LOTS.CA) Declares Cash Dividends', { sourceId: 'translated' }),
    createFiling(0, 'لوتسيا للزجاج (LOTS.CA) تعلن عن توزيع أسهم مجانية', { sourceId: 'translated' }),
  ],
  'the two languages of an article, one of which reads as off-topic': [
    createArticle(0, 'A furnace is lit in the desert', {
      sourceId: 'translated',
      sourceName: 'en.paper.example',
    }),
    createArticle(0, 'لوتسيا للزجاج تفتتح مصنعًا في السخنة', {
      sourceId: 'translated',
      sourceName: 'paper.example',
    }),
  ],
  'reports of one dividend in two languages, five days apart': [
    createArticle(0, 'لوتسيا للزجاج تقترح توزيع كوبون نقدي 75 قرشًا للسهم'),
    createFiling(120, 'Board proposes cash dividend 0.75 EGP'),
  ],
  'a proposed dividend and the headline that says "announces" of it': [
    createFiling(0, 'Board proposes cash dividend 0.75 EGP'),
    createArticle(1, 'لوتسيا للزجاج تعلن توزيع كوبون نقدي 75 قرشًا للسهم'),
  ],
  'a contract in the body of a filing and its report in the other language': [
    createFiling(0, 'Release from Lotusia Glass (LOTS.CA)', {
      body: 'Content : The company signed a contract worth USD 120 million to supply panels to Kuwait.',
    }),
    createArticle(3, 'لوتسيا للزجاج تفوز بعقد توريد في الكويت بقيمة 120 مليون دولار'),
  ],
  'a denial in a filing and its report in the other language': [
    createFiling(0, 'Release from Lotusia Glass (LOTS.CA) Regarding Published News', {
      body: 'Content : The company denies any talks on the sale of a stake in it.',
    }),
    createArticle(1, 'لوتسيا للزجاج تنفي التفاوض على بيع حصة لصندوق خليجي'),
  ],
  'reports that quote different lines of one set of results': [
    createArticle(0, 'إيرادات لوتسيا للزجاج ترتفع إلى 3.4 مليار جنيه في النصف الأول'),
    createArticle(2, 'أرباح لوتسيا للزجاج تقفز إلى 120 مليون جنيه في الربع الثاني'),
    createResultsFiling(5),
  ],
  'reports that name one quarter by the financial year and by the calendar year': [
    createArticle(0, 'لوتسيا للزجاج تربح 410 ملايين جنيه في الربع الرابع من 2025'),
    createArticle(2, 'أرباح لوتسيا للزجاج ترتفع إلى 8.5 مليون دولار في الربع الثاني'),
  ],
  "one day's reports of a deal, with different verbs and no figure": [
    createArticle(0, 'المركزي يوافق على فحص لوتسيا للزجاج شركة تمويل تمهيدًا للاستحواذ'),
    createArticle(2, 'Lotusia Glass eyes acquisition of a lender'),
  ],
  "one day's reports that share only a round sum": [
    createArticle(0, 'لوتسيا للزجاج توقع اتفاقية مع «نجمة الدلتا» بـ900 مليون دولار'),
    createArticle(2, '900 مليون دولار لمضاعفة إنتاج لوتسيا للزجاج'),
  ],
  'differently worded reports of a project': [
    createArticle(0, 'لوتسيا للزجاج تنشئ مصنعًا للألواح الشمسية في العين السخنة'),
    createArticle(20, 'مصنع ألواح شمسية جديد لـ«لوتسيا للزجاج» بالسخنة'),
  ],
  'reports of a project, one of whose leads mentions an unrelated cancellation': [
    createArticle(0, 'لوتسيا للزجاج تنشئ مصنعًا للألواح الشمسية في العين السخنة'),
    createArticle(2, 'مصنع ألواح شمسية جديد لـ«لوتسيا للزجاج» بالسخنة', {
      body: 'يأتي المصنع بعد إلغاء الرسوم الجمركية على الخامات.',
    }),
  ],
  'reports of a partnership that share only the partner': [
    createArticle(0, 'لوتسيا للزجاج تختار «نجمة الدلتا» لتوزيع منتجاتها في الصعيد'),
    createArticle(2, '«نجمة الدلتا» وكيلًا حصريًا لعبوات لوتسيا للزجاج بمحافظات الجنوب'),
  ],
  'an Arabic and an English report of a loan': [
    createArticle(0, 'لوتسيا للزجاج تحصل على قرض بقيمة 865 مليون جنيه'),
    createArticle(70, 'Lotusia Glass secures EGP 865 mn from local banks'),
  ],
  'reports of an inflation print that quote different rates': [
    createArticle(0, 'التضخم في مدن مصر يتراجع إلى 12.4% في يوليو'),
    createArticle(1, 'الإحصاء: التضخم الشهري في مصر يسجل 0.3% خلال يوليو'),
    createArticle(24, "Egypt's urban inflation eases to 12.4% in July"),
  ],
  'an Arabic and an English report of the reserves': [
    createArticle(0, 'احتياطي النقد الأجنبي لمصر يرتفع إلى 54.27 مليار دولار'),
    createArticle(5, "Egypt's foreign reserves climb to USD 54.3 bn"),
  ],
  "reports of a session's close": [
    createArticle(5, 'البورصة المصرية تختتم التعاملات على صعود جماعي'),
    createArticle(6, 'مؤشر EGX30 يغلق مرتفعًا 1.2% بدعم مشتريات الأجانب'),
  ],
  "reports of Thursday's close, one of which calls it the close of the week": [
    createArticle(101, 'تراجع جماعي لمؤشرات البورصة المصرية في ختام تعاملات الأسبوع'),
    createArticle(102, 'البورصة المصرية تغلق على هبوط بضغط مبيعات المؤسسات'),
  ],
  'reports of a rate decision, which has no symbol': [
    createArticle(0, 'البنك المركزي المصري يخفض أسعار الفائدة 100 نقطة أساس'),
    createArticle(62, 'Central Bank of Egypt cuts interest rates by 100 bps'),
  ],
  "reports of an unlisted company's IPO": [
    createArticle(0, '«زمردة للأغذية» تعتزم طرح 30% من أسهمها في البورصة المصرية'),
    createArticle(26, 'شركة «زمردة» تخطط للطرح في البورصة المصرية قبل نهاية العام'),
  ],
};

describe.each(Object.entries(REPEATS))('%s', (_name, records) => {
  it.each([
    ['in order', records],
    ['in reverse', records.toReversed()],
  ])('make one event when they arrive %s', async (_order, arrivals) => {
    await harness.ingestInOrder(arrivals);
    expect(await harness.getGrouping(records)).toEqual(records.map(() => 0));
  });
});

it('acceptance 3: two items about one dividend, five minutes apart, are one event with two sources', async () => {
  const record = { symbol: 'ABCD.CA', title: 'Board proposes cash dividend 0.50 EGP' };
  await harness.ingestInOrder([
    { ...record, kind: 'disclosure', publishedAt: '2026-06-18T09:02:00+02:00', url: 'https://example.com/1' },
    { ...record, kind: 'news', publishedAt: '2026-06-18T09:07:00+02:00', url: 'https://example.com/2' },
  ]);
  const { data } = await harness.server.executeQuery('{ feed { events { kind sourceCount } } }');
  expect(data.feed.events).toEqual([{ kind: 'dividend', sourceCount: 2 }]);
});

it('makes a reported event official when the filing confirms it four days later', async () => {
  const firstReport = createArticle(0, 'أرباح لوتسيا للزجاج تقفز إلى 22.6 مليار');
  await harness.ingestInOrder([firstReport, createArticle(3, 'Lotusia Glass net profit EGP 22.58bn')]);
  const { id } = await harness.getEvent(firstReport);

  const filing = createResultsFiling(96, { netProfit: 22_578_400_000 });
  await harness.ingestInOrder([filing]);
  expect(await harness.getEvent(filing)).toMatchObject({ id, standing: 'official', sourceCount: 3 });
});

it('keeps a standalone loss and a consolidated profit in one event, led by the consolidated', async () => {
  await harness.ingestInOrder([
    createResultsFiling(0, { basis: 'Standalone', netProfit: -4_100_000 }),
    createResultsFiling(25, { basis: 'Consolidated', netProfit: 225_800_000 }),
  ]);
  expect(await harness.server.db.selectFrom('events').select('reading').execute()).toMatchObject([
    {
      reading: {
        facts: { basis: 'consolidated', netProfit: 225_800_000, standalone: { netProfit: -4_100_000 } },
      },
    },
  ]);
});

it('joins a report without a period to the filing that has its figure', async () => {
  const records = [
    createResultsFiling(0, { monthCount: 3, netProfit: 96_300_000 }),
    createResultsFiling(0, { monthCount: 6, netProfit: 225_800_000 }),
    createArticle(1, 'Lotusia Glass net profit rises to EGP 226 mn'),
    createArticle(1, 'أرباح لوتسيا للزجاج تسجل 96.3 مليون جنيه'),
  ];
  await harness.ingestInOrder(records);
  expect(await harness.getGrouping(records)).toEqual([0, 1, 1, 0]);
});
