import DataLoader from 'dataloader';
import type { RequestContext } from './builder';

/** Returns a function that batches the lookups of one request into one call of `loadBatch`. */
export function createBatchLoader<Value>(
  loadBatch: (context: RequestContext, keys: readonly string[]) => Promise<ReadonlyMap<string, Value>>,
): (context: RequestContext, key: string) => Promise<Value | undefined> {
  const loaders = new WeakMap<RequestContext, DataLoader<string, Value | undefined>>();
  return (context, key) => {
    let loader = loaders.get(context);
    if (!loader) {
      loader = new DataLoader(
        async (keys) => {
          const values = await loadBatch(context, [...new Set(keys)]);
          return keys.map((batchKey) => values.get(batchKey));
        },
        // A subscription's context lives as long as its socket, so cached values would go stale.
        { cache: false },
      );
      loaders.set(context, loader);
    }
    return loader.load(key);
  };
}
