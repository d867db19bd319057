import { isMaterialTopic, type Stage, type Topic } from '@egx/rules/events';
import { isEqual, isSubset, xor } from 'es-toolkit';
import { KEY_DATES } from '../../model/matter';
import { compareFact, compareMeasures, comparePeriods, getFact, hasOtherAction } from './compare-facts';
import {
  hasSharedTopic,
  isSameDayCoverage,
  isWithinDays,
  type Fingerprint,
  type PairRule,
} from './fingerprint';
import { hasOtherHeadlineFigures, hasOtherParty } from './stories';
import { toConceptTerm } from './terms';
import { EVENT_WINDOW_DAYS, WORDING_WINDOW_DAYS } from './windows';

export const ANSWER_STAGES: Stage[] = ['denial', 'correction', 'postponed', 'cancelled'];
/** Headlines say "plans" of any future payout, "announces" of any decision, "acquires" of an agreement. */
const STAGES_BY_PRESS_STAGE: Partial<Record<Stage, Stage[]>> = {
  intended: ['proposed', 'declared'],
  declared: ['proposed', 'approved'],
  completed: ['approved'],
};
const COUNTERPARTY_TOPICS: Topic[] = ['deal', 'ipo', 'company', 'market'];
const DAILY_FILING_TOPICS: Topic[] = ['routine', 'debt', 'halt'];

const VETOES: PairRule[] = [
  isOutsideEventWindow,
  hasOtherMaterialTopic,
  hasOtherIssuer,
  hasOtherTarget,
  hasOtherStage,
  hasOtherStep,
  isAnotherTransaction,
  isForecastAndOutcome,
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
  hasOtherDateChange,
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

export function isOutsideEventWindow(first: Fingerprint, second: Fingerprint): boolean {
  return !isWithinDays(first, second, EVENT_WINDOW_DAYS);
}

function hasOtherMaterialTopic({ reading: first }: Fingerprint, { reading: second }: Fingerprint): boolean {
  return first.topic !== second.topic && isMaterialTopic(first.topic) && isMaterialTopic(second.topic);
}

/** The target of one tender offer can be the bidder of the next. */
function hasOtherTarget(first: Fingerprint, second: Fingerprint): boolean {
  const [firstId, secondId] = [first, second].map(findFiledTargetId);
  return firstId !== undefined && secondId !== undefined && firstId !== secondId;
}

function findFiledTargetId({ isOfficial, reading }: Fingerprint): string | undefined {
  const hasTarget =
    reading.topic === 'deal' && reading.facts.action === 'tender_offer' && !reading.facts.hasUnknownTarget;
  return isOfficial && hasTarget ? reading.companyIds[0] : undefined;
}

function hasOtherStage(first: Fingerprint, second: Fingerprint): boolean {
  if (first.reading.stage === second.reading.stage) return false;
  if (isAnswer(first) || isAnswer(second)) return true;
  // Outlets choose different verbs for one step, and a matter rarely takes two steps in a day.
  if (isSameDayCoverage(first, second)) return false;
  if (isPressVariantOfStage(first, second) || isPressVariantOfStage(second, first)) return false;
  // Results and rate decisions happen once, whichever verb reports them.
  return [first, second].every(
    ({ reading }) => reading.stage !== 'unstated' && reading.topic !== 'results' && reading.topic !== 'rate',
  );
}

function hasOtherStep(first: Fingerprint, second: Fingerprint): boolean {
  if (!first.step || !second.step || first.step === second.step) return false;
  if (first.isOfficial && second.isOfficial) return false;
  // One day's reports of a decision may each credit another body with it.
  return hasSharedTopic(first, second, ['ipo']) || !isWithinDays(first, second, 1);
}

/** A holder's trades and an offering's daily coverage recur in the same words, with other figures. */
function isAnotherTransaction(first: Fingerprint, second: Fingerprint): boolean {
  if (first.isOfficial && second.isOfficial) return false;
  if (first.step === 'coverage' && second.step === 'coverage') return hasOtherHeadlineFigures(first, second);
  const comparisons = compareMeasures(first, second);
  return (
    hasSharedTopic(first, second, ['deal']) &&
    compareFact(first, second, 'currency') !== 'different' &&
    comparisons.includes('different') &&
    !comparisons.includes('equal') &&
    hasOtherHeadlineFigures(first, second)
  );
}

function isPressVariantOfStage(report: Fingerprint, other: Fingerprint): boolean {
  if (report.isOfficial || !STAGES_BY_PRESS_STAGE[report.reading.stage]?.includes(other.reading.stage))
    return false;
  return isWithinDays(report, other, WORDING_WINDOW_DAYS) && compareMeasures(report, other).includes('equal');
}

function isForecastAndOutcome(first: Fingerprint, second: Fingerprint): boolean {
  return (
    (first.isForecast || second.isForecast) &&
    [first, second].some(({ reading }) => reading.topic === 'results')
  );
}

/** A report of one company's results or dividend may also name its parent or a peer. */
function hasOtherIssuer(first: Fingerprint, second: Fingerprint): boolean {
  return (
    hasSharedTopic(first, second, ['results', 'dividend']) &&
    first.reading.companyIds[0] !== second.reading.companyIds[0]
  );
}

function hasOtherPeriod(first: Fingerprint, second: Fingerprint): boolean {
  return comparePeriods(first, second) === 'different';
}

function hasOtherMeeting(first: Fingerprint, second: Fingerprint): boolean {
  if (hasSharedTopic(first, second, ['routine'])) {
    // Minutes and resolutions have no typed facts.
    const term = toConceptTerm('extraordinary');
    return first.headlineTerms.includes(term) !== second.headlineTerms.includes(term);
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
  if (first.day === second.day) return false;
  // A share's move may follow its company's news by a day, but a market report has only its own session.
  return hasSharedTopic(first, second, ['market'])
    ? first.isSessionReport || second.isSessionReport
    : first.isSessionReport && second.isSessionReport;
}

function hasOtherCounterparty(first: Fingerprint, second: Fingerprint): boolean {
  return (
    [first, second].every(({ reading, series }) => !series && COUNTERPARTY_TOPICS.includes(reading.topic)) &&
    hasOtherParty(first, second)
  );
}

function hasOtherAmount(first: Fingerprint, second: Fingerprint): boolean {
  const isSameBasis = getFact(first, 'basis') === getFact(second, 'basis');
  return isSameBasis && compareMeasures(first, second).includes('different');
}

function hasOtherStatedTime(first: Fingerprint, second: Fingerprint): boolean {
  return [...KEY_DATES, 'time' as const].some((name) => compareFact(first, second, name) === 'different');
}

/** A filing that moves a date back must not join the one that first stated that date. */
function hasOtherDateChange(first: Fingerprint, second: Fingerprint): boolean {
  return (
    !isEqual(getFact(first, 'formerDates'), getFact(second, 'formerDates')) &&
    KEY_DATES.some((name) => compareFact(first, second, name) === 'equal')
  );
}

/** Filings without typed facts are told apart by their numbers: a session, a share count, an amount. */
function hasOtherNumbers(first: Fingerprint, second: Fingerprint): boolean {
  if (first.lang !== second.lang || [first, second].some(({ reading }) => isMaterialTopic(reading.topic)))
    return false;
  return (
    !isSubset(first.numberTokens, second.numberTokens) && !isSubset(second.numberTokens, first.numberTokens)
  );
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
