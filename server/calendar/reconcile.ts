import { DAY_MS } from '@egx/rules/durations';
import { sql } from 'kysely';
import { STAGE_WINDOW_DAYS } from '../events/joining/windows';
import { listCompanies, type Company, type CompanyDirectory } from '../model/company';
import { findShareLines } from '../model/share-lines';
import type { Transaction } from '../platform/db/database';
import { computeDigest } from '../platform/digest';
import { deriveEntries, type DerivedEntry } from './derive';
import { ENTRY_COMPANY_ID } from './entries';
import { createNotices, type Notice } from './notices';
import type { CalendarEntryRow } from './tables';
import { composeEntryContent } from './wording';

export interface CalendarWriteContext {
  transaction: Transaction;
  directory: CompanyDirectory;
  now: Date;
}

type RowMatcher = (entry: DerivedEntry, row: CalendarEntryRow) => boolean;

const sharesNotice: RowMatcher = (entry, row) =>
  entry.instalmentIndex === row.instalmentIndex &&
  entry.notices.some(({ eventId }) => row.noticeIds.includes(eventId));
const hasSameDate: RowMatcher = (entry, row) =>
  row.companyIds.length > 0 && entry.type === row.type && entry.date === row.date;

/** In order of preference. The last one finds the row of a merged event, and a manual entry for the same action. */
const ROW_MATCHERS: RowMatcher[] = [
  (entry, row) => !row.isWithdrawn && sharesNotice(entry, row),
  sharesNotice,
  hasSameDate,
];

/** Derives again the entries of `companyId` that a notice filed at or after `changedAt` can affect. */
export async function reconcileEntries(
  context: CalendarWriteContext,
  companyId: string,
  changedAt: Date,
): Promise<void> {
  const { transaction } = context;
  const windowStart = new Date(changedAt.getTime() - STAGE_WINDOW_DAYS * DAY_MS);
  const rows = await loadRows(transaction, companyId, windowStart);
  const entries = deriveEntries(await loadNotices(transaction, companyId, windowStart, rows));

  const unmatchedRows = new Set(rows);
  const rowsByEntry = new Map<DerivedEntry, CalendarEntryRow>();
  for (const isMatch of ROW_MATCHERS) {
    for (const entry of entries.filter((candidate) => !rowsByEntry.has(candidate))) {
      const row = [...unmatchedRows].find((candidate) => isMatch(entry, candidate));
      if (!row) continue;
      rowsByEntry.set(entry, row);
      unmatchedRows.delete(row);
    }
  }

  for (const entry of entries) await saveEntry(context, entry, rowsByEntry.get(entry));
  const obsoleteIds = [...unmatchedRows].filter((row) => row.lastFiledAt).map(({ id }) => id);
  if (obsoleteIds.length === 0) return;
  await transaction
    .updateTable('calendarEntries')
    .set({ isWithdrawn: true })
    .where('id', 'in', obsoleteIds)
    .execute();
}

/** Loads the manual entries and those with a notice in the window. Of two duplicates, the older comes first. */
function loadRows(
  transaction: Transaction,
  companyId: string,
  windowStart: Date,
): Promise<CalendarEntryRow[]> {
  return transaction
    .selectFrom('calendarEntries')
    .selectAll()
    .where(ENTRY_COMPANY_ID, '=', companyId)
    .where((row) => row('lastFiledAt', '>=', windowStart).or('lastFiledAt', 'is', null))
    .orderBy('updatedAt')
    .execute();
}

/** Loads the notices of the window, and the earlier ones that `rows` were derived from. */
async function loadNotices(
  transaction: Transaction,
  companyId: string,
  windowStart: Date,
  rows: CalendarEntryRow[],
): Promise<Notice[]> {
  const noticeIds = rows.flatMap((row) => row.noticeIds);
  const events = await transaction
    .selectFrom('calendarNotices')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['id', 'threadId', 'reading', 'titleAr', 'titleEn', 'filedAt'])
    .where('companyId', '=', companyId)
    .where(sql<boolean>`(filed_at >= ${windowStart} or event_id = any(${noticeIds}::uuid[]))`)
    .orderBy('filedAt')
    .orderBy('firstSeenAt')
    .orderBy('id')
    .execute();
  return events.flatMap((event) => createNotices(event, event.filedAt));
}

async function saveEntry(
  { transaction, directory, now }: CalendarWriteContext,
  entry: DerivedEntry,
  row: CalendarEntryRow | undefined,
): Promise<void> {
  const [latestNotice] = entry.notices;
  const content = composeEntryContent(entry, listIssuerLines(latestNotice, directory));
  const revision = { ...content, derivedDigest: computeDigest(JSON.stringify(content)), updatedAt: now };
  const links = {
    eventId: latestNotice.eventId,
    noticeIds: entry.notices.map(({ eventId }) => eventId),
    instalmentIndex: entry.instalmentIndex,
    lastFiledAt: latestNotice.filedAt,
    isWithdrawn: false,
  };
  if (!row) {
    await transaction
      .insertInto('calendarEntries')
      .values({ ...revision, ...links })
      .execute();
    return;
  }
  const hasChanged = revision.derivedDigest !== row.derivedDigest;
  await transaction
    .updateTable('calendarEntries')
    .set(hasChanged ? { ...revision, ...links, sequence: row.sequence + 1 } : links)
    .where('id', '=', row.id)
    .execute();
}

/** A filing can also name a subsidiary or a shareholder, whose owners the dates do not concern. */
function listIssuerLines({ companyIds }: Notice, directory: CompanyDirectory): Company[] {
  const companies = listCompanies(directory, companyIds);
  const issuerLines = companies[0] ? findShareLines(companies[0], directory) : [];
  return companies.filter((company, index) => index === 0 || issuerLines.includes(company));
}
