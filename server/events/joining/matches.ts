import { isMaterialTopic, MATERIAL_TOPICS } from '@egx/rules/events';
import { intersection, isSubset, union } from 'es-toolkit';
import { compareFact, compareMeasures, comparePeriods } from './compare-facts';
import { listSharedFigures } from './figures';
import {
  countSharedCompanies,
  hasSharedTopic,
  isSameDayCoverage,
  isWithinDays,
  type Fingerprint,
  type PairRule,
} from './fingerprint';
import { hasSameSubject, isSameMatter } from './matters';
import {
  hasDistinctHeadlines,
  hasOtherHeadlineFigures,
  hasOtherParty,
  hasSameFigure,
  hasSameLead,
  hasSameName,
  hasSamePartners,
  hasSameTerms,
  hasUnrelatedHeadlines,
  isDistinctive,
} from './stories';
import { TRANSLATION_WINDOW_DAYS, WORDING_WINDOW_DAYS } from './windows';

const MIN_TITLE_SIMILARITY = 0.8;
const MIN_BODY_SIMILARITY = 0.5;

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
  hasTransliteratedName,
  isSameDenial,
  isUncontradictedMatter,
];

function hasSameContent(first: Fingerprint, second: Fingerprint): boolean {
  return first.contentHash === second.contentHash;
}

function hasSameAmount(first: Fingerprint, second: Fingerprint): boolean {
  if (!hasSharedTopic(first, second, MATERIAL_TOPICS) || !compareMeasures(first, second).includes('equal'))
    return false;
  if (first.reading.topic !== 'deal') return hasSameSubject(first, second);
  // Either party can be the subject of a deal's headline, and many deals are for 51%.
  return countSharedCompanies(first, second) > 0 && !hasUnrelatedHeadlines(first, second);
}

function hasSamePeriodOrDate(first: Fingerprint, second: Fingerprint): boolean {
  if (!hasSameSubject(first, second)) return false;
  return comparePeriods(first, second) === 'equal' || compareFact(first, second, 'date') === 'equal';
}

function isSameRateDecision(first: Fingerprint, second: Fingerprint): boolean {
  return hasSharedTopic(first, second, ['rate']);
}

/** True when the items share a company, or neither names one. */
function hasSameScope(first: Fingerprint, second: Fingerprint): boolean {
  const companyCount = first.reading.companyIds.length + second.reading.companyIds.length;
  return companyCount === 0 || countSharedCompanies(first, second) > 0;
}

/** The Jaccard index of two lists of distinct tokens. */
function computeSimilarity(first: string[], second: string[]): number {
  return intersection(first, second).length / union(first, second).length;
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
  // Filings share so much boilerplate that their wording is no evidence.
  if (first.isOfficial && second.isOfficial) return false;
  if (first.reading.topic === 'routine' || second.reading.topic === 'routine') return false;
  if (!hasSameScope(first, second) || hasOtherParty(first, second)) return false;
  if (isOtherNewsThanResults(first, second) || isOtherNewsThanResults(second, first)) return false;
  return hasSameWording(removeBackground(first, second), removeBackground(second, first));
}

/** Results hold so many figures that a round one in a loan's or a project's headline equals one by chance. */
function isOtherNewsThanResults(item: Fingerprint, results: Fingerprint): boolean {
  if (item.isOfficial || item.reading.topic === 'results' || results.reading.topic !== 'results') return false;
  return !listSharedFigures(item.headlineFigures, results.figures).some(isDistinctive);
}

/** The lead of any story about a company may recall its latest results or dividend. */
function removeBackground(item: Fingerprint, other: Fingerprint): Fingerprint {
  const isBackground =
    !item.isOfficial && isMaterialTopic(other.reading.topic) && item.reading.topic !== other.reading.topic;
  return isBackground ? { ...item, terms: item.headlineTerms, figures: item.headlineFigures } : item;
}

function hasSameWording(first: Fingerprint, second: Fingerprint): boolean {
  if (hasSameFigure(first, second)) return true;
  if (!isWithinDays(first, second, WORDING_WINDOW_DAYS) || hasOtherHeadlineFigures(first, second))
    return false;
  // A publisher does not repeat itself: its second article about a project has something else to say.
  if (first.publisher === second.publisher)
    return hasSameTerms(first, second) && !hasDistinctHeadlines(first, second);
  return hasSameTerms(first, second) || hasSameLead(first, second) || hasSamePartners(first, second);
}

/** An Arabic and an English article about one company name the same partner or project. */
function hasTransliteratedName(first: Fingerprint, second: Fingerprint): boolean {
  return (
    first.lang !== second.lang &&
    (countSharedCompanies(first, second) > 0
      ? hasSharedTopic(first, second, ['company', 'deal', 'ipo'])
      : hasSameScope(first, second) && hasSharedTopic(first, second, ['ipo'])) &&
    isWithinDays(first, second, TRANSLATION_WINDOW_DAYS) &&
    intersection(first.phoneticKeys ?? [], second.phoneticKeys ?? []).length > 0 &&
    !hasOtherHeadlineFigures(first, second)
  );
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
  if (topic === 'ipo' && !first.isOfficial && !second.isOfficial && !(first.step && second.step)) return false;
  if (topic === 'deal' && countSharedCompanies(first, second) < 2 && hasOtherTarget(first, second)) return false;
  return isSameMatter(first, second) || isSameDayDeal(first, second);
}

function hasOtherTarget(first: Fingerprint, second: Fingerprint): boolean {
  return !first.isOfficial && !second.isOfficial && hasDistinctHeadlines(first, second) && !hasSameName(first, second);
}

/** One day's reports of a deal may each describe the counterparty in other words. */
function isSameDayDeal(first: Fingerprint, second: Fingerprint): boolean {
  return (
    hasSharedTopic(first, second, ['deal']) &&
    isSameDayCoverage(first, second) &&
    first.publisher !== second.publisher &&
    countSharedCompanies(first, second) > 0 &&
    !hasUnrelatedHeadlines(first, second)
  );
}
