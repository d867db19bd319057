import type { Stage, Topic } from '@egx/rules/events';
import type { ItemText } from '../item-text';
import { listCueValues } from '../text/cues';
import { findHaltAction } from '../topics/halt';
import { findScheduledDates } from '../topics/schedule';
import { DECISION_MAKERS, STAGE_CUES, type Subject } from './vocabulary';

const STAGED_TOPICS: Topic[] = ['dividend', 'capital', 'deal', 'ipo'];
/** "Approved the postponement" is a postponement. */
const APPROVABLE_STAGES: Stage[] = ['cancelled', 'postponed', 'intended'];

export function findFilingStage(text: ItemText, topic: Topic, subjects: Subject[]): Stage {
  const stages = listCueValues(STAGE_CUES, text.sentences).filter((stage) => stage !== 'other');
  const [first, second] = stages;
  const hasObject = first === 'approved' || first === 'proposed';
  const stage = hasObject && second && APPROVABLE_STAGES.includes(second) ? second : first;

  if (stages.includes('correction')) return 'correction';
  if (subjects.includes('denial') && (topic === 'company' || topic === 'market')) return 'denial';
  if (topic === 'assembly') return stage === 'postponed' || stage === 'cancelled' ? stage : 'unstated';
  const isDelisting = topic === 'halt' && findHaltAction(text.sentences) === 'delisting';
  if (!STAGED_TOPICS.includes(topic) && !isDelisting) return 'unstated';
  if (stage && stage !== 'approved') return stage;

  const [decisionMaker] = listCueValues(DECISION_MAKERS, text.sentences);
  if (stage === 'approved' || (decisionMaker && subjects.includes('minutes'))) {
    // A board only proposes a dividend, a capital change or a delisting; the general assembly approves it.
    const needsAssembly = topic !== 'deal' && topic !== 'ipo';
    return decisionMaker === 'board' && needsAssembly ? 'proposed' : 'approved';
  }
  return findScheduledDates(text).length > 0 ? 'declared' : 'unstated';
}
