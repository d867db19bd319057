import { HIGH_IMPORTANCE, MAX_IMPORTANCE } from '@egx/rules/events';
import { compareProfit, type ProfitChange } from '@egx/rules/results';
import { isSubset } from 'es-toolkit';
import { ANSWER_STAGES } from '../events/joining/vetoes';
import type { EventRow } from '../events/tables';
import type { ResultsFigures } from '../model/facts';

/** Alert level `all` takes a stock's official events from this importance. */
const ALL_LEVEL_IMPORTANCE = 3;

const PROFIT_DIRECTIONS: Record<ProfitChange['kind'], number> = {
  profit_rose: 1,
  turned_to_profit: 1,
  loss_narrowed: 1,
  unchanged: 0,
  profit_fell: -1,
  turned_to_loss: -1,
  loss_widened: -1,
};

/** The properties of an event that decide who qualifies for its alert. */
export interface AlertCriteria {
  companyIds: string[];
  importance: number;
  meetsAllLevel: boolean;
  isRateBroadcast: boolean;
  /** True when the event also goes to the recipients of its thread's earlier alerts. */
  isFollowUp: boolean;
}

/** Returns null when nobody can qualify for `event`. */
export function getAlertCriteria(event: EventRow): AlertCriteria | null {
  const { status, reading, importance, standing } = event;
  const criteria = {
    companyIds: reading.companyIds,
    importance,
    meetsAllLevel: standing === 'official' && importance >= ALL_LEVEL_IMPORTANCE,
    isRateBroadcast: reading.topic === 'rate' && importance === MAX_IMPORTANCE,
    isFollowUp: isFollowUp(event),
  };
  const hasAudience = importance >= HIGH_IMPORTANCE || criteria.meetsAllLevel || criteria.isFollowUp;
  return status === 'published' && hasAudience ? criteria : null;
}

/** True when a user can qualify under `current` without qualifying under `previous`. */
export function hasWiderAudience(current: AlertCriteria, previous: AlertCriteria | null): boolean {
  if (!previous) return true;
  const flags = ['meetsAllLevel', 'isRateBroadcast', 'isFollowUp'] as const;
  return (
    current.importance > previous.importance ||
    !isSubset(previous.companyIds, current.companyIds) ||
    flags.some((flag) => current[flag] && !previous[flag])
  );
}

/** A denial counts from any source: the feed already shows the report that it answers as denied. */
export function isFollowUp({ reading, standing }: Pick<EventRow, 'reading' | 'standing'>): boolean {
  if (reading.stage === 'denial') return true;
  const isResumption = reading.topic === 'halt' && reading.facts.action === 'resumption';
  return standing === 'official' && (isResumption || ANSWER_STAGES.includes(reading.stage));
}

/** True when consolidated results have replaced standalone ones that moved in the opposite direction. */
export function hasReversedResults(previous: EventRow, current: EventRow): boolean {
  return getProfitDirection(previous, 'standalone') * getProfitDirection(current, 'consolidated') < 0;
}

function getProfitDirection({ reading }: EventRow, basis: ResultsFigures['basis']): number {
  const change = reading.topic === 'results' && reading.facts.basis === basis && compareProfit(reading.facts);
  return change ? PROFIT_DIRECTIONS[change.kind] : 0;
}
