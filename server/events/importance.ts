import {
  DEFAULT_FEED_IMPORTANCE,
  isMaterialTopic,
  isWithdrawn,
  MAX_IMPORTANCE,
  type ImportanceReasonCode,
} from '@egx/rules/events';
import { compact, sumBy } from 'es-toolkit';
import type { EventSubject, ImportanceReason } from '../model/event';
import type { CapitalFacts } from '../model/facts';
import type { Reading } from '../model/reading';
import { findSizeCue } from './size-cues';
import { countPublishers } from './sourcing';

const WEIGHTS = {
  tender_offer: 5,
  delisting: 5,
  rate_decision: 4,
  suspension: 4,
  dated_capital_change: 4,
  results: 3,
  dividend: 3,
  capital_change: 3,
  deal: 3,
  ipo: 3,
  resumption: 3,
  assembly: 2,
  price_limit_pause: 2,
  substantive_filing: 2,
  routine_filing: 1,
  debt_filing: 1,
  press_report: 1,
} satisfies Partial<Record<ImportanceReasonCode, number>>;
type WeightCode = keyof typeof WEIGHTS;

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
  if (standing === 'official') return getOfficialWeightCode(reading);
  const isRateDecision = reading.topic === 'rate' && standing === 'reported' && isCorroborated(subject);
  return isRateDecision ? 'rate_decision' : 'press_report';
}

function getOfficialWeightCode(reading: Reading): WeightCode {
  if (reading.stage === 'denial') return 'substantive_filing';
  // The weights that alert are for an action that is under way. Its withdrawal goes to the thread's recipients.
  // An unstated stage counts: its title asserts nothing, and a missed offer or delisting is worse than a repeat.
  const isUnderWay = reading.stage !== 'intended' && !isWithdrawn(reading.stage);
  switch (reading.topic) {
    case 'results':
    case 'dividend':
    case 'ipo':
    case 'assembly':
      return reading.topic;
    case 'rate':
      return 'rate_decision';
    case 'halt':
      return isUnderWay && reading.facts.action ? reading.facts.action : 'substantive_filing';
    case 'deal':
      return isUnderWay && reading.facts.action === 'tender_offer' ? 'tender_offer' : 'deal';
    case 'capital':
      return isUnderWay && isDatedCapitalChange(reading.facts) ? 'dated_capital_change' : 'capital_change';
    case 'company':
    case 'market':
      return 'substantive_filing';
    case 'debt':
      return 'debt_filing';
    default:
      return 'routine_filing';
  }
}

function isDatedCapitalChange(facts: CapitalFacts): boolean {
  const { action, cutOffDate, exDate, paymentDate, subscriptionStart, subscriptionEnd } = facts;
  const hasDate = [cutOffDate, exDate, paymentDate, subscriptionStart, subscriptionEnd].some(Boolean);
  return hasDate && (action === 'rights' || action === 'bonus' || action === 'split');
}
