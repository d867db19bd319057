import { conjugateVerbs } from '../../text/verbs';

export const IPO_VOCABULARY = {
  ipo: [
    'طرح|اكتتاب|الطرحين عام|أولي',
    'طرح|تطرح|يطرح|إدراج أسهم',
    'سعر-طرح|نطاق-طرح|الأسهم-المطروحة',
    'ipo|public-offering|go-public|goes-public|retail-tranche|x-covered|lands-on-egx',
    'egx|trading|market|bourse debut',
    'float|list NUM stake|of',
  ],
  /** Wordings of Egypt's own offering procedure, which need no other sign that the offering is on EGX. */
  localOffering: [
    'قيد|تقيد أسهم|مؤقت',
    'قيدا-مؤقتا|مؤقتا-برأسمال|الطرح-الخاص|نشرة-طرح|النطاق-السعري|temporary-listing',
    'طرح حصة|بنك|مصرف|شركة|شركتي|ISSUER',
    'تطرح|يطرح حصة',
    'طرح|تطرح|يطرح نحو|حتى| NUM بالمئة|بالمائة| من',
    'تغطية الطرح|طرح|اكتتاب',
    'أول|أولى أيام|جلسات|جلسة|يوم تداول',
    'أولى جلساته',
    'بدء|تبدأ|يبدأ تداول الرسمي| على| سهم|أسهم|بالبورصة|في-البورصة',
    'الاكتتاب في|على أسهم',
  ],
  /** An offering as the purpose of a sale or a capital increase, or a step that only an offering has. */
  flotation: [
    'طرحها|قيدها|إدراجها|للطرح|عبر-الطرح في-البورصة|بالبورصة',
    `${conjugateVerbs('خطط ستعد سعى عتزم درس')} لدخول|دخول البورصة`,
    'heads|heading|comes to the| egx',
    'جولة ترويجية للطرح|لطرح',
    'مدير|مديري|مستشار|مستشاري|إدارة الطرح',
  ],
  offering: ['الطرح|المطروحة', 'اكتتاب بنك|شركة|ISSUER', 'listing|roadshow'],
  listing: ['طرح|تطرح|يطرح|قيد|إدراج|اكتتاب', 'list|lists|listing|float|offering|debut|debuts'],
  /** Offerings in general, and not a named company's. */
  ipoProgram: [
    'طروحات|اكتتابات|أطروحات',
    'طرح|قيد|إدراج حصص-من|حصص-في|أسهم| NUM| شركات|بنوك|شركتين',
    'طرح|قيد|إدراج NUM شركة',
    'ضوابط|قواعد|شروط|مهلة|مزايا|فرص|أهمية|تيسير|حوافز|إجراءات القيد|الطرح',
    'ضوابط|قواعد|شروط|مهلة القيد|الطرح المؤقت|العام',
    'حوافز|إعفاءات ضريبية|جديدة| للقيد|للطرح',
    'تشجيع|تحفيز الشركات-على| القيد|الطرح',
    'ipos|listings|privatization|privatisation',
    'ipo|offering|offerings|divestment program|programme|pipeline|activity|market|wave|run|boom|season',
  ],
  notOffering: [
    'بعد|منذ|حصيلة|متحصلات طرح|اكتتاب|قيد',
    'قيد الدراسة|التنفيذ|الإنشاء|التطوير',
    'طرح|تطرح|يطرح|بيع|تبيع NUM من وحدات|أراضي|مشروع|إنتاج',
    'طرح|تطرح|يطرح|قيد صندوق|صندوقا|صناديق|تطبيق|تطبيقا|منصة|خدمة|منتجا|مشروع|مشروعا|وحدات',
  ],
} as const;

/** The steps of an offering. Each is news of its own. The first label that a headline matches applies. */
export const OFFERING_STEPS = {
  pricing: ['سعر الطرح| النهائي', 'prices|priced its|the| ipo|offering', 'final price'],
  coverage: ['تغطية', 'covered|oversubscribed'],
  debut: ['بدء|تبدأ|يبدأ تداول', 'أولى جلساته', 'debut|debuts|lands-on|starts-trading'],
  prospectus: ['نشرة|النطاق-السعري', 'prospectus|price-range'],
  subscription: ['بدء|فتح-باب الاكتتاب|الطرح|الطرحين|تلقي', 'subscription|subscriptions open|opens'],
  application: ['بطلب|طلب قيد', 'applies|files to list'],
  admission: ['القيد-المؤقت|تقيد', 'temporary listing'],
  intention: ['يعتزم|تعتزم|نية', 'intention|intends'],
} as const;
