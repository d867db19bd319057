import { HOUR_MS } from '@egx/rules/durations';
import { chunk, orderBy } from 'es-toolkit';
import { storeIndexQuotes } from '../market/indices';
import { storeMarketSummaries } from '../market/summaries';
import type { FeedBatch } from '../model/market-feed';
import type { Runtime } from '../runtime';
import { refreshCompanies } from '../sources/company-refresh';
import { hasFirstImport, recordFirstImport } from '../sources/feed-state';
import { parseIndexRecord, parseSummaryRecord } from '../sources/market-records';
import { storeQuoteRecords } from '../sources/quote-storage';
import { parseCompanyRecord, parseItemRecord, parseQuoteRecord, type ParsedItem } from '../sources/records';
import { parseOrRejectRecords } from '../sources/rejections';
import { LIVE_ITEM_PRIORITY, receiveItems } from './pipeline';
import { selectLatestVersions } from './store-items';

const ITEMS_PER_JOB = 100;
/** An older item alerts nobody, so it can wait. */
const MAX_NEWS_AGE_MS = 12 * HOUR_MS;

/**
 * Validates and stores a batch, and enqueues its new and edited items for ingestion. Idempotent.
 * Returns the number of those items plus the number of valid quotes and summaries.
 */
export async function storeBatch(runtime: Runtime, feedName: string, batch: FeedBatch): Promise<number> {
  // A quote may carry a company's new symbol, and a dividend in the same batch needs the price for its yield.
  const companies = await parseOrRejectRecords(runtime, feedName, batch.companies ?? [], parseCompanyRecord);
  const directory = await refreshCompanies(runtime, companies);
  const quotes = await parseOrRejectRecords(runtime, feedName, batch.quotes, parseQuoteRecord);
  await storeQuoteRecords(runtime, directory, quotes);
  const marketRecordCount = await storeMarketRecords(runtime, feedName, batch);

  const items = await parseOrRejectRecords(runtime, feedName, batch.items, parseItemRecord);
  const isFirstImport = !(await hasFirstImport(runtime.db, feedName));
  let changedItemCount = 0;
  for (const job of planIngestJobs(items, runtime.now())) {
    changedItemCount += await receiveItems(runtime, job.items, {
      isFirstImport: isFirstImport || Boolean(batch.isFirstImport),
      priority: job.priority,
    });
  }
  if (isFirstImport) await recordFirstImport(runtime.db, feedName, runtime.now());
  return changedItemCount + quotes.length + marketRecordCount;
}

async function storeMarketRecords(runtime: Runtime, feedName: string, batch: FeedBatch): Promise<number> {
  const indexQuotes = await parseOrRejectRecords(
    runtime,
    feedName,
    batch.indexQuotes ?? [],
    parseIndexRecord,
  );
  const summaries = await parseOrRejectRecords(runtime, feedName, batch.summaries ?? [], parseSummaryRecord);
  await storeIndexQuotes(runtime.db, indexQuotes);
  await storeMarketSummaries(runtime.db, summaries);
  return indexQuotes.length + summaries.length;
}

/** Returns the items of each job, oldest first within it. The jobs that hold news come first and have priority. */
function planIngestJobs(items: ParsedItem[], now: Date): { items: ParsedItem[]; priority: number }[] {
  const jobs = chunk(selectLatestVersions(items), ITEMS_PER_JOB).map((jobItems) => {
    const hasNews = jobItems.some(
      ({ publishedAt }) => now.getTime() - publishedAt.getTime() < MAX_NEWS_AGE_MS,
    );
    return { items: jobItems, priority: hasNews ? LIVE_ITEM_PRIORITY : 0 };
  });
  return orderBy(jobs, ['priority'], ['desc']);
}
