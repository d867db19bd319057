import { DEFAULT_FEED_IMPORTANCE, HIGH_IMPORTANCE } from '@egx/rules/events';
import type { ImportanceReason } from '../../model/event';
import type { Development } from '../../model/matter';
import { sumImportance } from '../importance';

/** A follow-up takes the place of what it changes, and a repeat does not alert again. */
export function adjustImportance(
  reasons: ImportanceReason[],
  { isSuperseded, isRepeat, inheritedImportance }: Development,
): ImportanceReason[] {
  const importance = sumImportance(reasons);
  if (isSuperseded)
    return importance > DEFAULT_FEED_IMPORTANCE
      ? [{ code: 'superseded', points: DEFAULT_FEED_IMPORTANCE }]
      : reasons;
  if (inheritedImportance > importance) return [{ code: 'follow_up', points: inheritedImportance }];
  return isRepeat && importance >= HIGH_IMPORTANCE
    ? [{ code: 'repeat', points: HIGH_IMPORTANCE - 1 }]
    : reasons;
}
