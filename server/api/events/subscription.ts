import { EventEmitter, on } from 'node:events';
import { findPublishedEvent } from '../../events/lookup';
import type { EventRow } from '../../events/tables';
import type { Runtime } from '../../runtime';
import { builder } from '../builder';
import { EventType } from './event';

const emitters = new WeakMap<Runtime, EventEmitter>();

builder.subscriptionField('eventPublished', (t) =>
  t.field({
    type: EventType,
    description: 'Emits an event when it is published, and again each time it is updated.',
    subscribe: (_root, _args, { runtime }) =>
      on(emitters.get(runtime) ?? createEventEmitter(runtime), 'event') as AsyncIterable<[EventRow]>,
    resolve: ([event]) => event,
  }),
);

builder.subscriptionField('eventWithdrawn', (t) =>
  t.id({
    description: 'Emits the id of a published event when it is hidden, held or merged into another.',
    subscribe: (_root, _args, { runtime }) =>
      on(emitters.get(runtime) ?? createEventEmitter(runtime), 'withdrawal') as AsyncIterable<[string]>,
    resolve: ([eventId]) => eventId,
  }),
);

/** Loads each published event once per process. */
function createEventEmitter(runtime: Runtime): EventEmitter {
  const emitter = new EventEmitter().setMaxListeners(0);
  emitters.set(runtime, emitter);
  runtime.listener.onNotification('event_published', async (eventId) => {
    const event = await findPublishedEvent(runtime.db, eventId);
    if (event) emitter.emit('event', event);
  });
  runtime.listener.onNotification('event_withdrawn', (eventId) => emitter.emit('withdrawal', eventId));
  return emitter;
}
