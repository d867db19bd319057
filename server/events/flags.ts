import { isEqual } from 'es-toolkit';
import type { EventOverrides, EventSubject, Flag, StoredItem } from '../model/event';

export function createFiguresFlag({ reading }: StoredItem): Flag {
  return { reason: 'implausible_figures', evidence: reading.facts };
}

export function createDateFlag({ publisher, sourceId }: StoredItem): Flag {
  return { reason: 'impossible_date', evidence: { publisher, sourceId } };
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
