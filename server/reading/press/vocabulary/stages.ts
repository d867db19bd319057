import { conjugateVerbs } from '../../../text/verbs';
import { NEGATION_PHRASES, STAGE_PHRASES } from '../../../topics/stage-vocabulary';

export const STAGE_VOCABULARY = {
  denial: [
    ...STAGE_PHRASES.denial,
    ...NEGATION_PHRASES,
    'تكذب|يكذب',
    'لن نبيع|نتخارج|نندمج|نشطب|نطرح',
    'rules out',
    'dismisses report|reports|rumors|rumours',
  ],
  /** The headline announces an answer, and only the lead tells whether it is a denial. */
  response: [conjugateVerbs('رد وضح'), 'حقيقة|تحسم-الجدل|يحسم-الجدل', 'responds|clarifies'],
  correction: [...STAGE_PHRASES.correction, 'تصحيح خبر|بيان|خطأ|إفصاح', 'corrected|restates'],
  cancelled: [
    ...STAGE_PHRASES.cancelled,
    conjugateVerbs('نسحب تخلى'),
    'انسحاب|فشل|انهيار',
    'تتراجع|يتراجع|التراجع|تعدل عن',
    'ترحيل|ترحل|احتجاز أرباح',
    'scraps|scrapped|abandons|terminates|skips|pulls-out|walks-away|falls-through',
    'drops bid|plan|plans|offer',
  ],
  postponed: [
    ...STAGE_PHRASES.postponed,
    conjugateVerbs('رجئ جمد'),
    'تجميد',
    'delays|delayed|shelves|pushes-back|on-hold',
  ],
  intended: [
    ...STAGE_PHRASES.intended,
    ...STAGE_PHRASES.planned,
    ...STAGE_PHRASES.tentative,
    conjugateVerbs('بحث فاوض خطط سعى تجه ستعد جهز تطلع ستهدف تنافس نافس رغب'),
    'مباحثات|تتنافسان|مرتقب|مرتقبة|محتمل|محتملة|اهتمام|رغبة',
    'تقترب|يقترب من',
    'negotiates|negotiating|mull|mulls|mulling|weighs|weighing|considers|consider|considering',
    'explores|exploring|eyes|eyeing|plans|planning|seeks|prepares|looks-to|looking-to',
    'may|could|potential|possible|reportedly|nears',
  ],
  proposed: [
    ...STAGE_PHRASES.proposed,
    'مقترحة|تناقش|يناقش',
    'توافق|يوافق|تقر|يقر|تعتمد|يعتمد على| مقترح|اقتراح',
    'تتقدم|يتقدم|تقدم|يقدم بطلب|بعرض|عرضا|طلبا|مستندات|بمستندات|لقيد',
    'تتلقى|يتلقى عرضا|عرض|عروضا|طلبا|طلب',
    'submits|files|applies|bids|to-discuss',
    'receives offer|bid',
  ],
  approved: [
    ...STAGE_PHRASES.approved,
    conjugateVerbs('وافق قر عتمد', 'ون'),
    'تقرر|يقرر|قررت',
    'oks|nod|nods|greenlight|greenlights|clears|pass|agrees',
  ],
  declared: [
    ...STAGE_PHRASES.declared,
    'موعد|مواعيد|نهاية-حق|آخر-يوم|اعتبارا-من|تصرف|يصرف',
    'بدء|تبدأ|يبدأ|فتح-باب|تفتح-باب صرف|توزيع|اكتتاب',
    'date|dates',
  ],
  completed: [
    ...STAGE_PHRASES.completed,
    conjugateVerbs('تمم كمل ستكمل نهي نفذ غلق ستحوذ بيع شتري تخارج'),
    'تتم|اكتمال|تنتهي-من|استحوذت',
    `${conjugateVerbs('رفع خفض قلص')} حصة`,
    'finalizes|finalises|closes|concludes|wraps-up|acquires|acquired|buys|sells|exits|subscribed|oversubscribed',
  ],
  speculation: [
    `هل|توقعات|تكهنات|مطالب|مطالبات|يطالبون|يتوقعون|${conjugateVerbs('طالب رجح')}`,
    'urge|urges|urged|demands|likely-to',
  ],
  shareholders: ['مساهمو|المساهمون', 's shareholders'],
  board: ['مجلس إدارة', 'board'],
  unrelated: [
    'الانسحاب|تنسحب من البورصة',
    'تجمد|تجميد تعامل|تداول',
    'مجلس إدارة الهيئة|البورصة|الرقابة',
    'NUM|in may',
    'may NUM|YYYY',
    'market|price|after correction',
  ],
} as const;
