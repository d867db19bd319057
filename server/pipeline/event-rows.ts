import type { EventStatus } from '@egx/rules/events';
import { TEXT_FIELDS } from '@egx/rules/review';
import { isEqual, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventRow } from '../events/tables';
import type { DerivedEvent } from '../model/event';
import type { Transaction } from '../platform/db/database';
import { bindRows, toStoredJson } from '../platform/db/rows';

/** What an editor decides on. A change to one of them makes the editor's copy of the event outdated. */
const REVIEWED_COLUMNS = ['status', 'standing', 'reading', 'importance', 'flags', ...TEXT_FIELDS] as const;
const SAVED_COLUMNS = [
  ...REVIEWED_COLUMNS,
  'state',
  'development',
  'importanceReasons',
  'sourceCount',
  'rankedAt',
  'version',
  'scoredAt',
  'publishedAt',
] as const;

/** Returns each event once, in the order of `eventIds`. */
async function loadEvents(transaction: Transaction, eventIds: string[]): Promise<EventRow[]> {
  if (eventIds.length === 0) return [];
  const { rows } = await sql<EventRow>`
    select events.* from unnest(${[...new Set(eventIds)]}::uuid[]) with ordinality as requested (id, position)
    join events using (id)
    order by position
  `.execute(transaction);
  return rows;
}

/** Returns the events of `eventIds` in that order, and then the other events of their threads. */
export async function loadEventsWithThreads(
  transaction: Transaction,
  eventIds: string[],
): Promise<EventRow[]> {
  const events = await loadEvents(transaction, eventIds);
  const threadIds = events.flatMap(({ threadId }) => threadId ?? []);
  if (threadIds.length === 0) return events;
  const { rows } = await sql<EventRow>`
    select * from events
    where thread_id = any(${threadIds}::uuid[]) and id <> all(${eventIds}::uuid[]) and merged_into is null
  `.execute(transaction);
  return [...events, ...rows];
}

export function applyDerivedEvent(
  event: EventRow,
  derived: DerivedEvent,
  {
    now,
    isHidden = event.status === 'hidden',
    isSilent,
  }: { now: Date; isHidden?: boolean; isSilent: boolean },
): EventRow {
  const { text, ...derivedColumns } = derived;
  const status = getStatus(derived, isHidden);
  const columns = {
    ...derivedColumns,
    reading: toStoredJson(derived.reading),
    flags: toStoredJson(derived.flags),
    status,
    state: derived.development?.state ?? 'current',
    titleAr: text.title.ar,
    titleEn: text.title.en,
    summaryAr: text.summary.ar,
    summaryEn: text.summary.en,
    whyAr: text.why.ar,
    whyEn: text.why.en,
  };
  const isUnchanged = isEqual(pick(columns, REVIEWED_COLUMNS), pick(event, REVIEWED_COLUMNS));
  // Dated now, an imported event would count as unread.
  const publicationTime = isSilent ? event.firstSeenAt : now;
  return {
    ...event,
    ...columns,
    version: isUnchanged ? event.version : event.version + 1,
    scoredAt: now,
    publishedAt: event.publishedAt ?? (status === 'published' ? publicationTime : null),
  };
}

export function hideEmptyEvent(event: EventRow, now: Date): EventRow {
  return { ...event, status: 'hidden', flags: [], version: event.version + 1, scoredAt: now };
}

export async function saveEvents(transaction: Transaction, events: EventRow[]): Promise<void> {
  const rows = events.map((event) => pick(event, ['id', ...SAVED_COLUMNS]));
  const assignments = SAVED_COLUMNS.map((column) => sql`${sql.ref(column)} = saved.${sql.ref(column)}`);
  await sql`
    update events set ${sql.join(assignments)} from ${bindRows('events', rows)} as saved where events.id = saved.id
  `.execute(transaction);
}

export function getStatus({ flags }: DerivedEvent, isHidden: boolean): EventStatus {
  if (isHidden) return 'hidden';
  return flags.some((flag) => flag.reason === 'advice') ? 'pending' : 'published';
}
