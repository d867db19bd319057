import { describe, expect, it } from 'vitest';
import { classifyWithCompany, classifyWithoutCompany } from './classify';

describe('the topic of an item about a listed company', () => {
  it.each([
    ['results', 'الشركة تتحول للخسارة في الربع الأول'],
    ['results', 'أرباح الشركة تنكمش 8%'],
    ['results', 'تراجع مبيعات الشركة 12%'],
    ['results', 'الشركة تتجاوز التوقعات وتحقق أرباحًا قياسية'],
    ['results', 'رغم تراجع أسعار الأسمنت.. إيرادات الشركة ترتفع 10%'],
    ['results', 'ودائع البنك تقفز إلى 90 مليار جنيه بنهاية سبتمبر'],
    ['results', 'الشركة تحقق أرباحًا قياسية وتستهدف مضاعفتها العام المقبل'],
    ['results', 'سهم الشركة يقفز بعد أرباح فاقت توقعات المحللين'],
    ['results', 'Acme swings to the red in 1H'],
    ['results', 'الشركة تحصد 1.5 مليار جنيه حتى سبتمبر'],
    ['results', 'الشركة تنهي 2026 بأرباح 2.4 مليار جنيه'],
    ['results', 'قروض الأفراد بالبنك تتجاوز 40 مليار جنيه'],
    ['dividend', '500 مليون جنيه أرباحًا نقدية لمساهمي الشركة'],
    ['dividend', 'عمومية الشركة تعتمد نتائج الأعمال وتقر توزيع 3 جنيهات للسهم'],
    ['dividend', 'Acme approves EGP 6 per share dividend'],
    ['capital', 'الشركة تقترح توزيع سهمين مجانيين لكل سهم'],
    ['capital', 'رأسمال البنك يقفز إلى 15 مليار جنيه'],
    ['deal', 'الشركة تغلق صفقة دلتا'],
    ['deal', 'Acme to sell its logistics arm'],
    ['halt', 'الشركة تعود للتداول'],
    ['dividend', 'الشركة توصي بتوزيع 50 قرشًا'],
    ['dividend', 'عمومية الشركة تعتمد توزيع أرباح نقدية'],
    ['dividend', 'الشركة تصرف القسط الثاني من الأرباح'],
    ['dividend', 'الشركة توزع 3 جنيهات'],
    ['dividend', 'Acme to disburse EGP 2 per share'],
    ['capital', 'الشركة توزع أرباحًا في صورة أسهم مجانية'],
    ['capital', 'الشركة ترفع رأسمالها المصدر إلى مليار جنيه'],
    ['capital', 'الشركة تدعو قدامى المساهمين للاكتتاب'],
    ['capital', 'Acme announces a five-for-one stock split'],
    ['deal', 'الشركة تتلقى عرض استحواذ من مستثمر إماراتي'],
    ['deal', 'صندوق سيادي يقلص ملكيته في الشركة'],
    ['deal', 'تعيين مستشار لتحديد القيمة العادلة لسهم الشركة بعد عرض الشراء'],
    ['deal', 'الحكومة تطرح حصة إضافية من الشركة'],
    ['deal', 'Acme to buy 60% of Delta'],
    ['halt', 'البورصة توقف التداول على سهم الشركة'],
    ['ipo', 'الحكومة تستهدف بيع 20% من الشركة عبر الطرح في البورصة'],
    ['ipo', 'Acme listing pushed to November'],
    ['halt', 'Acme to delist voluntarily'],
    ['assembly', 'الشركة تدعو لعمومية غير عادية للموافقة على زيادة رأس المال'],
    ['assembly', 'عمومية الشركة 20 أبريل لاعتماد القوائم المالية'],
    ['assembly', 'Acme calls EGM on merger'],
    ['debt', 'الشركة تصرف الكوبون الخامس لحملة السندات'],
  ])('is %s for "%s"', (topic, title) => {
    expect(classifyWithCompany(title).topic).toBe(topic);
  });

  it.each([
    ['a profit target', 'الشركة تستهدف أرباحًا 500 مليون جنيه في 2027'],
    ['a target in the first person', 'رئيس الشركة: نخطط للوصول بالمبيعات إلى 12 مليار جنيه في 2027'],
    ['a yearly figure that is not financial', 'الشركة تخفض الانبعاثات 20% في 2026'],
    ['a possible rise in profit', 'أرباح الشركة قد تنمو 30% في 2027'],
    ["the employees' share of profit", 'الشركة تصرف أرباح العاملين'],
    ['an award', 'البنك يحصد 3 جوائز في 2026'],
    ['damage from a fire', 'الشركة: 90 مليون جنيه خسائر حريق المخزن'],
    ["the company's own bond issue", 'الشركة تغلق إصدار سندات توريق'],
    ['a profit outlook', 'خفض الفائدة يدعم أرباح الشركة العام المقبل'],
    ['a sales target', 'Acme launches a project with EGP 10 bn in targeted sales in 2027'],
    ['the date of results', 'الشركة تعلن نتائج أعمالها يوم 12 مايو'],
    ['a share price gain', 'سهم الشركة يربح 5% في جلسة اليوم'],
    ['a price-limit pause', 'إيقاف سهم الشركة 10 دقائق بعد صعوده 10%'],
    ['a share buyback', 'الشركة تشتري 2 مليون سهم خزينة'],
    ['market share', 'الشركة تستحوذ على 30% من سوق الألبان'],
    ["a new subsidiary's capital", 'الشركة تؤسس شركة برأسمال 50 مليون جنيه'],
    ['a sale of homes', 'الشركة تطرح 20% من وحدات مشروعها الجديد'],
    ['an index inclusion', 'إدراج الشركة في مؤشر EGX30'],
    ['a foreign IPO mandate', 'Acme advises on a Tadawul IPO'],
    ['a compensation payment', 'الشركة تصرف 50 مليون جنيه تعويضات'],
    ['a loan', 'البنك يمنح دلتا تسهيلات بقيمة 500 مليون جنيه لزيادة الإنتاج'],
    ['a distribution contract', 'Acme inks distribution deal'],
  ])('is company for %s', (_description, title) => {
    expect(classifyWithCompany(title).topic).toBe('company');
  });

  it.each([
    'سعر الدولار في البنك صباح الأحد',
    'أرباح 100 ألف جنيه في شهادة البنك تصل إلى 1500 جنيه شهريًا',
    'فريق الشركة يتعادل في مباراة الافتتاح',
  ])('is off_topic for the consumer item "%s"', (title) => {
    expect(classifyWithCompany(title).topic).toBe('off_topic');
  });

  it('is the first of two topics in a headline', () => {
    expect(classifyWithCompany('Acme profit up 9%; dividend proposed').topic).toBe('results');
    expect(classifyWithCompany('Acme proposes dividend as profit rises 9%').topic).toBe('dividend');
  });

  it('is results for a quotation whose lead cites them', () => {
    const lead = 'أظهرت نتائج أعمال البنك نموًا في كل الأنشطة.';
    expect(classifyWithCompany('رئيس البنك: استراتيجيتنا تؤتي ثمارها', lead).topic).toBe('results');
  });

  it('comes from the lead when the headline is vague', () => {
    const lead = 'أعلنت الشركة صرف كوبون نقدي بواقع جنيهين.';
    expect(classifyWithCompany('خبر سار من الشركة', lead).topic).toBe('dividend');
  });
});

describe('the topic of an item about no listed company', () => {
  it.each([
    'الحكومة تعتزم طرح بنك الدلتا في الربع الثاني',
    '«دلتا» تدرس الإدراج في بورصة مصر',
    'تغطية الطرح العام لـ«دلتا» 12 مرة',
    'تحديد سعر طرح «دلتا» عند 3 جنيهات للسهم',
    'Delta to list 47% on EGX',
    '«دلتا» تزيد رأسمالها استعدادًا للطرح في البورصة',
  ])('is ipo for "%s"', (title) => {
    expect(classifyWithoutCompany(title).topic).toBe('ipo');
  });

  it.each([
    'البورصة تربح 30 مليار جنيه في أسبوع',
    'البورصة تتراجع بضغط من الرسوم الجمركية الأمريكية',
    'الرقابة المالية تعدل قواعد القيد والشطب',
    'الحكومة تستهدف طرح 10 شركات في البورصة',
    'الذهب يدعم ارتفاع احتياطي النقد الأجنبي في مصر',
    'موديز ترفع تصنيف مصر الائتماني مع نظرة مستقبلية إيجابية',
    'صندوق النقد يرجئ المراجعة الخامسة',
    'Core inflation eases for a third month',
    'EGX30 falls on foreign selling pressure',
  ])('is market for "%s"', (title) => {
    expect(classifyWithoutCompany(title).topic).toBe('market');
  });

  it.each(['المركزي يبيع أذون خزانة لأجل 6 أشهر', 'Egypt prices a five-year eurobond'])(
    'is debt for "%s"',
    (title) => {
      expect(classifyWithoutCompany(title).topic).toBe('debt');
    },
  );

  it.each([
    'أرباح «دلتا» تتراجع 20% في الربع الأول',
    'شركة سعودية تعتزم طرح 30% من أسهمها',
    'Globex files for IPO',
    'سوق الأسهم السعودية تتراجع',
    'التضخم في المجر يتباطأ',
    'موديز تخفض تصنيف فرنسا',
    'طبيب يحذر من تضخم عضلة القلب',
    'ما الفائدة من المشي يوميًا؟',
    'وزير الإسكان: طرح 5 آلاف وحدة',
    'رئيس الشعبة لـ«البورصة»: وفرة في محصول البصل',
  ])('is off_topic for "%s"', (title) => {
    expect(classifyWithoutCompany(title).topic).toBe('off_topic');
  });

  it('is halt for a decided delisting', () => {
    expect(classifyWithoutCompany('البورصة تقرر الشطب النهائي لأسهم «دلتا»').topic).toBe('halt');
  });

  it('is off_topic when only the lead names another country', () => {
    const lead = 'أظهرت بيانات رسمية في ألمانيا تباطؤ الأسعار.';
    expect(classifyWithoutCompany('التضخم يتباطأ للشهر الثالث', lead).topic).toBe('off_topic');
  });
});

describe('tips', () => {
  it.each([
    'بنك استثمار يوصي بالاحتفاظ بأسهم الشركة',
    'سهم الشركة يستهدف 12 جنيهًا',
    '«دلتا» تحدد 40 جنيهًا قيمة عادلة للشركة',
    'هل حان وقت شراء سهم الشركة؟',
    'أرباح الشركة تقفز 30% ورفع السعر المستهدف',
    'محلل: الشركة تقود قطاعها في البورصة',
    '«دلتا» ترفع تقييمها للشركة إلى 41 جنيهًا',
    '«دلتا» ترفع توصيتها للشركة إلى شراء',
    '«دلتا» تبدأ تغطية سهم الشركة',
    'سهم الشركة مقوم بأقل من قيمته',
    'سهم الشركة قد يصل إلى 90 جنيهًا',
    'سهم الشركة يتماسك أعلى المتوسط المتحرك',
    'سهم الشركة.. شراء أم بيع؟',
    'Delta sees 40% upside for Acme',
    'Delta upgrades Acme to buy',
    'Acme shares could double, says broker',
    'Acme stock slips below its support zone',
  ])('detects the share tip "%s"', (title) => {
    expect(classifyWithCompany(title).topic).toBe('tip');
  });

  it.each([
    'توقعات بصعود البورصة إلى 60 ألف نقطة',
    '5 أسهم يرشحها الخبراء للشراء',
    'ماذا ينتظر البورصة المصرية الأسبوع المقبل؟',
    'أين تضع أموالك في البورصة؟',
    'البورصة على موعد مع قمة جديدة',
    'EGX30 seen reaching 60,000 by year-end',
  ])('detects the market tip "%s"', (title) => {
    expect(classifyWithoutCompany(title).topic).toBe('tip');
  });

  it.each([
    'سهم الشركة يقود ارتفاعات البورصة',
    '«فيتش» ترفع تقييمها للشركة إلى B',
    '3 عوامل ترفع أرباح الشركة 40%',
    'Acme raises sales target to EGP 30bn',
  ])('does not take "%s" for a tip', (title) => {
    expect(classifyWithCompany(title).topic).not.toBe('tip');
  });

  it('detects a recommendation in the lead of a results headline', () => {
    const lead = 'جددت وحدة البحوث توصيتها بشراء السهم.';
    expect(classifyWithCompany('أرباح الشركة تقفز 30%', lead).topic).toBe('tip');
  });

  it('ignores fair value accounting in the lead of a results headline', () => {
    const lead = 'جاء النمو من فروق القيمة العادلة للاستثمارات.';
    expect(classifyWithCompany('أرباح الشركة تقفز 30%', lead).topic).toBe('results');
  });
});

it.each([
  'هل توزع الشركة 6 جنيهات للسهم؟',
  'توقعات بتوزيع الشركة 90 قرشًا للسهم',
  'مساهمون يطالبون الشركة برفع الكوبون إلى جنيهين للسهم',
])('does not take the speculation "%s" for a dividend', (title) => {
  expect(classifyWithCompany(title).topic).toBe('company');
});
