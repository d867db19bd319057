import type { FactValues } from '@egx/rules/corrections';
import { isMaterialTopic, type Topic } from '@egx/rules/events';
import { listFactFields } from '@egx/rules/fact-fields';
import { isEqual, omit } from 'es-toolkit';
import { isEmpty } from 'es-toolkit/compat';
import {
  applyCorrections,
  getAction,
  hasCorrectedFigures,
  listActiveCorrections,
} from '../events/corrections';
import { deriveSourceReading } from '../events/derive';
import { getFactValues } from '../events/fact-values';
import { loadEventInputs } from '../events/inputs';
import type { EventRow } from '../events/tables';
import type { Correction, EventOverrides, Flag } from '../model/event';
import type { Reading } from '../model/reading';
import type { Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { approveFlags } from '../review/overrides';
import type { Runtime } from '../runtime';
import { diffValues, parseActionInput, type ActionInput } from './action-input';
import { parseCompanyIds } from './company-ids';
import { runEventAction, type EditRequest } from './run-action';

export interface CorrectionInput extends ActionInput {
  companyIds?: string[] | null;
  /** The topic of the action to correct, when that is not the event's main one. */
  otherAction?: Topic | null;
}

export function correctEvent(request: EditRequest, input: CorrectionInput): Promise<EventRow> {
  return runEventAction(request, 'correct_facts', (event, transaction) =>
    prepareCorrection(transaction, request.runtime, event, input),
  );
}

/** Returns the event to the companies and the facts that its sources give. */
export function resetCorrections(request: EditRequest): Promise<EventRow> {
  return runEventAction(request, 'reset_facts', ({ overrides, reading }) => ({
    overrides: omit(omitOutdatedText(overrides, [reading.topic]), ['companyIds', 'corrections']),
  }));
}

/** Returns the overrides and the reading of `event` after `input`. Only what differs from the sources is overridden. */
export async function prepareCorrection(
  transaction: Transaction,
  runtime: Runtime,
  event: EventRow,
  input: CorrectionInput,
): Promise<Pick<EventRow, 'overrides' | 'reading'>> {
  const inputs = (await loadEventInputs(transaction, runtime, [event])).get(event.id);
  if (!inputs) throw new ApiError('NOT_FOUND', `Event ${event.id} has no source`);
  const corrections = listActiveCorrections(event.overrides, event.standing);
  const sourceReading = deriveSourceReading(inputs);
  const reading = applyCorrections(sourceReading, corrections);
  assertOtherAction(reading, input);

  const otherAction = input.otherAction ?? undefined;
  const previousTopic = otherAction ?? reading.topic;
  const action = getAction(reading, input.topic ?? previousTopic);
  const { topic, stage, values } = parseActionInput(action, input);
  const changes = diffValues(getFactValues(action), values);
  const companyIds = parseCompanyIds(runtime, input.companyIds ?? []);
  const hasNewCompanies = Boolean(input.companyIds) && !isEqual(companyIds, reading.companyIds);
  if (topic === previousTopic && stage === action.stage && isEmpty(changes) && !hasNewCompanies)
    return { overrides: event.overrides, reading };

  const sourceAction = getAction(sourceReading, topic);
  const sourceValues = getFactValues(sourceAction);
  const correction: Correction = {
    otherAction,
    topic,
    stage: stage === sourceAction.stage ? undefined : stage,
    values: diffValues(sourceValues, values),
    sourceValues,
    isOfficial: event.standing === 'official',
  };
  const equalsSources =
    topic === (otherAction ?? sourceReading.topic) && !correction.stage && isEmpty(correction.values);
  const otherCorrections = corrections.filter((other) => other.otherAction !== otherAction);
  const newCorrections = equalsSources ? otherCorrections : [...otherCorrections, correction];
  const overrides = {
    ...omitOutdatedText(event.overrides, [topic, previousTopic]),
    ...(hasNewCompanies && { companyIds }),
    corrections: newCorrections.length > 0 ? newCorrections : undefined,
  };
  return {
    overrides: approveFlags(overrides, listResolvedFlags(event.flags, topic, changes)),
    reading: applyCorrections(sourceReading, newCorrections),
  };
}

/** The edited text of a material topic states the facts from before a correction. */
function omitOutdatedText(overrides: EventOverrides, topics: Topic[]): EventOverrides {
  return topics.some(isMaterialTopic) ? omit(overrides, ['text']) : overrides;
}

/** Another action can be corrected, or removed by giving it a topic that is not material. */
function assertOtherAction({ otherActions = [] }: Reading, { otherAction, topic }: CorrectionInput): void {
  if (!otherAction) return;
  if (!otherActions.some((action) => action.topic === otherAction))
    throw new ApiError('INVALID_INPUT', `The event has no other action ${otherAction}`, {
      field: 'otherAction',
    });
  if (topic && topic !== otherAction && isMaterialTopic(topic))
    throw new ApiError('INVALID_INPUT', `topic must be ${otherAction} or not material, got ${topic}`, {
      field: 'topic',
    });
}

/** Returns the flags of the withheld figures or dates that `changes` replace. */
function listResolvedFlags(flags: Flag[], topic: Topic, changes: FactValues): Flag[] {
  const hasNewDate = listFactFields(topic).some(({ name, input }) => input === 'date' && changes[name]);
  return flags.filter(
    ({ reason }) =>
      (reason === 'implausible_figures' && hasCorrectedFigures({ topic, values: changes })) ||
      (reason === 'impossible_date' && hasNewDate),
  );
}
