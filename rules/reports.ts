import { object, string, type InferType } from 'yup';
import { sanitizeText } from './sanitize';
import { createTypedTextSchema } from './typed-input';

export const REPORT_REASONS = ['wrong', 'duplicate', 'advice', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_NOTE_LENGTH = 500;

/** The messages of `reportSchema`. They are keys, which the form translates. */
export type ReportInputError = 'reason_required' | 'note_required' | 'note_too_long';

export const reportSchema = object({
  reason: string().oneOf(REPORT_REASONS, 'reason_required').required('reason_required'),
  note: createTypedTextSchema(sanitizeText)
    .max(MAX_REPORT_NOTE_LENGTH, 'note_too_long')
    .when('reason', { is: 'other', then: (schema) => schema.required('note_required') }),
});
export type ReportInput = InferType<typeof reportSchema>;
