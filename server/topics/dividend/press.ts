const TO_SHAREHOLDERS = 'للمساهمين|لمساهمي|على-المساهمين|على-مساهمي';

export const DIVIDEND_VOCABULARY = {
  dividend: [
    'كوبون|كوبونا|كوبونات|توزيعات',
    'توزيع|توزيعا|توزع|يوزع|صرف|تصرف|يصرف أرباح|أرباحا|نقدي|نقديا',
    'توزيع|توزع|يوزع NUM جنيه|جنيها|جنيهات|قرش|قرشا|قروش للسهم',
    'ترحيل|ترحل|احتجاز أرباح',
    `أرباح|أرباحا نقدية|${TO_SHAREHOLDERS}`,
    'القسط|الدفعة الأول|الثاني|الأولى|الثانية|الأخير|الأخيرة من أرباح',
    'dividend|dividends|payout|coupon',
  ],
  distribution: ['توزيع|توزع|يوزع|صرف|تصرف|يصرف', 'distribute|distributes|distribution|disburse|pay|pays'],
  cashDistribution: [
    'توزيع|توزع|يوزع NUM مليون|ملايين|مليار|مليارات| جنيه|جنيها|جنيهات|دولار|سنت|سنتات',
    `جنيه|دولار ${TO_SHAREHOLDERS}`,
  ],
  dividendTerms: [
    `للسهم|لكل-سهم|عن-كل-سهم|قرش|قرشا|قروش|جنيهين|جنيهان|أرباح|مساهمين|مساهمي|${TO_SHAREHOLDERS}`,
    'جنيه|جنيها|جنيهات|دولار عن|من| أرباح|أرباحا',
    'shr|per-share|NUM-share|NUM-a-share|piasters|piastres|to-shareholders',
  ],
  notDividend: [
    'توزيع|توزع|صرف|تصرف أرباح العاملين|للعاملين',
    'سياسة|ضريبة|إيرادات|عوائد|تتلقى|تحصل-على|تحصيل توزيعات|توزيع-أرباح',
    'كوبون|كوبونات خصم|شراء|مشتريات',
    'dividend|dividends to-employee|to-employees|policy|income|tax',
  ],
} as const;
