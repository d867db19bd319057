import { sql } from 'kysely';
import { executePrepared } from '../../platform/db/prepared';
import { createSharedLoader } from '../../platform/loader';
import type { Runtime } from '../../runtime';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { EventType } from './event';

const loadIsWithdrawn = createSharedLoader(async (runtime: Runtime, eventIds: readonly string[]) => {
  const query = sql<{ id: string }>`
    select earlier.id from events as earlier
    join events as later on later.thread_id = earlier.thread_id
    where earlier.id = any(${eventIds}::uuid[])
      and later.status = 'published' and later.standing = 'official'
      and later.reading ->> 'topic' = earlier.reading ->> 'topic'
      and later.reading ->> 'stage' in ('cancelled', 'postponed', 'correction')
      and (select min(published_at) from source_items where event_id = later.id)
        > (select min(published_at) from source_items where event_id = earlier.id)
  `;
  const { rows } = await executePrepared(runtime, query);
  return new Map(rows.map(({ id }) => [id, true]));
});

const ENTITLEMENT_TOPICS = ['dividend', 'capital', 'deal'];

builder.objectField(EventType, 'hasWithdrawnTerms', (t) =>
  t.boolean({
    description: 'A later filing cancelled, postponed or corrected this dividend, capital change or deal.',
    extensions: { cost: FIELD_COSTS.batchedLookup },
    resolve: ({ id, threadId, reading }, _args, { runtime }) =>
      threadId && ENTITLEMENT_TOPICS.includes(reading.topic)
        ? loadIsWithdrawn(runtime, id).then(Boolean)
        : false,
  }),
);
