import { isEqual, pick } from 'es-toolkit';
import { composeManualContent, findTwinEntry, getStoredEntry, saveManualEntry } from '../calendar/manual';
import type { CalendarWriteContext } from '../calendar/reconcile';
import type { CalendarEntryRow } from '../calendar/tables';
import { runEventTransaction } from '../events/write-lock';
import type { CompanyDirectory } from '../model/company';
import { ApiError } from '../platform/errors';
import { formatCompanies, listChanges, logAction, type LoggedValues } from '../review/action-log';
import type { Runtime } from '../runtime';
import { correctEntrySource } from './entry-corrections';

const LOGGED_COLUMNS = [
  'type',
  'status',
  'date',
  'time',
  'titleAr',
  'titleEn',
  'detailsAr',
  'detailsEn',
] as const;
const IDENTIFYING_COLUMNS = ['type', 'companyIds', 'date'] as const;

/** An entry id, with the sequence that the editor loaded. */
interface EntryVersion {
  id: string;
  sequence: number;
}

/** Replaces the content of `entry`, or adds an entry when it is undefined. Returns the entry's id. */
export function saveCalendarEntry(
  runtime: Runtime,
  editorId: number,
  input: object,
  entry: EntryVersion | undefined,
): Promise<string> {
  const directory = runtime.companies.getDirectory();
  const now = runtime.now();
  return runEventTransaction(runtime.db, async (transaction) => {
    const context = { transaction, directory, now };
    const storedEntry = entry && (await getStoredEntry(transaction, entry.id));
    const recomposedText = storedEntry?.noticeIds.length
      ? await correctEntrySource(
          transaction,
          { runtime, editorId },
          storedEntry,
          composeManualContent(input, directory),
        )
      : {};
    const saved = await saveManualEntry(context, { ...input, ...recomposedText }, entry?.id);
    const [previous, current] = [storedEntry ?? saved.previous, saved.current];
    if (previous?.sequence === current.sequence) return current.id;
    // Throwing rolls the save back.
    if (previous && !entry) throw createTwinError(previous);
    if (previous && entry) assertCurrentSequence(previous, entry);
    await assertNoNewTwin(context, previous, current);

    await logAction(transaction, {
      editorId,
      calendarEntryId: current.id,
      type: previous ? 'edit_calendar_entry' : 'add_calendar_entry',
      changes: listChanges(
        previous ? getLoggedValues(previous, directory) : {},
        getLoggedValues(current, directory),
      ),
      createdAt: now,
    });
    return current.id;
  });
}

/** Deletes an entry that no event gave. Its row stays, for its history and its reminders. */
export function deleteCalendarEntry(runtime: Runtime, editorId: number, entry: EntryVersion): Promise<void> {
  return runEventTransaction(runtime.db, async (transaction) => {
    const storedEntry = await getStoredEntry(transaction, entry.id);
    assertCurrentSequence(storedEntry, entry);
    if (storedEntry.noticeIds.length > 0)
      throw new ApiError('INVALID_INPUT', `Entry ${entry.id} follows its event, and cannot be deleted`, {
        field: 'entry',
      });
    const now = runtime.now();
    await transaction
      .updateTable('calendarEntries')
      .set({ isWithdrawn: true, updatedAt: now })
      .where('id', '=', entry.id)
      .execute();
    await logAction(transaction, {
      editorId,
      calendarEntryId: entry.id,
      type: 'delete_calendar_entry',
      changes: [],
      createdAt: now,
    });
  });
}

function assertCurrentSequence({ id, sequence }: CalendarEntryRow, entry: EntryVersion): void {
  if (sequence !== entry.sequence)
    throw new ApiError('VERSION_CONFLICT', `Sequence ${entry.sequence} of entry ${id} is outdated`);
}

async function assertNoNewTwin(
  context: CalendarWriteContext,
  previous: CalendarEntryRow | undefined,
  current: CalendarEntryRow,
): Promise<void> {
  if (previous && isEqual(pick(previous, IDENTIFYING_COLUMNS), pick(current, IDENTIFYING_COLUMNS))) return;
  const twin = await findTwinEntry(context, current);
  if (twin) throw createTwinError(twin);
}

function createTwinError({ id }: { id: string }): ApiError {
  return new ApiError('ALREADY_EXISTS', `Entry ${id} has the same type, company and date`);
}

function getLoggedValues(entry: CalendarEntryRow, directory: CompanyDirectory): LoggedValues {
  return {
    ...pick(entry, LOGGED_COLUMNS),
    endDate: entry.endDate === entry.date ? null : entry.endDate,
    companies: formatCompanies(directory, entry.companyIds),
  };
}
