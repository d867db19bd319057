// The phrase syntax is that of `createPhraseMatcher`.

/** Advice in any text. */
const ADVICE_PHRASES = [
  'target price|prices',
  'price target|targets',
  'stop loss|losses',
  'take profit|profits',
  'top pick|picks',
  'we recommend|advise',
  'strong buy|sell',
  'buy|sell|hold|accumulate|overweight|underweight|outperform|underperform rating|ratings|recommendation|signal',
  'buy|sell|accumulate now',
  'buy or| sell or hold',
  'buying|selling opportunity|opportunities',
  'should you|i|investors|shareholders| buy|sell|hold|accumulate',
  'time|stock|stocks to buy|sell|accumulate',
  'is|remains still| a buy|sell|hold',
  'rated|rates|reiterates|maintains a| buy|sell',
  'upgrade|upgraded|downgrade|downgraded|rating to buy|sell|hold',
  'recommend|recommends|recommended|advise|advises|advised buy|sell|hold|buying|selling|accumulating',
  'advise|advises|advised|urges|tells investors|clients to buy|sell|hold|accumulate',
  'worth buying|selling|holding',
  'ننصح|ننصحك|ننصحكم|أنصح|أنصحك|أنصحكم|نوصي|نوصيك|نوصيكم',
  'ينصح|تنصح|ينصحون|نصح|نصيحة|يوصي|توصي|يوصون|أوصى|أوصت|توصية|توصيات المستثمرين|المساهمين| بشراء|بالشراء|بالبيع|بالاحتفاظ|بتجميع|بالتجميع',
  'ينصح|تنصح|ينصحون|يوصي|توصي|يوصون|توصية ببيع سهم',
  'توصية|توصيات|إشارة|إشارات شراء|بيع|احتفاظ|تجميع',
  'فرصة|فرص ذهبية|جيدة| شراء|للشراء|شرائية|للبيع|للتجميع',
  'سعر|سعرا|أسعار مستهدف|مستهدفا|مستهدفة',
  'مستهدف|مستهدفات سعري|سعرية|سهم',
  'وقف|إيقاف خسارة',
  'مستوى|نقطة وقف|إيقاف خسائر',
  'أفضل سهم|أسهم للشراء|للاستثمار',
  'اشتر|بع|فبع|بعه|بعها|بيعوا',
  'اشتري|اشتروا سهم|الآن',
  'احتفظ|احتفظوا بسهم|بالسهم|بسهمك|بأسهمك|بأسهمكم',
  'بيع أسهمك|أسهمكم|سهمك',
  'هل|متى تشتري|تبيع|نشتري|نبيع|أشتري|أبيع سهم|الآن|أم',
  'يفضل|الأفضل|يجب|ينبغي|عليك|عليكم|حان-وقت شراء|بيع|احتفاظ|تجميع|بشراء|بالشراء|ببيع|بالبيع|بالاحتفاظ',
  'الوقت مناسب|المناسب لشراء|للشراء|لبيع|للبيع',
  'توصية|يوصي|توصي بالتخفيف|بالاكتتاب|بزيادة-الوزن|بخفض-الوزن',
  'مستوى|مستويات|منطقة|اختبار|اختراق مقاومة',
  'اختبار|كسر دعم|لدعم|مستوى-الدعم',
  'support|resistance level|levels',
];

/** These address the reader or state an obligation, which makes advice of a trade verb that follows. */
const DIRECTIVES = [
  'you|should|must|ought|better|best|wise|recommend|recommends|suggest|suggests|advise|advises|please',
  'moment|chance|opportunity|reason|reasons|share|one to',
  'investor|investors|holders|shareholders|traders can|could|may|might|need',
  'عليك|عليكم|يمكنك|يمكنكم|بإمكانك|لك|ينبغي|يجب|يستحسن|ينصح|تنصح',
  'يفضل|الأفضل|الأنسب|الحكمة|فرصة|الوقت أن|ألا|لأن|كي|لكي',
  'على|يمكن المستثمر|المستثمرين|المساهم|المساهمين|للمستثمر|للمستثمرين أن|ألا',
];

const TRADE_VERBS = [
  'buy|sell|hold|accumulate',
  'consider|keep|start|avoid buying|selling|holding|accumulating',
  'اشتري|اشتروا|يشتري|تشتري|نشتري|يشترون|تشترون|يشتروا|تشتروا|سيشتري|ستشتري|سنشتري',
  'يبيع|تبيع|نبيع|أبيع|يبيعون|تبيعون|يبيعوا|تبيعوا|سيبيع|ستبيع|سنبيع',
  'احتفظ|احتفظي|احتفظوا|يحتفظ|تحتفظ|نحتفظ|يحتفظون|تحتفظون|يحتفظوا|تحتفظوا|سيحتفظ|ستحتفظ',
];

/** Phrases that contain a trade verb and state a fact. */
const FACTUAL_PHRASES = ['buy back|backs|out', 'sell off|offs', 'buy now pay later', 'اشتر|اشتري الآن وادفع'];

export const ADVICE_VOCABULARY = {
  advice: ADVICE_PHRASES,
  directive: DIRECTIVES,
  tradeVerb: TRADE_VERBS,
  factual: FACTUAL_PHRASES,
};
