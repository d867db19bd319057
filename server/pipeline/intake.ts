import { HOUR_MS } from '@egx/rules/durations';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { FeedBatch } from '../model/market-feed';
import { getItemKey } from '../model/source-item';
import type { Runtime } from '../runtime';
import { updateAttachments } from '../sources/attachments';
import { refreshCompanies } from '../sources/company-refresh';
import { hasFirstImport, recordFirstImport } from '../sources/feed-state';
import { storeQuoteRecords } from '../sources/quote-storage';
import { parseCompanyRecord, parseItemRecord, parseQuoteRecord, type ParsedItem } from '../sources/records';
import { parseOrRejectRecords } from '../sources/rejections';
import { ingestQueue, LIVE_ITEM_PRIORITY } from './ingest';

const ITEMS_PER_JOB = 100;
/** A `publishedAt` further ahead of the server's clock than this is wrong, not skewed. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/**
 * Validates and stores a batch, and enqueues its new and edited items for ingestion. Idempotent.
 * Returns the number of those items plus the number of valid quotes.
 */
export async function storeBatch(runtime: Runtime, feedName: string, batch: FeedBatch): Promise<number> {
  // A quote may carry a company's new symbol, and a dividend in the same batch needs the price for its yield.
  const companies = await parseOrRejectRecords(runtime, feedName, batch.companies ?? [], parseCompanyRecord);
  const directory = await refreshCompanies(runtime, companies);
  const quotes = await parseOrRejectRecords(runtime, feedName, batch.quotes, parseQuoteRecord);
  await storeQuoteRecords(runtime, directory, quotes);

  const items = await parseOrRejectRecords(runtime, feedName, batch.items, parseItemRecord);
  const isFirstImport = !(await hasFirstImport(runtime.db, feedName));
  let changedItemCount = 0;
  for (const itemBatch of chunk(selectLatestVersions(items), ITEMS_PER_JOB)) {
    changedItemCount += await storeItems(runtime, itemBatch, isFirstImport || Boolean(batch.isFirstImport));
  }
  if (isFirstImport) await recordFirstImport(runtime.db, feedName, runtime.now());
  return changedItemCount + quotes.length;
}

/** Keeps the last version of each item in the batch, oldest item first. */
function selectLatestVersions(items: ParsedItem[]): ParsedItem[] {
  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]));
  return [...itemsByKey.values()].sort(
    (first, second) => first.publishedAt.getTime() - second.publishedAt.getTime(),
  );
}

async function storeItems(
  { db, jobs, now }: Runtime,
  items: ParsedItem[],
  isFirstImport: boolean,
): Promise<number> {
  const receivedAt = now();
  const rows = items.map(({ isUndated = false, ...item }) => {
    const skewMs = item.publishedAt.getTime() - receivedAt.getTime();
    return {
      ...item,
      attachments: JSON.stringify(item.attachments),
      // A future date would pin the event to the top of the feed.
      publishedAt: skewMs > 0 ? receivedAt : item.publishedAt,
      receivedAt,
      isBackfill: isFirstImport || isUndated || skewMs > MAX_CLOCK_SKEW_MS,
    };
  });
  return db.transaction().execute(async (transaction) => {
    const changedItems = await transaction
      .insertInto('sourceItems')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['publisher', 'sourceId', 'lang'])
          .doUpdateSet((row) => ({ title: row.ref('excluded.title'), body: row.ref('excluded.body') }))
          .where(sql<boolean>`(source_items.title, source_items.body) <> (excluded.title, excluded.body)`),
      )
      .returning('id')
      .execute();
    await updateAttachments(transaction, items);
    if (changedItems.length === 0) return 0;
    const itemIds = changedItems.map((item) => item.id);
    await jobs.enqueueJobs(transaction, ingestQueue, [{ itemIds }], {
      priority: isFirstImport ? 0 : LIVE_ITEM_PRIORITY,
    });
    return itemIds.length;
  });
}
