import { getEventKind } from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { isEqual } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Transaction } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { EventChange } from './change';
import type { EventRow } from './tables';

/** Appends an entry for each event that is newly published or ranks differently, and supersedes its previous one. */
export async function updateFeedEntries(
  transaction: Transaction,
  publishedChanges: EventChange[],
): Promise<void> {
  const entries = publishedChanges
    .filter(
      ({ previous, current }) =>
        previous.status !== 'published' || !isEqual(toFeedEntry(previous), toFeedEntry(current)),
    )
    .map(({ current }) => toFeedEntry(current));
  if (entries.length === 0) return;
  // The update does not see the rows that its own statement inserts.
  await transaction
    .with('inserted', (query) => query.insertInto('feedEntries').values(entries).returning(['id', 'eventId']))
    .updateTable('feedEntries')
    .from('inserted')
    .set((row) => ({ supersededBy: row.ref('inserted.id') }))
    .whereRef('feedEntries.eventId', '=', 'inserted.eventId')
    .where('supersededBy', 'is', null)
    .execute();
}

function toFeedEntry(event: EventRow): Insertable<Tables['feedEntries']> {
  return {
    eventId: event.id,
    day: getMarketDay(event.rankedAt),
    importance: event.importance,
    rankedAt: event.rankedAt,
    kind: getEventKind(event.reading.topic, event.standing),
    companyIds: event.reading.companyIds,
  };
}
