import type { ErrorCode } from '@egx/rules/errors';
import { i18n, type MessageDescriptor } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { CombinedError } from 'urql';

export type ApiErrorMessages = Partial<Record<ErrorCode, MessageDescriptor>>;

/** Returns undefined for a network error, and for an error that is not from the API. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  if (!(error instanceof CombinedError)) return undefined;
  return error.graphQLErrors[0]?.extensions.code as ErrorCode | undefined;
}

/** Tells the user why a request failed and what to do next. `messagesByCode` words a feature's own codes. */
export function describeRequestError(error: unknown, messagesByCode: ApiErrorMessages = {}): string {
  if (!(error instanceof CombinedError)) return t`That did not work. Try again.`;
  if (error.networkError) return t`We could not reach the service. Check your connection, then try again.`;
  const code = getErrorCode(error) ?? 'INTERNAL';
  const message = messagesByCode[code];
  if (message) return i18n._(message);
  if (code === 'UNAUTHENTICATED') return t`Your session has ended. Sign in again.`;
  if (code === 'RATE_LIMITED')
    return describeRateLimit(Number(error.graphQLErrors[0]?.extensions.retryAfterSeconds));
  return t`The problem is on our side. Try again in a moment.`;
}

function describeRateLimit(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return t`Too many attempts. Try again in ${plural(minuteCount, { one: '# minute', other: '# minutes' })}.`;
}
