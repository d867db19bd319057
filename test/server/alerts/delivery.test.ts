import { registerDevice } from '@egx/server/alerts/devices';
import { setAlertsPaused } from '@egx/server/alerts/pause';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { addSession, createUser, PASSWORD } from '../../support/accounts';
import {
  addDevice,
  countAlertResults,
  createWatcher,
  insertWatchers,
  waitForAlerts,
} from '../../support/alerts';
import { findTablesContaining } from '../../support/table-scan';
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

const ACCEPTED = { status: 'accepted' };
const RETRYABLE = { status: 'retryable', reason: 'unavailable' };

setUpAlertServer();

/** Makes the first send retryable, after running `onFailure`, and accepts the later ones. */
function failFirstSend(onFailure = undefined, outcome = RETRYABLE) {
  sender.getOutcome = vi
    .fn(() => ACCEPTED)
    .mockImplementationOnce(async (message) => {
      await onFailure?.(message);
      return outcome;
    });
}

test('each user gets the push in their language, with the standing and the event id', async () => {
  const arabicUser = await createWatcher(server, { lang: 'ar' });
  const englishUser = await createWatcher(server, { lang: 'en' });
  const eventId = await publishItems(createResults());
  expect([arabicUser, englishUser].flatMap(sender.listNotifications)).toEqual([
    {
      id: eventId,
      title: '\u200fإفصاح رسمي · \u2066COMI\u2069',
      body: expect.stringContaining('المجمعة'),
      data: { kind: 'event', eventId },
    },
    {
      id: eventId,
      title: 'Official filing · COMI',
      body: expect.stringContaining('consolidated'),
      data: { kind: 'event', eventId },
    },
  ]);
});

test('each device of a user gets the push, and the log has one row', async () => {
  const user = await createWatcher(server);
  const secondDevice = await addDevice(server, await addSession(server, user), 'ios');
  await publishItems(createResults());
  expect([user, secondDevice].map((device) => sender.listNotifications(device).length)).toEqual([1, 1]);
  expect(await listResults(user)).toEqual(['sent']);
});

test('a large audience is sent once each, in batches of at most 100', async () => {
  await insertWatchers(server, ['COMI'], 2345);
  await publishItems(createResults());
  const tokens = sender.batches.flat().map((message) => message.token);
  expect([tokens.length, new Set(tokens).size]).toEqual([2345, 2345]);
  expect(Math.max(...sender.batches.map((batch) => batch.length))).toBe(100);
  expect(await countAlertResults(server)).toEqual({ sent: 2345 });
});

test("a stalled broadcast does not delay another event's alert", async () => {
  await insertWatchers(server, ['COMI'], 20_000);
  const user = await createWatcher(server, { tickers: ['ETEL'] });
  let resumeBroadcast;
  const stalledOutcome = new Promise((resolve) => (resumeBroadcast = () => resolve(ACCEPTED)));
  sender.getOutcome = ({ token }) => (token === user.pushToken ? ACCEPTED : stalledOutcome);
  try {
    await server.ingestRecords({ items: createResults() });
    await expect.poll(() => countAlertResults(server)).toEqual({ pending: 20_000 });
    await server.ingestRecords({ items: createResults({ ticker: 'ETEL' }) });
    await expect.poll(() => listResults(user)).toEqual(['sent']);
  } finally {
    resumeBroadcast();
    await waitForAlerts(server);
  }
});

test('an unregistered token is deleted', async () => {
  const user = await createWatcher(server);
  sender.getOutcome = () => ({ status: 'unregistered' });
  await publishItems(createResults());
  expect(await server.db.selectFrom('devices').selectAll().execute()).toEqual([]);
  expect(await listResults(user)).toEqual(['failed']);
});

test('a rejected message is logged as failed without a retry', async () => {
  const user = await createWatcher(server);
  failFirstSend(undefined, { status: 'rejected', reason: 'bad request' });
  await publishItems(createResults());
  expect(await listResults(user)).toEqual(['failed']);
});

describe('a retry', () => {
  test('goes only to the device that failed', async () => {
    const user = await createWatcher(server);
    await addDevice(server, await addSession(server, user));
    failFirstSend();
    await publishItems(createResults());
    const [[failedMessage], ...retries] = sender.batches;
    expect(retries).toEqual([[failedMessage]]);
  });

  test('follows a sender that throws', async () => {
    const user = await createWatcher(server);
    failFirstSend(() => Promise.reject(new Error('connection reset')));
    await publishItems(createResults());
    expect(await listResults(user)).toEqual(['sent']);
  });

  test('is logged as failed after 60 seconds', async () => {
    const user = await createWatcher(server);
    sender.getOutcome = () => {
      advanceTime({ seconds: 60 });
      return RETRYABLE;
    };
    await publishItems(createResults());
    expect(sender.listNotifications(user)).toHaveLength(2);
    expect(await listResults(user)).toEqual(['failed']);
  });

  test('is dropped when the event was hidden meanwhile', async () => {
    const user = await createWatcher(server);
    failFirstSend(({ notification }) => setEventStatus(notification.id, 'hidden'));
    await publishItems(createResults());
    expect(sender.listNotifications(user)).toHaveLength(1);
    expect(await listResults(user)).toEqual(['skipped']);
  });

  test('does not reach a token that moved to another account', async () => {
    const { pushToken } = await createWatcher(server);
    const newOwner = await createUser(server);
    failFirstSend(() => registerDevice(server.runtime, newOwner, { pushToken, platform: 'android' }));
    await publishItems(createResults());
    expect(sender.batches).toHaveLength(1);
  });

  test('leaves no trace of an account that is deleted while it waits', async () => {
    // A long id, so that the scan for it matches no other number.
    await sql`alter table users alter id restart with 2098765431`.execute(server.db);
    const user = await createWatcher(server);
    failFirstSend(undefined, { ...RETRYABLE, retryAfterSeconds: 55 });
    await server.ingestRecords({ items: createResults() });
    const delayedJobs = sql`select from pgboss.job where start_after >= created_on + interval '55 seconds'`;
    await expect.poll(async () => (await delayedJobs.execute(server.db)).rows).toHaveLength(1);

    await user.executeQuery(`mutation { deleteAccount(password: "${PASSWORD}") }`);

    expect(await findTablesContaining(server.db, String(user.id))).toEqual([]);
    expect(await findTablesContaining(server.db, user.pushToken)).toEqual([]);
  });
});

test('a pause skips its alerts, and later ones are sent', async () => {
  const user = await createWatcher(server, { tickers: ['COMI', 'ETEL'] });
  await setAlertsPaused(server.db, true);
  await publishItems(createResults());
  await setAlertsPaused(server.db, false);
  await publishItems(createResults({ ticker: 'ETEL' }));
  expect(await listResults(user)).toEqual(['skipped', 'sent']);
  expect(sender.listNotifications(user)).toHaveLength(1);
});
