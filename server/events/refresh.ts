import type { EventStatus } from '@egx/rules/events';
import type { Transaction } from '../db/database';
import type { Runtime } from '../runtime';
import { deriveEvent } from './derive';
import type { DerivedEvent } from './event';
import { loadEventInputs } from './inputs';
import { publishChanges, type EventChange } from './publish';
import type { EventRow } from './tables';

/** Derives events from their current items, saves them and publishes the result. Call it in `runEventTransaction`. */
export async function refreshEvents(
  transaction: Transaction,
  runtime: Runtime,
  eventIds: string[],
  { editedAt }: Pick<EventChange, 'editedAt'> = {},
): Promise<void> {
  const events = await transaction.selectFrom('events').selectAll().where('id', 'in', eventIds).execute();
  const inputsByEventId = await loadEventInputs(transaction, runtime, events);
  const changes: EventChange[] = [];
  for (const previous of events) {
    const inputs = inputsByEventId.get(previous.id);
    const current = inputs
      ? await saveEvent(transaction, previous, deriveEvent(inputs, runtime.explain), runtime.now())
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
): Promise<EventRow> {
  const { reading, importanceReasons, text, ...columns } = derived;
  const status = getNextStatus(event, derived);
  return transaction
    .updateTable('events')
    .set({
      ...columns,
      status,
      reading: JSON.stringify(reading),
      importanceReasons: JSON.stringify(importanceReasons),
      titleAr: text.title.ar,
      titleEn: text.title.en,
      summaryAr: text.summary.ar,
      summaryEn: text.summary.en,
      whyAr: text.why.ar,
      whyEn: text.why.en,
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
    .set({ status: 'hidden', flagReasons: [], scoredAt: now })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function getNextStatus(event: EventRow, derived: DerivedEvent): EventStatus {
  if (event.status === 'hidden') return 'hidden';
  return derived.flagReasons.includes('advice') ? 'pending' : 'published';
}
