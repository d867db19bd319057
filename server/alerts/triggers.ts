import type { AlertKind } from '@egx/rules/alerts';
import { HOUR_MS } from '@egx/rules/durations';
import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import type { EventChange } from '../events/change';
import { selectAuthoritativeItems } from '../events/sourcing';
import type { StoredItem } from '../model/event';
import type { Transaction } from '../platform/db/database';
import type { PipelineRuntime } from '../runtime';
import { saveAlert } from './alerts';
import { getAlertCriteria, hasReversedResults, hasWiderAudience } from './criteria';
import { fanOutQueue, type FanOutJob } from './fan-out';

/** Counted from the item, or the editor's action, that made the event qualify. */
const ALERT_LIFETIME_MS = 12 * HOUR_MS;

/** Enqueues a fan-out for each change that is due an alert, in the transaction that saves it. */
export async function enqueueEventAlerts(
  transaction: Transaction,
  { jobs, now }: PipelineRuntime,
  changes: EventChange[],
): Promise<void> {
  const fanOuts: FanOutJob[] = [];
  for (const change of changes) {
    const fanOut = await createFanOut(transaction, change, now());
    if (fanOut.qualification || fanOut.reversalAlertId || fanOut.heldAlertId) fanOuts.push(fanOut);
  }
  await jobs.enqueueJobs(transaction, fanOutQueue, fanOuts);
}

async function createFanOut(transaction: Transaction, change: EventChange, now: Date): Promise<FanOutJob> {
  const { previous, current, items, editedAt } = change;
  const eventId = current.id;

  /** Returns undefined when the cause is a first import or is too old. */
  async function saveUnexpiredAlert(
    kind: AlertKind,
    cause: StoredItem | undefined,
  ): Promise<number | undefined> {
    const qualifiedAt = editedAt ?? (cause?.isBackfill ? undefined : cause?.publishedAt);
    const expiresAt = qualifiedAt && new Date(qualifiedAt.getTime() + ALERT_LIFETIME_MS);
    if (!expiresAt || expiresAt < now) return undefined;
    const itemId = selectAuthoritativeItems(items)[0]?.id;
    return saveAlert(transaction, { kind, notificationId: eventId, eventId, itemId, expiresAt });
  }

  const fanOut: FanOutJob = { eventId };
  // With `editedAt` set, an editor already has the event open.
  if (current.status === 'pending' && current.importance >= EXPLAINED_IMPORTANCE && !editedAt)
    fanOut.heldAlertId = await saveUnexpiredAlert('held_event', items.at(-1));
  if (current.status !== 'published') return fanOut;

  if (previous.publishedAt && hasReversedResults(previous, current))
    fanOut.reversalAlertId = await saveUnexpiredAlert(
      'results_reversal',
      items.findLast(isConsolidatedResults),
    );

  const criteria = getAlertCriteria(current);
  const previousCriteria = getAlertCriteria(previous);
  if (criteria && hasWiderAudience(criteria, previousCriteria)) {
    const alertId = await saveUnexpiredAlert('event', findQualifyingItem(change));
    if (alertId) fanOut.qualification = { alertId, criteria, previousCriteria };
  }
  return fanOut;
}

/** Returns the item that raised the importance or, for a change without a rise, the newest item. */
function findQualifyingItem({ previous, current, items }: EventChange): StoredItem | undefined {
  const hasRisen = previous.status !== 'published' || current.importance > previous.importance;
  if (!hasRisen) return items.at(-1);
  // The translations of a filing share a time, and may come from sources of which only one is in its first import.
  return items.find((item) => item.publishedAt.getTime() === current.rankedAt.getTime() && !item.isBackfill);
}

function isConsolidatedResults({ reading }: StoredItem): boolean {
  return reading.topic === 'results' && reading.facts.basis === 'consolidated';
}
