import { isEqual, omitBy, uniqWith } from 'es-toolkit';
import type { EventRow } from '../events/tables';
import type { EventOverrides, Flag } from '../model/event';
import type { Transaction } from '../platform/db/database';

export type OverriddenEvent = Pick<EventRow, 'overrides' | 'importance' | 'reading'>;

export async function saveOverrides(
  transaction: Transaction,
  eventId: string,
  overrides: EventOverrides,
): Promise<void> {
  await transaction
    .updateTable('events')
    .set({ overrides: JSON.stringify(overrides) })
    .where('id', '=', eventId)
    .execute();
}

/** A new `facts_changed` approval replaces the previous one: the edits fit one set of facts only. */
export function approveFlags(overrides: EventOverrides, flags: Flag[]): EventOverrides {
  const isFactsFlag = (flag: Flag): boolean => flag.reason === 'facts_changed';
  const previousFlags = overrides.approvedFlags ?? [];
  const keptFlags = flags.some(isFactsFlag)
    ? previousFlags.filter((flag) => !isFactsFlag(flag))
    : previousFlags;
  return { ...overrides, approvedFlags: mergeFlags(keptFlags, flags) };
}

/**
 * The survivor's overrides win, and those of the merged event fill the gaps. The exception is a lowered importance:
 * demoting a duplicate must not demote the event that it duplicates.
 */
export function mergeOverrides(survivor: OverriddenEvent, merged: OverriddenEvent): EventOverrides {
  const { overrides: kept } = survivor;
  const { overrides: inherited } = merged;
  const inheritedImportance = merged.importance >= survivor.importance ? inherited.importance : undefined;
  const hasSameTopic = merged.reading.topic === survivor.reading.topic;
  return {
    importance: kept.importance ?? inheritedImportance,
    companyIds: kept.companyIds ?? inherited.companyIds,
    corrections: kept.corrections ?? (hasSameTopic ? inherited.corrections : undefined),
    text: (kept.text ?? inherited.text) && { ...inherited.text, ...kept.text },
    approvedFlags: mergeFlags(kept.approvedFlags, inherited.approvedFlags),
    confirmedFlags: mergeFlags(kept.confirmedFlags, inherited.confirmedFlags),
  };
}

/** Returns a survivor's `overrides` without those that it has only from a merged event. */
export function omitInheritedOverrides(
  overrides: EventOverrides,
  beforeMerge: EventOverrides,
  inherited: EventOverrides,
): EventOverrides {
  const text = omitInherited(overrides.text ?? {}, beforeMerge.text ?? {}, inherited.text ?? {});
  return {
    ...omitInherited(overrides, beforeMerge, inherited),
    text: Object.keys(text).length > 0 ? text : undefined,
  };
}

function omitInherited<Values extends object>(
  values: Values,
  beforeMerge: Values,
  inherited: Values,
): Partial<Values> {
  return omitBy(
    values,
    (value, key) => !(key in beforeMerge) && isEqual(value, inherited[key as keyof Values]),
  );
}

export function mergeFlags(firstFlags: Flag[] = [], secondFlags: Flag[] = []): Flag[] {
  return uniqWith([...firstFlags, ...secondFlags], isEqual);
}
