/** The values of `extensions.code` in an API error. The app maps each one to the user's next step. */
export const ERROR_CODES = [
  'INVALID_INPUT',
  'INTERNAL',
  'NOT_FOUND',
  'ALREADY_EXISTS',
  'VERSION_CONFLICT',
  'TOKEN_EXPIRED',
  'UNAUTHENTICATED',
  'FORBIDDEN',
  'INVALID_CREDENTIALS',
  'PASSWORD_TOO_COMMON',
  'INVALID_CODE',
  'CODE_EXPIRED',
  'RATE_LIMITED',
  'MAIL_FAILED',
  'SEQUENCE_GAP',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];
