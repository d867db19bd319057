import type { CalendarEntryType } from '@egx/rules/calendar';
import type { ExportableEntry } from '@egx/rules/calendar-export';
import type { Generated, Selectable } from 'kysely';
import type { Terms } from '../model/matter';

export const ENTRY_TERM_NAMES = [
  'perShare',
  'shareRatio',
  'pricePerShare',
  'currency',
  'cutOffDate',
] as const;

/** What a phone needs to compute an owner's amount. */
export type EntryTerms = Pick<Terms, (typeof ENTRY_TERM_NAMES)[number]>;

/** The columns that readers see. A change to one of them raises `sequence`. */
export interface EntryContent extends ExportableEntry {
  type: CalendarEntryType;
  /** The share lines of one company. Empty for a rate meeting, and for an IPO of an unknown company. */
  companyIds: string[];
  /** One line, for lists. */
  summaryAr: string | null;
  summaryEn: string | null;
}

interface CalendarEntryTable extends EntryContent {
  id: Generated<string>;
  eventId: string | null;
  /** The iCalendar `SEQUENCE`. */
  sequence: Generated<number>;
  updatedAt: Date;
  isWithdrawn: Generated<boolean>;
  /** The events that the entry was derived from. Empty for a manual entry. */
  noticeIds: Generated<string[]>;
  instalmentIndex: Generated<number>;
  lastFiledAt: Date | null;
  /** Null for a manual entry. */
  terms: EntryTerms | null;
  /** The digest of the content as last derived. A manual edit lasts until the filings change it. */
  derivedDigest: string | null;
}

export type CalendarEntryRow = Selectable<CalendarEntryTable>;

declare module '../platform/db/tables' {
  interface Tables {
    calendarEntries: CalendarEntryTable;
    calendarNotices: { eventId: string; companyId: string; filedAt: Date };
  }
}
