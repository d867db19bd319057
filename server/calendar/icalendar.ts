import { exportEntry, getEntryInterval } from '@egx/rules/calendar-export';
import { LANGUAGES, type Language, type Localized } from '@egx/rules/language';
import {
  foldLines,
  ICalCalendar,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import { LRUCache } from 'lru-cache';
import { MAX_ENTRY_COUNT, type VisibleEntry } from './entries';

const FEED_NAME: Localized = { ar: 'أجندة البورصة المصرية', en: 'Egyptian market calendar' };
const FEED_REFRESH_SECONDS = 3600;
/** RFC 5545 requires a component, and calendar apps refuse a feed without one. This one shows nothing. */
const UTC_TIME_ZONE_COMPONENT = [
  'BEGIN:VTIMEZONE',
  'TZID:Etc/UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\r\n');
const EVENT_STATUSES = {
  scheduled: ICalEventStatus.CONFIRMED,
  postponed: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

/** By content. ical-generator encodes each character separately to fold a line, which is most of a feed's cost. */
const serializedEntries = new LRUCache<string, string>({ max: MAX_ENTRY_COUNT * LANGUAGES.length });

export function serializeFeed(entries: VisibleEntry[], language: Language): string {
  return serializeCalendar(entries, language, { name: FEED_NAME[language], ttl: FEED_REFRESH_SECONDS });
}

export function serializeCalendar(
  entries: VisibleEntry[],
  language: Language,
  properties: ICalCalendarData = {},
): string {
  const calendar = new ICalCalendar({
    ...properties,
    prodId: { company: 'egx-news', product: 'calendar', language: language.toUpperCase() },
  });
  const components =
    entries.map((entry) => serializeEntry(entry, language)).join('') || `${UTC_TIME_ZONE_COMPONENT}\r\n`;
  // RFC 5545 ends every line with CRLF; ical-generator omits the last one.
  return calendar.toString().replace('END:VCALENDAR', (lastLine) => `${components}${lastLine}\r\n`);
}

function serializeEntry(entry: VisibleEntry, language: Language): string {
  const { id, sequence, status, updatedAt } = entry;
  const key = JSON.stringify([id, sequence, status, updatedAt.getTime(), exportEntry(entry, language)]);
  const text =
    serializedEntries.get(key) ??
    foldLines(new ICalCalendar().createEvent(toEventData(entry, language)).toString());
  serializedEntries.set(key, text);
  return text;
}

function toEventData(entry: VisibleEntry, language: Language): ICalEventData {
  const { title, notes } = exportEntry(entry, language);
  return {
    ...getEntryInterval(entry),
    id: entry.id,
    sequence: entry.sequence,
    stamp: entry.updatedAt,
    lastModified: entry.updatedAt,
    allDay: entry.time === null,
    summary: title,
    description: notes,
    status: EVENT_STATUSES[entry.status],
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}
