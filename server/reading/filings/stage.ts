import { isWithdrawn, type Stage, type Topic } from '@egx/rules/events';
import { isEqual, uniq, without } from 'es-toolkit';
import { removeReferenceClause } from '../../text/clauses';
import { listCueValues, truncateAtCue } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import type { Sentence } from '../../text/sentences';
import { findHaltAction } from '../../topics/halt/read';
import { findScheduledDates } from '../../topics/schedule';
import { APPROVABLE_STAGES } from '../../topics/stage-vocabulary';
import { listStageCues, type StageCue } from './stage-cues';
import { AGENDA_CUES, DECISION_MAKERS, SUBJECTS, type Subject } from './vocabulary';

const STAGED_TOPICS: Topic[] = ['dividend', 'capital', 'deal', 'ipo'];

export function findFilingStage(text: ItemText, topic: Topic, subjects: Subject[]): Stage {
  const cues = listMainCues(text, topic);
  // Changed terms replace the announced ones, as corrected terms do. After another stage, a change is only an option.
  if (cues.includes('correction') || cues[0] === 'amended') return 'correction';
  if (subjects.includes('denial') && (topic === 'company' || topic === 'market')) return 'denial';

  const isTenderOffer = subjects.includes('tenderOffer');
  // Beside an approved offer, a study is of what the bidder does afterwards.
  const actionCues = isTenderOffer && text.body.some(approvesTenderOffer) ? without(cues, 'intended') : cues;
  const stage = selectStage(resolveCues(actionCues, isTenderOffer));
  if (topic === 'assembly') return isWithdrawn(stage) ? stage : 'unstated';
  const isDelisting = topic === 'halt' && findHaltAction(text.sentences) === 'delisting';
  if (!STAGED_TOPICS.includes(topic) && !isDelisting) return 'unstated';
  if (stage === 'completed' && hasOpenSubscription(text)) return 'declared';
  if (stage !== 'unstated' && stage !== 'proposed' && stage !== 'approved') return stage;

  const decision = classifyDecision(text, topic, subjects, stage);
  return decision === 'unstated' && findScheduledDates(text).length > 0 ? 'declared' : decision;
}

/** A reference to earlier news gives the stage only when nothing else does. */
function listMainCues(text: ItemText, topic: Topic): StageCue[] {
  const sentences =
    topic === 'assembly'
      ? text.sentences.map((sentence) => truncateAtCue(sentence, AGENDA_CUES))
      : text.sentences;
  const cues = sentences.flatMap((sentence) => listStageCues(sentence, topic));
  if (cues.length < 2) return cues;
  const mainCues = sentences.flatMap((sentence) => listStageCues(removeReferenceClause(sentence), topic));
  return mainCues.length > 0 ? mainCues : cues;
}

function approvesTenderOffer(sentence: Sentence): boolean {
  const cues = uniq(listStageCues(sentence, 'deal'));
  return isEqual(cues, ['approved']) && listCueValues(SUBJECTS, [sentence]).includes('tenderOffer');
}

function resolveCues(cues: StageCue[], isTenderOffer: boolean): Stage[] {
  const stages = cues.flatMap((cue, index): Stage | [] => {
    if (cue === 'amended') return [];
    // After another stage, a plan is for what follows the action: "The bidder intends to keep the listing".
    if (cue === 'planned') return index === 0 ? 'intended' : [];
    if (cue === 'submitted' || (cue === 'underStudy' && isTenderOffer)) return 'proposed';
    return cue === 'tentative' || cue === 'underStudy' ? 'intended' : cue;
  });
  if (cues[0] !== 'submitted') return stages;
  // The regulator studies every tender offer that is submitted to it, which makes the offer no mere intention.
  return [...stages.filter((stage) => stage !== 'intended' && stage !== 'proposed'), 'proposed'];
}

function selectStage(stages: Stage[]): Stage {
  const object = stages.find((stage) => stage !== 'approved' && stage !== 'proposed');
  return object && APPROVABLE_STAGES.includes(object) ? object : (stages[0] ?? 'unstated');
}

/** Until the general assembly approves it, a dividend, a capital change or a delisting is only proposed. */
function classifyDecision({ sentences }: ItemText, topic: Topic, subjects: Subject[], stage: Stage): Stage {
  const [decisionMaker] = listCueValues(DECISION_MAKERS, sentences);
  const isResolution = decisionMaker !== undefined && subjects.includes('minutes');
  if (isResolution && decisionMaker === 'assembly') return 'approved';
  const needsAssembly = topic !== 'deal' && topic !== 'ipo';
  if (stage === 'proposed' || (needsAssembly && subjects.includes('disclosureReport'))) return 'proposed';
  // A board also discusses or takes note of a deal or a delisting, so there its minutes alone prove nothing.
  const isMention = decisionMaker === 'board' && (topic === 'deal' || topic === 'halt');
  if (stage === 'unstated' && (!isResolution || isMention)) return 'unstated';
  return decisionMaker === 'board' && needsAssembly ? 'proposed' : 'approved';
}

/** The notice of a first round's coverage also opens the second round. */
function hasOpenSubscription(text: ItemText): boolean {
  return findScheduledDates(text).some(
    ({ role, date = '' }) => role === 'subscriptionEnd' && date > text.publicationDay,
  );
}
