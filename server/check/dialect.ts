/** What a chat app adds to a copied message, and what is no part of a claim: links, mentions and phone numbers. */
const NON_CONTENT =
  /^\P{L}?\[\p{Nd}[^\]\n]{5,30}\][^:\n]{0,40}:|https?:\/\/\S+|www\.\S+|@\p{L}\S*|(?:\+20|\b0)1\d{9}\b/gmu;
/** Franco-Arabic writes these letters as digits. */
const FRANCO_LETTERS: Record<string, string> = { 2: 'ء', 3: 'ع', 5: 'خ', 7: 'ح', 8: 'غ' };
const FRANCO_WORD = /(?<![\d.])\b(?=\w*[a-z]{2})(?:[a-z]|[23578](?!\d))+\b/gi;
const NUMBER_WITH_UNIT =
  /^(?:\d(?:bn|mn|mln|bln|egp|le|usd|pt|st|nd|rd|th|g[\dA-MO-Z_]*N\w*h|[mb]il\w+)|(?:egp|usd|le)\d)$/i;

/** The conjunction, the future or progressive marker and the person of an Egyptian verb. */
const VERB_PREFIX = 'و?(?:[هحبس]ا?)?[تين]?';
const VERB_SUFFIX = '(?:ت|وا|و|ه|ها|وه|وها|ته|تها|لنا|ين)?';
const FRANCO_VERB_PREFIX = '(?:[hحb][ae]?)?(?:[ty][aei]?)?';
const FUTURE_VERB = /^و?[هحس]ا?[تي]|^[hح][ae]?[ty]/;
const NEGATED_VERB = /^و?ما?(.{3,})ش$|^ma?(.{4,}?)e?sh$/;

/** The folded standard word that the lexicon knows, with the stems of its Egyptian and Franco verbs. */
const VERBS: [standardWord: string, arabicStems: string, francoStems?: string][] = [
  ['توزيع', 'وزع|موزع', 'wa?z+[aei]*ع'],
  ['ربحت', 'كسب|كسبان|ربحان', 'k[aei]?s[aei]?b'],
  ['خسرت', 'خسر|خسران', '(?:kh|خ)[aeo]?s[aei]?r'],
  ['زياده', 'زود|زاد|زيد|زايد|رفع|علي(?=ت)', 'z(?:a+d|aw+[aei]d|[ei]+d)'],
  ['ارتفاع', 'ارتفع|رتفع|قفز|نط|اتحسن'],
  ['تضاعف', 'ضاعف|اتضاعف|دبل'],
  ['تخفيض', 'خفض|قلل|قلص'],
  ['انخفاض', 'انخفض|نخفض|هبط|انهار|اتراجع|نقص|قل(?=ت)|واقع(?=ه)', 'w[aei]?ء[aei]?ع'],
  ['نزل', 'نزل|نازل', 'n[aei]?z[aei]?l'],
  [
    'الغاء',
    'لغ|لغي|الغ|اتلغ|اتلغي|تلغي|ملغي|كنسل|اتكنسل|اترفض|رفض|اتسحب|انسحب|سحب|فشل|باظ|اتفركش|طار(?=$)',
    '(?:et)?la?(?:gh|غ)[aei]',
  ],
  ['تاجيل', 'اتاجل|تاجل|اجل(?=.)|متاجل|موجل|اترحل', '(?:et)?[aء]+g+[ei]l'],
  ['ايقاف', 'وقف|اوقف|اتوقف|موقوف|متوقف|واقف|اتجمد|جمد', '(?:et|ma)?wa?[ءq]+[aeiou]*f'],
  ['عوده', 'رجع|راجع|عاد(?=ت|$)', 'r[aei]?g[aei]?ع'],
  ['شطب', 'شطب|اتشطب|تشطب|مشطوب', '(?:et)?sha?ta?b'],
  ['تجزيه', 'قسم|اتقسم|تقسم|جزا|اتجزا|تجزا|جزء|جزي', 'ta?gz[ei]'],
  ['اندماج', 'اندمج|ندمج|دمج(?=.)'],
  ['تستحوذ', 'استحو[ذز]|ستحو[ذز]', 'e?sta?[حh]w[ei]z'],
  ['تشتري', 'اشتر|اشتري|شتري|شتر|شاري|(?<=[تي])لم', 'e?sht[aei]r'],
  ['تبيع', 'باع|بايع|(?<=[تي])بيع'],
  ['بيعت', 'اتباع|تباع'],
  ['توقيع', 'مض|مضي|اتعاقد|اتفق'],
  ['غرامه', 'غرم|اتغرم'],
  ['وافق', 'وافق|اتوافق|اعتمد|اقر', 'wa+f[aei]?[ءq]'],
  ['استقاله', 'استقال|ستقيل'],
  // Verbs that claim nothing by themselves.
  [
    'عمل',
    'ا?(?:اخد|خد|عمل|قول|عرف|شوف|سمع|فهم|علن|حقق|قدم|جيب|ستني|فتكر|فيد|اكد|دخل|شاف|مسك|سال|تكلم|شرح|ستاهل|ستحق)',
    'عa?m[ei]?l',
  ],
  ['نفي', 'نف(?=ت|و)|كذب(?=.)|كدب(?=.)'],
];

const NOUNS: [standardWord: string, spellings: string][] = [
  ['جنيه', 'ج|جني|جنه|جينه|g[ei]*n[eiy]+h?a?t?|geneh'],
  ['قرش', 'صاغ|[ءq]?[ei]rsh'],
  ['مليون', 'م[ي]ليون|m[aei]l+[yi]o+u?n|mil'],
  ['مليار', 'م[ي]ليار|m[ei]l+[yi]a+rd?'],
  ['نصف', 'نص|nos+'],
  ['ونصف', 'ونص'],
  ['اثنين', 'اتنين'],
  ['ثلاثه', 'تلاته|تلات'],
  ['ثمانيه', 'تمانيه'],
  ['الثاني', '(?:ال)?تاني'],
  ['الثالث', '(?:ال)?[تث]الت|ثالث'],
  ['سهم', 'sahm|ashom'],
  ['شهور', 'sh[ou]?h[ou]+r|تشهر'],
  ['كوبون', 'و?(?:ال)?(?:كبون|كوبن|كبونات)|[ck]o+u?[bp]o+u?n|cupon|divid[ae]nts?|divident?ds|dividand|divs?'],
  ['توزيعات', 'taw?z[ei]+ع\\p{L}*'],
  ['ارباح', 'arba+[حh]\\p{L}*|r[ei]b[حh]'],
  ['نتايج', 'nata[ءy]?[ei]+g|m[ei]zan[ei]+y+a'],
  ['مجاني', 'mag+an[eiy]+a?'],
  ['اكتتاب', 'و?(?:ال)?اكتاب|[ei]kt[ei]ta+b'],
  ['استحواذ', 'و?(?:ال)?استحواز|[ei]st[ei][حh]wa+z'],
  ['عرض', '[عa]a?rd'],
  ['شراء', '(?:ال)?شرا|sh[ei]ra+ء?'],
  ['جمعيه', 'gamع[eiy]+a'],
  ['علي', 'ع|عala'],
  ['مش', 'm[eiou]?sh|ma?f[ei]+sh'],
];

const VERB_PATTERNS = VERBS.map(([standardWord, arabicStems, francoStems]) => {
  const francoVerb = francoStems ? `|${FRANCO_VERB_PREFIX}${francoStems}[aeiout]{0,3}` : '';
  return {
    standardWord,
    pattern: new RegExp(`^(?:${VERB_PREFIX}(?:${arabicStems})${VERB_SUFFIX}${francoVerb})$`),
  };
});
const WORD_PATTERNS = [
  ...NOUNS.map(([standardWord, spellings]) => ({
    standardWord,
    pattern: new RegExp(`^(?:${spellings})$`, 'u'),
  })),
  ...VERB_PATTERNS,
];

export interface StandardWord {
  word: string;
  /** What the affixes of a dialect verb said. */
  marker?: 'future' | 'negation';
}

/** Prepares a message for tokenizing. Every character keeps its offset, so that spans apply to the original. */
export function cleanMessage(text: string): string {
  return text
    .replace(NON_CONTENT, (match) => ' '.repeat(match.length))
    .replace(FRANCO_WORD, (word) =>
      NUMBER_WITH_UNIT.test(word) ? word : word.replace(/\d/g, (digit) => FRANCO_LETTERS[digit] ?? digit),
    );
}

/** Maps a folded Egyptian or Franco word to the standard one. Any other word is returned as it is. */
export function standardizeWord(token: string): StandardWord {
  const match = WORD_PATTERNS.find(({ pattern }) => pattern.test(token));
  if (match) return { word: match.standardWord, marker: FUTURE_VERB.test(token) ? 'future' : undefined };

  const [, arabicVerb, francoVerb] = NEGATED_VERB.exec(token) ?? [];
  const verb = arabicVerb ?? francoVerb;
  const negatedMatch = verb && VERB_PATTERNS.find(({ pattern }) => pattern.test(verb));
  return negatedMatch ? { word: negatedMatch.standardWord, marker: 'negation' } : { word: token };
}
