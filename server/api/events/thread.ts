import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { EventRow } from '../../events/tables';
import { builder } from '../builder';
import { createBatchLoader } from '../loader';
import { EventType } from './event';

export const loadThread = createBatchLoader<EventRow[]>(async ({ runtime }, threadIds) => {
  const events = await runtime.db
    .selectFrom('events')
    .selectAll()
    .where('threadId', 'in', threadIds)
    .where('status', '=', 'published')
    // Not `rankedAt`: a late repeat can raise a report's importance after its denial.
    .orderBy(sql`(select min(published_at) from source_items where event_id = events.id)`)
    .orderBy('firstSeenAt')
    .orderBy('id')
    .execute();
  return new Map(Object.entries(groupBy(events, (event) => String(event.threadId))));
});

builder.objectField(EventType, 'thread', (t) =>
  t.field({
    type: [EventType],
    description:
      'The published stages, denials and corrections of this matter, oldest first and this event included. Empty when there is no other.',
    resolve: async (event, _args, context) => {
      const events = (event.threadId ? await loadThread(context, event.threadId) : null) ?? [];
      return events.some(({ id }) => id !== event.id) ? events : [];
    },
  }),
);
