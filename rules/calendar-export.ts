import { compact } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { CalendarEntryStatus, EntrySchedule } from './calendar';
import { DISCLAIMER } from './labels';
import { selectText, type Language, type Localized } from './language';
import { MARKET_TIME_ZONE } from './market-time';

/** The most entries that one `calendarSuccessors` query can ask about. */
export const MAX_SUCCESSOR_LOOKUP_COUNT = 50;

/** Filings state when a meeting starts, never when it ends. */
const TIMED_ENTRY_DURATION = { hours: 1 };

/** Calendar apps hide or ignore an event's status, so the title carries it. */
const TITLE_PREFIXES: Record<CalendarEntryStatus, Localized> = {
  scheduled: { ar: '', en: '' },
  postponed: { ar: 'تأجّل: ', en: 'Postponed: ' },
  cancelled: { ar: 'أُلغي: ', en: 'Cancelled: ' },
};

const WITHDRAWN_PREFIX: Localized = { ar: 'سُحب: ', en: 'Withdrawn: ' };

export interface ExportableEntry extends EntrySchedule {
  status: CalendarEntryStatus;
  titleAr: string;
  titleEn: string;
  detailsAr: string | null;
  detailsEn: string | null;
}

/** An entry as another calendar stores it. */
export interface ExportedEntry extends EntrySchedule {
  title: string;
  notes: string;
}

export function exportEntry(entry: ExportableEntry, language: Language): ExportedEntry {
  const details = selectText({ ar: entry.detailsAr, en: entry.detailsEn }, language);
  return {
    date: entry.date,
    endDate: entry.endDate,
    time: entry.time,
    title: TITLE_PREFIXES[entry.status][language] + (language === 'ar' ? entry.titleAr : entry.titleEn),
    notes: compact([details?.text, DISCLAIMER[language]]).join('\n\n'),
  };
}

export function markWithdrawn(entry: ExportedEntry, language: Language): ExportedEntry {
  return { ...entry, title: WITHDRAWN_PREFIX[language] + entry.title };
}

/** `end` is exclusive. An all-day entry runs between UTC midnights, which exist on every day. */
export function getEntryInterval({ date, endDate, time }: EntrySchedule): { start: DateTime; end: DateTime } {
  if (time) {
    const start = DateTime.fromISO(`${date}T${time}`, { zone: MARKET_TIME_ZONE }).toUTC();
    return { start, end: start.plus(TIMED_ENTRY_DURATION) };
  }
  return {
    start: DateTime.fromISO(date, { zone: 'utc' }),
    end: DateTime.fromISO(endDate, { zone: 'utc' }).plus({ days: 1 }),
  };
}

/** Returns the address of Google Calendar's form for a new event, filled in with `entry`. */
export function buildGoogleEventUrl(entry: ExportedEntry): string {
  const { start, end } = getEntryInterval(entry);
  const dates = [start, end].map((limit) =>
    entry.time
      ? limit.toISO({ format: 'basic', suppressMilliseconds: true })
      : limit.toISODate({ format: 'basic' }),
  );
  const query = new URLSearchParams({
    action: 'TEMPLATE',
    text: entry.title,
    dates: dates.join('/'),
    details: entry.notes,
  });
  return `https://calendar.google.com/calendar/render?${query.toString()}`;
}
