import type { IsoDate } from '@egx/rules/market-time';
import type { Verdict } from '@egx/rules/message-check';
import { orderBy, partition } from 'es-toolkit';
import { findTerm, hasCounterparty, type Claim } from './claims';
import { compareDates } from './compare-dates';
import { compareFigures, isFigure } from './compare-figures';
import { compareResults } from './compare-results';
import { compareState } from './compare-state';
import { compareSubject, concernsSubject } from './compare-subject';
import { compareWords, matchWords, type WordMatch } from './compare-words';
import type { Difference } from './difference';
import { isRecent, type Evidence } from './evidence';

export interface Finding {
  claim: Claim;
  verdict: Exclude<Verdict, 'unclear'>;
  /** For `nothing_found`, the latest evidence on the subject, if there is any. */
  evidence?: Evidence;
  differences: Difference[];
}

interface Comparison {
  evidence: Evidence;
  differences: Difference[];
}

const MAX_COMPARISON_COUNT = 40;
/** News without a subject is identified by at least this many words and figures. */
const MIN_SHARED_WORD_COUNT = 2;

/** Decides one claim. It is `official` only when a filing confirms every part of it. Pure. */
export function judgeClaim(claim: Claim, companyEvidence: Evidence[], today: IsoDate): Finding {
  const { subject } = claim;
  const relevantEvidence = companyEvidence.filter(
    (evidence) => !subject || concernsSubject(evidence, subject),
  );
  const newestFirst = orderBy(relevantEvidence, ['updatedAt'], ['desc']);
  const [recentEvidence, olderEvidence] = partition(
    newestFirst,
    (evidence) => isRecent(evidence, today) && !isSuperseded(claim, evidence, newestFirst),
  );
  // Filings come first, so that the limit drops only press reports.
  const comparisons = partition(recentEvidence, ({ standing }) => standing !== 'reported')
    .flat()
    .slice(0, MAX_COMPARISON_COUNT)
    .flatMap((evidence) => listBases(claim, evidence))
    .flatMap((evidence) => compareClaim(claim, evidence, today) ?? []);
  const selectByStanding = (standing: Evidence['standing']): Comparison[] =>
    comparisons.filter(({ evidence }) => evidence.standing === standing);
  const filings = selectByStanding('official');
  const reports = selectByStanding('reported');
  const [denial] = selectByStanding('denied');

  const confirmation = filings.find(isConfirmed);
  const isDenialLatest =
    denial && filings.every(({ evidence }) => evidence.updatedAt <= denial.evidence.updatedAt);
  const isConfirmationDenied =
    isDenialLatest && confirmation?.evidence.eventIds.some((id) => denial.evidence.eventIds.includes(id));
  if (confirmation && !isConfirmationDenied) return { claim, verdict: 'official', ...confirmation };
  if (denial && isDenialLatest)
    return { claim, verdict: 'denied', evidence: denial.evidence, differences: [] };

  const contradiction = filings.find(isContradicted);
  if (contradiction) return { claim, verdict: 'differs', ...contradiction };
  const closest =
    reports.find(isConfirmed) ??
    filings[0] ??
    reports.find((report) => !isContradicted(report)) ??
    reports[0];
  if (closest)
    return { claim, verdict: closest.evidence.standing === 'official' ? 'differs' : 'reported', ...closest };
  return { claim, verdict: 'nothing_found', evidence: subject && olderEvidence[0], differences: [] };
}

/** An earlier halt says nothing of trading now, and an earlier period is meant only if the claim identifies it. */
function isSuperseded(
  claim: Claim,
  { topic, standing, terms, updatedAt }: Evidence,
  others: Evidence[],
): boolean {
  const filings = others.filter((other) => other.topic === topic && other.standing === 'official');
  if (topic === 'halt') return filings.some((other) => other.updatedAt > updatedAt);
  const periodEnd = terms.period?.end;
  if (standing !== 'official' || !periodEnd || findTerm(claim, 'period', 'AMOUNT')) return false;
  return filings.some(
    (other) => other.terms.netProfit !== undefined && (other.terms.period?.end ?? '') > periodEnd,
  );
}

/** A claim means the consolidated results, unless it names the standalone ones or may quote their profit. */
function listBases(claim: Claim, evidence: Evidence): Evidence[] {
  const { standalone } = evidence.terms;
  if (!standalone) return [evidence];
  const standaloneEvidence = { ...evidence, terms: standalone };
  if (findTerm(claim, 'standalone')) return [standaloneEvidence];
  return findTerm(claim, 'AMOUNT') ? [evidence, standaloneEvidence] : [evidence];
}

/** Returns undefined when `evidence` is another story. */
function compareClaim(claim: Claim, evidence: Evidence, today: IsoDate): Comparison | undefined {
  const words = matchWords(claim, evidence);
  if (!claim.subject && words.found.length === 0) return undefined;
  const figureDifferences = compareFigures(claim, evidence);
  const sharedFigureCount = claim.terms.filter(isFigure).length - figureDifferences.length;
  if (!isSameStory(claim, evidence, words, sharedFigureCount)) return undefined;
  const differences = [
    ...compareState(claim, evidence, today),
    ...(evidence.topic === 'results' ? compareResults(claim, evidence.terms) : []),
    ...figureDifferences,
    ...compareDates(claim, evidence, today),
    ...compareWords(claim, evidence, words),
    ...compareSubject(claim, evidence),
  ];
  // The figures of another period neither confirm nor contradict a claim.
  const periodDifference = differences.find(({ kind, published }) => kind === 'period' && published);
  return { evidence, differences: periodDifference ? [periodDifference] : differences };
}

function isSameStory(
  { subject }: Claim,
  evidence: Evidence,
  { found, missing }: WordMatch,
  sharedFigureCount: number,
): boolean {
  const sharedCount = found.length + sharedFigureCount;
  if (!subject) return sharedCount >= Math.max(MIN_SHARED_WORD_COUNT, missing.length);
  return (
    evidence.standing !== 'reported' || !hasCounterparty(subject) || sharedCount > 0 || missing.length === 0
  );
}

function isConfirmed({ differences }: Comparison): boolean {
  return differences.length === 0;
}

function isContradicted({ differences }: Comparison): boolean {
  return differences.some(({ kind, published }) => kind !== 'period' && published);
}
