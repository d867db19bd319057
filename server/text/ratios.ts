import { compileVocabulary } from '@egx/rules/phrases';
import { findCueAfter, findCueBefore } from './cues';
import { parseYear } from './dates';
import { findNumbers, type NumberMention } from './numbers';
import { getPunctuation, type Sentence } from './sentences';

/** The most tokens between the new shares and "for each", as in "سهم مجاني تقريبًا لكل". */
const MAX_RATIO_GAP = 2;
/** Past this factor, a number counts all new shares, or its comma is a decimal point: "سهم لكل 8,333 سهم". */
const MAX_RATIO = 1000;
const ADJECTIVES = 'bonus|free|new|original|existing|old|held|underlying|outstanding|';

const SHARE_WORDS = compileVocabulary(
  {
    singular: ['سهم|سهما', `${ADJECTIVES} share|stock`],
    dual: ['سهمين|سهمان'],
    plural: ['أسهم', `${ADJECTIVES} shares|stocks`],
  },
  { matchSuffixes: false },
);
const IMPLIED_COUNTS = { singular: 1, dual: 2, plural: NaN };
const TRAILING_FRACTIONS: Partial<Record<string, number>> = { ونصف: 1 / 2, وثلث: 1 / 3, وربع: 1 / 4 };
const FOR_EACH = compileVocabulary({
  forEach: ['لكل|مقابل-كل|عن-كل', 'per|for-each|for-every|per-each'],
  for: ['for'],
});

/** Finds new shares per share held: 0.25 for "سهم مجاني لكل 4 أسهم" or "1-for-4". */
export function findShareRatios(sentence: Sentence): NumberMention[] {
  const cues = FOR_EACH.findLongest(sentence.tokens);
  if (cues.length === 0) return [];
  const numbers = findNumbers(sentence);
  const counts = findShareCounts(sentence, numbers);
  return cues.flatMap((cue) => {
    const issued =
      findCueBefore(counts, cue, 0) ??
      findCueBefore(numbers, cue, 0) ??
      findCueBefore(counts, cue, cue.value === 'forEach' ? MAX_RATIO_GAP : 0);
    const held = findCueAfter(counts, cue, 1) ?? findCueAfter(numbers, cue, 0);
    if (!issued || !held || [issued, held].some(({ start }) => parseYear(sentence.tokens[start]))) return [];
    const value = issued.value / held.value;
    return value > 1 / MAX_RATIO && value < MAX_RATIO ? { start: issued.start, end: held.end, value } : [];
  });
}

function findShareCounts(sentence: Sentence, numbers: NumberMention[]): NumberMention[] {
  return SHARE_WORDS.findLongest(sentence.tokens).map((word) => {
    const number = findCueBefore(numbers, word, 0);
    const numerator =
      number && getPunctuation(sentence, number.start) === '/'
        ? findCueBefore(numbers, number, 0)
        : undefined;
    const count = number?.value ?? IMPLIED_COUNTS[word.value];
    const fraction = TRAILING_FRACTIONS[sentence.tokens[word.end] ?? ''] ?? 0;
    return {
      start: (numerator ?? number ?? word).start,
      end: word.end + Math.ceil(fraction),
      value: numerator ? numerator.value / count : count + fraction,
    };
  });
}
