import { LANGUAGES } from '@egx/rules/language';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Egypt, and Mali, whose Arabic name is also the adjective "financial". */
const EXCLUDED_REGION_CODES = ['EG', 'ML'];

const NATIONALITIES = [
  'أمريكي|أميركي|كندي|مكسيكي|برازيلي|أرجنتيني|تشيلي|كولومبي|فنزويلي|أسترالي|نيوزيلندي',
  'أوروبي|بريطاني|إنجليزي|ألماني|فرنسي|إيطالي|إسباني|سويسري|سويدي|نرويجي|دنماركي|هولندي|بلجيكي',
  'يوناني|بولندي|مجري|تشيكي|روماني|روسي|أوكراني|تركي|إيراني|إسرائيلي',
  'آسيوي|صيني|ياباني|كوري|هندي|باكستاني|إندونيسي|ماليزي|تايلاندي|تايواني|فلبيني|فيتنامي|سريلانكي',
  'خليجي|سعودي|إماراتي|كويتي|قطري|بحريني|عماني|أردني|لبناني|سوري|عراقي|يمني|فلسطيني',
  'مغربي|تونسي|جزائري|ليبي|سوداني|نيجيري|كيني|إثيوبي|غاني|عالمي',
].flatMap((line) => line.split('|'));

function listCountryNames(): string[] {
  const regionCodes = ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second)).filter(
    (code) => !EXCLUDED_REGION_CODES.includes(code),
  );
  return LANGUAGES.flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return regionCodes.flatMap((code) => names.of(code) ?? []);
  });
}

export const PLACE_VOCABULARY = {
  egypt: [
    'مصر|مصري|مصرية|مصريين|مصريون|جنيه|جنيها|جنيهات|مدبولي|السيسي|كجوك|القاهرة|الإسكندرية|الرقابة-المالية',
    'egypt|egyptian|egp|egx|cbe|fra|capmas|madbouly|misr|cairo|caire|alexandria',
  ],
  government: [
    'الحكومة|وزارة-المالية|وزير-المالية|الصندوق-السيادي|قطاع-الأعمال',
    'government|gov-t|finmin|state-owned',
  ],
  foreign: [
    ...listCountryNames(),
    ...NATIONALITIES.map((adjective) => `${adjective}|${adjective}ة|${adjective}ين|${adjective}ون`),
    'أمريكا|أميركا|بريطانيا|إنجلترا|أوروبا|آسيا|أفريقيا|الخليج|السعودية|الإمارات|كوريا|هونج-كونج|هونغ-كونغ|العالم|عالميا',
    'المجر|فلسطين|سيريلانكا|بنجلاديش|كوت-ديفوار|بريكس|مجموعة-السبع|مجموعة-العشرين',
    'دبي|أبوظبي|أبو-ظبي|الرياض|الدوحة|مسقط|لندن|نيويورك|واشنطن|طوكيو|بكين|شنغهاي|موسكو|باريس|إسطنبول|الدار-البيضاء',
    'الفيدرالي|الفدرالي|وول-ستريت|ناسداك|داو-جونز|نيكي|ستوكس|تاسي|ترامب|باول|لاجارد|لاغارد|أوبك|أرامكو|أدنوك',
    'ريال|درهم|دينار|يوان|الين|ليرة|روبية|روبل|جنيه-إسترليني',
    'إس-آند-بي|ستاندرد-آند-بورز NUM',
    'الأسواق|الاقتصادات|الدول|البلدان الناشئة|النامية',
    'بورصات|بورصة إقليمية|أجنبية|عربية',
    'us|u-s|uk|uae|ksa|gcc|gulf|saudi|emirati|qatari|kuwaiti|dubai|abu-dhabi|riyadh|london|new-york|hong-kong',
    'america|american|britain|british|england|europe|european|euro-zone|asia|asian|africa|global|world',
    'chinese|japanese|indian|turkey|turkish|russian|german|french|swiss|korean|nigerian|emerging-markets',
    'dow|nikkei|dax|stoxx|sensex',
    'fed|federal-reserve|ecb|boe|boj|rbi|wall-street|nasdaq|nyse|tadawul|dfm|adx|trump|opec|aramco|sar|aed',
  ],
  unrelated: ['world bank', 's-p global'],
} as const;
