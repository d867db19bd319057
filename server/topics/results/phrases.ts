import { compileVocabulary } from '@egx/rules/phrases';
import { conjugateVerbs } from '../../text/verbs';

const PROFIT = 'ربح|ربحا|أرباح|أرباحا';
const LOSS = 'خسارة|خسائر';
const ENGLISH_RESULT = 'profit|profits|income|earnings|loss|losses';

export const RESULTS_PHRASES = {
  results: [
    'نتائج أعمال|مالية',
    'مؤشرات مالية|الأداء',
    'الأداء المالي',
    'مبيعات الشركة',
    'financial|business|months|quarter|year|annual|its results',
    'financial|performance indicators',
    'financial and| operational| performance',
    'earnings-release|reports-year',
  ],
  netProfit: [`صافي ${PROFIT}`, 'net comparative| profit|profits|income'],
  netLoss: [`صافي ${LOSS}`, 'net comparative| loss|losses'],
  earnings: [`${PROFIT}|${LOSS}|تربح|يربح|إيرادات|مبيعات`, 'profit|profits|income|earnings|revenue|revenues'],
  currencyLabel: ['العملة', 'currency'],
  periodLabel: ['أرقام المقارنة', 'F/S|comparative-figures'],
};

export const MEASURES = compileVocabulary({
  profit: [
    `صافي| ${PROFIT}`,
    'تربح|يربح|ربحت|الربحية',
    'net| profit|profits|earnings',
    'net-income|bottom-line|earns|profitable|profitability',
  ],
  loss: [`صافي| ${LOSS}`, 'تخسر|يخسر|خسرت', 'net| loss|losses', 'loses'],
  revenue: ['إجمالي|حجم| إيرادات', 'revenue|revenues|turnover|top-line'],
  sales: ['إجمالي|حجم|صافي| مبيعات', 'sales'],
  other: [
    `مجمل|إجمالي|هامش|توزيع|توزيعات صافي| ${PROFIT}|الربحية|${LOSS}`,
    `صافي| ${PROFIT}|${LOSS} تشغيل|تشغيلي|تشغيلية|رأسمالية|مرحلة|محتجزة|متراكمة|نقدية|فروق|العملة|المعدل|المعدلة`,
    'نصيب السهم من| الأرباح|',
    'ربحية السهم',
    'إيرادات عقارية|النشاط-العقاري|خدمات|فوائد|متكررة',
    'أصول|ودائع|قروض|محفظة|تمويلات|استثمارات|رأسمال|رأس-مال|تكاليف|تكلفة|مصروفات|مخصصات|ديون|سيولة|تداولات|سهم',
    'صافي دخل|عائد',
    'حقوق الملكية|المساهمين',
    `gross|operating|pre-tax|pretax|adjusted|recurring|retained|accumulated|interest|fee|FX|exchange net| ${ENGLISH_RESULT}`,
    `net| ${ENGLISH_RESULT} margin|per-share`,
    'EBITDA|EBIT|EPS|assets|deposits|loans|portfolio|costs|expenses|provisions|debt|dividend|dividends|backlog|shares|stock',
  ],
});

/** These turn the profit that they follow into another measure, also across a company's name. */
export const PROFIT_QUALIFIERS = compileVocabulary({
  other: ['قبل خصم|حساب|احتساب| ضرائب|ضريبة|فوائد|إهلاك', 'before income| tax|taxes|interest'],
  net: ['بعد خصم| ضرائب|ضريبة', 'after tax|taxes'],
});

const COMPARISON_PHRASES = ['مقابل|مقارنة', 'compared to|with', 'versus|vs|against|in-exchange-for'];

export const COMPARISONS = compileVocabulary({ comparison: COMPARISON_PHRASES });

export const AMOUNT_ROLES = compileVocabulary({
  current: ['إلى|لتصل|ليصل|لتسجل|ليسجل|لتبلغ|ليبلغ|مسجلة|مسجلا|محققة|محققا', 'أكثر|أقل من', 'to|reaching|at'],
  prior: COMPARISON_PHRASES,
  origin: ['من', 'from'],
  approximation: ['ب|بنحو|بحوالي|بقيمة', 'بأكثر|بأقل|يقرب من', 'about|nearly|almost'],
  difference: ['بمقدار|بفارق', 'زيادة|ارتفاع|تراجع|انخفاض|نمو قدره|قدرها|بلغت|بلغ', 'بزيادة', 'by'],
});

export const DIRECTION_PHRASES = {
  up: [
    conjugateVerbs('رتفع زيد زداد نمو قفز صعد ضاعف تضاعف رفع تحسن'),
    'ارتفاع|ارتفاعا|ارتفع|ارتفعت|زيادة|زاد|زادت|نمو|نموا|نما|نمت',
    'قفزة|قفز|قفزت|صعود|صعودا|صعد|صعدت|تضاعفت',
    'up|higher|rise|rises|rose|jump|jumps|jumped|leap|leaps|hike|hikes|surge|surges|surged|soar|soars|soared',
    'grow|grows|grew|growth|climb|climbs|climbed|increase|increases|increased|double|doubles|doubled',
  ],
  down: [
    conjugateVerbs('تراجع نخفض هبط هوي نكمش تقلص قلص خفض فقد'),
    'تراجع|تراجعا|تراجعت|انخفاض|انخفاضا|انخفض|انخفضت|هبوط|هبوطا|هبط|هبطت|هوت|انكماش',
    'down|lower|fall|falls|fell|drop|drops|dropped|decline|declines|declined|plunge|plunges|plunged',
    'retreat|retreats|slide|slides|slid|slip|slips|dip|dips|shrink|shrinks|shrank|decrease|decreases|decreased|tumble|tumbles',
  ],
};
export const DIRECTIONS = compileVocabulary(DIRECTION_PHRASES);

export const SWINGS = compileVocabulary({
  swing: ['تتحول|يتحول|تحولت|تعود|يعود', 'turns|turned|swings|swung', 'turn|returns|shifts|moves to|into'],
});

export const BASES = compileVocabulary({
  consolidated: ['مجمع|مجمعة', 'consolidated'],
  standalone: ['مستقلة|منفردة|غير-مجمعة', 'standalone|stand-alone|unconsolidated|non-consolidated|separate'],
});

/** The figures after these, to the end of the sentence, are forecasts or components of the result. */
export const DIGRESSIONS = compileVocabulary({
  forecast: [
    'تستهدف|يستهدف|مستهدف|مستهدفة|تتوقع|يتوقع|توقعات|متوقع|متوقعة|موازنة|تقديرية|تخطط',
    'target|targets|targeting|eyes|expects|expected|forecast|forecasts|budget|guidance|aims',
  ],
  cause: [
    'بدعم|مدفوعا|مدفوعة|مدعوما|مدعومة|بفضل|بسبب|بضغط|نتيجة|رغم|منها',
    'driven|backed|supported|thanks|despite|due-to|of-which',
  ],
});

/** A sentence with one of these describes a part of the company, or an adjusted figure. */
export const PARTIAL_SCOPES = compileVocabulary({
  subsidiary: ['تابعة|التابع|شقيقة|ذراع|حصتها|حصته', 'subsidiary|subsidiaries|affiliate|arm|unit'],
  segment: [
    'إيرادات|أرباح|مبيعات قطاع|مشروع',
    'من بيع|قطاع|النشاط|مشروع',
    'تحييد|استبعاد',
    'segment|division|excluding|from-the-sale',
  ],
});
