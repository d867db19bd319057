import { isWithdrawn, type Stage, type Topic } from '@egx/rules/events';
import { APPROVABLE_STAGES } from '../../topics/stage-vocabulary';
import { findCueIndex, hasAnyCue, matchesPattern, type Article, type Cue, type Passage } from './cues';

type StatedStage = Exclude<Stage, 'unstated'>;

const RETRACTIONS: readonly StatedStage[] = ['denial', 'correction'];
const INTERRUPTIONS: readonly StatedStage[] = [...RETRACTIONS, 'cancelled', 'postponed'];
const PROGRESS: readonly StatedStage[] = ['intended', 'proposed', 'approved', 'declared', 'completed'];
const ALL_STAGES = [...INTERRUPTIONS, ...PROGRESS];

/** The stages that each topic can have. A verb such as "approves" says nothing about a set of results. */
const STAGES_BY_TOPIC: Partial<Record<Topic, readonly StatedStage[]>> = {
  dividend: ALL_STAGES,
  capital: ALL_STAGES,
  deal: ALL_STAGES,
  ipo: ALL_STAGES,
  halt: [...INTERRUPTIONS, 'intended', 'proposed', 'approved'],
  assembly: INTERRUPTIONS,
  company: [...INTERRUPTIONS, 'intended'],
  results: RETRACTIONS,
  rate: RETRACTIONS,
  market: RETRACTIONS,
};

const APPROVERS: readonly Cue[] = ['assembly', 'shareholders', 'marketStructure', 'exchange'];

/** A board only proposes a dividend or a capital change, so "the company approves" states no stage. */
function classifyApproval(passage: Passage, topic: Topic): Stage {
  if (topic !== 'dividend' && topic !== 'capital') return 'approved';
  if (findCueIndex(passage, ['board']) < findCueIndex(passage, APPROVERS)) return 'proposed';
  return hasAnyCue(passage, APPROVERS) ? 'approved' : 'unstated';
}

/** True for "the assembly approves the proposal", where the assembly is the subject. */
function isAssemblyResolution(passage: Passage): boolean {
  return matchesPattern(passage, {
    cue: 'assembly',
    withAny: ['assemblyResolution'],
    notAfter: ['assemblyResolution'],
  });
}

/** True for the last verb of "تقر توزيع 2 جنيه وتؤجل زيادة رأس المال". */
function opensSecondDecision(passage: Passage, stage: StatedStage): boolean {
  const match = passage.cues.get(stage);
  return match?.prefix === 'و' && findCueIndex(passage, ['figure']) < match.start;
}

function findStage(passage: Passage, topic: Topic): Stage {
  const endIndex = topic === 'assembly' ? findCueIndex(passage, ['agenda']) : Infinity;
  const stages = (STAGES_BY_TOPIC[topic] ?? []).filter(
    (stage) => (passage.cues.get(stage)?.start ?? Infinity) < endIndex,
  );
  if (stages.includes('denial')) return 'denial';
  // The first verb governs the rest: "تدرس إلغاء" is a study and "تلغي دراسة" a cancellation.
  const [first = 'unstated', second] = stages.sort(
    (left, right) => findCueIndex(passage, [left]) - findCueIndex(passage, [right]),
  );
  if (first === 'proposed' && isAssemblyResolution(passage)) return 'approved';
  if (first !== 'approved') return first;
  // An approval takes the stage of what was approved: "تقرر تأجيل", "توافق على دراسة".
  const hasApprovedStage =
    second && APPROVABLE_STAGES.includes(second) && !opensSecondDecision(passage, second);
  return hasApprovedStage ? second : classifyApproval(passage, topic);
}

export function classifyStage({ headline, lead, opening }: Article, topic: Topic): Stage {
  if (headline.cues.has('response') && findStage(lead, topic) === 'denial') return 'denial';
  const stage = findStage(headline, topic);
  if (stage !== 'unstated') return stage;
  // A cancellation or postponement of the story's own matter would be in its headline.
  const openingStage = findStage(opening, topic);
  return isWithdrawn(openingStage) ? 'unstated' : openingStage;
}
