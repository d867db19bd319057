import { foldText, tokenizeText } from '@egx/rules/folding';
import { roundFigure } from '../../text/numbers';

export interface SpelledAmount {
  /** Character offsets, brackets and closing formula included. */
  start: number;
  end: number;
  value: number;
  /** The Arabic word for the currency. */
  unit: string;
}

function mapSpellings<Value>(entries: [spellings: string, value: Value][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([spellings, value]) => tokenizeText(spellings).map((word) => [word, value] as const)),
  );
}

const STEMS = ['ثلاث', 'أربع', 'خمس', 'ست', 'سبع', 'ثمان', 'تسع'];
const NUMBERS = mapSpellings([
  ['ربع', 0.25],
  ['نصف', 0.5],
  ['واحد واحدا أحد إحدى', 1],
  ['اثنان اثنين اثنا اثني', 2],
  ['ثمانية ثماني', 8],
  ['عشر عشرة', 10],
  ['عشرون عشرين', 20],
  ['مائة مئة', 100],
  ['مائتان مائتين مائتا مائتي مئتان مئتين', 200],
  ...STEMS.flatMap((stem, index): [string, number][] => [
    [`${stem} ${stem}ة`, index + 3],
    [`${stem}ون ${stem}ين`, 10 * (index + 3)],
    [`${stem}مائة ${stem}مئة`, 100 * (index + 3)],
  ]),
]);
/** A scale or a unit without a number before it stands for `count` of itself. */
const SCALES = mapSpellings([
  ['ألف ألفا آلاف', { size: 1e3, count: 1 }],
  ['ألفان ألفين', { size: 1e3, count: 2 }],
  ['مليون مليونا ملايين', { size: 1e6, count: 1 }],
  ['مليونان مليونين مليوني', { size: 1e6, count: 2 }],
  ['مليار مليارا مليارات', { size: 1e9, count: 1 }],
  ['ملياران مليارين ملياري', { size: 1e9, count: 2 }],
]);
const UNITS = mapSpellings([
  ['جنيه', { unit: 'جنيه', size: 1, count: 1 }],
  ['جنيهان جنيهين', { unit: 'جنيه', size: 1, count: 2 }],
  ['جنيها جنيهات', { unit: 'جنيه', size: 1, count: NaN }],
  ['قرش قرشا قروش', { unit: 'جنيه', size: 0.01, count: NaN }],
  ['دولار', { unit: 'دولار', size: 1, count: 1 }],
  ['دولارا دولارات', { unit: 'دولار', size: 1, count: NaN }],
  ['سنت سنتا سنتات', { unit: 'دولار', size: 0.01, count: NaN }],
]);
const FILLERS = new Set(tokenizeText('و فقط لا غير لاغير مصري مصريا مصرية مصريان أمريكي أمريكيا'));
/** Both ends must be marked: a misread first or last word would otherwise leave a smaller, valid amount. */
const DELIMITED_WORDS_PATTERN =
  /(?:فقط )?[()][\p{L}\p{M} ]{4,150}[()](?: فقط)?(?: لا ?غير)?|\([\p{L}\p{M} ]{4,150}? قرشا\p{M}?|فقط [\p{L}\p{M} ]{4,150}? لا ?غير|(?<=(?:بواقع|قدره|بقيمة) )[\p{L}\p{M} ]{4,80}?(?= (?:للسهم|لكل|عن كل))/gu;

/** Finds Arabic sums of money in words, as in "(جنيه وتسعون قرشًا)". */
export function findSpelledAmounts(text: string): SpelledAmount[] {
  return [...text.matchAll(DELIMITED_WORDS_PATTERN)].flatMap(({ 0: words, index }) => {
    const amount = parseSpelledAmount(
      foldText(words).replace(/ (?:للسهم|لكل سهم|عن كل سهم)(?: الواحد)?/, ''),
    );
    return amount ? { ...amount, start: index, end: index + words.length } : [];
  });
}

/** Returns undefined unless every word is a part of one well-formed sum. */
function parseSpelledAmount(text: string): Pick<SpelledAmount, 'value' | 'unit'> | undefined {
  // واحد after the unit counts that unit, except in وأحد عشر, which folds to the same letters.
  const words = tokenizeText(text.replace(/(جنيه|دولار)(?: مصري)? واحد(?! عشر)/, '$1'))
    .filter((word) => !FILLERS.has(word))
    .map((word) => (NUMBERS.has(word) ? word : word.replace(/^و/, '')));
  // "(جنيه)" or "(مليون جنيه)" alone is what remains when OCR loses the digits.
  const hasCount =
    text.includes('واحد') ||
    words.some((word) => NUMBERS.has(word) || (SCALES.get(word) ?? UNITS.get(word))?.count === 2);
  if (!hasCount) return undefined;
  let [value, start, lastSize] = [0, 0, Infinity];
  for (const [index, word] of words.entries()) {
    const unit = UNITS.get(word);
    if (!unit) continue;
    if (unit.size >= lastSize) return undefined;
    value += unit.size * (index === start ? unit.count : parseNumberWords(words.slice(start, index)));
    [start, lastSize] = [index + 1, unit.size];
  }
  const fraction = parseNumberWords(words.slice(start));
  const unit = UNITS.get(words[start - 1] ?? '')?.unit;
  return unit && value > 0 && fraction < 1
    ? { value: roundFigure(value + fraction * lastSize), unit }
    : undefined;
}

/** Returns NaN for an unknown word or an impossible order. */
function parseNumberWords(words: readonly string[]): number {
  let [total, group, lastRank, lastSize] = [0, 0, 0, Infinity];
  for (const word of words) {
    const scale = SCALES.get(word);
    if (scale) {
      if (scale.size >= lastSize) return NaN;
      total += scale.size * (lastRank === 0 ? scale.count : group);
      [group, lastRank, lastSize] = [0, 0, scale.size];
      continue;
    }
    const number = NUMBERS.get(word) ?? NaN;
    // Arabic names the hundreds, the units, the tens and then a fraction.
    const rank = [number >= 100, number >= 1 && number < 10, number >= 10, true].indexOf(true) + 1;
    if (rank <= lastRank) return NaN;
    [group, lastRank] = [group + number, rank];
  }
  return total + group;
}
