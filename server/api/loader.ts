import { createScopedLoader, type LoadBatch, type LoadValue } from '../platform/loader';
import type { RequestContext } from './builder';

/** Returns a function that batches the lookups of one request into one call of `loadBatch`. */
export function createBatchLoader<Value>(
  loadBatch: LoadBatch<RequestContext, string, Value>,
): LoadValue<RequestContext, string, Value> {
  return createScopedLoader(loadBatch);
}
