import { DateTime } from 'luxon';
import { object, ref, string, type InferType } from 'yup';
import { normalizeDigits } from './folding';
import { createEditorTextSchema, eventCompanyIdsSchema } from './review';
import { sanitizeLine } from './sanitize';
import { createTypedNumberSchema, createTypedTextSchema } from './typed-input';

// The inputs of a manual event. Their messages are `ReviewInputError` keys.

/** Who published the statement. Every origin except `press` makes the event official. */
export const SOURCE_ORIGINS = ['egx', 'fra', 'cbe', 'press'] as const;
export type SourceOrigin = (typeof SOURCE_ORIGINS)[number];

export const RATE_DECISIONS = ['raised', 'cut', 'unchanged'] as const;

const MAX_URL_LENGTH = 2000;
/** Rejects a change that was typed in percentage points. */
const MIN_RATE_CHANGE_BASIS_POINTS = 10;
const MAX_RATE_CHANGE_BASIS_POINTS = 1500;
const MAX_SHARE_PRICE = 100_000;

const urlSchema = createTypedTextSchema(sanitizeLine)
  .required('url_invalid')
  .max(MAX_URL_LENGTH, 'url_invalid')
  .matches(/^https?:\/\/([a-z\d-]+\.)+[a-z]{2,}([/?#]\S*)?$/i, 'url_invalid');

const positiveNumberSchema = createTypedNumberSchema('number_invalid').positive('number_invalid');
const percentSchema = positiveNumberSchema.max(100, 'number_invalid');

const daySchema = createTypedTextSchema((text) => normalizeDigits(sanitizeLine(text))).test(
  'date',
  'date_invalid',
  (day) => day === null || DateTime.fromFormat(day, 'yyyy-MM-dd').isValid,
);

export const rateDecisionSchema = object({
  decision: string().oneOf(RATE_DECISIONS, 'required').required('required'),
  changeBasisPoints: createTypedNumberSchema('number_invalid').when('decision', {
    is: 'unchanged',
    then: (schema) => schema.transform(() => null),
    otherwise: (schema) =>
      schema
        .required('required')
        .integer('number_invalid')
        .min(MIN_RATE_CHANGE_BASIS_POINTS, 'number_invalid')
        .max(MAX_RATE_CHANGE_BASIS_POINTS, 'number_invalid'),
  }),
  depositRatePercent: percentSchema.required('required'),
  lendingRatePercent: percentSchema.required('required').when('depositRatePercent', {
    is: Number.isFinite,
    then: (schema) => schema.min(ref('depositRatePercent'), 'lending_below_deposit'),
  }),
  url: urlSchema,
});
export type RateDecisionInput = InferType<typeof rateDecisionSchema>;

export const manualEventSchema = object({
  titleAr: createEditorTextSchema('titleAr').required('required'),
  titleEn: createEditorTextSchema('titleEn').when('summaryEn', {
    is: null,
    otherwise: (schema) => schema.required('required'),
  }),
  summaryAr: createEditorTextSchema('summaryAr'),
  summaryEn: createEditorTextSchema('summaryEn'),
  companyIds: eventCompanyIdsSchema,
  origin: string().oneOf(SOURCE_ORIGINS, 'required').required('required'),
  url: urlSchema,
});
export type ManualEventInput = InferType<typeof manualEventSchema>;

export const ipoTermsSchema = object({
  pricePerShare: positiveNumberSchema.max(MAX_SHARE_PRICE, 'number_invalid'),
  stakePercent: percentSchema,
  subscriptionStart: daySchema,
  subscriptionEnd: daySchema.test('order', 'end_before_start', (end, { parent }) => {
    const { subscriptionStart } = parent as { subscriptionStart: string | null };
    return !end || !subscriptionStart || end >= subscriptionStart;
  }),
});
export type IpoTermsInput = InferType<typeof ipoTermsSchema>;
