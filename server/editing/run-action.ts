import { TEXT_FIELDS, type EditorActionType } from '@egx/rules/review';
import { mapValues, pick } from 'es-toolkit';
import { getFactValues } from '../events/fact-values';
import { findEvent } from '../events/lookup';
import { getReportedReading } from '../events/matters/development';
import type { EventRow } from '../events/tables';
import { runEventTransaction } from '../events/write-lock';
import type { EventOverrides } from '../model/event';
import { refreshEvents } from '../pipeline/pipeline';
import type { Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { formatCompanies, listChanges, logAction, type LoggedValues } from '../review/action-log';
import type { FieldChange } from '../review/tables';
import type { Runtime } from '../runtime';

/** The actions that change neither the importance nor the companies of an event. */
const UNRANKED_ACTION_TYPES: EditorActionType[] = ['approve', 'edit_text', 'reset_text'];

/** An event id, with the version that the editor loaded. */
export interface EventVersion {
  id: string;
  version: number;
}

export interface EditorContext {
  runtime: Runtime;
  editorId: number;
}

export interface EditRequest extends EditorContext {
  event: EventVersion;
}

interface ActionResult {
  /** Replaces the event's overrides. */
  overrides?: EventOverrides;
  isHidden?: boolean;
  /** Other events that need rescoring. */
  changedEventIds?: string[];
  /** What to log beside the changes of the event's own fields. */
  changes?: FieldChange[];
}

type ActionHandler = (event: EventRow, transaction: Transaction) => ActionResult | Promise<ActionResult>;

/** Checks the version, applies an action, rescores and logs, all in one transaction. Returns the updated event. */
export function runEventAction(
  request: EditRequest,
  type: EditorActionType,
  applyAction: ActionHandler,
): Promise<EventRow> {
  return runEventTransaction(request.runtime.db, async (transaction) => {
    const previous = await getUnchangedEvent(transaction, request.event);
    return saveAction(transaction, request, {
      type,
      previous,
      ...(await applyAction(previous, transaction)),
    });
  });
}

/** Saves the result of an action on the event `previous`, rescores and logs. Returns the updated event. */
export async function saveAction(
  transaction: Transaction,
  { runtime, editorId }: EditorContext,
  action: ActionResult & { type: EditorActionType; previous: EventRow },
): Promise<EventRow> {
  const { type, previous, overrides, isHidden, changedEventIds = [], changes = [] } = action;
  const { id, version } = previous;
  await transaction
    .updateTable('events')
    .set({ version: version + 1, overrides: overrides && JSON.stringify(overrides) })
    .where('id', '=', id)
    .execute();

  const createdAt = runtime.now();
  const editedAt = canQualifyForAlerts(type, previous) ? createdAt : undefined;
  await refreshEvents(transaction, runtime, [id, ...changedEventIds], { editedAt, isHidden });
  const current = await getEvent(transaction, id);
  await logAction(transaction, {
    editorId,
    eventId: id,
    type,
    changes: [
      ...changes,
      ...listChanges(getLoggedValues(runtime, previous), getLoggedValues(runtime, current)),
    ],
    previousOverrides: overrides && type !== 'undo' ? previous.overrides : undefined,
    createdAt,
  });
  return current;
}

/** False when only rescoring, such as a dividend's yield at today's price, could widen the event's audience. */
function canQualifyForAlerts(type: EditorActionType, event: EventRow): boolean {
  if (type === 'restore') return event.publishedAt === null;
  return event.status !== 'published' || !UNRANKED_ACTION_TYPES.includes(type);
}

export async function getEvent(transaction: Transaction, eventId: string): Promise<EventRow> {
  const event = await findEvent(transaction, eventId);
  if (!event) throw new ApiError('NOT_FOUND', 'No event has this id');
  return event;
}

/** Throws `VERSION_CONFLICT` when the event has changed or was merged since the editor loaded it. */
export async function getUnchangedEvent(
  transaction: Transaction,
  { id, version }: EventVersion,
): Promise<EventRow> {
  const event = await getEvent(transaction, id);
  if (event.id !== id || event.version !== version)
    throw new ApiError('VERSION_CONFLICT', `Version ${version} of event ${id} is outdated`);
  return event;
}

function getLoggedValues({ companies }: Runtime, event: EventRow): LoggedValues {
  const reading = getReportedReading(event);
  return {
    topic: reading.topic,
    stage: reading.stage,
    ...mapValues(getFactValues(reading), String),
    importance: String(event.importance),
    companies: formatCompanies(companies.getDirectory(), event.reading.companyIds),
    ...pick(event, TEXT_FIELDS),
  };
}
