import { calendarEntrySchema, type CalendarEntryInput } from '@egx/rules/calendar';
import { isEqual, pick } from 'es-toolkit';
import { ApiError } from '../api/errors';
import { parseInput } from '../api/validation';
import type { Transaction } from '../db/database';
import { findEvent } from '../events/lookup';
import type { CompanyDirectory } from '../market/company';
import { findShareLines } from '../reading/companies/share-lines';
import { ENTRY_COMPANY_ID } from './entries';
import type { CalendarWriteContext } from './reconcile';
import type { CalendarEntryRow, EntryContent } from './tables';
import { composeEntryTitle, RATE_MEETING_TEXT } from './wording';

export interface SavedEntry {
  /** Undefined for a new entry. */
  previous: CalendarEntryRow | undefined;
  current: CalendarEntryRow;
}

/**
 * Creates, updates or cancels an entry. `input` is validated with `calendarEntrySchema`. Without `entryId`, an entry
 * of the same type, company and date is updated, so a repeated import adds nothing. Call it in `runEventTransaction`.
 */
export async function saveManualEntry(
  { transaction, directory, now }: CalendarWriteContext,
  input: unknown,
  entryId?: string,
): Promise<SavedEntry> {
  const fields = parseInput(calendarEntrySchema, input);
  const content = composeManualContent(fields, directory);
  const previous = await findStoredEntry(transaction, content, entryId);
  if (entryId && !previous) throw createUnknownIdError('entryId', entryId);
  const event = fields.eventId ? await findEvent(transaction, fields.eventId) : null;
  if (fields.eventId && !event) throw createUnknownIdError('eventId', fields.eventId);

  const links = { eventId: event?.id ?? previous?.eventId };
  const revision = { ...content, ...links, updatedAt: now };
  if (!previous) {
    const insert = transaction.insertInto('calendarEntries').values(revision);
    return { previous, current: await insert.returningAll().executeTakeFirstOrThrow() };
  }
  const hasChanged = !isEqual(pick(previous, Object.keys(content) as (keyof EntryContent)[]), content);
  const current = await transaction
    .updateTable('calendarEntries')
    .set(
      hasChanged
        ? { ...revision, sequence: previous.sequence + 1 }
        : { ...links, sequence: previous.sequence },
    )
    .where('id', '=', previous.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { previous, current };
}

function composeManualContent(fields: CalendarEntryInput, directory: CompanyDirectory): EntryContent {
  const { type, status, companyId, date, endDate, time, titleAr, titleEn, detailsAr, detailsEn } = fields;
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
