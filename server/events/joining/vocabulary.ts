// Phrases use the syntax of `createPhraseMatcher`.

const MOVE_WORDS = `
  ارتفاع يرتفع ترتفع ارتفع ارتفعت صعود يصعد تصعد قفزة يقفز تقفز مكاسب يربح تربح
  تراجع يتراجع تتراجع انخفاض ينخفض تنخفض هبوط يهبط تهبط يخسر تخسر تباين
  rise rises rose gain gains jump jumps climb climbs rally fall falls fell drop drops slip slips
`;

/** Words that two unrelated stories share as readily as two reports of one story. */
export const STOP_WORDS = `
  ${MOVE_WORDS}
  وفي ومن وهو وهي وقد بما يبلغ مرة نمو زيادة تابعة قابضة بنك مالية أعمال تحصل يحصل تبدأ بدء تتم إتمام تنفيذ تنفذ
  توافق يوافق موافقة تقر يقر تعتمد يعتمد تقترح يقترح شائعات متداول وافق وافقت إدارة تفتتح افتتاح إنشاء تنشئ
  تلقي تتلق عرض عروض مواقع صحف وسائل إعلام إلكترونية التزام التزامها تلتزم قواعد أحداث جوهرية معلومات رسمي أساس
  عدم ردا تعقيبا inquiry inquiries
  إشارة عنوان استفسار تود تفيد أفادت توضح توضيح نحيط علما سيادتكم صحيح حاليا الآن الشأن الصدد جهة طرف دخول دخولها
  approve approval propose complete secure subsidiary holding bank board director offer receive media press
  state confirm clarify clarification inform reference response reply newspaper website titled dated true truth there
  which whether such currently official material information disclose disclosure rule committed circulated
  في من إلى على عن مع بعد قبل خلال بين عبر حتى منذ ضمن نحو لدى حول دون تحت أمام عند رغم وسط مقابل بشأن بخصوص داخل
  أن إن أو أي ما لا لم لن هل كيف قد كل غير كما حيث هذا هذه ذلك تلك التي الذي هو هي به بها له لها فيه فيها أنه أنها
  كان تم يتم وجود يوجد توجد أكثر أكبر أول أولى ثاني جديد كبير كبرى كامل كافة بعض عدد حجم إجمالي تفاصيل خاص عاجل
  اليوم أمس عام سنة سنوي شهر أسبوع الحالي الجاري المقبل الماضي نهاية تاريخ الأحد الاثنين الثلاثاء الأربعاء الخميس
  مصر مصري شركة مجموعة قطاع سوق سهم أسهم بورصة اقتصاد رئيس تنفيذي مجلس تعاملات تداول تداولات جلسة
  جنيه دولار قرش ألف مليون ملايين مليار تريليون قيمة نسبة تبلغ بلغت تصل تتجاوز يتجاوز تسجل يسجل تحقق يحقق
  قال قالت تعلن يعلن أعلن أعلنت تؤكد يؤكد أكد أكدت تكشف كشف كشفت تقرر قرر قررت أوضح أوضحت مصادر وفق حسب
  توقع توقيع وقعت اتفاق اتفاقية بروتوكول عقد عقود تعاون تتعاون شراكة استراتيجية تطلق إطلاق تعزيز تعزز دعم تستهدف
  اسم كود ترقيم دولي رويترز مضمون إعلان بيان إفصاح ورد خبر أخبار أنباء نشر منشور جريدة موقع صحة رد تعقيب تردد
  تفوز يفوز تحصد يحصد تمنح يمنح يطلق تطلقان يطلقان يوقع توقعان يوقعان يفتتح يبدأ يتعاون يعزز يستهدف تواصل يواصل يشهد
  تنفي ينفي نفت نفى استدراك تصحيح تأجيل تؤجل يؤجل تلغي يلغي
  a an the of in on at to for from by with and or as is are was were be been has have had it its this that than not no
  will would may after before over into about any up out new first more egypt egyptian egx company co sae group firm
  share stock market egp le usd mn bn million billion pound say said announce report sign agreement contract launch
  name isin code reuters symbol content release regarding concerning kb ca published news statement year month
  deny denies denied rumor rumour correction postpone postponement cancel cancellation
`;

/** Synonyms and translations, which count as one term. They let an Arabic and an English headline overlap. */
export const CONCEPTS = {
  talks: [
    'مفاوضات|محادثات|مباحثات|تفاوض|تتفاوض|يتفاوض|تدرس|يدرس|دراسة|تعتزم|يعتزم|اعتزام|نية|تخطط|يخطط',
    'talks|negotiations|negotiating|mulls|weighs|eyes|considers|considering|plans|intention',
  ],
  deal: [
    'استحواذ|تستحوذ|يستحوذ|اندماج|دمج|صفقة|شراء|بيع|تبيع|يبيع|حصة|حصص',
    'acquire|acquires|acquiring|acquisition|merger|merge|takeover|buy|buys|sell|sells|sale|stake',
    'tender|purchase offer|offers',
  ],
  agreement: [
    'توقيع|توقع|يوقع|توقعان|يوقعان|وقعت|تبرم|يبرم|تتعاقد|يتعاقد|تعاقد|اتفاق|اتفاقية|اتفاقا|عقد|عقدا|عقود|بروتوكول|شراكة|مذكرة-تفاهم',
    'sign|signs|signed|signing|inks|agreement|agreements|contract|contracts|partnership|mou|memorandum-of-understanding',
  ],
  offering: ['طرح|تطرح|اكتتاب|قيد', 'ipo|listing|list|float'],
  capital: ['رأس مال', 'رأسمال', 'capital'],
  dividend: ['توزيع|توزيعات أرباح|نقدي|نقدية|', 'كوبون', 'cash| dividend|dividends'],
  investment: ['استثمار|استثمارات|تستثمر|يستثمر|ضخ|تضخ', 'invest|invests|investment|investments'],
  extraordinary: ['غير عادية', 'egm|extraordinary'],
  bonds: ['سندات', 'bond|bonds'],
  sukuk: ['صكوك', 'sukuk'],
  securitization: ['توريق', 'securitization|securitisation|securitized'],
  loan: ['قرض|قرضا|قروض|تقترض|تسهيلات|تسهيل', 'loan|loans|facility'],
  factory: ['مصنع|مصنعا|مصانع', 'factory|plant'],
  award: ['جائزة|جائزتين|جوائز', 'award|awards'],
  land: ['أرض|أراضي', 'land|plot'],
  insurance: ['تأمين|تأمينية', 'insurance|insurers'],
  hotel: ['فندق|فنادق|فندقي|فندقية', 'hotel|hotels'],
  licence: ['رخصة|ترخيص|تراخيص', 'license|licence|licenses'],
  founding: ['تأسيس|تؤسس|يؤسس', 'establish|establishes'],
  appointment: ['تعيين|تعين|يعين', 'appoints|appointed|appointment'],
  resignation: ['استقالة|يستقيل', 'resigns|resignation'],
  lawsuit: ['دعوى|تحكيم', 'lawsuit|arbitration'],
  mortgage: ['تمويل عقاري', 'mortgage|mortgages'],
  consumerFinance: ['تمويل استهلاكي', 'consumer finance'],
  shortSelling: ['شورت سيلينج|سيلنج', 'بيع على المكشوف', 'short selling'],
  hedgeFund: ['صندوق|صناديق تحوط', 'hedge fund|funds'],
  derivatives: ['مشتقات', 'عقود آجلة|مستقبلية', 'derivatives|futures'],
  stampDuty: ['ضريبة| دمغة', 'stamp duty|tax'],
  capitalGains: ['أرباح رأسمالية', 'capital gains'],
  marketValue: ['رأس مال سوقي', 'قيمة سوقية', 'market cap|capitalization|value'],
  treasuryShares: ['أسهم خزينة', 'treasury shares|stocks', 'buyback'],
  review: ['مراجعة|مراجعتين', 'review'],
  creditRating: ['تصنيف ائتماني|', 'credit| rating', 'upgrades|downgrades|affirms|affirmed'],
  fitch: ['فيتش', 'fitch'],
  moodys: ['موديز', 'moody'],
  standardAndPoors: ['ستاندرد آند| بورز', 'إس آند بي', 's-p'],
  imf: ['صندوق النقد الدولي|', 'النقد الدولي', 'imf'],
  regulator: ['هيئة| العامة| الرقابة المالية|', 'fra', 'financial regulatory authority'],
  centralBank: ['البنك| المركزي', 'cbe', 'central bank'],
} as const;
export type Concept = keyof typeof CONCEPTS;

/** These say what kind of matter a story is, or who speaks in it, and not which story it is. */
export const MATTER_CONCEPTS: Concept[] = ['talks', 'deal', 'offering', 'capital', 'dividend', 'investment'];
export const BROAD_CONCEPTS: Concept[] = ['agreement', 'imf', 'regulator', 'centralBank'];

/** These are rare enough that two headlines with one of them are probably one story. */
export const RARE_CONCEPTS: Concept[] = [
  'bonds',
  'sukuk',
  'securitization',
  'resignation',
  'lawsuit',
  'shortSelling',
  'hedgeFund',
  'derivatives',
  'stampDuty',
  'capitalGains',
  'creditRating',
  'award',
  'review',
];
/** These count as names whether or not a headline quotes them. */
export const NAME_CONCEPTS: Concept[] = ['fitch', 'moodys', 'standardAndPoors'];

export const DECIDING_BODIES = {
  board: ['مجلس إدارة', 'board'],
  assembly: ['عمومية|جمعية-عامة|مساهمو', 'egm|ogm|agm|general-assembly|general-meeting'],
  regulator: ['الرقابة-المالية|للرقابة-المالية', 'fra'],
  exchange: ['لجنة-القيد', 'البورصة تقر|تعتمد|توافق|تقيد', 'listing-committee', 'egx approves|lists'],
  cabinet: ['مجلس-الوزراء', 'cabinet'],
  competitionAuthority: ['حماية-المنافسة', 'competition-authority|eca'],
  centralBank: ['المركزي', 'cbe|central-bank'],
} as const;

/** Figures that are published on a schedule. All reports of one release are one event. */
export const INDICATORS = {
  inflation: ['تضخم|أسعار-المستهلكين', 'inflation|consumer-prices'],
  reserves: [
    'احتياطي|احتياطيات مصر| من| النقد|النقدي|الأجنبي|الأجنبية|الدولية',
    'foreign|international|fx currency|exchange| reserves',
  ],
  purchasingManagers: ['مديري مشتريات', 'pmi', 'purchasing managers', 'القطاع الخاص غير النفطي'],
  unemployment: ['بطالة', 'unemployment|jobless'],
  remittances: ['تحويلات المصريين|العاملين', 'remittances'],
  netForeignAssets: ['أصول أجنبية', 'net foreign assets', 'nfa|nfas'],
  externalDebt: ['دين|ديون مصر| الخارجي|الخارجية', 'external|foreign debt'],
  balanceOfPayments: ['ميزان المدفوعات', 'balance-of-payments|bop'],
  currentAccount: ['حساب جاري', 'معاملات جارية', 'current account'],
  tradeDeficit: ['عجز|ميزان تجاري', 'trade deficit'],
} as const;

export const SERIES_CUES = {
  forecast: [
    'توقعات|يتوقع|تتوقع|يتوقعون|متوقع|متوقعة|استطلاع|ترجح|يرجح|هل|يستهدف|تستهدف',
    'expect|expects|expected|forecast|forecasts|poll|sees|likely|could|targets',
  ],
  comment: ['لماذا|كيف|مصير|خبير|خبراء|محلل|محللون|اقتصاديون', 'why|how|analysts|economists'],
  session: ['تعاملات|جلسة|جلسات|تداولات|نقطة', 'session|trading|points'],
  index: ['بورصة|مؤشر|مؤشرات|الثلاثيني|السبعيني', 'egx|bourse|index|indices|stocks'],
  share: ['سهم|أسهم', 'shares|stock'],
  move: [
    MOVE_WORDS.trim().replace(/\s+/g, '|'),
    'ارتداد|ترتد|يرتد|تعافي|تتعافى|تستعيد|خسائر|نزيف|تهوي|يهوي|تماسك|تضغط|مستوياتها',
  ],
  interruption: ['إيقاف|وقف|توقف التداول', 'halts|halted|circuit-breaker'],
  longPeriod: ['شهر|أشهر|الربع|النصف|عام|سنوات', 'month|monthly|quarter|q|year|ytd'],
  ranking: ['قطاع|قطاعا|قطاعات|يتصدر|تتصدر|صدارة|الأكثر|أنشط', 'sector|sectors|tops|gainers|losers'],
} as const;

/** The part of the trading calendar that a market wrap covers. The first label that matches applies. */
export const WRAP_PERIODS = {
  week: ['الأسبوع|أسبوعية|أسبوعي', 'خلال|في أسبوع', 'week|weekly'],
  close: [
    'ختام|تختتم|يختتم|إغلاق|تغلق|يغلق|تنهي|ينهي',
    'نهاية تعاملات|جلسة|تداولات',
    'ختام تعاملات|جلسات|تداولات| الأسبوع',
    'تختتم|تنهي تعاملات|جلسات الأسبوع',
    'close|closes|closed|ends',
  ],
  midday: ['منتصف', 'midday'],
  open: [
    'مستهل|تستهل|يستهل|افتتاح|تفتتح|صباحية',
    'بداية تعاملات|جلسة|تداولات',
    'أول ساعة',
    'open|opens|opening',
  ],
} as const;

/** These name the day of a session, such as Sunday's or Thursday's, and not a period. */
export const WEEKDAY_PHRASES = ['مستهل|بداية|أولى|ثاني|منتصف|نهاية|آخر تعاملات|جلسات|تداولات| الأسبوع'];
