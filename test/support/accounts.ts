import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { signAccessToken, verifyAccessToken } from '@egx/server/accounts/access-tokens';
import { hashNewPassword } from '@egx/server/accounts/passwords';
import { createSession } from '@egx/server/accounts/sessions';
import { once } from 'es-toolkit';

export const PASSWORD = 'seven tall palms in siwa';
export const NEW_PASSWORD = 'nine small boats at aswan';

const getPasswordHash = once(() => hashNewPassword(PASSWORD, ''));

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function getErrorCode(response) {
  return response.errors?.[0].extensions?.code ?? response.errors?.[0].message;
}

/** Inserts a signed-in user without mailing a code. `columns` overrides the row, as in `{ role: 'editor' }`. */
export async function createUser(server, columns = {}) {
  const row = await server.db
    .insertInto('users')
    .values({
      email: generateEmail(),
      passwordHash: await getPasswordHash(),
      lang: 'en',
      createdAt: server.runtime.now(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return addSession(server, row);
}

/** Signs `user` in on one more device. */
export async function addSession(server, user) {
  const { accessToken, refreshToken } = await createSession(server.runtime, server.db, user);
  const sessionId = verifyAccessToken(server.runtime, accessToken);
  return {
    ...user,
    sessionId,
    accessToken,
    refreshToken,
    /** Signs a new access token for each request, so a test can advance the clock. */
    executeQuery: (query, variables = {}) =>
      server.executeQuery(query, variables, {
        authorization: `Bearer ${signAccessToken(server.runtime, sessionId, user)}`,
      }),
  };
}

/** Calls `startSignUp`, `startSignIn` or `startPasswordReset`. `proof` holds the arguments of `exchangeCode`. */
export async function requestCode(
  server,
  mutationName,
  { email, password = PASSWORD, lang = 'en', ipAddress = '192.0.2.1' },
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const response = await server.executeQuery(
    `mutation ($email: String!, $password: String!, $codeChallenge: String!, $lang: Language!) {
      challenge: ${mutationName}(email: $email, password: $password, codeChallenge: $codeChallenge, lang: $lang) {
        challengeId codeLength
      }
    }`,
    { email, password, lang, codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url') },
    { 'x-forwarded-for': ipAddress },
  );
  const challengeId = response.data?.challenge.challengeId;
  return { ...response, proof: { challengeId, codeVerifier, code: server.mailbox?.getLatestCode(email) } };
}

export function exchangeCode(server, proof) {
  return server.executeQuery(
    `mutation ($challengeId: ID!, $code: String!, $codeVerifier: String!) {
      session: exchangeCode(challengeId: $challengeId, code: $code, codeVerifier: $codeVerifier) {
        accessToken refreshToken user { id email lang watchlist { companyId } }
      }
    }`,
    proof,
  );
}

/** Runs both steps of a flow and returns the session. */
export async function completeFlow(server, mutationName, credentials) {
  const { proof } = await requestCode(server, mutationName, credentials);
  return (await exchangeCode(server, proof)).data.session;
}

export function fetchViewer(server, accessToken) {
  return server.executeQuery('{ viewer { email role } }', {}, { authorization: `Bearer ${accessToken}` });
}
