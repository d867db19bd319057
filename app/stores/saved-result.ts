import { useEffect } from 'react';
import type { AnyVariables, DocumentInput, UseQueryState } from 'urql';
import { useStore, type StoreApi } from 'zustand';
import { countBytes, createCacheStore } from './cache-store';

const MAX_RESULT_BYTES = 500_000;

/** The last result of `query`, whatever its variables were. */
export interface SavedResult<Data, Variables extends AnyVariables> {
  query: DocumentInput<Data, Variables>;
  store: StoreApi<{ data?: Data; savedAtMs: number }>;
}

/** Call it from a module that startup-gate.tsx imports, so that the result is restored before the first screen. */
export function createSavedResult<Data, Variables extends AnyVariables>(
  name: string,
  query: DocumentInput<Data, Variables>,
): SavedResult<Data, Variables> {
  return { query, store: createCacheStore(name, query, { savedAtMs: 0 }) };
}

export function saveResult<Data, Variables extends AnyVariables>(
  { store }: SavedResult<Data, Variables>,
  data: Data,
): void {
  const isWithinLimit = countBytes(JSON.stringify(data)) <= MAX_RESULT_BYTES;
  store.setState({ data: isWithinLimit ? data : undefined, savedAtMs: Date.now() });
}

/** Saves each successful `result`, and returns its data or else the saved data. */
export function useSavedData<Data, Variables extends AnyVariables>(
  savedResult: SavedResult<Data, Variables>,
  result: UseQueryState<Data>,
): Data | undefined {
  const savedData = useStore(savedResult.store, (state) => state.data);
  const freshData = getFreshData(result);
  useEffect(() => {
    if (freshData) saveResult(savedResult, freshData);
  }, [savedResult, freshData]);
  return result.data ?? savedData;
}

/** Returns the data of a finished and successful request. */
export function getFreshData<Data>({ data, error, fetching, stale }: UseQueryState<Data>): Data | undefined {
  return error || fetching || stale ? undefined : data;
}
