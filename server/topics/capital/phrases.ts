const CAPITAL = 'رأسمال|رأس-مال';

export const CAPITAL_ACTION_PHRASES = {
  reverseSplit: ['دمج|ضم|تجميع الأسهم|القيمة-الاسمية', 'تجزئة عكسية', 'reverse stock|share| split'],
  bonus: [
    'أسهم|أسهما|سهم|سهما|سهمين|زيادة|توزيع|توزيعات واحد|ونصف|وربع| مجانية|مجاني|مجانيا|مجانيين',
    'توزيع|توزيعات أسهم مجانية',
    'توزيع|توزيعات أرباح في صورة|شكل أسهم',
    'stock dividend|dividends',
    'bonus|free share|shares|issue|stocks',
    'dividend|dividends in the form of',
  ],
  rights: [
    'حق|حقوق اكتتاب|أولوية',
    'قدامى المساهمين',
    'المساهمين القدامى',
    'rights|right issue|offering',
    'subscription right|rights',
    'existing|old shareholders to subscribe',
  ],
  split: [
    'تجزئة|تجزئ|تقسيم سهم|أسهم|القيمة-الاسمية',
    'stock|share|value split',
    'split|splits|splitting of| the|its| company-s| par-value|nominal-value|stock|shares',
  ],
  decrease: [
    `تخفيض|خفض|تخفض|يخفض|تقليص|تقلص|يقلص ${CAPITAL}`,
    'capital decrease|reduction|cut',
    'decrease|decreasing|reduce|reduces|reducing|reduction|cut|cuts|cutting of|in| the|its| company-s| issued| capital',
  ],
  increase: [
    `زيادة|رفع|ترفع|يرفع|تزيد|يزيد|مضاعفة|تضاعف|يضاعف ${CAPITAL}`,
    `زيادة ${CAPITAL} المرخص به| والمصدر`,
    'capital increase|hike|raise',
    'increase|increases|increasing|raise|raises|raising|hike|hikes|lift|lifts|double|doubles|ups of|in| the|its| company-s|bank-s| issued|paid-in|issued-and-paid-in|issued-and-paid-up| capital',
  ],
};

export const CAPITAL_PHRASES = {
  ...CAPITAL_ACTION_PHRASES,
  /** The exchange admits new shares that are already paid for. */
  increaseListing: [
    `قيد أسهم| زيادة ${CAPITAL}`,
    'list|listing of| the| shares-of-the| company-s|bank-s| issued| capital increase',
  ],
  capital: [`${CAPITAL}|المصدر|المدفوع`, 'capital|issued'],
  authorized: [
    `قيد| زيادة|رفع| ${CAPITAL} المرخص|المصرح`,
    'المرخص|المصرح',
    'authorized|authorised capital| increase|',
    'authorize|allowed|licensed capital',
  ],
  changeBy: ['بزيادة|بتخفيض قدرها|قدره', 'such increase amounting'],
  /** A second round offers the shares that the first left over, in no fixed ratio. */
  secondRound: ['عدد| الأسهم المتبقية', 'غير مغطى', 'remaining|uncovered shares|part|portion'],
  shareCount: ['عدد الأسهم', 'number of shares'],
  splitDate: ['تاريخ تنفيذ| التجزئة|التعديل', 'split|modification date'],
  firstExDay: ['أول يوم لتداول|تداول السهم غير محمل'],
  premium: ['علاوة إصدار|', 'issue|issuance| premium fee|fees|'],
  fee: ['مصاريف|مصروفات إصدار', 'issue|issuance|issuing fee|fees|expenses', 'fees'],
  waivedRights: [
    'دون|عدم|إلغاء إعمال| حق|حقوق|لحقوق|لحق أولوية',
    'without|waiving|cancellation-of applying| the| pre-emptive|preemptive rights|',
  ],
};
