/** An expected failure. `runCommand` prints its message without a stack trace. */
export class CommandError extends Error {}

/** Returns the `code` of a Node.js system error or a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
