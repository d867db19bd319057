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
    await sql`select pg_advisory_xact_lock(hashtext('events'))`.execute(transaction);
    return write(transaction);
  });
}
