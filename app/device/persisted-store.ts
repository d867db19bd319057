import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key. */
  name: string;
  /** Increment it, and supply `migrate`, when a stored field changes its shape. A new field needs neither. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const hydrations: Promise<void>[] = [];

/** Creates a zustand store that is restored from AsyncStorage at start and saved on every change. */
export function createPersistedStore<State>({
  initialState,
  ...options
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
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
