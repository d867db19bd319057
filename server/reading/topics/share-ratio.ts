import { compileVocabulary } from '@egx/rules/phrases';
import { findAmounts } from '../text/amounts';
import { findCueAfter, findCueBefore } from '../text/cues';
import { parseYear } from '../text/dates';
import { findNumbers, type NumberMention } from '../text/numbers';
import type { Sentence } from '../text/sentences';

/** The most tokens between the new shares and "for each", as in "سهم مجاني تقريبًا لكل". */
const MAX_RATIO_GAP = 2;
const MAX_SPLIT_COUNT = 1000;

const SHARE_WORDS = compileVocabulary(
  {
    singular: ['سهم|سهما', 'bonus|free|new|original|existing|old|held| share|stock'],
    dual: ['سهمين|سهمان'],
    plural: ['أسهم', 'bonus|free|new|original|existing|old|held| shares|stocks'],
  },
  { matchSuffixes: false },
);
const IMPLIED_COUNTS = { singular: 1, dual: 2, plural: NaN };
const FOR_EACH = compileVocabulary({
  forEach: ['لكل|مقابل-كل|عن-كل', 'per|for|for-each|for-every|per-each'],
});
const INTO = compileVocabulary({ into: ['إلى', 'into'] });

/** Returns new shares per share held: 0.25 for "سهم مجاني لكل 4 أسهم" or "1-for-4". */
export function findShareRatio(sentences: readonly Sentence[]): number | undefined {
  return sentences.flatMap(listRatios).find((ratio) => Number.isFinite(ratio) && ratio > 0);
}

/** Returns 5 for "each share into 5 shares". */
export function findSplitCount(sentences: readonly Sentence[]): number | undefined {
  return sentences
    .flatMap((sentence) => {
      const cues = INTO.findLongest(sentence.tokens);
      return findShareCounts(sentence).filter((count) => findCueBefore(cues, count, 0));
    })
    .find(({ value }) => value > 1 && value <= MAX_SPLIT_COUNT)?.value;
}

function listRatios(sentence: Sentence): number[] {
  const counts = findShareCounts(sentence);
  const numbers = findNumbers(sentence);
  const amounts = findAmounts(sentence);
  return FOR_EACH.findLongest(sentence.tokens).flatMap((cue) => {
    if (findCueBefore(amounts, cue, 0) ?? sentence.separators[cue.start]?.includes('%')) return [];
    const issued = findCueBefore(counts, cue, MAX_RATIO_GAP) ?? findCueBefore(numbers, cue, 0);
    const held = findCueAfter(counts, cue, 1) ?? findCueAfter(numbers, cue, 0);
    const isYear = [issued, held].some((count) => count && parseYear(sentence.tokens[count.start]));
    return issued && held && !isYear ? [issued.value / held.value] : [];
  });
}

function findShareCounts(sentence: Sentence): NumberMention[] {
  const numbers = findNumbers(sentence);
  return SHARE_WORDS.findLongest(sentence.tokens).map((word) => {
    const number = findCueBefore(numbers, word, 0);
    // "سهم ونصف" and "1/3 سهم" are not read, rather than read as 1 and 3.
    const isFraction =
      /^و(نصف|ربع|ثلث)$/.test(sentence.tokens[word.end] ?? '') ||
      (number && sentence.separators[number.start] === '/');
    const value = isFraction ? NaN : (number?.value ?? IMPLIED_COUNTS[word.value]);
    return { start: (number ?? word).start, end: word.end, value };
  });
}
