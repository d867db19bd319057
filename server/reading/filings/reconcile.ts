import { isWithdrawn } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import { isEqual, isPlainObject, maxBy, minBy, pickBy, toMerged, union } from 'es-toolkit';
import type { Action, DateCheck } from '../../model/reading';
import { countSignificantDigits, isSameFigure } from '../../text/numbers';
import { findTopicDefinition } from '../../topics/table';

type Version = (Action & DateCheck) | undefined;

/** Pairs of values of which the second says what the first does, and more. */
const REFINEMENTS = [
  ['increase', 'bonus'],
  ['acquisition', 'tender_offer'],
  ['acquisition', 'merger'],
  ['acquisition', 'stake_sale'],
  ['ordinary', 'both'],
  ['extraordinary', 'both'],
];
const SCALES = [1e3, 1e6];
/** A smaller figure may be a price, whose "1.500" and "1,500" differ by a thousand too. */
const MIN_SCALED_FIGURE = 1000;
/** Descriptive facts, for which the original is simply preferred. */
const DESCRIPTIVE_FACTS = [
  'reason',
  'step',
  'meeting',
  'couponNumber',
  'articles',
  'formerDates',
  'priorPeriod',
];

/**
 * Joins the readings of one action in a filing's original and in its translation, and returns the result for each.
 * A fact that one of them lacks, or gets wrong by its own arithmetic, comes from the other. Where they differ and
 * nothing settles it, each keeps its own value and the fact is disputed.
 */
export function reconcileAction(
  original: Version,
  translation: Version,
  publicationDay: IsoDate,
): (Action & DateCheck)[] {
  const versions = [original, translation];
  const lead = original ?? translation;
  if (!lead) return [];

  const names = union(Object.keys(original?.facts ?? {}), Object.keys(translation?.facts ?? {}));
  // A version that contradicts itself was pasted from another filing, so none of its facts outweighs the other's.
  const unlikelyNames = versions.map((version) =>
    version?.disputedFacts
      ? names
      : version && findTopicDefinition(version.topic)?.listUnlikelyFacts?.(version.facts, publicationDay),
  );
  const settledFacts = Object.fromEntries(
    names.flatMap((name) => {
      const [first, second] = versions.map((version) =>
        version?.disputedFacts?.includes(name) ? undefined : getFact(version, name),
      );
      const likelyValues = [first, second].filter((_, index) => !unlikelyNames[index]?.includes(name));
      const isChosen = likelyValues.length === 1 || DESCRIPTIVE_FACTS.includes(name);
      if (name === 'period' && isYearOnlyInTranslation(first, second)) return [[name, first]];
      const value =
        settleValue(first, second, lead.topic === 'results') ??
        settleSwappedDate(first, second, publicationDay) ??
        (isChosen ? likelyValues[0] : undefined);
      return value === undefined ? [] : [[name, value]];
    }),
  );
  const disputedFacts = names.filter((name) => !(name in settledFacts));
  // One language may read as an approval only because its word for the refusal is unknown.
  const stages = versions.flatMap((version) =>
    version && version.stage !== 'unstated' ? version.stage : [],
  );
  const stage =
    stages.find(isWithdrawn) ??
    stages.find((candidate) => candidate === 'intended') ??
    stages[0] ??
    'unstated';
  const hasImpossibleDate = versions.some(
    (version) => version?.hasImpossibleDate && names.every((name) => name in version.facts),
  );

  return versions.map((version) => {
    const facts = { ...lead.facts, ...version?.facts, ...settledFacts };
    const spans = pickBy(version?.spans ?? {}, (_, name) =>
      isEqual(getFact(version, name), getFact({ facts }, name)),
    );
    return {
      ...({ topic: lead.topic, stage, facts } as Action),
      ...(Object.keys(spans).length > 0 && { spans: spans as Action['spans'] }),
      ...(disputedFacts.length > 0 && { disputedFacts }),
      ...(hasImpossibleDate && { hasImpossibleDate }),
    };
  });
}

function getFact(action: { facts: object } | undefined, name: string): unknown {
  return (action?.facts as Record<string, unknown> | undefined)?.[name];
}

/** Returns the value that both support, or undefined when they contradict each other. */
function settleValue(original: unknown, translation: unknown, mayOmitScale: boolean): unknown {
  if (original === undefined || translation === undefined || original === translation)
    return original ?? translation;
  if (typeof original === 'number' && typeof translation === 'number')
    return settleNumber(original, translation, mayOmitScale);
  if (typeof original === 'string' && typeof translation === 'string') {
    // A translation calls an increase a rights issue also when the subscription is over.
    if ([original, translation].sort().join() === 'increase,rights') return original;
    return REFINEMENTS.find((pair) => pair.includes(original) && pair.includes(translation))?.[1];
  }
  if (Array.isArray(original) && Array.isArray(translation) && original.length === translation.length) {
    const values = original.map((value, index) => settleValue(value, translation[index], mayOmitScale));
    return values.includes(undefined) ? undefined : values;
  }
  if (!isPlainObject(original) || !isPlainObject(translation)) return undefined;
  const isSettled = Object.keys(original).every(
    (name) =>
      original[name] === undefined ||
      settleValue(original[name], translation[name], mayOmitScale) !== undefined,
  );
  return isSettled ? toMerged(translation, original) : undefined;
}

/** The exchange translates "الفترة المالية" as "the fiscal year", whatever the period's length. */
function isYearOnlyInTranslation(original: unknown, translation: unknown): boolean {
  if (!isPlainObject(original) || !isPlainObject(translation)) return false;
  return (
    original.end === translation.end && original.monthCount === undefined && translation.monthCount === 12
  );
}

function settleNumber(original: number, translation: number, mayOmitScale: boolean): number | undefined {
  if (isSameFigure(original, translation)) return maxBy([original, translation], countSignificantDigits);
  if (!mayOmitScale) return undefined;
  // The same digits in both, where one language left out "in thousands".
  const [smaller = 0, larger] = [original, translation].sort(
    (first, second) => Math.abs(first) - Math.abs(second),
  );
  const isRescaled =
    Math.abs(smaller) >= MIN_SCALED_FIGURE && SCALES.some((scale) => smaller * scale === larger);
  return isRescaled ? larger : undefined;
}

/** Either language may write the month first. The date that is meant is the one nearer to the filing. */
function settleSwappedDate(
  original: unknown,
  translation: unknown,
  publicationDay: IsoDate,
): IsoDate | undefined {
  if (typeof original !== 'string' || typeof translation !== 'string') return undefined;
  const isSwapped = original.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$1-$3-$2') === translation;
  return isSwapped
    ? minBy([original, translation], (date) => Math.abs(Date.parse(date) - Date.parse(publicationDay)))
    : undefined;
}
