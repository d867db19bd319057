import DataLoader from 'dataloader';

export type LoadBatch<Scope, Key, Value> = (
  scope: Scope,
  keys: readonly Key[],
) => Promise<ReadonlyMap<Key, Value>>;
export type LoadValue<Scope, Key, Value> = (scope: Scope, key: Key) => Promise<Value | undefined>;

/**
 * For public data: batches the lookups of all requests in one turn of the event loop.
 * `loadBatch` starts after each of them arrived, so none gets a stale value.
 */
export function createSharedLoader<Scope extends object, Key, Value>(
  loadBatch: LoadBatch<Scope, Key, Value>,
): LoadValue<Scope, Key, Value> {
  return createScopedLoader(loadBatch, () => ({
    batchScheduleFn: (dispatchBatch) => void setImmediate(dispatchBatch),
  }));
}

/** Returns a function that batches the lookups of one `scope` into one call of `loadBatch`. */
export function createScopedLoader<Scope extends object, Key, Value>(
  loadBatch: LoadBatch<Scope, Key, Value>,
  createOptions?: () => DataLoader.Options<Key, Value | undefined>,
): LoadValue<Scope, Key, Value> {
  const loaders = new WeakMap<Scope, DataLoader<Key, Value | undefined>>();
  return (scope, key) => {
    let loader = loaders.get(scope);
    if (!loader) {
      loader = new DataLoader(
        async (keys) => {
          const values = await loadBatch(scope, [...new Set(keys)]);
          return keys.map((batchKey) => values.get(batchKey));
        },
        // The runtime and a subscription's context outlive a request, so cached values would go stale.
        { cache: false, ...createOptions?.() },
      );
      loaders.set(scope, loader);
    }
    return loader.load(key);
  };
}
