import { getSession, signOut, startSession, useSession } from '@egx/app/stores/session-store';
import { range } from 'es-toolkit';
import { createAuthenticatedClient, createErrorBody, createSession } from '../../support/session';

const EXPIRED_SESSION = createSession('mona', 1);
const REFRESHED_SESSION = createSession('mona', 2);

beforeEach(() => startSession(EXPIRED_SESSION));

/** An API that refuses the token of `EXPIRED_SESSION` and echoes any other. */
function createApi(beforeResponse = () => {}) {
  const refreshSession = jest.fn(() => ({ data: { session: REFRESHED_SESSION } }));
  const client = createAuthenticatedClient(async ({ operationName, variables, accessToken }) => {
    if (operationName === 'RefreshSession') return refreshSession(variables.refreshToken);
    await beforeResponse(variables.index);
    return accessToken === EXPIRED_SESSION.accessToken
      ? createErrorBody('TOKEN_EXPIRED')
      : { data: { accessToken } };
  });
  const sendQuery = (index = 0) =>
    client.query('query Echo($index: Int) { accessToken(index: $index) }', { index }).toPromise();
  return { refreshSession, sendQuery };
}

it('refreshes once for five requests that expire together', async () => {
  const { refreshSession, sendQuery } = createApi();
  const results = await Promise.all(range(5).map(sendQuery));
  expect(results.map(({ data }) => data.accessToken)).toEqual(Array(5).fill(REFRESHED_SESSION.accessToken));
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

it('does not refresh again for a refusal that arrives after the refresh', async () => {
  const { refreshSession, sendQuery } = createApi((index) => index === 1 && fastQuery);
  const fastQuery = sendQuery(0);
  expect((await sendQuery(1)).data.accessToken).toBe(REFRESHED_SESSION.accessToken);
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

it('keeps the session when the refresh has a network error', async () => {
  const { refreshSession, sendQuery } = createApi();
  refreshSession.mockRejectedValueOnce(new Error('Network request failed'));
  expect((await sendQuery()).error.networkError).toBeDefined();
  expect(getSession()).toEqual(EXPIRED_SESSION);
});

it('keeps the session when the refresh has a server error', async () => {
  const { refreshSession, sendQuery } = createApi();
  refreshSession.mockReturnValueOnce(createErrorBody('INTERNAL'));
  await sendQuery();
  expect(getSession()).toEqual(EXPIRED_SESSION);
});

it('requires a new sign-in when the refresh token is refused', async () => {
  const { refreshSession, sendQuery } = createApi();
  refreshSession.mockReturnValueOnce(createErrorBody('UNAUTHENTICATED'));
  await sendQuery();
  expect(useSession.getState()).toMatchObject({ session: null, expiredUser: { id: 'mona' } });
});

it('ignores a refresh that completes after sign-out', async () => {
  const { refreshSession, sendQuery } = createApi();
  refreshSession.mockImplementationOnce(() => {
    signOut();
    return { data: { session: REFRESHED_SESSION } };
  });
  await sendQuery();
  expect(getSession()).toBeNull();
});

it("does not repeat an operation with the next user's token", async () => {
  const { sendQuery } = createApi(() => startSession(createSession('omar')));
  expect((await sendQuery()).error.message).toContain('TOKEN_EXPIRED');
});
