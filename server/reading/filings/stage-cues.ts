import type { Stage, Topic } from '@egx/rules/events';
import { compileVocabulary } from '@egx/rules/phrases';
import { STAGE_PHRASES } from '../stage-vocabulary';
import { findCueBefore } from '../text/cues';
import type { Sentence, Span } from '../text/sentences';

/** The last four take their stage from their context. */
export type StageCue = Stage | 'planned' | 'tentative' | 'submitted' | 'underStudy';

/** Allows for "the FRA" in "subject to the FRA approval". */
const MAX_SUBORDINATOR_GAP = 2;
/** Allows for the subject after an Arabic verb: "رفضت الجمعية العامة غير العادية للشركة مقترح". */
const MAX_OBJECT_GAP = 8;
/** A filing lists several decisions, so these count only when their object is the filing's own action. */
const TRANSITIVE_CUES: StageCue[] = ['cancelled', 'postponed', 'intended'];
const AUXILIARY_VERBS = ['is', 'are', 'was', 'were', 'been'];

const STAGE_CUES = compileVocabulary({
  correction: [...STAGE_PHRASES.correction, 'تصحيح|تصويب', 'rectification'],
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
    'amending|amendment|changing|change of|to| the| AGM|OGM|EGM|assembly|dividend date',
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
    'value study',
    'after studying',
  ],
});

/** The nouns by which a sentence refers to the action of each topic. */
const ACTION_NOUNS = compileVocabulary<Topic | 'any'>({
  dividend: ['توزيع|توزيعات|توزع|كوبون|صرف|قسط', 'dividend|dividends|distribute|distribution|pay|payment'],
  capital: [
    'رأسمال|رأس-مال|زيادة|تخفيض|اكتتاب|تجزئة|مجانية',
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
    if (TRANSITIVE_CUES.includes(cue.value) && !governsAction(sentence, cue, nouns)) return [];
    return cue.value === 'planned' && previous === 'approved' ? 'intended' : cue.value;
  });
}

function governsAction({ tokens }: Sentence, cue: Span, nouns: Span[]): boolean {
  if (nouns.some(({ start, end }) => end > cue.start && start - cue.end <= MAX_OBJECT_GAP)) return true;
  // The action comes first in "AGM Postponement", "the offer was withdrawn" and "العرض وتقرر رفضه".
  const refersBack =
    AUXILIARY_VERBS.includes(tokens[cue.start - 1] ?? '') || /ها?$/.test(tokens[cue.end - 1] ?? '');
  return cue.end === tokens.length || findCueBefore(nouns, cue, refersBack ? Infinity : 1) !== undefined;
}
