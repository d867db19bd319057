import { markEventAlertsRead } from '@egx/server/alerts/inbox';
import { countDevicesWithMissedAlerts } from '@egx/server/alerts/missed-alerts';
import { resendMissedAlerts } from '@egx/server/alerts/resending';
import { beforeEach, expect, test } from 'vitest';
import { addSession } from '../../support/accounts';
import { addDevice, countAlertResults, createWatcher, insertWatchers } from '../../support/alerts';
import {
  advanceTime,
  createResults,
  listResults,
  publishItems,
  sender,
  server,
  setEventStatus,
  setUpAlertServer,
} from './fixtures';

/** The delay is past the retry window, so the first failure is final. */
const THROTTLED = { status: 'retryable', reason: 'throttled', retryAfterSeconds: 61 };

let acceptedMessages;
let failingPlatforms;

setUpAlertServer();
beforeEach(() => {
  acceptedMessages = [];
  failingPlatforms = ['android', 'ios'];
  sender.getOutcome = (message) => {
    if (failingPlatforms.includes(message.platform)) return THROTTLED;
    acceptedMessages.push(message);
    return { status: 'accepted' };
  };
});

async function resendAfter(duration) {
  advanceTime(duration);
  for (const platform of ['android', 'ios']) await resendMissedAlerts(server.runtime, platform);
}

async function endOutageAfter(duration) {
  failingPlatforms = [];
  await resendAfter(duration);
  // The server's own poll may have claimed some of the devices.
  for (const platform of ['android', 'ios'])
    await expect.poll(() => countDevicesWithMissedAlerts(server.db, platform)).toBe(0);
}

test('a failed alert is sent unchanged, and logged as sent, when the provider answers again', async () => {
  const user = await createWatcher(server);
  await publishItems(createResults());
  expect(await listResults(user)).toEqual(['failed']);
  await endOutageAfter({ minutes: 3 });
  expect(acceptedMessages).toMatchObject([{ notification: sender.listNotifications(user)[0] }]);
  expect(await listResults(user)).toEqual(['sent']);
});

test('several failed alerts become one push of the newest, with the number of the others', async () => {
  await createWatcher(server, { tickers: ['COMI', 'ETEL', 'SWDY'] });
  await publishItems(createResults({ ticker: 'COMI' }));
  await publishItems(createResults({ ticker: 'ETEL' }));
  const eventId = await publishItems(createResults({ ticker: 'SWDY' }));
  await endOutageAfter({ minutes: 3 });
  expect(acceptedMessages).toMatchObject([
    { notification: { data: { eventId }, body: expect.stringContaining('\nMore alerts in the app: 2') } },
  ]);
});

test('every device of a large audience gets one push', async () => {
  await insertWatchers(server, ['COMI'], 1600);
  await publishItems(createResults());
  await endOutageAfter({ minutes: 3 });
  const tokens = acceptedMessages.map(({ token }) => token);
  expect([tokens.length, new Set(tokens).size]).toEqual([1600, 1600]);
  expect(await countAlertResults(server)).toEqual({ sent: 1600 });
});

test('a job stops sending once the provider has failed a whole batch', async () => {
  await insertWatchers(server, ['COMI'], 2500);
  await publishItems(createResults());
  expect(sender.batches.flat().filter(({ platform }) => platform === 'android')).toHaveLength(1000);
});

test('a provider that is still down is probed with ten devices at a time', async () => {
  await insertWatchers(server, ['COMI'], 200);
  await publishItems(createResults());
  sender.batches.length = 0;
  await resendAfter({ minutes: 2 });
  expect(new Set(sender.batches.map((batch) => batch.length))).toEqual(new Set([10]));
});

test('nothing is sent before Retry-After ends', async () => {
  const user = await createWatcher(server);
  await publishItems(createResults());
  await resendAfter({ seconds: 60 });
  expect(sender.listNotifications(user)).toHaveLength(1);
});

test("a device gets its failed alert although the user's other phone got it", async () => {
  const androidPhone = await createWatcher(server);
  const iosPhone = await addDevice(server, await addSession(server, androidPhone), 'ios');
  failingPlatforms = ['ios'];
  await publishItems(createResults());
  await endOutageAfter({ minutes: 3 });
  expect(acceptedMessages.map(({ token }) => token)).toEqual([androidPhone.pushToken, iosPhone.pushToken]);
});

test.each([
  [
    'was read in the inbox',
    (user, eventId) => markEventAlertsRead(server.db, user.id, eventId),
    { minutes: 3 },
  ],
  ['has a hidden event', (_user, eventId) => setEventStatus(eventId, 'hidden'), { minutes: 3 }],
  ['is 12 hours old', () => {}, { hours: 12 }],
])('a failed alert that %s is not sent', async (_condition, applyChange, outageDuration) => {
  const user = await createWatcher(server);
  await applyChange(user, await publishItems(createResults()));
  await endOutageAfter(outageDuration);
  expect(acceptedMessages).toEqual([]);
  expect(await listResults(user)).toEqual(['failed']);
});

test('a failed alert waits for the end of quiet hours', async () => {
  await createWatcher(server, { quietStart: '12:30', quietEnd: '14:00' });
  await publishItems(createResults());
  failingPlatforms = [];
  await resendAfter({ hours: 1 });
  expect(acceptedMessages).toEqual([]);
  await endOutageAfter({ hours: 1 });
  expect(acceptedMessages).toHaveLength(1);
});
