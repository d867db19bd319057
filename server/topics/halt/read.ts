import type { HaltFacts, HaltReason } from '../../model/facts';
import { findFigure, getIsoValue, getNumber } from '../../text/figures';
import type { AnnotatedSentence } from '../../text/terms';
import type { Statement } from '../definition';
import { createFigureFinder, isTermOf, mentionsAny, type AnnotatedText, type Concept } from '../lexicon';
import { checkDate } from '../schedule';

type HaltAction = NonNullable<HaltFacts['action']>;

const ACTIONS: Partial<Record<string, HaltAction>> = {
  suspension: 'suspension',
  resumption: 'resumption',
  delisting: 'delisting',
  finalDelisting: 'delisting',
};
/** Most specific first: the exchange also writes to a company about its late statements. */
const REASONS: [Concept[], HaltReason][] = [
  [['priceLimit'], 'price_limit'],
  [['statements'], 'late_statements'],
  [['inquiry'], 'pending_reply'],
  [['tenderOffer'], 'tender_offer'],
  [['merger', 'split', 'decrease'], 'capital_change'],
  [['minutes', 'resolutions'], 'pending_disclosure'],
  [['regulator'], 'regulator_decision'],
];
const POSSIBLE_DAYS = { min: -30, max: 180 };
const SESSION_HOURS = { first: '08:00', last: '16:00' };

const findFigures = createFigureFinder({
  other: [
    'held|until|pending|closing|reason|inquiry|regarding|call ~8 [DATE|TIME]',
    '[DATE] starting session? DATE',
  ],
  date: [
    'suspension|resumption ~5 [DATE]',
    'suspension|resumption ~5 DATE starting session? [DATE]',
    'suspension|resumption|delisting|finalDelisting|removal ~22 starting|from opening? session? word? TIME? from? session? word? [DATE]',
  ],
  time: [
    'suspension|resumption ~3 [TIME]',
    'suspension|resumption ~22 starting|from opening? session? word? DATE? word? session? [TIME]',
    'suspension|resumption ~5 DATE word? session? [TIME]',
  ],
  durationMinutes: ['[NUMBER] minuteCount|minutes'],
});

export function readHalt({ title, body, sentences, publicationDay }: AnnotatedText): Statement<HaltFacts> {
  const [titleAction, bodyAction] = [findHaltAction(title), findHaltAction(body)];
  const action = titleAction ?? bodyAction;
  const figures = findFigures(sentences).filter(({ sentence, start, context }) => {
    const owner = sentence.terms.findLast((term) => term.start < start && ACTIONS[term.concept]);
    return context !== 'conditional' && (ACTIONS[owner?.concept ?? ''] ?? action) === action;
  });
  const time = getIsoValue(findFigure(figures, 'time'));
  const durationMinutes =
    action === 'suspension' ? getNumber(findFigure(figures, 'durationMinutes')) : undefined;
  const suspensionSentences = body.filter((sentence) => mentionsAny([sentence], 'suspension'));
  const reason = REASONS.find(([concepts]) => mentionsAny(suspensionSentences, ...concepts))?.[1];
  return {
    facts: {
      action,
      time: time && time >= SESSION_HOURS.first && time <= SESSION_HOURS.last ? time : undefined,
      ...checkDate(findFigure(figures, 'date'), publicationDay, POSSIBLE_DAYS),
      durationMinutes,
      // A pause lets the market read the filing that it comes with, whatever that is about.
      reason: action === 'suspension' && (!durationMinutes || reason === 'price_limit') ? reason : undefined,
    },
    figures,
    disputedFacts: [titleAction, bodyAction].sort().join() === 'resumption,suspension' ? ['action'] : [],
  };
}

/** Returns the action that `sentences` state of a share. A resumption often recalls its suspension first. */
export function findHaltAction(sentences: readonly AnnotatedSentence[]): HaltAction | undefined {
  const statements = sentences.flatMap(({ terms }) =>
    terms.flatMap((term, index) => {
      const action = ACTIONS[term.concept];
      if (!action || (term.context && term.context !== 'negated')) return [];
      const security = terms
        .slice(index + 1, index + 4)
        .find((next) => isTermOf(next, ['share', 'bond', 'rights', 'otherSecurity']));
      const isDecision = terms
        .slice(Math.max(0, index - 3), index)
        .some(({ concept }) => concept === 'decided');
      return !security || security.concept === 'share' ? { action, isDecision } : [];
    }),
  );
  return (statements.findLast(({ isDecision }) => isDecision) ?? statements[0])?.action;
}
