import { SECOND_MS } from '@egx/rules/durations';
import { LRUCache } from 'lru-cache';
import { createScopedLoader, type LoadBatch, type LoadValue } from './loader';

const CACHE_DURATION_MS = SECOND_MS;
const MAX_CACHED_KEYS = 5000;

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

/** For public data by key: batches the lookups, and keeps each value for `durationMs`. A failure is not kept. */
export function createCachedBatchLoader<Scope extends object, Value>(
  loadBatch: LoadBatch<Scope, string, Value>,
  durationMs: number,
): LoadValue<Scope, string, Value> {
  return createScopedLoader(loadBatch, () => ({
    cache: true,
    cacheMap: new LRUCache<string, Promise<Value | undefined>>({ max: MAX_CACHED_KEYS, ttl: durationMs }),
  }));
}
