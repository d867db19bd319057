import { setTimeout } from 'node:timers/promises';

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export async function waitForTimeout(durationMs: number, signal: AbortSignal): Promise<void> {
  try {
    await setTimeout(durationMs, undefined, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
