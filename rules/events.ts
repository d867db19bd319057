export const MATERIAL_TOPICS = [
  'results',
  'dividend',
  'capital',
  'deal',
  'halt',
  'ipo',
  'assembly',
  'rate',
] as const;
export const TOPICS = [
  ...MATERIAL_TOPICS,
  'company',
  'routine',
  'debt',
  'market',
  'tip',
  'off_topic',
] as const;
export type MaterialTopic = (typeof MATERIAL_TOPICS)[number];
export type Topic = (typeof TOPICS)[number];

/** `official`: a filing, the regulator or the central bank. `reported`: press only. `denied`: the company denied it. */
export const STANDINGS = ['official', 'reported', 'denied'] as const;
export type Standing = (typeof STANDINGS)[number];

/** Whether what an event announced still holds. `revised` includes a postponement. */
export const EVENT_STATES = ['current', 'revised', 'cancelled', 'denied', 'ended'] as const;
export type EventState = (typeof EVENT_STATES)[number];

/** How far a matter has progressed. `intended` is talks, a study or a plan; `declared` is final, with its dates. */
export const STAGES = [
  'unstated',
  'intended',
  'proposed',
  'approved',
  'declared',
  'completed',
  'postponed',
  'cancelled',
  'denial',
  'correction',
] as const;
export type Stage = (typeof STAGES)[number];

/** What a filing is, apart from the actions that it announces. */
export const FILING_KINDS = [
  'board_meeting',
  'board_decisions',
  'assembly_decisions',
  'minutes',
  'treasury_shares',
  'treasury_trade',
  'holder_trade',
  'management_change',
  'fine',
  'lawsuit',
  'contract',
  'press_response',
  'price_move_statement',
  'listing_decision',
  'regulator_statement',
  'periodic_form',
  'auditor_report',
  'financial_statements',
  'budget',
  'holiday',
  'statement',
] as const;
export type FilingKind = (typeof FILING_KINDS)[number];

export const EVENT_STATUSES = ['pending', 'published', 'hidden'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const EVENT_KINDS = ['disclosure', 'earnings', 'dividend', 'news', 'rate', 'ipo', 'agm'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const MIN_IMPORTANCE = 1;
export const DEFAULT_FEED_IMPORTANCE = 2;
export const EXPLAINED_IMPORTANCE = 3;
export const HIGH_IMPORTANCE = 4;
export const MAX_IMPORTANCE = 5;

/** The base of an importance score. An event has one, unless an editor set its importance. */
export const WEIGHTS = {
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
};
export type WeightCode = keyof typeof WEIGHTS;

/** The terms that an importance score is the sum of. */
export const IMPORTANCE_REASON_CODES = [
  ...(Object.keys(WEIGHTS) as WeightCode[]),
  'editor',
  // These replace the weight, by the event's place in its matter.
  'follow_up',
  'repeat',
  'superseded',
  // Additions.
  'profit_change',
  'profit_swing',
  'dividend_yield',
  'rate_change',
  'breadth',
  'material_topic',
] as const;
export type ImportanceReasonCode = (typeof IMPORTANCE_REASON_CODES)[number];

const KIND_BY_TOPIC: Partial<Record<Topic, EventKind>> = {
  results: 'earnings',
  dividend: 'dividend',
  rate: 'rate',
  ipo: 'ipo',
  assembly: 'agm',
};

export function getEventKind(topic: Topic, standing: Standing): EventKind {
  return KIND_BY_TOPIC[topic] ?? (standing === 'official' ? 'disclosure' : 'news');
}

export function isMaterialTopic(topic: Topic): topic is MaterialTopic {
  return (MATERIAL_TOPICS as readonly Topic[]).includes(topic);
}

/** True when the figures and dates of a reading at `stage` do not describe what will happen. */
export function isWithdrawn(stage: Stage): boolean {
  return stage === 'postponed' || stage === 'cancelled';
}

/** False for an action that is only considered, or was withdrawn. The weights that alert need it. */
export function isUnderWay(stage: Stage): boolean {
  return stage !== 'intended' && !isWithdrawn(stage);
}

export function isPublishableTopic(topic: Topic): boolean {
  return topic !== 'tip' && topic !== 'off_topic';
}
