import { createHmac, randomBytes, type KeyObject } from 'node:crypto';

const SECRET_BYTES = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTES).toString('base64url');
}

/** An HMAC, so that a guessable `value` cannot be recovered from a database dump. `domain` separates its uses. */
export function computeKeyedDigest(
  key: KeyObject,
  domain: 'code' | 'email' | 'network' | 'refresh',
  value: string,
): string {
  return createHmac('sha256', key).update(`${domain}:${value}`).digest('hex');
}
