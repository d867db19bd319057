import { DateTime } from 'luxon';
import { object, string, type InferType, type StringSchema } from 'yup';
import { containsAdvice } from './advice';
import { addDays, type IsoDate, type IsoTime } from './market-time';
import { sanitizeLine, sanitizeText } from './sanitize';
import { createTypedTextSchema, ISO_TIME_PATTERN } from './typed-input';

export const CUT_OFF_TYPES = ['dividend_cutoff', 'bonus_cutoff', 'rights_cutoff'] as const;
export const CALENDAR_ENTRY_TYPES = [
  ...CUT_OFF_TYPES,
  'dividend_payment',
  'subscription_end',
  'offer_end',
  'agm',
  'board_meeting',
  'ipo',
  'rate_decision',
] as const;
export type CalendarEntryType = (typeof CALENDAR_ENTRY_TYPES)[number];

/** A `postponed` entry has no new date yet. It keeps the former one until a filing reschedules it. */
export const CALENDAR_ENTRY_STATUSES = ['scheduled', 'postponed', 'cancelled'] as const;
export type CalendarEntryStatus = (typeof CALENDAR_ENTRY_STATUSES)[number];

export const MAX_ENTRY_SPAN_DAYS = 366;
const MAX_TITLE_LENGTH = 160;
const MAX_DETAILS_LENGTH = 1000;

type SiblingFields = Partial<Record<string, string | null>>;

export interface EntrySchedule {
  date: IsoDate;
  /** The last day, inclusive. It equals `date` for an entry of one day. */
  endDate: IsoDate;
  /** Cairo time. Null for an all-day entry. */
  time: IsoTime | null;
}

export const calendarDateSchema = string().test(
  'date',
  '${path} must be an existing date as YYYY-MM-DD',
  (date) => date == null || (/^20\d\d-\d\d-\d\d$/.test(date) && DateTime.fromISO(date).isValid),
);

type OptionalStringSchema = StringSchema<string | null, object, null, 'd'>;

function createTextSchema(maxLength: number, sanitize: (text: string) => string): OptionalStringSchema {
  return createTypedTextSchema(sanitize)
    .max(maxLength)
    .test('advice', '${path} must not contain advice', (text) => !text || !containsAdvice(text, 'source'));
}

/** Reads an empty form field or CSV cell as null. */
function createOptionalSchema(schema: StringSchema): OptionalStringSchema {
  return schema
    .transform((text: unknown) => (text === '' ? null : text))
    .nullable()
    .defined()
    .default(null);
}

/** An optional date from 0 to `maxDayCount` days after the one in the field `startField`. */
export function createEndDateSchema(startField: string, maxDayCount: number): OptionalStringSchema {
  return createOptionalSchema(calendarDateSchema).test(
    'range',
    `\${path} must be from 0 to ${maxDayCount} days after ${startField}`,
    (endDate, { parent }) => {
      const startDate = (parent as SiblingFields)[startField];
      return !endDate || !startDate || (endDate >= startDate && endDate <= addDays(startDate, maxDayCount));
    },
  );
}

/** An entry as an editor or an import gives it. Without a title, one is composed from the type and the company. */
export const calendarEntrySchema = object({
  type: string().oneOf(CALENDAR_ENTRY_TYPES).required(),
  status: string().oneOf(CALENDAR_ENTRY_STATUSES).default('scheduled'),
  companyId: createOptionalSchema(string().max(64)).test(
    'required',
    '${path} is required, except for a rate decision and for an IPO with a title',
    (companyId, { parent }) => {
      const { type, titleAr, titleEn } = parent as SiblingFields;
      return (
        companyId !== null || type === 'rate_decision' || (type === 'ipo' && Boolean(titleAr ?? titleEn))
      );
    },
  ),
  date: calendarDateSchema.required(),
  endDate: createEndDateSchema('date', MAX_ENTRY_SPAN_DAYS),
  time: createOptionalSchema(string().matches(ISO_TIME_PATTERN, '${path} must be a time as HH:mm')).test(
    'single-day',
    '${path} must be empty for an entry of several days',
    (time, { parent }) => {
      const { date, endDate } = parent as SiblingFields;
      return time === null || (endDate ?? date) === date;
    },
  ),
  titleAr: createTextSchema(MAX_TITLE_LENGTH, sanitizeLine),
  titleEn: createTextSchema(MAX_TITLE_LENGTH, sanitizeLine),
  detailsAr: createTextSchema(MAX_DETAILS_LENGTH, sanitizeText),
  detailsEn: createTextSchema(MAX_DETAILS_LENGTH, sanitizeText),
});

export type CalendarEntryInput = InferType<typeof calendarEntrySchema>;
