import { HOUR_MS } from '@egx/rules/durations';
import { chunk, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { ingestQueue } from '../events/ingest';
import { registerCompany } from '../market/companies';
import { storeQuotes } from '../market/quotes';
import type { Runtime } from '../runtime';
import type { FeedBatch } from './market-feed';
import { parseItemRecord, parseQuoteRecord, type ParsedQuote } from './records';
import { parseOrRejectRecords } from './rejections';
import { getItemKey, type SourceItem } from './source-item';

const ITEMS_PER_JOB = 50;
/** A `publishedAt` further ahead of the server's clock than this is wrong, not skewed. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** Validates and stores a batch, and enqueues its new and edited items for ingestion. Idempotent. */
export async function storeBatch(runtime: Runtime, feedName: string, batch: FeedBatch): Promise<void> {
  const { db, now } = runtime;
  // Quotes come first: a dividend in the same batch needs the price for its yield.
  await storeQuoteRecords(
    runtime,
    await parseOrRejectRecords(runtime, feedName, batch.quotes, parseQuoteRecord),
  );

  const items = await parseOrRejectRecords(runtime, feedName, batch.items, parseItemRecord);
  const isFirstImport = !(await db
    .selectFrom('feeds')
    .select('name')
    .where('name', '=', feedName)
    .executeTakeFirst());
  for (const itemBatch of chunk(selectLatestVersions(items), ITEMS_PER_JOB)) {
    await storeItems(runtime, itemBatch, isFirstImport);
  }
  if (isFirstImport) {
    await db
      .insertInto('feeds')
      .values({ name: feedName, firstImportedAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Keeps the last version of each item in the batch, oldest item first. */
function selectLatestVersions(items: SourceItem[]): SourceItem[] {
  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]));
  return [...itemsByKey.values()].sort(
    (first, second) => first.publishedAt.getTime() - second.publishedAt.getTime(),
  );
}

async function storeItems(
  { db, jobs, now }: Runtime,
  items: SourceItem[],
  isFirstImport: boolean,
): Promise<void> {
  const receivedAt = now();
  const rows = items.map((item) => {
    const skewMs = item.publishedAt.getTime() - receivedAt.getTime();
    return {
      ...item,
      // A future date would pin the event to the top of the feed.
      publishedAt: skewMs > 0 ? receivedAt : item.publishedAt,
      receivedAt,
      isBackfill: isFirstImport || skewMs > MAX_CLOCK_SKEW_MS,
    };
  });
  await db.transaction().execute(async (transaction) => {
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
    if (changedItems.length === 0) return;
    const itemIds = changedItems.map((item) => item.id);
    // Live items overtake a first import's backlog.
    await jobs.enqueueJobs(transaction, ingestQueue, [{ itemIds }], { priority: isFirstImport ? 0 : 1 });
  });
}

async function storeQuoteRecords({ db, companies }: Runtime, records: ParsedQuote[]): Promise<void> {
  const unknownRecords = records.filter(({ symbol }) => !companies.getDirectory().findBySymbol(symbol));
  for (const { symbol, currency } of uniqBy(unknownRecords, (record) => record.symbol)) {
    await registerCompany(db, { id: symbol, symbol, currency: currency ?? undefined });
  }
  const directory = unknownRecords.length > 0 ? await companies.reloadDirectory() : companies.getDirectory();
  const quotes = records.flatMap(({ symbol, currency, marketValue = null, ...price }) => {
    const company = directory.findBySymbol(symbol);
    return company
      ? { ...price, companyId: company.id, currency: currency ?? company.currency, marketValue }
      : [];
  });
  await storeQuotes(db, quotes);
}
