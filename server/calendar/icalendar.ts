import { exportEntry, getEntryInterval } from '@egx/rules/calendar-export';
import type { Language, Localized } from '@egx/rules/language';
import {
  ICalCalendar,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import type { VisibleEntry } from './entries';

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
    events: entries.map((entry) => toEventData(entry, language)),
  });
  // RFC 5545 ends every line with CRLF; ical-generator omits the last one.
  const text = `${calendar.toString()}\r\n`;
  return entries.length > 0
    ? text
    : text.replace('END:VCALENDAR', `${UTC_TIME_ZONE_COMPONENT}\r\nEND:VCALENDAR`);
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
