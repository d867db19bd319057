import { randomUUID } from 'node:crypto';
import type { AlertKind } from '@egx/rules/alerts';
import { HOUR_MS } from '@egx/rules/durations';
import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import { uniq } from 'es-toolkit';
import type { EventChange } from '../events/change';
import { selectAuthoritativeItems } from '../events/sourcing';
import type { StoredItem } from '../model/event';
import type { Transaction } from '../platform/db/database';
import type { PipelineRuntime } from '../runtime';
import { getPushId, saveAlert } from './alerts';
import { getAlertCriteria, hasWiderAudience } from './criteria';
import { fanOutQueue, type FanOutJob } from './fan-out';
import { loadToldAlerts, takeOutdatedAlerts, type ToldAlert } from './outdated-alerts';
import { composeUpdateNote } from './push-text';
import { getToldFacts, isContradicted } from './told-facts';

/** Counted from the item, or the editor's action, that made the event qualify. */
const ALERT_LIFETIME_MS = 12 * HOUR_MS;

interface AlertHistory {
  /** The alerts of the events that the event follows up. */
  earlierAlerts: ToldAlert[];
  /** The alerts whose facts the event replaces. */
  outdatedAlerts: ToldAlert[];
}

/** Enqueues a fan-out for each change that is due an alert, in the transaction that saves it. */
export async function enqueueEventAlerts(
  transaction: Transaction,
  { jobs, now }: PipelineRuntime,
  changes: EventChange[],
): Promise<void> {
  const alerts = await loadToldAlerts(transaction, changes);
  const outdatedAlertsByEventId = await takeOutdatedAlerts(transaction, alerts, changes);
  const fanOuts: FanOutJob[] = [];
  for (const change of changes) {
    const { id, development } = change.current;
    const history = {
      earlierAlerts: alerts.filter(({ eventId }) => development?.followedEventIds.includes(eventId)),
      outdatedAlerts: outdatedAlertsByEventId[id] ?? [],
    };
    const fanOut = await createFanOut(transaction, change, history, now());
    if (fanOut.qualification || fanOut.update || fanOut.heldAlertId) fanOuts.push(fanOut);
  }
  await jobs.enqueueJobs(transaction, fanOutQueue, fanOuts);
}

async function createFanOut(
  transaction: Transaction,
  change: EventChange,
  { earlierAlerts, outdatedAlerts }: AlertHistory,
  now: Date,
): Promise<FanOutJob> {
  const { previous, current, items, editedAt } = change;
  const eventId = current.id;

  /** Returns undefined when `qualifiedAt` is too old, or absent as in a first import. */
  async function saveUnexpiredAlert(
    kind: AlertKind,
    qualifiedAt: Date | undefined,
    replaced: ToldAlert[] = [],
  ): Promise<number | undefined> {
    const expiresAt = qualifiedAt && new Date(qualifiedAt.getTime() + ALERT_LIFETIME_MS);
    if (!expiresAt || expiresAt < now) return undefined;
    const replacedAlert = replaced.at(-1);
    return saveAlert(transaction, {
      kind,
      // An event alerts once, but its facts can change any number of times.
      notificationId: kind === 'event' || kind === 'held_event' ? eventId : randomUUID(),
      replacedNotificationId: replacedAlert && getPushId(replacedAlert),
      note:
        kind === 'update' && replacedAlert
          ? JSON.stringify(composeUpdateNote(replacedAlert.toldFacts, current))
          : undefined,
      eventId,
      itemId: selectAuthoritativeItems(items)[0]?.id,
      toldFacts: kind === 'held_event' ? null : JSON.stringify(getToldFacts(current)),
      expiresAt,
    });
  }

  function getQualifyingTime(cause: StoredItem | undefined): Date | undefined {
    return editedAt ?? (cause?.isBackfill ? undefined : cause?.publishedAt);
  }

  const fanOut: FanOutJob = { eventId };
  // With `editedAt` set, an editor already has the event open.
  if (current.status === 'pending' && current.importance >= EXPLAINED_IMPORTANCE && !editedAt)
    fanOut.heldAlertId = await saveUnexpiredAlert('held_event', getQualifyingTime(items.at(-1)));
  if (current.status !== 'published') return fanOut;

  const criteria = getAlertCriteria(current);
  const previousCriteria = getAlertCriteria(previous);
  if (criteria && hasWiderAudience(criteria, previousCriteria)) {
    const replaced = criteria.isFollowUp ? earlierAlerts : [];
    const alertId = await saveUnexpiredAlert(
      'event',
      getQualifyingTime(findQualifyingItem(change)),
      replaced,
    );
    if (alertId) fanOut.qualification = { alertId, criteria, previousCriteria };
  }
  if (outdatedAlerts.length === 0) return fanOut;

  // The alert of a new follow-up is itself the update. Any other change is told however late it arrives.
  const ownAlertId = previous.publishedAt ? undefined : fanOut.qualification?.alertId;
  const isNewAlert = ownAlertId !== undefined && outdatedAlerts.every(({ id }) => id !== ownAlertId);
  const kind = outdatedAlerts.some(({ toldFacts }) => isContradicted(toldFacts, current))
    ? 'update'
    : 'results_reversal';
  const isFirstImport = !editedAt && !previous.publishedAt && items.every(({ isBackfill }) => isBackfill);
  const alertId = isNewAlert
    ? ownAlertId
    : await saveUnexpiredAlert(kind, isFirstImport ? undefined : now, outdatedAlerts);
  if (alertId)
    fanOut.update = {
      alertId,
      outdatedAlertIds: outdatedAlerts.map(({ id }) => id),
      companyIds: uniq(
        [current, ...outdatedAlerts.map(({ toldFacts }) => toldFacts)].flatMap(
          ({ reading }) => reading.companyIds,
        ),
      ),
    };
  return fanOut;
}

/** Returns the item that raised the importance or, for a change without a rise, the newest item. */
function findQualifyingItem({ previous, current, items }: EventChange): StoredItem | undefined {
  const hasRisen = previous.status !== 'published' || current.importance > previous.importance;
  if (!hasRisen) return items.at(-1);
  // The translations of a filing share a time, and may come from sources of which only one is in its first import.
  return items.find((item) => item.publishedAt.getTime() === current.rankedAt.getTime() && !item.isBackfill);
}
