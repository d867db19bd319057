import { setTimeout } from 'node:timers/promises';

interface WaitOptions {
  /** Completes the error message "Timed out waiting for ...". */
  description: string;
  intervalMs: number;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Polls `condition` until it is true. Rejects after `timeoutMs`, or when `signal` aborts. */
export async function waitUntil(
  condition: () => Promise<boolean>,
  { description, intervalMs, timeoutMs = 120_000, signal }: WaitOptions,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${description} after ${timeoutMs} ms`);
    await setTimeout(intervalMs, undefined, { signal });
  }
}
