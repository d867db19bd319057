export const HALT_PHRASES = {
  suspension: [
    'إيقاف|وقف|توقف|أوقفت|تعليق|تعلق تعامل|تداول|التعاملات|الورقة|سهم|أسهم',
    // تجميد الأسهم is what a shareholder does in order to attend an assembly.
    'تجميد|تجمد تعامل|تداول|التعاملات',
    'suspension|suspend|suspends|suspended|suspending|halt|halts|halted of| the| trading',
    'trading suspension|halt|suspended|halted',
    'trading on|in the share|shares|stock is|was|has-been suspended|halted',
  ],
  resumption: [
    'إعادة|تعيد|يعاد|أعادت|استئناف|تستأنف|عودة تعامل|تداول',
    'تعود|يعود للتداول|إلى-التداول',
    'رفع|ترفع|إلغاء|إنهاء قرار| إيقاف|وقف تعامل|تداول|عن',
    'resume|resumes|resumed|resuming|resumption of| the| trading',
    'trading resumption|resumes|resumed',
    'lift|lifts|lifted|lifting of| the| trading| suspension|halt of-trading|',
  ],
  delisting: [
    'شطب|شطبا|تشطب|شطبت قيد| أسهم|',
    'voluntary|mandatory|compulsory|optional| delisting|delist|delists|delisted|de-listing|de-list',
  ],
  finalDelisting: [
    'الشطب النهائي لقيد-أسهم|',
    'كأن لم يكن',
    'final voluntary|mandatory| delisting|de-listing',
    'as if it did|had not|never',
  ],
  /** The clause of a decision that removes the share from the exchange's database. */
  removal: ['حذف بيانات|أسهم', 'خارج المقصورة', 'OTC|delete|deleted|removed'],
  procedures: ['السير في إجراءات', 'go through the procedures', 'proceed|proceeding with'],
  otherSecurity: ['شهادات إيداع', 'GDR|GDRs|depositary|depository'],
  minuteCount: ['دقائق|دقيقة', 'minute|mins'],
  priceLimit: ['لتجاوزها|لتجاوزه|لبلوغه|لبلوغها|الحد-السعري', 'price-limit|circuit-breaker|exceeding'],
  inquiry: [
    'مخاطبة|استفسار|استفسارات|رد|ردا',
    'inquiry|inquiries|inquires|correspondence|communication|reply|replies',
  ],
  notHalt: [
    'قيد وشطب|والشطب|و-شطب|واستمرار-قيد-وشطب',
    'listing|GDR|GDRs and| delisting|de-listing',
    'إيقاف|وقف|تعليق|إعادة|استئناف تعامل|تداول مع|بنظام|بآلية|بالهامش|الداخليين|عليها',
    'شطب|تشطب قيد| دعوى|قضية|ديون|ديونا|قروض|رهن|وسيط|وسطاء|أسهم-الخزينة',
    'until the resumption',
  ],
};
