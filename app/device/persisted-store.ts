import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The storage key. */
  name: string;
  /** Increment it, and supply `migrate`, when a stored field changes its shape. A new field needs neither. */
  version: number;
  initialState: State;
  /** Defaults to AsyncStorage. */
  storage?: StateStorage;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const hydrations: Promise<void>[] = [];

/** Creates a zustand store that is restored from `storage` at start and saved on every change. */
export function createPersistedStore<State>({
  initialState,
  storage = AsyncStorage,
  ...options
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  hydrations.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** Resolves when every store created so far is restored. An unreadable store keeps its initial state. */
export async function waitForPersistedStores(): Promise<void> {
  await Promise.all(hydrations);
}
