import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { toMarketTime } from '@egx/rules/market-time';
import { DecodeStream } from 'encoding-sniffer';
import { noop } from 'es-toolkit';
import { describeError } from '../../platform/errors';
import { REPORTS_PER_BATCH } from '../bulk';
import type { ArchiveLines, Period } from './archive-lines';
import { ArchiveError } from './errors';

const FILINGS_FILE_PATTERN = /^[^.].*\.jsonl(\.gz)?$/i;
const CLOSES_FILE_PATTERN = /^closes\.csv(\.gz)?$/i;
const INDEX_CLOSES_FILE_PATTERN = /^index-closes\.csv(\.gz)?$/i;
const YEAR_FILE_PATTERN = /^(\d{4})\.jsonl/i;

export interface ArchiveFiles {
  /** In name order, which is oldest first. */
  filingPaths: string[];
  closesPath: string | undefined;
  indexClosesPath: string | undefined;
}

/** Leaves out a filings file that is named after a year outside `period`. */
export async function listArchiveFiles(directory: string, period: Period): Promise<ArchiveFiles> {
  const filingsDirectory = path.join(directory, 'filings');
  const filingPaths = await listFiles(filingsDirectory, FILINGS_FILE_PATTERN);
  if (filingPaths.length === 0) throw new ArchiveError(`${filingsDirectory} has no .jsonl or .jsonl.gz file`);
  const [closesPath] = await listFiles(directory, CLOSES_FILE_PATTERN);
  const [indexClosesPath] = await listFiles(directory, INDEX_CLOSES_FILE_PATTERN);
  return {
    filingPaths: filingPaths.filter((filePath) => !isOtherYear(filePath, period)),
    closesPath,
    indexClosesPath,
  };
}

/** Streams the lines of the files in batches. */
export async function* readLineBatches(filePaths: string[]): AsyncGenerator<ArchiveLines> {
  for (const filePath of filePaths) {
    let batch: ArchiveLines = { fileName: path.basename(filePath), firstLineNumber: 1, lines: [] };
    const input = pipeline(openFile(filePath), new DecodeStream({ defaultEncoding: 'utf-8' }), noop);
    try {
      for await (const line of createInterface({ input, crlfDelay: Infinity })) {
        if (batch.lines.push(line) < REPORTS_PER_BATCH) continue;
        yield batch;
        batch = { ...batch, firstLineNumber: batch.firstLineNumber + REPORTS_PER_BATCH, lines: [] };
      }
    } catch (error) {
      throw createReadError(filePath, error);
    } finally {
      input.destroy();
    }
    if (batch.firstLineNumber === 1 && batch.lines.length === 0)
      throw new ArchiveError(`${filePath} is empty`);
    yield batch;
  }
}

export function readArchiveFile(filePath: string): Promise<Buffer> {
  return buffer(openFile(filePath)).catch((error: unknown) => {
    throw createReadError(filePath, error);
  });
}

/** `pipeline` passes an error on to the stream that it returns, so its callback has nothing to do. */
function openFile(filePath: string): Readable {
  const file = createReadStream(filePath);
  return /\.gz$/i.test(filePath) ? pipeline(file, createGunzip(), noop) : file;
}

async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const names = await readdir(directory).catch((error: unknown) => {
    throw createReadError(directory, error);
  });
  return names
    .filter((name) => namePattern.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

function isOtherYear(filePath: string, { from, until }: Period): boolean {
  const [, yearText] = YEAR_FILE_PATTERN.exec(path.basename(filePath)) ?? [];
  if (!yearText) return false;
  const year = Number(yearText);
  return year < (from ? toMarketTime(from).year : year) || year > (until ? toMarketTime(until).year : year);
}

function createReadError(filePath: string, error: unknown): ArchiveError {
  return new ArchiveError(`Cannot read ${filePath}: ${describeError(error)}`);
}
