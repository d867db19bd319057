import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Development databases repeat user ids and clock times, so they must not share a deletion journal. */
export function createJournalPath(): string {
  return join(tmpdir(), `egx-deletions-${randomUUID()}.jsonl`);
}

/** The account settings of a development server. An entry point that starts a mailbox overrides `SMTP_URL`. */
export const ACCOUNT_SETTINGS = {
  SIGNING_SECRET: 'public-development-secret-never-use-in-production',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'EGX News <accounts@example.com>',
  DELETION_JOURNAL_FILE: createJournalPath(),
};
