import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of `text` as base64url. */
export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
