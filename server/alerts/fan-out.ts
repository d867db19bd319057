import type { Queue } from '../platform/jobs/queue';
import type { Runtime } from '../runtime';
import {
  excludeRecipients,
  selectEditors,
  selectNewlyQualifiedUsers,
  selectRemainingRecipients,
} from './audience';
import { claimAlert } from './claim';
import type { AlertCriteria } from './criteria';

export interface FanOutJob {
  eventId: string;
  heldAlertId?: number;
  /** Tells the recipients of `outdatedAlertIds` who still follow one of `companyIds`. */
  update?: { alertId: number; outdatedAlertIds: number[]; companyIds: string[] };
  qualification?: { alertId: number; criteria: AlertCriteria; previousCriteria: AlertCriteria | null };
}

/**
 * Claims the alerts of one change for their audiences. The order of two jobs does not matter: a push is worded
 * when it is sent, so a recipient whom an update misses gets the present facts in the first place.
 */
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
  { eventId, heldAlertId, update, qualification }: FanOutJob,
): Promise<void> {
  if (heldAlertId) await claimAlert(runtime, heldAlertId, selectEditors());
  // The update comes first: a user who only now qualifies has no notification to replace.
  if (update)
    await claimAlert(
      runtime,
      update.alertId,
      selectRemainingRecipients(update.outdatedAlertIds, update.companyIds),
    );
  if (!qualification) return;
  const { alertId, criteria, previousCriteria } = qualification;
  const audience = selectNewlyQualifiedUsers(eventId, criteria, previousCriteria);
  await claimAlert(runtime, alertId, update ? excludeRecipients(audience, update.alertId) : audience);
}
