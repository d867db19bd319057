import { isWithdrawn } from '@egx/rules/events';
import type { AssemblyFacts } from '../../model/facts';
import type { AnnotatedSentence } from '../../text/terms';
import type { TopicDefinition } from '../definition';
import { assertsAny, isTermOf, type Concept } from '../lexicon';
import { ASSEMBLY_CONCEPTS } from '../stage';
import { readAssembly } from './read';
import { composeAssemblyWording } from './wording';

/** Allows for "invites its stakeholders to attend the AGM". */
const MAX_CALL_GAP = 4;

export const ASSEMBLY_TOPIC: TopicDefinition<AssemblyFacts> = {
  subjects: ASSEMBLY_CONCEPTS,
  nouns: ['meeting', 'call'],
  isAnnounced(sentences, { title, publicationDay }) {
    const isTitled = assertsAny(title, ...ASSEMBLY_CONCEPTS);
    const nouns = isTitled ? [...ASSEMBLY_CONCEPTS, 'meeting' as const] : ASSEMBLY_CONCEPTS;
    const isRecord = isTitled && assertsAny(title, 'minutes', 'resolutions');
    return !isRecord && sentences.some((sentence) => isCall(sentence, nouns, publicationDay));
  },
  resolveStage(stated, { sentences }) {
    if (isWithdrawn(stated) || stated === 'correction') return stated;
    return assertsAny(sentences, 'noQuorum') && !assertsAny(sentences, 'secondMeeting')
      ? 'postponed'
      : 'unstated';
  },
  readStatement: readAssembly,
  listUnlikelyFacts: ({ date }, publicationDay) => (date && date <= publicationDay ? ['date'] : []),
  keyFacts: ['date'],
  getWeightCode: () => 'assembly',
  composeWording: composeAssemblyWording,
  getCalendarType: () => 'agm',
};

function isCall({ terms }: AnnotatedSentence, nouns: readonly Concept[], publicationDay: string): boolean {
  return terms.some(
    (term, index) =>
      !term.context &&
      isTermOf(term, nouns) &&
      !terms
        .slice(Math.max(0, index - 2), index)
        .some((near) => isTermOf(near, ['resolutions', 'minutes'])) &&
      terms
        .slice(Math.max(0, index - MAX_CALL_GAP), index + MAX_CALL_GAP)
        .some(
          (near) =>
            isTermOf(near, ['call', 'postponed', 'noQuorum']) ||
            (near.concept === 'DATE' && String(near.value ?? '') > publicationDay),
        ),
  );
}
