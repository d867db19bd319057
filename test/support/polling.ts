import { randomUUID } from 'node:crypto';
import { pollFeedIfDue } from '@egx/server/pipeline/polling';
import { registerFeed } from '@egx/server/sources/feed-state';
import { createFeeds } from '@egx/server/sources/feeds';
import { listSourceStatuses } from '@egx/server/sources/status';
import { sql } from 'kysely';

export function createTestFeed(source) {
  return createTestFeeds(source)[0];
}

/** Returns real adapters with a name and a publisher of their own, so that tests can share a database. */
export function createTestFeeds(source) {
  const name = randomUUID();
  const publisher = { id: name, name: { ar: 'الناشر', en: 'The Publisher' } };
  return createFeeds({ name, publisher, official: source.type !== 'rss', ...source });
}

/** Registers `feed` on `server` without a poll loop: the test decides when it is polled. */
export async function createPoller(server, feed) {
  const { db, runtime } = server;
  await registerFeed(db, feed.name, runtime.now());
  const pollIfDue = () => pollFeedIfDue(runtime, feed, new AbortController().signal);
  return {
    feed,
    pollIfDue,

    async pollNow(pollCount = 1) {
      for (let index = 0; index < pollCount; index++) {
        await db
          .updateTable('feeds')
          .set({ nextPollAt: new Date(0) })
          .where('name', '=', feed.name)
          .execute();
        await pollIfDue();
      }
    },

    async getStatus() {
      const [status] = await listSourceStatuses(db, [feed], runtime.now());
      return status;
    },

    listItems() {
      return db
        .selectFrom('sourceItems')
        .selectAll()
        .where('sourceName', '=', feed.name)
        .orderBy('lang')
        .orderBy(sql`title collate "C"`)
        .execute();
    },
  };
}

/** Calls an adapter without a server. */
export function fetchBatch(feed, time, checkpoint = null) {
  return feed.fetchBatch({ signal: new AbortController().signal, now: new Date(time), checkpoint });
}
