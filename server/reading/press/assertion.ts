import type { Topic } from '@egx/rules/events';
import type { ItemText } from '../../text/item-text';
import { annotateText, isTermOf, type Concept } from '../../topics/lexicon';

const CONCEPTS_BY_TOPIC: Partial<Record<Topic, readonly Concept[]>> = {
  dividend: ['dividend'],
  capital: ['increase', 'decrease', 'bonus', 'rights', 'split', 'reverseSplit'],
  deal: ['tenderOffer', 'merger', 'acquisition', 'stakeSale'],
  halt: ['suspension', 'resumption', 'delisting'],
  assembly: ['assembly', 'ordinary', 'extraordinary'],
};

/** True when `text` first names the action of `topic` as past news, as a condition or as a subsidiary's. */
export function isIndirectMention(text: ItemText, topic: Topic): boolean {
  const concepts = CONCEPTS_BY_TOPIC[topic];
  if (!concepts) return false;
  const terms = annotateText(text).sentences.flatMap((sentence) => sentence.terms);
  const context = terms.find((term) => isTermOf(term, concepts))?.context;
  // A subsidiary's deal is its parent's too, and a step towards a deal is news of it.
  return topic === 'deal' ? context === 'past' : context !== undefined && context !== 'negated';
}
