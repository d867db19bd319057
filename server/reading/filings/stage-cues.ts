import type { Stage, Topic } from '@egx/rules/events';
import { compileVocabulary, type PhraseMatch } from '@egx/rules/phrases';
import { findCommaIndex } from '../../text/clauses';
import { findCueBefore } from '../../text/cues';
import { sliceSentence, type Sentence } from '../../text/sentences';
import { AMENDING_WORDS, STAGE_PHRASES } from '../../topics/stage-vocabulary';

/** The last five take their stage from their context. */
export type StageCue = Stage | 'amended' | 'planned' | 'tentative' | 'submitted' | 'underStudy';

type Cue = PhraseMatch<string>;

/** Allows for "the FRA" in "subject to the FRA approval". */
const MAX_SUBORDINATOR_GAP = 2;
/** Allows for the subject after an Arabic verb: "رفضت الجمعية العامة غير العادية للشركة مقترح". */
const MAX_OBJECT_GAP = 8;
/** A filing lists several decisions, so these count only when their object is the filing's own action. */
const TRANSITIVE_CUES: StageCue[] = ['cancelled', 'postponed', 'intended'];
const AUXILIARY_VERBS = ['is', 'are', 'was', 'were', 'been'];
const CONNECTIVES = ['و', 'ب', 'مع', 'and', 'with', 'by'];
const NEXT_DECISION_WORDS = ['وقرر', 'وقررت', 'وتقرر', 'والسير', 'والمضي', 'والبدء', 'and'];
const REPRICING_WORDS = `${AMENDING_WORDS}|raise|raises|raised|raising|increase|increased|increasing`;

const STAGE_CUES = compileVocabulary({
  correction: [...STAGE_PHRASES.correction, 'تصحيح|تصويب', 'rectification'],
  amended: [
    'تعديل|رفع|زيادة سعر|شروط عرض|الشراء',
    'تعديل عرض',
    'تعديل|تغيير موعد|تاريخ صرف|توزيع|نهاية-الحق',
    `${REPRICING_WORDS} of|to| the| mandatory| tender| offer price`,
    `${REPRICING_WORDS} of|to| the price of the mandatory| tender| offer`,
    `${AMENDING_WORDS} of|to| the| mandatory|voluntary| tender|purchase| offer`,
    `${AMENDING_WORDS} of|to| the| dividend|coupon| payment|distribution date`,
  ],
  cancelled: [
    ...STAGE_PHRASES.cancelled,
    'سحب|سحبت|انسحاب|عدم-قبول',
    'تراجع|تراجعت عن',
    'لم يتم تنفيذ العرض',
    'not-executed|no-longer|revoke|revoked|abandon|abandoned|without-distributing',
  ],
  postponed: [
    ...STAGE_PHRASES.postponed,
    'وقف|إيقاف|تعليق سريان|إجراءات',
    'suspend|suspended the mandatory|voluntary| tender|purchase| offer',
    `${AMENDING_WORDS} of|to| the| AGM|OGM|EGM|assembly|dividend date`,
  ],
  intended: [
    ...STAGE_PHRASES.intended,
    'بحث|تبحث|إمكانية|احتمال|احتمالية|جدوى|خيار شطب|استحواذ|اندماج|طرح|تقديم|التقدم',
    'study|evaluating|exploring|possible|potential|possibility',
  ],
  planned: STAGE_PHRASES.planned,
  tentative: [
    ...STAGE_PHRASES.tentative,
    'مبدئي|مبدئية|مبدئيا|محتمل|محتملة|مذكرة-تفاهم|خطاب-نوايا',
    'لم يتخذ|تتخذ|يتم-اتخاذ أي| قرار|قرارا',
    'preliminary|no-decision|MoU|memorandum-of-understanding|letter-of-intent',
  ],
  underStudy: ['قيد|محل|تحت|مرحلة الدراسة|البحث|التفاوض', 'under study|review|consideration|negotiation'],
  submitted: [
    'إيداع|أودعت|أودع مشروع| عرض',
    'مشروع عرض',
    'draft mandatory|voluntary| tender|purchase| offer',
  ],
  proposed: [
    ...STAGE_PHRASES.proposed,
    'توصية',
    'تلقت الشركة| عرض|عرضا',
    'received a|an purchase|binding| offer',
  ],
  approved: STAGE_PHRASES.approved,
  declared: STAGE_PHRASES.declared,
  completed: [...STAGE_PHRASES.completed, 'تم-تنفيذ|نتيجة-عرض', 'executed|coverage'],
  /** A stage directly after one of these is a condition, an option or a means. */
  subordinator: [
    'بشرط|شريطة|لحين|للحصول-على|في-حالة|في-حال|يحق|يجوز|عن-طريق|من-خلال',
    'subject-to|conditional-on|pending|to-obtain|in-case|if|right-to|through-the|by-way-of|not-yet|not-been',
  ],
  other: [
    'إلغاء|إعدام أسهم',
    'دراسة القيمة',
    'بعد دراسة',
    'cancellation|cancel of| treasury',
    // The refusal of an appeal, of more time or of not paying lets the action stand.
    'رفض|رفضت الجمعية| مقترح|اقتراح مجلس| الإدارة| بعدم|عدم توزيع|إجراء-توزيعات',
    'رفض|رفضت اللجنة|الهيئة| طلب| الشركة| تظلم|التماس|إعادة-النظر|منح-مهلة|مد-مهلة|مهلة',
    'rejects|rejected|refuses|refused the| company-s| appeal|grievance|request-for-a-grace|request-for-an-extension',
    'value study',
    'after studying',
  ],
});

/** The nouns by which a sentence refers to the action of each topic. */
const ACTION_NOUNS = compileVocabulary<Topic | 'any'>({
  dividend: ['توزيع|توزيعات|توزع|كوبون|صرف|قسط', 'dividend|dividends|distribute|distribution|pay|payment'],
  capital: [
    'رأسمال|رأس-مال|زيادة|تخفيض|اكتتاب|تجزئة|توزيع-أسهم|مجانية',
    'capital|increase|split|subscription|bonus|rights|stock',
  ],
  deal: [
    'عرض|عرضا|صفقة|استحواذ|اندماج|دمج|حصة|بيع|شراء|تخارج',
    'offer|bid|MTO|deal|transaction|acquisition|acquire|acquiring|merger|merge|stake|sale',
  ],
  ipo: ['طرح|قيد|اكتتاب', 'IPO|offering|listing|list|float'],
  halt: ['شطب', 'delisting|delist|de-listing'],
  assembly: ['جمعية|عمومية|اجتماع|انعقاد|دعوة', 'AGM|OGM|EGM|assembly|meeting'],
  any: ['مقترح|اقتراح|طلب', 'proposal|request|application'],
});

/** Returns what `sentence` says of the stage of an action of `topic`, in text order. */
export function listStageCues(sentence: Sentence, topic: Topic): StageCue[] {
  const cues = STAGE_CUES.findLongest(sentence.tokens);
  if (cues.length === 0) return [];
  const nouns = ACTION_NOUNS.findLongest(sentence.tokens).filter(
    ({ value }) => value === topic || value === 'any',
  );
  return cues.flatMap((cue) => {
    const previous = findCueBefore(cues, cue, MAX_SUBORDINATOR_GAP)?.value;
    if (cue.value === 'other' || cue.value === 'subordinator' || previous === 'subordinator') return [];
    if (cue.value === 'amended' && findApproval(sentence, cue, cues)) return 'correction';
    if (TRANSITIVE_CUES.includes(cue.value) && !governsAction(sentence, cue, nouns, cues)) return [];
    return cue.value === 'planned' && previous === 'approved' ? 'intended' : cue.value;
  });
}

function governsAction(sentence: Sentence, cue: Cue, nouns: Cue[], cues: Cue[]): boolean {
  const { tokens } = sentence;
  // The action comes first in "the offer was withdrawn" and "العرض وتقرر رفضه".
  const refersBack =
    AUXILIARY_VERBS.includes(tokens[cue.start - 1] ?? '') || /ها?$/.test(tokens[cue.end - 1] ?? '');
  if (cue.end === tokens.length || (refersBack && findCueBefore(nouns, cue))) return true;
  const object = findObject(sentence, cue, nouns);
  if (object && object.value !== 'any' && object.start - cue.end <= 1) return true;
  if (object?.value === 'any' && precedesActionDecision(sentence, object, nouns)) return false;
  if (accompaniesApproval(sentence, cue, nouns, cues)) return false;
  // The noun is directly before the cue in "AGM Postponement".
  return (object ?? findCueBefore(nouns, cue, 1)) !== undefined;
}

/** A noun after a conjunction opens the next decision: "تأجيل الانتخاب وتوزيع كوبون". */
function findObject({ tokens }: Sentence, cue: Cue, nouns: Cue[]): Cue | undefined {
  const noun = nouns.find(({ end }) => end > cue.start);
  if (!noun || noun.start - cue.end > MAX_OBJECT_GAP) return undefined;
  return noun.prefix === 'و' || tokens.slice(cue.end + 1, noun.start).includes('and') ? undefined : noun;
}

/** True for "rejected the request and decided to delist", where a conjunction precedes the action's first mention. */
function precedesActionDecision({ tokens }: Sentence, request: Cue, nouns: Cue[]): boolean {
  const action = nouns.find(({ value }) => value !== 'any');
  if (!action || action.start < request.end) return false;
  return (
    action.prefix === 'و' ||
    tokens.slice(request.end, action.start).some((token) => NEXT_DECISION_WORDS.includes(token))
  );
}

/** True for "approved the increase with the cancellation of...", where the action already has its stage. */
function accompaniesApproval(sentence: Sentence, cue: Cue, nouns: Cue[], cues: Cue[]): boolean {
  const { tokens } = sentence;
  const previousWord = tokens[cue.start - (tokens[cue.start - 1] === 'the' ? 2 : 1)] ?? '';
  const approval = findApproval(sentence, cue, cues);
  if (!approval || !CONNECTIVES.includes(cue.prefix || previousWord)) return false;
  return nouns.some(({ value, start, end }) => value !== 'any' && start >= approval.end && end <= cue.start);
}

/** Returns the cue before `cue` when it is an approval and no comma separates them. */
function findApproval(sentence: Sentence, cue: Cue, cues: Cue[]): Cue | undefined {
  const previous = findCueBefore(cues, cue);
  if (previous?.value !== 'approved') return undefined;
  return findCommaIndex(sliceSentence(sentence, previous.end, cue.start)) < 0 ? previous : undefined;
}
