import { compileVocabulary } from '@egx/rules/phrases';
import type { HaltFacts } from '../facts';
import type { ItemText } from '../item-text';
import type { DateCheck } from '../reading';
import { findCueBefore, listCueValues, truncateAtCue } from '../text/cues';
import { findDates } from '../text/dates';
import { sliceSentence, type Sentence } from '../text/sentences';
import { findTime } from '../text/times';
import { checkDate, REFERENCE_DATE_PHRASES } from './schedule';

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
    'إيقاف|وقف|توقف|أوقفت|تعليق|تعلق|تجميد|تجمد تعامل|تداول|التعاملات|الورقة|سهم|أسهم',
    'suspension|suspend|suspends|suspended|suspending|halt|halts|halted of| the| trading',
    'trading suspension|halt|suspended|halted',
  ],
  resumption: [
    'إعادة|تعيد|يعاد|أعادت|استئناف|تستأنف|عودة تعامل|تداول',
    'تعود|يعود للتداول|إلى-التداول',
    'resume|resumes|resumed|resuming|resumption of| the| trading',
    'trading resumption|resumes|resumed',
  ],
  delisting: ['شطب|تشطب|شطبت', 'delisting|delist|delists|delisted|de-listing'],
  other: [
    'قيد وشطب|والشطب|و-شطب',
    'listing and| delisting|de-listing',
    'إيقاف|وقف|تعليق|إعادة|استئناف تعامل مع',
    'شطب|تشطب قيد| دعوى|قضية|ديون|ديونا|قروض|رهن|وسيط|وسطاء|أسهم-الخزينة',
  ],
};
const HALT_ACTIONS = compileVocabulary(HALT_PHRASES);
const SECURITIES = compileVocabulary({
  share: ['سهم|أسهم', 'share|shares|stock'],
  other: ['سندات|صكوك|حق-اكتتاب|حقوق-اكتتاب', 'bond|bonds|sukuk|subscription-right|subscription-rights'],
});
const VERBS = compileVocabulary({
  decision: ['قررت|تقرر|قرر|تم', 'decided|decides'],
  condition: [
    'النظر-في|لحين|وإلا|تجنبا|احتمال',
    'consider|considering|until|otherwise|pending|avoid|look-into',
  ],
});
const PAUSE_DURATIONS = compileVocabulary({ pause: ['10|عشر|عشرة دقائق', '10|ten minutes|minute|mins'] });
const CLAUSE_ENDS = compileVocabulary({
  end: [...REFERENCE_DATE_PHRASES, 'حتى|لحين|حيث', 'until|till|pending'],
});

export function readHaltFacts({ title, body, sentences, publicationDay }: ItemText): HaltFacts & DateCheck {
  const action = findHaltAction(title) ?? findHaltAction(body);
  const clauses = sentences
    .flatMap(findStatements)
    .filter((statement) => statement.action === action)
    .map(({ clause }) => truncateAtCue(clause, CLAUSE_ENDS));
  const [mention] = clauses.flatMap((clause) => findDates(clause, publicationDay));
  const isPause = action === 'suspension' && listCueValues(PAUSE_DURATIONS, sentences).length > 0;
  return {
    action: isPause ? 'price_limit_pause' : action,
    time: clauses.map(findTime).find(Boolean),
    ...checkDate(mention, publicationDay, POSSIBLE_DAYS),
  };
}

/** Returns the action that `sentences` announce. A resumption often recalls its suspension first. */
export function findHaltAction(sentences: readonly Sentence[]): HaltAction | undefined {
  const statements = sentences.flatMap(findStatements);
  return (statements.find(({ isDecision }) => isDecision) ?? statements[0])?.action;
}

function findStatements(sentence: Sentence): HaltStatement[] {
  const actions = HALT_ACTIONS.findLongest(sentence.tokens);
  if (actions.length === 0) return [];
  const verbs = VERBS.findLongest(sentence.tokens);
  return actions.flatMap((action, index) => {
    const verb = findCueBefore(verbs, action);
    if (action.value === 'other' || verb?.value === 'condition') return [];
    const clause = sliceSentence(sentence, action.end, actions[index + 1]?.start);
    if (listCueValues(SECURITIES, [truncateAtCue(clause, CLAUSE_ENDS)])[0] === 'other') return [];
    const isDecision = findCueBefore(verbs, action, MAX_VERB_GAP) !== undefined;
    return [{ action: action.value, isDecision, clause }];
  });
}
