export const DEAL_PHRASES = {
  tenderOffer: [
    'عرض|عرضا|عروض شراء إجباري|إجباريا|اختياري|اختياريا|مختلط',
    'عرض شراء',
    'عرض شراء أسهم|لأسهم|على-أسهم',
    'tender|purchase|takeover|mandatory offer|bid',
    'MTO',
  ],
  merger: ['اندماج|دمج|تندمج|يندمج|تدمج|يدمج', 'merger|merge|merges|merging'],
  acquisition: [
    'استحواذ|يستحوذ|تستحوذ|استحوذ|استحوذت',
    'شراء|تشتري|يشتري|يرفع|ترفع|رفع|رفعت|زيادة حصة|حصص',
    'acquisition|acquire|acquires|acquired|acquiring|takeover',
    'buy|buys|purchase-of|raises|ups|up|increases a|its| stake|stakes',
  ],
  stakeSale: [
    'بيع|تبيع|يبيع|باعت|باع|يخفض|تخفض|خفض|خفضت|يقلص|تقلص كامل| حصة|حصص',
    'تخارج|تتخارج|يتخارج',
    'بيع جزء من حصة',
    'عرض|عرضا شراء|لشراء لكامل|كامل| حصتها|لحصتها',
    'purchase offer for its entire| stake|subsidiary',
    'sell|sells|sold|selling|sale-of|cuts|reduces|trims a|its| entire| stake|stakes',
    'sells|exits|divests|divestment',
  ],
  offer: ['عرض|عرضا|عروض|صفقة', 'offer|offers|bid|deal|transaction'],
  stake: ['حصة|حصص', 'stake|stakes|holding'],
  purchase: ['شراء|تشتري|يشتري', 'buy|buys|buying|purchase|purchasing'],
  sale: ['بيع|تبيع|يبيع', 'sell|selling|sold|sale'],
  representing: ['تمثل|يمثل|تعادل', 'representing|represent|represents'],
  consideration: ['مقابل', 'for|worth'],
  bidder: ['مقدم|مقدما من', 'submitted|presented|made|launched by'],
  offerPeriod: ['سريان', 'فترة|مدة العرض', 'validity|offer-period|valid'],
  minimum: ['حد|بحد|كحد أدنى', 'لا تقل|يقل عن', 'minimum|at-least'],
  /** A percentage or a sum after one of these is not what changes hands. */
  otherMeasure: [
    'نمو|عائد|خصم|تقييم|تملك|يملك|تمتلك|يمتلك|المالكة|المالك|المملوكة|المكملة',
    'growth|discount|IRR|return|valuation|valuing|values|owns|owning|owned|holds',
    'حقوق-الملكية|اضمحلال',
    'evaluation|total-equity|net-worth|impairment',
    'completing|complementing|complementary|remaining',
  ],
  /** A purchase or a sale is a deal only when its object is a company or its shares. */
  property: ['أرض|أراضي|مبنى|عقار|معدات|آلات|خردة', 'land|plot|building|property|equipment|machinery|scrap'],
  /** A step around a deal. Its "approved" or "rejected" is not said of the deal. */
  ancillary: [
    'مستشار|مستشارا مالي|ماليا|قانوني|قانونيا',
    'دراسة|تقرير القيمة العادلة|',
    'استثناء|إعفاء|رأي-مجلس|استجابة|تعهدات',
    'أسهم|كمية|كميات معروضة|مستجيبة',
    'financial|legal advisor|adviser|advisors|advisers',
    'fair value study|report',
    'exempt|exempts|exempted|exempting|exemption|opinion|tendered',
  ],
};
