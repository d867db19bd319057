import { createPhraseMatcher } from '@egx/rules/phrases';
import { uniq } from 'es-toolkit';
import { findAmounts } from '../../text/amounts';
import { countSignificantDigits, findNumbers } from '../../text/numbers';
import { findPercentages } from '../../text/percentages';
import type { Sentence } from '../../text/sentences';

const MIN_SIGNIFICANT_DIGITS = 2;
/** Two roundings of one figure, such as 22.5 and 22.6 for 22.58, are this close. */
const RELATIVE_TOLERANCE = 0.005;

const COUNT_UNITS = createPhraseMatcher([
  ['مرة|مرات|x|times|سهم|سهما|shares|فدان|فدانا|feddans', 1],
  ['ألف|آلاف|k|thousand سهم|shares', 1e3],
  ['مليون|ملايين|m|mn|million سهم|shares', 1e6],
  ['مليوني سهم', 2e6],
]);

/** Finds share counts, areas and multiples, which tell one day's purchase or subscription from the next. */
function findCounts(sentence: Sentence): { value: number }[] {
  return COUNT_UNITS.findLongest(sentence.tokens).flatMap(({ start, value: scale }) => {
    // Arabic writes no number before one or two of a scale.
    const count = findNumbers(sentence).find(({ end }) => end === start)?.value ?? Number(scale > 1);
    return count > 0 ? { value: count * scale } : [];
  });
}

/** Returns the sums of money, the percentages and the counts of `sentences`. */
export function listFigures(sentences: Sentence[]): number[] {
  const mentions = sentences.flatMap((sentence) => [
    ...findAmounts(sentence),
    ...findPercentages(sentence),
    ...findCounts(sentence),
  ]);
  return uniq(mentions.map(({ value }) => value));
}

/** True when `rounded` is `exact` rounded or truncated to fewer digits. */
function isRoundingOf(rounded: number, exact: number): boolean {
  // Rounding to two digits changes a figure by at most a tenth. This skips the slow digit count for most pairs.
  if (Math.abs(exact - rounded) > Math.abs(rounded) / 10) return false;
  const digitCount = Math.max(countSignificantDigits(rounded), MIN_SIGNIFICANT_DIGITS);
  const lastDigitUnit = 10 ** (Math.floor(Math.log10(Math.abs(rounded))) - digitCount + 1);
  const excessUnits = Number(((Math.abs(exact) - Math.abs(rounded)) / lastDigitUnit).toFixed(6));
  return Math.sign(rounded) === Math.sign(exact) && excessUnits >= -0.5 && excessUnits < 1;
}

export function isEqualWithinRounding(first: number, second: number): boolean {
  return first === second || isRoundingOf(first, second) || isRoundingOf(second, first);
}

export function isNearlyEqual(first: number, second: number): boolean {
  const tolerance = RELATIVE_TOLERANCE * Math.max(Math.abs(first), Math.abs(second));
  return Math.abs(first - second) <= tolerance || isEqualWithinRounding(first, second);
}

/** Returns each figure that both lists have, at the lower of its two precisions. */
export function listSharedFigures(first: number[], second: number[]): number[] {
  return first.flatMap((figure) =>
    second
      .filter((other) => isNearlyEqual(figure, other))
      .map((other) => (countSignificantDigits(other) < countSignificantDigits(figure) ? other : figure)),
  );
}
