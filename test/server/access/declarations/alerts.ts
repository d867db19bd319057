import { saveAlert } from '@egx/server/alerts/alerts';
import { claimAlert } from '@egx/server/alerts/claim';
import { sql } from 'kysely';
import { addDevice, generatePushToken, waitForAlerts } from '../../../support/alerts';
import { createEvents } from './events';

/** Gives the owner a device, and an alert of the published event and of the hidden one. */
export async function seedFixture({ server, owner, ownerSecrets }) {
  ownerSecrets.push((await addDevice(server, owner)).pushToken);
  const events = await createEvents(server);
  for (const eventId of [events.eventId, events.hiddenEventId]) {
    const alert = { kind: 'event', notificationId: eventId, eventId, expiresAt: server.runtime.now() };
    await claimAlert(server.runtime, await saveAlert(server.db, alert), sql`select ${owner.id}::integer`);
  }
  await waitForAlerts(server);
}

async function getMarkReadArguments({ owner }) {
  const { data } = await owner.executeQuery('{ viewer { inbox { alerts { id } } } }');
  return { upTo: data.viewer.inbox.alerts[0].id };
}

export const fields = {
  // A push token is itself the proof of holding the phone, so this one is not the owner's.
  'Mutation.registerDevice': {
    access: 'user',
    getArguments: () => ({ pushToken: generatePushToken(), platform: 'ios' }),
  },
  'Mutation.unregisterDevice': { access: 'user' },
  'Mutation.sendTestAlert': { access: 'user' },
  'Mutation.markAlertsRead': { access: 'user', getArguments: getMarkReadArguments },
  'Mutation.markEventAlertsRead': { access: 'user', getArguments: ({ eventId }) => ({ eventId }) },
};
