import type { ReportReason } from '@egx/rules/reports';
import type { EditorActionType } from '@egx/rules/review';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { EventOverrides } from '../model/event';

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
  /** Null for an action that cannot be undone, or already was. */
  previousOverrides: JSONColumnType<EventOverrides | null, string | null | undefined, null>;
  createdAt: Date;
}

/** The state before an editor's merge. */
interface EditorMergeTable {
  mergedId: string;
  survivorId: string;
  itemIds: string[];
  wasHidden: boolean;
  survivorOverrides: JSONColumnType<EventOverrides>;
}

export type EditorMergeRow = Selectable<EditorMergeTable>;
export type ReportRow = Selectable<ReportTable>;
export type EditorActionRow = Selectable<EditorActionTable>;

declare module '../platform/db/tables' {
  interface Tables {
    reports: ReportTable;
    editorActions: EditorActionTable;
    editorMerges: EditorMergeTable;
  }
}
