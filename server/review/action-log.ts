import { listCompanies, type CompanyDirectory } from '../model/company';
import type { Database, Transaction } from '../platform/db/database';
import type { EditorActionRow, FieldChange } from './tables';

export const MAX_HISTORY_LENGTH = 100;

export type HistoryEntry = EditorActionRow & { editorEmail: string | null };

export type LoggedValues = Record<string, string | null>;

type SubjectColumn = 'eventId' | 'calendarEntryId';
type OptionalColumn = SubjectColumn | 'previousOverrides';
type NewAction = Omit<EditorActionRow, 'id' | OptionalColumn> &
  Partial<Pick<EditorActionRow, OptionalColumn>>;

export async function logAction(transaction: Transaction, action: NewAction): Promise<void> {
  await transaction
    .insertInto('editorActions')
    .values({
      ...action,
      changes: JSON.stringify(action.changes),
      previousOverrides: action.previousOverrides && JSON.stringify(action.previousOverrides),
    })
    .execute();
}

/** Returns the latest action on an event that can still be undone. */
export function findUndoableAction(db: Database, eventId: string): Promise<EditorActionRow | undefined> {
  return db
    .selectFrom('editorActions')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('previousOverrides', 'is not', null)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Makes the actions on an event final, from `firstActionId` on. */
export async function clearUndoHistory(
  transaction: Transaction,
  eventId: string,
  firstActionId = 0,
): Promise<void> {
  await transaction
    .updateTable('editorActions')
    .set({ previousOverrides: null })
    .where('eventId', '=', eventId)
    .where('id', '>=', firstActionId)
    .execute();
}

/** Lists the fields whose values differ. An absent field counts as null. */
export function listChanges(oldValues: LoggedValues, newValues: LoggedValues): FieldChange[] {
  return Object.keys({ ...newValues, ...oldValues })
    .map((field) => ({ field, oldValue: oldValues[field] ?? null, newValue: newValues[field] ?? null }))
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
