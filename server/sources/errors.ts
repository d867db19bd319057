/** A source could not be read. The message is shown to editors, so it holds no URL or header value. */
export class SourceError extends Error {
  /** The delay that the source asked for in `Retry-After`. */
  readonly retryAfterMs: number;
  /** True if the same request may succeed later. */
  readonly isTemporary: boolean;

  constructor(message: string, retryAfterMs = 0, isTemporary = false) {
    super(message);
    this.retryAfterMs = retryAfterMs;
    this.isTemporary = isTemporary;
  }
}
