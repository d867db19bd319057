import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { executePrepared } from '../platform/db/prepared';
import { createSharedLoader } from '../platform/loader';
import type { Runtime } from '../runtime';

const MAX_CACHED_KEYS = 5000;

interface CacheEntry<Value> {
  eventsVersion: string | undefined;
  value: Promise<Value>;
}

interface CacheOptions<Value> {
  /** Bounds the age of what a value holds besides events, such as prices. */
  maxAgeMs: number;
  isCacheable?: (value: Value) => boolean;
}

export interface PublicCache<Value> {
  /** Returns the value that is cached or loading, if any. */
  findValue(runtime: Runtime, key: string): Promise<Value | undefined>;
  /** Concurrent callers share one call of `load`. A rejection is not cached. */
  loadValue(runtime: Runtime, key: string, load: () => Promise<Value>): Promise<Value>;
}

/** Concurrent requests share one statement. */
const loadEventsVersion = createSharedLoader(async (runtime: Runtime) => {
  const { rows } = await executePrepared(
    runtime,
    sql<{ version: string }>`select version from events_version`,
  );
  return new Map([['version', rows[0]?.version]]);
});

/**
 * Creates a per-process cache of values that are the same for all readers. Each lookup reads the version that
 * `runEventTransaction` raises, so a write by any process invalidates every value at once.
 */
export function createPublicCache<Value>({
  maxAgeMs,
  isCacheable = () => true,
}: CacheOptions<Value>): PublicCache<Value> {
  const entriesByRuntime = new WeakMap<Runtime, LRUCache<string, CacheEntry<Value>>>();

  function getEntries(runtime: Runtime): LRUCache<string, CacheEntry<Value>> {
    const entries =
      entriesByRuntime.get(runtime) ??
      new LRUCache<string, CacheEntry<Value>>({ max: MAX_CACHED_KEYS, ttl: maxAgeMs, ttlAutopurge: true });
    entriesByRuntime.set(runtime, entries);
    return entries;
  }

  return {
    async findValue(runtime, key) {
      const entry = getEntries(runtime).get(key);
      const isCurrent = entry && entry.eventsVersion === (await loadEventsVersion(runtime, 'version'));
      return isCurrent ? entry.value : undefined;
    },

    async loadValue(runtime, key, load) {
      const entries = getEntries(runtime);
      const eventsVersion = await loadEventsVersion(runtime, 'version');
      const entry = entries.get(key);
      if (entry && entry.eventsVersion === eventsVersion) return entry.value;

      const value = load();
      entries.set(key, { eventsVersion, value });
      if (!(await value.then(isCacheable, () => false))) entries.delete(key);
      return value;
    },
  };
}
