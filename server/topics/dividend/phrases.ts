export const DIVIDEND_PHRASES = {
  dividend: [
    'توزيع|توزيعا|توزيعات|توزع|يوزع|صرف نقدي|نقديا|نقدية|أرباح|أرباحا|أرباح-نقدية',
    'أرباح|أرباحا نقدية|على-المساهمين',
    'كوبون|كوبونا|كوبونات|إجراء-توزيعات',
    'cash| dividend|dividends',
    'coupon|cash-distribution|profit-distribution|payout|DPS',
  ],
  dividendForm: ['نوع التوزيع نقدي', 'type of dividend|dividends cash'],
  couponNumber: ['رقم-الكوبون|كوبون-رقم', 'coupon no|number'],
  payment: [
    'توزيع|توزيعات|توزع|يوزع|صرف|يصرف|تصرف|سيصرف|ستصرف|سداد|يسدد|تسدد|يستحق',
    'pay|pays|payment|paid|payable|distribute|distributes|distributed|distributing|distribution',
    'disbursed|disbursement|to-be-paid|to-be-distributed',
    'payable|paid to shareholders on',
  ],
  instalment: ['قسط|دفعة', 'instalment|installment|tranche'],
  instalments: ['قسطين|دفعتين|أقساط|دفعات', 'instalments|installments|tranches'],
  ordinal: ['الأول|الأولى|الثاني|الثانية|الثالث|الرابع|الأخير', 'first|second|third|fourth|1st|2nd|3rd|4th'],
  equal: ['متساويين|متساويتين|متساوية|بالتساوي', 'equal'],
  comparison: ['مقارنة ب|مع|', 'compared to|with', 'versus|vs|against'],
  netOfTax: ['بعد خصم ضريبة|ضرائب', 'net of withholding| tax'],
  special: ['استثنائي|استثنائية|استثنائيا|إضافي|إضافية|إضافيا', 'special|exceptional|additional|extra'],
};
