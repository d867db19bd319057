import { calendarEntrySchema } from '@egx/rules/calendar';
import type { Localized } from '@egx/rules/language';
import { isEqual, omitBy, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { CompanyDirectory } from '../model/company';
import { findShareLines } from '../model/share-lines';
import type { Database, Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import { ENTRY_COMPANY_ID, selectVisibleEntries, type VisibleEntry } from './entries';
import type { CalendarWriteContext } from './reconcile';
import type { CalendarEntryRow, EntryContent } from './tables';
import { composeEntryTitle, RATE_MEETING_TEXT } from './wording';

export const MAX_MANUAL_ENTRY_COUNT = 200;

/** The optional fields of `calendarEntrySchema` that are stored under the same name. */
const OPTIONAL_FIELDS = [
  'status',
  'endDate',
  'time',
  'titleAr',
  'titleEn',
  'detailsAr',
  'detailsEn',
] as const;
const SUMMARIZED_FIELDS = ['type', 'status', 'detailsAr', 'detailsEn'] as const;

interface SavedEntry {
  /** Undefined for a new entry. */
  previous: CalendarEntryRow | undefined;
  current: CalendarEntryRow;
}

/**
 * Creates an entry, or replaces the content of `entryId`. `input` is validated with `calendarEntrySchema`. Without
 * `entryId`, an entry of the same type, company and date is updated, and keeps the fields that `input` lacks.
 * Call it in `runEventTransaction`.
 */
export async function saveManualEntry(
  context: CalendarWriteContext,
  input: object,
  entryId?: string,
): Promise<SavedEntry> {
  const { transaction, directory, now } = context;
  if (entryId) {
    const previous = await getStoredEntry(transaction, entryId);
    const content = composeManualContent(omitDefaultTitles(input, previous, directory), directory);
    return { previous, current: await updateEntry(context, previous, content) };
  }
  const content = composeManualContent(input, directory);
  const previous = (await listSameDayEntries(transaction, content)).find(
    ({ titleEn }) => !isIdentifiedByTitle(content) || titleEn === content.titleEn,
  );
  if (!previous) {
    const insert = transaction.insertInto('calendarEntries').values({ ...content, updatedAt: now });
    return { previous, current: await insert.returningAll().executeTakeFirstOrThrow() };
  }
  const mergedContent = composeManualContent({ ...pick(previous, OPTIONAL_FIELDS), ...input }, directory);
  return { previous, current: await updateEntry(context, previous, mergedContent) };
}

/** Returns the entries that no event gave, whatever their date, the last edited first. */
export function listManualEntries(db: Database): Promise<VisibleEntry[]> {
  return selectVisibleEntries(db)
    .where(sql<boolean>`notice_ids = '{}'`)
    .clearOrderBy()
    .orderBy('updatedAt', 'desc')
    .orderBy('date')
    .limit(MAX_MANUAL_ENTRY_COUNT)
    .execute();
}

export function getStoredEntry(transaction: Transaction, entryId: string): Promise<CalendarEntryRow> {
  return transaction
    .selectFrom('calendarEntries')
    .selectAll()
    .where('id', '=', entryId)
    .where('isWithdrawn', '=', false)
    .executeTakeFirstOrThrow(() => createUnknownIdError('entryId', entryId));
}

/** Finds another entry for the same occasion. An assembly with the default title could be any of its day. */
export async function findTwinEntry(
  { transaction, directory }: CalendarWriteContext,
  entry: CalendarEntryRow,
): Promise<CalendarEntryRow | undefined> {
  const defaultTitle = getDefaultTitle(entry, directory)?.en;
  const others = (await listSameDayEntries(transaction, entry)).filter(({ id }) => id !== entry.id);
  if (!isIdentifiedByTitle(entry) || entry.titleEn === defaultTitle) return others[0];
  return others.find(({ titleEn }) => titleEn === entry.titleEn || titleEn === defaultTitle);
}

function getDefaultTitle(
  { type, companyIds: [companyId = ''] }: EntryContent,
  directory: CompanyDirectory,
): Localized | null {
  return composeEntryTitle({ type }, directory.findById(companyId));
}

/** A form returns the composed titles as it got them. Without them, they follow a corrected type or company. */
function omitDefaultTitles(input: object, previous: CalendarEntryRow, directory: CompanyDirectory): object {
  const defaultTitles: unknown[] = Object.values(getDefaultTitle(previous, directory) ?? {});
  return omitBy(input, (value) => defaultTitles.includes(value));
}

async function updateEntry(
  { transaction, now }: CalendarWriteContext,
  previous: CalendarEntryRow,
  newContent: EntryContent,
): Promise<CalendarEntryRow> {
  const content = keepSummary(previous, newContent);
  if (isEqual(previous, { ...previous, ...content })) return previous;
  return transaction
    .updateTable('calendarEntries')
    .set({ ...content, updatedAt: now, sequence: previous.sequence + 1 })
    .where('id', '=', previous.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The summary of a filing's entry says more than the first line of its details, which would replace it. */
function keepSummary(previous: CalendarEntryRow, content: EntryContent): EntryContent {
  const isSummaryCurrent = SUMMARIZED_FIELDS.every((field) => previous[field] === content[field]);
  return isSummaryCurrent ? { ...content, ...pick(previous, ['summaryAr', 'summaryEn']) } : content;
}

export function composeManualContent(input: object, directory: CompanyDirectory): EntryContent {
  const { type, status, companyId, date, endDate, time, titleAr, titleEn, detailsAr, detailsEn } = parseInput(
    calendarEntrySchema,
    input,
  );
  const company = companyId
    ? (directory.findById(companyId) ?? directory.findBySymbol(companyId))
    : undefined;
  if (companyId && !company) throw createUnknownIdError('companyId', companyId);
  const defaultTitle = composeEntryTitle({ type }, company);
  const defaultText = type === 'rate_decision' ? RATE_MEETING_TEXT : undefined;
  return {
    type,
    status,
    companyIds: company ? findShareLines(company, directory).map(({ id }) => id) : [],
    date,
    endDate: endDate ?? date,
    time,
    titleAr: titleAr ?? defaultTitle?.ar ?? titleEn ?? '',
    titleEn: titleEn ?? defaultTitle?.en ?? titleAr ?? '',
    summaryAr: detailsAr?.split('\n')[0] ?? defaultText?.summaryAr ?? null,
    summaryEn: detailsEn?.split('\n')[0] ?? defaultText?.summaryEn ?? null,
    detailsAr,
    detailsEn,
  };
}

function listSameDayEntries(
  transaction: Transaction,
  { type, date, companyIds }: EntryContent,
): Promise<CalendarEntryRow[]> {
  return transaction
    .selectFrom('calendarEntries')
    .selectAll()
    .where('isWithdrawn', '=', false)
    .where(ENTRY_COMPANY_ID, '=', companyIds[0] ?? '')
    .where('type', '=', type)
    .where('date', '=', date)
    .execute();
}

/** Only the title tells apart two assemblies of one day, or two IPOs without a company. */
function isIdentifiedByTitle({ type, companyIds }: EntryContent): boolean {
  return type === 'agm' || (type === 'ipo' && companyIds.length === 0);
}

function createUnknownIdError(field: string, id: string): ApiError {
  return new ApiError('INVALID_INPUT', `${field} ${id} does not exist`, { field });
}
