import { sql } from 'kysely';
import type { Database, Transaction } from '../platform/db/database';

/**
 * Runs `write` in a transaction that holds the lock on all event writes, across processes. Two workers with the
 * same story therefore make one event, and feed entries commit in id order, which the feed cursor relies on.
 */
export function runEventTransaction<Result>(
  db: Database,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await acquireWriteLock(transaction);
    // Its commit invalidates the caches of `createPublicCache`.
    await sql`update events_version set version = version + 1`.execute(transaction);
    return write(transaction);
  });
}

/** Runs `write` as `runEventTransaction` does, and rolls it back. */
export async function previewEventTransaction<Result>(
  db: Database,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction = await db.startTransaction().execute();
  try {
    await acquireWriteLock(transaction);
    return await write(transaction);
  } finally {
    await transaction.rollback().execute();
  }
}

async function acquireWriteLock(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('events'))`.execute(transaction);
}
