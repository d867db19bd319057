/** Invalid CSV input. The message tells the operator what to correct. */
export class CsvInputError extends Error {}

/** A date such as 03/04/2027, without a date order. */
export class AmbiguousDateError extends CsvInputError {}

export interface RowError {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  message: string;
}

export function assertNoRowErrors(errors: RowError[]): void {
  if (errors.length === 0) return;
  const lines = errors
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`);
  throw new CsvInputError(lines.join('\n'));
}
