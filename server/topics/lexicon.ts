import { compileVocabulary } from '@egx/rules/phrases';
import { annotateSentence } from '../text/annotate';
import { compileClauses, type FigureFinder } from '../text/figures';
import type { ItemText } from '../text/item-text';
import type { SourceSentence } from '../text/sentences';
import { GRAMMAR_PHRASES, VALUE_TYPES, type AnnotatedSentence, type Term } from '../text/terms';
import { ASSEMBLY_PHRASES } from './assembly/phrases';
import { CAPITAL_PHRASES } from './capital/phrases';
import { markContexts } from './context';
import { DEAL_PHRASES } from './deal/phrases';
import { DIVIDEND_PHRASES } from './dividend/phrases';
import { HALT_PHRASES } from './halt/phrases';
import { IPO_PHRASES } from './ipo/phrases';
import { NOTICE_PHRASES } from './notices/phrases';
import { RESULTS_PHRASES } from './results/phrases';
import { SHARED_PHRASES } from './shared-phrases';

/**
 * The phrases of both languages for each concept, in the syntax of `createPhraseMatcher`. The leftmost and then the
 * longest phrase wins: "stock dividends" is `bonus`, although "dividends" is `dividend`.
 */
export const LEXICON = {
  ...GRAMMAR_PHRASES,
  ...SHARED_PHRASES,
  ...RESULTS_PHRASES,
  ...DIVIDEND_PHRASES,
  ...CAPITAL_PHRASES,
  ...DEAL_PHRASES,
  ...HALT_PHRASES,
  ...IPO_PHRASES,
  ...ASSEMBLY_PHRASES,
  ...NOTICE_PHRASES,
};

export type Concept = keyof typeof LEXICON | (typeof VALUE_TYPES)[number];
export type AnnotatedText = ItemText<AnnotatedSentence<Concept>>;

const MATCHER = compileVocabulary(LEXICON);
const CONCEPTS = new Set([...Object.keys(LEXICON), ...VALUE_TYPES]);

/** Rewrites each sentence of `text` as typed terms, each with its context. An annotated sentence is kept. */
export function annotateText({ title, body, publicationDay }: ItemText): AnnotatedText {
  function annotateOnce(sentence: SourceSentence | AnnotatedSentence<Concept>): AnnotatedSentence<Concept> {
    if ('terms' in sentence) return sentence;
    const annotated = annotateSentence(sentence, MATCHER, publicationDay);
    markContexts(sentence, annotated.terms, publicationDay);
    return annotated;
  }
  const parts = { title: title.map(annotateOnce), body: body.map(annotateOnce) };
  return { ...parts, sentences: [...parts.title, ...parts.body], publicationDay };
}

/** See `compileClauses` for the syntax. */
export function createFigureFinder<Role extends string>(
  clauses: Record<Role, readonly string[]>,
): FigureFinder<Role> {
  return compileClauses(clauses, CONCEPTS);
}

/** Returns those of `concepts` that `sentences` assert, in text order and with repeats. */
export function listAsserted<Name extends Concept>(
  sentences: readonly AnnotatedSentence[],
  concepts: readonly Name[],
): Name[] {
  const asserted: Name[] = [];
  for (const { terms } of sentences)
    for (const term of terms)
      if (!term.context && isTermOf(term, concepts)) asserted.push(term.concept as Name);
  return asserted;
}

export function assertsAny(sentences: readonly AnnotatedSentence[], ...concepts: Concept[]): boolean {
  return listAsserted(sentences, concepts).length > 0;
}

/** Unlike `assertsAny`, it ignores the context. */
export function mentionsAny(sentences: readonly AnnotatedSentence[], ...concepts: Concept[]): boolean {
  return sentences.some(({ terms }) => terms.some((term) => isTermOf(term, concepts)));
}

export function isTermOf(term: Term | undefined, concepts: readonly Concept[]): boolean {
  return (concepts as readonly (string | undefined)[]).includes(term?.concept);
}
