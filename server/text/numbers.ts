import { createPhraseMatcher, type PhraseMatch } from '@egx/rules/phrases';
import { sumBy } from 'es-toolkit';
import type { Sentence, Span } from './sentences';

export interface NumberMention extends Span {
  value: number;
}

/** The whole part and the fraction, tried in order. A single dot is always a decimal point: `16.000` is sixteen. */
const NUMBER_FORMATS = [
  /^(\d+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}|\d{4,}))?$/,
  // Filings mix the two separators: 3.120,000,000 and 243.753.256.8.
  /^([1-9]\d{0,2}(?:[.,]\d{3}){2,})(?:[.,](\d)|\.(\d\d))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+|\d+),(\d+)$/,
];
const MAX_NUMBER_LENGTH = 48;
const MAX_ROUNDING_ERROR = 0.005;
const NEGLIGIBLE_ERROR = 1e-5;
/** The end of the text before the digits of "EGP .75". */
const BARE_DECIMAL_POINT = /[ :$(]\.$/;
/** What may stand between two words of one number. */
const WORD_LINK = /^(|و|and|and a)$/;
/** Hundreds, units, ten or tens, and a fraction, in the order of either language. `+` is a conjunction. */
const WORD_ORDER = /^(h\+)?(ux|u\+t|tu|[uxt])(\+f)?$/;

const NUMBER_WORDS = createPhraseMatcher(
  [
    ['أرباع|أثلاث|أخماس|أعشار|ثلثي|ثلثا|thirds|fifths|tenths', NaN],
    ['ربع', 0.25],
    ['ثلث', 1 / 3],
    ['نصف|half|half-a', 0.5],
    ['واحد|واحدا|أحد|one', 1],
    ['اثنين|اثنان|اثني|اثنا|two', 2],
    ['ثلاثة|ثلاث|three', 3],
    ['أربعة|أربع|four', 4],
    ['خمسة|خمس|five', 5],
    ['ستة|ست|six', 6],
    ['سبعة|سبع|seven', 7],
    ['ثمانية|ثماني|eight', 8],
    ['تسعة|تسع|nine', 9],
    ['عشرة|عشر|ten', 10],
    ['twelve', 12],
    ['fifteen', 15],
    ['عشرين|عشرون|twenty', 20],
    ['ثلاثين|ثلاثون|thirty', 30],
    ['أربعين|أربعون|forty', 40],
    ['خمسين|خمسون|fifty', 50],
    ['ستين|ستون|sixty', 60],
    ['سبعين|سبعون|seventy', 70],
    ['ثمانين|ثمانون|eighty', 80],
    ['تسعين|تسعون|ninety', 90],
    ['مائة|مئة|hundred', 100],
    ['مائتين|مائتان|مائتي|مائتا|مئتي|مئتا', 200],
    ['ثلاثمائة', 300],
    ['أربعمائة', 400],
    ['خمسمائة', 500],
    ['ستمائة', 600],
    ['سبعمائة', 700],
    ['ثمانمائة', 800],
    ['تسعمائة', 900],
  ],
  { matchSuffixes: false },
);

/** Parses a token of digits and separators. Returns undefined for a word or a malformed number. */
export function parseNumber(token: string | undefined): number | undefined {
  if (token === undefined || token.length > MAX_NUMBER_LENGTH) return undefined;
  const [, whole, ...fractions] = NUMBER_FORMATS.find((format) => format.test(token))?.exec(token) ?? [];
  return whole === undefined ? undefined : Number(`${whole.replace(/[.,]/g, '')}.${fractions.join('')}`);
}

/**
 * Finds numbers in digits or in words. A malformed number, each bound of a range (6-7) and words that are
 * not a plain sum (ثلاثة أرباع) have the value NaN, so that no caller reads a part of them.
 */
export function findNumbers(sentence: Sentence): NumberMention[] {
  const { tokens } = sentence;
  const numbers = findWordNumbers(tokens);
  for (const [start, token] of tokens.entries()) {
    if (!/^\d/.test(token)) continue;
    const isBound = startsRange(sentence, start) || startsRange(sentence, start - 1);
    const hasBarePoint = BARE_DECIMAL_POINT.test(sentence.separators[start] ?? '') && !token.includes('.');
    const digits = hasBarePoint ? `0.${token}` : token;
    numbers.push({ start, end: start + 1, value: isBound ? NaN : (parseNumber(digits) ?? NaN) });
  }
  return numbers.sort((first, second) => first.start - second.start);
}

function findWordNumbers(tokens: string[]): NumberMention[] {
  const runs: (Span & { words: PhraseMatch<number>[] })[] = [];
  for (const word of NUMBER_WORDS.findLongest(tokens)) {
    const run = runs.at(-1);
    if (run && /^و?$/.test(word.prefix) && WORD_LINK.test(tokens.slice(run.end, word.start).join(' '))) {
      run.words.push(word);
      run.end = word.end;
    } else {
      runs.push({ start: word.start, end: word.end, words: [word] });
    }
  }
  return runs.map(({ start, end, words }) => {
    // واحد may count the noun before it: "جنيه واحد وخمسون قرشًا" is not 51 piastres.
    const isSum = words.length === 1 || (!tokens[start]?.startsWith('واحد') && isInWordOrder(words));
    return { start, end, value: isSum ? sumBy(words, ({ value }) => value) : NaN };
  });
}

function isInWordOrder(words: PhraseMatch<number>[]): boolean {
  const codes = words.map(({ value, start, prefix }, index) => {
    const hasConjunction = index > 0 && (prefix !== '' || words[index - 1]?.end !== start);
    const rank = [value < 1, value < 10, value < 20, value < 100, value >= 100].indexOf(true);
    return `${hasConjunction ? '+' : ''}${'fuxth'[rank] ?? '?'}`;
  });
  return WORD_ORDER.test(codes.join(''));
}

function startsRange({ tokens, separators }: Sentence, index: number): boolean {
  return (
    /^[-–]$/.test(separators[index + 1] ?? '') &&
    [index, index + 1].every((bound) => /^\d/.test(tokens[bound] ?? ''))
  );
}

/** Removes floating-point error, ours or the source's: 1.8999999998 becomes 1.9. */
export function roundFigure(value: number): number {
  return Number(Number(value.toPrecision(15)).toFixed(8));
}

export function countSignificantDigits(value: number): number {
  const [mantissa = ''] = Math.abs(value).toExponential(11).split('e');
  return String(Number(mantissa)).replace('.', '').length;
}

/** True when two figures differ only by a rounding, or by too little to show in any text. */
export function isSameFigure(first: number, second: number): boolean {
  const difference = Math.abs(first / second - 1);
  const digitCount = Math.min(countSignificantDigits(first), countSignificantDigits(second));
  return difference <= Math.min(MAX_ROUNDING_ERROR, Math.max(10 ** (1 - digitCount), NEGLIGIBLE_ERROR));
}
