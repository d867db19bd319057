import type { ColumnType, Generated } from 'kysely';
import type { Reading } from '../reading/reading';
import type { SourceItem } from './source-item';

interface SourceItemTable extends SourceItem {
  id: Generated<string>;
  eventId: string | null;
  receivedAt: Date;
  /** True for an item of a feed's first import or with an unreliable date. It never triggers an alert. */
  isBackfill: boolean;
  /** Null until the ingest job has read the item. */
  reading: ColumnType<Reading | null, string | undefined, string>;
}

export interface SourceTables {
  feeds: { name: string; firstImportedAt: Date };
  rejectedRecords: { digest: string; feedName: string; reason: string; excerpt: string; receivedAt: Date };
  sourceItems: SourceItemTable;
}
