import { compact, difference, groupBy, isEqual, pick } from 'es-toolkit';
import type { EventChange } from '../events/change';
import { deriveEvent, deriveSourceReading } from '../events/derive';
import { loadEventInputs } from '../events/inputs';
import { derivePresentView } from '../events/matters/development';
import { listStatements, type ReportedEvent } from '../events/matters/statements';
import { listEventIds, loadMatters, updateMatters, type MatterUpdate } from '../events/matters/storage';
import type { EventRow } from '../events/tables';
import { findEventHistories } from '../history/event-histories';
import type { DerivedEvent, EventInputs } from '../model/event';
import type { Matter } from '../model/matter';
import type { Transaction } from '../platform/db/database';
import { toStoredJson } from '../platform/db/rows';
import type { PipelineRuntime } from '../runtime';
import { applyDerivedEvent, getStatus, hideEmptyEvent, loadEventsWithThreads } from './event-rows';

export interface Derivation {
  changes: EventChange[];
  matterUpdate: MatterUpdate;
}

interface DerivationOptions extends Pick<EventChange, 'editedAt'> {
  /** Hides or restores the requested events. By default, a hidden event stays hidden. */
  isHidden?: boolean;
  isSilent: boolean;
}

/** An event without items, such as a merged one, has only its row. */
type Draft =
  | { row: EventRow; inputs: EventInputs; reported: ReportedEvent & DerivedEvent }
  | { row: EventRow; inputs?: undefined; reported?: undefined };

/**
 * Derives events from their own items, then their matters from those, and then each event again as its matters
 * leave it. Returns the requested events first, and then the others of their matters and threads that changed.
 */
export async function derivePresentEvents(
  transaction: Transaction,
  runtime: PipelineRuntime,
  eventIds: string[],
  { isHidden, isSilent, editedAt }: DerivationOptions,
): Promise<Derivation> {
  const now = runtime.now();
  const requestedIds = new Set(eventIds);

  async function createDrafts(rows: EventRow[]): Promise<Draft[]> {
    if (rows.length === 0) return [];
    const inputsByEventId = await loadEventInputs(transaction, runtime, rows);
    return rows.map((row) => {
      const inputs = inputsByEventId.get(row.id);
      if (!inputs) return { row };
      const derived = deriveEvent(inputs, runtime.explain);
      const status = getStatus(
        derived,
        (requestedIds.has(row.id) ? isHidden : undefined) ?? row.status === 'hidden',
      );
      const sourceReading = row.overrides.corrections ? deriveSourceReading(inputs) : derived.reading;
      return {
        row,
        inputs,
        reported: {
          ...derived,
          ...pick(row, ['id', 'threadId', 'deniedBy']),
          status,
          sourceReading,
          items: inputs.items,
        },
      };
    });
  }

  async function createChanges(drafts: Draft[], matters: Matter[]): Promise<EventChange[]> {
    const events = compact(drafts.map(({ reported }) => reported));
    const threads = groupBy(events, ({ id, threadId }) => threadId ?? id);
    const histories = await findEventHistories(transaction, runtime.companies.getDirectory(), events);
    return drafts.map(({ row, inputs, reported }) => {
      if (!reported) return { previous: row, current: hideEmptyEvent(row, now), items: [] };
      const present = derivePresentView(reported, matters, threads[row.threadId ?? row.id] ?? []);
      const history = histories.get(row.id);
      const derived =
        present || history
          ? deriveEvent(
              { ...inputs, present: present ? toStoredJson(present) : undefined, history },
              runtime.explain,
            )
          : reported;
      const current = applyDerivedEvent(row, derived, {
        now,
        isHidden: reported.status === 'hidden',
        isSilent,
      });
      return {
        previous: row,
        current,
        items: inputs.items,
        editedAt: requestedIds.has(row.id) ? editedAt : undefined,
      };
    });
  }

  const drafts = await createDrafts(await loadEventsWithThreads(transaction, eventIds));
  const rows = drafts.map(({ row }) => row);
  const reportedEvents = compact(drafts.map(({ reported }) => reported));
  const matterUpdate = await updateMatters(
    transaction,
    [...rows, ...reportedEvents],
    reportedEvents.flatMap(listStatements),
  );

  const otherIds = difference(
    listEventIds([...matterUpdate.previous, ...matterUpdate.added]),
    rows.map(({ id }) => id),
  );
  const otherRows = await loadEventsWithThreads(transaction, otherIds);
  const changes = [
    ...(await createChanges(drafts, matterUpdate.current)),
    ...(await createChanges(await createDrafts(otherRows), await loadMatters(transaction, otherRows))),
  ];
  return {
    changes: changes.filter((change) => requestedIds.has(change.current.id) || hasChanged(change)),
    matterUpdate,
  };
}

function hasChanged({ previous, current, items }: EventChange): boolean {
  return items.length > 0 && !isEqual({ ...current, scoredAt: previous.scoredAt }, previous);
}
