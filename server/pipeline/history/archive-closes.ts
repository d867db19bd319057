import path from 'node:path';
import { foldText } from '@egx/rules/folding';
import { getRegularCloseTime } from '@egx/rules/trading-calendar';
import { groupBy, memoize, round, sortBy, windowed } from 'es-toolkit';
import { normalizeSymbol } from '../../model/company';
import { INDEX_CODES, type IndexCode, type IndexQuote } from '../../model/market-index';
import { parseDateCell, type CellOptions } from '../../platform/csv/cells';
import { AmbiguousDateError, CsvInputError } from '../../platform/csv/errors';
import { parseCsvRows, type Columns, type NumberedRow } from '../../platform/csv/rows';
import type { Rejection } from '../bulk';
import { readArchiveFile } from './archive-files';
import { ArchiveError } from './errors';

interface CloseRow {
  symbol: string;
  asOf: Date;
  last: number;
  volume?: number;
}

export interface Close extends CloseRow {
  /** From the share's previous close in the file, without adjustment for a capital change. */
  changePct: number;
}

const SYMBOL_COLUMN: Columns<CloseRow>['symbol'] = {
  header: 'symbol',
  isRequired: true,
  parseCell: normalizeSymbol,
};

/** Returns each share's closes, oldest first. Its first row has no change, and only gives the second one its base. */
export async function readCloses(
  filePath: string,
  options: CellOptions = {},
  symbolColumn = SYMBOL_COLUMN,
): Promise<{ closes: Close[]; rejections: Rejection[] }> {
  const fileName = path.basename(filePath);
  const content = await readArchiveFile(filePath);
  try {
    const { rows, errors } = parseCsvRows(content, createColumns(options, symbolColumn), {
      ignoreUnknownColumns: true,
    });
    const { distinctRows, conflictingRows } = separateRepeatedRows(rows);
    const conflicts = conflictingRows.map(({ rowNumber }) => ({
      rowNumber,
      message: 'an earlier row has another close for this symbol and date',
    }));
    return {
      closes: Object.values(groupBy(distinctRows, ({ symbol }) => symbol)).flatMap(addChanges),
      rejections: [...errors, ...conflicts].map(({ rowNumber, message }) => ({
        location: `${fileName}:${rowNumber}`,
        reason: message,
      })),
    };
  } catch (error) {
    throw error instanceof CsvInputError ? new ArchiveError(`${fileName}: ${error.message}`) : error;
  }
}

/** Reads a file like that of the closes, with an `index` column in place of `symbol`. */
export async function readIndexCloses(
  filePath: string,
  options: CellOptions = {},
): Promise<{ quotes: IndexQuote[]; rejections: Rejection[] }> {
  const indexColumn = { header: 'index', isRequired: true, parseCell: parseIndexCode } as const;
  const { closes, rejections } = await readCloses(filePath, options, indexColumn);
  const quotes = closes.map(({ symbol, last, changePct, asOf }) => ({
    indexCode: parseIndexCode(symbol),
    last,
    changePct,
    asOf,
  }));
  return { quotes, rejections };
}

function parseIndexCode(text: string): IndexCode {
  const indexCode = INDEX_CODES.find((code) => code === foldText(text).replace(' ', '').toUpperCase());
  if (!indexCode) throw new CsvInputError(`must be ${INDEX_CODES.join(' or ')}`);
  return indexCode;
}

function createColumns(options: CellOptions, symbolColumn: Columns<CloseRow>['symbol']): Columns<CloseRow> {
  return {
    // Each date recurs for every share, and is slow to parse.
    asOf: {
      header: 'date',
      isRequired: true,
      parseCell: memoize((text: string) => parseCloseTime(text, options)),
    },
    symbol: symbolColumn,
    last: { header: 'close', isRequired: true, parseCell: parsePrice },
    volume: { header: 'volume', parseCell: parseVolume },
  };
}

function separateRepeatedRows(rows: NumberedRow<CloseRow>[]): {
  distinctRows: CloseRow[];
  conflictingRows: NumberedRow<CloseRow>[];
} {
  const rowsByKey = new Map<string, CloseRow>();
  const conflictingRows: NumberedRow<CloseRow>[] = [];
  for (const { row, rowNumber } of rows) {
    const key = `${row.symbol} ${row.asOf.getTime()}`;
    const earlierRow = rowsByKey.get(key);
    if (!earlierRow) rowsByKey.set(key, row);
    else if (earlierRow.last !== row.last) conflictingRows.push({ row, rowNumber });
  }
  return { distinctRows: [...rowsByKey.values()], conflictingRows };
}

function addChanges(shareRows: CloseRow[]): Close[] {
  return windowed(sortBy(shareRows, [({ asOf }) => asOf.getTime()]), 2).flatMap(([previous, row]) =>
    previous && row ? { ...row, changePct: round((row.last / previous.last - 1) * 100, 2) } : [],
  );
}

/** An ambiguous date fails the file: with those rows set aside, each next change would span several sessions. */
function parseCloseTime(text: string, options: CellOptions): Date {
  try {
    return getRegularCloseTime(parseDateCell(text, options));
  } catch (error) {
    throw error instanceof AmbiguousDateError
      ? new ArchiveError(`The date of a close, "${text}", ${error.message}`)
      : error;
  }
}

function parsePrice(text: string): number {
  const price = Number(foldText(text));
  if (Number.isFinite(price) && price > 0) return price;
  throw new CsvInputError('must be a positive number with a decimal point and no separators, such as 1234.5');
}

/** Refuses `1.000`, whose point may separate thousands. */
function parseVolume(text: string): number {
  const digits = foldText(text);
  if (/^(\d{1,15}|\d{1,3}(,\d{3}){1,4})(\.00?)?$/.test(digits)) return Number(digits.replaceAll(',', ''));
  throw new CsvInputError('must be a whole number, such as 12500');
}
