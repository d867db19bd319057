import { SECOND_MS } from '@egx/rules/durations';
import { random } from 'es-toolkit';
import type { PushOutcome } from '../model/push-sender';

/** Counted from the first failure. */
const RETRY_WINDOW_MS = 60 * SECOND_MS;

export interface RetryState {
  deviceIds: number[];
  retryCount: number;
  deadlineMs: number;
}

/**
 * Selects the devices to retry and the delay: exponential from one second, with jitter, and never shorter than the
 * provider asks. Returns null when no retry fits before the deadline.
 */
export function planRetry(
  attempts: { deviceId: number; outcome: PushOutcome }[],
  previous: RetryState | undefined,
  now: Date,
): { retry: RetryState; delaySeconds: number } | null {
  const { retryCount = 0, deadlineMs = now.getTime() + RETRY_WINDOW_MS } = previous ?? {};
  const remainingSeconds = (deadlineMs - now.getTime()) / SECOND_MS;
  if (remainingSeconds <= 0) return null;

  const deviceIds: number[] = [];
  let delaySeconds = Math.min(2 ** retryCount * random(1, 1.25), remainingSeconds);
  for (const { deviceId, outcome } of attempts) {
    if (outcome.status !== 'retryable') continue;
    const { retryAfterSeconds = 0 } = outcome;
    if (retryAfterSeconds > remainingSeconds) continue;
    deviceIds.push(deviceId);
    delaySeconds = Math.max(delaySeconds, retryAfterSeconds);
  }
  if (deviceIds.length === 0) return null;
  return { retry: { deviceIds, retryCount: retryCount + 1, deadlineMs }, delaySeconds };
}
