import { foldText, normalizeDigits } from '@egx/rules/folding';
import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { zip } from 'es-toolkit';
import { DateTime, Info } from 'luxon';
import { parseTimestamp } from '../records';

const MAX_DATE_LENGTH = 60;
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
const PARSE_OPTIONS = { zone: MARKET_TIME_ZONE, locale: 'en-US' };
/** The departures from RFC 2822 that are read: no zone, and a 12-hour clock. */
const TIME_FORMATS = ['H:mm:ss', 'H:mm', 'h:mm:ss a', 'h:mm a', 'h:mm:ss a ZZZ', 'h:mm a ZZZ'];

/** By folded Arabic word. */
const ENGLISH_WORDS = new Map([
  ...listMonthTranslations('ar-EG'),
  ...listMonthTranslations('ar-LB'),
  ...Object.entries({ يونيه: 'Jun', يوليه: 'Jul', ص: 'AM', صباحا: 'AM', م: 'PM', مساء: 'PM', مساءا: 'PM' }),
]);
/** Four Levantine months have a second word: كانون الثاني. */
const ARABIC_WORD = /[ء-ي]+(?: الاول| الثاني)?/g;

/**
 * Reads an RFC 2822 timestamp in English or Arabic, or an ISO 8601 one, as Cairo time if it has no zone.
 * Returns null for any other text.
 */
export function parseEntryDate(text: string): Date | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  for (const date of generateCandidates(text)) {
    // An invalid date fails every comparison.
    if (date >= EARLIEST_DATE) return date;
  }
  return null;
}

function* generateCandidates(text: string): Generator<Date> {
  yield parseTimestamp(normalizeDigits(text));
  const rfcText = normalizeRfcDate(translateArabicDate(text));
  yield DateTime.fromRFC2822(rfcText).toJSDate();
  for (const timeFormat of TIME_FORMATS)
    yield DateTime.fromFormat(rfcText, `d MMM yyyy ${timeFormat}`, PARSE_OPTIONS).toJSDate();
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

/** Removes the weekday, since Luxon rejects a wrong one, and abbreviates the month and the zone as the RFC does. */
function normalizeRfcDate(text: string): string {
  return text
    .replace(/^[a-z]+ /i, '')
    .replace(/^(\d+ [a-z]{3})[a-z]+/i, '$1')
    .replace(/([+-]\d\d):(\d\d)$/, '$1$2')
    .replace(/(?<![A-Z])[A-Z]+$/, (zone) => ZONE_OFFSETS[zone] ?? zone);
}
