import { DAY_MS } from '@egx/rules/durations';
import type { IsoDate } from '@egx/rules/market-time';
import { createPhraseMatcher } from '@egx/rules/phrases';
import { DateTime } from 'luxon';
import type { NumberMention } from './numbers';
import { getPunctuation, type Sentence, type Span } from './sentences';

export interface DateMention extends Span {
  /** Undefined when the text is no calendar day, such as 31/02/2027. */
  date: IsoDate | undefined;
}

/** The days from publication between which a date is possible; negative is before publication. */
export interface DayRange {
  min: number;
  max: number;
}

/** A date without a year takes the year that puts it in this range. */
const YEARLESS_DATE_RANGE: DayRange = { min: -90, max: 275 };

const MONTH_PHRASES = [
  'يناير|January|Jan',
  'فبراير|February|Feb',
  'مارس|March|Mar',
  'أبريل|April|Apr',
  'مايو|May',
  'يونيو|يونية|June|Jun',
  'يوليو|يولية|July|Jul',
  'أغسطس|August|Aug',
  'سبتمبر|September|Sept|Sep',
  'أكتوبر|October|Oct',
  'نوفمبر|November|Nov',
  'ديسمبر|December|Dec',
];
/** The alternatives for any month's name, for use in a phrase. */
export const ANY_MONTH = MONTH_PHRASES.join('|');
const MONTHS = createPhraseMatcher(
  MONTH_PHRASES.map((names, index) => [names, index + 1] as const),
  { matchSuffixes: false },
);
const RANGE_WORDS = new Set(['to', 'until', 'الي', 'حتي', 'وحتي']);
const CURRENT_MONTH_WORDS = new Set(['الجاري', 'الحالي']);
const DATE_INTRODUCERS = /(?:^| )(?:to|on|instead of|الي|يوم|ليصبح|بدلا من)$/;
const DAY_SUFFIXES = new Set(['st', 'nd', 'rd', 'th', 'of', 'من', 'شهر']);

/** Finds dates in digits (24/01/2027, 2027-01-24) and with a month's name (24 يناير, January 24th, 2027). */
export function findDates(sentence: Sentence, publicationDay: IsoDate): DateMention[] {
  return [
    ...sentence.tokens.flatMap(
      (_, index) =>
        readNumericDate(sentence, index) ?? readDayAndMonth(sentence, index, publicationDay) ?? [],
    ),
    ...findMonths(sentence).flatMap((month) => readNamedDates(sentence, month, publicationDay)),
  ].sort((first, second) => first.start - second.start);
}

export function findMonths({ tokens }: Sentence): NumberMention[] {
  return MONTHS.findLongest(tokens);
}

export function parseYear(token = ''): number | undefined {
  return /^(19|20)\d\d$/.test(token) ? Number(token) : undefined;
}

export function isInDayRange(
  date: IsoDate | undefined,
  publicationDay: IsoDate,
  { min, max }: DayRange,
): boolean {
  if (date === undefined) return false;
  const dayCount = (Date.parse(date) - Date.parse(publicationDay)) / DAY_MS;
  return dayCount >= min && dayCount <= max;
}

function readNumericDate(sentence: Sentence, start: number): DateMention | undefined {
  if (!/^\d/.test(sentence.tokens[start] ?? '')) return undefined;
  const separator = getPunctuation(sentence, start + 1);
  const hasThreeParts = /^[/\\-]$/.test(separator) && getPunctuation(sentence, start + 2) === separator;
  // A dotted date is one token.
  const end = start + (hasThreeParts ? 3 : 1);
  const text = sentence.tokens.slice(start, end).join('.');
  if (!/^(\d{1,2}\.\d{1,2}\.\d{2,5}|\d{4}\.\d{1,2}\.\d{1,2})$/.test(text)) return undefined;

  const [first = 0, second = 0, third = 0] = text.split('.').map(Number);
  if (first > 999) return { start, end, date: buildDate(first, second, third) };
  const year = third < 100 ? 2000 + third : third;
  // Month-first is read only where day-first is no date, so an ambiguous date is never swapped.
  return { start, end, date: buildDate(year, second, first) ?? buildDate(year, first, second) };
}

/** In "24 to 28 January", both days share the month and year. */
function readNamedDates(sentence: Sentence, month: NumberMention, publicationDay: IsoDate): DateMention[] {
  const mention = readNamedDate(sentence, month, publicationDay);
  if (!mention?.date) return mention ? [mention] : [];
  const start = mention.start - 2;
  const firstDay = Number(sentence.tokens[start]);
  const { year, day: lastDay } = DateTime.fromISO(mention.date);
  if (
    !RANGE_WORDS.has(sentence.tokens[start + 1] ?? '') ||
    !Number.isInteger(firstDay) ||
    firstDay >= lastDay
  )
    return [mention];
  // In "January 24 to February 28", the first day has its own month.
  if (mention.start === month.start) return [mention];
  return [{ start, end: start + 1, date: buildDate(year, month.value, firstDay) }, mention];
}

function readNamedDate(
  { tokens }: Sentence,
  month: NumberMention,
  publicationDay: IsoDate,
): DateMention | undefined {
  let indexBefore = month.start - 1;
  while (DAY_SUFFIXES.has(tokens[indexBefore] ?? '')) indexBefore -= 1;
  const dayIndex = [indexBefore, month.end].find((index) => /^\d{1,2}$/.test(tokens[index] ?? ''));
  if (dayIndex === undefined) return undefined;

  const day = Number(tokens[dayIndex]);
  const start = Math.min(dayIndex, month.start);
  const end = Math.max(dayIndex + 1, month.end);
  const yearIndex = DAY_SUFFIXES.has(tokens[end] ?? '') ? end + 1 : end;
  const year = parseYear(tokens[yearIndex]);
  if (year) return { start, end: yearIndex + 1, date: buildDate(year, month.value, day) };

  const publicationMonth = Number(publicationDay.slice(5, 7));
  // "24 أبريل الجاري" in January is an old article under a new date, so its year is unknown.
  if (CURRENT_MONTH_WORDS.has(tokens[end] ?? '') && month.value !== publicationMonth)
    return { start, end, date: undefined };
  return { start, end, date: findNearestDate(month.value, day, publicationDay) };
}

/** Reads 27/10 after a word that introduces a date. Elsewhere it may be a fraction or a financial year. */
function readDayAndMonth(
  { tokens, separators }: Sentence,
  start: number,
  publicationDay: IsoDate,
): DateMention | undefined {
  if (
    separators[start + 1] !== '/' ||
    separators[start + 2]?.includes('/') ||
    !DATE_INTRODUCERS.test(tokens.slice(Math.max(0, start - 2), start).join(' '))
  )
    return undefined;
  const [day, month] = tokens
    .slice(start, start + 2)
    .filter((token) => /^\d\d$/.test(token))
    .map(Number);
  const date = day && month ? findNearestDate(month, day, publicationDay) : undefined;
  return date ? { start, end: start + 2, date } : undefined;
}

function findNearestDate(month: number, day: number, publicationDay: IsoDate): IsoDate | undefined {
  return [0, 1, -1]
    .map((yearOffset) => buildDate(Number(publicationDay.slice(0, 4)) + yearOffset, month, day))
    .find((candidate) => isInDayRange(candidate, publicationDay, YEARLESS_DATE_RANGE));
}

function buildDate(year: number, month: number, day: number): IsoDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isCalendarDay = year > 999 && year < 10_000 && date.getUTCMonth() === month - 1;
  return isCalendarDay ? date.toISOString().slice(0, 10) : undefined;
}
