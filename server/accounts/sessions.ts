import { getTokenFamily } from '@egx/rules/accounts';
import { DAY_MS } from '@egx/rules/durations';
import type { Database } from '../platform/db/database';
import { computeDigest } from '../platform/digest';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { signAccessToken } from './access-tokens';
import { computeKeyedDigest, generateSecret } from './secrets';
import type { UserRow } from './tables';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const MAX_LIFETIME_MS = 365 * DAY_MS;
const MAX_SESSIONS_PER_USER = 20;

/** The signed-in user of a request. */
export type Viewer = UserRow & { sessionId: string };

export interface SessionTokens {
  accessToken: string;
  /** `<family>.<secret>`. The family is constant for a session, so any earlier token identifies it. */
  refreshToken: string;
  user: UserRow;
}

/** Starts a session, and ends the user's least recently refreshed ones beyond the limit. */
export async function createSession(runtime: Runtime, db: Database, user: UserRow): Promise<SessionTokens> {
  const excessSessions = db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', user.id)
    .orderBy('refreshedAt', 'desc')
    .offset(MAX_SESSIONS_PER_USER - 1);
  await db.deleteFrom('sessions').where('id', 'in', excessSessions).execute();

  const now = runtime.now();
  const refreshToken = `${generateSecret()}.${generateSecret()}`;
  const session = await db
    .insertInto('sessions')
    .values({
      userId: user.id,
      familyDigest: computeDigest(getTokenFamily(refreshToken)),
      tokenDigest: computeDigest(refreshToken),
      createdAt: now,
      refreshedAt: now,
      expiresAt: computeExpiry(now, now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { accessToken: signAccessToken(runtime, session.id, user), refreshToken, user };
}

/**
 * Rotates `refreshToken`. Its successor is derived from it, so a retry after a lost reply returns the same
 * successor without storing it. Once the successor has been rotated too, `refreshToken` ends the session.
 */
export async function refreshSession(runtime: Runtime, refreshToken: string): Promise<SessionTokens> {
  const { db, config, log } = runtime;
  const now = runtime.now();
  const family = getTokenFamily(refreshToken);
  const successor = `${family}.${computeKeyedDigest(config.signingKey, 'refresh', refreshToken)}`;

  const viewer = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.createdAt as signedInAt'])
    .where('familyDigest', '=', computeDigest(family))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!viewer) throw createSessionEndedError();

  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({
      tokenDigest: computeDigest(successor),
      refreshedAt: now,
      expiresAt: computeExpiry(viewer.signedInAt, now),
    })
    .where('id', '=', viewer.sessionId)
    .where('tokenDigest', 'in', [computeDigest(refreshToken), computeDigest(successor)])
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    await endSession(db, refreshToken);
    log.warn({ sessionId: viewer.sessionId }, 'refresh token reused; session ended');
    throw createSessionEndedError();
  }
  return {
    accessToken: signAccessToken(runtime, viewer.sessionId, viewer),
    refreshToken: successor,
    user: viewer,
  };
}

/** Throws `UNAUTHENTICATED` if the session has ended. */
export async function getSessionViewer({ db, now }: Runtime, sessionId: string): Promise<Viewer> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', now())
    .executeTakeFirstOrThrow(createSessionEndedError);
}

export async function endSession(db: Database, refreshToken: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('familyDigest', '=', computeDigest(getTokenFamily(refreshToken)))
    .execute();
}

export async function endOtherSessions(db: Database, viewer: Viewer): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', viewer.id)
    .where('id', '!=', viewer.sessionId)
    .execute();
}

export function createSessionEndedError(): ApiError {
  return new ApiError('UNAUTHENTICATED', 'The session has ended');
}

function computeExpiry(createdAt: Date, refreshedAt: Date): Date {
  return new Date(Math.min(createdAt.getTime() + MAX_LIFETIME_MS, refreshedAt.getTime() + IDLE_TIMEOUT_MS));
}
