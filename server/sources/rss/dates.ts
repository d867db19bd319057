import { HOUR_MS, MINUTE_MS } from '@egx/rules/durations';
import { foldText, normalizeDigits } from '@egx/rules/folding';
import { getMarketDay, MARKET_TIME_ZONE, toMarketTime } from '@egx/rules/market-time';
import { minBy, sumBy, zip } from 'es-toolkit';
import { DateTime, Info } from 'luxon';
import { parseTimestamp } from '../records';

const MAX_DATE_LENGTH = 100;
/** An earlier date is a default value, such as the Unix epoch. */
const EARLIEST_DATE = new Date('2000-01-01T00:00:00Z');
/** Zone names that Egyptian feeds use. */
const ZONE_OFFSETS: Record<string, string> = {
  Z: '+0000',
  GMT: '+0000',
  UTC: '+0000',
  EET: '+0200',
  EEST: '+0300',
};
const NUMERIC_ZONE = /(:\d\d(?: [AP]M)?) ?(?:GMT ?|UTC ?)?([+-])(\d\d??):?(\d\d)?$/i;
const PARSE_OPTIONS = { zone: MARKET_TIME_ZONE, locale: 'en-US' };
const UNAMBIGUOUS_DAY_FORMATS = ['d MMM yyyy', 'MMM d yyyy', 'yyyy-M-d', 'yyyy/M/d'];
const AMBIGUOUS_DAY_FORMATS = ['d/M/yyyy', 'M/d/yyyy'];
const CLOCK_FORMATS = [' H:mm:ss', ' H:mm', ' h:mm:ss a', ' h:mm a'];
const TIME_FORMATS = [...CLOCK_FORMATS, ...CLOCK_FORMATS.map((format) => `${format} ZZZ`), ''];
/** An outlet's clock can be this far ahead of ours. */
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** By folded Arabic word. */
const ENGLISH_WORDS = new Map([
  ...listMonthTranslations('ar-EG'),
  ...listMonthTranslations('ar-LB'),
  ...Object.entries({ يونيه: 'Jun', يوليه: 'Jul', ص: 'AM', صباحا: 'AM', م: 'PM', مساء: 'PM', مساءا: 'PM' }),
]);
/** Four Levantine months have a second word: كانون الثاني. */
const ARABIC_WORD = /[ء-ي]+(?: الاول| الثاني)?/g;

/** Returns a function that gives the publication time for each of one feed's `dateTexts`, or null. */
export function createDateReader(dateTexts: string[], now: Date): (text: string) => Date | null {
  const numericDayFormat = selectNumericDayFormat(dateTexts, now);
  return (text) => {
    const date = parseEntryDate(text, numericDayFormat);
    if (!date) return null;
    // Midnight would make an item of this afternoon too old for an alert.
    if (!text.includes(':')) return getMarketDay(date) === getMarketDay(now) ? now : date;
    return correctMislabelledZone(date, now);
  };
}

/**
 * Reads a date in English or Arabic, with or without a time, as Cairo time if it has no zone. `12/9/2026` needs
 * `numericDayFormat`. Returns null for any other text.
 */
export function parseEntryDate(text: string, numericDayFormat?: string): Date | null {
  if (!text || text.length > MAX_DATE_LENGTH) return null;
  const dayFormats = numericDayFormat
    ? [numericDayFormat, ...UNAMBIGUOUS_DAY_FORMATS]
    : UNAMBIGUOUS_DAY_FORMATS;
  for (const date of generateCandidates(text, dayFormats)) {
    // An invalid date fails every comparison.
    if (date >= EARLIEST_DATE) return date;
  }
  return null;
}

/** A feed lists recent items, so its order of day and month is the one that puts them closest to `now`. */
function selectNumericDayFormat(dateTexts: string[], now: Date): string | undefined {
  const days = dateTexts.flatMap(
    (text) => /\b\d\d?\/\d\d?\/\d{4}/.exec(normalizeDigits(text.slice(0, MAX_DATE_LENGTH)))?.[0] ?? [],
  );
  if (days.length === 0) return undefined;
  return minBy(AMBIGUOUS_DAY_FORMATS, (format) =>
    sumBy(days, (day) => {
      const date = DateTime.fromFormat(day, format, PARSE_OPTIONS).toJSDate();
      return now.getTime() - (date <= now ? date : EARLIEST_DATE).getTime();
    }),
  );
}

/** Cairo time that is labelled GMT reads as two or three hours ahead. */
function correctMislabelledZone(date: Date, now: Date): Date {
  const leadMs = date.getTime() - now.getTime();
  const offsetMs = toMarketTime(now).offset * MINUTE_MS;
  return leadMs > HOUR_MS && leadMs <= offsetMs + CLOCK_TOLERANCE_MS
    ? new Date(date.getTime() - offsetMs)
    : date;
}

function* generateCandidates(text: string, dayFormats: string[]): Generator<Date> {
  yield parseTimestamp(normalizeDigits(text));
  const englishText = normalizeEnglishDate(translateArabicDate(text));
  yield DateTime.fromRFC2822(englishText).toJSDate();
  for (const dayFormat of dayFormats) {
    for (const timeFormat of TIME_FORMATS)
      yield DateTime.fromFormat(englishText, dayFormat + timeFormat, PARSE_OPTIONS).toJSDate();
  }
}

function listMonthTranslations(locale: string): [string, string][] {
  return zip(Info.months('long', { locale }).map(foldText), Info.months('short', PARSE_OPTIONS));
}

/** Drops the Arabic words that have no translation, such as the weekday. */
function translateArabicDate(text: string): string {
  return text
    .replace(/[^!-~\s]+/g, foldText)
    .replace(ARABIC_WORD, (word) => ENGLISH_WORDS.get(word) ?? '')
    .replace(/[,،]| - /g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the weekday, since Luxon rejects a wrong one, and writes the month and the zone as RFC 2822 does. */
function normalizeEnglishDate(text: string): string {
  return text
    .replace(/^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]* /i, '')
    .replace(/^((?:\d+ )?[a-z]{3})[a-z]+/i, '$1')
    .replace(/(?<=\d)T(?=\d)/, ' ')
    .replace(/ \([^()]*\)$/, '')
    .replace(/(?<![A-Z])[A-Z]+$/, (zone) => ZONE_OFFSETS[zone] ?? zone)
    .replace(
      NUMERIC_ZONE,
      (_zone, time: string, sign: string, hours: string, minutes?: string) =>
        `${time} ${sign}${hours.padStart(2, '0')}${minutes ?? '00'}`,
    );
}
