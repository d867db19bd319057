import { readFile } from 'node:fs/promises';
import type { SourceItem } from '@egx/server/model/source-item';
import { parseItemRecord, parseQuoteRecord } from '@egx/server/sources/records';
import { isPlainObject } from 'es-toolkit';
import { CommandError, getErrorCode } from '../tooling/errors';

/** The publisher of a record that has no `sourceName`. */
export const FEED_NAME = 'EGX';

export interface ItemLine {
  type: 'item';
  record: unknown;
  time: Date;
  item: SourceItem;
}

export interface QuoteLine {
  type: 'quote';
  record: unknown;
  time: Date;
}

export interface InvalidLine {
  type: 'invalid';
  record: unknown;
  lineNumber: number;
  reason: string;
}

export type FeedLine = ItemLine | QuoteLine | InvalidLine;

/** Reads a JSON Lines file of item and quote records, and reports each invalid line on stderr. */
export async function readFeedFile(filePath: string): Promise<FeedLine[]> {
  const text = await readFile(filePath, 'utf8').catch((error: unknown) => {
    throw new CommandError(
      `Cannot read ${filePath} (${getErrorCode(error)}). Pass the path of a JSON Lines file.`,
    );
  });
  const lines = parseFeedLines(text);
  for (const line of lines) {
    if (line.type === 'invalid')
      console.error(`${filePath}:${line.lineNumber}: record rejected: ${line.reason}`);
  }
  return lines;
}

/** Returns one entry for each line that is not blank. */
export function parseFeedLines(text: string): FeedLine[] {
  // `trim` also removes a byte order mark.
  return text
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? parseLine(line.trim(), index + 1) : []));
}

function parseLine(line: string, lineNumber: number): FeedLine {
  let record: unknown;
  try {
    record = JSON.parse(line);
    if (isQuoteRecord(record)) return { type: 'quote', record, time: parseQuoteRecord(record).asOf };
    const item = parseItemRecord(record, FEED_NAME);
    return { type: 'item', record, time: item.publishedAt, item };
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const reason =
      error instanceof SyntaxError ? 'expected one JSON object per line, in UTF-8' : error.message;
    return { type: 'invalid', record, lineNumber, reason };
  }
}

function isQuoteRecord(record: unknown): boolean {
  return isPlainObject(record) && !('title' in record) && ('last' in record || 'asOf' in record);
}
