import { ANY_MONTH } from '../../text/dates';
import { conjugateVerbs } from '../../text/verbs';
import { DIRECTION_PHRASES } from './phrases';

const SCALES = 'مليون|مليونا|ملايين|مليار|مليارا|ملياري|مليارات|تريليون';
const AMOUNT_END = `جنيه|دولار|${SCALES}`;
const INTERIM_PERIODS = [
  'الربع|النصف الأول|الثاني|الثالث|الرابع|الأخير',
  'NUM|ثلاثة|أربعة|خمسة|ستة|سبعة|ثمانية|تسعة|عشرة أشهر|شهور|شهرا',
  'الأشهر|الشهور الثلاثة|الستة|التسعة',
  'q|h NUM',
  'NUM q|h|months',
  'quarter|quarterly|first-half|half-year|nine-months|six-months',
];

/** A vocabulary of its own, so that no longer phrase hides these. */
export const FIGURE_VOCABULARY = { figure: ['NUM'], sum: [SCALES], issuer: ['ISSUER'] } as const;

export const RESULTS_VOCABULARY = {
  profit: [
    'أرباح|أرباحا|ربحا|ربحية|خسائر|خسارة',
    'صافي|مجمل ربح|دخل',
    'فائضا|فائضها|فائض-النشاط',
    'صافي دخل|عائد|عوائد|فوائد',
    'دخل من| العائد|الفوائد|الأتعاب|التشغيل',
    'هامش ربح|الفائدة|العائد',
    'ربح|هوامش',
    'profit|profits|profitable|profitability|loss|losses|earnings|ebitda',
    'net|operating income',
    'bottom line',
    'to|into|in the red|black',
  ],
  revenue: [
    'إيرادات|إيراد|مبيعات|عائدات|حجم-أعمال',
    'أتعاب وعمولات|والعمولات',
    'revenue|revenues|sales|turnover|top-line|topline',
  ],
  statedFigure: [`${AMOUNT_END} صافي|إجمالي|حجم| أرباح|أرباحا|ربح|إيرادات|مبيعات`],
  projectedFigure: [
    'صافي| أرباح|أرباحا|ربح|إيرادات|مبيعات|عائدات|خسائر متوقعة|متوقع|مستهدفة|مستهدف|تقديرية|مرتقبة|منتظرة|محتملة',
  ],
  announcedDate: [`يوم NUM ${ANY_MONTH}`],
  earns: ['تربح|يربح|ربحت|تخسر|يخسر|خسرت'],
  statements: [
    'نتائج أعمال|مالية|قياسية|قوية|فصلية|سنوية|مجمعة|الربع|النصف|الأشهر|ISSUER',
    'قوائم|مؤشرات مالية|مجمعة|مستقلة',
    'أداء مالي|ماليا',
    'نتائج بنك|شركة|مجموعة|عام|السنة|YYYY|NUM|إيجابية|استثنائية|تاريخية|تشغيلية|أولية',
    'تعلن|يعلن|تكشف|يكشف عن| أرباح|أرباحا',
    'الحسابات-الختامية|الحساب-الختامي|الميزانية|نتائجه|نتائجها|إعلان-النتائج',
    'financials|financial-statements|financial-indicators',
    'financial|quarterly|annual|interim|unaudited|record|strong|NUM|YYYY|q|h|m results',
  ],
  balance: [
    'أصول|ودائع|محفظة|قروض|تمويلات|مدفوعات|معاملات|أقساط|مركز-مالي|حقوق-الملكية|تدفقات-نقدية',
    'تسهيلات|مخصصات|مصروفات|مصاريف|كفاية-رأس-المال|حقوق-المساهمين|مشتركي|عدد-العملاء|صادرات',
    'assets|deposits|backlog|portfolio|loan-book|premiums',
    'loans|provisions|subscribers|margin|margins',
  ],
  period: [
    ...INTERIM_PERIODS,
    'خلال|في|عن|بنهاية|لعام عام| YYYY',
    'خلال|في عام|شهرين|سنة',
    `من ${ANY_MONTH} إلى|حتى`,
    'عام|سنة مالي|مالية|الماضي|الماضية',
    'بنهاية|فصلية|فصلي|سنوية|أساس-سنوي',
    `نهاية|حتى ${ANY_MONTH}|YYYY`,
    'نصف|ربع سنوية|سنوي|عام',
    'fy NUM|YYYY',
    'in NUM m',
    'NUM m NUM|YYYY',
    'in|for|during YYYY',
    'annual|full-year|yoy|y-o-y',
    'NUM|YYYY YYYY',
  ],
  interimPeriod: INTERIM_PERIODS,
  futurePeriod: [
    'المقبل|المقبلة|القادم|القادمة|بحلول|قد|سوف|ستحقق|سيحقق|سنحقق|سترتفع|ستنمو',
    'خلال NUM سنوات|أعوام',
    'next year|quarter',
    'by YYYY',
  ],
  change: [
    ...Object.values(DIRECTION_PHRASES).flat(),
    conjugateVerbs('تفاقم تحول عمق تعمق تباطأ تسارع تعافى ستقر تسع تهاوى نتعش قترب دعم دفع ضغط لتهم عود فوق'),
    'طفرة|تفاقم|تحسن|تحول|استقرار|يقفزان|تقفزان',
    'تتجاوز|يتجاوز|تفوق|يفوق|تخالف|يخالف|تتخطى|خلافا|متجاوزة التوقعات|للتوقعات',
    'أعلى|أفضل|أقل من التوقعات',
    'triple|triples|halves|widen|widens|narrow|narrows|swings|turns|shifts',
    'beat|beats|miss|misses|tops forecast|forecasts|estimates|expectations',
  ],
  report: [
    conjugateVerbs('حقق سجل تكبد جني حصد جمع بلغ تجاوز تخطى لامس صل كسب ختتم'),
    'حقق|حققت|تحقيق|سجلت|بلغ|بلغت|تجاوزت|تخطت|حصاد|مكاسب|أداء',
    'posts|logs|records|reports|registers|achieves|generates|incurs|books|delivers|suffers|performance',
    'hit|hits|reach|reaches|cross|crosses|exceed|exceeds',
  ],
  guidance: [
    conjugateVerbs('ستهدف توقع رجح خطط سعى تطلع طمح أمل قدر عتزم راهن'),
    'توقعات|موازنة|مستهدفات|خطة|لزيادة|لرفع|لمضاعفة|لتعظيم|لتعزيز',
    'موعد إعلان',
    'targets|targeting|eyes|expects|expected|forecasts|forecast|plans|aims|budget|guidance|estimated|projected',
    'profit|revenue|sales target|guidance|forecast',
    'targeted',
  ],
  /** Company news that also comes with figures and periods. */
  activity: [
    conjugateVerbs('وقع طلق فتتح ضخ ستثمر رصد سدد قترض مول فوز تصدر'),
    'توقيع|إطلاق|افتتاح|مشروع|مشروعا|اتفاقية|بروتوكول|شراكة|قرض|قرضا|تمويلا|سندات|صكوك',
    'حريق|أفضل-بنك|أفضل-شركة|جائزة|جوائز|تصنيف|قائمة|قيمة-سوقية|مال-سوقي',
    'signs|launches|opens|invests|project|contract|agreement|loan|bond|bonds|award|awards|ranking|market-cap',
  ],
  /** A figure of something other than the company's period: a ranking, a project, a debt or a loan that it takes. */
  otherFigure: [
    'تتصدر|يتصدر|صدارة|ترتيب|المرتبة|المركز-الأول|المركز-الثاني|ضمن-قائمة|فوربس|أكبر-NUM|أقوى-NUM',
    'مبيعات|إيرادات|عائدات من|في| مشروع|لمشروع|بمشروع|مرحلة|المعرض',
    'خلال|في NUM| ساعة|ساعات|أيام|يوما|يومين|أسبوع|أسبوعين',
    'تحصل|يحصل|تقترض|يقترض|تجدد|يمنح|تمنح|يرتب على| تسهيلات|تسهيل|تمويل|تمويلات|قرض|قروض',
    'مديونية|مديونيات|متأخرات|غرامة|مطالبات-ضريبية|فروق-ضريبية|مستحقات',
    'ranks|ranking|forbes|arrears|tax-debt|tax-claim|project-sales',
  ],
  appointment: ['تعيين|تعين|يعين|استقالة', 'appoints|names|hires|resigns'],
  unrelated: [
    'جني أرباح',
    'ربح NUM',
    'أرباح العاملين|للعاملين',
    'أرباح|خسائر رأسمالية|مرحلة|محتجزة',
    'توزيع|توزيعات أرباح',
    'إدارة الأصول',
    'خسائر بشرية|مادية|في-الأرواح',
    `${AMOUNT_END}| أرباح|أرباحا نقدية|للمساهمين|لمساهمي|على-المساهمين|على-مساهمي`,
    'profit taking',
    'retained earnings',
  ],
} as const;
