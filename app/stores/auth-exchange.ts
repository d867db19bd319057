import { authExchange, type AuthConfig, type AuthUtilities } from '@urql/exchange-auth';
import { makeOperation, type Exchange, type Operation } from 'urql';
import { getErrorCode } from '../api/errors';
import { graphql } from '../api/graphql';
import { getResultData } from '../api/requests';
import { expireSession, getSession, startSession, type Session } from './session-store';
import { SessionFragment } from './viewer';

const RefreshSessionMutation = graphql(
  `
    mutation RefreshSession($refreshToken: String!) {
      session: refreshSession(refreshToken: $refreshToken) {
        ...Session
      }
    }
  `,
  [SessionFragment],
);

/** The context of an operation that must not identify the user. */
export const ANONYMOUS_CONTEXT = { isAnonymous: true };

/** What an operation was last sent with. */
interface Credentials {
  userId: string;
  accessToken: string;
}

/** Sends the access token. When the server refuses it, refreshes the session and repeats the operation once. */
export function createAuthExchange(): Exchange {
  return authExchange((utilities) => Promise.resolve(createAuthConfig(utilities)));
}

function createAuthConfig(utilities: AuthUtilities): AuthConfig {
  let refusedAccessToken: string | undefined;
  return {
    addAuthToOperation(operation) {
      const session = getSession();
      if (!session || operation.context.isAnonymous) return operation;
      // A CDN can answer a GET. An editor must see an edit at once, and so sends every query by POST.
      if (operation.context.preferGetMethod && session.viewer.role !== 'editor') return operation;
      const credentials: Credentials = { userId: session.viewer.id, accessToken: session.accessToken };
      // One user's operation must not be repeated with the next user's token.
      if ((getCredentials(operation) ?? credentials).userId !== credentials.userId) return operation;
      const context = { credentials, preferGetMethod: false };
      return utilities.appendHeaders(makeOperation(operation.kind, operation, context), {
        Authorization: `Bearer ${session.accessToken}`,
      });
    },

    didAuthError(error, operation) {
      const credentials = getCredentials(operation);
      const code = getErrorCode(error);
      if (!credentials || (code !== 'TOKEN_EXPIRED' && code !== 'UNAUTHENTICATED')) return false;
      if (credentials.accessToken === getSession()?.accessToken) refusedAccessToken = credentials.accessToken;
      return true;
    },

    async refreshAuth() {
      const session = getSession();
      // A slow response can refuse a token that is already replaced.
      if (!session || session.accessToken !== refusedAccessToken) return;
      await refreshSession(utilities, session);
      refusedAccessToken = undefined;
    },
  };
}

function getCredentials(operation: Operation): Credentials | undefined {
  return operation.context.credentials as Credentials | undefined;
}

/** Any failure but a refusal keeps `refreshToken`, which the server accepts again after a lost response. */
async function refreshSession(utilities: AuthUtilities, { refreshToken }: Session): Promise<void> {
  const result = await utilities.mutate(RefreshSessionMutation, { refreshToken });
  if (getSession()?.refreshToken !== refreshToken) return;
  if (getErrorCode(result.error) === 'UNAUTHENTICATED') expireSession();
  else startSession(getResultData(result).session);
}
