import { getEventKind, MIN_IMPORTANCE, type FilingKind } from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { isEqual, maxBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { listActions } from '../model/reading';
import type { Transaction } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { EventChange } from './change';
import { findCompanySizes } from './company-sizes';
import type { EventRow } from './tables';

const PAPERWORK_KINDS: (FilingKind | undefined)[] = ['minutes', 'periodic_form', 'treasury_trade'];

type FeedEntry = Omit<Selectable<Tables['feedEntries']>, 'id' | 'supersededBy' | 'companySize'>;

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
  const newestEntry = maxBy(entries, ({ rankedAt }) => rankedAt.getTime());
  if (!newestEntry) return;
  const subjectIds = entries.flatMap(({ companyIds }) => companyIds.slice(0, 1));
  const sizes = await findCompanySizes(transaction, subjectIds, newestEntry.day);
  const rows = entries.map((entry) => {
    const [subjectId] = entry.companyIds;
    return { ...entry, companySize: subjectId ? (sizes.get(subjectId) ?? 0) : getMarketWideSize(entry) };
  });
  // The update does not see the rows that its own statement inserts.
  await transaction
    .with('inserted', (query) => query.insertInto('feedEntries').values(rows).returning(['id', 'eventId']))
    .updateTable('feedEntries')
    .from('inserted')
    .set((row) => ({ supersededBy: row.ref('inserted.id') }))
    .whereRef('feedEntries.eventId', '=', 'inserted.eventId')
    .where('supersededBy', 'is', null)
    .execute();
}

/** True for the routine filings that not even a company's followers are shown, outside its own page. */
export function isPaperwork({ importance, reading }: EventRow): boolean {
  return (
    importance === MIN_IMPORTANCE && (reading.topic === 'debt' || PAPERWORK_KINDS.includes(reading.kind))
  );
}

/** A rate decision concerns every company. Other news without a company comes last among equals. */
function getMarketWideSize({ kind }: FeedEntry): number {
  return kind === 'rate' ? Infinity : 0;
}

function toFeedEntry(event: EventRow): FeedEntry {
  return {
    eventId: event.id,
    day: getMarketDay(event.rankedAt),
    importance: event.importance,
    rankedAt: event.rankedAt,
    kind: getEventKind(event.reading.topic, event.standing),
    topics: listActions(event.reading).map(({ topic }) => topic),
    isPaperwork: isPaperwork(event),
    companyIds: event.reading.companyIds,
  };
}
