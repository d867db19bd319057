import { DAY_MS } from '@egx/rules/durations';
import { isMaterialTopic } from '@egx/rules/events';
import { intersection, sumBy } from 'es-toolkit';
import WEIGHTS from './evidence-weights.json' with { type: 'json' };
import { listSharedFigures } from './figures';
import { countSharedCompanies, hasSameScope, hasSharedTopic, type Fingerprint } from './fingerprint';
import {
  getWeight,
  hasDistinctHeadlines,
  hasOtherHeadlineFigures,
  hasOtherParty,
  hasSameName,
  hasUnrelatedHeadlines,
  isDistinctive,
  isSum,
  listComparableTerms,
  listHeadlineFigures,
} from './stories';

export type Evidence = Record<keyof typeof WEIGHTS, number>;

/** Returns the log-odds that two differently worded items tell one story. */
export function scoreStoryMatch(first: Fingerprint, second: Fingerprint): number {
  const evidence = collectEvidence(first, second);
  if (!evidence) return -Infinity;
  return sumBy(Object.keys(WEIGHTS) as (keyof Evidence)[], (name) => WEIGHTS[name] * evidence[name]);
}

/** Returns null for two items whose wording must not join them, however alike it is. */
export function collectEvidence(firstItem: Fingerprint, secondItem: Fingerprint): Evidence | null {
  // Filings share so much boilerplate that their wording is no evidence.
  if (firstItem.isOfficial && secondItem.isOfficial) return null;
  if (firstItem.reading.topic === 'routine' || secondItem.reading.topic === 'routine') return null;
  if (!hasSameScope(firstItem, secondItem)) return null;
  const first = removeBackground(firstItem, secondItem);
  const second = removeBackground(secondItem, firstItem);
  const figures = listHeadlineFigures(first, second);
  if (isOtherStory(first, second, figures)) return null;

  const coverages = [computeCoverage(first, second), computeCoverage(second, first)];
  return {
    intercept: 1,
    lowerCoverage: Math.min(...coverages),
    higherCoverage: Math.max(...coverages),
    logSharedTerms: Math.log1p(getWeight(intersection(first.terms, second.terms))),
    sharedFigure: Number(figures.length > 0),
    distinctiveFigure: Number(figures.some(isDistinctive)),
    figureInBothHeadlines: Number(hasFigureInBothHeadlines(first, second)),
    transliteratedName: Number(hasTransliteratedName(first, second)),
    sharedCompanies: Math.min(countSharedParties(first, second), 2),
    sameStep: Number(first.step !== undefined && first.step === second.step),
    bothDeals: Number(hasSharedTopic(first, second, ['deal'])),
    bothOfferings: Number(hasSharedTopic(first, second, ['ipo'])),
    samePublisher: Number(first.publisher === second.publisher),
    logDaysApart: Math.log1p(Math.abs(first.publishedAtMs - second.publishedAtMs) / DAY_MS),
  };
}

/** The lead of any story about a company may recall its latest results or dividend. */
function removeBackground(item: Fingerprint, other: Fingerprint): Fingerprint {
  const isBackground =
    !item.isOfficial && isMaterialTopic(other.reading.topic) && item.reading.topic !== other.reading.topic;
  return isBackground ? { ...item, terms: item.headlineTerms, figures: item.headlineFigures } : item;
}

/** The company of an offering is usually not listed yet, so only its quoted name identifies it. */
function countSharedParties(first: Fingerprint, second: Fingerprint): number {
  return (
    countSharedCompanies(first, second) ||
    Number(hasSharedTopic(first, second, ['ipo']) && hasSameName(first, second))
  );
}

function hasFigureInBothHeadlines(first: Fingerprint, second: Fingerprint): boolean {
  return listSharedFigures(first.headlineFigures, second.headlineFigures).length > 0;
}

function hasTransliteratedName(first: Fingerprint, second: Fingerprint): boolean {
  return (
    first.lang !== second.lang && intersection(first.phoneticKeys ?? [], second.phoneticKeys ?? []).length > 0
  );
}

function isOtherStory(first: Fingerprint, second: Fingerprint, sharedFigures: number[]): boolean {
  if (hasOtherHeadlineFigures(first, second) || hasOtherParty(first, second)) return true;
  // Results hold so many figures that a loan's or a project's round sum equals one of them by chance.
  if ((first.reading.topic === 'results') !== (second.reading.topic === 'results'))
    return !sharedFigures.some(isDistinctive);
  if (countSharedParties(first, second) > 1 || sharedFigures.some(isDistinctive)) return false;
  if (sharedFigures.some(isSum)) return first.day !== second.day && hasUnrelatedHeadlines(first, second);
  // A company can have two deals under way, and a publisher's second article has something else to say.
  const mayRecur = hasSharedTopic(first, second, ['deal']) && !hasSameName(first, second);
  if (mayRecur && first.lang !== second.lang) {
    const namesParty = [first, second].some(
      ({ lang, phoneticKeys }) => lang === 'en' && phoneticKeys?.length,
    );
    return namesParty && sharedFigures.length === 0 && !hasTransliteratedName(first, second);
  }
  return (mayRecur || first.publisher === second.publisher) && hasDistinctHeadlines(first, second);
}

/** The share of the headline of `item` that `other` repeats. A headline of few terms cannot reach 1. */
function computeCoverage(item: Fingerprint, other: Fingerprint): number {
  const terms = listComparableTerms(item, other);
  return getWeight(intersection(terms, other.terms)) / (getWeight(terms) + 1);
}
