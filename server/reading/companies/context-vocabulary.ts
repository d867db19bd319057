import { conjugateVerbs } from '../../text/verbs';

// Vocabulary about the words around a name, in the syntax of `createPhraseMatcher`.

const BUSINESS_VERB_STEMS = `
  حقق سجل ربح خسر تكبد تحول علن كشف وقع برم طلق فتتح دشن ستحوذ شتري بيع تخارج ستثمر ضخ رصد خصص ستهدف
  خطط عتزم درس بحث ناقش سعى تفاوض تعاقد تعاون تفق قر قرر وافق عتمد وزع رفع خفض زيد ضاعف قلص قترض حصل مول
  منح سدد صدر طرح ؤسس نشئ نفذ طور توسع وسع نفي وضح ؤكد توقع عين بدأ نتهي نهي ستكمل فوز قدم تيح تلقى
  تقدم قترب ستعد دخل ؤجل رفض جدد دعو نضم قفز تراجع عزز نافس ترقب تجه ستأنف عدل رد واصل شارك دير ختار
  درج قيد جمع حول سلم نتج شغل لغي طعن قاضي سوي`;

export const CONTEXT_VOCABULARY = {
  /** Before a name: something that only a company has. */
  financials: [
    'أرباح|ربح|ربحية|خسائر|خسارة|إيرادات|مبيعات|نتائج-أعمال|توزيعات|كوبون',
    'عمومية|رأسمال|رأس-مال|مساهمو|مساهمي',
  ],
  /** Before an ambiguous name: marks it as a company's. */
  designator: [
    'شركة|شركتي|مجموعة|سهم|أسهم|بنك|مصرف|تابعة|مملوكة|ذراع|تطبيق|تحالف|قيد|شطب|اكتتاب|طرح',
    'قروض|ودائع|محفظة|تمويلات|ديون|مديونية|قيادة|اندماج|تقييم',
    'مجلس إدارة',
    'رئيس|التنفيذي|المنتدب|مؤسس|استحواذ|تخارج',
    'حصة|حصص|ملكية|مساهمة في|من|',
    'التداول|التعامل|الاستحواذ|تستحوذ|يستحوذ على',
    'شراكة|تعاون|اتفاقية|اتفاق|بروتوكول|استراتيجية|تتعاون|يتعاون|تتعاقد|يتعاقد|تفاهم مع|بين',
    'stake|shares in|of',
    'partners|partnership|deal|agreement|up with',
    'acquire|acquires|Egypt-s',
    'أعلنت|حققت|وقعت|أطلقت|قررت|كشفت',
  ],
  /** Before an ambiguous name: enough only for a company's usual short name. */
  counterparty: ['مع|بين|لصالح|ضد', 'with'],
  /** After an ambiguous name: marks it as a company's. */
  attribute: [
    conjugateVerbs('وقع طلق علن تعاون تفق برم بحث ؤسس', 'ان'),
    's| stock|shares|shareholders|board|profit|profits|earnings|revenues|subsidiary|unit|consolidated|standalone|net|IPO|CEO|OGM|EGM',
    'Company|Co|Holding|general-assembly',
  ],
  /** After an ambiguous name that opens a clause: marks it as a company's. */
  businessVerb: [
    conjugateVerbs(BUSINESS_VERB_STEMS),
    'حققت|سجلت|أعلنت|وقعت|أطلقت|استحوذت|اشترت|باعت|ضخت|قررت|حصلت',
    'posts|reports|records|logs|sees|achieves|generates|registers|turns|swings|shifts|incurs|narrows|widens',
    'signs|inks|pens|seals|launches|unveils|announces|approves|secures|obtains|wins|appoints|denies|opens',
    'acquires|buys|sells|raises|cuts|invests|expands|partners|plans|eyes|mulls|targets|completes|lines-up',
    'to acquire|buy|sell|pay|distribute|disburse|invest|launch|raise|list|build|establish|set-up|open|expand',
  ],
  /** After an ambiguous name: it belongs to another company, as in مصر العليا لتوزيع الكهرباء. */
  otherBusiness: ['لتوزيع|لإنتاج|لنقل الكهرباء', 'لمياه|لصناعة|لتجارة|كابيتال|Capital'],
  /** Words in لل that follow a name without being a line of business. */
  adverbial: ['للربع|للنصف|للعام|للسنة|للفترة|للمرة|للشهر|للجلسة|للمساهمين|للاستحواذ|للتوسع'],

  /** Before a name that starts with ال: its words are this noun's adjectives, as in التحكيم التجاري الدولي. */
  modifiedNoun: [
    'الهيئة|الرابطة|المنظمة|الشعبة|الغرفة|المؤسسة|اللجنة|الاستراتيجية|المبادرة|الخطة|السوق|الصادرات|الواردات',
    'التحكيم|النظام|التبادل|القانون|المعرض|المركز|الممر|النشاط|التعاون|الميزان',
  ],
  /** Before any name: it names a club, a school or a place. */
  otherEntity: ['نادي|فريق|جامعة|أكاديمية|مدرسة|ميناء|مطار|مترو|حي|محافظة|معرض|قرب', 'former'],

  /** Before any name: the employees' fund is a body of its own. */
  staffFund: ['تأمين|الخاص|تكافل|زمالة|الادخار|التكميلي العاملين|للعاملين بشركة|بمجموعة|في|'],
  /** Before a bare ticker: marks it as a share's. */
  shareOf: ['سهم|أسهم', 'trade|trading|shares|stake on|in|of'],

  foreign: [
    'الإمارات|الإماراتي|الإماراتية|دبي|القطري|القطرية|الدوحة|البحرين|البحرينية|السعودية|الفرنسي|الفرنسية',
    'البريطانية|العالمية|درهم|ريال|دينار|يورو|إسترليني|الفاخرة|حقائب',
    'UAE|Dubai|Qatari|Bahrain|Saudi|French|France|UK|AED|QAR|SAR|EUR|GBP|ADX|DFM|Tadawul',
  ],
  domestic: ['مصر|المصري|المصرية|جنيه', 'طاقة عربية', 'Egypt|Egyptian|Misr|EGP|EGX|Taqa-Arabia'],

  /** Anywhere in the text: its names are entries in a ranking, or works football teams. */
  listing: [
    'الأكثر|الأعلى تداولا|ارتفاعا|انخفاضا|صعودا|هبوطا|تراجعا|نشاطا',
    'أنشط الأسهم',
    'يتصدر|تتصدر|يتصدران|تتصدران|صدارة قائمة|أكبر| تداولات|تعاملات|صفقات|طروحات|الأسهم|ارتفاعات|تراجعات|الرابحين|الخاسرين|قيم|السيولة',
    'يقود|تقود|يقودان|تقودان البورصة|المؤشر|المؤشرات|المكاسب',
    'يقود|تقود|يقودان|تقودان مكاسب|صعود|هبوط|تراجع|تراجعات|ارتفاع|ارتفاعات|خسائر|ارتداد|تعافي|انتفاضة البورصة|مؤشر|مؤشرات|قطاع|أسهم',
    'ترتيب|بين|تتصدر|صدارة شركات السمسرة',
    'حيث قيمة|قيم|حجم|أحجام التداول',
    'الأسهم القيادية',
    'صعود|هبوط|تراجع|ارتفاع المؤشر',
    'top gainers|losers|movers',
    'most traded|active',
    'مباراة|مباريات|دوري-المحترفين|الدوري-الممتاز|كأس-مصر|مدرب|لاعبي',
  ],
  /** Before the first name: the text is about prices or the market, and names companies as examples. */
  overview: [
    'سعر|أسعار صرف|شراء|طن| الدولار|اليورو|الريال|الدرهم|الدينار|الإسترليني|العملات|الذهب|الحديد|الأسمنت|الأخضر',
    'المؤشر الرئيسي|الثلاثيني|السبعيني',
    'مؤشر|مؤشرات البورصة|قطاع',
    'البورصة المصرية| ترتفع|تتراجع|تصعد|تهبط|تربح|تخسر|تختتم|تستهل|تقفز|تتباين|ترتد|تغلق|تواصل|تستعيد|تراهن|تترقب|تحتاج',
    'نهاية|ختام|منتصف|مستهل|بداية|تنهي|تغلق تعاملات|جلسة|التداولات',
    'أداء|أسهم قطاع',
    'صعود|هبوط|تراجع|ارتفاع|تباين|ارتداد|تعافي|خسائر|مكاسب جماعي| البورصة',
    'EGX 30|70| rises|falls|gains|drops|closes|ends|climbs|slips|rose|fell|indices|hits|up|down',
    'exchange rate|rates',
    'dollar|gold|steel|cement price|prices',
  ],
  /** Before a name in the lead: the name is the employer of a commentator. */
  commentator: ['محلل|محللة|محللو|خبير|خبيرة|بحوث|التحليل-الفني', 'analyst|analysts|economist|research'],
  /** In the lead: what follows is a comparison or an example. */
  aside: ['مثل|أبرزها|على-غرار|بالتزامن', 'since|after|just-as|such-as|including|while'],
  /** Anywhere in the lead: an investment bank that the headline omits arranges another company's transaction. */
  arranger: [
    'مدير|مديرا|منسق|منسقا|إدارة|تدير|ترويج الطرح|للطرح',
    'global coordinator|coordinators',
    'للسمسرة|للوساطة|السمسار|تديره|يديره|bookrunner|bookrunners|brokerage',
  ],

  /** Next to a financial firm's name: it is giving a view. */
  opinion: [
    'تتوقع|يتوقع|ترجح|يرجح|يتوقعان|تتوقعان|يرجحان|ترجحان|ترى|يرى|تستبعد|تفضل|ترشح|توصي|يوصي|تحدد|بحوث|أبحاث|تقرير|توقعات|محلل|محللو',
    'ترفع|تخفض|تبقي|تثبت|يرفع|يخفض القيمة|السعر|تقييم|توقعات|توصية|مستهدف',
    'expects|forecasts|predicts|estimates|sees|says|prefers|favors|recommends|research',
    'raises|cuts|sets|lowers fair|target|price',
  ],
  /** What a research note is about. */
  researchSubject: [
    'الفائدة|التضخم|الاقتصاد|المركزي|الدولار|الجنيه|توصي|توصية|لسهم',
    'القيمة العادلة',
    'السعر المستهدف',
    'inflation|economy|CBE|GDP|rate|rates|fair-value|target-price|price-target',
  ],
  capitalOf: ['رأسمال|رأس-مال'],
  tenderOffer: ['عرض|عرضا شراء|لشراء|إجباري|إجباريا', 'tender|takeover offer|bid', 'MTO'],
} as const;
