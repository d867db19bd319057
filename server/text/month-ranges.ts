import { compileVocabulary } from '@egx/rules/phrases';
import { findCueAfter, findCueBefore } from './cues';
import { findMonths, parseYear } from './dates';
import type { Sentence, Span } from './sentences';

/** One or more calendar months that a text names as a reporting period. */
export interface MonthRange extends Span {
  monthCount: number;
  /** 1 for January. */
  lastMonth: number;
  year: number | undefined;
}

/** Allows for "2026 حتى نهاية" between the months of a range. */
const MAX_RANGE_GAP = 3;
const MONTHS_PER_QUARTER = 3;

const MONTH_CUES = compileVocabulary({
  during: ['خلال|عن|شهر|شهري|أرباح|خسائر|مبيعات|إيرادات', 'during|for|month-of'],
  in: ['في', 'in'],
  from: ['من|بين', 'from|between'],
  measure: ['net| profit|profits|loss|losses|sales|revenue|revenues'],
  /** A month after one of these dates another happening, or ends a longer period. */
  otherDate: ['بعد|عقب|منذ|المنتهية|المنتهي|نهاية|حتى', 'after|following|since|ended|ending|end-of'],
  unrelated: ['بعد خصم| ضرائب|ضريبة', 'after tax|taxes'],
});

/** Reads "خلال يوليو", "July profit" and "من يناير إلى مايو" at the first month of `sentence`. */
export function findMonthRange(sentence: Sentence): MonthRange | undefined {
  const months = findMonths(sentence);
  const [first] = months;
  if (!first) return undefined;
  const cues = MONTH_CUES.findLongest(sentence.tokens);
  if (cues.some(({ value, end }) => value === 'otherDate' && end <= first.start)) return undefined;

  const last = findCueAfter(months, first, MAX_RANGE_GAP) ?? first;
  const cue = findCueBefore(cues, first, 0)?.value;
  // The press also writes "in June" for the half-year that ends in June.
  const isPeriod =
    cue === 'during' ||
    findCueAfter(cues, last, 0)?.value === 'measure' ||
    (last === first ? cue === 'in' && first.value % MONTHS_PER_QUARTER !== 0 : cue !== undefined);
  if (!isPeriod) return undefined;
  return {
    start: first.start,
    end: last.end,
    monthCount: ((last.value - first.value + 12) % 12) + 1,
    lastMonth: last.value,
    year: parseYear(sentence.tokens[last.end]),
  };
}
