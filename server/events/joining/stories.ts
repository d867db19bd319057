import { difference, intersection } from 'es-toolkit';
import { countSignificantDigits, listSharedFigures } from './figures';
import { countSharedCompanies, type Fingerprint, type PairRule } from './fingerprint';
import { isSpecificTerm } from './terms';

/** A figure with this many significant digits rarely recurs by chance. */
const DISTINCTIVE_DIGIT_COUNT = 3;
const MIN_COMPANY_TERM_COUNT = 2;
const MIN_MARKET_TERM_COUNT = 3;
const MIN_TERM_SHARE = 0.5;

export function listSharedTerms(first: string[], second: string[]): string[] {
  return intersection(first, second).filter(isSpecificTerm);
}

function listHeadlineFigures(first: Fingerprint, second: Fingerprint): number[] {
  return [
    ...listSharedFigures(first.titleFigures, second.figures),
    ...listSharedFigures(second.titleFigures, first.figures),
  ];
}

function mentionsQuotedName(item: Fingerprint, quoting: Fingerprint): boolean {
  return quoting.quotedNames.some((name) => name.every((term) => item.terms.includes(term)));
}

export function hasSameQuotedName(first: Fingerprint, second: Fingerprint): boolean {
  return mentionsQuotedName(first, second) || mentionsQuotedName(second, first);
}

/** True when each item names a listed company, or quotes a name, that the other does not. */
export function hasOtherParty(first: Fingerprint, second: Fingerprint): boolean {
  const hasOwnCompany: PairRule = (item, other) =>
    difference(item.reading.companyIds, other.reading.companyIds).length > 0;
  const hasOwnName: PairRule = (item, other) =>
    item.lang === other.lang && item.quotedNames.length > 0 && !hasSameQuotedName(item, other);
  return (
    (hasOwnCompany(first, second) || hasOwnName(first, second)) &&
    (hasOwnCompany(second, first) || hasOwnName(second, first))
  );
}

/** True when both headlines state figures, and neither's are in the other item. */
export function hasOtherHeadlineFigures(first: Fingerprint, second: Fingerprint): boolean {
  const hasFigures = first.titleFigures.length > 0 && second.titleFigures.length > 0;
  return hasFigures && listHeadlineFigures(first, second).length === 0;
}

/** A headline's figure is in the other item, with enough context to rule out chance. Works across languages. */
export function hasSameFigure(first: Fingerprint, second: Fingerprint): boolean {
  const figures = listHeadlineFigures(first, second);
  if (figures.length === 0) return false;
  const isDistinctive = figures.some((figure) => countSignificantDigits(figure) >= DISTINCTIVE_DIGIT_COUNT);
  const contextCount =
    countSharedCompanies(first, second) + intersection(first.titleTerms, second.titleTerms).length;
  return contextCount >= (isDistinctive ? 1 : 2);
}

/** Most of what one headline says is in the other item's headline or lead. */
export function hasSameTerms(first: Fingerprint, second: Fingerprint): boolean {
  const minCount = countSharedCompanies(first, second) > 0 ? MIN_COMPANY_TERM_COUNT : MIN_MARKET_TERM_COUNT;
  function isCoveredBy(item: Fingerprint, other: Fingerprint): boolean {
    const sharedCount = listSharedTerms(item.titleTerms, other.terms).length;
    return (
      sharedCount >= minCount && sharedCount > MIN_TERM_SHARE * item.titleTerms.filter(isSpecificTerm).length
    );
  }
  return isCoveredBy(first, second) || isCoveredBy(second, first);
}
