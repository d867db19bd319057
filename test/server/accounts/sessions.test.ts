import { DAY_MS, MINUTE_MS } from '@egx/rules/durations';
import { accountCleanupQueue } from '@egx/server/accounts/cleanup';
import { requireEditor } from '@egx/server/api/viewer';
import jwt from 'jsonwebtoken';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addSession,
  createUser,
  fetchViewer,
  getErrorCode,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
} from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';

const NOW = Date.parse('2026-06-17T12:00:00+03:00');
let server;
beforeAll(async () => {
  server = await startTestServer({ time: NOW });
});
beforeEach(() => server.setTime(NOW));
afterAll(() => server.stop());

async function refreshSession({ refreshToken }) {
  const response = await server.executeQuery(
    'mutation ($refreshToken: String!) { refreshSession(refreshToken: $refreshToken) { accessToken refreshToken } }',
    { refreshToken },
  );
  return { ...response.data?.refreshSession, errorCode: getErrorCode(response) };
}

async function getAccessError({ accessToken }) {
  return getErrorCode(await fetchViewer(server, accessToken));
}

describe('access token', () => {
  test('is reported as expired after 15 minutes', async () => {
    const user = await createUser(server);
    server.setTime(NOW + 15 * MINUTE_MS);
    expect(await getAccessError(user)).toBe('TOKEN_EXPIRED');
  });

  test.each([
    ['another key', 'another-secret', 'HS256'],
    ['no signature', '', 'none'],
  ])('is refused with %s', async (_name, secret, algorithm) => {
    const claims = jwt.decode((await createUser(server)).accessToken);
    expect(await getAccessError({ accessToken: jwt.sign(claims, secret, { algorithm }) })).toBe(
      'UNAUTHENTICATED',
    );
  });

  test('is not checked for a public field', async () => {
    const response = await server.executeQuery(
      '{ feed { nextCursor } }',
      {},
      { authorization: 'Bearer invalid' },
    );
    expect(response).toEqual({ data: { feed: { nextCursor: null } } });
  });

  test('loses editor access as soon as the role is revoked', async () => {
    const editor = await createUser(server, { role: 'editor' });
    const createContext = () => ({ runtime: server.runtime, authorization: `Bearer ${editor.accessToken}` });
    await expect(requireEditor(createContext())).resolves.toMatchObject({ id: editor.id });
    await server.db.updateTable('users').set({ role: 'user' }).where('id', '=', editor.id).execute();
    await expect(requireEditor(createContext())).rejects.toMatchObject({ extensions: { code: 'FORBIDDEN' } });
  });
});

describe('refresh token', () => {
  test('rotates and returns a valid access token', async () => {
    const user = await createUser(server);
    server.setTime(NOW + DAY_MS);
    const tokens = await refreshSession(user);
    expect(tokens.refreshToken).not.toBe(user.refreshToken);
    expect(await getAccessError(tokens)).toBeUndefined();
  });

  test('can be retried long after a lost reply', async () => {
    const user = await createUser(server);
    await refreshSession(user);
    server.setTime(NOW + 45 * MINUTE_MS);
    const retried = await refreshSession(user);
    expect(await getAccessError(await refreshSession(retried))).toBeUndefined();
  });

  test('rotates once for five concurrent requests', async () => {
    const user = await createUser(server);
    const results = await Promise.all(Array.from({ length: 5 }, () => refreshSession(user)));
    expect([...new Set(results.map((result) => result.refreshToken))]).toEqual([expect.any(String)]);
  });

  test('ends the session when it is reused after its successor was used', async () => {
    const user = await createUser(server);
    const latest = await refreshSession(await refreshSession(user));
    expect((await refreshSession(user)).errorCode).toBe('UNAUTHENTICATED');
    expect((await refreshSession(latest)).errorCode).toBe('UNAUTHENTICATED');
    expect(await getAccessError(latest)).toBe('UNAUTHENTICATED');
  });

  test('expires after 90 idle days', async () => {
    const user = await createUser(server);
    server.setTime(NOW + 90 * DAY_MS);
    expect((await refreshSession(user)).errorCode).toBe('UNAUTHENTICATED');
  });

  test('expires after a year of regular use', async () => {
    let tokens = await createUser(server);
    for (const dayCount of [80, 160, 240, 320]) {
      server.setTime(NOW + dayCount * DAY_MS);
      tokens = await refreshSession(tokens);
    }
    server.setTime(NOW + 365 * DAY_MS);
    expect((await refreshSession(tokens)).errorCode).toBe('UNAUTHENTICATED');
  });

  test('is not stored in clear text', async () => {
    const { refreshToken } = await refreshSession(await createUser(server));
    for (const part of refreshToken.split('.'))
      expect(await findTablesContaining(server.db, part)).toEqual([]);
  });
});

test('sign-out ends that session at once, and no other', async () => {
  const user = await createUser(server);
  const otherDevice = await addSession(server, user);
  await server.executeQuery('mutation ($token: String!) { signOut(refreshToken: $token) }', {
    token: user.refreshToken,
  });
  expect(await getAccessError(user)).toBe('UNAUTHENTICATED');
  expect(await getAccessError(otherDevice)).toBeUndefined();
});

test.each([
  `signOutOtherSessions(password: "${PASSWORD}")`,
  `changePassword(currentPassword: "${PASSWORD}", newPassword: "${NEW_PASSWORD}")`,
])('%s ends every session but the current one', async (field) => {
  const user = await createUser(server);
  const otherDevice = await addSession(server, user);
  await user.executeQuery(`mutation { ${field} }`);
  expect(await getAccessError(user)).toBeUndefined();
  expect(await getAccessError(otherDevice)).toBe('UNAUTHENTICATED');
});

test.each([
  'signOutOtherSessions(password: "wrong")',
  `changePassword(currentPassword: "wrong", newPassword: "${NEW_PASSWORD}")`,
  'deleteAccount(password: "wrong")',
])('%s is refused', async (field) => {
  const user = await createUser(server);
  expect(getErrorCode(await user.executeQuery(`mutation { ${field} }`))).toBe('INVALID_CREDENTIALS');
});

test('a changed password signs in', async () => {
  const user = await createUser(server);
  await user.executeQuery(
    `mutation { changePassword(currentPassword: "${PASSWORD}", newPassword: "${NEW_PASSWORD}") }`,
  );
  expect(
    getErrorCode(await requestCode(server, 'startSignIn', { email: user.email, password: NEW_PASSWORD })),
  ).toBeUndefined();
});

test('the 21st session ends the oldest one', async () => {
  const user = await createUser(server);
  server.setTime(NOW + MINUTE_MS);
  for (let count = 1; count < 20; count++) await addSession(server, user);
  expect(await getAccessError(user)).toBeUndefined();
  await addSession(server, user);
  expect(await getAccessError(user)).toBe('UNAUTHENTICATED');
});

test('cleanup deletes an expired code and keeps a live session', async () => {
  const user = await createUser(server);
  const { proof } = await requestCode(server, 'startSignIn', user);
  server.setTime(NOW + 11 * MINUTE_MS);
  await accountCleanupQueue.handleJobs(server.runtime, [{}]);
  expect(await findTablesContaining(server.db, proof.challengeId)).toEqual([]);
  expect(await getAccessError(user)).toBeUndefined();
});
