import { compileVocabulary } from '@egx/rules/phrases';
import { findAmounts } from '../../text/amounts';
import { findCueAfter, findCueBefore, listCueValues } from '../../text/cues';
import { parseYear } from '../../text/dates';
import { findNumbers, type NumberMention } from '../../text/numbers';
import { getPunctuation, sliceSentence, type Sentence } from '../../text/sentences';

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
/** These tell the ratio 1:10 from the time of day. */
const RATIO_CUES = compileVocabulary({ ratio: ['بنسبة|بواقع|بمعامل|السهم', 'ratio|split'] });
const INTO = compileVocabulary({ into: ['إلى', 'into'] });

/** Returns new shares per share held: 0.25 for "سهم مجاني لكل 4 أسهم" or "1-for-4". */
export function findShareRatio(sentences: readonly Sentence[]): number | undefined {
  return sentences.flatMap(listRatios).find((ratio) => Number.isFinite(ratio) && ratio > 0);
}

/** Returns 5 for "each share into 5 shares", and for both "5:1" and "1:5", since a split only adds shares. */
export function findSplitCount(sentences: readonly Sentence[]): number | undefined {
  return sentences
    .flatMap((sentence) => {
      const cues = INTO.findLongest(sentence.tokens);
      const counts = findShareCounts(sentence).filter((count) => findCueBefore(cues, count, 0));
      return [...counts.map(({ value }) => value), ...listRatiosToOne(sentence)];
    })
    .find((count) => count > 1 && count <= MAX_SPLIT_COUNT);
}

function listRatiosToOne(sentence: Sentence): number[] {
  const { tokens } = sentence;
  return tokens.flatMap((token, index) => {
    const pair = [token, tokens[index + 1]];
    const isRatio = getPunctuation(sentence, index + 1) === ':' && pair.includes('1');
    const context = sliceSentence(sentence, Math.max(0, index - 1), index + 4);
    return isRatio && listCueValues(RATIO_CUES, [context]).length > 0 ? Math.max(...pair.map(Number)) : [];
  });
}

function listRatios(sentence: Sentence): number[] {
  const counts = findShareCounts(sentence);
  const numbers = findNumbers(sentence);
  const amounts = findAmounts(sentence);
  return FOR_EACH.findLongest(sentence.tokens).flatMap((cue) => {
    if (findCueBefore(amounts, cue, 0) ?? sentence.separators[cue.start]?.includes('%')) return [];
    const issued = findCueBefore(numbers, cue, 0) ?? findCueBefore(counts, cue, MAX_RATIO_GAP);
    const held = findCueAfter(counts, cue, 1) ?? findCueAfter(numbers, cue, 0);
    const isYear = [issued, held].some((count) => count && parseYear(sentence.tokens[count.start]));
    return issued && held && !isYear ? [issued.value / held.value] : [];
  });
}

function findShareCounts(sentence: Sentence): NumberMention[] {
  const numbers = findNumbers(sentence);
  return SHARE_WORDS.findLongest(sentence.tokens).map((word) => {
    const number = findCueBefore(numbers, word, 0);
    const isDenominator = number && getPunctuation(sentence, number.start) === '/';
    const count = isDenominator
      ? (findCueBefore(numbers, number, 0)?.value ?? NaN) / number.value
      : (number?.value ?? IMPLIED_COUNTS[word.value]);
    // "سهم ونصف" is not read, rather than read as 1.
    const value = /^و(نصف|ربع|ثلث)$/.test(sentence.tokens[word.end] ?? '') ? NaN : count;
    return { start: (number ?? word).start, end: word.end, value };
  });
}
