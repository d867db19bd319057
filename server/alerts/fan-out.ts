import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import {
  selectEditors,
  selectEventRecipients,
  selectNewlyQualifiedUsers,
  selectThreadRecipients,
} from './audience';
import { claimAlert } from './claim';
import { isFollowUp, type AlertCriteria } from './criteria';

export interface FanOutJob {
  eventId: string;
  heldAlertId?: number;
  reversalAlertId?: number;
  qualification?: { alertId: number; criteria: AlertCriteria; previousCriteria: AlertCriteria | null };
}

/** Claims the alerts of one change for their audiences. */
export const fanOutQueue: Queue<FanOutJob, Runtime> = {
  name: 'alert-fan-out',
  batchSize: 1,
  concurrency: 3,
  timeoutSeconds: 20,
  retryLimit: 12,
  async handleJobs(runtime, payloads) {
    for (const payload of payloads) await fanOutAlerts(runtime, payload);
  },
};

async function fanOutAlerts(
  runtime: Runtime,
  { eventId, heldAlertId, reversalAlertId, qualification }: FanOutJob,
): Promise<void> {
  if (heldAlertId) await claimAlert(runtime, heldAlertId, selectEditors());
  // The reversal comes first: a user who only now qualifies has no notification to replace.
  if (reversalAlertId) await claimAlert(runtime, reversalAlertId, selectEventRecipients(eventId));
  if (!qualification) return;
  const { alertId, criteria, previousCriteria } = qualification;
  await claimAlert(runtime, alertId, selectNewlyQualifiedUsers(eventId, criteria, previousCriteria));

  // A follow-up that was fanned out before the claim above finished has missed some of its recipients.
  for (const followUp of await listThreadFollowUps(runtime, eventId))
    await claimAlert(runtime, followUp.alertId, selectThreadRecipients(followUp.eventId));
}

async function listThreadFollowUps(
  { db, now }: Runtime,
  eventId: string,
): Promise<{ alertId: number; eventId: string }[]> {
  const threadAlerts = await db
    .selectFrom('events as event')
    .innerJoin('events as other', 'other.threadId', 'event.threadId')
    .innerJoin('alerts', 'alerts.eventId', 'other.id')
    .select(['alerts.id as alertId', 'other.id as eventId', 'other.reading', 'other.standing'])
    .where('event.id', '=', eventId)
    .where('other.id', '<>', eventId)
    .where('other.status', '=', 'published')
    .where('alerts.kind', '=', 'event')
    .where('alerts.expiresAt', '>=', now())
    .execute();
  return threadAlerts.filter(isFollowUp);
}
