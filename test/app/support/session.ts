import { createAuthExchange } from '@egx/app/stores/auth-exchange';
import { Client, fetchExchange } from 'urql';

/** `generation` counts the refreshes. */
export function createSession(userId = 'mona', generation = 1) {
  return {
    accessToken: `${userId}-access-${generation}`,
    refreshToken: `${userId}-family.secret-${generation}`,
    viewer: { id: userId, email: `${userId}@example.com`, role: 'user' },
  };
}

export function createErrorBody(code) {
  return { errors: [{ message: code, extensions: { code } }] };
}

/** `handleRequest({ operationName, variables, accessToken })` returns a response body, or throws for a network error. */
export function createAuthenticatedClient(handleRequest) {
  return new Client({
    url: 'http://127.0.0.1',
    preferGetMethod: false,
    exchanges: [createAuthExchange(), fetchExchange],
    fetch: async (_url, { body, headers }) => {
      const accessToken = headers.authorization?.replace('Bearer ', '');
      const responseBody = await handleRequest({ ...JSON.parse(body), accessToken });
      return new Response(JSON.stringify(responseBody), { headers: { 'content-type': 'application/json' } });
    },
  });
}
