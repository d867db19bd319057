import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { runEventTransaction } from '../../events/write-lock';
import { loadCompanyDirectory } from '../../market/company-cache';
import type { CompanyDirectory } from '../../model/company';
import { assertNoRowErrors, CsvInputError } from '../../platform/csv/errors';
import { parseCsvRows, type Columns, type CsvOptions, type NumberedRow } from '../../platform/csv/rows';
import type { Database, Transaction } from '../../platform/db/database';
import { ApiError } from '../../platform/errors';

/** An import holds the lock on event writes, so its size bounds how long news is delayed. */
const MAX_ROW_COUNT = 5000;

type RowOutcome = 'added' | 'updated' | 'unchanged';

interface SavedRecord {
  id: string;
  /** Undefined for a new record. */
  previous: object | undefined;
  current: object;
}

interface ImportContext {
  transaction: Transaction;
  directory: CompanyDirectory;
  now: Date;
}

export interface Importer<Row> {
  columns: Columns<Row>;
  /** Throws `CsvInputError` or `ApiError` for a row that cannot be stored. */
  saveRow(context: ImportContext, row: Row): Promise<SavedRecord>;
}

export interface ImportOptions extends CsvOptions {
  dryRun?: boolean;
}

type ImportedRow<Row> = NumberedRow<Row> & { outcome: RowOutcome };

/** Stores all rows of `content` or none. Throws a `CsvInputError` that lists the errors of all rows. */
export async function importRows<Row>(
  db: Database,
  importer: Importer<Row>,
  content: Buffer,
  options: ImportOptions & { now: Date },
): Promise<ImportedRow<Row>[]> {
  const { rows, errors } = parseCsvRows<Row>(content, importer.columns, options);
  if (rows.length > MAX_ROW_COUNT) throw new CsvInputError(`The file has more than ${MAX_ROW_COUNT} rows`);

  return runEventTransaction(db, async (transaction) => {
    await sql`savepoint before_import`.execute(transaction);
    const context = { transaction, directory: await loadCompanyDirectory(transaction), now: options.now };
    const importedRows: ImportedRow<Row>[] = [];
    const rowNumbersById = new Map<string, number>();
    for (const { rowNumber, row } of rows) {
      try {
        const record = await importer.saveRow(context, row);
        const outcome = getRowOutcome(record);
        if (outcome === 'updated' && rowNumbersById.has(record.id)) {
          throw new CsvInputError(`repeats row ${rowNumbersById.get(record.id)} with different values`);
        }
        rowNumbersById.set(record.id, rowNumber);
        importedRows.push({ rowNumber, row, outcome });
      } catch (error) {
        if (!(error instanceof CsvInputError || error instanceof ApiError)) throw error;
        errors.push({ rowNumber, message: replaceFieldNames(error.message, importer.columns) });
      }
    }
    assertNoRowErrors(errors);
    if (options.dryRun) await sql`rollback to savepoint before_import`.execute(transaction);
    return importedRows;
  });
}

function getRowOutcome({ previous, current }: SavedRecord): RowOutcome {
  if (!previous) return 'added';
  return isEqual(previous, current) ? 'unchanged' : 'updated';
}

/** A schema's message names `endDate` where the file has `end_date`. */
function replaceFieldNames(message: string, columns: Record<string, { header: string }>): string {
  return message.replace(/\w+/g, (word) => columns[word]?.header ?? word);
}
