import type { Sentence } from './sentences';
import type { Term } from './terms';

/** Allows for "لا توجد لدى الشركة نية لزيادة". */
const MAX_NEGATION_LENGTH = 5;
/** A press story that a filing answers is recalled like any earlier news. */
const PAST_CUES = ['reference', 'pressStory'];
const MAIN_VERBS = ['statement', 'decided'];

/** Sets the `context` of each of `terms` that `sentence` recalls, makes conditional, negates or says of an affiliate. */
export function markContexts(sentence: Sentence, terms: Term[]): void {
  const followsComma = ({ start }: Term): boolean => /[,،]/.test(sentence.separators[start] ?? '');
  const isMainVerb = ({ concept }: Term): boolean => MAIN_VERBS.includes(concept);

  /** The scope of a cue ends at the first of `boundaries` that a later term matches, or with the sentence. */
  function markScope(
    cueIndex: number,
    context: Term['context'],
    ...boundaries: ((term: Term, index: number) => boolean)[]
  ): void {
    const rest = terms.slice(cueIndex + 1);
    const end = boundaries.map((isBoundary) => rest.findIndex(isBoundary)).find((index) => index >= 0);
    for (const term of rest.slice(0, end)) term.context ??= context;
  }

  for (const [index, { concept, context }] of terms.entries()) {
    if (context) continue;
    if (PAST_CUES.includes(concept) || (concept === 'after' && index === 0)) {
      markScope(index, 'past', (term) => isMainVerb(term) && followsComma(term), isMainVerb, followsComma);
    } else if (concept === 'condition') {
      markScope(index, 'conditional', isMainVerb);
    } else if (concept === 'pending') {
      markScope(index, 'conditional', followsComma);
    } else if (concept === 'negation') {
      markScope(
        index,
        'negated',
        (term, length) => length >= MAX_NEGATION_LENGTH || term.concept === 'and' || followsComma(term),
      );
    }
  }
  if (concernsAffiliate(terms)) markScope(-1, 'affiliate');
}

/** An affiliate that is named after a sum, or as a purpose or a cause, does not own the action. */
function concernsAffiliate(terms: Term[]): boolean {
  const concepts = ['affiliate', 'purpose', 'reason', 'after', 'PRICE', 'AMOUNT'];
  return terms.find(({ concept }) => concepts.includes(concept))?.concept === 'affiliate';
}
