import { partition } from 'es-toolkit';
import { recordFactsAsTold } from '../alerts/outdated-alerts';
import { enqueueEventAlerts } from '../alerts/triggers';
import { updateCalendar } from '../calendar/publish';
import type { EventChange } from '../events/change';
import { updateFeedEntries } from '../events/feed-entries';
import { joinItems } from '../events/joining/join-items';
import { runEventTransaction } from '../events/write-lock';
import { invalidateHistories } from '../history/history-matters';
import { findOutdatedExplanations } from '../history/outdated-explanations';
import type { Transaction } from '../platform/db/database';
import { sendNotifications } from '../platform/db/notifications';
import type { Queue } from '../platform/jobs/queue';
import type { PipelineRuntime, Runtime } from '../runtime';
import { searchIndexQueue } from '../search/indexing';
import type { ParsedItem } from '../sources/records';
import { analyzeReports, type ReportAnalyzer } from './analysis';
import { enqueueDocumentJobs } from './documents/queue';
import { saveEvents } from './event-rows';
import { registerIssuers } from './issuers';
import { updateMarket } from './market-changes';
import { applyEventMerge } from './merge';
import { derivePresentEvents, type Derivation } from './present-events';
import { loadReports, replaceStaleReports, toReadReports, type ReadReport } from './reports';
import { storeItems } from './store-items';

// An item's whole way, from top to bottom. A poll reaches steps 2 to 5 through the ingest job. An import, a
// backfill and a reread call the same steps from `bulk.ts`.

/** Lets a job overtake a first import or the catch-up after an outage. */
export const LIVE_ITEM_PRIORITY = 1;

interface RefreshOptions extends Pick<EventChange, 'editedAt'> {
  /** Hides or restores the events. By default, a hidden event stays hidden. */
  isHidden?: boolean;
  /** For history and rereads, which are no news: neither an alert nor a subscription message is sent. */
  isSilent?: boolean;
}

/** Step 1: stores polled items, and enqueues the new and edited ones. Returns their number. Idempotent. */
export function receiveItems(
  { db, jobs, now }: PipelineRuntime,
  items: ParsedItem[],
  { isFirstImport, priority }: { isFirstImport: boolean; priority: number },
): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const itemIds = await storeItems(transaction, items, isFirstImport ? 'first_import' : 'poll', now());
    if (itemIds.length > 0) await jobs.enqueueJobs(transaction, ingestQueue, [{ itemIds }], { priority });
    return itemIds.length;
  });
}

/** Takes stored items through steps 2 to 5. */
export const ingestQueue: Queue<{ itemIds: string[] }, Runtime> = {
  name: 'ingest',
  batchSize: 1,
  concurrency: 1,
  timeoutSeconds: 30,
  retryLimit: 12,
  async handleJobs(runtime, payloads) {
    const itemIds = payloads.flatMap((payload) => payload.itemIds);
    try {
      const reports = await readItems(runtime, itemIds);
      await runEventTransaction(runtime.db, (transaction) => joinReports(transaction, runtime, reports));
      // Once its attachments are read, a report takes these steps again: see `documents/job.ts`.
      await enqueueDocumentJobs(
        runtime,
        reports.flatMap(({ items }) => items).filter((item) => !item.isBackfill),
        LIVE_ITEM_PRIORITY,
      );
    } catch (error) {
      if (itemIds.length === 1) throw error;
      // One job per item, so that an item that throws does not block the others.
      const singleItemPayloads = itemIds.map((itemId) => ({ itemIds: [itemId] }));
      await runtime.jobs.enqueueJobs(runtime.db, ingestQueue, singleItemPayloads, {
        priority: LIVE_ITEM_PRIORITY,
      });
    }
  },
};

/** Step 2: reads the items with their translations. It is the costliest step, and holds no lock. */
export async function readItems(
  runtime: PipelineRuntime,
  itemIds: string[],
  { analyze = analyzeReports, isDryRun = false }: { analyze?: ReportAnalyzer; isDryRun?: boolean } = {},
): Promise<ReadReport[]> {
  const storedReports = await loadReports(runtime.db, itemIds);
  const reports = toReadReports(
    storedReports,
    await analyze(storedReports, runtime.companies.getDirectory()),
  );
  const filings = reports.filter((report) => report.hasUnregisteredIssuer).flatMap(({ items }) => items);
  if (filings.length === 0 || isDryRun) return reports;
  return toReadReports(storedReports, await analyze(storedReports, await registerIssuers(runtime, filings)));
}

/** Step 3: assigns each report to an event, and continues with the changed events. Call it in `runEventTransaction`. */
export async function joinReports(
  transaction: Transaction,
  runtime: PipelineRuntime,
  reports: ReadReport[],
  options: RefreshOptions = {},
): Promise<EventChange[]> {
  const currentReports = await replaceStaleReports(transaction, reports, runtime.companies.getDirectory());
  const items = currentReports.flatMap((report) => report.items);
  return refreshEvents(transaction, runtime, await joinItems(transaction, items, applyEventMerge), options);
}

/** Takes events through steps 4 and 5 when an input other than their items has changed, such as a price. */
export const scoreQueue: Queue<{ eventId: string; isSilent?: boolean }, PipelineRuntime> = {
  name: 'score',
  batchSize: 100,
  concurrency: 1,
  timeoutSeconds: 30,
  retryLimit: 12,
  async handleJobs(runtime, payloads) {
    const [silentIds = [], liveIds = []] = partition(payloads, ({ isSilent = false }) => isSilent).map(
      (jobs) => jobs.map(({ eventId }) => eventId),
    );
    await runEventTransaction(runtime.db, async (transaction) => {
      await refreshEvents(transaction, runtime, liveIds);
      await refreshEvents(transaction, runtime, silentIds, { isSilent: true });
    });
  },
};

/**
 * Step 4: scores and words events from their items and their matters, and saves them with the other events that
 * this changes. Call it in `runEventTransaction`.
 */
export async function refreshEvents(
  transaction: Transaction,
  runtime: PipelineRuntime,
  eventIds: string[],
  { editedAt, isHidden, isSilent = false }: RefreshOptions = {},
): Promise<EventChange[]> {
  if (eventIds.length === 0) return [];
  const { changes, matterUpdate } = await derivePresentEvents(transaction, runtime, eventIds, {
    isHidden,
    isSilent,
    editedAt,
  });
  await saveEvents(
    transaction,
    changes.map(({ current }) => current),
  );
  await publishChanges(transaction, runtime, { changes, matterUpdate }, isSilent);
  return changes;
}

/** Step 5: applies everything that follows from saved events, in the transaction that saved them. */
async function publishChanges(
  transaction: Transaction,
  runtime: PipelineRuntime,
  { changes, matterUpdate }: Derivation,
  isSilent: boolean,
): Promise<void> {
  const publishedChanges = changes.filter(({ current }) => current.status === 'published');
  await updateFeedEntries(transaction, publishedChanges);
  await invalidateHistories(transaction, runtime.companies.getDirectory(), matterUpdate);
  const outdatedIds = await findOutdatedExplanations(transaction, matterUpdate, runtime.now());
  await runtime.jobs.enqueueJobs(
    transaction,
    scoreQueue,
    outdatedIds.map((eventId) => ({ eventId, isSilent })),
  );
  await runtime.jobs.enqueueJobs(
    transaction,
    searchIndexQueue,
    [{ eventIds: changes.map(({ current }) => current.id) }],
    { priority: isSilent ? 0 : LIVE_ITEM_PRIORITY },
  );
  await updateCalendar(transaction, runtime, changes, matterUpdate);
  await updateMarket(transaction, runtime, { changes, matterUpdate }, isSilent);
  if (isSilent) return recordFactsAsTold(transaction, changes);
  await enqueueEventAlerts(transaction, runtime, changes);
  await sendNotifications(
    transaction,
    'event_published',
    publishedChanges.map(({ current }) => current.id),
  );
  const withdrawals = changes.filter(
    ({ previous, current }) => previous.status === 'published' && current.status !== 'published',
  );
  await sendNotifications(
    transaction,
    'event_withdrawn',
    withdrawals.map(({ current }) => current.id),
  );
}
