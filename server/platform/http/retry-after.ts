import { SECOND_MS } from '@egx/rules/durations';

/** Converts a `Retry-After` header, in seconds or as an HTTP date, to seconds. Undefined if absent or invalid. */
export function parseRetryAfter(header: string | undefined, now: Date): number | undefined {
  if (!header) return undefined;
  if (/^\d+$/.test(header)) return Number(header);
  const delayMs = Date.parse(header) - now.getTime();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, Math.ceil(delayMs / SECOND_MS));
}
