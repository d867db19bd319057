import { array, object, string, type ObjectSchema, type StringSchema } from 'yup';
import { containsAdvice } from './advice';
import { EXPLAINED_IMPORTANCE } from './events';
import type { Language } from './language';
import { MAX_EXPLANATION_LENGTH } from './limits';
import { sanitizeLine, sanitizeText } from './sanitize';
import { createTypedTextSchema } from './typed-input';

/** Why an event is in the review queue. Only `advice` keeps it from being published. */
export const FLAG_REASONS = [
  'advice',
  'advice_reports',
  'implausible_figures',
  'impossible_date',
  'facts_changed',
  'unconfirmed_figure',
  'disputed_correction',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

export const REVIEW_LISTS = ['flagged', 'reported', 'documents', 'published', 'hidden'] as const;
export type ReviewList = (typeof REVIEW_LISTS)[number];

export const EDITOR_ACTION_TYPES = [
  'add_event',
  'approve',
  'confirm_figures',
  'edit_text',
  'reset_text',
  'set_importance',
  'reset_importance',
  'set_companies',
  'reset_companies',
  'correct_facts',
  'reset_facts',
  'undo',
  'merge',
  'split',
  'hide',
  'restore',
  'add_calendar_entry',
  'edit_calendar_entry',
  'delete_calendar_entry',
] as const;
export type EditorActionType = (typeof EDITOR_ACTION_TYPES)[number];

/** The messages of the editors' schemas. They are keys, which each form translates. */
export type ReviewInputError =
  | 'required'
  | 'too_long'
  | 'contains_advice'
  | 'too_many_companies'
  | 'number_invalid'
  | 'url_invalid'
  | 'date_invalid'
  | 'end_before_start'
  | 'ex_date_mismatch'
  | 'payment_before_cut_off'
  | 'instalment_sum_mismatch'
  | 'lending_below_deposit';

export const TEXT_FIELDS_BY_LANGUAGE = {
  ar: ['titleAr', 'whyAr', 'summaryAr'],
  en: ['titleEn', 'whyEn', 'summaryEn'],
} as const;
export const TEXT_FIELDS = [...TEXT_FIELDS_BY_LANGUAGE.ar, ...TEXT_FIELDS_BY_LANGUAGE.en] as const;
export type TextField = (typeof TEXT_FIELDS)[number];
export type TextValues = Record<TextField, string | null>;

const MAX_TITLE_LENGTH = 200;
const MAX_SUMMARY_LENGTH = 1500;
export const MAX_TEXT_LENGTHS: Record<TextField, number> = {
  titleAr: MAX_TITLE_LENGTH,
  titleEn: MAX_TITLE_LENGTH,
  whyAr: MAX_EXPLANATION_LENGTH,
  whyEn: MAX_EXPLANATION_LENGTH,
  summaryAr: MAX_SUMMARY_LENGTH,
  summaryEn: MAX_SUMMARY_LENGTH,
};
export const MAX_EVENT_COMPANY_COUNT = 20;

export const eventCompanyIdsSchema = array(string().required())
  .max(MAX_EVENT_COMPANY_COUNT, 'too_many_companies')
  .required();

export function getFieldLanguage(field: TextField): Language {
  return field.endsWith('Ar') ? 'ar' : 'en';
}

export function isExplanationField(field: TextField): boolean {
  return field === 'whyAr' || field === 'whyEn';
}

/** True when the stored text of `field` holds its event. Only a composed explanation is checked strictly. */
export function hasAdvice(event: TextValues, field: TextField, isEdited = false): boolean {
  return containsAdvice(event[field] ?? '', isExplanationField(field) && !isEdited ? 'strict' : 'source');
}

/** The schema of a text that an editor writes. A value equal to `keptText` is not the editor's, and always passes. */
export function createEditorTextSchema(
  field: TextField,
  keptText: string | null = null,
): StringSchema<string | null, object, null, 'd'> {
  const isEditorText = (text: string | null): text is string => text !== null && text !== keptText;
  return createTypedTextSchema(getSanitizer(field))
    .test('max', 'too_long', (text) => !isEditorText(text) || text.length <= MAX_TEXT_LENGTHS[field])
    .test('advice', 'contains_advice', (text) => !isEditorText(text) || !containsAdvice(text, 'source'));
}

/** The schema of a text edit of `event`. A source's text may stay as it is, whatever its length. */
export function createTextEditSchema(event: TextValues & { importance: number }): ObjectSchema<TextValues> {
  function createFieldSchema(field: TextField): ReturnType<typeof createEditorTextSchema> {
    return createEditorTextSchema(field, hasAdvice(event, field) ? null : normalizeText(field, event[field]));
  }
  const needsExplanation = event.importance >= EXPLAINED_IMPORTANCE;
  return object({
    titleAr: createFieldSchema('titleAr').when('titleEn', {
      is: null,
      then: (schema) => schema.required('required'),
    }),
    titleEn: createFieldSchema('titleEn'),
    whyAr: createFieldSchema('whyAr').test(
      'required',
      'required',
      (text) => text !== null || !needsExplanation,
    ),
    whyEn: createFieldSchema('whyEn'),
    summaryAr: createFieldSchema('summaryAr'),
    summaryEn: createFieldSchema('summaryEn'),
  });
}

/** Returns the fields of a validated edit that differ from `current`. */
export function listChangedFields(current: TextValues, edited: TextValues): TextField[] {
  return TEXT_FIELDS.filter((field) => edited[field] !== normalizeText(field, current[field]));
}

function normalizeText(field: TextField, text: string | null): string | null {
  return getSanitizer(field)(text ?? '') || null;
}

function getSanitizer(field: TextField): (text: string) => string {
  return field === 'summaryAr' || field === 'summaryEn' ? sanitizeText : sanitizeLine;
}
