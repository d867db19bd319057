import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@egx/rules/durations';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { MarketFeed } from '../model/market-feed';
import type { Database } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { Runtime } from '../runtime';
import type { FeedRow } from './tables';

/** Another process takes over a feed this long after its poller crashes. */
export const LEASE_DURATION_MS = 10 * SECOND_MS;

export interface PollOutcome {
  changes: Updateable<Tables['feeds']>;
  /** The delay before the next poll. */
  delayMs: number;
}

export async function registerFeed(db: Database, name: string, now: Date): Promise<void> {
  await db
    .insertInto('feeds')
    .values({ name, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasFirstImport(db: Database, name: string): Promise<boolean> {
  const row = await db
    .selectFrom('feeds')
    .select('firstImportedAt')
    .where('name', '=', name)
    .executeTakeFirst();
  return Boolean(row?.firstImportedAt);
}

export async function recordFirstImport(db: Database, name: string, now: Date): Promise<void> {
  await db
    .insertInto('feeds')
    .values({ name, createdAt: now, firstImportedAt: now })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ firstImportedAt: now }))
    .execute();
}

/** Returns the feed's row to exactly one caller when a poll is due, and undefined to all others. */
export function acquireLease(db: Database, name: string): Promise<FeedRow | undefined> {
  return db
    .updateTable('feeds')
    .set({ leaseId: randomUUID(), nextPollAt: addToDatabaseTime(LEASE_DURATION_MS) })
    .where('name', '=', name)
    .where('nextPollAt', '<=', sql<Date>`now()`)
    .returningAll()
    .executeTakeFirst();
}

export async function renewLease(db: Database, { leaseId }: FeedRow): Promise<void> {
  await db
    .updateTable('feeds')
    .set({ nextPollAt: addToDatabaseTime(LEASE_DURATION_MS) })
    .where('leaseId', '=', leaseId)
    .execute();
}

/** Saves the outcome and schedules the next poll. Returns false, and saves nothing, if the lease was taken over. */
export async function releaseLease(
  db: Database,
  { leaseId }: FeedRow,
  { changes, delayMs }: PollOutcome,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('feeds')
    .set({ ...changes, leaseId: null, nextPollAt: addToDatabaseTime(delayMs) })
    .where('leaseId', '=', leaseId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Delays the other feeds on the host of `feed`. It revokes their leases, or a poll in flight would undo the delay. */
export async function delayFeedsOfHost(
  { db, feeds }: Pick<Runtime, 'db' | 'feeds'>,
  feed: MarketFeed,
  delayMs: number,
): Promise<void> {
  const otherFeeds = feeds.filter(({ name, host }) => host && host === feed.host && name !== feed.name);
  if (otherFeeds.length === 0) return;
  await db
    .updateTable('feeds')
    .set({ leaseId: null, nextPollAt: sql`greatest(next_poll_at, ${addToDatabaseTime(delayMs)})` })
    .where(
      'name',
      'in',
      otherFeeds.map(({ name }) => name),
    )
    .execute();
}

/** Scheduling uses the database's clock, the only one that all processes share. */
function addToDatabaseTime(durationMs: number): RawBuilder<Date> {
  return sql`now() + ${durationMs} * interval '1 millisecond'`;
}
