import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, type AccountInputError } from '@egx/rules/accounts';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ApiErrorMessages } from '../../api/errors';

export const INPUT_ERROR_MESSAGES: Partial<Record<AccountInputError, MessageDescriptor>> = {
  email_invalid: msg`Enter a full e-mail address, such as name@example.com`,
  password_required: msg`Enter your password.`,
  password_too_short: msg`Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_long: msg`Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  code_invalid: msg`Enter all the digits of the code.`,
};

export const API_ERROR_MESSAGES: ApiErrorMessages = {
  INVALID_CREDENTIALS: msg`This password does not match the e-mail address.`,
  PASSWORD_TOO_COMMON: msg`This password is easy to guess. Try a few unrelated words.`,
  INVALID_CODE: msg`This code is wrong. Check our latest message.`,
  CODE_EXPIRED: msg`This code no longer works. Ask for a new one.`,
  MAIL_FAILED: msg`We could not send the e-mail. Check the address, then try again.`,
};
