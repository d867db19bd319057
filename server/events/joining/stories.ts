import { difference, intersection, intersectionBy, sumBy } from 'es-toolkit';
import { countSignificantDigits } from '../../text/numbers';
import { listSharedFigures } from './figures';
import { countSharedCompanies, type Fingerprint, type PairRule } from './fingerprint';
import { getTermWeight, isConceptTerm, isSpecificTerm } from './terms';

/** A figure with this many significant digits rarely recurs by chance. */
const DISTINCTIVE_DIGIT_COUNT = 3;
const MIN_SUM = 1_000_000;
/** The weight of shared terms that identifies one of a company's stories. */
const MIN_STORY_WEIGHT = 2;

export function getWeight(terms: string[]): number {
  return sumBy(terms, getTermWeight);
}

export function listHeadlineFigures(first: Fingerprint, second: Fingerprint): number[] {
  return [
    ...listSharedFigures(first.headlineFigures, second.figures),
    ...listSharedFigures(second.headlineFigures, first.figures),
  ];
}

function listSharedSums(first: Fingerprint, second: Fingerprint): number[] {
  return listSharedFigures(first.headlineFigures, second.headlineFigures).filter(isSum);
}

export function isSum(figure: number): boolean {
  return figure >= MIN_SUM;
}

export function isDistinctive(figure: number): boolean {
  return countSignificantDigits(figure) >= DISTINCTIVE_DIGIT_COUNT;
}

function mentionsName(item: Fingerprint, quoting: Fingerprint): boolean {
  return quoting.names.some((name) => name.every((term) => item.terms.includes(term)));
}

export function hasSameName(first: Fingerprint, second: Fingerprint): boolean {
  return mentionsName(first, second) || mentionsName(second, first);
}

/** True when each item names a listed company, or quotes a name, that the other does not. */
export function hasOtherParty(first: Fingerprint, second: Fingerprint): boolean {
  // Each outlet may name another party of one transaction.
  if (listSharedSums(first, second).some(isDistinctive) || countSharedCompanies(first, second) > 1)
    return false;
  const hasOwnCompany: PairRule = (item, other) =>
    difference(item.reading.companyIds, other.reading.companyIds).length > 0;
  const hasOwnName: PairRule = (item, other) =>
    item.lang === other.lang && item.names.length > 0 && !hasSameName(item, other);
  return (
    (hasOwnCompany(first, second) || hasOwnName(first, second)) &&
    (hasOwnCompany(second, first) || hasOwnName(second, first))
  );
}

/** True when each headline names something, and none of it is in the other item. */
export function hasUnrelatedHeadlines(first: Fingerprint, second: Fingerprint): boolean {
  const isUnrelated: PairRule = ({ headlineTerms }, other) =>
    getWeight(headlineTerms) > 0 && getWeight(intersection(headlineTerms, other.terms)) === 0;
  return first.lang === second.lang && isUnrelated(first, second) && isUnrelated(second, first);
}

/** True when each headline says at least as much of its own as it shares with the other item. */
export function hasDistinctHeadlines(first: Fingerprint, second: Fingerprint): boolean {
  const isDistinct: PairRule = ({ headlineTerms }, other) =>
    getWeight(difference(headlineTerms, other.terms)) >=
    Math.max(1, getWeight(intersection(headlineTerms, other.terms)));
  return first.lang === second.lang && isDistinct(first, second) && isDistinct(second, first);
}

/** True when both headlines state sums, or both state rates or prices, and none is in the other item. */
export function hasOtherHeadlineFigures(first: Fingerprint, second: Fingerprint): boolean {
  const isComparable = intersectionBy(first.headlineFigures, second.headlineFigures, isSum).length > 0;
  if (!isComparable) return false;
  // The lead of a daily purchase or flow recalls the figure of the day before.
  const isLaterReport =
    first.day !== second.day && !first.isOfficial && !second.isOfficial && first.lang === second.lang;
  return isLaterReport
    ? listSharedFigures(first.headlineFigures, second.headlineFigures).length === 0
    : listHeadlineFigures(first, second).length === 0;
}

/** A lead often recalls other news as background, so each headline must have something of the other item. */
function hasMutualHeadlines(first: Fingerprint, second: Fingerprint): boolean {
  return overlapsHeadline(first, second) && overlapsHeadline(second, first);
}

function overlapsHeadline(item: Fingerprint, other: Fingerprint): boolean {
  if (item.isOfficial && !other.isOfficial) return true;
  const sharedTerms = intersection(item.headlineTerms, other.terms);
  if (getWeight(sharedTerms) > 0 || listSharedFigures(item.headlineFigures, other.figures).length > 0)
    return true;
  // A headline with no name or figure of its own may share only the kind of matter.
  const isVague = item.names.length === 0 && item.headlineFigures.length === 0;
  return isVague && (sharedTerms.length > 0 || item.headlineTerms.length === 0);
}

/** A headline's figure is in the other item, with two signs that this is not chance. Works across languages. */
export function hasSameFigure(first: Fingerprint, second: Fingerprint): boolean {
  const figures = listHeadlineFigures(first, second);
  if (figures.length === 0 || !hasMutualHeadlines(first, second)) return false;
  const sharedTerms = intersection(first.headlineTerms, second.headlineTerms);
  const signs = [
    countSharedCompanies(first, second) > 0 || !sharedTerms.every(isSpecificTerm),
    getWeight(sharedTerms) > 0,
    getWeight(sharedTerms) > 1,
    figures.some(isDistinctive),
    listSharedSums(first, second).some((sum) => countSignificantDigits(sum) > 1 || first.day === second.day),
  ];
  return signs.filter(Boolean).length >= 2;
}

/** Most of what one headline says, and at least `minWeight`, is in the other item's headline or lead. */
export function hasSameTerms(first: Fingerprint, second: Fingerprint, minWeight = MIN_STORY_WEIGHT): boolean {
  const isCoveredBy: PairRule = (item, other) => {
    const terms = listComparableTerms(item, other);
    const sharedWeight = getWeight(intersection(terms, other.terms));
    return sharedWeight >= minWeight && sharedWeight * 2 > getWeight(terms);
  };
  return (isCoveredBy(first, second) || isCoveredBy(second, first)) && hasMutualHeadlines(first, second);
}

/** Returns the headline terms of `item` that `other` could share, given its language. */
export function listComparableTerms(item: Fingerprint, other: Fingerprint): string[] {
  return item.lang === other.lang ? item.headlineTerms : item.headlineTerms.filter(isConceptTerm);
}
