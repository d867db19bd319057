import { normalizeDigits } from '@egx/rules/folding';
import type { IsoDate, IsoTime } from '@egx/rules/market-time';
import { sanitizeLine } from '@egx/rules/sanitize';
import { compact, uniq } from 'es-toolkit';
import { DateTime } from 'luxon';
import { AmbiguousDateError, CsvInputError } from './errors';
import { normalizeName } from './table';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export interface CellOptions {
  /** Settles dates such as 03/04/2027. */
  dateOrder?: (typeof DATE_ORDERS)[number];
}

const TRUE_WORDS = ['true', 'yes', 'y', '1', 'نعم'];
const FALSE_WORDS = ['false', 'no', 'n', '0', 'لا'];

/** In all date formats, a space stands for any separator. */
const UNAMBIGUOUS_DATE_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yyyy',
  'MMMM d yyyy',
  'EEEE d MMMM yyyy',
  'EEEE MMMM d yyyy',
];
const DAY_MONTH_FORMATS = { dmy: 'd M', mdy: 'M d' };
/** A spreadsheet adds midnight to a date whose cell has a date-time format. */
const MIDNIGHT_PATTERN = /[ T](0?0:00(:00(\.0{1,9})?)?Z?|12:00(:00)? AM)$/i;
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];
const LOCALES = ['en-US', 'ar-EG'];

export function parseTextCell(text: string): string {
  return text;
}

export function parseListCell(text: string): string[] {
  return uniq(compact(text.split(/[|\n]/).map((item) => sanitizeLine(item))));
}

export function parseBooleanCell(text: string): boolean {
  const word = normalizeDigits(text).toLowerCase();
  if (TRUE_WORDS.includes(word)) return true;
  if (FALSE_WORDS.includes(word)) return false;
  throw new CsvInputError('must be true or false');
}

/** Accepts `Rate decision` for `rate_decision`. */
export function parseChoiceCell<Choice extends string>(text: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => normalizeName(candidate) === normalizeName(text));
  if (!choice) throw new CsvInputError(`must be one of ${choices.join(', ')}`);
  return choice;
}

export function parseDateCell(text: string, { dateOrder }: CellOptions): IsoDate {
  const words = normalizeDigits(text)
    .replace(MIDNIGHT_PATTERN, '')
    .replace(/[\s/.,،-]+/g, ' ');
  // A year of two digits could also be the first number, so it needs `dateOrder`.
  const numericFormats = dateOrder
    ? [`${DAY_MONTH_FORMATS[dateOrder]} yy`]
    : DATE_ORDERS.map((order) => `${DAY_MONTH_FORMATS[order]} yyyy`);
  const [date, otherDate] = parseInFormats(
    words,
    [...UNAMBIGUOUS_DATE_FORMATS, ...numericFormats],
    'yyyy-MM-dd',
  );
  if (otherDate) throw new AmbiguousDateError(`is ${date} or ${otherDate}. Pass --date-order dmy or mdy`);
  if (!date?.startsWith('20')) {
    throw new CsvInputError('is not a date. Write it as YYYY-MM-DD, or check --date-order');
  }
  return date;
}

export function parseTimeCell(text: string): IsoTime {
  const [time] = parseInFormats(normalizeDigits(text).replace(/\s/g, ''), TIME_FORMATS, 'HH:mm');
  if (!time) throw new CsvInputError('is not a time. Write it as HH:mm');
  return time;
}

/** Returns each distinct reading of `text`, in `outputFormat`. */
function parseInFormats(text: string, inputFormats: string[], outputFormat: string): string[] {
  const readings = LOCALES.flatMap((locale) =>
    inputFormats.map((format) =>
      DateTime.fromFormat(text, format, { locale, numberingSystem: 'latn', zone: 'utc' }),
    ),
  );
  return uniq(readings.filter(({ isValid }) => isValid).map((reading) => reading.toFormat(outputFormat)));
}
