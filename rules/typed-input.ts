import { number, string, type NumberSchema, type StringSchema } from 'yup';
import { normalizeDigits } from './folding';

export const ISO_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
/** Some keypads have no decimal point. Before three digits, a comma could also separate thousands. */
const DECIMAL_COMMA = /,(?=\d{1,2}$)/;

/** A separator that repeats cannot be a decimal sign. */
const REPEATED_GROUPS = /^-?[1-9]\d{0,2}([.,،'’\s])\d{3}(\1\d{3})+$/;

/** Removes the separators of a whole number such as `1.500.000`. Returns any other text unchanged. */
export function removeRepeatedSeparators(text: string): string {
  return REPEATED_GROUPS.test(text) ? text.replace(/[^\d-]/g, '') : text;
}

/** Sanitizes typed text. Empty text becomes null. */
export function createTypedTextSchema(
  sanitize: (text: string) => string,
): StringSchema<string | null, object, null, 'd'> {
  return string()
    .transform((value: unknown) => (typeof value === 'string' ? sanitize(value) || null : value))
    .nullable()
    .defined()
    .default(null);
}

/** Accepts a number, or one typed in Western or Arabic-Indic digits. Empty text becomes null. */
export function createTypedNumberSchema(message: string): NumberSchema<number | null, object, null, 'd'> {
  return number()
    .transform((value: unknown, input: unknown) => {
      if (typeof input !== 'string') return value;
      const text = removeRepeatedSeparators(normalizeDigits(input).trim());
      return text === '' ? null : Number(text.replace(DECIMAL_COMMA, '.'));
    })
    .typeError(message)
    .nullable()
    .defined()
    .default(null);
}
