import { MATERIAL_TOPICS, STAGES } from '@egx/rules/events';
import { intersection } from 'es-toolkit';
import { compareFact, comparePeriods, hasOtherAction } from './compare-facts';
import { countSharedCompanies, hasSharedTopic, isWithinDays, type Fingerprint } from './fingerprint';
import { hasSameSubject, isSameMatter } from './matters';
import { hasOtherParty, hasSameFigure, hasSameName, hasSameTerms } from './stories';
import { isMatterTerm, isSpecificTerm, toConceptTerm } from './terms';
import { isAnswer } from './vetoes';
import { ANSWER_WINDOW_DAYS, EVENT_WINDOW_DAYS, STAGE_WINDOW_DAYS } from './windows';

/** A denial repeats this share of the claim that it answers. */
const MIN_CLAIM_SHARE = 0.8;
const MIN_CLAIM_TERM_COUNT = 2;

/** True when the wording of `later` continues the story of `earlier`. Typed terms are linked in `../matters`. */
export function isFollowedBy(earlier: Fingerprint, later: Fingerprint): boolean {
  if (earlier.publishedAtMs > later.publishedAtMs) return false;
  if (later.reading.stage === 'denial') return isDeniedBy(earlier, later);
  return isAnswer(later) ? isAmendedBy(earlier, later) : isNextStage(earlier, later);
}

export function isDeniedBy(report: Fingerprint, denial: Fingerprint): boolean {
  if (denial.reading.stage !== 'denial' || report.reading.stage === 'denial') return false;
  if (report.publishedAtMs > denial.publishedAtMs || !isWithinDays(report, denial, ANSWER_WINDOW_DAYS))
    return false;
  if (hasOtherParty(report, denial)) return false;

  const claim = denial.headlineTerms.length > 0 ? denial.headlineTerms : denial.terms;
  if (containsClaim(report.terms, claim)) return true;
  if (countSharedCompanies(report, denial) === 0 || !isSameKindOfClaim(report, claim)) return false;
  if (countSharedCompanies(report, denial) > 1 || hasSameName(report, denial)) return true;

  const isGeneralDenial = !claim.some(isSpecificTerm) && denial.reading.companyIds.length === 1;
  return isGeneralDenial
    ? isWithinDays(report, denial, EVENT_WINDOW_DAYS) && report.reading.stage !== 'completed'
    : intersection(claim, report.headlineTerms).some(isSpecificTerm);
}

/** A denial that names no kind of matter, such as a deal or a dividend, can only answer talks or a plan. */
function isSameKindOfClaim(report: Fingerprint, claim: string[]): boolean {
  const talksTerm = toConceptTerm('talks');
  const kinds = claim.filter((term) => isMatterTerm(term) && term !== talksTerm);
  if (kinds.length > 0) return intersection(kinds, report.headlineTerms).length > 0;
  return report.reading.stage === 'intended' && (claim.length === 0 || claim.includes(talksTerm));
}

function containsClaim(terms: string[], claim: string[]): boolean {
  const sharedTerms = intersection(claim, terms);
  return (
    sharedTerms.some(isSpecificTerm) &&
    sharedTerms.length >= Math.max(MIN_CLAIM_TERM_COUNT, MIN_CLAIM_SHARE * claim.length)
  );
}

function isAmendedBy(notice: Fingerprint, amendment: Fingerprint): boolean {
  if (hasSharedTopic(notice, amendment, MATERIAL_TOPICS)) return continuesMatter(notice, amendment);
  if (!isWithinDays(notice, amendment, ANSWER_WINDOW_DAYS) || hasOtherParty(notice, amendment)) return false;
  // The exchange repeats the title of the filing that it amends, which can be a single term.
  if (notice.isOfficial && amendment.isOfficial)
    return countSharedCompanies(notice, amendment) > 0 && hasSameTerms(notice, amendment, 1);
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
  const hasFiling = earlier.isOfficial || later.isOfficial;
  if (hasFiling && !hasSharedTopic(earlier, later, ['deal', 'ipo'])) return false;
  // The exchange's notices about different companies have the same wording.
  const hasSameParty =
    hasSameSubject(earlier, later) ||
    (earlier.reading.companyIds.length === 0 && hasSameName(earlier, later));
  if (earlier.isOfficial && later.isOfficial && !hasSameParty) return false;
  return (
    isWithinDays(earlier, later, STAGE_WINDOW_DAYS) &&
    isSameMatter(earlier, later) &&
    !hasOtherAction(earlier, later) &&
    compareFact(earlier, later, 'type') !== 'different' &&
    comparePeriods(earlier, later) !== 'different'
  );
}
