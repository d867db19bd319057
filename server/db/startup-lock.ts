import { once } from 'es-toolkit';
import type pg from 'pg';
import { connectClient } from './database';

/**
 * Waits until no other process is starting, because concurrent creation of job queues can deadlock.
 * Returns an idempotent function that releases the lock.
 */
export async function acquireStartupLock(pool: pg.Pool): Promise<() => void> {
  const client = await connectClient(pool);
  // Destroying the connection releases its session lock.
  const releaseLock = once(() => client.release(true));
  await client.query("select pg_advisory_lock(hashtext('startup'))").catch((error: unknown) => {
    releaseLock();
    throw error;
  });
  return releaseLock;
}
