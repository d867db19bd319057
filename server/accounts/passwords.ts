import { hash, verify } from '@node-rs/argon2';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { once } from 'es-toolkit';
import { ApiError } from '../platform/errors';

/** The library's default algorithm is argon2id. `memoryCost` is in KiB. */
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** A lower zxcvbn score means under a million guesses: a listed password, or a simple pattern. */
const MIN_STRENGTH_SCORE = 2;

// The estimate runs on the event loop, so its input length and substitution count are bounded.
const getStrengthEstimator = once(
  () => new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 32, l33tMaxSubstitutions: 8 }),
);

/** Throws `PASSWORD_TOO_COMMON` if `password` is easy to guess, also for someone who knows `email`. */
export async function hashNewPassword(password: string, email: string): Promise<string> {
  if (getStrengthEstimator().check(password, [email]).score < MIN_STRENGTH_SCORE)
    throw new ApiError('PASSWORD_TOO_COMMON', 'The new password is a common password or a simple pattern');
  return hashPassword(password);
}

/** Does the same work without a `passwordHash`, so that the duration does not reveal an unknown address. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Keyboards encode one Arabic letter in different ways, hence NFKC. */
function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), HASH_OPTIONS);
}
