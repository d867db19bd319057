import { sanitizeLine } from '@egx/rules/sanitize';

const MAX_DESCRIPTION_LENGTH = 500;

/** A source could not be read. The message is shown to editors, so it holds no URL or header value. */
export class SourceError extends Error {
  /** The delay that the source asked for in `Retry-After`. */
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs = 0) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

/** Returns the message of `error` as one line that is safe to store. */
export function describeError(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return sanitizeLine(message.slice(0, MAX_DESCRIPTION_LENGTH));
}
