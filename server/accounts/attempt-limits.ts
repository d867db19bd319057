import { SECOND_MS } from '@egx/rules/durations';
import { CompiledQuery, sql } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config';
import type { Database } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { getNetwork } from '../platform/http/network';
import type { Runtime } from '../runtime';
import { computeKeyedDigest } from './secrets';

/**
 * Password hashes plus mails. A carrier puts thousands of users behind one address, so the lower limit counts only
 * attempts that have not ended in a sign-in.
 */
const NETWORK_LIMITS = { unfinished: 1000, total: 20_000, windowSeconds: 900 };
/** One password hash and one mail. */
const ATTEMPTS_PER_SIGN_IN = 2;
const PASSWORD_LIMITS = { perEmailAndNetwork: 8, perEmail: 20, windowSeconds: 900 };
const MAIL_LIMITS = { perEmailAndNetwork: 5, perEmail: 15, windowSeconds: 3600 };

/** Each action has its own counters, so exhausting one leaves the others available to the owner. */
const ACTION_LIMITS = {
  password: PASSWORD_LIMITS,
  reauthentication: PASSWORD_LIMITS,
  sign_up: MAIL_LIMITS,
  sign_in: MAIL_LIMITS,
  password_reset: MAIL_LIMITS,
  deletion: MAIL_LIMITS,
};

interface ActionLimit {
  action: string;
  maxCount: number;
  windowSeconds: number;
}

interface Attempt {
  action: keyof typeof ACTION_LIMITS;
  email: string;
  ipAddress: string;
}

/** Counts an attempt before it runs, whether or not `email` has an account. Throws `RATE_LIMITED` past a limit. */
export async function consumeAttempt(runtime: Runtime, { action, email, ipAddress }: Attempt): Promise<void> {
  const { db, config } = runtime;
  const { perEmailAndNetwork, perEmail, windowSeconds } = ACTION_LIMITS[action];
  const networkKey = getNetworkKey(config, ipAddress);
  const emailKey = `${computeKeyedDigest(config.signingKey, 'email', email)}:${action}`;
  // An attempt that is refused here never reaches the later counters, so it locks out neither the owner on another
  // network nor the neighbours on this one.
  await incrementCounter(db, `${emailKey}:${networkKey}`, perEmailAndNetwork, windowSeconds);
  // A signed-in user is limited alone.
  if (action !== 'reauthentication') await consumeNetworkAttempt(runtime, ipAddress);
  await incrementCounter(db, emailKey, perEmail, windowSeconds);
}

export async function consumeNetworkAttempt({ db, config }: Runtime, ipAddress: string): Promise<void> {
  const { unfinished, total, windowSeconds } = NETWORK_LIMITS;
  const networkKey = getNetworkKey(config, ipAddress);
  await incrementCounter(db, networkKey, unfinished, windowSeconds);
  await incrementCounter(db, `${networkKey}:total`, total, windowSeconds);
}

/** Takes the attempts of a completed sign-in off its network's count of unfinished ones. */
export async function refundNetworkAttempts(db: Database, config: Config, ipAddress: string): Promise<void> {
  // A refused attempt also raises `points`, and must not use up the refund.
  await sql`
    update attempt_counters set points = greatest(least(points, ${NETWORK_LIMITS.unfinished}) - ${ATTEMPTS_PER_SIGN_IN}, 0)
    where key = ${getNetworkKey(config, ipAddress)}
  `.execute(db);
}

/** Counts an action by its network alone. Throws `RATE_LIMITED` past `maxCount`. */
export async function consumeAnonymousAttempt(
  { db, config }: Runtime,
  ipAddress: string,
  { action, maxCount, windowSeconds }: ActionLimit,
): Promise<void> {
  await incrementCounter(db, `${getNetworkKey(config, ipAddress)}:${action}`, maxCount, windowSeconds);
}

/** Counts an action of a signed-in user. Throws `RATE_LIMITED` past `maxCount`. */
export async function consumeUserAttempt(
  { db, config }: Runtime,
  email: string,
  { action, maxCount, windowSeconds }: ActionLimit,
): Promise<void> {
  const key = `${computeKeyedDigest(config.signingKey, 'email', email)}:${action}`;
  await incrementCounter(db, key, maxCount, windowSeconds);
}

export async function deleteAttemptCounters(db: Database, config: Config, email: string): Promise<void> {
  const emailDigest = computeKeyedDigest(config.signingKey, 'email', email);
  await db.deleteFrom('attemptCounters').where('key', 'like', `${emailDigest}:%`).execute();
}

function getNetworkKey(config: Config, ipAddress: string): string {
  return computeKeyedDigest(config.signingKey, 'network', getNetwork(ipAddress));
}

async function incrementCounter(
  db: Database,
  key: string,
  maxCount: number,
  windowSeconds: number,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    storeType: 'pool',
    tableName: 'attempt_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: maxCount,
    duration: windowSeconds,
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
    throw new ApiError('RATE_LIMITED', `Too many attempts; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}
