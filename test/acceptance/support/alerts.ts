import { expect } from '@playwright/test';
import { seedStores, skipOnboarding } from '../../../dev/tooling/browser/storage-state';
import { createWatcher, waitForAlerts } from '../../support/alerts';
import { signInContext } from './account';
import { createItem } from './records';

/**
 * Makes the app start signed in as a new user who follows COMI. `userOptions` are those of `createWatcher`.
 * With the permission `requestable`, the user has not been offered alerts yet.
 */
export async function signInWatcher(context, server, { permission = 'granted', ...userOptions } = {}) {
  const user = await createWatcher(server, { platform: null, ...userOptions });
  await seedStores(context, {
    'dev-notification-permission': { permission },
    'alert-opt-in': { isAnswered: permission !== 'requestable' },
  });
  await skipOnboarding(context, user.lang);
  await signInContext(context, user);
  return user;
}

export function waitForDeviceCount(server, expectedCount) {
  return expect
    .poll(() => server.db.selectFrom('devices').select('id').execute())
    .toHaveLength(expectedCount);
}

/** A filing of importance 4. */
export function createSuspension(ticker) {
  return createItem(ticker, '11:58', { title: 'Suspension of Trading on the Shares' });
}

/** Publishes an event of importance 4, waits until its alerts are logged, and returns its row. */
export async function publishSuspension(server, ticker = 'COMI') {
  const item = createSuspension(ticker);
  await server.ingestRecords({ items: [item] });
  await waitForAlerts(server);
  return server.db
    .selectFrom('events')
    .innerJoin('sourceItems', 'sourceItems.eventId', 'events.id')
    .selectAll('events')
    .where('sourceItems.url', '=', item.url)
    .executeTakeFirstOrThrow();
}

export function getBanners(page) {
  return page.getByRole('alert', { name: /^(Notification|إشعار)$/ });
}
