import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, type AccountInputError } from '@egx/rules/accounts';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { CombinedError } from 'urql';
import { getErrorCode } from '../../api/errors';

export const INPUT_ERROR_MESSAGES: Partial<Record<AccountInputError, MessageDescriptor>> = {
  email_invalid: msg`Enter a full e-mail address, such as name@example.com`,
  password_required: msg`Enter your password.`,
  password_too_short: msg`Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_long: msg`Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  code_invalid: msg`Enter all the digits of the code.`,
};

/** Tells the user why an account request failed, and what to do next. */
export function describeRequestError(error: unknown): string {
  if (!(error instanceof CombinedError)) return t`That did not work. Try again.`;
  if (error.networkError) return t`We could not reach the service. Check your connection, then try again.`;
  switch (getErrorCode(error)) {
    case 'INVALID_CREDENTIALS':
      return t`This password does not match the e-mail address.`;
    case 'PASSWORD_TOO_COMMON':
      return t`This password is easy to guess. Try a few unrelated words.`;
    case 'INVALID_CODE':
      return t`This code is wrong. Check our latest e-mail.`;
    case 'CODE_EXPIRED':
      return t`This code no longer works. Ask for a new one.`;
    case 'MAIL_FAILED':
      return t`We could not send the e-mail. Check the address, then try again.`;
    case 'RATE_LIMITED':
      return describeRateLimit(Number(error.graphQLErrors[0]?.extensions.retryAfterSeconds));
    default:
      return t`The problem is on our side. Try again in a moment.`;
  }
}

function describeRateLimit(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return t`Too many attempts. Try again in ${plural(minuteCount, { one: '# minute', other: '# minutes' })}.`;
}
