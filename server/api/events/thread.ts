import { groupBy, takeRight } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventRow } from '../../events/tables';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { createBatchLoader } from '../loader';
import { EventType } from './event';

export const MAX_THREAD_LENGTH = 50;

/** Loads the newest `MAX_THREAD_LENGTH` published events of a thread, oldest first. */
export const loadThread = createBatchLoader<EventRow[]>(async ({ runtime }, threadIds) => {
  // Not ordered by `ranked_at`: a late repeat can raise a report's importance after its denial.
  const { rows } = await sql<EventRow>`
    select events.* from events join (
      select id, row_number() over (
        partition by thread_id
        order by (select min(published_at) from source_items where event_id = events.id) desc,
          first_seen_at desc, id desc
      ) as recency_rank
      from events where thread_id = any(${threadIds}::uuid[]) and status = 'published'
    ) as ranked using (id)
    where recency_rank <= ${MAX_THREAD_LENGTH}
    order by recency_rank desc
  `.execute(runtime.db);
  return new Map(Object.entries(groupBy(rows, (event) => String(event.threadId))));
});

builder.objectField(EventType, 'thread', (t) =>
  t.field({
    type: [EventType],
    description: `The published stages, denials and corrections of this matter: the ${MAX_THREAD_LENGTH} newest, oldest first and this event included. Empty when there is no other.`,
    extensions: { maxItems: MAX_THREAD_LENGTH, cost: MAX_THREAD_LENGTH * FIELD_COSTS.row },
    resolve: async (event, _args, context) => {
      const events = (event.threadId ? await loadThread(context, event.threadId) : null) ?? [];
      if (events.every(({ id }) => id === event.id)) return [];
      const isOlderThanLoaded = event.status === 'published' && events.every(({ id }) => id !== event.id);
      return isOlderThanLoaded ? [event, ...takeRight(events, MAX_THREAD_LENGTH - 1)] : events;
    },
  }),
);
