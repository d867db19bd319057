import { SECOND_MS } from '@egx/rules/durations';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createTokenUserFinder,
  signAccessToken,
} from '@egx/server/accounts/access-tokens';
import { expect, test } from 'vitest';

test('a cached token names its user only until it expires', () => {
  let timeMs = Date.parse('2026-06-17T12:00:00Z');
  const runtime = { config: { signingKey: 'test key' }, now: () => new Date(timeMs) };
  const findUserId = createTokenUserFinder(runtime);
  const token = signAccessToken(runtime, 'session', { id: 7, role: 'user' });
  expect(findUserId(token)).toBe('7');
  timeMs += ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS;
  expect(findUserId(token)).toBeUndefined();
});
