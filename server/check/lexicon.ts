import { compileVocabulary } from '@egx/rules/phrases';
import { mapValues } from 'es-toolkit';
import { GRAMMAR_PHRASES } from '../text/terms';
import { LEXICON } from '../topics/lexicon';
import { DIRECTION_PHRASES } from '../topics/results/phrases';
import { CHATTER_PHRASES } from './chatter';
import { cleanMessage } from './dialect';
import { SUBJECTS } from './subjects';

/** The days from today that each relative time covers. */
export const RELATIVE_DAYS = {
  yesterday: { min: -1, max: -1 },
  today: { min: 0, max: 0 },
  tomorrow: { min: 1, max: 1 },
  nextWeek: { min: 1, max: 13 },
  nextMonth: { min: 1, max: 61 },
};

/** What a message says of its subject. The words are those that `standardizeWord` returns. */
const DETAIL_PHRASES = {
  profit: [
    ...LEXICON.netProfit,
    'ربح|أرباح|أرباحا|ربحت|تربح|يربح|ربحية|مكسب|مكاسب',
    'profit|profits|profitable|earned|income',
  ],
  loss: [...LEXICON.netLoss, 'خسارة|خسائر|خسرت', 'loss|losses|lost|loses|losing'],
  revenue: ['إيرادات|إيراد|مبيعات', 'revenue|revenues|sales'],
  // Before `up`, which has some of these phrases too: the first of two equal phrases wins.
  doubled: ['تضاعف|الضعف|ضعف', 'double|doubles|doubled'],
  up: [...DIRECTION_PHRASES.up, 'طارت|طايرة|أعلى', 'raised|raises'],
  down: [...DIRECTION_PHRASES.down, 'وقعت|تخفيض|أقل', 'cut|crashed|collapsed'],
  swing: ['تحول|تحولت|تتحول|اتحولت|اتحول|قلبت', 'turned|turns|swung|swings'],
  /** نزل is "came out" of results, "was paid" of a dividend and "fell" of a profit. */
  landed: ['نزل'],
  consolidated: ['مجمع|مجمعة', 'consolidated'],
  standalone: ['مستقلة|منفردة|غير-مجمعة', 'standalone|unconsolidated'],
  period: [
    'ربع|نصف أول|ثاني|ثالث|رابع|أخير|سنوي|سنوية|سنة',
    '3|6|9|12|ثلاثة|ست|ستة|تسع|تسعة شهور|أشهر|شهر',
    'سنوية|سنوي',
    'Q1|Q2|Q3|Q4|1Q|2Q|3Q|4Q|H1|1H|3M|6M|9M|FY|annual|full-year',
    'first|second|third|fourth quarter|half',
    '3|6|9|three|six|nine month|months',
  ],
  comparison: ['مقابل|مقارنة|بعد-ما-كانت|بدل|بدلا-من', 'versus|vs|against|compared'],

  payout: ['توزيع|توزيعات', 'pay|pays|paying|distribute|distributes|distributed|distributing|distribution'],
  payment: ['صرف|يصرف|تصرف|هتصرف|هيتصرف|يتصرف', 'payment|payable'],
  instalment: LEXICON.instalment,
  instalments: LEXICON.instalments,
  lumpSum: ['دفعة|مرة واحدة', 'قسط واحد', 'lump-sum'],
  cutOff: [
    ...LEXICON.cutOff,
    'آخر يوم|ميعاد|موعد|جلسة|فرصة للحق|لحق|للشراء|',
    'أحقية|استحقاق',
    'last-day|deadline',
  ],
  opening: [...LEXICON.opening, 'هيبدأ|هتبدأ|بدأ|هيفتح'],
  purchase: ['شراء|تشتري', 'buy|buys|buying|bought|purchase'],
  sale: ['بيع|تبيع', 'sell|selling|sold|sale'],
  onto: ['على'],

  cancelled: [
    'إلغاء|عدول|صرف-النظر|صرفت-نظر',
    'cancel|cancels|cancelled|canceled|withdrawn|withdrew|rejected|scrapped|called-off|failed',
  ],
  postponed: [...LEXICON.postponed, 'delayed'],
  extended: [...LEXICON.extended, 'مدت|مدوا|اتمد|مددت'],
  approved: LEXICON.approved,
  completed: [
    ...LEXICON.completed,
    'تمت|خلصت|خلص|اتنفذ|اتنفذت|نفذت|اكتمل|اكتملت|انتهى|انتهت|اتقفل|اتقفلت|اتغطى|اتصرف|صرفت|قبضت|قبضنا',
    'done|closed|finalized|paid',
  ],
  tentative: [
    ...LEXICON.proposed,
    ...LEXICON.planned,
    'تدرس|بتدرس|مفاوضات|ناوية|ناوي|عايز|عايزة|عاوز|عاوزة',
    'wants|talks',
  ],
  future: ['سوف|قريب|قريبا', 'will|soon|upcoming'],
  negation: [
    'مش|مفيش|مافيش|ما-فيش|مفهاش|ملهاش|معندهاش|عدم|لن|لا|لم|ليس|ليست|بدون|من-غير',
    'no|not|never|without|wont|isnt|didnt',
    'won|isn|didn|doesn|hasn|aren|wasn t',
  ],
  denial: [
    ...LEXICON.denial,
    'إشاعة|إشاعات|شائعة|كذب|كدب|فنكوش|مفبرك|مزور|مضروب',
    'مش صحيح|حقيقي|صح',
    'fake|false',
  ],

  yesterday: ['امبارح|أمس', 'yesterday|embare7'],
  today: ['النهارده|النهاردة|انهارده|النهاردا|اليوم', 'today|enaharda|elnaharda'],
  tomorrow: ['بكره|بكرا|غدا', 'tomorrow|bokra'],
  nextWeek: ['الأسبوع الجاي|القادم|المقبل', 'next-week'],
  nextMonth: ['الشهر الجاي|القادم|المقبل', 'next-month'],

  from: GRAMMAR_PHRASES.from,
  to: [...GRAMMAR_PHRASES.to, ...GRAMMAR_PHRASES.becomes, 'ل'],
  above: [
    'أكثر|أكتر|أزيد من',
    'فوق|عدت|عدى|كسرت|تجاوز|تجاوزت|تتجاوز|تخطت|تتخطى',
    'over|above|more-than|tops|exceeds',
  ],
  below: ['أقل من', 'تحت', 'under|below|less-than'],
  about: [
    'نحو|حوالي|قرابة|حدود|يقارب',
    'قرب|قربت|تقترب|اقتربت|داخلة من|على',
    'about|around|almost|nearly|roughly',
  ],
  /** Shows that an ambiguous name means the company. */
  market: [...LEXICON.share, ...LEXICON.company, 'بورصة|تداول|حصة|مصرف', 'EGX|stake|trading'],
};

const PHRASES = {
  ...mapValues(SUBJECTS, ({ phrases }) => phrases),
  ...mapValues(DETAIL_PHRASES, (phrases) => phrases.map(cleanMessage)),
  filler: [
    ...GRAMMAR_PHRASES.filler,
    ...GRAMMAR_PHRASES.and,
    ...GRAMMAR_PHRASES.until,
    ...LEXICON.ordinal,
    ...CHATTER_PHRASES.map(cleanMessage),
    'عن|من| السنة|العام اللي-فاتت|الماضي|الماضية|السابق',
    'yoy|year-on-year|last-year',
  ],
};

export type MessageConcept = keyof typeof PHRASES;
export const MESSAGE_LEXICON = compileVocabulary(PHRASES);
