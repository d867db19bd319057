import { MATERIAL_TOPICS, STAGES } from '@egx/rules/events';
import { intersection } from 'es-toolkit';
import { compareFact, comparePeriods, getFact, hasOtherAction } from './compare-facts';
import { countSharedCompanies, hasSharedTopic, isWithinDays, type Fingerprint } from './fingerprint';
import { isSameMatter } from './matters';
import { hasOtherParty, hasSameFigure, hasSameQuotedName, hasSameTerms } from './stories';
import { isMatterTerm, isSpecificTerm } from './terms';
import { isAnswer } from './vetoes';
import { ANSWER_WINDOW_DAYS, EVENT_WINDOW_DAYS, STAGE_WINDOW_DAYS } from './windows';

/** A denial repeats this share of the claim that it answers. */
const MIN_CLAIM_SHARE = 0.75;
const MIN_CLAIM_TERM_COUNT = 2;

/** True when `later` continues the matter of `earlier`, so that they belong in one thread. */
export function isFollowedBy(earlier: Fingerprint, later: Fingerprint): boolean {
  if (isResumedBy(earlier, later)) return true;
  if (earlier.publishedAtMs > later.publishedAtMs) return false;
  if (later.reading.stage === 'denial') return isDeniedBy(earlier, later);
  return isAnswer(later) ? isAmendedBy(earlier, later) : isNextStage(earlier, later);
}

export function isDeniedBy(report: Fingerprint, denial: Fingerprint): boolean {
  if (denial.reading.stage !== 'denial' || report.reading.stage === 'denial') return false;
  if (report.publishedAtMs > denial.publishedAtMs || !isWithinDays(report, denial, ANSWER_WINDOW_DAYS))
    return false;
  if (hasOtherParty(report, denial)) return false;

  // A filing's title rarely says what it denies.
  const claim = denial.isOfficial || denial.titleTerms.length === 0 ? denial.terms : denial.titleTerms;
  if (containsClaim(report.terms, claim) || containsClaim(claim, report.titleTerms)) return true;
  if (countSharedCompanies(report, denial) === 0) return false;

  const isRecent = isWithinDays(report, denial, EVENT_WINDOW_DAYS);
  if (claim.length === 0) return isRecent && report.reading.stage === 'intended';
  const sharedTerms = intersection(claim, report.titleTerms);
  if (!sharedTerms.some(isMatterTerm)) return false;
  if (countSharedCompanies(report, denial) > 1 || hasSameQuotedName(report, denial)) return true;
  const namesSubject = claim.some(isSpecificTerm) || denial.reading.companyIds.length > 1;
  return namesSubject ? sharedTerms.some(isSpecificTerm) : isRecent && report.reading.stage !== 'completed';
}

function containsClaim(terms: string[], claim: string[]): boolean {
  const sharedTerms = intersection(claim, terms);
  return (
    sharedTerms.some(isSpecificTerm) &&
    sharedTerms.length >= Math.max(MIN_CLAIM_TERM_COUNT, MIN_CLAIM_SHARE * claim.length)
  );
}

/** The exchange may publish a suspension after its resumption, so stated times come first. */
function isResumedBy(halt: Fingerprint, resumption: Fingerprint): boolean {
  if (getFact(halt, 'action') !== 'suspension' || getFact(resumption, 'action') !== 'resumption')
    return false;
  if (countSharedCompanies(halt, resumption) === 0) return false;
  const hasStatedTimes = halt.day === resumption.day && compareFact(halt, resumption, 'time') === 'different';
  return hasStatedTimes
    ? String(getFact(halt, 'time')) < String(getFact(resumption, 'time'))
    : halt.publishedAtMs <= resumption.publishedAtMs;
}

function isAmendedBy(notice: Fingerprint, amendment: Fingerprint): boolean {
  if (hasSharedTopic(notice, amendment, MATERIAL_TOPICS)) return continuesMatter(notice, amendment);
  if (!isWithinDays(notice, amendment, ANSWER_WINDOW_DAYS) || hasOtherParty(notice, amendment)) return false;
  return hasSameFigure(notice, amendment) || hasSameTerms(notice, amendment);
}

function isNextStage(earlier: Fingerprint, later: Fingerprint): boolean {
  const earlierStage = earlier.reading.stage;
  const hasAdvanced =
    earlierStage === 'postponed' || STAGES.indexOf(later.reading.stage) > STAGES.indexOf(earlierStage);
  // A deal or an IPO is identified by its parties, so any later news of it continues it.
  return (hasAdvanced || hasSharedTopic(earlier, later, ['deal', 'ipo'])) && continuesMatter(earlier, later);
}

function continuesMatter(earlier: Fingerprint, later: Fingerprint): boolean {
  return (
    isWithinDays(earlier, later, STAGE_WINDOW_DAYS) &&
    isSameMatter(earlier, later) &&
    !hasOtherAction(earlier, later) &&
    compareFact(earlier, later, 'type') !== 'different' &&
    comparePeriods(earlier, later) !== 'different'
  );
}
