import type { PushSender } from '../model/push-sender';
import type { Database } from '../platform/db/database';
import type { Runtime } from '../runtime';

/** Applies to every server process from its next delivery job. Alerts of a pause are never sent later. */
export async function setAlertsPaused(db: Database, isPaused: boolean): Promise<void> {
  const query = isPaused
    ? db
        .insertInto('alertPause')
        .values({ isPaused })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('alertPause');
  await query.execute();
}

/** Returns undefined while alerts are paused, and when no sender is configured. */
export async function findActiveSender({ db, pushSender }: Runtime): Promise<PushSender | undefined> {
  const pause = await db.selectFrom('alertPause').select('isPaused').executeTakeFirst();
  return pause ? undefined : pushSender;
}
