import { MINUTE_MS } from '@egx/rules/durations';
import { updateFeedEntries } from '@egx/server/events/feed-entries';
import { runEventTransaction } from '@egx/server/events/write-lock';
import { updateSearchIndex } from '@egx/server/search/indexing';

/** Publishes events with the given columns and no items. `symbol` sets the company, and `minutesAgo` the time. */
export function insertPublishedEvents(server, descriptions) {
  const now = server.runtime.now();
  const directory = server.runtime.companies.getDirectory();
  const rows = descriptions.map(({ symbol, minutesAgo = 0, ...columns }) => ({
    status: 'published',
    standing: 'official',
    importance: 2,
    titleEn: 'Statement',
    reading: JSON.stringify({
      topic: 'company',
      stage: 'unstated',
      companyIds: symbol ? [directory.findBySymbol(symbol).id] : [],
      facts: {},
    }),
    firstSeenAt: now,
    publishedAt: now,
    rankedAt: new Date(now - minutesAgo * MINUTE_MS),
    ...columns,
  }));
  return runEventTransaction(server.db, async (transaction) => {
    const events = await transaction.insertInto('events').values(rows).returningAll().execute();
    const changes = events.map((current) => ({ previous: { status: 'pending' }, current }));
    await updateFeedEntries(transaction, changes);
    await updateSearchIndex(
      transaction,
      events.map(({ id }) => id),
    );
    return events;
  });
}

export function updatePublishedEvent(server, previous, columns) {
  return runEventTransaction(server.db, async (transaction) => {
    await transaction.updateTable('events').set(columns).where('id', '=', previous.id).execute();
    await updateSearchIndex(transaction, [previous.id]);
  });
}
