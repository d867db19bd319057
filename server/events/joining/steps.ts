import type { Topic } from '@egx/rules/events';
import { compileVocabulary } from '@egx/rules/phrases';
import { listCueValues } from '../../text/cues';
import type { Sentence } from '../../text/sentences';
import { OFFERING_STEPS } from '../../topics/ipo/press';
import { DECIDING_BODIES } from './vocabulary';

/** These pass through several bodies, each of which "approves" the same terms. */
const MULTI_APPROVAL_TOPICS: Topic[] = ['capital', 'deal', 'halt'];

const offeringMatcher = compileVocabulary<string>(OFFERING_STEPS);
const bodyMatcher = compileVocabulary(DECIDING_BODIES);

/** Returns what tells two reports of one stage apart: the step of an offering, or the body that decided. */
export function findStep(title: Sentence[], topic: Topic): string | undefined {
  if (MULTI_APPROVAL_TOPICS.includes(topic)) return listCueValues(bodyMatcher, title)[0];
  if (topic !== 'ipo') return undefined;
  const steps = listCueValues(offeringMatcher, title);
  return Object.keys(OFFERING_STEPS).find((step) => steps.includes(step));
}
