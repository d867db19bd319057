import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { DateTime } from 'luxon';
import { parseTimestamp } from '../records';

const MAX_DATE_LENGTH = 60;
/** An earlier date is a default value, such as the Unix epoch. */
const EARLIEST_DATE = new Date('2000-01-01T00:00:00Z');
/** Zone names that Egyptian feeds use and RFC 2822 lacks. */
const ZONE_OFFSETS: Record<string, string> = { Z: '+0000', UTC: '+0000', EET: '+0200', EEST: '+0300' };

/** Reads an RFC 2822 or ISO 8601 timestamp, as Cairo time if it has no zone. Returns null for any other text. */
export function parseEntryDate(text: string): Date | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const rfcText = normalizeRfcDate(text);
  const candidates = [
    DateTime.fromRFC2822(rfcText).toJSDate(),
    DateTime.fromFormat(rfcText, 'd MMM yyyy HH:mm:ss', {
      zone: MARKET_TIME_ZONE,
      locale: 'en-US',
    }).toJSDate(),
    parseTimestamp(text),
  ];
  // An invalid date fails every comparison.
  return candidates.find((date) => date >= EARLIEST_DATE) ?? null;
}

/** Removes the weekday, since Luxon rejects a wrong one, and abbreviates the month and the zone as the RFC does. */
function normalizeRfcDate(text: string): string {
  return text
    .replace(/^[a-z]+, */i, '')
    .replace(/^(\d+ [a-z]{3})[a-z]+/i, '$1')
    .replace(/([+-]\d\d):(\d\d)$/, '$1$2')
    .replace(/(?<![A-Z])[A-Z]+$/, (zone) => ZONE_OFFSETS[zone] ?? zone);
}
