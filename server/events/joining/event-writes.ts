import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { StoredItem } from '../../model/event';
import { isOfficialItem } from '../../model/source-item';
import type { Transaction } from '../../platform/db/database';
import { bindRows } from '../../platform/db/rows';
import type { ThreadLink } from './threads';

export interface EventMerge {
  survivorId: string;
  mergedId: string;
}

/** Inserts pending events, each from its first item. Scoring fills in the rest. */
export async function createEvents(
  transaction: Transaction,
  events: { id: string; item: StoredItem; firstSeenAt: Date }[],
): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ id, item, firstSeenAt }) => ({
    id,
    reading: item.reading,
    standing: isOfficialItem(item) ? ('official' as const) : ('reported' as const),
    firstSeenAt,
    rankedAt: item.publishedAt,
  }));
  await sql`
    insert into events (id, reading, standing, first_seen_at, ranked_at)
    select id, reading, standing, first_seen_at, ranked_at from ${bindRows('events', rows)}
  `.execute(transaction);
}

export async function assignItems(
  transaction: Transaction,
  itemIds: string[],
  eventId: string | null,
): Promise<void> {
  await transaction.updateTable('sourceItems').set({ eventId }).where('id', 'in', itemIds).execute();
}

/** Moves the items, thread and denials of `mergedId` to `survivorId`, and redirects its links there. */
export async function saveEventMerge(
  transaction: Transaction,
  { survivorId, mergedId }: EventMerge,
): Promise<void> {
  await transaction
    .updateTable('sourceItems')
    .set({ eventId: survivorId })
    .where('eventId', '=', mergedId)
    .execute();
  const { threadId, deniedBy } = await transaction
    .updateTable('events')
    .set({ mergedInto: survivorId })
    .where('id', '=', mergedId)
    .returning(['threadId', 'deniedBy'])
    .executeTakeFirstOrThrow();
  if (!threadId) return;
  await mergeThreads(transaction, [survivorId, mergedId]);
  if (deniedBy) await denyEvent(transaction, survivorId, deniedBy);
  await transaction
    .updateTable('events')
    .set({ deniedBy: sql`nullif(${survivorId}::uuid, id)` })
    .where('deniedBy', 'in', [mergedId, survivorId])
    .execute();
}

/** Saves `links`. Returns the ids of the events that became denied. */
export async function saveThreadLinks(transaction: Transaction, links: ThreadLink[]): Promise<string[]> {
  if (links.length === 0) return [];
  await mergeThreads(transaction, uniq(links.flatMap((link) => [link.earlierId, link.laterId])));
  const deniedIds: string[] = [];
  for (const { earlierId, laterId, isDenial } of links) {
    if (isDenial && (await denyEvent(transaction, earlierId, laterId))) deniedIds.push(earlierId);
  }
  return deniedIds;
}

/** Takes an event out of its thread. Returns the ids of the events that changed: it, and those it had denied. */
export async function unlinkEvent(transaction: Transaction, eventId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    update events set denied_by = null, thread_id = case when id <> ${eventId} then thread_id end
    where id = ${eventId} or denied_by = ${eventId}
    returning id
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/** Returns false when the event was already denied. */
async function denyEvent(transaction: Transaction, eventId: string, denialId: string): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('events')
    .set({ deniedBy: denialId })
    .where('id', '=', eventId)
    .where('deniedBy', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Puts the events, and every event of their threads, in one thread. */
async function mergeThreads(transaction: Transaction, eventIds: string[]): Promise<void> {
  await sql`
    with threads as (select thread_id from events where id = any(${eventIds}::uuid[]) and thread_id is not null)
    update events set thread_id = (select coalesce((select thread_id from threads limit 1), gen_random_uuid()))
    where id = any(${eventIds}::uuid[]) or thread_id = any(array(select thread_id from threads))
  `.execute(transaction);
}
