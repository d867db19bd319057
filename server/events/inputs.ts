import { groupBy, uniq } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import { getCompleteDirectory } from '../market/company-cache';
import { listCompanies } from '../model/company';
import type { EventInputs, StoredItem } from '../model/event';
import type { ResultsFigures } from '../model/facts';
import type { Transaction } from '../platform/db/database';
import type { PipelineRuntime } from '../runtime';
import { findEventQuotes } from './event-quotes';
import type { EventRow } from './tables';

const PRIOR_FILING_COUNT = 8;

/** Loads what `deriveEvent` needs, by event id. An event without items (a merged one) has no entry. */
export async function loadEventInputs(
  transaction: Transaction,
  runtime: PipelineRuntime,
  events: EventRow[],
): Promise<Map<string, EventInputs>> {
  const allItems = await transaction
    .selectFrom('sourceItems')
    .selectAll()
    .where(sql<boolean>`event_id = any(${events.map(({ id }) => id)}::uuid[])`)
    .orderBy('publishedAt')
    .orderBy('sourceId')
    .orderBy('lang')
    .$narrowType<{ eventId: NotNull; reading: NotNull }>()
    .execute();
  const companyIds = listCompanyIds(events, allItems);

  const directory = await getCompleteDirectory(transaction, runtime.companies, companyIds);

  const itemsByEventId = groupBy(allItems, (item) => item.eventId);
  const quoteRequests = events.map((event) => {
    const items = itemsByEventId[event.id] ?? [];
    return { eventId: event.id, companyIds: listCompanyIds([event], items), items };
  });
  const quotesByEventId = await findEventQuotes(transaction, quoteRequests, runtime.now());
  const priorResultsByEventId = await findPriorResults(transaction, Object.values(itemsByEventId));
  const inputsByEventId = new Map<string, EventInputs>();
  for (const event of events) {
    const items = itemsByEventId[event.id];
    if (!items) continue;
    inputsByEventId.set(event.id, {
      items,
      companies: listCompanies(directory, listCompanyIds([event], items)),
      quotes: quotesByEventId[event.id] ?? new Map(),
      priorResults: priorResultsByEventId.get(event.id) ?? [],
      overrides: event.overrides,
    });
  }
  return inputsByEventId;
}

function listCompanyIds(events: EventRow[], items: StoredItem[]): string[] {
  return uniq([
    ...items.flatMap((item) => item.reading.companyIds),
    ...events.flatMap((event) => event.overrides.companyIds ?? []),
  ]);
}

/** Returns the results that a company filed before each results event, by event id. */
async function findPriorResults(
  transaction: Transaction,
  itemsOfEvents: StoredItem[][],
): Promise<Map<string, ResultsFigures[]>> {
  const results = itemsOfEvents.flatMap(
    (items) => items.find(({ reading }) => reading.topic === 'results') ?? [],
  );
  if (results.length === 0) return new Map();
  const { rows } = await sql<{ eventId: string; figures: ResultsFigures[] }>`
    select event_id, array(
      select reading -> 'facts' from source_items
      where kind <> 'news' and reading ->> 'topic' = 'results' and reading #>> '{companyIds,0}' = result.company_id
        and published_at <= result.published_at and event_id <> result.event_id
        and reading -> 'facts' ? 'currency'
      order by published_at desc
      limit ${PRIOR_FILING_COUNT}
    ) as figures
    from unnest(
      ${results.map(({ eventId }) => eventId)}::uuid[],
      ${results.map(({ reading }) => reading.companyIds[0] ?? null)}::text[],
      ${results.map(({ publishedAt }) => publishedAt)}::timestamptz[]
    ) as result (event_id, company_id, published_at)
  `.execute(transaction);
  return new Map(rows.map(({ eventId, figures }) => [eventId, figures]));
}
