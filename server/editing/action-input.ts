import { classificationSchema, createFactsSchema, type FactValues } from '@egx/rules/corrections';
import type { Stage, Topic } from '@egx/rules/events';
import { DEFAULT_CURRENCY, isMoneyField, listFactFields } from '@egx/rules/fact-fields';
import { difference, pickBy } from 'es-toolkit';
import { getFactValues } from '../events/fact-values';
import type { Action } from '../model/reading';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';

/** Changes to one action, as typed. What it leaves out stays, and a null fact is removed. */
export interface ActionInput {
  topic?: Topic | null;
  stage?: Stage | null;
  values?: FactValues;
}

interface ParsedAction {
  topic: Topic;
  stage: Stage;
  /** Every fact of the action. */
  values: FactValues;
}

/** Applies `input` to `action`, which has the input's topic, and validates the result. */
export function parseActionInput(
  action: Action,
  input: ActionInput,
  { isManual = false } = {},
): ParsedAction {
  const { topic, stage } = parseInput(classificationSchema, {
    topic: action.topic,
    stage: input.stage ?? action.stage,
  });
  const fields = listFactFields(topic);
  const [unknownName] = difference(
    Object.keys(input.values ?? {}),
    fields.map(({ name }) => name),
  );
  if (unknownName !== undefined)
    throw new ApiError('INVALID_INPUT', `Topic ${topic} has no fact "${unknownName}"`, { field: 'facts' });

  const currentValues = getFactValues(action);
  const values = parseInput(createFactsSchema(topic, { isManual }), { ...currentValues, ...input.values });
  const changes = diffValues(currentValues, values);
  const needsCurrency =
    !values.currency && fields.some((field) => isMoneyField(field) && changes[field.name]);
  return { topic, stage, values: needsCurrency ? { ...values, currency: DEFAULT_CURRENCY } : values };
}

/** Returns the entries of `values` that differ from `baseValues`. */
export function diffValues(baseValues: FactValues, values: FactValues): FactValues {
  return pickBy(values, (value, name) => (value ?? null) !== (baseValues[name] ?? null));
}
