import { sql } from 'kysely';
import type { DocumentReading } from '../model/document';
import type { SourceItem } from '../model/source-item';
import type { Database } from '../platform/db/database';
import type { DocumentRow } from './tables';

export type ReportKey = Pick<SourceItem, 'publisher' | 'sourceId'>;

export function listDocuments(db: Database, { publisher, sourceId }: ReportKey): Promise<DocumentRow[]> {
  return db
    .selectFrom('documents')
    .selectAll()
    .where('publisher', '=', publisher)
    .where('sourceId', '=', sourceId)
    .orderBy('id')
    .execute();
}

/** Deletes the documents that an edited filing no longer links to. */
export async function deleteUnlinkedDocuments(
  db: Database,
  key: ReportKey,
  linkedUrls: string[],
): Promise<void> {
  await db
    .deleteFrom('documents')
    .where((row) => row.and(key))
    .where(sql<boolean>`url <> all(${linkedUrls}::text[])`)
    .execute();
}

/** Replaces what is stored of the attachment at `url`. */
export async function saveDocument(
  db: Database,
  key: ReportKey & { url: string },
  outcome: { reading?: DocumentReading; failure?: string },
  createdAt: Date,
): Promise<void> {
  const { reading, failure = null } = outcome;
  await db.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('documents')
      .where((row) => row.and(key))
      .execute();
    const { id } = await transaction
      .insertInto('documents')
      .values({
        ...key,
        failure,
        pageCount: reading?.pageCount,
        scannedPageCount: reading?.scannedPageNumbers.length ?? 0,
        findings: reading ? JSON.stringify(reading.findings) : null,
        text: reading?.text ?? '',
        createdAt,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const passages = (reading?.passages ?? []).map(({ crop, ...passage }) => ({
      ...passage,
      documentId: id,
      cropImage: crop && Buffer.from(crop.image),
      cropWidth: crop?.width,
      cropHeight: crop?.height,
    }));
    if (passages.length > 0) await transaction.insertInto('passages').values(passages).execute();
  });
}
