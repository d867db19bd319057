import { randomUUID } from 'node:crypto';
import { ACTION_COSTS } from '@egx/server/platform/http/limits';
import { countBy, mapAsync, range } from 'es-toolkit';
import { times } from 'es-toolkit/compat';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addSession, createUser, getErrorCode } from '../../support/accounts';
import { countBlockedStatements } from '../../support/blocked-statements';
import { startTestServer } from '../../support/server';

const MAX_COST_PER_MINUTE = 500_000;
const FLOOD_SIZE = 40;
const FEED_QUERY = '{ feed { events { id } } }';
const SEARCH_QUERY =
  '{ a: searchEvents(text: "bank") { nextCursor } b: searchEvents(text: "egypt") { nextCursor } }';

// Every request of this file comes from one address.
let server;
beforeAll(async () => {
  server = await startTestServer({
    settings: { DATABASE_POOL_SIZE: '20', MAX_COST_PER_MINUTE: `${MAX_COST_PER_MINUTE}` },
  });
  for (const query of [FEED_QUERY, SEARCH_QUERY]) await server.executeQuery(query);
});
afterAll(() => server.stop());

test('5,000 guests are served', async () => {
  const responses = await mapAsync(range(5000), () => server.executeQuery(FEED_QUERY), { concurrency: 50 });
  expect(countBy(responses, (response) => getErrorCode(response) ?? 'served')).toEqual({ served: 5000 });
});

describe('an account past its budget', () => {
  let user;
  const fetchCalendar = () =>
    fetch(`${server.url}/calendar.ics`, { headers: { authorization: `Bearer ${user.accessToken}` } });
  beforeAll(async () => {
    user = await createUser(server);
    await Promise.all(times(MAX_COST_PER_MINUTE / ACTION_COSTS.calendarFeed, fetchCalendar));
  });

  test('gets 429 with Retry-After', async () => {
    const response = await fetchCalendar();
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('gets RATE_LIMITED in a new session too', async () => {
    const newSession = await addSession(server, user);
    expect(getErrorCode(await newSession.executeQuery(FEED_QUERY))).toBe('RATE_LIMITED');
  });

  test('does not affect another account', async () => {
    expect(getErrorCode(await (await createUser(server)).executeQuery(FEED_QUERY))).toBeUndefined();
  });

  test('does not affect a guest', async () => {
    expect(getErrorCode(await server.executeQuery(FEED_QUERY))).toBeUndefined();
  });
});

describe('a flood by a guest', () => {
  const sendNewDocument = () => server.executeQuery(`{ __typename } # ${randomUUID()}`);

  test('of new documents is overtaken by a neighbour', async () => {
    let answerCount = 0;
    const flood = times(FLOOD_SIZE, () => sendNewDocument().then(() => (answerCount += 1)));
    await Promise.race(flood);
    expect(getErrorCode(await server.executeQuery(FEED_QUERY))).toBeUndefined();
    expect(answerCount).toBeLessThan(FLOOD_SIZE);
    await Promise.all(flood);
  });

  test("of new documents does not lock out a neighbour's new document", async () => {
    await Promise.all(times(MAX_COST_PER_MINUTE / ACTION_COSTS.uncachedDocument + 1, sendNewDocument));
    expect(getErrorCode(await server.executeQuery('{ marketState }'))).toBeUndefined();
  });

  test('with a forged identity in each request leaves connections for a neighbour', async () => {
    const createForgedHeaders = (userId) => ({
      authorization: `Bearer ${jwt.sign({}, 'wrong key', { subject: `${userId}`, audience: 'egx-api' })}`,
    });
    let flood;
    await server.db.transaction().execute(async (transaction) => {
      // Each search that is admitted holds its connections until this transaction ends.
      await sql`lock table search_postings`.execute(transaction);
      flood = times(FLOOD_SIZE, (userId) =>
        server.executeQuery(SEARCH_QUERY, {}, createForgedHeaders(userId)),
      );
      await expect.poll(() => countBlockedStatements(server)).toBeGreaterThan(0);
      expect(getErrorCode(await server.executeQuery(FEED_QUERY))).toBeUndefined();
    });
    await Promise.all(flood);
  });
});
