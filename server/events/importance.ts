import {
  DEFAULT_FEED_IMPORTANCE,
  isMaterialTopic,
  isWithdrawn,
  MAX_IMPORTANCE,
  WEIGHTS,
  type ImportanceReasonCode,
  type WeightCode,
} from '@egx/rules/events';
import { compact, maxBy, sumBy } from 'es-toolkit';
import type { EventSubject, ImportanceReason } from '../model/event';
import { listActions, type Action } from '../model/reading';
import { findTopicDefinition } from '../topics/table';
import { countPublishers } from './sourcing';

const CORROBORATING_PUBLISHER_COUNT = 2;
const BREADTH_PUBLISHER_COUNT = 3;

export function sumImportance(reasons: ImportanceReason[]): number {
  return sumBy(reasons, (reason) => reason.points);
}

/** Returns the weight, then the additions. An addition that would pass `MAX_IMPORTANCE` is left out. */
export function listImportanceReasons(subject: EventSubject): ImportanceReason[] {
  const weightCode = getWeightCode(subject);
  const weight = WEIGHTS[weightCode];
  const additions = listAdditions(subject, weight).slice(0, MAX_IMPORTANCE - weight);
  return [{ code: weightCode, points: weight }, ...additions.map((code) => ({ code, points: 1 }))];
}

function listAdditions(subject: EventSubject, weight: number): ImportanceReasonCode[] {
  const { reading, standing, items } = subject;
  const isRumour = standing === 'reported' && reading.stage === 'intended' && !isCorroborated(subject);
  // A denial can score 1, and the report that it answers must not outrank it.
  if (isRumour || standing === 'denied') return [];

  const hasBreadth = countPublishers(items) >= BREADTH_PUBLISHER_COUNT;
  const additions = compact([findSizeCue(subject), hasBreadth && ('breadth' as const)]);
  const isBelowDefaultFeed = weight + additions.length < DEFAULT_FEED_IMPORTANCE;
  const isMaterial = items.some((item) => isMaterialTopic(item.reading.topic));
  return isBelowDefaultFeed && isMaterial ? ['material_topic'] : additions;
}

function isCorroborated({ items }: EventSubject): boolean {
  return countPublishers(items) >= CORROBORATING_PUBLISHER_COUNT;
}

function getWeightCode(subject: EventSubject): WeightCode {
  const { reading, standing } = subject;
  if (standing === 'official')
    return (
      maxBy(listActions(reading).map(getOfficialWeightCode), (code) => WEIGHTS[code]) ?? 'routine_filing'
    );
  const isRateDecision = reading.topic === 'rate' && standing === 'reported' && isCorroborated(subject);
  return isRateDecision ? 'rate_decision' : 'press_report';
}

function getOfficialWeightCode({ topic, stage, facts }: Action): WeightCode {
  if (stage === 'denial' || topic === 'company' || topic === 'market') return 'substantive_filing';
  return (
    findTopicDefinition(topic)?.getWeightCode(facts, stage) ??
    (topic === 'debt' ? 'debt_filing' : 'routine_filing')
  );
}

function findSizeCue({ reading, quote }: EventSubject): ImportanceReasonCode | null | undefined {
  const { topic, stage, facts } = reading;
  return stage === 'denial' || isWithdrawn(stage)
    ? null
    : findTopicDefinition(topic)?.findSizeCue?.(facts, quote);
}
