import type { Role } from '@egx/rules/accounts';
import { SECOND_MS } from '@egx/rules/durations';
import { attempt } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const ALGORITHM = 'HS256';
const AUDIENCE = 'egx-api';
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sid: string;
  sub: string;
  iat: number;
  exp: number;
}

/** The `role` claim is informational: authorization reads the role from the database. */
export function signAccessToken(
  { config, now }: Runtime,
  sessionId: string,
  user: { id: number; role: Role },
): string {
  return jwt.sign({ sid: sessionId, role: user.role, iat: toUnixSeconds(now()) }, config.signingKey, {
    algorithm: ALGORITHM,
    audience: AUDIENCE,
    subject: String(user.id),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

/** Returns the token's session id. Throws `TOKEN_EXPIRED` or `UNAUTHENTICATED`. */
export function verifyAccessToken(runtime: Runtime, accessToken: string): string {
  return verifyClaims(runtime, accessToken).sid;
}

/**
 * The returned function gives undefined for an expired or invalid token, and verifies each signature once.
 * It does not check that the session still exists.
 */
export function createTokenUserFinder(runtime: Runtime): (accessToken: string) => string | undefined {
  const claimsByToken = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT });
  return (accessToken) => {
    const claims = claimsByToken.get(accessToken) ?? attempt(() => verifyClaims(runtime, accessToken))[1];
    if (!claims || claims.exp <= toUnixSeconds(runtime.now())) return undefined;
    claimsByToken.set(accessToken, claims);
    return claims.sub;
  };
}

/** Returns undefined for an invalid token. It accepts an expired one, so it must not authorize a request. */
export function findTokenSubject(
  runtime: Runtime,
  accessToken: string,
): { userId: string; issuedAt: Date } | undefined {
  const [, claims] = attempt(() => verifyClaims(runtime, accessToken, { ignoreExpiration: true }));
  return claims ? { userId: claims.sub, issuedAt: new Date(claims.iat * SECOND_MS) } : undefined;
}

export function getBearerToken(authorizationHeader: string): string {
  return authorizationHeader.replace(/^Bearer /i, '');
}

function verifyClaims(
  { config, now }: Runtime,
  accessToken: string,
  { ignoreExpiration = false } = {},
): Claims {
  try {
    return jwt.verify(accessToken, config.signingKey, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      ignoreExpiration,
      clockTimestamp: toUnixSeconds(now()),
    }) as Claims;
  } catch (error) {
    if (error instanceof jwt.TokenExpiredError)
      throw new ApiError('TOKEN_EXPIRED', 'The access token has expired');
    throw new ApiError('UNAUTHENTICATED', 'The access token is invalid');
  }
}

function toUnixSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / SECOND_MS);
}
