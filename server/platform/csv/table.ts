import { sanitizeLine } from '@egx/rules/sanitize';
import { CsvError, parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { CsvInputError } from './errors';

const DELIMITERS = [',', ';', '\t', '|', '؛'];

interface Table {
  /** Every row of the file, so that an index gives the row's number. */
  records: string[][];
  headerIndex: number;
}

/** Ignores letter case and word separators: `Name AR` equals `name_ar`. */
export function normalizeName(name: string): string {
  return sanitizeLine(name).toLowerCase().replace(/[ _-]/g, '');
}

/** The header is the first row that has all of `requiredHeaders`. It also identifies the delimiter. */
export function parseTable(content: Buffer, requiredHeaders: string[]): Table {
  const text = decodeBuffer(content, { defaultEncoding: 'utf-8' }).normalize('NFC');
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new CsvInputError('The file is not Unicode text. Save it as "CSV UTF-8".');
  }
  let fewestMissingHeaders = requiredHeaders;
  let syntaxError: CsvError | undefined;
  for (const delimiter of DELIMITERS) {
    try {
      const records = parseRecords(text, delimiter);
      for (const [headerIndex, cells] of records.entries()) {
        const names = cells.map(normalizeName);
        const missingHeaders = requiredHeaders.filter((header) => !names.includes(normalizeName(header)));
        if (missingHeaders.length === 0) return { records, headerIndex };
        if (missingHeaders.length < fewestMissingHeaders.length) fewestMissingHeaders = missingHeaders;
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      syntaxError ??= error;
    }
  }
  if (fewestMissingHeaders.length < requiredHeaders.length)
    throw new CsvInputError(`The header lacks required columns: ${fewestMissingHeaders.join(', ')}`);
  throw new CsvInputError(
    syntaxError
      ? `Row ${Number(syntaxError.records) + 1}: a quotation mark is misplaced or not closed`
      : `No row names the required columns: ${requiredHeaders.join(', ')}`,
  );
}

function parseRecords(text: string, delimiter: string): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
  });
}
