import { setAlertsPaused } from '@egx/server/alerts/pause';
import { mergeEvents } from '@egx/server/pipeline/regroup';
import { describe, expect, test } from 'vitest';
import { addSession, completeFlow, createUser, getErrorCode, NEW_PASSWORD } from '../../support/accounts';
import { addDevice, createWatcher, waitForAlerts } from '../../support/alerts';
import {
  applyEdit,
  createCompanyRelease,
  createResults,
  publishItems,
  sender,
  server,
  setEventStatus,
  setUpAlertServer,
} from './fixtures';

const TICKERS = ['COMI', 'ETEL', 'SWDY'];

setUpAlertServer();

function registerToken(user, pushToken) {
  return user.executeQuery(
    'mutation ($pushToken: String!) { registerDevice(pushToken: $pushToken, platform: android) }',
    { pushToken },
  );
}

function listDevices() {
  return server.db.selectFrom('devices').select(['userId', 'pushToken']).execute();
}

function requestInbox(user, variables = {}) {
  return user.executeQuery(
    `query ($first: Int, $after: String) {
      viewer {
        unreadAlertCount
        inbox(first: $first, after: $after) { nextCursor alerts { id result isRead event { id } } }
      }
    }`,
    { first: 20, ...variables },
  );
}

async function fetchInbox(user, variables = {}) {
  const { inbox, unreadAlertCount } = (await requestInbox(user, variables)).data.viewer;
  return { ...inbox, unreadAlertCount, eventIds: inbox.alerts.map((alert) => alert.event.id) };
}

/** Returns the event ids, newest first. */
async function publishResultsOfTickers() {
  const eventIds = [];
  for (const ticker of TICKERS) eventIds.unshift(await publishItems(createResults({ ticker })));
  return eventIds;
}

function requestTestAlert(user) {
  return user.executeQuery('mutation { sendTestAlert }');
}

describe('devices', () => {
  test('a token moves to the account that registers it last', async () => {
    const { pushToken } = await createWatcher(server);
    const newOwner = await createUser(server);
    await registerToken(newOwner, pushToken);
    expect(await listDevices()).toEqual([{ userId: newOwner.id, pushToken }]);
  });

  test("a new token replaces the session's previous one", async () => {
    const user = await createWatcher(server);
    await registerToken(user, 'rotated:token');
    expect(await listDevices()).toEqual([{ userId: user.id, pushToken: 'rotated:token' }]);
  });

  test('concurrent registrations of one token all succeed and leave one device', async () => {
    const users = [await createUser(server), await createUser(server)];
    const responses = await Promise.all([...users, ...users].map((user) => registerToken(user, 'shared')));
    expect(responses.filter(getErrorCode)).toEqual([]);
    expect(await listDevices()).toHaveLength(1);
  });

  test('a user has at most 20 devices', async () => {
    const user = await createWatcher(server);
    for (let count = 0; count < 21; count += 1) await addDevice(server, await addSession(server, user));
    expect(await listDevices()).toHaveLength(20);
  });

  test.each([
    ['sign-out', (user) => server.executeQuery(`mutation { signOut(refreshToken: "${user.refreshToken}") }`)],
    ['unregisterDevice', (user) => user.executeQuery('mutation { unregisterDevice }')],
    [
      'a password reset',
      ({ email }) => completeFlow(server, 'startPasswordReset', { email, password: NEW_PASSWORD }),
    ],
  ])('%s unbinds the token', async (_name, unbindToken) => {
    await unbindToken(await createWatcher(server));
    expect(await listDevices()).toEqual([]);
  });

  test.each([
    ['an empty token', ''],
    ['a token with a control character', 'a\u0000b'],
    ['an oversized token', 'a'.repeat(1025)],
  ])('%s is refused', async (_name, pushToken) => {
    expect(getErrorCode(await registerToken(await createUser(server), pushToken))).toBe('INVALID_INPUT');
  });
});

describe('the inbox', () => {
  test('lists the alert of a user without a device', async () => {
    const user = await createWatcher(server, { platform: null });
    const eventId = await publishItems(createResults());
    expect((await fetchInbox(user)).alerts).toMatchObject([{ result: 'no_device', event: { id: eventId } }]);
  });

  test('pages from the newest alert', async () => {
    const user = await createWatcher(server, { tickers: TICKERS });
    const eventIds = await publishResultsOfTickers();
    const firstPage = await fetchInbox(user, { first: 2 });
    const lastPage = await fetchInbox(user, { first: 2, after: firstPage.nextCursor });
    expect([...firstPage.eventIds, ...lastPage.eventIds]).toEqual(eventIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('refuses a malformed cursor', async () => {
    expect(getErrorCode(await requestInbox(await createUser(server), { after: 'x' }))).toBe('INVALID_INPUT');
  });

  test('markAlertsRead leaves newer alerts unread', async () => {
    const user = await createWatcher(server, { tickers: TICKERS });
    await publishResultsOfTickers();
    const { alerts } = await fetchInbox(user);
    await user.executeQuery(`mutation { markAlertsRead(upTo: "${alerts[1].id}") { id } }`);
    expect(await fetchInbox(user)).toMatchObject({
      unreadAlertCount: 1,
      alerts: [{ isRead: false }, { isRead: true }, { isRead: true }],
    });
  });

  test('markEventAlertsRead leaves the alerts of other events unread', async () => {
    const user = await createWatcher(server, { tickers: TICKERS });
    const eventIds = await publishResultsOfTickers();
    await user.executeQuery(`mutation { markEventAlertsRead(eventId: "${eventIds[1]}") { id } }`);
    expect(await fetchInbox(user)).toMatchObject({
      unreadAlertCount: 2,
      alerts: [{ isRead: false }, { isRead: true }, { isRead: false }],
    });
  });

  test.each(['hidden', 'pending'])('neither lists nor counts a %s event', async (status) => {
    const user = await createWatcher(server);
    await setEventStatus(await publishItems(createResults()), status);
    expect(await fetchInbox(user)).toMatchObject({ alerts: [], unreadAlertCount: 0 });
  });

  test('leads from a merged event to the survivor', async () => {
    const user = await createWatcher(server);
    const survivorId = await publishItems(
      createCompanyRelease({ ar: 'افتتاح فرع جديد', en: 'Opening of a new branch' }),
    );
    const mergedId = await publishItems(createResults());
    await applyEdit((transaction) => mergeEvents(transaction, survivorId, mergedId));
    expect((await fetchInbox(user)).eventIds).toEqual([survivorId]);
  });
});

describe('the test alert', () => {
  test('is sent in quiet hours', async () => {
    const user = await createWatcher(server, { quietStart: '11:00', quietEnd: '13:00' });
    expect((await requestTestAlert(user)).data.sendTestAlert).toBe('pending');
    await waitForAlerts(server);
    expect(sender.listNotifications(user)).toMatchObject([{ title: 'Test alert', data: { kind: 'test' } }]);
  });

  test('is not in the inbox', async () => {
    const user = await createWatcher(server);
    await requestTestAlert(user);
    await waitForAlerts(server);
    expect(await fetchInbox(user)).toMatchObject({ alerts: [], unreadAlertCount: 0 });
  });

  test('reports a missing device', async () => {
    expect((await requestTestAlert(await createUser(server))).data.sendTestAlert).toBe('no_device');
  });

  test('reports a pause', async () => {
    await setAlertsPaused(server.db, true);
    expect((await requestTestAlert(await createWatcher(server))).data.sendTestAlert).toBe('skipped');
  });

  test('is limited to five in a row', async () => {
    const user = await createUser(server);
    const responses = await Promise.all(Array.from({ length: 6 }, () => requestTestAlert(user)));
    expect(responses.map(getErrorCode).filter(Boolean)).toEqual(['RATE_LIMITED']);
  });
});
