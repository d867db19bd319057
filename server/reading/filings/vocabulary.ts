import { compileVocabulary } from '@egx/rules/phrases';
import { ASSEMBLY_PHRASES } from '../../topics/assembly/read';
import { CAPITAL_PHRASES, REVERSE_SPLIT_PHRASES } from '../../topics/capital/read';
import { DEAL_PHRASES } from '../../topics/deal/read';
import { AGENDA_PHRASES, NEGATION_PHRASES, STAGE_PHRASES } from '../../topics/stage-vocabulary';

// Only the longest match counts, so a longer phrase under another label excludes a shorter one:
// "stock dividends" is `capital`, although "dividends" is `dividend`.
const SUBJECT_PHRASES = {
  tenderOffer: DEAL_PHRASES.tender_offer,
  deal: [
    ...DEAL_PHRASES.acquisition,
    ...DEAL_PHRASES.merger,
    ...DEAL_PHRASES.stake_sale,
    'عرض-غير-ملزم|عروض-شراء',
    'non-binding-offer|purchase-offers',
  ],
  capital: [
    ...Object.values(CAPITAL_PHRASES).flat(),
    ...REVERSE_SPLIT_PHRASES,
    'تغطية الاكتتاب',
    'توزيع|توزيعات أرباح في صورة|شكل أسهم',
    'عدم توزيع أرباح نقدية| وتوزيع|والاكتفاء-بتوزيع أسهم',
    'no cash dividend|dividends and a| bonus',
    'subscription coverage',
    'dividend|dividends in the form of',
  ],
  dividend: [
    'توزيع|توزيعا|توزيعات|توزع|صرف نقدي|نقديا|نقدية|أرباح|أرباحا',
    'كوبون|كوبونا|إجراء-توزيعات',
    'dividend|dividends|cash-distribution|profit-distribution',
  ],
  results: [
    'نتائج أعمال|مالية',
    'مؤشرات مالية|الأداء',
    'الأداء المالي',
    'صافي ربح|أرباح|خسارة|خسائر',
    'مبيعات الشركة',
    'financial|business|consolidated|standalone|months|quarter|year|annual results',
    'financial|performance indicators',
    'financial and| operational| performance',
    'net profit|profits|loss|income',
    'earnings-release|reports-year',
    'company-s sales',
  ],
  ipo: [
    'طرح عام|أولي|أسهم',
    'نشرة الطرح',
    'قيد مؤقت|مؤقتا|أسهم-شركة|أسهم-بنك',
    'بدء التداول|التعامل على أسهم',
    'IPO|public-offering|new-listing|temporary-listing',
    'listing|list of| the| company-s| shares',
    'start|commencement of| trading on|in',
  ],
  assembly: Object.values(ASSEMBLY_PHRASES).flat(),
  call: [
    'دعوة|تدعو|يدعو|تأجيل|إرجاء|إلغاء|موعد|المقرر-انعقاد|ستنعقد|تنعقد|النصاب',
    'invitation|invite|invites|inviting|call|calls|convene|convenes|be-held|scheduled|quorum',
    'postpone|postpones|postponed|postponement|postponing|rescheduled|moved-to|changed-to|cancellation|cancels',
  ],
  minutes: [
    'محضر|قرارات|قرار|قرارت',
    'وافقت|أقرت|رفضت الجمعية',
    'minutes|resolutions|resolution|decisions|decision',
    'AGM|OGM|EGM|assembly approved|ratified|rejected',
  ],
  denial: STAGE_PHRASES.denial,
  negation: NEGATION_PHRASES,
  /** Forms that name a material topic without announcing anything about it. */
  form: [
    'نموذج إفصاح',
    'الإفصاح الدوري',
    'استخدام متحصلات|حصيلة',
    'تعاملات الداخليين',
    'مراقب|مراقبي الحسابات',
    'الجهاز المركزي للمحاسبات',
    'disclosure-form|periodic-disclosure|insiders|auditor|auditors|central-auditing',
    'use of the| funds|proceeds',
  ],
  penalty: ['التزام مالي', 'penalty'],
  unclaimed: ['تقادم', 'unclaimed'],
  /** The regulator clears this report before the general assembly is called. */
  disclosureReport: ['نشر تقرير إفصاح', 'publish|publishing|publication of| the|a disclosure report'],
  deadline: ['مهلة', 'grace-period|deadline', 'grant|granting the company|companies'],
  budget: ['موازنة', 'budget'],
  regulation: ['قانون|قرار رقم', 'قرار مجلس إدارة الهيئة', 'ضوابط', 'decree|law|regulations'],
  routine: [
    'مجلس إدارة',
    'لجنة القيد|المراجعة',
    'علاقات المستثمرين',
    'إطار تنظيمي',
    'هيكل المساهمين',
    'سعر السهم',
    'أحداث|معلومات جوهرية',
    'أسهم خزينة',
    'عرض شراء أسهم المساهمين| المتضررين|المعترضين',
    'قوائم مالية',
    'بيانات الشركة',
    'حوكمة|استدامة|إلحاقي|تذكيري|لتداول-الأوراق',
    'board|BoD|governance|ESG|TCFD|supplementary|reminder|referring|IR',
    'listing|audit committee',
    'investor relations',
    'shareholder|shareholders structure',
    'stock|share price',
    'material events|information',
    'treasury stock|stocks|shares',
    'financial statements',
    'company data',
  ],
  company: [
    'حصولها-على|حصوله-على|حصلت-الشركة-على|تلقت-الشركة|تحصيل توزيعات نقدية|أرباح',
    'received|receives|receiving cash| dividend|dividends',
    'dividend|dividends received',
    'توقيع|توقع|اتفاقية|اتفاق|تعاقد|مذكرة-تفاهم|بروتوكول|ترسية|إسناد|مزاد|مزايدة|مناقصة|مشروع|مشروعات|مصنع|قطعة-أرض',
    'دعوى|قضية|تحكيم|محكمة|قرض|تسهيل|تسهيلات|تصنيف-ائتماني|تأسيس|ترخيص|رخصة|حريق|استقالة|تعيين',
    'sign|signs|signing|agreement|contract|memorandum|protocol|award|auction|project|projects|factory|plant|piece-of-land',
    'lawsuit|arbitration|court|loan|facility|credit-rating|establishment|license|fire|resignation|appointment|appoints',
  ],
  market: [
    'الرقابة-المالية|البنك-المركزي|السياسة-النقدية|تضخم|احتياطي|احتياطيات|إجازة|عطلة|مؤشر|مؤشرات|مواعيد-التداول',
    'FRA|regulator|regulatory|CBE|central-bank|monetary|inflation|reserves|holiday|index|indices|trading-hours',
  ],
  bond: [
    'سند|سندات|صكوك|تصكيك|توريق|أذون',
    'bond|bonds|sukuk|sukuks|sukkuk|taskeek|securitization|treasury-bills|t-bills',
  ],
  fund: ['وثائق|صندوق|صناديق', 'fund|certificates|ETF'],
};

export type Subject = keyof typeof SUBJECT_PHRASES;

export const SUBJECTS = compileVocabulary(SUBJECT_PHRASES);

/** A purchase or a sale is a deal only when its object is a company or its shares. */
export const TRADED_OBJECTS = compileVocabulary({
  equity: ['أسهم|سهم|حصة|حصص|رأسمال|رأس-مال|إجباري', 'share|shares|stake|stakes|capital|tender'],
  property: ['أرض|أراضي|مبنى|عقار|معدات|آلات|خردة', 'land|plot|building|property|equipment|machinery|scrap'],
});

export const AGENDA_CUES = compileVocabulary({ agenda: AGENDA_PHRASES });

/** The words of a notice that only points to its attachment. */
export const BOILERPLATE = compileVocabulary({
  word: [
    'ورد|بيان|مرفق|توضيحي|من|شركة|بنك|الهيئة|العامة|للرقابة|المالية|سوق|الشركات|الصغيرة|والمتوسطة',
    'a|the|release|from|company|bank|FRA|attached|was|received|SMEs|market',
  ],
});

export const DECISION_MAKERS = compileVocabulary({
  board: ['مجلس إدارة', 'board|BoD'],
  assembly: ['جمعية|عمومية', 'AGM|OGM|EGM|assembly|general-meeting'],
  authority: ['لجنة-القيد|الرقابة-المالية|مجلس-إدارة-الهيئة', 'listing-committee|FRA'],
});
