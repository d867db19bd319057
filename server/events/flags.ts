import { isEqual } from 'es-toolkit';
import type { EventOverrides, EventSubject, Flag, StoredItem } from '../model/event';
import { lacksSize, listActions } from '../model/reading';
import type { EventRow } from './tables';

export function createFiguresFlag({ reading }: StoredItem): Flag {
  return { reason: 'implausible_figures', evidence: reading.facts };
}

/** True until an editor confirms the figures. Approving the flag publishes the event without them. */
export function hasImplausibleFigures({ flags, overrides }: Pick<EventRow, 'flags' | 'overrides'>): boolean {
  return [...flags, ...(overrides.approvedFlags ?? [])].some(
    (flag) => flag.reason === 'implausible_figures' && !includesFlag(overrides.confirmedFlags, flag),
  );
}

export function createDateFlag({ publisher, sourceId }: StoredItem): Flag {
  return { reason: 'impossible_date', evidence: { publisher, sourceId } };
}

/** A scan shows the size of an action, and neither a second reading nor an editor has confirmed it. */
export function findUnconfirmedFigureFlag({
  items,
  reading,
}: Pick<EventSubject, 'items' | 'reading'>): Flag | false {
  const isUnconfirmed =
    items.some((item) => item.documentFindings?.hasUnconfirmedFigure) && listActions(reading).some(lacksSize);
  return isUnconfirmed && { reason: 'unconfirmed_figure', evidence: {} };
}

/** An edit approves this flag for the facts of its time, so it appears only when they change afterwards. */
export function createFactsFlag({ reading, standing }: Pick<EventSubject, 'reading' | 'standing'>): Flag {
  const { topic, stage, facts } = reading;
  return { reason: 'facts_changed', evidence: { topic, stage, facts, standing } };
}

/** True when `overrides` holds a judgement that new facts can make wrong. */
export function dependsOnFacts(overrides: EventOverrides): boolean {
  return overrides.text !== undefined || overrides.importance !== undefined;
}

export function includesFlag(flags: Flag[] | undefined, flag: Flag): boolean {
  return flags?.some((other) => isEqual(other, flag)) ?? false;
}
