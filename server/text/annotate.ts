import type { PhraseMatcher } from '@egx/rules/phrases';
import { findAmounts, findScale, isPerShareSize } from './amounts';
import { findDates } from './dates';
import { countSignificantDigits, findNumbers, roundFigure } from './numbers';
import { findPercentages } from './percentages';
import { findShareRatios } from './ratios';
import { sliceSentence, type SourceSentence } from './sentences';
import type { AnnotatedSentence, GrammarConcept, Term } from './terms';
import { findTimes } from './times';

/** Before a figure with more digits, such as "نحو 22.58 مليار", a qualifier only says that it is rounded. */
const MAX_APPROXIMATE_DIGIT_COUNT = 2;

/** Rewrites `sentence` as terms. A value wins over a phrase of `lexicon`, and a phrase over a bare number. */
export function annotateSentence<Concept extends string>(
  sentence: SourceSentence,
  lexicon: PhraseMatcher<Concept | GrammarConcept>,
  publicationDay: string,
): AnnotatedSentence<Concept> {
  const { tokens } = sentence;
  const isTaken = tokens.map(() => false);
  const terms: Term<Concept>[] = [];
  const isFree = ({ start, end }: Term): boolean => !isTaken.slice(start, end).includes(true);
  function addTerm(term: Term<Concept>, hasConjunction = false): void {
    if (!isFree(term)) return;
    isTaken.fill(true, term.start, term.end);
    if (hasConjunction) terms.push({ concept: 'and', start: term.start, end: term.start });
    if (term.concept !== 'filler') terms.push(term);
  }

  for (const value of findValues(sentence, publicationDay)) addTerm(value);
  // A ratio leaves its words to the lexicon, since "سهم مجاني لكل سهم" also names the action.
  const ratios = findShareRatios(sentence)
    .map((ratio) => ({ ...ratio, concept: 'RATIO' as const }))
    .filter(isFree);
  terms.push(...ratios);
  for (const { value: concept, start, end, prefix } of lexicon.findAll(tokens))
    addTerm({ concept, start, end }, prefix.startsWith('و') && concept !== 'filler');
  for (const { start, end } of ratios) isTaken.fill(true, start, end);
  for (const count of findCounts(sentence)) addTerm(count);
  for (const [start, token] of tokens.entries())
    addTerm({ concept: 'word', start, end: start + 1 }, token.startsWith('وال'));

  const orderedTerms = markApproximations(
    sentence,
    terms.sort((first, second) => first.start - second.start),
  );
  return { ...sentence, terms: orderedTerms };
}

function findValues(sentence: SourceSentence, publicationDay: string): Term<never>[] {
  return [
    ...findDates(sentence, publicationDay).map(({ start, end, date }) => ({
      concept: 'DATE' as const,
      start,
      end,
      value: date,
    })),
    ...findAmounts(sentence).map((sum) => ({
      ...sum,
      concept: isPerShareSize(sum) ? ('PRICE' as const) : ('AMOUNT' as const),
    })),
    ...findPercentages(sentence).map((percentage) => ({ ...percentage, concept: 'PERCENT' as const })),
    ...findTimes(sentence).map((time) => ({ ...time, concept: 'TIME' as const })),
  ];
}

function findCounts(sentence: SourceSentence): Term<never>[] {
  return findNumbers(sentence).map(({ start, end, value }) => {
    const scale = findScale(sliceSentence(sentence, end, end + 1));
    const count = Number.isNaN(value) ? undefined : roundFigure(value * (scale ?? 1));
    return { concept: 'NUMBER', start, end: scale ? end + 1 : end, value: count };
  });
}

function markApproximations<Concept extends string>(
  { tokens }: SourceSentence,
  terms: Term<Concept>[],
): Term<Concept>[] {
  for (const [index, term] of terms.entries()) {
    if (typeof term.value !== 'number') continue;
    const qualifier = terms[index - 1]?.concept;
    const isEstimate =
      qualifier === 'about' || tokens[term.start - 1] === 'دون' || tokens[term.end] === 'تقريبا';
    // A tender offer's stake is a ceiling by definition, so only a sum is vague after "up to".
    if (
      qualifier === 'upTo'
        ? term.currency
        : isEstimate && countSignificantDigits(term.value) <= MAX_APPROXIMATE_DIGIT_COUNT
    )
      term.isApproximate = true;
  }
  return terms.filter(({ concept }) => concept !== 'about');
}
