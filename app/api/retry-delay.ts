import { SECOND_MS } from '@egx/rules/durations';

const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** Capped exponential backoff. The jitter spreads the retries that follow a server restart. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(2 ** retryCount * SECOND_MS, MAX_RETRY_DELAY_MS) * (0.5 + Math.random());
}
