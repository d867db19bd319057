import { pick } from 'es-toolkit';
import { saveManualEntry } from '../calendar/manual';
import type { CalendarEntryRow } from '../calendar/tables';
import { runEventTransaction } from '../events/write-lock';
import type { CompanyDirectory } from '../model/company';
import { ApiError } from '../platform/errors';
import { formatCompanies, listChanges, logAction, type LoggedValues } from '../review/action-log';
import type { Runtime } from '../runtime';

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
    const { previous, current } = await saveManualEntry({ transaction, directory, now }, input, entry?.id);
    if (previous?.sequence === current.sequence) return current.id;
    // Throwing rolls the save back.
    if (previous && !entry)
      throw new ApiError('ALREADY_EXISTS', `Entry ${previous.id} has the same type, company and date`);
    if (previous?.sequence !== entry?.sequence)
      throw new ApiError('VERSION_CONFLICT', `The sequence of entry ${current.id} is outdated`);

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

function getLoggedValues(entry: CalendarEntryRow, directory: CompanyDirectory): LoggedValues {
  return {
    ...pick(entry, LOGGED_COLUMNS),
    endDate: entry.endDate === entry.date ? null : entry.endDate,
    companies: formatCompanies(directory, entry.companyIds),
  };
}
