import { isMaterialTopic, type Topic } from '@egx/rules/events';
import { intersection } from 'es-toolkit';
import { compareFact, compareMeasures, comparePeriods, getFact } from './compare-facts';
import {
  countSharedCompanies,
  hasSharedTopic,
  isWithinDays,
  type Fingerprint,
  type PairRule,
} from './fingerprint';
import { hasOtherHeadlineFigures, hasOtherParty, hasSameFigure, hasSameTerms } from './stories';
import { WORDING_WINDOW_DAYS } from './windows';

const MIN_TITLE_SIMILARITY = 0.8;
/** A company has one matter of each of these topics at a time, unlike deals or contracts. */
const SINGLE_MATTER_TOPICS: Topic[] = ['results', 'dividend', 'capital', 'halt', 'ipo', 'assembly'];

/** The ways to join, strongest first. Each assumes that no veto applies. */
export const MATCH_RULES: PairRule[] = [
  hasSameContent,
  hasSameAmounts,
  hasSamePeriodOrDate,
  isSameRateDecision,
  hasSimilarTitle,
  isSameSeries,
  isSameStory,
  isSameCompanyMatter,
];

function hasSameContent(first: Fingerprint, second: Fingerprint): boolean {
  return first.contentHash === second.contentHash;
}

function hasSameCompanyAndTopic(first: Fingerprint, second: Fingerprint): boolean {
  const { topic, companyIds } = first.reading;
  if (topic !== second.reading.topic || countSharedCompanies(first, second) === 0) return false;
  // Either party can be the subject of a deal's headline.
  return topic === 'deal' ? !hasOtherParty(first, second) : companyIds[0] === second.reading.companyIds[0];
}

function hasSameAmounts(first: Fingerprint, second: Fingerprint): boolean {
  return hasSameCompanyAndTopic(first, second) && compareMeasures(first, second).includes('equal');
}

function hasSamePeriodOrDate(first: Fingerprint, second: Fingerprint): boolean {
  if (!hasSameCompanyAndTopic(first, second)) return false;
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

function hasSimilarTitle(first: Fingerprint, second: Fingerprint): boolean {
  if (!hasSameScope(first, second) || !isWithinDays(first, second, WORDING_WINDOW_DAYS)) return false;
  // A long company name would make any two of its filings similar.
  const field = first.isOfficial && second.isOfficial ? 'subjectTokens' : 'titleTokens';
  const sharedCount = intersection(first[field], second[field]).length;
  return sharedCount / (first[field].length + second[field].length - sharedCount) >= MIN_TITLE_SIMILARITY;
}

function isSameSeries(first: Fingerprint, second: Fingerprint): boolean {
  return (
    first.series !== null && first.series.kind !== 'forecast' && first.series.name === second.series?.name
  );
}

function isSameStory(first: Fingerprint, second: Fingerprint): boolean {
  const items = [first, second];
  // Filings share so much boilerplate that their wording is no evidence.
  if (items.every((item) => item.isOfficial)) return false;
  if (items.some(({ reading }) => reading.topic === 'routine' || reading.topic === 'rate')) return false;
  if (!hasSameScope(first, second) || hasOtherParty(first, second)) return false;
  if (hasSameFigure(first, second)) return true;
  return (
    isWithinDays(first, second, WORDING_WINDOW_DAYS) &&
    hasSameTerms(first, second) &&
    !hasOtherHeadlineFigures(first, second)
  );
}

function isSameCompanyMatter(first: Fingerprint, second: Fingerprint): boolean {
  const { topic } = first.reading;
  if (!isMaterialTopic(topic) || !hasSameCompanyAndTopic(first, second)) return false;
  // Reports of one set of results quote different lines of it.
  if (topic !== 'results' && compareMeasures(first, second).includes('different')) return false;
  return (
    SINGLE_MATTER_TOPICS.includes(topic) ||
    countSharedCompanies(first, second) > 1 ||
    [first, second].every((item) => getFact(item, 'action') === 'tender_offer')
  );
}
