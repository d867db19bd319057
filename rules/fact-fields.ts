import { range } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { Schema } from 'yup';
import type { Topic } from './events';
import { normalizeDigits } from './folding';
import { createEditorTextSchema } from './review';
import { sanitizeLine } from './sanitize';
import { createTypedNumberSchema, createTypedTextSchema, ISO_TIME_PATTERN } from './typed-input';

// The facts that an editor can enter. The form and the server are both built from these tables.

export const RATE_DECISIONS = ['raised', 'cut', 'unchanged'] as const;
export const DEFAULT_CURRENCY = 'EGP';

const MAX_INSTALMENT_COUNT = 6;
const MAX_SHARE_PRICE = 100_000;
const MAX_AMOUNT = 1e13;
const MAX_SHARE_RATIO = 1000;
const MAX_COUNT = 1000;
/** Rejects a change that was typed in percentage points. */
const MIN_RATE_CHANGE_BASIS_POINTS = 10;
const MAX_RATE_CHANGE_BASIS_POINTS = 1500;

export type FactValue = string | number;

interface FactRule {
  input: 'money' | 'signed_money' | 'number' | 'date' | 'time' | 'text' | 'choice';
  /** Accepts the value as typed. Its messages are `ReviewInputError` keys. */
  schema: Schema<FactValue | null, object, null, 'd'>;
  options?: readonly string[];
}

const numberSchema = createTypedNumberSchema('number_invalid').max(MAX_AMOUNT, 'number_invalid');
const positiveSchema = numberSchema.positive('number_invalid');
const integerSchema = positiveSchema.integer('number_invalid');
const codeSchema = createTypedTextSchema((text) => normalizeDigits(sanitizeLine(text)));

const PRICE: FactRule = { input: 'money', schema: positiveSchema.max(MAX_SHARE_PRICE, 'number_invalid') };
const AMOUNT: FactRule = { input: 'money', schema: positiveSchema };
const PROFIT: FactRule = { input: 'signed_money', schema: numberSchema.min(-MAX_AMOUNT, 'number_invalid') };
const PERCENT: FactRule = { input: 'number', schema: positiveSchema.max(100, 'number_invalid') };
const COUNT: FactRule = { input: 'number', schema: integerSchema.max(MAX_COUNT, 'number_invalid') };
const DATE: FactRule = {
  input: 'date',
  schema: codeSchema.test(
    'date',
    'date_invalid',
    (day) => day === null || (day.startsWith('20') && DateTime.fromFormat(day, 'yyyy-MM-dd').isValid),
  ),
};

function createChoice(options: readonly string[]): FactRule {
  return { input: 'choice', options, schema: codeSchema.oneOf(options, 'required') };
}

/** By the fact's path in a reading, with `_` between its parts. */
const FACT_RULES = {
  basis: createChoice(['consolidated', 'standalone']),
  period_start: DATE,
  period_end: DATE,
  netProfit: PROFIT,
  priorNetProfit: PROFIT,
  revenue: AMOUNT,
  standalone_netProfit: PROFIT,
  standalone_priorNetProfit: PROFIT,
  currency: {
    input: 'choice',
    options: [DEFAULT_CURRENCY, 'USD', 'EUR'],
    schema: codeSchema.matches(/^[A-Z]{3}$/, 'required'),
  },
  perShare: PRICE,
  totalAmount: AMOUNT,
  couponNumber: COUNT,
  cutOffDate: DATE,
  exDate: DATE,
  paymentDate: DATE,
  shareRatio: { input: 'number', schema: positiveSchema.max(MAX_SHARE_RATIO, 'number_invalid') },
  oldCapital: AMOUNT,
  newCapital: AMOUNT,
  pricePerShare: PRICE,
  subscriptionStart: DATE,
  subscriptionEnd: DATE,
  value: AMOUNT,
  stakePercent: PERCENT,
  resultingStakePercent: {
    input: 'number',
    schema: numberSchema.min(0, 'number_invalid').max(100, 'number_invalid'),
  },
  bidder_ar: { input: 'text', schema: createEditorTextSchema('titleAr') },
  bidder_en: { input: 'text', schema: createEditorTextSchema('titleEn') },
  offerStart: DATE,
  offerEnd: DATE,
  reason: createChoice([
    'price_limit',
    'pending_reply',
    'pending_disclosure',
    'late_statements',
    'tender_offer',
    'capital_change',
    'regulator_decision',
  ]),
  durationMinutes: COUNT,
  type: createChoice(['ordinary', 'extraordinary', 'both']),
  date: DATE,
  time: { input: 'time', schema: codeSchema.matches(ISO_TIME_PATTERN, 'date_invalid') },
  decision: createChoice(RATE_DECISIONS),
  changeBasisPoints: {
    input: 'number',
    schema: integerSchema
      .min(MIN_RATE_CHANGE_BASIS_POINTS, 'number_invalid')
      .max(MAX_RATE_CHANGE_BASIS_POINTS, 'number_invalid')
      .when('decision', { is: 'unchanged', then: (schema) => schema.transform(() => null) }),
  },
  depositRatePercent: PERCENT,
  lendingRatePercent: PERCENT,
} satisfies Record<string, FactRule>;

export type FactName = keyof typeof FACT_RULES | 'action';

export interface FactField extends FactRule {
  /** Unique within a topic. It equals `fact`, except for the field of an instalment. */
  name: string;
  fact: FactName;
  /** Counts from 1. */
  instalmentNumber?: number;
}

function createFields(...facts: (keyof typeof FACT_RULES)[]): FactField[] {
  return facts.map((fact) => ({ ...FACT_RULES[fact], name: fact, fact }));
}

function createActionField(...options: string[]): FactField {
  return { ...createChoice(options), name: 'action', fact: 'action' };
}

/** The dates of the first instalment are those of the dividend. */
function createInstalmentFields(index: number): FactField[] {
  const fields = createFields('perShare', ...(index === 0 ? [] : ENTITLEMENT_DATES));
  return fields.map((field) => ({
    ...field,
    name: `instalments_${index}_${field.fact}`,
    instalmentNumber: index + 1,
  }));
}

export const ENTITLEMENT_DATES = ['cutOffDate', 'exDate', 'paymentDate'] as const;

/** In the order of the form, the main figure first. */
const FIELDS_BY_TOPIC: Partial<Record<Topic, FactField[]>> = {
  results: [
    ...createFields('netProfit', 'priorNetProfit', 'revenue', 'currency', 'period_start', 'period_end'),
    ...createFields('basis', 'standalone_netProfit', 'standalone_priorNetProfit'),
  ],
  dividend: [
    ...createFields('perShare', 'currency', ...ENTITLEMENT_DATES, 'totalAmount', 'couponNumber'),
    ...range(MAX_INSTALMENT_COUNT).flatMap(createInstalmentFields),
  ],
  capital: [
    createActionField('bonus', 'rights', 'split', 'reverse_split', 'increase', 'decrease'),
    ...createFields('shareRatio', 'oldCapital', 'newCapital', 'pricePerShare', 'currency'),
    ...createFields(...ENTITLEMENT_DATES, 'subscriptionStart', 'subscriptionEnd'),
  ],
  deal: [
    createActionField('tender_offer', 'acquisition', 'merger', 'stake_sale'),
    ...createFields('pricePerShare', 'value', 'currency', 'stakePercent', 'resultingStakePercent'),
    ...createFields('offerStart', 'offerEnd', 'bidder_ar', 'bidder_en'),
  ],
  halt: [
    createActionField('suspension', 'resumption', 'delisting'),
    ...createFields('reason', 'date', 'time', 'durationMinutes'),
  ],
  ipo: createFields('pricePerShare', 'currency', 'stakePercent', 'subscriptionStart', 'subscriptionEnd'),
  assembly: createFields('type', 'date', 'time'),
  rate: createFields('decision', 'changeBasisPoints', 'depositRatePercent', 'lendingRatePercent'),
  routine: createFields('date'),
};

export function listFactFields(topic: Topic | null): FactField[] {
  return (topic && FIELDS_BY_TOPIC[topic]) ?? [];
}

export function isMoneyField({ input }: FactField): boolean {
  return input === 'money' || input === 'signed_money';
}

export function isFigureField(field: FactField): boolean {
  return field.input === 'number' || isMoneyField(field);
}
