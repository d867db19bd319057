import type { Language } from '@egx/rules/language';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { DocumentFindings } from '../model/document';

/** An attachment that a job has read, or has given up on. */
interface DocumentTable {
  id: Generated<number>;
  publisher: string;
  sourceId: string;
  url: string;
  /** Why it was not read. */
  failure: string | null;
  pageCount: number | null;
  scannedPageCount: number;
  findings: ColumnType<DocumentFindings | null, string | null, never>;
  text: string;
  createdAt: Date;
}

interface PassageTable {
  id: Generated<number>;
  documentId: number;
  page: number;
  lang: Language;
  text: string;
  score: number;
  cropImage: Buffer | null;
  cropWidth: number | null;
  cropHeight: number | null;
}

export type DocumentRow = Selectable<DocumentTable>;
export type PassageRow = Selectable<PassageTable>;

declare module '../platform/db/tables' {
  interface Tables {
    documents: DocumentTable;
    passages: PassageTable;
  }
}
