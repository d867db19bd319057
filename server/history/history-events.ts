import { getMarketDay } from '@egx/rules/market-time';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventChange } from '../events/change';
import type { EventRow } from '../events/tables';
import type { CompanyDirectory } from '../model/company';
import type { HistoryEvent } from '../model/history';
import { findShareLines } from '../model/share-lines';
import type { Database, Transaction } from '../platform/db/database';

const HISTORY_TOPICS = ['results', 'dividend', 'capital'];

type HistoryRow = Pick<EventRow, 'id' | 'reading' | 'rankedAt'>;

/** The condition of the index `history_events_by_company`. */
export function isHistoryEvent({ status, standing, reading }: EventRow): boolean {
  const hasHistoryTopic = HISTORY_TOPICS.includes(reading.topic) || reading.otherActions !== undefined;
  return status === 'published' && standing === 'official' && hasHistoryTopic;
}

export function toHistoryEvent({ id, reading, rankedAt }: HistoryRow): HistoryEvent {
  return { id, reading, filedOn: getMarketDay(rankedAt) };
}

/** Returns each company's events, oldest first. The share lines of one issuer have the same events. */
export async function findHistoryEvents(
  db: Database,
  directory: CompanyDirectory,
  companyIds: readonly string[],
): Promise<Map<string, HistoryEvent[]>> {
  if (companyIds.length === 0) return new Map();
  const lineIdsByCompany = new Map(
    companyIds.map((companyId) => [companyId, listLineIds(directory, companyId)]),
  );
  const { rows } = await sql<HistoryRow>`
    select id, reading, ranked_at from events
    where reading #>> '{companyIds,0}' = any(${[...lineIdsByCompany.values()].flat()})
      and status = 'published' and standing = 'official'
      and (reading ->> 'topic' in ('results', 'dividend', 'capital') or reading ? 'otherActions')
  `.execute(db);
  const eventsByLine = groupBy(rows, ({ reading }) => reading.companyIds[0] ?? '');
  return new Map(
    [...lineIdsByCompany].map(([companyId, lineIds]) => {
      const companyEvents = lineIds.flatMap((lineId) => eventsByLine[lineId] ?? []);
      return [
        companyId,
        sortBy(companyEvents, [({ rankedAt }) => rankedAt.getTime(), 'id']).map(toHistoryEvent),
      ];
    }),
  );
}

/** Makes every process derive the changed companies' histories again. */
export async function invalidateHistories(
  transaction: Transaction,
  directory: CompanyDirectory,
  changes: EventChange[],
): Promise<void> {
  const events = changes.flatMap(({ previous, current }) => [previous, current]).filter(isHistoryEvent);
  const subjectIds = uniq(events.flatMap(({ reading }) => reading.companyIds.slice(0, 1)));
  if (subjectIds.length === 0) return;
  await sql`
    insert into history_versions (company_id)
    select distinct unnest(${subjectIds.flatMap((companyId) => listLineIds(directory, companyId))}::text[])
    on conflict (company_id) do update set version = excluded.version
  `.execute(transaction);
}

function listLineIds(directory: CompanyDirectory, companyId: string): string[] {
  const company = directory.findById(companyId);
  return company ? findShareLines(company, directory).map(({ id }) => id) : [companyId];
}
