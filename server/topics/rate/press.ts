import { conjugateVerbs } from '../../text/verbs';

/** The only words between a framing verb and its action. Others can govern the action: "وسط مطالب بخفض". */
export const FRAME_WORDS = [
  'عام|سنة|جديد|أول|أولى|آخر|اجتماع|اجتماعات|قرار|قرارا|دورة|سلسلة|تثبيت|تيسير|تشديد|نقدي',
  'الأسواق|السوق|الجميع|التوقعات|التضخم|النمو|الجنيه',
  'YYYY|the|its|new|year|first|last|meeting|of|market|markets|easing|tightening|cycle|hold|pause',
];

export const RATE_VOCABULARY = {
  egyptianCentralBank: [
    'بنك| المركزي المصري|في-مصر',
    'مركزي مصر',
    'cbe|central-bank-of-egypt',
    'egypt|egypt-s|egyptian central-bank|cenbank|mpc',
  ],
  centralBank: [
    'البنك| المركزي',
    'لجنة| السياسة|السياسات النقدية',
    'central-bank|mpc|monetary-policy-committee',
  ],
  /** The country as a headline's subject stands for its central bank. */
  state: ['مصر|egypt'],
  rateDecision: [
    'يرفع|يخفض|يثبت|يبقي|يقلص|يزيد|ترفع|تخفض|تثبت|تبقي',
    'يقرر|تقرر|قرر|قررت|يعلن|تعلن|يواصل|تواصل|يستأنف|تستأنف|يعاود|يمدد رفع|زيادة|خفض|تخفيض|تثبيت|الإبقاء|إبقاء',
    'يعود|تعود لرفع|لخفض|لتثبيت|إلى-رفع|إلى-خفض|إلى-تثبيت',
    'raises|hikes|lifts|increases|cuts|slashes|lowers|reduces|trims|holds|keeps|leaves|maintains',
    'raised|hiked|slashed|lowered|held|kept|left|delivers',
    'decides|decided|votes|opts to raise|cut|hold|keep',
  ],
  rateAction: ['رفع|خفض|تخفيض|تثبيت|الإبقاء'],
  /** With `framedAction`, one of these states a decision: "يفتتح العام بخفض", "opens the year with". */
  framingVerb: [
    conjugateVerbs(
      'فتتح ستهل بدأ ستقبل دشن ختتم ختم نهي ودع فاجئ خالف كسر كتفي تمسك قوم واجه حارب كبح دعم صدر تخذ',
    ),
    'يحسم|تحسم الجدل|قرار|أمر',
    'opens|starts|begins|kicks-off|ends|closes|caps|surprises|resumes|continues|extends',
  ],
  framedAction: ['برفع|بزيادة|بخفض|بتخفيض|بتثبيت|بالإبقاء', 'with'],
  announcement: ['announces'],
  rateMove: ['interest|policy|key| rate cut|hike|hold'],
  interestRate: [
    'الفائدة',
    'سعر|أسعار|سعري فائدة|عائد',
    'interest|policy|key|overnight|benchmark rate|rates',
    'interest|policy|key| rate cut|cuts|hike|hikes|hold|decision',
  ],
  rates: ['rate|rates'],
  bankProduct: [
    'شهادة|شهادات|حساب|حسابات|مبادرة|مبادرات|التمويل-العقاري|قرض|بطاقات|عطاء|السوق-المفتوحة',
    'certificate|certificates|cds|saving|savings|mortgage|initiative|loans|financing',
  ],
  commentary: [
    'لماذا|كيف|ماذا|هل|متى|أسباب|خبير|خبيرة|خبراء|محلل|محللون|محللين|مصرفيون|اقتصاديون|استطلاع|بنوك-استثمار',
    'بعد-أن|بعدما|عندما|إذا|قد|لن|ربما|يدعو|يطالب',
    'why|how|what|will|after|following|if|poll|analysts|economists|experts|opinion',
  ],
  upcoming: [
    'غدا|أم|المقبل|المقبلة|القادم|المرتقب|يحسم|تحسم|قبل-اجتماع|سيناريوهات|استطلاع',
    'tomorrow|next-week|next-meeting|upcoming|poll|in-sight|on-the-table|hopes|bets|likely',
  ],
  retrospective: [
    'حصاد|على-مدار|ذكرى|مثل-هذا-اليوم',
    'NUM مرات',
    'NUM خلال|في|منذ YYYY|عام',
    'year in review',
  ],
  unrelated: [
    'exchange|inflation|growth|unemployment|tax rate|rates',
    'holds|held off|back',
    'leaves|keeps the| door|room',
    'الجهاز المركزي',
    'ما|تعم|تعظيم|تحقيق الفائدة',
    'الفائدة الصحية|الغذائية|الطبية|المرجوة|القصوى',
  ],
} as const;
