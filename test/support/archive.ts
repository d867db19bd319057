import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

/** Writes an archive into `directory`, and returns it. A row that is a string is written as it is. */
export function writeArchive(directory, { rows, closes = undefined, fileName = 'all.jsonl.gz' }) {
  const lines = rows.map((row) => (typeof row === 'string' ? row : JSON.stringify(row)));
  mkdirSync(path.join(directory, 'filings'), { recursive: true });
  writeFileSync(path.join(directory, 'filings', fileName), gzipSync(`${lines.join('\n')}\n`));
  if (closes)
    writeFileSync(
      path.join(directory, 'closes.csv.gz'),
      gzipSync(['date,symbol,close,volume', ...closes].join('\n')),
    );
  return directory;
}
