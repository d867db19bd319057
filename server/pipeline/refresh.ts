import type { EventStatus } from '@egx/rules/events';
import { TEXT_FIELDS } from '@egx/rules/review';
import { isEqual, pick, sortBy, zipWith } from 'es-toolkit';
import type { EventChange } from '../events/change';
import { deriveEvent } from '../events/derive';
import { loadEventInputs } from '../events/inputs';
import type { EventRow } from '../events/tables';
import type { DerivedEvent } from '../model/event';
import type { Transaction } from '../platform/db/database';
import type { Runtime } from '../runtime';
import { publishChanges } from './publish';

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

interface RefreshOptions extends Pick<EventChange, 'editedAt'> {
  /** Hides or restores the events. By default, a hidden event stays hidden. */
  isHidden?: boolean;
}

/** Derives events from their current items, saves them and publishes the result. Call it in `runEventTransaction`. */
export async function refreshEvents(
  transaction: Transaction,
  runtime: Runtime,
  eventIds: string[],
  { editedAt, isHidden }: RefreshOptions = {},
): Promise<void> {
  const events = await transaction.selectFrom('events').selectAll().where('id', 'in', eventIds).execute();
  const inputsByEventId = await loadEventInputs(transaction, runtime, events);
  const refreshedEvents = events.map((event) => {
    const inputs = inputsByEventId.get(event.id);
    return inputs
      ? applyDerivedEvent(event, deriveEvent(inputs, runtime.explain), runtime.now(), isHidden)
      : hideEmptyEvent(event, runtime.now());
  });
  const savedEvents = await saveEvents(transaction, refreshedEvents);
  const changes = zipWith(events, savedEvents, (previous, current) => ({
    previous,
    current,
    items: inputsByEventId.get(previous.id)?.items ?? [],
    editedAt,
  }));
  await publishChanges(transaction, runtime, changes);
}

function applyDerivedEvent(
  event: EventRow,
  derived: DerivedEvent,
  now: Date,
  isHidden = event.status === 'hidden',
): EventRow {
  const { text, ...derivedColumns } = derived;
  const status = getStatus(derived, isHidden);
  const columns = {
    ...derivedColumns,
    status,
    titleAr: text.title.ar,
    titleEn: text.title.en,
    summaryAr: text.summary.ar,
    summaryEn: text.summary.en,
    whyAr: text.why.ar,
    whyEn: text.why.en,
  };
  const isUnchanged = isEqual(pick(columns, REVIEWED_COLUMNS), pick(event, REVIEWED_COLUMNS));
  return {
    ...event,
    ...columns,
    version: isUnchanged ? event.version : event.version + 1,
    scoredAt: now,
    publishedAt: event.publishedAt ?? (status === 'published' ? now : null),
  };
}

function hideEmptyEvent(event: EventRow, now: Date): EventRow {
  return { ...event, status: 'hidden', flags: [], version: event.version + 1, scoredAt: now };
}

/** Returns the rows as stored, in the order of `events`. */
async function saveEvents(transaction: Transaction, events: EventRow[]): Promise<EventRow[]> {
  const rows = events.map((event) => ({
    ...pick(event, ['id', 'firstSeenAt', ...SAVED_COLUMNS]),
    reading: JSON.stringify(event.reading),
    importanceReasons: JSON.stringify(event.importanceReasons),
    flags: JSON.stringify(event.flags),
  }));
  // Every event exists already. An upsert is the one statement that gives each row its own values.
  const savedEvents = await transaction
    .insertInto('events')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((row) =>
          Object.fromEntries(SAVED_COLUMNS.map((column) => [column, row.ref(`excluded.${column}`)])),
        ),
    )
    .returningAll()
    .execute();
  return sortBy(savedEvents, [({ id }) => events.findIndex((event) => event.id === id)]);
}

function getStatus({ flags }: DerivedEvent, isHidden: boolean): EventStatus {
  if (isHidden) return 'hidden';
  return flags.some((flag) => flag.reason === 'advice') ? 'pending' : 'published';
}
