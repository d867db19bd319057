import { EXPLAINED_IMPORTANCE, MAX_IMPORTANCE } from '@egx/rules/events';
import { compact, isEqual, uniq } from 'es-toolkit';
import type { AppliedStatement, Development, Matter, PresentView, StatementEffect } from '../../model/matter';
import { listActions, type Action, type Reading } from '../../model/reading';
import { ANSWER_STAGES } from '../joining/vetoes';
import type { EventRow } from '../tables';
import { getActionView, type ActionView } from './action-view';
import { getMatterTopic, type ReportedEvent } from './statements';

interface Position extends ActionView {
  matter: Matter;
  statement: AppliedStatement;
}

const CHANGING_EFFECTS: StatementEffect[] = ['revision', 'unread_correction', 'postponement', 'cancellation'];
/** A press-only event alerts nobody. */
const MAX_PRESS_IMPORTANCE = EXPLAINED_IMPORTANCE;

/** Returns what the event's own reports and its editors say, without the later changes to its matter. */
export function getReportedReading({
  reading,
  development,
}: Pick<EventRow, 'reading' | 'development'>): Reading {
  return development?.reported?.reading ?? reading;
}

/**
 * Derives what `matters` and the other events of its thread mean for `event`. Pure.
 * Returns null when they mean nothing, as for most events.
 */
export function derivePresentView(
  event: ReportedEvent,
  matters: Matter[],
  thread: ReportedEvent[],
): PresentView | null {
  const actions = listActions(event.reading);
  const positionsByAction = actions.map((action) => findPosition(event, action, matters));
  const [main] = positionsByAction;
  const positions = compact(positionsByAction);
  const publishedThread = thread.filter(({ id, status }) => id !== event.id && status === 'published');
  const answeredEvents = positions.length === 0 ? listAnsweredEvents(event, publishedThread) : [];
  // A hidden denial does not count, so an editor can undo one that was linked to the wrong report.
  const denial = thread.find(({ id, status }) => id === event.deniedBy && status !== 'hidden');
  const isDenied = denial !== undefined && event.standing !== 'official';
  const eventIds = uniq(positions.flatMap(({ matter }) => matter.statements.map(({ eventId }) => eventId)));
  const steps = positions.map(({ matter }) => matter.steps).find(({ length }) => length > 0) ?? [];
  if (eventIds.length < 2 && steps.length === 0 && answeredEvents.length === 0 && !isDenied) return null;

  const reading = getPresentReading(event.reading, positionsByAction);
  const changedImportances = [...listEarlierStatements(positions, CHANGING_EFFECTS), ...answeredEvents].map(
    ({ importance }) => importance,
  );
  const maxImportance = event.standing === 'official' ? Infinity : MAX_PRESS_IMPORTANCE;
  const development: Development = {
    state: isDenied ? 'denied' : (main?.state ?? 'current'),
    eventIds,
    latestEventId:
      isDenied && denial.status === 'published'
        ? denial.id
        : positions.find(({ cause }) => cause)?.cause?.eventId,
    steps,
    changes: main?.changes ?? [],
    cause: main?.cause && { effect: main.cause.effect, day: main.cause.day },
    followedEventIds: uniq([
      ...listEarlierStatements(positions, [...CHANGING_EFFECTS, 'end']).map(({ eventId }) => eventId),
      ...answeredEvents.map(({ id }) => id),
    ]),
    isRepeat: positionsByAction.every((position) => position?.statement.effect === 'repeat'),
    isOvertaken: positions.some(isOvertaken),
    isSuperseded: positionsByAction.every(isSuperseded),
    inheritedImportance: Math.min(Math.max(0, ...changedImportances), maxImportance),
    deniedTitle: event.reading.stage === 'denial' ? answeredEvents.at(-1)?.text.title : undefined,
    reported:
      reading === event.reading && !main?.cause
        ? undefined
        : { reading: event.reading, title: event.text.title },
  };
  return { development, reading };
}

function findPosition(event: ReportedEvent, action: Action, matters: Matter[]): Position | undefined {
  const topic = getMatterTopic(action, event.reading);
  const positions = matters.flatMap((matter): Position[] => {
    const statement = matter.statements.find(({ eventId }) => eventId === event.id);
    return statement && matter.topic === topic
      ? [{ ...getActionView(matter, statement), matter, statement }]
      : [];
  });
  const changed = positions.find(({ cause }) => cause);
  if (!positions[0] || positions.length === 1) return positions[0];
  // The event is about two assemblies, so the terms of neither describe it.
  if (!changed?.cause) return { ...positions[0], facts: undefined };
  const { matter, statement, cause } = changed;
  return { matter, statement, state: 'revised', cause: { ...cause, effect: 'unread_correction' } };
}

function getPresentReading(reading: Reading, positions: (Position | undefined)[]): Reading {
  const [main, ...otherActions] = listActions(reading).map((action, index) => {
    const { stage = action.stage, facts = action.facts } = positions[index] ?? {};
    return { ...action, stage, facts } as Action;
  });
  const presentReading = { ...reading, ...main, ...(reading.otherActions && { otherActions }) };
  return isEqual(presentReading, reading) ? reading : presentReading;
}

function isOvertaken({ matter: { statements }, statement }: Position): boolean {
  return statements
    .slice(statements.indexOf(statement) + 1)
    .some(({ effect, importance }) => importance === MAX_IMPORTANCE && effect !== 'repeat');
}

function isSuperseded(position: Position | undefined): boolean {
  if (position?.state === 'ended') return position.matter.topic === 'halt';
  return position?.cause !== undefined && position.cause.effect !== 'unread_correction';
}

/** Returns the statements that precede those of `positions` that have one of `effects`. */
function listEarlierStatements(positions: Position[], effects: StatementEffect[]): AppliedStatement[] {
  return positions
    .filter(({ statement }) => effects.includes(statement.effect))
    .flatMap(({ matter, statement }) => matter.statements.slice(0, matter.statements.indexOf(statement)));
}

/** Returns the earlier events of `thread` when `event` is a denial, or the correction of a notice without terms. */
function listAnsweredEvents(event: ReportedEvent, thread: ReportedEvent[]): ReportedEvent[] {
  if (!ANSWER_STAGES.includes(event.reading.stage)) return [];
  const getStartMs = ({ items }: ReportedEvent): number => items[0]?.publishedAt.getTime() ?? 0;
  return thread
    .filter((other) => getStartMs(other) <= getStartMs(event) && other.reading.stage !== 'denial')
    .sort((first, second) => getStartMs(first) - getStartMs(second));
}
