import type { SourceSentence, Span } from './sentences';

/** A `PRICE` is a sum of the size that one share costs or pays, and an `AMOUNT` is a larger one. */
export const VALUE_TYPES = ['DATE', 'TIME', 'PRICE', 'AMOUNT', 'PERCENT', 'RATIO', 'NUMBER'] as const;

/** The function words of both languages, which every lexicon contains. */
export const GRAMMAR_PHRASES = {
  /** Dropped from the terms, so that a clause needs no variant for them. */
  filler: [
    'في|على|عن|ب|ل|ذلك|التي|الذي|أن|أنه|أنها|قد|هو|هي|فيه|يتم|سيتم|يكون|له|لها|به|بها|أي|أية|مصري|مصرية|يوجد|توجد|وجود',
    'يوم|الموافق|تاريخ|الساعة|تمام|قدره|قدرها|البالغ|بواقع|مبلغ|قيمة|عدد|نسبة|حدود|الواحد',
    'السبت|الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة',
    'the|a|an|its|their|of|on|at|in|is|are|was|were|be|been|being|has|have|will|shall|s|that|which|it|such|any',
    'date|today|amount|amounts|amounted|amounting|amounted-to|amounting-to|corresponding-to|within|st|nd|rd|th',
    'Saturday|Sunday|Monday|Tuesday|Wednesday|Thursday|Friday',
  ],
  /** Dropped too. It marks the value after it as approximate. */
  about: [
    'نحو|حوالي|قرابة|فوق|يقارب|تقارب|يلامس|تلامس|يناهز|تناهز',
    'يتجاوز|تتجاوز|تجاوز|تجاوزت|متجاوزة|يتخطى|تتخطى|تخطت|يفوق|تفوق|يكسر|تكسر حاجز|مستوى|',
    'أكثر|أقل|يقرب|يقترب|تقترب من',
    'يزيد|تزيد على|عن',
    'over|above|under|about|around|almost|nearly|near|nears|approach|approaches|close-to|more-than|less-than',
    'top|tops|cross|crosses|exceed|exceeds|surpass|surpasses',
  ],
  and: ['و|مع|كما|كذلك|ثم|بالإضافة-إلى|مضافا-إليها|مضافا-إليه', 'and|with|plus|in-addition-to|as-well-as'],
  from: ['من|from'],
  to: ['إلى|to'],
  until: ['حتى|until|till'],
  upTo: ['يصل|تصل إلى', 'بحد أقصى', 'up-to|as-much-as'],
  starting: ['اعتبارا|بدءا|ابتداء|ابتداءا من|', 'starting|effective from|', 'as of|from'],
  becomes: ['ليصبح|لتصبح|ليكون|لتكون|ليبلغ|لتبلغ|ليصل|لتصل|لتنعقد|لتعقد|ليوم إلى|', 'to become|be|reach'],
  insteadOf: ['بدلا من', 'instead of'],
  before: ['قبل|أقصاه', 'before|prior-to|no-later-than'],
  after: ['بعد|عقب', 'after|following|pursuant-to'],
  regarding: ['بشأن|بخصوص|الخاص|والخاص|والخاصة|المتضمن|والمتضمن|والمتضمنة', 'regarding|concerning'],
  reason: ['حيث|بسبب|نتيجة|في-ضوء|بدعم|بفضل', 'as|because|due-to|in-light-of|backed|driven'],
  purpose: ['لتمويل|لدعم|للاستثمار|لسداد|بغرض|بهدف', 'to finance|fund|support|repay', 'for the purpose'],
  negation: ['عدم|لن|لا|لم|ليس|ليست|دون', 'no|not|without|non'],
  soFar: ['حتى|إلى الآن|تاريخه', 'until-now|till-now|so-far'],
  /** The rest of the sentence may not happen. */
  condition: [
    'في| حالة|حال عدم',
    'إذا|وإلا|فور|تجنبا|يحق|يجوز|تجيز|عرضة|معرضة|تمهيدا|في-حالة|في-حال',
    'النظر-في|لمناقشة|لبحث|للتصويت|للموافقة|جدول-أعمال',
    'if|in-case|in-the-event|otherwise|failing-which|avoid|as-soon|look-into|in-preparation|has-the-right|agenda',
    'it|company|bidder|committee may',
    'تتوقع|يتوقع|تأمل|طالب|يطالب|إنذار|تحذير',
    'expects|hopes|demanded|demand|warn|warned|warning',
    'to consider|discuss|vote',
    'will be cancelled|withdrawn',
  ],
  /** Like `condition`, up to the next comma. */
  pending: ['لحين|بشرط|شريطة|للحصول-على', 'pending|subject-to|conditional-on|to-obtain|not-yet'],
  /** Opens a clause that recalls earlier news. */
  reference: [
    'إشارة|إلحاقا|إيماء|تنفيذا',
    'علما بأنه|بأن قد| تم',
    'كان|كانت من| المقرر|مقررا',
    'reference|referring|further to',
    'سبق أن|للشركة|للبنك',
    'قامت|قام الشركة|البنك خلال|في عام|سنة|الأعوام|السنوات',
    'كوبون|توزيعات العام|السنة السابق|السابقة|الماضي|الماضية',
    'having|previously paid|distributed',
    'last|previous|prior year s dividend',
  ],
  /** Like `reference`, but only at the start of a sentence. */
  basedOn: ['بناء|بناءا|عطفا على', 'based on', 'last year', 'في| العام الماضي'],
  /** Opens the main clause, after a reference. */
  statement: ['ورد|وردت|أرسلت|نحيط|نود', 'sent|release-from|release-was|statement-was|stating'],
  decided: ['قرر|قررت|تقرر|تم|جرى', 'decided|decides|resolved'],
  affiliate: [
    'تابعة|التابع|شقيقة|ذراع',
    'المشاركة|المساهمة|تشارك|يشارك|تساهم|يساهم|تكتتب|يكتتب في',
    'حصولها-على|حصوله-على|حصلت-الشركة-على|تلقت-الشركة|تحصيل توزيعات',
    'subsidiary|subsidiaries|affiliate|arm|unit',
    'participate|participates|participating|participation|subscribes|subscribing in|to',
    'received|receives|receiving cash| dividend|dividends',
  ],
  /** Says that the company which was named before it, or which takes the decision, is an affiliate. */
  namedAffiliate: [
    'هي إحدى| شركة|الشركات|شركاتها تابعة',
    'المملوكة للشركة|للبنك|لها بنسبة|بالكامل',
    'is a wholly-owned|fully-owned| subsidiary',
    'by its|the-company-s|the-bank-s subsidiary',
  ],
  /** A phrase that only keeps a shorter one inside it from matching. */
  word: [
    'تابعة للشركة-القابضة|للقابضة|لوزارة',
    'وشركاتها|وشركاته|والشركات التابعة',
    'بعد النظر-في|دراسة',
    'ذات غرض الاستحواذ',
    'استحواذ ذات غرض',
    'after-studying|purpose-acquisition|de-merger|de-merge|de-merging',
    'and its subsidiaries',
  ],
};

export type GrammarConcept = keyof typeof GRAMMAR_PHRASES | (typeof VALUE_TYPES)[number];

/** A phrase of the lexicon, a value, or an unknown token, whose concept is `word`. */
export interface Term<Concept extends string = string> extends Span {
  concept: Concept | GrammarConcept;
  /** A number, an ISO date or a time. Undefined for a value that is malformed, such as 31/02/2027. */
  value?: number | string;
  currency?: string;
  isApproximate?: boolean;
  /** Why the sentence does not assert the term of the issuer now. Undefined when it does. */
  context?: 'past' | 'conditional' | 'affiliate' | 'negated';
}

export interface AnnotatedSentence<Concept extends string = string> extends SourceSentence {
  terms: Term<Concept>[];
}
