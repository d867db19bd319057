import { compileVocabulary } from '@egx/rules/phrases';
import type { HaltFacts } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import { findCommaIndex } from '../../text/clauses';
import { findCueBefore, listCueValues, truncateAtCue } from '../../text/cues';
import { findDates } from '../../text/dates';
import type { ItemText } from '../../text/item-text';
import { sliceSentence, type Sentence } from '../../text/sentences';
import { findTimes } from '../../text/times';
import { checkDate, REFERENCE_DATE_PHRASES } from '../schedule';
import { NEGATION_PHRASES } from '../stage-vocabulary';

type HaltAction = NonNullable<HaltFacts['action']>;

interface HaltStatement {
  action: HaltAction;
  isDecision: boolean;
  /** The text from the action to the next action. */
  clause: Sentence;
}

const POSSIBLE_DAYS = { min: -30, max: 180 };
const MAX_VERB_GAP = 4;

export const HALT_PHRASES = {
  suspension: [
    'إيقاف|وقف|توقف|أوقفت|تعليق|تعلق تعامل|تداول|التعاملات|الورقة|سهم|أسهم',
    // تجميد الأسهم is what a shareholder does in order to attend an assembly.
    'تجميد|تجمد تعامل|تداول|التعاملات',
    'suspension|suspend|suspends|suspended|suspending|halt|halts|halted of| the| trading',
    'trading suspension|halt|suspended|halted',
    'trading on|in the share|shares|stock is|was|has-been suspended|halted',
  ],
  resumption: [
    'إعادة|تعيد|يعاد|أعادت|استئناف|تستأنف|عودة تعامل|تداول',
    'تعود|يعود للتداول|إلى-التداول',
    'رفع|ترفع|إلغاء|إنهاء قرار| إيقاف|وقف تعامل|تداول|عن',
    'resume|resumes|resumed|resuming|resumption of| the| trading',
    'trading resumption|resumes|resumed',
    'lift|lifts|lifted|lifting of| the| trading| suspension|halt of-trading|',
  ],
  delisting: ['شطب|تشطب|شطبت', 'delisting|delist|delists|delisted|de-listing'],
  other: [
    'قيد وشطب|والشطب|و-شطب',
    'listing|GDR|GDRs and| delisting|de-listing',
    'إيقاف|وقف|تعليق|إعادة|استئناف تعامل|تداول مع|بنظام|بآلية|بالهامش|الداخليين',
    'شطب|تشطب قيد| دعوى|قضية|ديون|ديونا|قروض|رهن|وسيط|وسطاء|أسهم-الخزينة',
  ],
};
const HALT_ACTIONS = compileVocabulary(HALT_PHRASES);
const SECURITIES = compileVocabulary({
  share: ['سهم|أسهم', 'share|shares|stock'],
  other: [
    'سندات|صكوك|حق-اكتتاب|حقوق-اكتتاب|شهادات-إيداع',
    'bond|bonds|sukuk|subscription-right|subscription-rights|GDR|GDRs|depositary|depository',
  ],
});
const VERBS = compileVocabulary({
  decision: ['قررت|تقرر|قرر|تم|وافق|وافقت', 'decided|decides|approved'],
  condition: [
    'النظر-في|وإلا|تجنبا|احتمال|تصبح-عرضة|تكون-عرضة|أسهم-عرضة|معرضة|حالة-عدم|حال-عدم',
    'consider|considering|otherwise|avoid|look-into|be-subject-to|failing-which|in-case',
  ],
  until: ['لحين', 'until|pending'],
  negation: NEGATION_PHRASES,
});
const PAUSE_DURATIONS = compileVocabulary({ pause: ['10|عشر|عشرة دقائق', '10|ten minutes|minute|mins'] });
const CLAUSE_ENDS = compileVocabulary({
  end: [
    ...REFERENCE_DATE_PHRASES,
    'حتى|لحين|ينتهي|تنتهي|انتهاء|حيث|جمعية|عمومية',
    'until|till|pending|ends|ending|EGM|assembly',
  ],
});
const START_CUES = compileVocabulary({
  start: ['اعتبارا|بدءا|ابتداء', 'من الساعة|جلسة|بداية|يوم', 'from|effective|starting|as-of'],
});

export function readHaltFacts({ title, body, sentences, publicationDay }: ItemText): HaltFacts & DateCheck {
  const action = findHaltAction(title) ?? findHaltAction(body);
  const clauses = sentences
    .flatMap(findStatements)
    .filter((statement) => statement.action === action)
    .map(({ clause }) => selectStartClause(clause));
  const [mention] = clauses.flatMap((clause) => findDates(clause, publicationDay));
  const isPause = action === 'suspension' && listCueValues(PAUSE_DURATIONS, sentences).length > 0;
  return {
    action: isPause ? 'price_limit_pause' : action,
    time: clauses.flatMap(findTimes)[0]?.value,
    ...checkDate(mention, publicationDay, POSSIBLE_DAYS),
  };
}

/** Returns the action that `sentences` announce. A resumption often recalls its suspension first. */
export function findHaltAction(sentences: readonly Sentence[]): HaltAction | undefined {
  const statements = sentences.flatMap(findStatements);
  return (statements.find(({ isDecision }) => isDecision) ?? statements[0])?.action;
}

/** Returns the words that can say when the action starts. After a comma, only a start cue shows that they do. */
function selectStartClause(statementClause: Sentence): Sentence {
  const clause = truncateAtCue(statementClause, CLAUSE_ENDS);
  const commaIndex = findCommaIndex(clause);
  const hasStartCue = START_CUES.findAll(clause.tokens).length > 0;
  return commaIndex < 0 || hasStartCue ? clause : sliceSentence(clause, 0, commaIndex);
}

function findStatements(sentence: Sentence): HaltStatement[] {
  const actions = HALT_ACTIONS.findLongest(sentence.tokens);
  if (actions.length === 0) return [];
  const verbs = VERBS.findLongest(sentence.tokens);
  return actions.flatMap((action, index) => {
    const verb = findCueBefore(verbs, action);
    if (action.value === 'other' || verb?.value === 'condition') return [];
    // "Until the resumption" announces nothing, but a comma ends that clause: "Pending a reply, EGX suspended".
    if (verb?.value === 'until' && findCommaIndex(sliceSentence(sentence, verb.end, action.start)) < 0)
      return [];
    const clause = sliceSentence(sentence, action.end, actions[index + 1]?.start);
    if (listCueValues(SECURITIES, [truncateAtCue(clause, CLAUSE_ENDS)])[0] === 'other') return [];
    const nearVerb = findCueBefore(verbs, action, MAX_VERB_GAP)?.value;
    if (nearVerb === 'negation' && action.value === 'delisting') return [];
    return [{ action: action.value, isDecision: nearVerb === 'decision', clause }];
  });
}
