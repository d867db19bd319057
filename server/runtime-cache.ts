import { SECOND_MS } from '@egx/rules/durations';
import type { Runtime } from './runtime';

const CACHE_DURATION_MS = SECOND_MS;

type Loader<Value> = (runtime: Runtime) => Promise<Value>;

/** For a value that every feed request reads: a process calls `load` at most once in `CACHE_DURATION_MS`. */
export function createCachedLoader<Value>(load: Loader<Value>): Loader<Value> {
  const entries = new WeakMap<Runtime, { expiresAtMs: number; value: Promise<Value> }>();
  return (runtime) => {
    const entry = entries.get(runtime);
    if (entry && performance.now() < entry.expiresAtMs) return entry.value;
    const value = load(runtime);
    entries.set(runtime, { expiresAtMs: performance.now() + CACHE_DURATION_MS, value });
    return value;
  };
}
