import { HOUR_MS } from '@egx/rules/durations';
import { maxBy } from 'es-toolkit';
import { claimAlert } from '../alerts/claim';
import { saveAlertWithLines, selectLineRecipients } from '../alerts/lines';
import { listPublishedEvents } from '../events/lookup';
import { findNewestQuoteTime } from '../market/quotes';
import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import { createMoveAlertLines } from './alert-lines';
import { listLargeMoves } from './large-moves';
import { loadLatestSession } from './sessions';

/** After this, the figure in a push would no longer be the present one. */
const MAX_MOVE_AGE_MS = HOUR_MS;

export const moveAlertQueue: Queue<object, Runtime> = {
  name: 'large-move-alerts',
  schedule: '* * * * *',
  batchSize: 10,
  concurrency: 1,
  timeoutSeconds: 120,
  retryLimit: 0,
  handleJobs: claimMoveAlerts,
};

/** Idempotent: a share has one alert for each day and direction, worded when it first reached the threshold. */
export async function claimMoveAlerts(runtime: Runtime): Promise<void> {
  const { db } = runtime;
  const now = runtime.now();
  const isRecent = (time: Date): boolean => now.getTime() - time.getTime() < MAX_MOVE_AGE_MS;
  const newestQuoteAt = await findNewestQuoteTime(db, now);
  const session = newestQuoteAt && isRecent(newestQuoteAt) && (await loadLatestSession(runtime));
  if (!session) return;

  for (const move of await listLargeMoves(runtime, session, ({ quote }) => isRecent(quote.asOf))) {
    const filing = maxBy(await listPublishedEvents(db, move.filedEventIds), ({ importance }) => importance);
    const notificationId = [move.changePct > 0 ? 'rise' : 'fall', move.day, move.company.id].join(':');
    const expiresAt = new Date(move.asOf.getTime() + MAX_MOVE_AGE_MS);
    const alert = await saveAlertWithLines(
      db,
      { kind: 'large_move', notificationId, expiresAt },
      createMoveAlertLines(move, filing),
    );
    if (alert.expiresAt > now)
      await claimAlert(runtime, alert.id, selectLineRecipients(alert.id, 'largeMoveAlerts'));
  }
}
