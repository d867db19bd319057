import { DEFAULT_FEED_IMPORTANCE, HIGH_IMPORTANCE } from '@egx/rules/events';
import type { ImportanceReason } from '../../model/event';
import type { Development } from '../../model/matter';
import { sumImportance } from '../importance';

/** A follow-up takes the place of what it changes, and a repeat does not alert again. */
export function adjustImportance(reasons: ImportanceReason[], development: Development): ImportanceReason[] {
  const { inheritedImportance } = development;
  const raisedReasons: ImportanceReason[] =
    inheritedImportance > sumImportance(reasons)
      ? [{ code: 'follow_up', points: inheritedImportance }]
      : reasons;
  const ceiling = getCeiling(development);
  return ceiling && ceiling.points < sumImportance(raisedReasons) ? [ceiling] : raisedReasons;
}

function getCeiling({ isSuperseded, isRepeat, isOvertaken }: Development): ImportanceReason | null {
  if (isSuperseded) return { code: 'superseded', points: DEFAULT_FEED_IMPORTANCE };
  if (isRepeat) return { code: 'repeat', points: HIGH_IMPORTANCE - 1 };
  return isOvertaken ? { code: 'superseded', points: HIGH_IMPORTANCE } : null;
}
