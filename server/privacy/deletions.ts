import { MINUTE_MS } from '@egx/rules/durations';
import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';
import { findTokenSubject } from '../accounts/access-tokens';
import { bindRows } from '../platform/db/rows';
import { computeDigest } from '../platform/digest';
import type { Runtime } from '../runtime';
import { appendToJournal, openJournal } from './deletion-journal';
import type { AccountDeletion } from './tables';
import { deleteUserData } from './user-data';

const JOURNAL_COPY_INTERVAL_MS = 15 * MINUTE_MS;

/** True only for a recorded deletion: a phone erases its data on it, so a missing account is not enough. */
export async function isAccountDeleted(runtime: Runtime, accessToken: string): Promise<boolean> {
  const subject = findTokenSubject(runtime, accessToken);
  if (!subject) return false;
  const deletion = await runtime.db
    .selectFrom('accountDeletions')
    .select('deletedAt')
    .where('idDigest', '=', computeDigest(subject.userId))
    .where('deletedAt', '>=', subject.issuedAt)
    .executeTakeFirst();
  return deletion !== undefined;
}

/**
 * Deletes again the accounts that a restored backup brought back, then keeps other hosts' deletions copied to this
 * host's journal until the returned function is called. Call it before any job runs or request is served.
 */
export async function startDeletionJournal(runtime: Runtime): Promise<() => void> {
  await replayJournal(runtime);
  await copyToJournal(runtime);
  const timer = setInterval(() => {
    copyToJournal(runtime).catch((err: unknown) => runtime.log.error({ err }, 'copyToJournal failed'));
  }, JOURNAL_COPY_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function replayJournal(runtime: Runtime): Promise<void> {
  const { db, config, log } = runtime;
  const rows = bindRows('accountDeletions', await openJournal(config.deletionJournalFile));
  await sql`insert into account_deletions select * from ${rows} on conflict do nothing`.execute(db);

  const candidates = await db
    .selectFrom('accountDeletions')
    .innerJoin('users', (join) =>
      join.on('accountCreatedAt', '=', sql<Date>`date_trunc('milliseconds', users.created_at)`),
    )
    .select(['id', 'email', 'idDigest'])
    .execute();
  const users = candidates.filter(({ id, idDigest }) => computeDigest(String(id)) === idDigest);
  for (const { email } of users)
    await db.transaction().execute((transaction) => deleteUserData(transaction, runtime, email));
  if (users.length > 0) log.warn({ accountCount: users.length }, 'deleted accounts that a backup restored');
}

async function copyToJournal({ db, config }: Runtime): Promise<void> {
  const deletions = await db.selectFrom('accountDeletions').selectAll().execute();
  const journal = await openJournal(config.deletionJournalFile);
  await appendToJournal(config.deletionJournalFile, differenceBy(deletions, journal, getDeletionKey));
}

function getDeletionKey({ idDigest, accountCreatedAt }: AccountDeletion): string {
  return `${idDigest} ${accountCreatedAt.getTime()}`;
}
