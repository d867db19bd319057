import type { Role } from '@egx/rules/accounts';
import { SECOND_MS } from '@egx/rules/durations';
import jwt from 'jsonwebtoken';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const ALGORITHM = 'HS256';
const AUDIENCE = 'egx-api';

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
export function verifyAccessToken({ config, now }: Runtime, accessToken: string): string {
  try {
    const claims = jwt.verify(accessToken, config.signingKey, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      clockTimestamp: toUnixSeconds(now()),
    }) as { sid: string };
    return claims.sid;
  } catch (error) {
    if (error instanceof jwt.TokenExpiredError)
      throw new ApiError('TOKEN_EXPIRED', 'The access token has expired');
    throw new ApiError('UNAUTHENTICATED', 'The access token is invalid');
  }
}

function toUnixSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / SECOND_MS);
}
