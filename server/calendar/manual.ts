import { calendarEntrySchema } from '@egx/rules/calendar';
import { isEqual, pick } from 'es-toolkit';
import type { CompanyDirectory } from '../model/company';
import { findShareLines } from '../model/share-lines';
import type { Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import { ENTRY_COMPANY_ID } from './entries';
import type { CalendarWriteContext } from './reconcile';
import type { CalendarEntryRow, EntryContent } from './tables';
import { composeEntryTitle, RATE_MEETING_TEXT } from './wording';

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
  const content = composeManualContent(input, directory);
  const previous = await findStoredEntry(transaction, content, entryId);
  if (!previous) {
    if (entryId) throw createUnknownIdError('entryId', entryId);
    const insert = transaction.insertInto('calendarEntries').values({ ...content, updatedAt: now });
    return { previous, current: await insert.returningAll().executeTakeFirstOrThrow() };
  }
  const newContent = entryId
    ? content
    : composeManualContent({ ...pick(previous, OPTIONAL_FIELDS), ...input }, directory);
  return { previous, current: await updateEntry(context, previous, keepSummary(previous, newContent)) };
}

async function updateEntry(
  { transaction, now }: CalendarWriteContext,
  previous: CalendarEntryRow,
  content: EntryContent,
): Promise<CalendarEntryRow> {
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

function composeManualContent(input: object, directory: CompanyDirectory): EntryContent {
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

function findStoredEntry(
  transaction: Transaction,
  { type, date, companyIds, titleEn }: EntryContent,
  entryId: string | undefined,
): Promise<CalendarEntryRow | undefined> {
  const entries = transaction.selectFrom('calendarEntries').selectAll().where('isWithdrawn', '=', false);
  if (entryId) return entries.where('id', '=', entryId).executeTakeFirst();
  return (
    entries
      .where(ENTRY_COMPANY_ID, '=', companyIds[0] ?? '')
      .where('type', '=', type)
      .where('date', '=', date)
      // Only the title tells apart two assemblies of one day, or two IPOs without a company.
      .$if(type === 'agm' || (type === 'ipo' && companyIds.length === 0), (query) =>
        query.where('titleEn', '=', titleEn),
      )
      .executeTakeFirst()
  );
}

function createUnknownIdError(field: string, id: string): ApiError {
  return new ApiError('INVALID_INPUT', `${field} ${id} does not exist`, { field });
}
