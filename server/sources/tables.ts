import type { ColumnType, Generated, JSONColumnType, Selectable } from 'kysely';
import type { DocumentFindings } from '../model/document';
import type { Reading } from '../model/reading';
import type { SourceItem } from '../model/source-item';
import type { SourceHealth } from './health';

interface SourceItemTable extends Omit<SourceItem, 'attachments' | 'isRestored' | 'documentFindings'> {
  documentFindings: ColumnType<DocumentFindings | null, never, DocumentFindings>;
  id: Generated<string>;
  attachments: JSONColumnType<SourceItem['attachments']>;
  eventId: string | null;
  receivedAt: Date;
  /** True for an item of a feed's first import or with an unreliable date. It never triggers an alert. */
  isBackfill: boolean;
  /** Null until the ingest job has read the item. */
  reading: ColumnType<Reading | null, string | undefined, string>;
  /** The `READER_VERSION` of `reading`. Null for an editor's reading, which is never replaced. */
  readerVersion: Generated<number | null>;
  /** True from the arrival of a new or edited text until it is read. */
  isPending: Generated<boolean>;
  isRestored: Generated<boolean>;
}

interface FeedTable {
  name: string;
  firstImportedAt: Date | null;
  checkpoint: ColumnType<unknown, never, string>;
  nextPollAt: Generated<Date>;
  leaseId: string | null;
  createdAt: Date;
  lastSuccessAt: Date | null;
  /** The time of the last poll that stored a new or edited record. */
  lastRecordAt: Date | null;
  /** Consecutive failed polls. */
  failureCount: Generated<number>;
  lastError: string | null;
  health: Generated<SourceHealth>;
}

export type FeedRow = Selectable<FeedTable>;

export interface RejectedRecord {
  digest: string;
  feedName: string;
  reason: string;
  excerpt: string;
  receivedAt: Date;
}

export interface ListedNames {
  isin: string;
  nameAr: string | null;
  nameEn: string | null;
}

declare module '../platform/db/tables' {
  interface Tables {
    feeds: FeedTable;
    listedNames: ListedNames;
    rejectedRecords: RejectedRecord;
    sourceItems: SourceItemTable;
  }
}
