import { MINUTE_MS } from '@egx/rules/durations';
import { QUOTE_DELAY_MINUTES } from '@egx/rules/limits';
import { chunk } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';
import type { Quote } from '../model/quote';
import type { Database } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';

const INSERT_BATCH_SIZE = 5000;

/** Keeps a quote that is stored already. Returns the ids of the companies that gained one. */
export async function storeQuotes(db: Database, quotes: Insertable<Quote>[]): Promise<string[]> {
  const companyIds = new Set<string>();
  for (const batch of chunk(quotes, INSERT_BATCH_SIZE)) {
    const { rows } = await sql<{ companyId: string }>`
      with inserted as (
        insert into quotes select * from ${bindRows('quotes', batch)} on conflict do nothing returning company_id
      )
      select distinct company_id from inserted
    `.execute(db);
    for (const { companyId } of rows) companyIds.add(companyId);
  }
  return [...companyIds];
}

/** The newest `asOf` that exchange rules allow at `now`. Every query on `quotes` applies it. */
export function getQuoteCutoff(now: Date): Date {
  return new Date(now.getTime() - QUOTE_DELAY_MINUTES * MINUTE_MS);
}

/** Returns each company's latest quote that is at least 15 minutes old, by company id. */
export async function findDelayedQuotes(
  db: Database,
  companyIds: readonly string[],
  now: Date,
): Promise<Map<string, Quote>> {
  if (companyIds.length === 0) return new Map();
  const quotes = await db
    .selectFrom('companies')
    .where('companies.id', 'in', companyIds)
    .crossJoinLateral((query) =>
      query
        .selectFrom('quotes')
        .selectAll('quotes')
        .whereRef('companyId', '=', 'companies.id')
        .where('asOf', '<=', getQuoteCutoff(now))
        .orderBy('asOf', 'desc')
        .limit(1)
        .as('quote'),
    )
    .selectAll('quote')
    .execute();
  return new Map(quotes.map((quote) => [quote.companyId, quote]));
}

/** Returns the `asOf` of the newest delayed quote of any share. */
export async function findNewestQuoteTime(db: Database, now: Date): Promise<Date | null> {
  const quote = await db
    .selectFrom('quotes')
    .select('asOf')
    .where('asOf', '<=', getQuoteCutoff(now))
    .orderBy('asOf', 'desc')
    .limit(1)
    .executeTakeFirst();
  return quote?.asOf ?? null;
}
