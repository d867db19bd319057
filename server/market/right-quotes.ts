import { DAY_MS } from '@egx/rules/durations';
import type { RightQuote } from '../model/quote';
import type { Database } from '../platform/db/database';
import { getQuoteCutoff } from './quotes';

/** Only the latest session's quotes are read, and no closure of the exchange is this long. */
const RETENTION_MS = 14 * DAY_MS;

export async function storeRightQuotes(db: Database, quotes: RightQuote[], now: Date): Promise<void> {
  if (quotes.length === 0) return;
  for (const quote of quotes) {
    await db
      .insertInto('rightQuotes')
      .values(quote)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await db
    .deleteFrom('rightQuotes')
    .where('asOf', '<', new Date(now.getTime() - RETENTION_MS))
    .execute();
}

/** Returns the latest quote of each company's subscription right that is at least 15 minutes old. */
export function findDelayedRightQuotes(
  db: Database,
  companyIds: readonly string[],
  now: Date,
): Promise<RightQuote[]> {
  return db
    .selectFrom('rightQuotes')
    .selectAll()
    .distinctOn('companyId')
    .where('companyId', 'in', companyIds)
    .where('asOf', '<=', getQuoteCutoff(now))
    .orderBy('companyId')
    .orderBy('asOf', 'desc')
    .orderBy('symbol')
    .execute();
}
