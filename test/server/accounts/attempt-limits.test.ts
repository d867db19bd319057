import { MINUTE_MS } from '@egx/rules/durations';
import { consumeAttempt, consumeNetworkAttempt } from '@egx/server/accounts/attempt-limits';
import { exchangeCode } from '@egx/server/accounts/sign-in';
import { startServer } from '@egx/server/server';
import { chunk, countBy, range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  completeFlow,
  createUser,
  generateEmail,
  getErrorCode,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
} from '../../support/accounts';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Sends concurrent sign-ins with a wrong password, and counts the replies by error code. */
async function submitWrongPasswords(email, count, getIpAddress, target = server) {
  const responses = await Promise.all(
    range(count).map((index) =>
      requestCode(target, 'startSignIn', { email, password: 'wrong', ipAddress: getIpAddress(index) }),
    ),
  );
  return countBy(responses, getErrorCode);
}

const getSameAddress = () => '198.51.100.1';
const getDistinctAddress = (index) => `203.0.113.${index}`;

test('allows one network eight guesses, also for an address without an account', async () => {
  expect(await submitWrongPasswords(generateEmail(), 10, getSameAddress)).toEqual({
    INVALID_CREDENTIALS: 8,
    RATE_LIMITED: 2,
  });
});

test('counts an IPv6 /64 as one network', async () => {
  expect(await submitWrongPasswords(generateEmail(), 9, (index) => `2001:db8::${index}`)).toMatchObject({
    RATE_LIMITED: 1,
  });
});

test('allows all networks together twenty guesses', async () => {
  const { email } = await createUser(server);
  expect(await submitWrongPasswords(email, 22, getDistinctAddress)).toEqual({
    INVALID_CREDENTIALS: 20,
    RATE_LIMITED: 2,
  });
});

test('lets the owner sign in while another network is guessing', async () => {
  const { email } = await createUser(server);
  await submitWrongPasswords(email, 30, getSameAddress);
  expect(getErrorCode(await requestCode(server, 'startSignIn', { email }))).toBeUndefined();
});

test('lets the owner reset the password while sign-in is limited', async () => {
  const { email } = await createUser(server);
  await submitWrongPasswords(email, 21, getDistinctAddress);
  const session = await completeFlow(server, 'startPasswordReset', { email, password: NEW_PASSWORD });
  expect(session.user.email).toBe(email);
});

test('lets a signed-in owner confirm the password while sign-in is limited', async () => {
  const user = await createUser(server);
  await submitWrongPasswords(user.email, 21, getDistinctAddress);
  const response = await user.executeQuery(`mutation { signOutOtherSessions(password: "${PASSWORD}") }`);
  expect(getErrorCode(response)).toBeUndefined();
});

test('lifts the limit after 15 minutes', async () => {
  const email = generateEmail();
  await submitWrongPasswords(email, 9, getSameAddress);
  await sql`update attempt_counters set expire = expire - ${15 * MINUTE_MS}`.execute(server.db);
  expect(await submitWrongPasswords(email, 1, getSameAddress)).toEqual({ INVALID_CREDENTIALS: 1 });
});

test('shares the counters between servers', async () => {
  const email = generateEmail();
  await submitWrongPasswords(email, 8, getSameAddress);
  const secondServer = await startServer(server.runtime.config, server.runtime);
  onTestFinished(secondServer.stop);
  await expect(
    consumeAttempt(secondServer.runtime, { action: 'password', email, ipAddress: getSameAddress() }),
  ).rejects.toMatchObject({
    extensions: { code: 'RATE_LIMITED', retryAfterSeconds: expect.any(Number) },
  });
});

describe('a carrier address', () => {
  async function consumeNetworkAttempts(ipAddress, count) {
    for (const batch of chunk(range(count), 50))
      await Promise.all(batch.map(() => consumeNetworkAttempt(server.runtime, ipAddress)));
  }

  test('is allowed 1,000 unfinished attempts', async () => {
    await consumeNetworkAttempts('198.51.100.2', 1000);
    await expect(consumeNetworkAttempts('198.51.100.2', 1)).rejects.toThrow('Too many attempts');
  });

  test('is not charged for a completed sign-in', async () => {
    const ipAddress = '198.51.100.3';
    await consumeNetworkAttempts(ipAddress, 998);
    const { proof } = await requestCode(server, 'startSignUp', { email: generateEmail(), ipAddress });
    await exchangeCode(server.runtime, proof, ipAddress);
    const response = await requestCode(server, 'startSignUp', { email: generateEmail(), ipAddress });
    expect(getErrorCode(response)).toBeUndefined();
  });

  test('is not charged for the refused guesses at one account', async () => {
    const ipAddress = '198.51.100.4';
    await consumeNetworkAttempts(ipAddress, 990);
    await submitWrongPasswords(generateEmail(), 20, () => ipAddress);
    const response = await requestCode(server, 'startSignUp', { email: generateEmail(), ipAddress });
    expect(getErrorCode(response)).toBeUndefined();
  });
});

test('limits the mails that one network can cause to one address', async () => {
  const email = generateEmail();
  await Promise.all(range(7).map(() => requestCode(server, 'startSignUp', { email })));
  expect(server.mailbox.listMails(email)).toHaveLength(5);
});

test('does not count refused passwords against the mail limit', async () => {
  const email = generateEmail();
  await Promise.all(
    range(6).map(() => requestCode(server, 'startSignUp', { email, password: 'password1234' })),
  );
  expect(getErrorCode(await requestCode(server, 'startSignUp', { email }))).toBeUndefined();
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  const directServer = await startTestServer({ settings: { TRUSTED_PROXIES: '192.0.2.0/24' } });
  onTestFinished(directServer.stop);
  expect(await submitWrongPasswords(generateEmail(), 9, getDistinctAddress, directServer)).toMatchObject({
    RATE_LIMITED: 1,
  });
});
