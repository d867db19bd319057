import { DAY_MS } from '@egx/rules/durations';
import { sql } from 'kysely';
import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';

/** Deletes expired rows. The privacy notice promises this within two hours for codes and attempt counters. */
export const accountCleanupQueue: Queue<object, Runtime> = {
  name: 'account-cleanup',
  batchSize: 1,
  concurrency: 1,
  timeoutSeconds: 60,
  retryLimit: 2,
  schedule: '*/15 * * * *',
  async handleJobs({ db, now }) {
    await db.deleteFrom('challenges').where('expiresAt', '<=', now()).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
    await db
      .updateTable('watchlistClients')
      .set({ removals: '[]' })
      .where('updatedAt', '<=', new Date(now().getTime() - DAY_MS))
      .where(sql<boolean>`removals <> '[]'`)
      .execute();
    // rate-limiter-flexible reads the system clock.
    await db.deleteFrom('attemptCounters').where('expire', '<=', String(Date.now())).execute();
  },
};
