import { isPlainObject } from 'es-toolkit';
import type { ItemRecord } from '../../model/market-feed';
import { describeError } from '../../platform/errors';
import { createFilingRecords } from '../../sources/egx/filing-records';
import { parseItemRecord, parseTimestamp } from '../../sources/records';
import type { HistoryBatch } from './import-history';

export const ARCHIVE_FEED_NAME = 'archive';
export const EXCHANGE_PUBLISHER = 'egx';

/** Both ends are included, and an absent one is open. */
export interface Period {
  from?: Date;
  until?: Date;
}

/** Consecutive lines of a filings file. Each is a row of the exchange's `news-search` reply. */
export interface ArchiveLines {
  fileName: string;
  firstLineNumber: number;
  lines: string[];
}

export interface ArchiveLinesTask extends ArchiveLines {
  publisher: string;
  period: Period;
}

export function isOutsidePeriod(time: Date, { from, until }: Period): boolean {
  return (from !== undefined && time < from) || (until !== undefined && time > until);
}

/** Returns the items that were published in `period`, and a rejection for each invalid line. */
export function parseArchiveLines(task: ArchiveLinesTask): HistoryBatch {
  const batch: HistoryBatch = { items: [], rejections: [] };
  for (const [index, line] of task.lines.entries()) {
    if (!line.trim()) continue;
    try {
      batch.items.push(...parseLine(line, task).map((record) => parseItemRecord(record, ARCHIVE_FEED_NAME)));
    } catch (error) {
      const location = `${task.fileName}:${task.firstLineNumber + index}`;
      batch.rejections.push({ location, reason: describeError(error) });
    }
  }
  return batch;
}

function parseLine(line: string, { publisher, period }: ArchiveLinesTask): ItemRecord[] {
  // `trim` also removes the byte order mark of a file that was appended to another.
  const row = parseJson(line.trim());
  if (!isPlainObject(row)) throw new Error('expected one JSON object on each line');
  // An invalid time is in every period, so that validation reports it.
  if (isOutsidePeriod(parseTimestamp(row.dateStamp), period)) return [];
  const records = createFilingRecords(row, publisher);
  // Without the exchange's id, the same filing from a poll would be stored a second time.
  if (records.some(({ sourceId }) => !sourceId)) throw new Error('code is a required field');
  if (records.some(({ title }) => title.includes('\ufffd'))) throw new Error('the heading is not UTF-8 text');
  return records;
}

/** The message of a `SyntaxError` would quote the line, which may be binary data. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
