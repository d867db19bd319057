import { setImmediate } from 'node:timers/promises';
import { memoize, sortBy } from 'es-toolkit';
import { createFingerprint } from '../events/joining/fingerprint';
import { joinItems, type FingerprintedItem } from '../events/joining/join-items';
import { runEventTransaction } from '../events/write-lock';
import { registerCompany } from '../market/companies';
import type { CompanyDirectory } from '../model/company';
import type { SourceItem } from '../model/source-item';
import type { Queue } from '../platform/jobs/queue';
import { readUnregisteredIssuer } from '../reading/issuer';
import { readItem } from '../reading/read-report';
import type { Runtime } from '../runtime';
import { applyEventMerge } from './merge';
import { scoreQueue } from './score';

/** Lets a job overtake a first import's backlog. */
export const LIVE_ITEM_PRIORITY = 1;

/** Reads stored items and joins each to an event. */
export const ingestQueue: Queue<{ itemIds: string[] }, Runtime> = {
  name: 'ingest',
  batchSize: 1,
  concurrency: 1,
  timeoutSeconds: 30,
  retryLimit: 12,
  async handleJobs(runtime, payloads) {
    const itemIds = payloads.flatMap((payload) => payload.itemIds);
    try {
      await ingestItems(runtime, itemIds);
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

async function ingestItems(runtime: Runtime, itemIds: string[]): Promise<void> {
  const itemQuery = runtime.db.selectFrom('sourceItems').selectAll().where('id', 'in', itemIds);
  const unlockedItems = await itemQuery.execute();
  const directory = await registerIssuers(runtime, unlockedItems);
  const getAnalysis = memoize(
    (item: SourceItem & { id: string }) => analyzeItem(item, directory, unlockedItems),
    {
      getCacheKey: ({ id, title, body }) => [id, title, body].join('\n'),
    },
  );
  // Analyzed before taking the lock, so that scoring can run in the meantime.
  for (const item of unlockedItems) {
    getAnalysis(item);
    await setImmediate();
  }

  await runEventTransaction(runtime.db, async (transaction) => {
    // Selected again under the lock: another worker may have joined an item, or a poll edited it.
    const { rows: items } = await transaction.executeQuery(itemQuery);
    const storedItems = sortBy(items, [({ id }) => itemIds.indexOf(id)]).map((item) => ({
      ...item,
      ...getAnalysis(item),
    }));
    const eventIds = await joinItems(transaction, storedItems, runtime.now(), applyEventMerge);
    const payloads = eventIds.map((eventId) => ({ eventId }));
    await runtime.jobs.enqueueJobs(transaction, scoreQueue, payloads);
  });
}

function analyzeItem(
  item: SourceItem,
  directory: CompanyDirectory,
  relatedItems: SourceItem[],
): Pick<FingerprintedItem, 'reading' | 'fingerprint'> {
  const reading = readItem(item, directory, relatedItems);
  return { reading, fingerprint: createFingerprint({ ...item, reading }, directory) };
}

async function registerIssuers({ db, companies }: Runtime, items: SourceItem[]): Promise<CompanyDirectory> {
  let directory = companies.getDirectory();
  for (const item of items) {
    const issuer = readUnregisteredIssuer(item, directory);
    if (!issuer) continue;
    await registerCompany(db, issuer);
    directory = await companies.reloadDirectory();
  }
  return directory;
}
