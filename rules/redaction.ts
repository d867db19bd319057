const REDACTED = '[redacted]';
const MAX_MESSAGE_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;

const WORD_PATTERN = /[^\s"'<>()[\]{},;]+/g;
const SENSITIVE_WORD_PATTERNS = Object.values({
  emailOrUrlCredentials: /@/,
  urlQuery: /\?./,
  // A long name in snake case is a database identifier.
  token: /^(?![a-z_]+$).*[\w+-]{32}/,
  isin: /\bEG[A-Z0-9]{9}\d\b/,
  symbol: /\w\.CA\b/,
});
/** PostgreSQL ends a message with the refused value, as in `invalid input syntax for type uuid: "abc"`. */
const QUOTED_VALUE_PATTERN = /: ".*/s;

/**
 * Returns a copy of `error` that is safe to log or report: its name, stack frames, redacted message and causes.
 * Other fields are dropped, because PostgreSQL and SMTP errors hold row values and recipients in them.
 */
export function redactError(error: unknown, depth = 0): Error {
  if (!(error instanceof Error)) {
    return new Error(typeof error === 'string' ? redactMessage(error) : `Thrown ${typeof error}`);
  }
  const redactedError = new Error(redactMessage(error.message));
  redactedError.name = error.name;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.trimStart().startsWith('at '));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  const cause: unknown = 'errors' in error && Array.isArray(error.errors) ? error.errors[0] : error.cause;
  if (cause && depth < MAX_CAUSE_DEPTH) redactedError.cause = redactError(cause, depth + 1);
  return redactedError;
}

function redactMessage(message: string): string {
  return message
    .replace(QUOTED_VALUE_PATTERN, `: ${REDACTED}`)
    .replace(WORD_PATTERN, (word) =>
      SENSITIVE_WORD_PATTERNS.some((pattern) => pattern.test(word)) ? REDACTED : word,
    )
    .slice(0, MAX_MESSAGE_LENGTH);
}
