import type { MarketSummary } from '../model/market-index';
import type { Database } from '../platform/db/database';
import { getQuoteCutoff } from './quotes';

export async function storeMarketSummaries(db: Database, summaries: MarketSummary[]): Promise<void> {
  if (summaries.length === 0) return;
  await db
    .insertInto('marketSummaries')
    .values(summaries)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the exchange's latest summary that is at least 15 minutes old. */
export function findDelayedSummary(db: Database, now: Date): Promise<MarketSummary | undefined> {
  return db
    .selectFrom('marketSummaries')
    .selectAll()
    .where('asOf', '<=', getQuoteCutoff(now))
    .orderBy('asOf', 'desc')
    .limit(1)
    .executeTakeFirst();
}
