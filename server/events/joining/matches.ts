import { MATERIAL_TOPICS } from '@egx/rules/events';
import { intersection, isSubset } from 'es-toolkit';
import { compareFact, compareMeasures, comparePeriods } from './compare-facts';
import { scoreStoryMatch } from './evidence';
import {
  countSharedCompanies,
  hasSameScope,
  hasSharedTopic,
  isWithinDays,
  type Fingerprint,
  type PairRule,
} from './fingerprint';
import { hasSameSubject, isSameMatter } from './matters';
import { hasOtherHeadlineFigures, hasUnrelatedHeadlines } from './stories';
import { WORDING_WINDOW_DAYS } from './windows';

const MIN_TITLE_SIMILARITY = 0.8;
const MIN_BODY_SIMILARITY = 0.5;
/** The log-odds of 95%, which can merge two events. */
const MIN_CERTAIN_SCORE = 3;

/** The ways to join, strongest first. Each assumes that no veto applies. */
export const MATCH_RULES: PairRule[] = [
  hasSameContent,
  hasSameAmount,
  hasSamePeriodOrDate,
  isSameRateDecision,
  hasSimilarTitle,
  isSameSeries,
  isSameShareMove,
  isSameStory,
  isSameDenial,
  isUncontradictedMatter,
];

function hasSameContent(first: Fingerprint, second: Fingerprint): boolean {
  return first.contentHash === second.contentHash;
}

function hasSameAmount(first: Fingerprint, second: Fingerprint): boolean {
  if (!hasSharedTopic(first, second, MATERIAL_TOPICS) || !compareMeasures(first, second).includes('equal'))
    return false;
  // Every report of an offering repeats its stake.
  if (first.reading.topic === 'ipo' && !first.isOfficial && !second.isOfficial) return false;
  if (first.reading.topic !== 'deal') return hasSameSubject(first, second);
  // Either party can be the subject of a deal's headline, and many deals are for 51%.
  return countSharedCompanies(first, second) > 0 && !hasUnrelatedHeadlines(first, second);
}

function hasSamePeriodOrDate(first: Fingerprint, second: Fingerprint): boolean {
  if (!hasSameSubject(first, second)) return false;
  // A board often meets on the day of its assembly.
  if (!hasSharedTopic(first, second, MATERIAL_TOPICS) && first.reading.kind !== second.reading.kind)
    return false;
  return comparePeriods(first, second) === 'equal' || compareFact(first, second, 'date') === 'equal';
}

function isSameRateDecision(first: Fingerprint, second: Fingerprint): boolean {
  return hasSharedTopic(first, second, ['rate']);
}

/** The Jaccard index of two lists of distinct tokens. */
function computeSimilarity(first: string[], second: string[]): number {
  const sharedCount = first.filter((token) => second.includes(token)).length;
  return sharedCount / (first.length + second.length - sharedCount);
}

function hasSimilarTitle(first: Fingerprint, second: Fingerprint): boolean {
  if (!isWithinDays(first, second, WORDING_WINDOW_DAYS) || !hasSameScope(first, second)) return false;
  // Block trades, loans and contracts recur under one headline with another amount.
  if (hasSharedTopic(first, second, ['company', 'market', 'deal']) && hasOtherHeadlineFigures(first, second))
    return false;
  if (!first.isOfficial || !second.isOfficial)
    return computeSimilarity(first.titleTokens, second.titleTokens) >= MIN_TITLE_SIMILARITY;
  // A long company name would make any two of its filings similar.
  return (
    computeSimilarity(first.subjectTokens, second.subjectTokens) >= MIN_TITLE_SIMILARITY &&
    !hasOtherBody(first, second)
  );
}

/** Unrelated filings share titles such as "Release from the Company". */
function hasOtherBody({ terms: first }: Fingerprint, { terms: second }: Fingerprint): boolean {
  return (
    !isSubset(first, second) &&
    !isSubset(second, first) &&
    computeSimilarity(first, second) < MIN_BODY_SIMILARITY
  );
}

function isSameSeries(first: Fingerprint, second: Fingerprint): boolean {
  return [first, second].every(({ series }) => series?.kind === 'release' || series?.kind === 'wrap');
}

function isSameShareMove(first: Fingerprint, second: Fingerprint): boolean {
  return (
    [first, second].every((item) => item.isSessionReport && !item.isOfficial) &&
    hasSameSubject(first, second) &&
    !hasUnrelatedHeadlines(first, second)
  );
}

function isSameStory(first: Fingerprint, second: Fingerprint): boolean {
  return scoreStoryMatch(first, second) >= MIN_CERTAIN_SCORE;
}

function isSameDenial(first: Fingerprint, second: Fingerprint): boolean {
  return (
    [first, second].every(({ reading }) => reading.stage === 'denial') &&
    countSharedCompanies(first, second) > 0 &&
    isWithinDays(first, second, WORDING_WINDOW_DAYS) &&
    intersection(first.headlineTerms, second.headlineTerms).length > 0 &&
    !hasUnrelatedHeadlines(first, second)
  );
}

function isUncontradictedMatter(first: Fingerprint, second: Fingerprint): boolean {
  const { topic } = first.reading;
  // A filing can follow its report by days, but a share can be halted twice in a week.
  const hasFullWindow = (first.isOfficial || second.isOfficial) && topic !== 'halt';
  const isClose = hasFullWindow || isWithinDays(first, second, WORDING_WINDOW_DAYS);
  const hasNoOtherAmount = !compareMeasures(first, second).includes('different');
  // Reports of one set of results quote different lines of it, and analyses follow for days.
  if (!(topic === 'results' ? isClose || hasNoOtherAmount : isClose && hasNoOtherAmount)) return false;
  // An offering makes news daily for weeks, and a company can have two deals under way.
  const needsWording = (topic === 'ipo' || topic === 'deal') && !first.isOfficial && !second.isOfficial;
  return !needsWording && isSameMatter(first, second);
}
