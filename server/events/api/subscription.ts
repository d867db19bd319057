import type { PubSub } from 'mercurius';
import { builder } from '../../api/builder';
import type { Runtime } from '../../runtime';
import { findPublishedEvent } from '../lookup';
import type { EventRow } from '../tables';
import { EventType } from './event';

const TOPIC = 'eventPublished';

builder.subscriptionField('eventPublished', (t) =>
  t.field({
    type: EventType,
    description: 'Emits an event when it is published, and again each time it is updated.',
    subscribe: (_root, _args, { pubsub }) => pubsub.subscribe(TOPIC),
    resolve: (event: EventRow) => event,
  }),
);

/** Loads each published event once per process and passes it to this process's subscribers. */
export function forwardPublishedEvents({ db, listener }: Runtime, pubsub: PubSub): void {
  listener.onNotification('event_published', async (eventId) => {
    const event = await findPublishedEvent(db, eventId);
    if (event) pubsub.publish({ topic: TOPIC, payload: event });
  });
}
