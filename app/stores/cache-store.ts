import { createRequest, type DocumentInput } from 'urql';
import type { StoreApi, UseBoundStore } from 'zustand';
import { createPersistedStore } from '../device/persisted-store';

/**
 * Creates a persisted store for data from `query`. Its version is the hash of the query and its fragments, so a
 * release that selects other fields starts empty instead of rendering data of the wrong shape.
 */
export function createCacheStore<State>(
  name: string,
  query: DocumentInput<unknown, never>,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  return createPersistedStore({
    name: `cache/${name}`,
    version: createRequest(query as DocumentInput, {}).key,
    initialState,
    migrate: () => initialState,
  });
}

export function countBytes(json: string): number {
  return new TextEncoder().encode(json).length;
}

export function clearCacheStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}
