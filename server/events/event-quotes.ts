import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { groupBy, mapValues } from 'es-toolkit';
import { sql } from 'kysely';
import { getQuoteCutoff } from '../market/quotes';
import type { StoredItem } from '../model/event';
import type { Quote } from '../model/quote';
import type { Database } from '../platform/db/database';
import { selectAuthoritativeItems } from './sourcing';

/** Covers a source's first import. A later price would give a dividend of years ago a wrong yield. */
const MAX_QUOTE_LAG = '35 days';

interface QuoteRequest {
  eventId: string;
  companyIds: string[];
  /** Oldest first. */
  items: StoredItem[];
}

/**
 * Returns, by event id and company id, the delayed quote as of the event's first authoritative item, so that
 * rescoring does not follow later prices. An event that is slightly older than a company's quotes gets the first.
 * A close that was adjusted for a later capital change is left out, since it would give a wrong yield or premium.
 */
export async function findEventQuotes(
  db: Database,
  requests: QuoteRequest[],
  now: Date,
): Promise<Record<string, Map<string, Quote>>> {
  const lookups = requests.flatMap(({ eventId, companyIds, items }) => {
    const cutoff = getQuoteCutoff(selectAuthoritativeItems(items)[0]?.publishedAt ?? now);
    return companyIds.map((companyId) => ({ eventId, companyId, cutoff }));
  });
  if (lookups.length === 0) return {};
  const delayedQuotes = sql`
    select * from quotes where company_id = lookup.company_id and as_of <= ${getQuoteCutoff(now)}
  `;
  const { rows } = await sql<Quote & { eventId: string }>`
    select lookup.event_id, quote.*
    from unnest(
      ${lookups.map(({ eventId }) => eventId)}::text[],
      ${lookups.map(({ companyId }) => companyId)}::text[],
      ${lookups.map(({ cutoff }) => cutoff)}::timestamptz[]
    ) as lookup (event_id, company_id, cutoff), lateral (
      (${delayedQuotes} and as_of <= cutoff order by as_of desc limit 1)
      union all
      (${delayedQuotes} and as_of <= cutoff + ${MAX_QUOTE_LAG}::interval order by as_of limit 1)
      order by as_of desc limit 1
    ) as quote
    where previous_close is not null or not exists (
      select from adjusted_closes
      where company_id = lookup.company_id and as_of < ex_date::timestamp at time zone ${MARKET_TIME_ZONE}
    )
  `.execute(db);
  return mapValues(
    groupBy(rows, ({ eventId }) => eventId),
    (quotes) => new Map(quotes.map((quote) => [quote.companyId, quote])),
  );
}
