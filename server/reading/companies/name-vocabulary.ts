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
  ['الكتريك', 'اليكتريك'],
  ['انفستمنت', 'انفستمنتس'],
  ['انفستمينتس', 'انفستمنتس'],
  ['انفيستمنت', 'انفستمنتس'],
  ['انفيستمنتس', 'انفستمنتس'],
  ['غروب', 'جروب'],
  ['غولدن', 'جولدن'],
]);

export const LEGAL_FORM = /^(?:ال)?شركة | (?:S\.?A\.?E|ش[. ]م[. ]م)\.?$/gi;

/** Phrases that contain a company's name and mean something else. As the longer match, they hide the name. */
export const NAMESAKES = [
  // People
  'أحمد|محمد|زكي|صادق|طلعت السويدي',
  'Ahmed|Mohamed|Zaki|Sadek Elsewedy|Sewedy',
  // Other companies
  'عز-العرب-السويدي|Ezz-Elarab-Elsewedy',
  'إعمار العقارية|للتطوير',
  'بنك القاهرة عمان',
  'متلايف|MetLife أليكو|Alico',
  'فاليو مصر|إيجيبت|الفرنسية',
  'هيرميس|هيرمس الفرنسية|إنترناشونال',
  'حقائب|دار هيرميس|هيرمس',
  'جدوى للاستثمار',
  'كونكريت بلس',
  'سي آي بي سي',
  'سيراميكا|مجموعة|سجائر كليوباترا',
  'الأهلي للتنمية العقارية',
  'الإسكندرية للزيوت والصابون|والمنظفات',
  'السعودية المصرية للتعمير',
  // The Saudi sovereign fund's arm has the short name of a small listed company, and is in the news for deals.
  'السعودية المصرية للاستثمار| تستحوذ|تتخارج|تبيع|تشتري|تتفاوض|تدرس|تعتزم|ترفع-حصتها|تخفض-حصتها|المملوكة|التابعة|ذراع|الذراع',
  'حصة|استحواذ|تخارج الشركة| السعودية المصرية للاستثمار|',
  'Saudi Egyptian Investment SEIC|acquires|exits|sells|buys|eyes|to-acquire|to-sell|to-buy',
  'لافارج|تيتان مصر للأسمنت',
  'EFG International',
  'United Bank Africa|Limited',
  'Agricole|Natixis CIB',
  // Places and ordinary phrases
  'مركز|مدينة|قبيلة|مستشفى|أهالي جهينة',
  'مدينة مصر الجديدة|الدولية|للألعاب|الأولمبية',
  'منصة مصر الرقمية|الصناعية|العقارية',
  'القلعة الحمراء|البيضاء|الصناعية',
  'إعادة إعمار مصر|',
  'طاقة متجددة|نظيفة|خضراء|رياح|إنتاج|مصنع',
  'Middle Eastern',
  'Hari Raya',
];

/** Brands that a foreign parent or namesake also trades under. */
export const SHARED_BRANDS = [
  'أبوظبي|أبو-ظبي الإسلامي',
  'قطر الوطني',
  'كريدي|إعمار|البركة|جلاكسو|طاقة|باندا|جدوى|سيرا|بنيان|تعليم',
  'ADIB|QNB|GSK|Glaxo|GlaxoSmithKline|Agricole|Baraka|Taqa|Taaleem',
  'Abu-Dhabi-Islamic|Qatar-National|Arabian-Cement',
];
