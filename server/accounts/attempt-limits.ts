import { SECOND_MS } from '@egx/rules/durations';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config';
import type { Database } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { getNetwork } from '../platform/http/network';
import type { Runtime } from '../runtime';
import { computeKeyedDigest } from './secrets';

/** Password hashes plus mails. High, because a mobile carrier puts thousands of users behind one address. */
const NETWORK_LIMIT = { maxCount: 1000, windowSeconds: 900 };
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
  await consumeNetworkAttempt(runtime, ipAddress);
  // An attempt that is refused here never reaches the last counter, so one network cannot lock the owner out.
  await incrementCounter(db, `${emailKey}:${networkKey}`, perEmailAndNetwork, windowSeconds);
  await incrementCounter(db, emailKey, perEmail, windowSeconds);
}

export async function consumeNetworkAttempt({ db, config }: Runtime, ipAddress: string): Promise<void> {
  const { maxCount, windowSeconds } = NETWORK_LIMIT;
  await incrementCounter(db, getNetworkKey(config, ipAddress), maxCount, windowSeconds);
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
