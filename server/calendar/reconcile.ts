import { randomUUID } from 'node:crypto';
import type { Localized } from '@egx/rules/language';
import { groupBy, isEqual, pick, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { listEventIds, type MatterUpdate } from '../events/matters/storage';
import { listCompanies, type Company, type CompanyDirectory } from '../model/company';
import { findShareLines } from '../model/share-lines';
import type { Transaction } from '../platform/db/database';
import { bindRows, toStoredJson } from '../platform/db/rows';
import { computeDigest } from '../platform/digest';
import { deriveEntries, type DerivedEntry } from './derive';
import { ENTRY_COMPANY_ID } from './entries';
import { ENTRY_TERM_NAMES, type CalendarEntryRow } from './tables';
import { composeEntryContent } from './wording';

export interface CalendarWriteContext {
  transaction: Transaction;
  directory: CompanyDirectory;
  now: Date;
}

type RowMatcher = (entry: DerivedEntry, row: CalendarEntryRow) => boolean;

const sharesFiling: RowMatcher = (entry, row) =>
  entry.instalmentIndex === row.instalmentIndex &&
  entry.filings.some(({ eventId }) => row.noticeIds.includes(eventId));
const hasSameDate: RowMatcher = (entry, row) =>
  row.companyIds.length > 0 && entry.companyIds[0] === row.companyIds[0] && entry.date === row.date;

/** In order of preference. The last one finds the row of a merged event, and a manual entry for the same action. */
const ROW_MATCHERS: RowMatcher[] = [
  (entry, row) => !row.isWithdrawn && sharesFiling(entry, row) && hasSameDate(entry, row),
  (entry, row) => !row.isWithdrawn && sharesFiling(entry, row),
  sharesFiling,
  hasSameDate,
];

/** Makes the entries of the updated matters follow their terms. An entry keeps its id when it moves. */
export async function reconcileEntries(
  context: CalendarWriteContext,
  { previous, current }: MatterUpdate,
): Promise<void> {
  const { transaction } = context;
  const entries = current.flatMap(deriveEntries);
  if (entries.length === 0 && previous.length === 0) return;
  const rows = await loadRows(transaction, [...previous, ...current]);

  const rowsByType = groupBy(rows, ({ type }) => type) as Partial<Record<string, CalendarEntryRow[]>>;
  const unmatchedRows = new Set(rows);
  const rowsByEntry = new Map<DerivedEntry, CalendarEntryRow>();
  for (const isMatch of ROW_MATCHERS) {
    for (const entry of entries.filter((candidate) => !rowsByEntry.has(candidate))) {
      const row = rowsByType[entry.type]?.find(
        (candidate) => unmatchedRows.has(candidate) && isMatch(entry, candidate),
      );
      if (!row) continue;
      rowsByEntry.set(entry, row);
      unmatchedRows.delete(row);
    }
  }

  const titles = await loadEventTitles(
    transaction,
    entries.filter(({ companyIds }) => companyIds.length === 0),
  );
  const changedRows = entries.flatMap((entry) => {
    const row = rowsByEntry.get(entry);
    const newRow = composeRow(context, entry, row, titles.get(entry.source.eventId));
    return isEqual(newRow, row) ? [] : newRow;
  });
  const obsoleteRows = [...unmatchedRows].filter((row) => row.lastFiledAt && !row.isWithdrawn);
  await saveRows(transaction, [
    ...changedRows,
    ...obsoleteRows.map((row) => ({ ...row, isWithdrawn: true })),
  ]);
}

/** Loads the entries of `matters`, and the manual ones of their companies. Of two duplicates, the older is first. */
function loadRows(transaction: Transaction, matters: MatterUpdate['current']): Promise<CalendarEntryRow[]> {
  const companyIds = uniq(matters.map(({ companyIds: [companyId = ''] }) => companyId));
  return transaction
    .selectFrom('calendarEntries')
    .selectAll()
    .where(sql<boolean>`${ENTRY_COMPANY_ID} = any(${companyIds})`)
    .where(sql<boolean>`(last_filed_at is null or notice_ids && ${listEventIds(matters)}::uuid[])`)
    .orderBy('updatedAt')
    .execute();
}

/** An IPO of an unlisted company takes the title of its event. */
async function loadEventTitles(
  transaction: Transaction,
  entries: DerivedEntry[],
): Promise<Map<string, Localized<string | null>>> {
  if (entries.length === 0) return new Map();
  const events = await transaction
    .selectFrom('events')
    .select(['id', 'titleAr', 'titleEn'])
    .where(
      'id',
      'in',
      entries.map(({ source }) => source.eventId),
    )
    .execute();
  return new Map(events.map(({ id, titleAr, titleEn }) => [id, { ar: titleAr, en: titleEn }]));
}

function composeRow(
  { directory, now }: CalendarWriteContext,
  entry: DerivedEntry,
  row: CalendarEntryRow | undefined,
  eventTitle: Localized<string | null> | undefined,
): CalendarEntryRow {
  const content = composeEntryContent(entry, listIssuerLines(entry, directory), eventTitle);
  const derivedDigest = computeDigest(JSON.stringify(content));
  const links = {
    eventId: entry.source.eventId,
    noticeIds: entry.filings.map(({ eventId }) => eventId),
    instalmentIndex: entry.instalmentIndex,
    lastFiledAt: new Date(entry.source.filedAtMs),
    terms: entry.hasWithdrawnTerms ? null : toStoredJson(pick(entry.facts, ENTRY_TERM_NAMES)),
    isWithdrawn: false,
  };
  if (row?.derivedDigest === derivedDigest) return { ...row, ...links };
  const identity = row ? { ...row, sequence: row.sequence + 1 } : { id: randomUUID(), sequence: 0 };
  return { ...identity, ...content, ...links, derivedDigest, updatedAt: now };
}

async function saveRows(transaction: Transaction, rows: CalendarEntryRow[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map((column) => sql.ref(column));
  await sql`
    insert into calendar_entries (${sql.join(columns)})
    select ${sql.join(columns)} from ${bindRows('calendarEntries', rows)}
    on conflict (id) do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
  `.execute(transaction);
}

/** A filing can also name a subsidiary or a shareholder, whose owners the dates do not concern. */
function listIssuerLines({ companyIds }: DerivedEntry, directory: CompanyDirectory): Company[] {
  const companies = listCompanies(directory, companyIds);
  const issuerLines = companies[0] ? findShareLines(companies[0], directory) : [];
  return companies.filter((company, index) => index === 0 || issuerLines.includes(company));
}
