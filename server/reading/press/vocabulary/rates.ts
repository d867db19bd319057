export const RATE_VOCABULARY = {
  egyptianCentralBank: [
    'بنك| المركزي المصري|في-مصر',
    'مركزي مصر',
    'cbe|central-bank-of-egypt',
    'egypt|egypt-s|egyptian central-bank|cenbank|mpc',
  ],
  centralBank: ['البنك| المركزي', 'لجنة| السياسة|السياسات النقدية', 'central-bank|mpc'],
  /** The country as a headline's subject stands for its central bank. */
  state: ['مصر|egypt'],
  rateDecision: [
    'يرفع|يخفض|يثبت|يبقي|يقلص|يزيد|ترفع|تخفض|تثبت|تبقي',
    'يقرر|تقرر|قرر|قررت|يعلن|تعلن|يواصل|تواصل|يستأنف|تستأنف|يعاود|يمدد رفع|زيادة|خفض|تخفيض|تثبيت|الإبقاء|إبقاء',
    'يفاجئ|تفاجئ الأسواق|السوق برفع|بخفض|بتثبيت',
    'raises|hikes|lifts|increases|cuts|slashes|lowers|reduces|trims|holds|keeps|leaves|maintains',
    'raised|hiked|slashed|lowered|held|kept|left|delivers',
    'decides|decided|votes|opts to raise|cut|hold|keep',
  ],
  rateAction: ['رفع|خفض|تخفيض|تثبيت|الإبقاء'],
  interestRate: [
    'الفائدة',
    'سعر|أسعار|سعري فائدة|عائد',
    'interest|policy|key|overnight|benchmark rate|rates',
    'rate cut|cuts|hike|hikes|decision',
  ],
  rates: ['rate|rates'],
  bankProduct: [
    'شهادة|شهادات|حساب|حسابات|مبادرة|مبادرات|التمويل-العقاري|قرض|بطاقات',
    'certificate|certificates|cds|saving|savings|mortgage|initiative|loans|financing',
  ],
  commentary: [
    'لماذا|كيف|ماذا|هل|متى|أسباب|خبير|خبيرة|خبراء|محلل|محللون|محللين|مصرفيون|اقتصاديون|استطلاع|بنوك-استثمار',
    'بعد-أن|بعدما|عندما|إذا|قد|لن|ربما|يدعو|يطالب',
    'why|how|what|will|after|following|if|poll|analysts|economists|experts|opinion',
  ],
  upcoming: [
    'غدا|أم|المقبل|المقبلة|القادم|المرتقب|يحسم|تحسم|قبل-اجتماع|سيناريوهات|استطلاع',
    'tomorrow|next-week|next-meeting|upcoming|poll',
  ],
  retrospective: ['حصاد', 'NUM مرات', 'NUM خلال|في|منذ YYYY|عام', 'year in review'],
  unrelated: [
    'exchange|inflation|growth|unemployment|tax rate|rates',
    'الجهاز المركزي',
    'ما|تعم|تعظيم|تحقيق الفائدة',
    'الفائدة الصحية|الغذائية|الطبية|المرجوة|القصوى',
  ],
} as const;
