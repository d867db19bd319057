import { sanitizeText } from '@egx/rules/sanitize';
import { isEqual } from 'es-toolkit';
import type { CellOptions } from './cells';
import { assertNoRowErrors, CsvInputError, type RowError } from './errors';
import { normalizeName, parseTable } from './table';

const NOTE_HEADERS = ['note', 'notes', 'comment', 'comments'];
/** Arabic that a spreadsheet saved in a Western code page (`???`), or opened in one (`Ø§Ù„`). */
const MISENCODED_TEXT_PATTERN = /\?{3}|[ØÙ][^ -~]?[ØÙ]|â€|Ã[\u00a0-\u00bf]/;

interface Column<Value> {
  header: string;
  isRequired?: boolean;
  /** Never receives an empty cell. Throws `CsvInputError` for an invalid one. */
  parseCell: (text: string, options: CellOptions) => Value;
}

/** A field of `Row` is absent when its cell is empty or its column is missing. */
export type Columns<Row> = { [Field in keyof Required<Row>]: Column<Row[Field]> };

export interface CsvOptions extends CellOptions {
  ignoreUnknownColumns?: boolean;
}

export interface NumberedRow<Row> {
  rowNumber: number;
  row: Row;
}

type LocatedColumn = Column<unknown> & { field: string; index: number };

/**
 * Reads a CSV file as a spreadsheet saves it. Returns the valid rows, and every error of the others.
 * @throws CsvInputError if the encoding, the quoting or the header is invalid.
 */
export function parseCsvRows<Row>(
  content: Buffer,
  columns: Columns<Row>,
  options: CsvOptions = {},
): { rows: NumberedRow<Row>[]; errors: RowError[] } {
  const columnEntries = Object.entries<Column<unknown>>(columns);
  const requiredHeaders = columnEntries.flatMap(([, { header, isRequired }]) => (isRequired ? header : []));
  const { records, headerIndex } = parseTable(content, requiredHeaders);
  const headerCells = records[headerIndex] ?? [];
  const headers = headerCells.map(normalizeName);
  const locatedColumns = columnEntries.map(([field, column]) => ({
    ...column,
    field,
    index: headers.indexOf(normalizeName(column.header)),
  }));
  assertNoRowErrors(
    listHeaderErrors(headerCells, locatedColumns, options).map((message) => ({
      rowNumber: headerIndex + 1,
      message,
    })),
  );

  const rows: NumberedRow<Row>[] = [];
  const errors: RowError[] = [];
  for (const [index, record] of records.entries()) {
    const cells = record.map((cell) => sanitizeText(cell));
    if (index <= headerIndex || !cells.some(Boolean) || isEqual(record, headerCells)) continue;
    const rowNumber = index + 1;
    const { row, messages } = parseRow(cells, locatedColumns, options);
    // An unquoted delimiter shifts the rest of its row into columns that have no header.
    const isUnnamedColumn = (cellIndex: number): boolean =>
      options.ignoreUnknownColumns ? cellIndex >= headers.length : !headers[cellIndex];
    const unnamedColumnIndex = cells.findIndex((cell, cellIndex) => cell && isUnnamedColumn(cellIndex));
    if (unnamedColumnIndex >= 0) messages.push(`column ${unnamedColumnIndex + 1} has a value but no header`);
    if (messages.length === 0) rows.push({ rowNumber, row: row as Row });
    errors.push(...messages.map((message) => ({ rowNumber, message })));
  }
  return { rows, errors };
}

/** An unknown column is an error, because ignoring a misspelled one would silently drop its values. */
function listHeaderErrors(headerCells: string[], columns: LocatedColumn[], options: CsvOptions): string[] {
  return headerCells.flatMap((cell, index) => {
    const header = normalizeName(cell);
    const column = columns.find((candidate) => normalizeName(candidate.header) === header);
    if (column) return column.index === index ? [] : `column "${cell}" appears twice`;
    if (!header || NOTE_HEADERS.includes(header) || options.ignoreUnknownColumns) return [];
    const knownHeaders = columns.map((candidate) => candidate.header).join(', ');
    return `column "${cell}" is not one of ${knownHeaders}, note. Rename it, or pass --ignore-unknown-columns`;
  });
}

function parseRow(
  cells: string[],
  columns: LocatedColumn[],
  options: CsvOptions,
): { row: Record<string, unknown>; messages: string[] } {
  const row: Record<string, unknown> = {};
  const messages: string[] = [];
  for (const { field, index, header, isRequired, parseCell } of columns) {
    const text = cells[index];
    if (!text) {
      if (isRequired) messages.push(`${header} is empty`);
      continue;
    }
    try {
      if (MISENCODED_TEXT_PATTERN.test(text)) {
        throw new CsvInputError('was damaged by a wrong encoding. Type it again and save as "CSV UTF-8"');
      }
      row[field] = parseCell(text, options);
    } catch (error) {
      if (!(error instanceof CsvInputError)) throw error;
      messages.push(`${header} "${text}" ${error.message}`);
    }
  }
  return { row, messages };
}
