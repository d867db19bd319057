import { compileVocabulary } from '@egx/rules/phrases';
import { difference } from 'es-toolkit';
import { findAmounts } from './amounts';
import { findCueAfter, findCueBefore } from './cues';
import { countSignificantDigits, type NumberMention } from './numbers';
import { findPercentages } from './percentages';
import type { Sentence } from './sentences';

/** Before a figure with more digits, such as "نحو 22.58 مليار", a qualifier only says that it is rounded. */
const MAX_APPROXIMATE_DIGIT_COUNT = 2;

const QUALIFIERS = compileVocabulary({
  before: [
    'نحو|حوالي|قرابة|فوق|دون|يقارب|تقارب|يلامس|تلامس|يناهز|تناهز',
    'يتجاوز|تتجاوز|تجاوز|تجاوزت|متجاوزة|يتخطى|تتخطى|تخطت|يفوق|تفوق|يكسر|تكسر حاجز|مستوى|',
    'أكثر|أقل|يقرب|يقترب|تقترب من',
    'يزيد|تزيد على|عن',
    'over|above|under|about|around|almost|nearly|near|nears|approach|approaches|close-to|more-than|less-than',
    'top|tops|cross|crosses|exceed|exceeds|surpass|surpasses',
  ],
  after: ['تقريبا'],
  ceiling: ['ما يصل إلى', 'بحد أقصى', 'as-much-as|of-up-to|for-up-to'],
});

/** Returns the sums and percentages that `sentences` give only as a bound or an estimate: "over EGP 2bn". */
export function listApproximateFigures(sentences: readonly Sentence[]): number[] {
  const approximateFigures: number[] = [];
  const exactFigures: number[] = [];
  for (const sentence of sentences) {
    const qualifiers = QUALIFIERS.findLongest(sentence.tokens);
    const isEstimate = (figure: NumberMention): boolean =>
      countSignificantDigits(figure.value) <= MAX_APPROXIMATE_DIGIT_COUNT &&
      (findCueBefore(qualifiers, figure, 0)?.value === 'before' ||
        findCueAfter(qualifiers, figure, 0)?.value === 'after');
    for (const amount of findAmounts(sentence)) {
      const isCeiling = findCueBefore(qualifiers, amount, 0)?.value === 'ceiling';
      (isCeiling || isEstimate(amount) ? approximateFigures : exactFigures).push(amount.value);
    }
    // A tender offer's stake is a ceiling by definition, so a percentage may be one.
    for (const percentage of findPercentages(sentence))
      (isEstimate(percentage) ? approximateFigures : exactFigures).push(percentage.value);
  }
  return difference(approximateFigures, exactFigures);
}
