import { isMaterialTopic, type Stage } from '@egx/rules/events';
import { countBy, maxBy, pick, uniq, uniqBy } from 'es-toolkit';
import type { StoredItem } from '../model/event';
import type { Action, Reading, TopicFacts } from '../model/reading';
import { isOfficialItem } from '../model/source-item';
import { APPROVABLE_STAGES } from '../topics/stage-vocabulary';
import { mergeFacts, mergeResultsFacts } from './merge-facts';
import { selectAuthoritativeItems } from './sourcing';

/**
 * Merges the readings of `items` (oldest first). Press items are ignored once there is an official one,
 * because every fact of an official event is shown as official.
 */
export function mergeReadings(items: StoredItem[]): Reading {
  const readings = selectAuthoritativeItems(items)
    .map((item) => item.reading)
    .toReversed();
  const leadReading = maxBy(readings, getSpecificity);
  if (!leadReading) throw new Error('mergeReadings requires at least one item');

  const { topic } = leadReading;
  const topicReadings = readings.filter(
    (reading) => reading.topic === topic && getSpecificity(reading) === getSpecificity(leadReading),
  );
  const candidates = uniqBy(
    topicReadings.map((reading): object => reading.facts),
    (facts) => JSON.stringify(facts),
  );
  const isOfficial = items.some(isOfficialItem);
  const preference = isOfficial ? 'recency' : 'precision';
  const facts = (topic === 'results' ? mergeResultsFacts : mergeFacts)(candidates, preference);
  // The reading that names the most parties is the one that knows which of them is the subject.
  const fullestReading = maxBy(topicReadings.toReversed(), countOrderedParties);
  const otherActions = uniqBy(
    readings.flatMap((reading) => reading.otherActions ?? []),
    (action) => action.topic,
  )
    .filter((action) => action.topic !== topic)
    .map((action) => pick(action, ['topic', 'stage', 'facts']) as Action);
  return {
    ...({ topic, facts } as TopicFacts),
    companyIds: uniq([fullestReading ?? leadReading, ...readings].flatMap((reading) => reading.companyIds)),
    stage: selectStage(topicReadings, isOfficial),
    ...(otherActions.length > 0 && { otherActions }),
    ...(leadReading.kind && { kind: leadReading.kind }),
  };
}

function countOrderedParties({ topic, facts, companyIds }: Reading): number {
  return topic === 'deal' && facts.hasUnknownTarget ? 0 : companyIds.length;
}

/** Outlets word one step differently, so the stage that most of `readings` state wins, then the first. */
function selectStage(readings: Reading[], isOfficial: boolean): Stage {
  const stages = readings.map(({ stage }) => stage).filter((stage) => stage !== 'unstated');
  const counts = countBy(stages, (stage) => stage);
  // One language of a filing may read as an approval only because its word for the refusal is unknown.
  const winsTie = (stage: Stage): boolean => isOfficial && APPROVABLE_STAGES.includes(stage);
  return maxBy([...stages.filter(winsTie), ...stages], (stage) => counts[stage]) ?? 'unstated';
}

/** One language of a filing may state the news while the other is vaguer or only names an attachment. */
function getSpecificity({ topic, facts }: Reading): number {
  if (topic === 'deal' && facts.action === 'tender_offer') return 3;
  if (isMaterialTopic(topic)) return 2;
  return topic === 'routine' ? 0 : 1;
}
