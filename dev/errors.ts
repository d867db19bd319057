/** A failure that the developer can fix. Its message is one line that says how. */
export class SetupError extends Error {}

/** Returns the `code` of a Node.js system error or a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
