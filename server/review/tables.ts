import type { ReportReason } from '@egx/rules/reports';
import type { EditorActionType } from '@egx/rules/review';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

/** One value that an action changed, as text. */
export interface FieldChange {
  field: string;
  oldValue: string | null;
  newValue: string | null;
}

export interface ReportTable {
  id: Generated<number>;
  userId: number;
  eventId: string;
  reason: ReportReason;
  note: string | null;
  createdAt: Date;
  /** Null until an editor approves the event. */
  resolvedAt: Date | null;
}

interface EditorActionTable {
  id: Generated<number>;
  /** Null once the editor's account is deleted. */
  editorId: number | null;
  eventId: string | null;
  calendarEntryId: string | null;
  type: EditorActionType;
  changes: JSONColumnType<FieldChange[]>;
  createdAt: Date;
}

export type ReportRow = Selectable<ReportTable>;
export type EditorActionRow = Selectable<EditorActionTable>;

declare module '../platform/db/tables' {
  interface Tables {
    reports: ReportTable;
    editorActions: EditorActionTable;
  }
}
