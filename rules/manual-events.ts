import { object, string, type ObjectSchema } from 'yup';
import type { Topic } from './events';
import { createEditorTextSchema, type TextValues } from './review';
import { sanitizeLine } from './sanitize';
import { createTypedTextSchema } from './typed-input';

/** Who published the statement. Every origin except `press` makes the event official. */
export const SOURCE_ORIGINS = ['egx', 'fra', 'cbe', 'press'] as const;
export type SourceOrigin = (typeof SOURCE_ORIGINS)[number];

export const STATEMENT_TEXT_FIELDS = ['titleAr', 'summaryAr', 'titleEn', 'summaryEn'] as const;

const MAX_URL_LENGTH = 2000;

/** The source of a manual event. */
export interface StatementInput extends Pick<TextValues, (typeof STATEMENT_TEXT_FIELDS)[number]> {
  origin: SourceOrigin;
  url: string;
}

/** Its messages are `ReviewInputError` keys. A rate decision needs no title. */
export function createStatementSchema(topic: Topic | null): ObjectSchema<StatementInput> {
  return object({
    titleAr: createEditorTextSchema('titleAr').test(
      'required',
      'required',
      (title) => title !== null || topic === 'rate',
    ),
    titleEn: createEditorTextSchema('titleEn').when('summaryEn', {
      is: null,
      otherwise: (schema) => schema.required('required'),
    }),
    summaryAr: createEditorTextSchema('summaryAr'),
    summaryEn: createEditorTextSchema('summaryEn'),
    origin: string().oneOf(SOURCE_ORIGINS, 'required').required('required'),
    url: createTypedTextSchema(sanitizeLine)
      .required('url_invalid')
      .max(MAX_URL_LENGTH, 'url_invalid')
      .matches(/^https?:\/\/([a-z\d-]+\.)+[a-z]{2,}([/?#]\S*)?$/i, 'url_invalid'),
  });
}
