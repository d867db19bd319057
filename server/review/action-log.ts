import { listCompanies, type CompanyDirectory } from '../model/company';
import type { Database, Transaction } from '../platform/db/database';
import type { EditorActionRow, FieldChange } from './tables';

export const MAX_HISTORY_LENGTH = 100;

export type HistoryEntry = EditorActionRow & { editorEmail: string | null };

export type LoggedValues = Record<string, string | null>;

type SubjectColumn = 'eventId' | 'calendarEntryId';
type NewAction = Omit<EditorActionRow, 'id' | SubjectColumn> & Partial<Pick<EditorActionRow, SubjectColumn>>;

export async function logAction(transaction: Transaction, action: NewAction): Promise<void> {
  await transaction
    .insertInto('editorActions')
    .values({ ...action, changes: JSON.stringify(action.changes) })
    .execute();
}

/** Lists the fields of `newValues` that differ from `oldValues`. */
export function listChanges(oldValues: LoggedValues, newValues: LoggedValues): FieldChange[] {
  return Object.entries(newValues)
    .map(([field, newValue]) => ({ field, oldValue: oldValues[field] ?? null, newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

export function formatCompanies(directory: CompanyDirectory, companyIds: string[]): string | null {
  const symbols = listCompanies(directory, companyIds).map(({ symbol }) => symbol);
  return symbols.join(', ') || null;
}

/** Returns the latest actions on an event or a calendar entry, newest first. */
export function listHistory(
  db: Database,
  subjectColumn: SubjectColumn,
  subjectId: string,
): Promise<HistoryEntry[]> {
  return db
    .selectFrom('editorActions')
    .leftJoin('users', 'users.id', 'editorId')
    .selectAll('editorActions')
    .select('email as editorEmail')
    .where(subjectColumn, '=', subjectId)
    .orderBy('editorActions.id', 'desc')
    .limit(MAX_HISTORY_LENGTH)
    .execute();
}

export function listActionsOfEditor(db: Database, editorId: number): Promise<EditorActionRow[]> {
  return db.selectFrom('editorActions').selectAll().where('editorId', '=', editorId).orderBy('id').execute();
}
