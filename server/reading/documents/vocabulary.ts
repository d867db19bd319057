import { compileVocabulary } from '@egx/rules/phrases';

/** What makes a sentence worth quoting, or not. `passages.ts` has the weights. */
export const PASSAGE_CUES = compileVocabulary({
  payout: [
    'توزيع|توزيعات|صرف أرباح|نقدي|نقدية|كوبون',
    'كوبون',
    'سهم|أسهم مجاني|مجانية',
    'تجزئة القيمة|السهم',
    'عرض شراء',
    'أسهم خزينة',
    'dividend|dividends|coupon|cash-distribution|tender-offer|stock-split|buyback',
    'bonus|free|treasury share|shares',
  ],
  profit: ['صافي ربح|ريح|أرباح|خسارة|خسائر', 'net profit|profits|income|loss|losses', 'bottom-line'],
  denial: [
    'تنفي|ننفي|نفت',
    'لا صحة',
    'غير صحيح|صحيحة',
    'عار|عارية من|عن الصحة',
    'denies|deny|untrue|unfounded|no-truth',
  ],
  change: [
    'زيادة|تخفيض|خفض رأس|رأسمال',
    'استحواذ|اندماج|دمج|تقسيم|تخارج|شطب|اكتتاب|تصفية',
    'بيع|شراء حصة|حصتها|كامل|أسهم|أرض|قطعة|أصول|مصنع',
    'توقيع|توقع|يوقع|وقعت|إبرام|أبرمت|ترسية|إسناد|فسخ',
    'استقالة|تعيين|إقالة|شاغر|شاغرا|وفاة',
    'موازنة|صيانة|افتتاح|توقف|إيقاف|استئناف|حريق|إضراب|انفجار',
    'تخفيض|خفض|قطع|انقطاع|عودة|ضخ إمدادات|أحمال|كميات| الغاز',
    'حكم|حكمت|قضت|تحكيم|تسوية',
    'تعديل المواد|المادة|المادتين|النظام',
    'increase|increasing|reduce|reducing|decrease of|in| the|its| issued|authorized|capital',
    'capital increase|reduction',
    'acquire|acquires|acquisition|merger|demerger|spin-off|delisting|divestment|stake|rights-issue|offer|IPO',
    'sign|signs|signed|signing|secures|awarded|awarding|terminated|termination|agreement',
    'resignation|resigned|appointment|appointed|appoints|vacant',
    'budget|guidance|maintenance|opens|opening|launches|shutdown|stoppage|halted|suspended|resumed|resumption|fire|strike',
    'reduce|reduction in|of| natural| gas',
    'ruling|verdict|arbitration|settlement',
    'amendment|amending of| article|articles',
  ],
  business: [
    'قوائم مالية',
    'إيرادات|مبيعات|عقد|اتفاق|اتفاقية|قرض|تمويل|تسهيل|سندات|توريق|ترخيص|تأسيس|مصنع|مشروع|إنتاج|دعوى|تصحيح|استدراك',
    'financial statements',
    'revenue|revenues|sales|contract|loan|facility|financing|bonds|securitization|license',
    'establish|establishing|establishment|plant|project|production|lawsuit|correction|corrected',
  ],
  decision: [
    'وافق|وافقت|الموافقة|قرر|قررت|تقرر|اعتماد|اعتمد|اعتمدت|اقتراح|اقترح|يقترح|مقترح|أوصى|التوصية|تعلن|أعلنت|تلقت|دعوة',
    'approve|approves|approved|approving|approval-of|approval-on|approval-to|resolved|decided|agreed',
    'propose|proposes|proposed|proposing|recommend|recommends|recommended|announce|announces|announced|declares|declared',
    'reports|received|submits|submitted|invite|inviting|calling',
  ],
  /** The news follows these words. */
  leadIn: [
    'نحيط|نفيد|نخطر|إحاطة|إفادة|إبلاغ|إخطار سيادتكم علما| أن|أنه|بأن|بأنه|',
    'نحيطكم|نفيدكم|إحاطتكم|إفادتكم علما| أن|أنه|بأن|بأنه|',
    'نتشرف|نود|برجاء|يرجى بالإحاطة|بالإفادة|الإحاطة|الإفادة|العلم|التوضيح أن|أنه|بأن|بأنه|',
    'inform|notify you that',
    'be informed|advised that',
    'like to clarify|announce|disclose that',
  ],
  reference: [
    'بالإشارة|بالإحالة|إلحاقا|إيماء|ردا',
    'مرفق|نرفق|الموضوع',
    'with|in reference|response|reply',
    'reference|referring|further to',
    'attached|subject',
  ],
  routine: [
    'إخلاء|إبراء مسئولية|مسؤولية|ذمة|طرف',
    'العاملين|تفويض|تبرعات|التبرع|بدلات|مكافآت|أتعاب|حوكمة|معاوضة',
    'مراقب|مراقبي الحسابات',
    'لجنة المراجعة',
    'الجلسة|الاجتماع السابق|السابقة',
    'تقرير مجلس الإدارة',
    'discharge|discharging|delegate|delegated|delegating|authorize|authorizing|donate|donations|allowances|remuneration|fees',
    'auditor|auditors|audit-committee|governance|previous-meeting|directors-report|employees',
  ],
  /** A sentence with one of these is never quoted. */
  formality: [
    'تفضلوا|تحية|تليفون|فاكس|إقرار|حضور|حضر|اعتذر|نصاب|فرز|سجل-تجاري',
    'السادة البورصة',
    'علاقات المستثمرين',
    'dear|sincerely|faithfully|regards|tel|fax|www|email|attended|attendance|quorum|chaired|forward-looking|disclaimer',
    'investor relations',
  ],
  /** Keeps `profit` from matching another measure. */
  otherMeasure: ['صافي ربح|ريح قبل', 'هامش صافي الربح', 'net profit|income before|margin'],
  /** Bylaws and policies say what must or may happen, and announce nothing. */
  rule: [
    'يجوز|يجب|يلتزم|ملتزمة|حريصة|تقتطع|يقتطع',
    'must|should|may-not|shall-not|shall-then|committed|keen|provided-that',
  ],
});

export const MEETING_CUES = compileVocabulary({
  board: ['مجلس', 'board|BoD'],
  assembly: ['الجمعية', 'assembly|AGM|EGM|OGM|general-meeting'],
  decisions: [
    'قرارات|محضر|قرر|قررت|وافق|وافقت',
    'decisions|resolutions|minutes|convened|resolved|approved|ratified|summary',
  ],
  /** An agenda is worded like a list of decisions. */
  agenda: [
    'دعوة|إخطار لحضور|لانعقاد',
    'مشروع|مشروعات قرارات',
    'جدول أعمال',
    'invitation|agenda|notice-of',
    'draft|proposed resolutions',
  ],
});

/** The heading of a list of private people, in a document or as an attachment's name. */
export const PRIVATE_LISTS = compileVocabulary({
  list: [
    'اسم|أسماء|كشف|كشوف|قائمة|هيكل|سجل أسماء|حضور| السادة| المساهم|المساهمين|المكتتبين|العملاء|العميل|المستفيدين|الداخليين',
    'الاسم الجنسية|الصفة| عدد الأسهم',
    'الرقم القومي',
    'هيكل الملكية',
    'تقادم',
    'shareholder|shareholders s| name|names|list|structure|register',
    'list|name|names of the| shareholder|shareholders|subscribers|beneficiaries|insiders',
    'name nationality| no|number of shares',
    'national-ID|unclaimed',
  ],
});

/** Prose has these words, and a run of names does not. على is left out because it folds to the name علي. */
export const FUNCTION_WORDS = compileVocabulary({
  word: ['في|من|إلى|عن|مع|أن|التي|الذي|خلال|بشأن|بواقع|لكل|تم|ذلك', 'the|of|to|in|for|with|and|is|on'],
});

/** A net profit is the company's result under the first of these, and not under the second. */
export const PROFIT_HEADINGS = compileVocabulary({
  results: [
    'نتائج|مؤشرات',
    'قوائم مالية',
    'قائمة الدخل',
    'results|earnings|reports|indicators',
    'financial|income statement|statements',
  ],
  budget: ['موازنة|تقديرية|تخطيطية', 'budget|business-plan'],
});

export const ACCOUNT_WORDS = compileVocabulary({
  word: [
    'قوائم|قائمة|مالية|نتائج|ربح|أرباح|إيرادات',
    'financial|statement|statements|results|profit|income|revenue|revenues|basis',
  ],
});

export const ROW_LABELS = compileVocabulary({
  revenue: ['إجمالي| الإيرادات', 'total| revenue|revenues sales|'],
  profit: ['صافي ربح|ريح|أرباح', 'net profit|income', 'NPAT'],
  other: ['قبل|هامش|حقوق-الملكية', 'before|margin|equity|adjusted|normalized|recurring|interest-income'],
});

/** Attachments that are read after the others. */
export const LONG_PAPERS = compileVocabulary({
  paper: ['قوائم|تقرير|نموذج|إقرار', 'statements|report|form|endorsement'],
});
