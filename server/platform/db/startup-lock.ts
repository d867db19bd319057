import { setTimeout } from 'node:timers/promises';
import { once } from 'es-toolkit';
import type pg from 'pg';
import { sendHeartbeats } from './connection';
import { connectClient } from './database';

const RETRY_INTERVAL_MS = 100;

/**
 * Waits until no other process is starting, because concurrent creation of job queues can deadlock.
 * Returns an idempotent function that releases the lock. `timeoutMs` is the timeout of `pool`.
 */
export async function acquireStartupLock(pool: pg.Pool, timeoutMs: number): Promise<() => void> {
  const client = await connectClient(pool);
  const heartbeat = new AbortController();
  const releaseLock = once(() => {
    heartbeat.abort();
    // Destroying the connection ends its transaction.
    client.release(true);
  });
  try {
    // A transaction lock, so that `idle_in_transaction_session_timeout` releases it if this process is lost.
    await client.query('begin');
    // A blocking call would exceed `timeoutMs` while another process runs a long migration.
    while (!(await tryLock(client))) await setTimeout(RETRY_INTERVAL_MS);
  } catch (error) {
    releaseLock();
    throw error;
  }
  sendHeartbeats(client, timeoutMs, heartbeat.signal).catch(releaseLock);
  return releaseLock;
}

async function tryLock(client: pg.PoolClient): Promise<boolean> {
  const { rowCount } = await client.query("select where pg_try_advisory_xact_lock(hashtext('startup'))");
  return rowCount === 1;
}
