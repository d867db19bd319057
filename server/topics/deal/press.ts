import { conjugateVerbs } from '../../text/verbs';
import { DEAL_PHRASES } from './phrases';

const TRADE_WORDS = `بيع|شراء|باع|باعت|اشترى|اشترت|${conjugateVerbs('بيع شتري قتنص')}`;
const ACQUIRING_WORDS = `استحواذ|استحوذ|استحوذت|تستحوذان|${conjugateVerbs('ستحوذ')}`;

export const DEAL_VOCABULARY = {
  acquisition: [
    ...DEAL_PHRASES.tenderOffer,
    ...DEAL_PHRASES.merger,
    `${ACQUIRING_WORDS}|تخارج|${conjugateVerbs('تخارج')}`,
    'عرض|عرضا|عروض|عروضا|عرضي شراء|لشراء|إجباري|إجباريا',
    'صفقة بيع|شراء',
    'صفقة|صفقتين|صفقات كبيرة|ضخمة|كبرى|بالبورصة|بالبورصة-المصرية| على سهم|أسهم|ISSUER|NUM',
    'صفقة|صفقات من|ذات الحجم الكبير',
    'مبادلة-أسهم|فحص-نافي|فحص-ناف',
    `${TRADE_WORDS} شركة|شركتين|تابعة|بنك|بنكا|مصنع|مصنعا|مستشفى|ذراع|وحدته|وحدتها|كامل-أسهم|أسهم|أسهما`,
    `${TRADE_WORDS}|تعرض NUM إضافية| من|في-ISSUER|في-شركة`,
    'مستثمر|مستثمرين استراتيجي|استراتيجيين',
    'نقل|تنقل|ينقل ملكية',
    `${conjugateVerbs('نافس تنافس تنافسان تفاوض')} على شراء|بيع`,
    'طرح|تطرح|يطرح حصة|حصص|نسبة إضافية',
    'acquire|acquires|acquired|acquiring|acquisition|takeover|take-over|takes-over|buyout|buying-out|buys-out',
    'share-swap|divest|divests|divestment|exit|exits|exiting|due-diligence|strategic-investor|block-trade',
    'buy|buys|sell|sells|offer-for|bid-for NUM of',
  ],
  transaction: ['صفقة', 'بسعر NUM جنيه|جنيها|جنيهات|دولار للسهم'],
  stake: [
    'حصة|حصص|حصصا|ملكيته|ملكيتها|مساهمته|مساهمتها|نصيبه|نصيبها',
    'مليون|ملايين|ألف|آلاف سهم',
    'NUM بالمئة|بالمائة| من أسهم|رأسمال|رأس-مال',
    'نسبة ملكية|مساهمة',
    'NUM of ISSUER',
    'stake|stakes|ownership|shareholding|equity-in|shares-in|majority',
  ],
  subsidiary: ['تابعة', 'subsidiary|arm|unit'],
  trade: [
    `${TRADE_WORDS}|اقتناص|عرضا|${conjugateVerbs('تنازل تملك سيطر بيعان بيعون شترون')}`,
    'buy|buys|buying|bought|purchase|purchases|sell|sells|selling|sold|sale|offload|offloads|bid|bids',
  ],
  resize: [
    `${conjugateVerbs('رفع زيد خفض قلص عزز ضاعف')}|رفع|زيادة|خفض|تقليص|تدعيم|نقل`,
    'raise|raises|up|ups|increases|boosts|cut|cuts|reduces|trims|lowers|take|takes',
  ],
  /** The words of a deal also describe a share of a market, an asset's sale and the company's own shares. */
  nonEquity: [
    'حصة سوقية|في-السوق|بالسوق',
    'من إجمالي|حجم|قيم|قيمة| سوق|تداول|تداولات|تعاملات|صادرات|واردات|مبيعات|إيرادات|أرباح|تجارة|إنتاج|قروض|ودائع|تمويلات|أقساط|محفظة|عملاء|معاملات|نشاط',
    `${TRADE_WORDS}|صفقة|${ACQUIRING_WORDS} على| قطعة|قطعتي| أرض|أرضا|أراضي|مبنى|عقار|معدات|آلات|سفينة|ترددات|محفظة|صدارة|نصيب`,
    'حصة في|من قطعة| أرض|وحدة|عقار|مبنى',
    'فدان|فدانا|أفدنة',
    'market-share|land|plot|feddans|spectrum',
    'NUM of the|egypt-s| market|sales|exports',
  ],
  treasuryShares: [
    'سهم|أسهم|أسهما خزينة',
    'الإثابة-والتحفيز|نظام-الإثابة|إثابة-وتحفيز|للعاملين|للموظفين|لموظفيها|لصالح-العاملين|للمديرين',
    'treasury|own share|shares|stock|stocks',
    'to its| employees|staff|executives',
    'buyback|buys-back|buy-back|esop',
  ],
  adviser: ['المستشار القانوني', 'تقدم|تقديم خدمات| استشارات|استشارية', 'advises|advised|advisory'],
  notDeal: [
    'دمج ذوي|الاقتصاد|الشباب|المرأة|الذكاء|التكنولوجيا|خدمات|حلول',
    'صفقة توريد|لتوريد|تمويل|تصدير',
    'مساهمته|مساهمتها في دعم|تنمية|الاقتصاد',
    'ذات|ذي غرض|الغرض-الخاص استحواذ|للاستحواذ',
    'acquisition company|corp|corporation|co|vehicle|cost|costs',
    'customer|talent|data|land acquisition',
    'acquire|acquires license|licence',
    'ceo|chairman|cfo exits',
    'takes|take over as',
  ],
} as const;
