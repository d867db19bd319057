import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { attempt } from 'es-toolkit';
import { date, object, string } from 'yup';
import type { AccountDeletion } from './tables';

const entrySchema = object({
  idDigest: string().required(),
  accountCreatedAt: date().required(),
  deletedAt: date().required(),
});

/** Creates the file if it is missing, and resolves when `deletions` are on disk, one JSON object a line. */
export async function appendToJournal(filePath: string, deletions: AccountDeletion[]): Promise<void> {
  // The line break comes first, so that a line that a crash truncated cannot corrupt the next one.
  const text = deletions.map((deletion) => `\n${JSON.stringify(deletion)}`).join('');
  try {
    await mkdir(dirname(filePath), { recursive: true });
    await appendFile(filePath, text, { flush: true, mode: 0o600 });
  } catch (error) {
    throw new Error(`DELETION_JOURNAL_FILE must be a writable path, received ${filePath}`, { cause: error });
  }
}

/** Skips a truncated line, whose deletion was never committed. Rejects if the file is not writable. */
export async function openJournal(filePath: string): Promise<AccountDeletion[]> {
  await appendToJournal(filePath, []);
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  return lines.flatMap((line) => {
    const [, deletion] = attempt(() => entrySchema.validateSync(JSON.parse(line)));
    return deletion ?? [];
  });
}
