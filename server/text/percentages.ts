import { compileVocabulary } from '@egx/rules/phrases';
import { findCueAfter } from './cues';
import { findNumbers, type NumberMention } from './numbers';
import type { Sentence } from './sentences';

const PERCENT_WORDS = compileVocabulary({
  percent: ['بالمئة|بالمائة|بالمية', 'في المئة|المائة|المية', 'percent|per-cent|pct'],
});

/** Finds unsigned percentages: 43%, %43, ٤٣٪, 43 بالمئة, 43 per cent. */
export function findPercentages(sentence: Sentence): NumberMention[] {
  const { tokens, separators } = sentence;
  const percentWords = PERCENT_WORDS.findLongest(tokens);
  const hasLeadingSign = (index: number): boolean =>
    /^\d/.test(tokens[index] ?? '') && (separators[index] ?? '').endsWith('%');

  return findNumbers(sentence).flatMap((number) => {
    if (Number.isNaN(number.value)) return [];
    const hasTrailingSign = /^ ?%/.test(separators[number.end] ?? '') && !hasLeadingSign(number.end);
    if (hasTrailingSign || hasLeadingSign(number.start)) return [number];
    const word = findCueAfter(percentWords, number, 0);
    return word ? [{ ...number, end: word.end }] : [];
  });
}
