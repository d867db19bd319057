import type { EventStatus } from '@egx/rules/events';
import { TEXT_FIELDS } from '@egx/rules/review';
import { isEqual, pick } from 'es-toolkit';
import type { Transaction } from '../db/database';
import type { Runtime } from '../runtime';
import { deriveEvent } from './derive';
import type { DerivedEvent } from './event';
import { loadEventInputs } from './inputs';
import { publishChanges, type EventChange } from './publish';
import type { EventRow } from './tables';

/** What an editor decides on. A change to one of them makes the editor's copy of the event outdated. */
const REVIEWED_COLUMNS = ['status', 'standing', 'reading', 'importance', 'flags', ...TEXT_FIELDS] as const;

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
  const changes: EventChange[] = [];
  for (const previous of events) {
    const inputs = inputsByEventId.get(previous.id);
    const current = inputs
      ? await saveEvent(transaction, previous, deriveEvent(inputs, runtime.explain), runtime.now(), isHidden)
      : await hideEmptyEvent(transaction, previous, runtime.now());
    changes.push({ previous, current, items: inputs?.items ?? [], editedAt });
  }
  await publishChanges(transaction, runtime, changes);
}

function saveEvent(
  transaction: Transaction,
  event: EventRow,
  derived: DerivedEvent,
  now: Date,
  isHidden = event.status === 'hidden',
): Promise<EventRow> {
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
  return transaction
    .updateTable('events')
    .set({
      ...columns,
      reading: JSON.stringify(columns.reading),
      importanceReasons: JSON.stringify(columns.importanceReasons),
      flags: JSON.stringify(columns.flags),
      version: isUnchanged ? event.version : event.version + 1,
      scoredAt: now,
      publishedAt: event.publishedAt ?? (status === 'published' ? now : null),
    })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function hideEmptyEvent(transaction: Transaction, event: EventRow, now: Date): Promise<EventRow> {
  return transaction
    .updateTable('events')
    .set({ status: 'hidden', flags: '[]', version: event.version + 1, scoredAt: now })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function getStatus({ flags }: DerivedEvent, isHidden: boolean): EventStatus {
  if (isHidden) return 'hidden';
  return flags.some((flag) => flag.reason === 'advice') ? 'pending' : 'published';
}
