/** A source could not be read. The message is shown to editors, so it holds no URL or header value. */
export class SourceError extends Error {
  /** The delay that the source asked for in `Retry-After`. */
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs = 0) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}
