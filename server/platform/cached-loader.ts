import { SECOND_MS } from '@egx/rules/durations';

const CACHE_DURATION_MS = SECOND_MS;

type Loader<Scope, Value> = (scope: Scope) => Promise<Value>;

/** For a value that every feed request reads: a process calls `load` at most once in `CACHE_DURATION_MS`. */
export function createCachedLoader<Scope extends object, Value>(
  load: Loader<Scope, Value>,
): Loader<Scope, Value> {
  const entries = new WeakMap<Scope, { expiresAtMs: number; value: Promise<Value> }>();
  return (scope) => {
    const entry = entries.get(scope);
    if (entry && performance.now() < entry.expiresAtMs) return entry.value;
    const value = load(scope);
    entries.set(scope, { expiresAtMs: performance.now() + CACHE_DURATION_MS, value });
    return value;
  };
}
