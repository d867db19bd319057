import { HIGH_IMPORTANCE, MAX_IMPORTANCE } from '@egx/rules/events';
import { isSubset } from 'es-toolkit';
import type { EventRow } from '../events/tables';

/** Alert level `all` takes a stock's official events from this importance. */
const ALL_LEVEL_IMPORTANCE = 3;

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

/** The press changes no official terms, but the feed already shows a report that it denies as denied. */
function isFollowUp({ reading, standing, development }: EventRow): boolean {
  if (!development?.followedEventIds.length || development.isSuperseded) return false;
  return standing === 'official' || reading.stage === 'denial';
}
