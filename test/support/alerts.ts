import { randomBytes } from 'node:crypto';
import { toMarketTime } from '@egx/rules/market-time';
import { DELIVERY_QUEUES } from '@egx/server/alerts/delivery';
import { registerDevice } from '@egx/server/alerts/devices';
import { fanOutQueue } from '@egx/server/alerts/fan-out';
import { sql } from 'kysely';
import { loadRealIssuers } from '../../dev/sample-market/issuers';
import { waitUntil } from '../../dev/tooling/wait-until';
import { createUser } from './accounts';

export function getIssuer(ticker) {
  return loadRealIssuers().find((issuer) => issuer.symbol === `${ticker}.CA`);
}

export function getCompanyId(server, ticker) {
  return server.runtime.companies.getDirectory().findBySymbol(ticker).id;
}

export function getServerTime(server) {
  return toMarketTime(server.runtime.now());
}

/** Valid for both providers. */
export function generatePushToken() {
  return randomBytes(32).toString('hex');
}

/** A `PushSender` that records its batches. A test may replace `getOutcome`. */
export function createRecordingSender() {
  const sender = {
    batches: [],
    getOutcome: () => ({ status: 'accepted' }),
    sendBatch(messages) {
      sender.batches.push(messages);
      return Promise.all(messages.map(async (message) => sender.getOutcome(message)));
    },
    listNotifications: ({ pushToken }) =>
      sender.batches.flat().flatMap(({ token, notification }) => (token === pushToken ? notification : [])),
    close: async () => {},
  };
  return sender;
}

/** Registers a device for the session of `user`, and returns the user with its `pushToken`. */
export async function addDevice(server, user, platform = 'android', lang = undefined) {
  const pushToken = generatePushToken();
  await registerDevice(server.runtime, user, { pushToken, platform, lang });
  return { ...user, pushToken };
}

/** Creates a user who follows `tickers`. `platform: null` registers no device; other options are user columns. */
export async function createWatcher(
  server,
  { tickers = ['COMI'], alertLevel = 'high', platform = 'android', ...columns } = {},
) {
  const user = await createUser(server, columns);
  for (const [position, ticker] of tickers.entries()) {
    const companyId = getCompanyId(server, ticker);
    await server.db
      .insertInto('watchItems')
      .values({
        userId: user.id,
        companyId,
        position,
        isOwned: false,
        alertLevel,
        lastReadAt: server.runtime.now(),
      })
      .execute();
  }
  return platform ? addDevice(server, user, platform) : user;
}

/** Inserts `count` users who follow `tickers`, each with a device. One in five has iOS, and one in four English. */
export async function insertWatchers(server, tickers, count) {
  const companyIds = tickers.map((ticker) => getCompanyId(server, ticker));
  const now = server.runtime.now();
  await sql`
    with new_users as (
      insert into users (email, password_hash, lang, created_at)
      select gen_random_uuid() || '@example.com', '', case when number % 4 = 0 then 'en' else 'ar' end, ${now}
      from generate_series(1, ${count}) as number
      returning id, lang
    ), new_watch_items as (
      insert into watch_items (user_id, company_id, position, is_owned, alert_level, last_read_at)
      select id, company_id, position - 1, false, 'high', ${now}
      from new_users, unnest(${companyIds}::text[]) with ordinality as stocks (company_id, position)
    ), new_sessions as (
      insert into sessions (user_id, family_digest, token_digest, created_at, refreshed_at, expires_at)
      select id, id, '', ${now}, ${now}, ${now}::timestamptz + interval '90 days' from new_users
      returning id as session_id, user_id
    )
    insert into devices (user_id, session_id, lang, platform, push_token, updated_at)
    select user_id, session_id, lang, case when user_id % 5 = 0 then 'ios' else 'android' end,
      repeat(md5(session_id::text), case when user_id % 5 = 0 then 2 else 5 end), ${now}
    from new_sessions join new_users on id = user_id
  `.execute(server.db);
}

/** Resolves when the alerts of every published event have a final result. */
export async function waitForAlerts({ runtime }) {
  // A delivery job enqueues its retry before it is removed, and in its own queue.
  for (const { name } of [fanOutQueue, ...DELIVERY_QUEUES]) {
    await waitUntil(async () => (await runtime.jobs.countPendingJobs(name)) === 0, {
      description: `the jobs of queue "${name}"`,
      intervalMs: 10,
    });
  }
}

/** Returns the number of `alert_log` rows by result. */
export async function countAlertResults({ db }) {
  const { rows } = await sql`select result, count(*)::integer from alert_log group by result`.execute(db);
  return Object.fromEntries(rows.map(({ result, count }) => [result, count]));
}
