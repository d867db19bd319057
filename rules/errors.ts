/** The values of `extensions.code` in an API error. The app maps each one to the user's next step. */
export const ERROR_CODES = ['INVALID_INPUT', 'INTERNAL'] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];
