import { isMaterialTopic, type Stage, type Topic } from '@egx/rules/events';
import { isEqual, xor } from 'es-toolkit';
import { compareFact, compareMeasures, comparePeriods, getFact, hasOtherAction } from './compare-facts';
import { isEqualWithinRounding } from './figures';
import { hasSharedTopic, isWithinDays, type Fingerprint, type PairRule } from './fingerprint';
import { hasOtherParty } from './stories';
import { toConceptTerm } from './terms';
import { EVENT_WINDOW_DAYS } from './windows';

const ANSWER_STAGES: Stage[] = ['denial', 'correction', 'postponed', 'cancelled'];
const COUNTERPARTY_TOPICS: Topic[] = ['deal', 'ipo', 'company'];
const DAILY_FILING_TOPICS: Topic[] = ['routine', 'debt', 'halt'];

const VETOES: PairRule[] = [
  isOutsideEventWindow,
  hasOtherMaterialTopic,
  hasOtherStage,
  hasOtherPeriod,
  hasOtherAction,
  hasOtherMeeting,
  hasOtherRateDecision,
  hasOtherSeries,
  isAnotherSession,
  hasOtherCounterparty,
];
/** These apply when both items are official. */
const FILING_VETOES: PairRule[] = [
  hasOtherAmount,
  hasOtherStatedTime,
  hasOtherNumbers,
  hasOtherInstrument,
  isAnotherDaysFiling,
];

/** True when two items are different events, however alike they read. */
export function isVetoed(first: Fingerprint, second: Fingerprint): boolean {
  if (VETOES.some((veto) => veto(first, second))) return true;
  return first.isOfficial && second.isOfficial && FILING_VETOES.some((veto) => veto(first, second));
}

/** True for a denial, correction, postponement or cancellation. */
export function isAnswer({ reading }: Fingerprint): boolean {
  return ANSWER_STAGES.includes(reading.stage);
}

function isOutsideEventWindow(first: Fingerprint, second: Fingerprint): boolean {
  return !isWithinDays(first, second, EVENT_WINDOW_DAYS);
}

function hasOtherMaterialTopic({ reading: first }: Fingerprint, { reading: second }: Fingerprint): boolean {
  return first.topic !== second.topic && isMaterialTopic(first.topic) && isMaterialTopic(second.topic);
}

function hasOtherStage(first: Fingerprint, second: Fingerprint): boolean {
  if (first.reading.stage === second.reading.stage) return false;
  if (isAnswer(first) || isAnswer(second)) return true;
  // Results and rate decisions happen once, whichever verb reports them.
  return [first, second].every(
    ({ reading }) => reading.stage !== 'unstated' && reading.topic !== 'results' && reading.topic !== 'rate',
  );
}

function hasOtherPeriod(first: Fingerprint, second: Fingerprint): boolean {
  return comparePeriods(first, second) === 'different';
}

function hasOtherMeeting(first: Fingerprint, second: Fingerprint): boolean {
  if (hasSharedTopic(first, second, ['routine'])) {
    // Minutes and resolutions have no typed facts.
    const term = toConceptTerm('extraordinary');
    return first.titleTerms.includes(term) !== second.titleTerms.includes(term);
  }
  const names = ['type', 'date'] as const;
  return (
    hasSharedTopic(first, second, ['assembly']) &&
    names.some((name) => compareFact(first, second, name) === 'different')
  );
}

function hasOtherRateDecision(first: Fingerprint, second: Fingerprint): boolean {
  return compareFact(first, second, 'decision') === 'different';
}

function hasOtherSeries({ series: first }: Fingerprint, { series: second }: Fingerprint): boolean {
  return first !== null && second !== null && !isEqual(first, second);
}

function isAnotherSession(first: Fingerprint, second: Fingerprint): boolean {
  return first.isSessionReport && second.isSessionReport && first.day !== second.day;
}

function hasOtherCounterparty(first: Fingerprint, second: Fingerprint): boolean {
  return (
    [first, second].every(({ reading }) => COUNTERPARTY_TOPICS.includes(reading.topic)) &&
    hasOtherParty(first, second)
  );
}

function hasOtherAmount(first: Fingerprint, second: Fingerprint): boolean {
  const isSameBasis = getFact(first, 'basis') === getFact(second, 'basis');
  return isSameBasis && compareMeasures(first, second).includes('different');
}

function hasOtherStatedTime(first: Fingerprint, second: Fingerprint): boolean {
  const names = ['date', 'time', 'cutOffDate', 'paymentDate'] as const;
  return names.some((name) => compareFact(first, second, name) === 'different');
}

/** Filings without typed facts differ by a number in the title (a coupon, a session) or by an amount. */
function hasOtherNumbers(first: Fingerprint, second: Fingerprint): boolean {
  if (first.lang !== second.lang || [first, second].some(({ reading }) => isMaterialTopic(reading.topic)))
    return false;
  const hasOwnNumber: PairRule = (item, other) =>
    item.titleTokens.some((token) => /^\d/.test(token) && !other.titleTokens.includes(token)) ||
    item.figures.some((figure) => !other.figures.some((value) => isEqualWithinRounding(figure, value)));
  return hasOwnNumber(first, second) && hasOwnNumber(second, first);
}

/** The titles of two tranches' notices can differ by one letter. */
function hasOtherInstrument(first: Fingerprint, second: Fingerprint): boolean {
  return (
    hasSharedTopic(first, second, ['debt']) &&
    first.lang === second.lang &&
    first.contentHash !== second.contentHash
  );
}

function isAnotherDaysFiling(first: Fingerprint, second: Fingerprint): boolean {
  if (first.day === second.day || compareFact(first, second, 'basis') === 'different') return false;
  if (hasSharedTopic(first, second, DAILY_FILING_TOPICS)) return true;
  return xor(first.titleTokens, second.titleTokens).length === 0;
}
