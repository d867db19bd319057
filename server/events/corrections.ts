import type { FactValues } from '@egx/rules/corrections';
import { isMaterialTopic, type Standing, type Topic } from '@egx/rules/events';
import { isFigureField, listFactFields } from '@egx/rules/fact-fields';
import { omit, pick, pickBy } from 'es-toolkit';
import type { Correction, EventOverrides, Flag } from '../model/event';
import { listActions, type Action, type Reading } from '../model/reading';
import { getFactValues, setFactValues } from './fact-values';

/** A correction of the press lapses when a filing joins the event, whose facts are then all shown as official. */
export function listActiveCorrections(
  { corrections = [] }: EventOverrides,
  standing: Standing,
): Correction[] {
  return corrections.filter(({ isOfficial }) => isOfficial === (standing === 'official'));
}

/** Returns what `reading` says of `topic`, which may be nothing. */
export function getAction(reading: Reading, topic: Topic): Action {
  const action = listActions(reading).find((candidate) => candidate.topic === topic);
  return pick(action ?? { topic, stage: reading.stage, facts: {} }, ['topic', 'stage', 'facts']) as Action;
}

/** Returns the sources' `reading` as editors corrected it. */
export function applyCorrections(reading: Reading, corrections: Correction[]): Reading {
  if (corrections.length === 0) return reading;
  const mainCorrection = corrections.find(({ otherAction }) => !otherAction);
  const main = mainCorrection ? applyCorrection(reading, mainCorrection) : getAction(reading, reading.topic);
  const otherActions = (reading.otherActions ?? [])
    .map((action) => {
      const correction = corrections.find(({ otherAction }) => otherAction === action.topic);
      return correction ? applyCorrection(reading, correction) : action;
    })
    .filter(({ topic }) => isMaterialTopic(topic) && topic !== main.topic);
  return {
    // The kind of a filing selects its wording, and is as wrong as its topic was.
    ...omit(reading, main.topic === reading.topic ? ['otherActions'] : ['otherActions', 'kind']),
    ...main,
    ...(otherActions.length > 0 && { otherActions }),
  };
}

/** Flags the corrected facts for which the sources now give a third value. */
export function findDisputeFlag(reading: Reading, corrections: Correction[]): Flag | false {
  const disputes = corrections
    .map((correction): FactValues => {
      const { values, sourceValues } = correction;
      return pickBy(
        getFactValues(findDisplacedResults(reading, correction) ?? getAction(reading, correction.topic)),
        (value, name) => name in values && value !== values[name] && value !== sourceValues[name],
      );
    })
    .filter((values) => Object.keys(values).length > 0);
  return disputes.length > 0 && { reason: 'disputed_correction', evidence: { disputes } };
}

/** True when an editor has entered figures in place of any that the plausibility check withheld. */
export function hasCorrectedFigures({ topic, values }: Pick<Correction, 'topic' | 'values'>): boolean {
  return listFactFields(topic).some((field) => isFigureField(field) && field.name in values);
}

function applyCorrection(reading: Reading, correction: Correction): Action {
  const source = getAction(reading, correction.topic);
  const action = { ...source, stage: correction.stage ?? source.stage };
  const standalone = findDisplacedResults(reading, correction);
  if (!standalone) return setFactValues(action, correction.values);
  return {
    ...action,
    facts: { ...action.facts, standalone: setFactValues(standalone, correction.values).facts },
  } as Action;
}

/** Returns the standalone results that `correction` is about, once consolidated ones have come to lead the event. */
function findDisplacedResults(reading: Reading, { sourceValues }: Correction): Action | undefined {
  const facts =
    reading.topic === 'results' && sourceValues.basis === 'standalone' && reading.facts.standalone;
  return facts ? { topic: 'results', stage: reading.stage, facts } : undefined;
}
