import { sum } from 'es-toolkit';
import { object, string, type ObjectSchema } from 'yup';
import { isPublishableTopic, STAGES, TOPICS, type Topic } from './events';
import { listFactFields, type FactField, type FactName, type FactValue } from './fact-fields';
import { countDaysBetween } from './market-time';
import type { ReviewInputError } from './review';

export const EDITABLE_TOPICS = TOPICS.filter(isPublishableTopic);

/** The ex-date is the next session, which a holiday can delay. */
const MAX_EX_DATE_DELAY_DAYS = 10;
/** Filings round their instalments. */
const INSTALMENT_SUM_TOLERANCE = 0.01;

/** Facts by `FactField.name`. Null and undefined both mean that the fact is not stated. */
export type FactValues = Partial<Record<string, FactValue | null>>;

/** A fact as the API carries it. */
export interface FactEntry {
  name: string;
  value?: string | null;
}

/** A fact cannot be less than the one that it maps to. */
const LOWER_BOUNDS: Partial<Record<FactName, [FactName, ReviewInputError]>> = {
  period_end: ['period_start', 'end_before_start'],
  subscriptionEnd: ['subscriptionStart', 'end_before_start'],
  offerEnd: ['offerStart', 'end_before_start'],
  exDate: ['cutOffDate', 'ex_date_mismatch'],
  paymentDate: ['cutOffDate', 'payment_before_cut_off'],
  lendingRatePercent: ['depositRatePercent', 'lending_below_deposit'],
};

export const classificationSchema = object({
  topic: string().oneOf(EDITABLE_TOPICS, 'required').required('required'),
  stage: string().oneOf(STAGES, 'required').required('required'),
});

/** The schema of all facts of `topic`. A manual rate decision is worded from its facts alone, so it needs all. */
export function createFactsSchema(topic: Topic | null, { isManual = false } = {}): ObjectSchema<FactValues> {
  const isRequired = isManual && topic === 'rate';
  const entries = listFactFields(topic).map((field) => {
    const schema = field.schema.test('consistency', (value, { parent, createError }) => {
      const values = parent as FactValues;
      const isMissing = isRequired && value === null && isFieldRelevant(field, values);
      const message = isMissing ? 'required' : value !== null && findConflict(field, value, values);
      return !message || createError({ message });
    });
    return [field.name, schema] as const;
  });
  return object(Object.fromEntries(entries));
}

/** False for a field that the other values make pointless. The form leaves it out. */
export function isFieldRelevant({ name, fact, instalmentNumber }: FactField, values: FactValues): boolean {
  if (fact === 'changeBasisPoints') return values.decision !== 'unchanged';
  if (values[name]) return true;
  if (fact.startsWith('standalone_')) return values.basis === 'consolidated';
  if (!instalmentNumber) return true;
  // Each amount reveals its instalment's dates, and the amount of the next one.
  const amountIndex = instalmentNumber - (fact === 'perShare' ? 2 : 1);
  return amountIndex < 0 || Boolean(values[`instalments_${amountIndex}_perShare`]);
}

export function toFactEntries(topic: Topic | null, values: FactValues): FactEntry[] {
  return listFactFields(topic).map(({ name }) => ({ name, value: values[name]?.toString() ?? null }));
}

export function toFactValues(entries: FactEntry[]): FactValues {
  return Object.fromEntries(entries.map(({ name, value }) => [name, value ?? null]));
}

function findConflict(
  { name, fact }: FactField,
  value: FactValue,
  values: FactValues,
): ReviewInputError | null {
  if (name === 'perShare')
    return matchesInstalments(Number(value), values) ? null : 'instalment_sum_mismatch';
  const [boundFact, error] = LOWER_BOUNDS[fact] ?? [];
  const bound = boundFact && values[name.replace(fact, boundFact)];
  if (!bound || !error) return null;
  const isLateExDate =
    fact === 'exDate' && countDaysBetween(String(bound), String(value)) > MAX_EX_DATE_DELAY_DAYS;
  return value < bound || isLateExDate ? error : null;
}

function matchesInstalments(perShare: number, values: FactValues): boolean {
  const amounts = listFactFields('dividend')
    .filter(({ name, fact, instalmentNumber }) => instalmentNumber && fact === 'perShare' && values[name])
    .map(({ name }) => Number(values[name]));
  return amounts.length === 0 || Math.abs(sum(amounts) / perShare - 1) <= INSTALMENT_SUM_TOLERANCE;
}
