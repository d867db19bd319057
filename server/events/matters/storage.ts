import { compact, differenceWith, groupBy, isEqual, omit, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Matter, MatterTopic, Statement } from '../../model/matter';
import { listActions, type Reading } from '../../model/reading';
import type { Transaction } from '../../platform/db/database';
import { bindRows, toStoredJson } from '../../platform/db/rows';
import { deriveMatters } from './derive';
import { getMatterTopic } from './statements';
import type { MatterRow } from './tables';

/** The last instalment of a dividend can be amended this long after its declaration. */
const MATTER_WINDOW = '366 days';
/** A proposed dividend shows the date of its assembly. */
const LINKED_TOPICS: Partial<Record<MatterTopic, MatterTopic>> = {
  dividend: 'assembly',
  assembly: 'dividend',
};

/** Identifies the matters that an event can belong to. */
export interface EventKey {
  id: string;
  reading: Reading;
  rankedAt: Date;
}

export interface MatterUpdate {
  /** The matters that changed, as they were. */
  previous: Matter[];
  /** The matters that changed, as they are. */
  added: Matter[];
  /** `added`, and the unchanged matters of the given events. */
  current: Matter[];
}

type StoredMatter = Matter & { id: number };

/**
 * Replaces the statements of `events` with `statements`, and derives their matters again.
 * `events` must have each event both as it was stored and as it is now.
 */
export async function updateMatters(
  transaction: Transaction,
  events: EventKey[],
  statements: Statement[],
): Promise<MatterUpdate> {
  const eventIds = new Set(events.map(({ id }) => id));
  const storedMatters = await loadMatters(transaction, events);
  const keptStatements = uniqBy(
    storedMatters.flatMap((matter) => matter.statements).filter(({ eventId }) => !eventIds.has(eventId)),
    ({ eventId, topic }) => eventId + topic,
  ).map((statement) => omit(statement, ['effect', 'changes']));
  const statementsByCompany = groupBy([...keptStatements, ...statements], getCompanyId);
  const matters = toStoredJson(Object.values(statementsByCompany).flatMap(deriveMatters));

  const removedMatters = differenceWith(storedMatters, matters, isSameMatter);
  const addedMatters = differenceWith(matters, storedMatters, (matter, stored) =>
    isSameMatter(stored, matter),
  );
  await replaceMatters(transaction, removedMatters, addedMatters);
  const isAffected = (matter: Matter): boolean =>
    addedMatters.includes(matter) || matter.statements.some(({ eventId }) => eventIds.has(eventId));
  return { previous: removedMatters, added: addedMatters, current: matters.filter(isAffected) };
}

/** Loads, in one query, the matters of the companies and topics of `events` that are near them in time. */
export async function loadMatters(transaction: Transaction, events: EventKey[]): Promise<StoredMatter[]> {
  const lookups = events.flatMap(({ reading, rankedAt }) =>
    compact(listActions(reading).map((action) => getMatterTopic(action, reading)))
      .flatMap((topic) => compact([topic, LINKED_TOPICS[topic]]))
      .map((topic) => ({ company_id: getCompanyId(reading), topic, time: rankedAt })),
  );
  if (lookups.length === 0) return [];
  // `offset 0` keeps one index scan for each lookup while an import outgrows the table's statistics.
  const { rows } = await sql<StoredMatter>`
    select distinct on (id) matter.*
    from (
      select distinct * from jsonb_to_recordset(${JSON.stringify(lookups)})
        as lookup (company_id text, topic text, time timestamptz)
    ) as lookup, lateral (
      select id, topic, company_ids, standing, stage, status, terms, statements, steps from matters
      where company_id = lookup.company_id and topic = lookup.topic
        and updated_at >= time - ${MATTER_WINDOW}::interval and started_at <= time + ${MATTER_WINDOW}::interval
      offset 0
    ) as matter
  `.execute(transaction);
  return rows;
}

export function listEventIds(matters: Matter[]): string[] {
  return [...new Set(matters.flatMap(({ statements }) => statements.map(({ eventId }) => eventId)))];
}

function getCompanyId({ companyIds }: { companyIds: string[] }): string {
  return companyIds[0] ?? '';
}

function isSameMatter(stored: StoredMatter, matter: Matter): boolean {
  return (
    stored.statements[0]?.eventId === matter.statements[0]?.eventId && isEqual(omit(stored, ['id']), matter)
  );
}

async function replaceMatters(
  transaction: Transaction,
  removed: StoredMatter[],
  added: Matter[],
): Promise<void> {
  if (removed.length + added.length === 0) return;
  const columns = sql`
    company_id, company_ids, topic, standing, stage, status, terms, statements, steps, event_ids, latest_event_id,
    started_at, updated_at
  `;
  await sql`
    with deleted as (delete from matters where id = any(${removed.map(({ id }) => id)}::integer[]))
    insert into matters (${columns}) select ${columns} from ${bindRows('matters', added.map(toMatterRow))}
  `.execute(transaction);
}

function toMatterRow(matter: Matter): Partial<MatterRow> {
  const { statements } = matter;
  const times = statements.map(({ filedAtMs }) => filedAtMs);
  return {
    ...matter,
    companyId: getCompanyId(matter),
    eventIds: listEventIds([matter]),
    latestEventId: (statements.findLast(({ isOfficial }) => isOfficial) ?? statements[0])?.eventId,
    startedAt: new Date(Math.min(...times)),
    updatedAt: new Date(Math.max(...times)),
  };
}
