import type { Stage, Topic } from '@egx/rules/events';
import { findCueIndex, type Passage } from './cues';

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

export function classifyStage(headline: Passage, topic: Topic): Stage {
  const stages = (STAGES_BY_TOPIC[topic] ?? []).filter((stage) => headline.cues.has(stage));
  if (stages.includes('denial')) return 'denial';
  // The first verb governs the rest: "تدرس إلغاء" is a study and "تلغي دراسة" a cancellation.
  const [first = 'unstated', second] = stages.sort(
    (left, right) => findCueIndex(headline, [left]) - findCueIndex(headline, [right]),
  );
  if (first !== 'approved') return first;
  // An approval takes the stage of what was approved: "تقرر تأجيل", "توافق على دراسة".
  if (second === 'cancelled' || second === 'postponed' || second === 'intended') return second;
  // A board only proposes a dividend or a capital change; the general assembly approves it.
  const needsAssembly = topic === 'dividend' || topic === 'capital';
  return needsAssembly && headline.cues.has('board') && !headline.cues.has('assembly') ? 'proposed' : first;
}
