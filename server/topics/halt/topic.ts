import { isUnderWay } from '@egx/rules/events';
import type { HaltFacts } from '../../model/facts';
import type { AnnotatedSentence } from '../../text/terms';
import type { TopicDefinition } from '../definition';
import { assertsAny, isTermOf, mentionsAny } from '../lexicon';
import { findStatedStage, namesAction, resolveAssemblyMatter } from '../stage';
import { findHaltAction, readHalt } from './read';
import { composeHaltWording } from './wording';

const SUBJECTS = ['suspension', 'resumption', 'delisting', 'finalDelisting'] as const;

export const HALT_TOPIC: TopicDefinition<HaltFacts> = {
  subjects: SUBJECTS,
  // Rules and warnings name these actions all the time, so in a body only a decision or a step announces one.
  isAnnounced: (sentences, text) =>
    sentences.some(
      (sentence) =>
        namesAction([sentence], SUBJECTS) &&
        findHaltAction([sentence]) !== undefined &&
        (sentences === text.title || statesStep(sentence)),
    ),
  resolveStage(stated, text) {
    const { title, body, sentences } = text;
    if ((findHaltAction(title) ?? findHaltAction(body)) !== 'delisting') {
      const isRequest = stated === 'proposed' && !assertsAny(sentences, 'decided');
      return isRequest ||
        (stated === 'correction' && assertsAny(title, 'correction') && assertsAny(title, ...SUBJECTS))
        ? stated
        : 'unstated';
    }
    if (!isUnderWay(stated)) return stated;
    const isDecided = stated === 'approved' || assertsAny(sentences, 'decided');
    const isFinal = assertsAny(sentences, 'finalDelisting', 'removal') && !mentionsAny(title, 'procedures');
    if (isDecided && isFinal && assertsAny(sentences, 'listingCommittee')) return 'declared';
    return isDecided ? resolveAssemblyMatter(stated === 'unstated' ? 'approved' : stated, text) : stated;
  },
  readStatement: readHalt,
  listUnlikelyFacts: ({ date }, publicationDay) => (date && date < publicationDay ? ['date'] : []),
  keyFacts: ['action'],
  getWeightCode({ action, date, durationMinutes }, stage) {
    if (!action || !isUnderWay(stage) || (action === 'delisting' && stage === 'unstated' && !date))
      return 'substantive_filing';
    return durationMinutes ? 'price_limit_pause' : action;
  },
  composeWording: composeHaltWording,
};

/** A decision is a delisting only when that is its object, which an unknown word before it leaves open. */
function statesStep(sentence: AnnotatedSentence): boolean {
  if (hasOtherObject(sentence)) return false;
  // A correction may be of anything that the sentence names, such as the agenda that had a delisting on it.
  if (!['unstated', 'correction'].includes(findStatedStage([sentence], SUBJECTS))) return true;
  const { terms } = sentence;
  const index = terms.findIndex(({ concept }) => concept === 'delisting');
  const governor = terms.slice(0, Math.max(index, 0)).findLast(({ concept }) => concept !== 'company');
  return assertsAny([sentence], 'decided', 'starting') && !isTermOf(governor, ['word', 'comparison']);
}

/** "شطب" also removes a branch or a trademark from a register, and writes off a balance. */
function hasOtherObject(sentence: AnnotatedSentence): boolean {
  const { terms, tokens } = sentence;
  return (
    !mentionsAny([sentence], 'share', 'exchange', 'listingCommittee') &&
    terms.some(
      ({ concept, end }, index) =>
        concept === 'delisting' &&
        /^[وب]?شطب$/.test(tokens[end - 1] ?? '') &&
        terms[index + 1]?.concept === 'word' &&
        !/^(?:اختياري|اجباري)/.test(tokens[end] ?? ''),
    )
  );
}
