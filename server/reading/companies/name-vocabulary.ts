// Vocabulary about the spelling of names. The names themselves are in data/companies.csv.

/** Folded words that the English press adds to and drops from names freely. */
export const FILLER_WORDS = new Set(['al', 'and', 'co', 'company', 'el', 'for', 'of', 'the']);

/** Folded words and the spelling that they are matched as. */
export const WORD_VARIANTS = new Map([
  ['aluminium', 'aluminum'],
  ['ceramics', 'ceramic'],
  ['chemicals', 'chemical'],
  ['containers', 'container'],
  ['corporation', 'corp'],
  ['developments', 'development'],
  ['fertiliser', 'fertilizer'],
  ['fertilisers', 'fertilizer'],
  ['fertilizers', 'fertilizer'],
  ['holdings', 'holding'],
  ['hospitals', 'hospital'],
  ['investments', 'investment'],
  ['pharmaceutical', 'pharma'],
  ['pharmaceuticals', 'pharma'],
  ['غروب', 'جروب'],
]);

export const LEGAL_FORM = /^(?:ال)?شركة | (?:S\.?A\.?E|ش[. ]م[. ]م)\.?$/gi;

/** Tickers that are also words or other bodies' abbreviations. They match only as `IRON.CA` or `EGX: IRON`. */
export const AMBIGUOUS_TICKERS = new Set(
  'AMER ARAB AUTO EAST EGAS EGSA FERC FIRE MASR MENA MISR IRON PORT SAUD SINA SPIN TAQA UNIT'.split(' '),
);

/** Phrases that contain a company's name and mean something else. As the longer match, they hide the name. */
export const NAMESAKES = [
  'مركز|مدينة|قبيلة|مستشفى|أهالي جهينة',
  'أحمد|محمد|زكي|صادق|طلعت السويدي',
  'Ahmed|Mohamed|Sadek Elsewedy|Sewedy',
  'جامعة|أكاديمية|مؤسسة السويدي|غبور',
  'إعمار العقارية|للتطوير|غزة',
  'إعادة إعمار مصر|',
  'بنك القاهرة عمان',
  'التجاري الدولي الإماراتي',
  'متلايف أليكو',
  'MetLife Alico',
  'فاليو مصر|إيجيبت',
  'هيرميس|هيرمس للطيران',
  'جدوى للاستثمار',
  'سيراميكا|مجموعة كليوباترا',
  'القلعة الحمراء|البيضاء',
  'أمازون برايم',
  'نادي|فريق|منتخب المصرية-للاتصالات|الشرقية-للدخان|إيسترن-كومباني|أبو-قير-للأسمدة|أبوقير-للأسمدة|إنبي|راية',
  'United Bank Africa|Limited',
  'Eastern Province',
  'Attijariwafa|Agricole|Natixis CIB',
];

/** Brands that a foreign parent or namesake also trades under. */
export const SHARED_BRANDS = [
  'أبوظبي|أبو-ظبي الإسلامي',
  'قطر الوطني',
  'كريدي|إعمار|البركة|جلاكسو|طاقة|هيرميس|هيرمس|فاليو|باندا|Taqa',
  'ADIB|QNB|GSK|Glaxo|GlaxoSmithKline|Agricole|Baraka',
  'Abu-Dhabi-Islamic|Qatar-National|Arabian-Cement',
];
