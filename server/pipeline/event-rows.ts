import type { EventStatus } from '@egx/rules/events';
import { TEXT_FIELDS } from '@egx/rules/review';
import { isEqual, pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventRow } from '../events/tables';
import type { DerivedEvent } from '../model/event';
import type { Transaction } from '../platform/db/database';
import { bindRows } from '../platform/db/rows';

/** What an editor decides on. A change to one of them makes the editor's copy of the event outdated. */
const REVIEWED_COLUMNS = ['status', 'standing', 'reading', 'importance', 'flags', ...TEXT_FIELDS] as const;
const SAVED_COLUMNS = [
  ...REVIEWED_COLUMNS,
  'importanceReasons',
  'sourceCount',
  'rankedAt',
  'version',
  'scoredAt',
  'publishedAt',
] as const;

/** Returns each event once, in the order of `eventIds`. */
export async function loadEvents(transaction: Transaction, eventIds: string[]): Promise<EventRow[]> {
  const { rows } = await sql<EventRow>`
    select events.* from unnest(${[...new Set(eventIds)]}::uuid[]) with ordinality as requested (id, position)
    join events using (id)
    order by position
  `.execute(transaction);
  return rows;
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

/** Drops `undefined` properties, so that the value compares equal to its stored copy. */
function toStoredJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function getStatus({ flags }: DerivedEvent, isHidden: boolean): EventStatus {
  if (isHidden) return 'hidden';
  return flags.some((flag) => flag.reason === 'advice') ? 'pending' : 'published';
}
