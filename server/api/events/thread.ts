import { groupBy, sortBy, takeRight, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventRow } from '../../events/tables';
import { builder, type RequestContext } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { createBatchLoader } from '../loader';
import { EventType } from './event';

export const MAX_THREAD_LENGTH = 50;

/** Not `ranked_at`: a late repeat can raise a report's importance after its denial. */
const REPORTED_AT = sql`coalesce((select min(published_at) from source_items where event_id = events.id), first_seen_at)`;

type ThreadEvent = EventRow & { reportedAt: Date };

const loadMatterEvent = createBatchLoader<ThreadEvent>(async ({ runtime }, eventIds) => {
  const { rows } = await sql<ThreadEvent>`
    select *, ${REPORTED_AT} as reported_at from events where id = any(${eventIds}::uuid[]) and status = 'published'
  `.execute(runtime.db);
  return new Map(rows.map((event) => [event.id, event]));
});

const loadLinkedEvents = createBatchLoader<ThreadEvent[]>(async ({ runtime }, threadIds) => {
  const { rows } = await sql<ThreadEvent>`
    select newest.* from unnest(${threadIds}::uuid[]) as thread (id), lateral (
      select *, ${REPORTED_AT} as reported_at from events where thread_id = thread.id and status = 'published'
      order by reported_at desc limit ${MAX_THREAD_LENGTH}
    ) as newest
  `.execute(runtime.db);
  return new Map(Object.entries(groupBy(rows, (event) => String(event.threadId))));
});

/** Loads the newest published events of the matters of `event` and of those linked to it by wording, oldest first. */
export async function loadThread(
  context: RequestContext,
  { id, threadId, development }: EventRow,
): Promise<EventRow[]> {
  const eventIds = development?.eventIds.some((eventId) => eventId !== id) ? development.eventIds : [];
  const [linkedEvents, ...matterEvents] = await Promise.all([
    threadId ? loadLinkedEvents(context, threadId) : null,
    ...takeRight(eventIds, MAX_THREAD_LENGTH).map((eventId) => loadMatterEvent(context, eventId)),
  ]);
  const events = uniqBy(
    [...(linkedEvents ?? []), ...matterEvents.flatMap((event) => event ?? [])],
    (event) => event.id,
  );
  return takeRight(sortBy(events, ['reportedAt', 'firstSeenAt', 'id']), MAX_THREAD_LENGTH);
}

builder.objectField(EventType, 'thread', (t) =>
  t.field({
    type: [EventType],
    description: `The published stages, denials and corrections of this matter: the ${MAX_THREAD_LENGTH} newest, oldest first and this event included. Empty when there is no other.`,
    extensions: { maxItems: MAX_THREAD_LENGTH, cost: MAX_THREAD_LENGTH * FIELD_COSTS.row },
    resolve: async (event, _args, context) => {
      const events = await loadThread(context, event);
      if (events.every(({ id }) => id === event.id)) return [];
      const isOlderThanLoaded = event.status === 'published' && events.every(({ id }) => id !== event.id);
      return isOlderThanLoaded ? [event, ...takeRight(events, MAX_THREAD_LENGTH - 1)] : events;
    },
  }),
);
